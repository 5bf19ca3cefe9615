import json
from uuid import uuid4

import pytest

from crewfox.attachments.models import Attachment
from crewfox.messages.automation_messages import post_automation_message
from tests.conversations.factories import (
    build_send_event,
    create_attachment_handle,
    create_channel,
    create_direct_conversation,
    create_message,
)
from tests.projects.factories import create_project, create_task
from tests.support.database import count_rows
from tests.support.factories import create_workspace


@pytest.fixture
def private_task(workspace):
    project = create_project(workspace, name="Secret project", is_private=True)
    return create_task(project, title="Secret task")


@pytest.fixture
def post_task_from_message(owner_client, project):
    return lambda message: owner_client.post(
        "/tasks",
        {"id": uuid4(), "projectId": project.id, "title": "Task", "sourceMessageId": message.id},
    )


def build_reference(task):
    return {"projectId": str(task.project_id), "taskId": str(task.id)}


def test_private_task_in_public_channel_discloses_only_ids(
    connect_socket, create_client, workspace, channel, private_task, owner, member
):
    socket, client = connect_socket(member), create_client(member)
    references = [build_reference(private_task)]

    create_message(channel, owner, f"<@{member.id}>", taskReferences=references)

    change_set = client.get("/messages", query={"conversationId": channel.id}).json
    received_data = [
        change_set,
        socket.receive_events(),
        client.get("/conversations", query={"workspaceId": workspace.id}).json,
        client.get("/notifications", query={"workspaceId": workspace.id}).json,
        client.get("/tasks", query={"projectId": private_task.project_id}).json,
    ]
    assert change_set["items"][0]["taskReferences"] == references
    assert "Secret" not in json.dumps(received_data)


def test_sender_cannot_reference_unreadable_task(connect_socket, channel, private_task, member):
    event = build_send_event(channel, taskReferences=[build_reference(private_task)])

    assert connect_socket(member).send_event(event)["error"]["code"] == "invalid_task_reference"


def test_task_reference_needs_no_text(connect_socket, channel, task, owner):
    event = build_send_event(channel, "", taskReferences=[build_reference(task)])

    assert connect_socket(owner).send_event(event)["type"] == "ack"


def test_task_from_message_links_to_message(project, channel, message):
    task = create_task(project, source_message_id=message.id)

    assert (task.source_conversation_id, task.source_message_id) == (channel.id, message.id)


def test_task_from_message_publishes_reference(connect_socket, project, message, member):
    socket = connect_socket(member)

    task = create_task(project, source_message_id=message.id)

    (event,) = socket.receive_events("message.edit")
    assert event["changeSet"]["items"][0]["taskReferences"] == [build_reference(task)]


def test_task_keeps_files_of_deleted_message(owner_client, workspace, project, channel, owner):
    handles = [create_attachment_handle(workspace, owner)]
    message = create_message(channel, owner, attachmentHandles=handles)
    task = create_task(project, source_message_id=message.id)

    owner_client.delete(f"/messages/{message.id}")

    assert count_rows(Attachment, Attachment.task_id == task.id) == 1


def test_task_from_deleted_message_is_created(owner_client, post_task_from_message, message):
    owner_client.delete(f"/messages/{message.id}")

    assert post_task_from_message(message).status_code == 201


def test_source_message_must_be_readable(post_task_from_message, workspace, admin, member):
    message = create_message(create_direct_conversation(workspace, admin, member), admin)

    assert post_task_from_message(message).status_code == 403


def test_source_message_must_be_in_same_workspace(post_task_from_message, owner):
    message = create_message(create_channel(create_workspace(owner)), owner)

    assert post_task_from_message(message).status_code == 422


def test_automation_message_references_task(connect_socket, project, task, owner):
    socket = connect_socket(owner)

    post_automation_message(project, task, "Shipped")

    (item,) = socket.receive_events("message.new")[0]["changeSet"]["items"]
    assert (item["kind"], item["senderId"], item["text"]) == ("automation", None, "Shipped")
    assert item["taskReferences"] == [build_reference(task)]
