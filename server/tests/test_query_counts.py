"""Lists run a constant number of queries. The other lists are tested with their features."""

import pytest

from tests.conversations.factories import create_attachment_handle, create_channel, create_message
from tests.docs.factories import create_page, create_space
from tests.projects.factories import create_automation, create_field, create_project, create_task
from tests.support.factories import create_member, create_user, create_workspace


@pytest.fixture
def client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def project(workspace):
    return create_project(workspace)


def assert_constant_query_count(client, path, add_item):
    """Fetch `path` after each call of `add_item(index)`, which must lengthen the list."""
    responses = []
    for index in range(2):
        add_item(index)
        responses.append(client.get(path))

    assert len(responses[1].json["items"]) > len(responses[0].json["items"])
    assert responses[1].query_count == responses[0].query_count


def create_message_with_attachment(workspace, channel, sender, **values):
    handles = [create_attachment_handle(workspace, sender)]
    return create_message(channel, sender, attachmentHandles=handles, **values)


def test_members_have_constant_query_count(client, workspace):
    assert_constant_query_count(
        client, f"/members?workspaceId={workspace.id}", lambda _index: create_member(workspace)
    )


def test_members_of_guest_have_constant_query_count(create_client, workspace):
    guest = create_member(workspace, "guest")

    def add_shared_project(_index):
        create_project(workspace, members=[guest, create_member(workspace)])

    path = f"/members?workspaceId={workspace.id}"
    assert_constant_query_count(create_client(guest), path, add_shared_project)


def test_received_invites_have_constant_query_count(client, create_client, owner):
    def add_invite(_index):
        inviter = create_user()
        values = {"workspaceId": create_workspace(inviter).id, "role": "member"}
        create_client(inviter).post("/invites", values | {"emails": [owner.email]})

    assert_constant_query_count(client, "/invites", add_invite)


def test_sent_invites_have_constant_query_count(client, create_client, workspace):
    def add_invite(index):
        values = {"workspaceId": workspace.id, "emails": [f"{index}@example.com"], "role": "member"}
        create_client(create_member(workspace, "admin")).post("/invites", values)

    assert_constant_query_count(client, f"/workspaces/{workspace.id}/invites", add_invite)


def test_fields_have_constant_query_count(client, project):
    def add_field(index):
        create_field(project, name=f"Field {index}")

    assert_constant_query_count(client, f"/fields?projectId={project.id}", add_field)


def test_automations_have_constant_query_count(client, project):
    assert_constant_query_count(
        client, f"/automations?projectId={project.id}", lambda _index: create_automation(project)
    )


def test_deleted_tasks_have_constant_query_count(client, project):
    def add_deleted_task(_index):
        client.delete(f"/tasks/{create_task(project).id}")

    assert_constant_query_count(client, f"/tasks/deleted?projectId={project.id}", add_deleted_task)


def test_activity_has_constant_query_count(client, create_client, workspace, project):
    task = create_task(project)

    def add_entry(index):
        create_client(create_member(workspace)).patch(f"/tasks/{task.id}", {"title": str(index)})

    assert_constant_query_count(client, f"/activity?taskId={task.id}", add_entry)


def test_restricted_channels_have_constant_query_count(client, workspace, member):
    def add_channel(index):
        create_channel(workspace, member, name=f"private-{index}", is_private=True)

    path = f"/conversations/restricted?workspaceId={workspace.id}"
    assert_constant_query_count(client, path, add_channel)


def test_message_change_set_has_constant_query_count(client, workspace, owner):
    channel = create_channel(workspace)

    def add_message(_index):
        create_message_with_attachment(workspace, channel, owner)

    assert_constant_query_count(client, f"/messages?conversationId={channel.id}", add_message)


def test_thread_history_has_constant_query_count(client, workspace, owner):
    channel = create_channel(workspace)
    parent = create_message(channel, owner)

    def add_reply(_index):
        create_message_with_attachment(workspace, channel, owner, parentId=parent.id)

    path = f"/messages/history?conversationId={channel.id}&parentId={parent.id}"
    assert_constant_query_count(client, path, add_reply)


def test_pinned_messages_have_constant_query_count(client, workspace, owner):
    channel = create_channel(workspace)

    def add_pin(_index):
        client.put(f"/messages/{create_message_with_attachment(workspace, channel, owner).id}/pin")

    assert_constant_query_count(client, f"/messages/pinned?conversationId={channel.id}", add_pin)


def test_notifications_have_constant_query_count(client, workspace, project, owner):
    def add_assignment(_index):
        create_task(project, create_member(workspace), assignee_ids=[owner.id])

    path = f"/notifications?workspaceId={workspace.id}"
    assert_constant_query_count(client, path, add_assignment)


def test_page_versions_have_constant_query_count(client, workspace):
    page = create_page(create_space(workspace))

    def add_version(index):
        client.patch(f"/docs/{page.id}", {"version": index + 1, "title": str(index)})

    assert_constant_query_count(client, f"/docs/{page.id}/versions", add_version)
