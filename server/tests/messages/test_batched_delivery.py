"""A test socket gets the factories' writes in one batch, like a socket of a busy process."""

import pytest

from crewfox.messages.service import pin_message
from tests.conversations.factories import create_channel, create_message, create_messages
from tests.support.database import record_queries


@pytest.fixture
def create_private_channel(workspace, owner):
    def create(name, *members):
        channel = create_channel(workspace, members=members, name=name, is_private=True)
        # A change set from revision 0 would be a snapshot.
        create_message(channel, owner)
        return channel

    return create


def receive_texts_by_scope(socket, event_type="message.new"):
    change_sets = [event["changeSet"] for event in socket.receive_events(event_type)]
    return {
        change_set["scopeId"]: [item["text"] for item in change_set["items"]]
        for change_set in change_sets
    }


def test_each_change_set_has_messages_of_its_conversation(
    create_private_channel, connect_socket, owner
):
    first_channel, second_channel = map(create_private_channel, ("first", "second"))
    socket = connect_socket(owner)

    for channel, text in [(first_channel, "A"), (second_channel, "B"), (first_channel, "C")]:
        create_message(channel, owner, text)

    assert receive_texts_by_scope(socket) == {
        str(first_channel.id): ["A", "C"],
        str(second_channel.id): ["B"],
    }


def test_snapshot_and_incremental_change_set_share_batch(
    create_private_channel, connect_socket, workspace, owner
):
    empty_channel, channel = create_channel(workspace), create_private_channel("first")
    socket = connect_socket(owner)

    create_message(empty_channel, owner, "A")
    create_message(channel, owner, "B")

    assert receive_texts_by_scope(socket) == {str(empty_channel.id): ["A"], str(channel.id): ["B"]}


def test_each_event_type_of_conversation_gets_change_set(
    create_private_channel, connect_socket, owner
):
    channel = create_private_channel("first")
    socket = connect_socket(owner)

    pinned_message = create_message(channel, owner, "A")
    create_message(channel, owner, "B")
    pin_message(pinned_message, channel)

    assert receive_texts_by_scope(socket) == {str(channel.id): ["A", "B"]}
    assert receive_texts_by_scope(socket, "message.edit") == {str(channel.id): ["A"]}


def test_user_gets_events_of_readable_conversations_only(
    create_private_channel, connect_socket, owner, member, admin
):
    channels = [create_private_channel("first", member), create_private_channel("second", admin)]
    member_socket, _admin_socket = map(connect_socket, (member, admin))

    for channel in channels:
        create_message(channel, owner)

    message_event, unread_event = member_socket.receive_events()
    assert message_event["changeSet"]["scopeId"] == str(channels[0].id)
    assert unread_event["conversationId"] == str(channels[0].id)


def test_each_conversation_gets_its_unread_count(
    create_private_channel, connect_socket, owner, member
):
    channels = [create_private_channel(name, member) for name in ("first", "second")]
    socket = connect_socket(member)

    create_messages(channels[0], owner, 1)
    create_messages(channels[1], owner, 2)

    events = socket.receive_events("unread")
    assert {event["conversationId"]: event["unreadCount"] for event in events} == {
        str(channels[0].id): 2,
        str(channels[1].id): 3,
    }


@pytest.mark.parametrize(("is_reader", "expected_count"), [(True, 3), (False, 1)])
def test_conversations_share_their_statements(
    create_private_channel, connect_socket, owner, member, is_reader, expected_count
):
    channels = [create_private_channel(name) for name in ("first", "second")]
    socket = connect_socket(owner if is_reader else member)
    for channel in channels:
        create_message(channel, owner)

    with record_queries() as statements:
        socket.receive_events()

    assert len(statements) == expected_count
