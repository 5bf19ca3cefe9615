import pytest

from crewfox.messages.models import Message, MessageKind
from tests.conversations.factories import (
    build_read_event,
    build_send_event,
    create_message,
    create_messages,
    get_project_conversation,
)
from tests.projects.factories import create_project
from tests.support.database import count_rows


@pytest.fixture
def conversation(project):
    return get_project_conversation(project)


@pytest.fixture
def reply(conversation, task, owner):
    return create_message(conversation, owner, parentId=task.id)


def test_first_reply_creates_root_that_references_task(fetch_message, project, task, reply):
    root = fetch_message(task)

    assert root["kind"] == "discussion"
    assert root["taskReferences"] == [{"projectId": str(project.id), "taskId": str(task.id)}]


def test_later_replies_share_one_root(conversation, task, owner):
    create_messages(conversation, owner, 3, parentId=task.id)

    assert count_rows(Message, Message.kind == MessageKind.DISCUSSION) == 1


def test_reply_publishes_reply_count_of_task(connect_socket, conversation, task, owner):
    socket = connect_socket(owner)

    socket.send_event(build_send_event(conversation, parentId=task.id))

    (event,) = socket.receive_events("task.updated")
    assert event["changeSet"]["items"][0]["replyCount"] == 1


def test_deleting_reply_decrements_reply_count_of_task(owner_client, task, reply):
    owner_client.delete(f"/messages/{reply.id}")

    assert task.reply_count == 0


def test_root_does_not_count_as_unread(fetch_conversation, member, conversation, reply):
    assert fetch_conversation(member, conversation)["unreadCount"] == 1


def test_reading_discussion_clears_unread_count_of_conversation(
    connect_socket, fetch_conversation, member, conversation, task, reply
):
    connect_socket(member).send_event(build_read_event(reply, parentId=task.id))

    assert fetch_conversation(member, conversation)["unreadCount"] == 0


def test_discussion_outlives_deleted_task(owner_client, fetch_message, task, reply):
    owner_client.delete(f"/tasks/{task.id}")

    assert fetch_message(reply)["text"] == "Hello"


def test_root_cannot_be_deleted(owner_client, task, reply):
    assert owner_client.delete(f"/messages/{task.id}").status_code == 403


def test_task_cannot_be_discussed_in_another_project(connect_socket, workspace, task, owner):
    event = build_send_event(get_project_conversation(create_project(workspace)), parentId=task.id)

    assert connect_socket(owner).send_event(event)["error"]["code"] == "parent_not_found"


def test_message_cannot_take_id_of_task(connect_socket, channel, task, member):
    event = build_send_event(channel, clientId=task.id)

    assert connect_socket(member).send_event(event)["status"] == 409
