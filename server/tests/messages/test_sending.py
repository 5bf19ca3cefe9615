from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from pydantic_core import to_json
from sqlalchemy import select

from crewfox.extensions import db
from crewfox.messages.models import Message
from crewfox.realtime.dispatch import dispatch_frame
from tests.conversations.factories import (
    build_send_event,
    create_attachment_handle,
    create_channel,
    create_message,
    get_project_conversation,
)
from tests.projects.factories import create_project
from tests.support.database import count_rows


@pytest.fixture
def socket(connect_socket, channel, owner):
    return connect_socket(owner)


def send_concurrently(app, user_id, events):
    def send_event(event):
        with app.app_context():
            return dispatch_frame(user_id, to_json(event))

    with ThreadPoolExecutor(4) as executor:
        return list(executor.map(send_event, events))


def test_send_is_acknowledged_with_revision(socket, channel):
    event = build_send_event(channel)

    reply = socket.send_event(event)

    assert reply == {"type": "ack", "clientId": str(event["clientId"]), "revision": 1}


def test_send_delivers_message_new(socket, connect_socket, channel, member):
    member_socket = connect_socket(member)
    event = build_send_event(channel, "Ready 🎉")

    socket.send_event(event)

    (received_event,) = member_socket.receive_events("message.new")
    (item,) = received_event["changeSet"]["items"]
    assert (item["id"], item["text"]) == (str(event["clientId"]), "Ready 🎉")


def test_replayed_send_is_applied_once(socket, channel):
    event = build_send_event(channel)

    first_reply, second_reply = socket.send_event(event), socket.send_event(event)

    assert second_reply == first_reply
    assert len(socket.receive_events("message.new")) == count_rows(Message) == 1


def test_replay_with_attachment_is_acknowledged(socket, workspace, channel, owner):
    handles = [create_attachment_handle(workspace, owner)]
    event = build_send_event(channel, attachmentHandles=handles)
    socket.send_event(event)

    assert socket.send_event(event)["type"] == "ack"


def test_replay_is_acknowledged_after_project_is_archived(socket, project):
    event = build_send_event(get_project_conversation(project))
    socket.send_event(event)
    project.archived = True

    assert socket.send_event(event)["type"] == "ack"


def test_replay_leaves_no_gap_in_sequences(socket, channel, owner):
    event = build_send_event(channel)
    for _ in range(2):
        socket.send_event(event)

    assert create_message(channel, owner).sequence == 2


def test_concurrent_replays_store_one_message(app, channel, owner):
    replies = send_concurrently(app, owner.id, [build_send_event(channel)] * 4)

    assert [reply.type for reply in replies] == ["ack"] * 4
    assert count_rows(Message) == 1


def test_concurrent_sends_get_consecutive_sequences(app, channel, owner):
    send_concurrently(app, owner.id, [build_send_event(channel) for _ in range(12)])

    assert sorted(db.session.scalars(select(Message.sequence))) == list(range(1, 13))


def test_send_rejects_client_id_of_another_user(socket, channel, member):
    message = create_message(channel, member)

    assert socket.send_event(build_send_event(channel, clientId=message.id))["status"] == 409


@pytest.mark.parametrize(("length", "expected_type"), [(4000, "ack"), (4001, "error")])
def test_length_limit_counts_code_points(socket, channel, length, expected_type):
    assert socket.send_event(build_send_event(channel, "🎉" * length))["type"] == expected_type


def test_send_rejects_blank_text(socket, channel):
    assert socket.send_event(build_send_event(channel, " \n"))["error"]["code"] == "message_empty"


def test_attachment_needs_no_text(fetch_message, workspace, channel, owner):
    handles = [create_attachment_handle(workspace, owner)]

    message = create_message(channel, owner, "", attachmentHandles=handles)

    assert [item["name"] for item in fetch_message(message)["attachments"]] == ["Brief.pdf"]


def test_send_rejects_eleven_attachments(socket, channel):
    event = build_send_event(channel, attachmentHandles=[uuid4() for _ in range(11)])

    assert "at most 10" in socket.send_event(event)["error"]["message"]


def test_send_with_unknown_handle_stores_nothing(socket, channel):
    reply = socket.send_event(build_send_event(channel, attachmentHandles=[uuid4()]))

    assert reply["error"]["code"] == "attachment_not_found"
    assert count_rows(Message) == 0


def test_send_is_rejected_in_archived_project(socket, workspace):
    project = create_project(workspace)
    project.archived = True

    reply = socket.send_event(build_send_event(get_project_conversation(project)))

    assert reply["error"]["code"] == "project_archived"


def test_typing_reaches_other_readers_only(connect_socket, workspace, owner, member, admin):
    channel = create_channel(workspace, members=[member], is_private=True)
    owner_socket, member_socket, admin_socket = map(connect_socket, (owner, member, admin))
    event = {"type": "typing", "conversationId": str(channel.id), "parentId": None}

    owner_socket.send_event(event)

    assert member_socket.receive_events() == [event | {"userId": str(owner.id)}]
    assert owner_socket.receive_events() == admin_socket.receive_events() == []
