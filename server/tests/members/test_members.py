import pytest

from tests.projects.factories import create_project, create_task
from tests.support.factories import create_user, create_workspace


@pytest.fixture
def member_path(workspace, member):
    return f"/workspaces/{workspace.id}/members/{member.id}"


def test_role_change_takes_effect_at_once(create_client, owner, member, member_path):
    create_client(owner).patch(member_path, {"role": "guest"})

    (workspace,) = create_client(member).get("/workspaces").json["items"]
    assert not any(workspace["permissions"].values())


def test_role_change_cannot_grant_ownership(create_client, owner, member_path):
    assert create_client(owner).patch(member_path, {"role": "owner"}).status_code == 422


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_admin_cannot_change_membership_of_owner(create_client, workspace, owner, admin, method):
    path = f"/workspaces/{workspace.id}/members/{owner.id}"

    assert create_client(admin).request(method, path, {"role": "member"}).status_code == 403


def test_removal_of_non_member_gets_not_found(create_client, workspace, owner):
    response = create_client(owner).delete(f"/workspaces/{workspace.id}/members/{create_user().id}")

    assert response.json["code"] == "member_not_found"


def test_removal_impact_counts_only_open_tasks_of_workspace(
    create_client, workspace, owner, member, member_path
):
    project = create_project(workspace)
    create_task(project, assignee_ids=[member.id])
    create_task(project, assignee_ids=[member.id], status_id=project.completed_status.id)
    create_task(create_project(create_workspace(member)), assignee_ids=[member.id])

    assert create_client(owner).get(f"{member_path}/removal-impact").json == {"openTaskCount": 1}


def test_removal_notifies_removed_member(create_client, connect_socket, owner, member, member_path):
    socket = connect_socket(member)

    create_client(owner).delete(member_path)

    assert "workspaces" in socket.receive_changed_lists()


def test_open_socket_of_removed_member_receives_no_later_event(
    create_client, connect_socket, workspace, owner, member, member_path
):
    task = create_task(create_project(workspace), assignee_ids=[member.id])
    socket = connect_socket(member)
    create_client(owner).delete(member_path)
    socket.receive_events()

    assert create_client(owner).patch(f"/tasks/{task.id}", {"title": "New"}).status_code == 200
    assert socket.receive_events() == []
