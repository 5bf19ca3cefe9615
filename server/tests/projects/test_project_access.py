import pytest

from crewfox.workspaces.models import Role
from tests.projects.factories import create_field, create_project, create_task
from tests.support.factories import create_member, create_user


@pytest.fixture
def private_project(workspace, member):
    return create_project(workspace, members=[member], name="Private", is_private=True)


@pytest.fixture
def list_project_names(create_client, workspace):
    def list_names(user):
        response = create_client(user).get("/projects", query={"workspaceId": workspace.id})
        return {item["name"] for item in response.json["items"]}

    return list_names


def create_task_naming_user(project, user):
    field = create_field(project, "person")
    return create_task(project, custom_values={field.id: str(user.id)})


def get_member_path(workspace, user):
    return f"/workspaces/{workspace.id}/members/{user.id}"


def test_unlisted_member_sees_only_public_projects(
    list_project_names, workspace, project, private_project
):
    assert list_project_names(create_member(workspace)) == {project.name}


def test_admin_sees_private_project(list_project_names, admin, private_project):
    assert list_project_names(admin) == {"Private"}


def test_guest_sees_only_invited_projects(list_project_names, workspace, project, private_project):
    guest = create_member(workspace, Role.GUEST, project_ids=[private_project.id])

    assert list_project_names(guest) == {"Private"}


def test_private_project_lists_members_and_admins_as_assignable(
    client, owner, admin, member, guest, private_project
):
    item = client.get(f"/projects/{private_project.id}").json

    assert set(item["assignableUserIds"]) == {str(user.id) for user in (owner, admin, member)}


def test_user_outside_workspace_cannot_be_added(client, project):
    response = client.post(f"/projects/{project.id}/members", {"userIds": [create_user().id]})

    assert (response.status_code, response.json["code"]) == (422, "user_not_in_workspace")


def test_making_project_private_keeps_assignee_access(client, list_project_names, project, member):
    create_task(project, assignee_ids=[member.id])

    client.patch(f"/projects/{project.id}", {"isPrivate": True})

    assert list_project_names(member) == {project.name}


def test_making_project_private_keeps_access_of_unlisted_creator(create_client, workspace, member):
    project = create_project(workspace, creator=member)
    client = create_client(member)
    client.delete(f"/projects/{project.id}/members/{member.id}")

    response = client.patch(f"/projects/{project.id}", {"isPrivate": True})

    assert response.json["memberIds"] == [str(member.id)]


def test_making_project_private_clears_person_value_of_unlisted_member(client, project, member):
    task = create_task_naming_user(project, member)

    client.patch(f"/projects/{project.id}", {"isPrivate": True})

    assert task.custom_values == {}


def test_making_project_private_notifies_unlisted_member(client, connect_socket, project, member):
    socket = connect_socket(member)

    client.patch(f"/projects/{project.id}", {"isPrivate": True})

    assert socket.receive_changed_lists() >= {"projects", "conversations"}


def test_removing_project_member_removes_their_assignments(client, project, owner, member):
    task = create_task(project, assignee_ids=[owner.id, member.id])

    client.delete(f"/projects/{project.id}/members/{member.id}")

    assert task.assignee_ids == [owner.id]


def test_removing_private_project_member_clears_person_value(client, private_project, member):
    task = create_task_naming_user(private_project, member)

    client.delete(f"/projects/{private_project.id}/members/{member.id}")

    assert task.custom_values == {}


def test_removed_member_receives_no_later_task_event(
    client, connect_socket, private_project, member
):
    socket = connect_socket(member)
    client.delete(f"/projects/{private_project.id}/members/{member.id}")

    create_task(private_project)

    assert socket.receive_events("task.updated") == []


def test_restored_task_lacks_assignee_removed_meanwhile(client, private_project, member):
    task = create_task(private_project, assignee_ids=[member.id])
    client.delete(f"/tasks/{task.id}")
    client.delete(f"/projects/{private_project.id}/members/{member.id}")

    client.post(f"/tasks/{task.id}/restore")

    assert task.assignee_ids == []


def test_removal_from_workspace_publishes_unassigned_task(
    client, connect_socket, workspace, project, owner, member
):
    create_task(project, assignee_ids=[member.id])
    socket = connect_socket(owner)

    client.delete(get_member_path(workspace, member))

    (event,) = socket.receive_events("task.updated")
    assert [item["assigneeIds"] for item in event["changeSet"]["items"]] == [[]]


def test_removal_from_workspace_ends_project_membership(
    client, workspace, private_project, owner, member
):
    client.delete(get_member_path(workspace, member))

    assert client.get(f"/projects/{private_project.id}").json["memberIds"] == [str(owner.id)]


def test_demotion_clears_person_value_in_unreadable_project(
    client, workspace, private_project, admin
):
    task = create_task_naming_user(private_project, admin)

    client.patch(get_member_path(workspace, admin), {"role": "member"})

    assert task.custom_values == {}


def test_demotion_keeps_person_value_in_readable_project(client, workspace, project, admin):
    task = create_task_naming_user(project, admin)

    client.patch(get_member_path(workspace, admin), {"role": "member"})

    assert list(task.custom_values.values()) == [str(admin.id)]
