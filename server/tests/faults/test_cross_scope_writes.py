"""Writes whose effects span a project's tasks and its conversation."""

from types import SimpleNamespace

import pytest

from tests.conversations.factories import (
    create_attachment_handle,
    create_message,
    get_project_conversation,
)
from tests.projects.factories import create_automation, create_field, create_task

WRITES = {
    "create_task_from_message": lambda data: data.client.post(
        "/tasks",
        {"projectId": data.project.id, "title": "New", "sourceMessageId": data.message.id},
    ),
    "trigger_automation": lambda data: data.client.patch(
        f"/tasks/{data.task.id}", {"statusId": data.project.statuses[-1].id}
    ),
    "delete_discussed_task": lambda data: data.client.delete(f"/tasks/{data.task.id}"),
    "delete_discussion_reply": lambda data: data.client.delete(f"/messages/{data.reply.id}"),
    "delete_source_message": lambda data: data.client.delete(f"/messages/{data.message.id}"),
    "leave_workspace": lambda data: data.client.post(
        f"/workspaces/{data.project.workspace_id}/leave"
    ),
}


@pytest.fixture
def member_data(create_client, workspace, project, member):
    """Rows that refer to `member` and to each other in every way."""
    client = create_client(member)
    conversation = get_project_conversation(project)
    handles = [create_attachment_handle(workspace, member)]
    message = create_message(conversation, member, f"<@{member.id}>", attachmentHandles=handles)
    client.put(f"/messages/{message.id}/reactions/🎉")
    client.post("/tasks", {"projectId": project.id, "title": "Copy", "sourceMessageId": message.id})
    custom_values = {create_field(project, "person").id: str(member.id)}
    task = create_task(project, member, assignee_ids=[member.id], custom_values=custom_values)
    reply = create_message(conversation, member, parentId=task.id)
    create_automation(
        project,
        trigger={"type": "status_changed"},
        action={"type": "post_to_chat", "value": "Moved"},
    )
    return SimpleNamespace(client=client, project=project, message=message, task=task, reply=reply)


def build_state(change_sets):
    rows = {}
    for change_set in change_sets:
        rows |= {(change_set["scopeId"], item["id"]): item for item in change_set["items"]}
        for row_id in change_set.get("deletedIds", []):
            del rows[change_set["scopeId"], row_id]
    return rows


@pytest.fixture
def run_write(client, connect_socket, fetch_change_set, owner, project, member_data):
    """Return a function that runs a write, and returns a reader's state and a fresh fetch."""

    def fetch_change_sets():
        response = client.get("/messages", query={"conversationId": project.conversation_id})
        return [fetch_change_set(), response.json]

    def run(write):
        change_sets = fetch_change_sets()
        socket = connect_socket(owner)
        assert write(member_data).status_code < 300
        events = socket.receive_events()
        change_sets += [event["changeSet"] for event in events if "changeSet" in event]
        return build_state(change_sets), build_state(fetch_change_sets())

    return run


@pytest.mark.parametrize("write_name", WRITES)
def test_old_state_plus_events_equals_fresh_fetch(run_write, write_name):
    reader_state, fresh_state = run_write(WRITES[write_name])

    assert reader_state == fresh_state


def test_account_deletion_leaves_only_the_user_id_in_a_readers_state(run_write, member):
    def replace_user_id(state):
        return {key: repr(row).replace(f"'{member.id}'", "None") for key, row in state.items()}

    reader_state, fresh_state = run_write(lambda data: data.client.delete("/me"))

    assert replace_user_id(reader_state) == replace_user_id(fresh_state)
