from crewfox.extensions import db
from crewfox.messages.read_markers import mark_messages_read
from tests.conversations.factories import (
    build_read_event,
    create_channel,
    create_message,
    create_messages,
    get_project_conversation,
)
from tests.projects.factories import create_project
from tests.support.factories import create_member


def test_new_message_sends_unread_event(connect_socket, workspace, channel, owner, member):
    socket = connect_socket(member)

    create_message(channel, owner)

    assert socket.receive_events("unread") == [
        {
            "type": "unread",
            "workspaceId": str(workspace.id),
            "conversationId": str(channel.id),
            "unreadCount": 1,
            "lastReadSequence": 0,
        }
    ]


def test_own_message_is_not_unread(fetch_conversation, channel, message, owner):
    assert fetch_conversation(owner, channel)["unreadCount"] == 0


def test_read_event_reaches_other_devices_of_reader(connect_socket, message, member):
    tablet_socket, phone_socket = connect_socket(member), connect_socket(member)

    tablet_socket.send_event(build_read_event(message))

    (event,) = phone_socket.receive_events("unread")
    assert (event["unreadCount"], event["lastReadSequence"]) == (0, 1)


def test_read_event_is_not_sent_to_other_users(connect_socket, message, owner, member):
    owner_socket = connect_socket(owner)

    connect_socket(member).send_event(build_read_event(message))

    assert owner_socket.receive_events() == []


def test_read_marker_never_moves_backwards(
    connect_socket, fetch_conversation, channel, owner, member
):
    first, second = create_messages(channel, owner, 2)
    socket = connect_socket(member)

    socket.send_event(build_read_event(second))
    socket.send_event(build_read_event(first))

    assert fetch_conversation(member, channel)["lastReadSequence"] == 2


def test_read_marker_does_not_cover_future_messages(
    connect_socket, fetch_conversation, channel, message, owner, member
):
    connect_socket(member).send_event(build_read_event(message, sequence=500))

    create_message(channel, owner)

    assert fetch_conversation(member, channel)["unreadCount"] == 1


def test_reading_thread_leaves_other_messages_unread(
    connect_socket, fetch_conversation, channel, message, owner, member
):
    *_, last_reply = create_messages(channel, owner, 2, parentId=message.id)

    connect_socket(member).send_event(build_read_event(last_reply, parentId=message.id))

    assert fetch_conversation(member, channel)["unreadCount"] == 1


def test_deleting_only_unread_message_clears_count(connect_socket, owner_client, message, member):
    socket = connect_socket(member)

    owner_client.delete(f"/messages/{message.id}")

    assert [event["unreadCount"] for event in socket.receive_events("unread")] == [0]


def test_unread_count_stops_at_100(fetch_conversation, channel, owner, member):
    create_messages(channel, owner, 101)

    assert fetch_conversation(member, channel)["unreadCount"] == 100


def test_unjoined_channel_has_no_unread_count(fetch_conversation, workspace, owner, member):
    channel = create_channel(workspace)

    create_message(channel, owner)

    assert fetch_conversation(member, channel)["unreadCount"] == 0


def test_public_project_message_is_unread_for_unlisted_member(
    fetch_conversation, workspace, owner, member
):
    conversation = get_project_conversation(create_project(workspace))

    create_message(conversation, owner)

    assert fetch_conversation(member, conversation)["unreadCount"] == 1


def test_private_project_message_is_not_unread_for_unlisted_admin(
    fetch_conversation, workspace, owner, admin
):
    conversation = get_project_conversation(create_project(workspace, is_private=True))

    create_message(conversation, owner)

    assert fetch_conversation(admin, conversation)["unreadCount"] == 0


def test_project_history_is_read_for_new_workspace_member(fetch_conversation, workspace, owner):
    conversation = get_project_conversation(create_project(workspace))
    create_message(conversation, owner)

    new_member = create_member(workspace)

    assert fetch_conversation(new_member, conversation)["unreadCount"] == 0


def test_last_unread_event_of_one_batch_is_current(connect_socket, channel, owner, member):
    socket = connect_socket(member)
    mark_messages_read(channel, member.id, create_message(channel, owner).sequence, None)
    db.session.commit()

    create_message(channel, owner)

    assert socket.receive_events("unread")[-1]["unreadCount"] == 1
