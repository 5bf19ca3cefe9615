import pytest

from crewfox.scope_deletion import erase_deleted_scopes
from crewfox.tasks.models import Task
from tests.projects.factories import create_automation, create_field, create_project, create_task
from tests.support.database import count_rows, run_job


def list_projects(client, workspace):
    return client.get("/projects", query={"workspaceId": workspace.id})


def test_new_project_has_default_statuses(client, workspace):
    response = client.post("/projects", {"workspaceId": workspace.id, "name": "Launch"})

    assert [status["name"] for status in response.json["statuses"]] == ["To do", "Doing", "Done"]


def test_creator_is_first_member(client, owner, workspace):
    response = client.post("/projects", {"workspaceId": workspace.id, "name": "Launch"})

    assert response.json["memberIds"] == [str(owner.id)]


@pytest.mark.parametrize("name", [" ", "x" * 101])
def test_invalid_name_gets_field_error(client, workspace, name):
    response = client.post("/projects", {"workspaceId": workspace.id, "name": name})

    assert list(response.json["fieldErrors"]) == ["name"]


def test_new_public_project_notifies_members(connect_socket, workspace, member):
    socket = connect_socket(member)

    create_project(workspace)

    assert socket.receive_changed_lists() == {"projects", "conversations"}


def test_new_private_project_sends_no_event_to_unlisted_member(connect_socket, workspace, member):
    socket = connect_socket(member)

    create_project(workspace, is_private=True)

    assert socket.receive_events() == []


def test_progress_excludes_deleted_tasks(client, project, task):
    create_task(project)
    create_task(project, status_id=project.completed_status.id)
    client.delete(f"/tasks/{task.id}")

    item = client.get(f"/projects/{project.id}").json

    assert (item["completedTaskCount"], item["taskCount"]) == (1, 2)


def test_task_change_moves_project_to_top_of_list(client, workspace, project, task):
    create_project(workspace, name="Newer")

    client.patch(f"/tasks/{task.id}", {"priority": "high"})

    assert list_projects(client, workspace).json["items"][0]["id"] == str(project.id)


def test_list_projects_has_constant_query_count(client, workspace, project, member):
    expected_count = list_projects(client, workspace).query_count
    for _ in range(3):
        create_task(create_project(workspace, members=[member], is_private=True))

    assert list_projects(client, workspace).query_count == expected_count


def test_member_cannot_manage_public_project_of_another_user(create_client, project, member):
    response = create_client(member).patch(f"/projects/{project.id}", {"name": "Mine"})

    assert response.status_code == 403


def test_archived_project_refuses_settings_change(client, project):
    client.patch(f"/projects/{project.id}", {"archived": True})

    response = client.patch(f"/projects/{project.id}", {"name": "Renamed"})

    assert (response.status_code, response.json["code"]) == (409, "project_archived")


def test_restored_project_is_editable(client, project):
    client.patch(f"/projects/{project.id}", {"archived": True})

    response = client.patch(f"/projects/{project.id}", {"archived": False})

    assert response.json["permissions"]["canEditTasks"] is True


def test_delete_project_deletes_its_content(client, project, task):
    create_field(project)
    create_automation(project)

    response = client.delete(f"/projects/{project.id}")
    run_job(erase_deleted_scopes)

    assert (response.status_code, count_rows(Task)) == (204, 0)


def test_delete_workspace_deletes_its_tasks(client, workspace, task):
    response = client.delete(f"/workspaces/{workspace.id}")
    run_job(erase_deleted_scopes)

    assert (response.status_code, count_rows(Task)) == (204, 0)
