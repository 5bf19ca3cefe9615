from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

import pytest

from crewfox.projects.revisions import increment_project_revision
from crewfox.tasks import service
from tests.projects.factories import create_project, create_task
from tests.support.api_client import build_authorization_header


def test_create_task_uses_client_id_and_first_status(client, project, fetch_change_set):
    task_id = uuid4()

    response = client.post("/tasks", {"id": task_id, "projectId": project.id, "title": "Brief"})

    assert response.status_code == 201
    (item,) = fetch_change_set()["items"]
    assert (item["id"], item["statusId"]) == (str(task_id), str(project.statuses[0].id))


def test_create_task_with_existing_id_is_conflict(client, project, task):
    response = client.post("/tasks", {"id": task.id, "projectId": project.id, "title": "Brief"})

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("title", "expected_status"), [("  ", 422), ("🎉" * 200, 201), ("🎉" * 201, 422)]
)
def test_title_has_1_to_200_code_points(client, project, title, expected_status):
    response = client.post("/tasks", {"projectId": project.id, "title": title})

    assert response.status_code == expected_status


def test_description_over_limit_gets_field_error(client, task):
    response = client.patch(f"/tasks/{task.id}", {"description": "x" * 20_001})

    assert "20000" in response.json["fieldErrors"]["description"]


def test_create_task_over_limit_is_refused(client, project, task, monkeypatch):
    monkeypatch.setattr(service, "MAX_TASK_COUNT", 1)

    response = client.post("/tasks", {"projectId": project.id, "title": "Brief"})

    assert (response.status_code, response.json["code"]) == (422, "task_limit_reached")


def test_concurrent_creates_do_not_exceed_limit(app, client, project, monkeypatch):
    request_count = 4
    barrier = Barrier(request_count, timeout=60)
    values = {"projectId": project.id, "title": "Brief"}
    headers = build_authorization_header(client.token)

    def lock_after_every_request_has_counted(locked_project):
        barrier.wait()
        return increment_project_revision(locked_project)

    def post_task(_index):
        return app.test_client().post("/tasks", json=values, headers=headers).status_code

    monkeypatch.setattr(service, "MAX_TASK_COUNT", 3)
    monkeypatch.setattr(service, "increment_project_revision", lock_after_every_request_has_counted)
    with ThreadPoolExecutor(request_count) as executor:
        statuses = sorted(executor.map(post_task, range(request_count)))

    assert statuses == [201, 201, 201, 422]


def test_move_task_to_last_status_sets_completed_at(client, project, task):
    client.patch(f"/tasks/{task.id}", {"statusId": project.completed_status.id})

    assert task.completed_at is not None


def test_move_task_out_of_last_status_clears_completed_at(client, project):
    task = create_task(project, status_id=project.completed_status.id)

    client.patch(f"/tasks/{task.id}", {"statusId": project.statuses[0].id})

    assert task.completed_at is None


def test_reorder_within_last_status_keeps_completed_at(client, project):
    task = create_task(project, status_id=project.completed_status.id)
    expected_time = task.completed_at

    client.patch(f"/tasks/{task.id}", {"statusId": task.status_id, "position": {}})

    assert task.completed_at == expected_time


def test_patches_of_different_fields_are_both_kept(client, create_client, member, task):
    create_client(member).patch(f"/tasks/{task.id}", {"priority": "high"})

    client.patch(f"/tasks/{task.id}", {"title": "Edited offline"})

    assert (task.title, task.priority) == ("Edited offline", "high")


def test_due_date_is_returned_as_calendar_date(client, task, fetch_change_set):
    client.patch(f"/tasks/{task.id}", {"dueDate": "2027-03-12"})

    assert fetch_change_set()["items"][0]["dueDate"] == "2027-03-12"


def test_null_clears_due_date(client, project):
    task = create_task(project, due_date="2027-03-12")

    client.patch(f"/tasks/{task.id}", {"dueDate": None})

    assert task.due_date is None


def test_status_of_another_project_is_refused(client, workspace, task):
    other_status = create_project(workspace).statuses[0]

    response = client.patch(f"/tasks/{task.id}", {"statusId": other_status.id})

    assert (response.status_code, response.json["code"]) == (422, "status_not_found")


def test_assignee_without_read_access_is_refused(client, task, guest):
    response = client.patch(f"/tasks/{task.id}", {"assigneeIds": [guest.id]})

    assert (response.status_code, response.json["code"]) == (422, "user_not_assignable")


def test_repeated_assignee_is_stored_once(client, task, member):
    client.patch(f"/tasks/{task.id}", {"assigneeIds": [member.id, member.id]})

    assert task.assignee_ids == [member.id]


def test_assignee_becomes_project_member(client, project, task, member):
    client.patch(f"/tasks/{task.id}", {"assigneeIds": [member.id]})

    assert str(member.id) in client.get(f"/projects/{project.id}").json["memberIds"]


def test_task_of_archived_project_is_read_only(client, project, task):
    client.patch(f"/projects/{project.id}", {"archived": True})

    response = client.patch(f"/tasks/{task.id}", {"title": "Changed"})

    assert (response.status_code, response.json["code"]) == (409, "project_archived")
