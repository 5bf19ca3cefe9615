from datetime import timedelta

import pytest

from crewfox.activity.models import ActivityEntry
from crewfox.tasks.jobs import purge_deleted_tasks
from tests.projects.factories import create_task
from tests.support.database import count_rows, run_job


@pytest.fixture
def deleted_task(client, task):
    client.delete(f"/tasks/{task.id}")
    return task


def list_deleted_ids(client, project):
    items = client.get("/tasks/deleted", query={"projectId": project.id}).json["items"]
    return [item["id"] for item in items]


def test_change_set_carries_deleted_task_without_content(deleted_task, fetch_change_set):
    change_set = fetch_change_set(since_revision=1)

    assert (change_set["items"], change_set["deletedIds"]) == ([], [str(deleted_task.id)])


def test_deleted_task_is_listed_as_restorable(client, project, deleted_task):
    assert list_deleted_ids(client, project) == [str(deleted_task.id)]


def test_deleted_task_refuses_patch(client, deleted_task):
    response = client.patch(f"/tasks/{deleted_task.id}", {"title": "Changed"})

    assert (response.status_code, response.json["code"]) == (404, "task_deleted")


def test_second_deletion_succeeds(client, deleted_task):
    assert client.delete(f"/tasks/{deleted_task.id}").status_code == 200


def test_restored_task_keeps_its_order(client, project, task):
    create_task(project)
    client.delete(f"/tasks/{task.id}")

    client.post(f"/tasks/{task.id}/restore")

    assert (task.deleted_at, task.order) == (None, 1000)


def test_restored_task_avoids_order_taken_meanwhile(client, project, deleted_task):
    newer_task = create_task(project)

    client.post(f"/tasks/{deleted_task.id}/restore")

    assert deleted_task.order > newer_task.order


def test_task_cannot_be_restored_after_30_days(client, deleted_task, advance_time):
    advance_time(timedelta(days=30))

    assert client.post(f"/tasks/{deleted_task.id}/restore").status_code == 404


def test_task_is_not_listed_after_30_days(client, project, deleted_task, advance_time):
    advance_time(timedelta(days=30))

    assert list_deleted_ids(client, project) == []


def test_purge_erases_content_after_30_days(deleted_task, advance_time):
    advance_time(timedelta(days=30))

    run_job(purge_deleted_tasks)

    assert (deleted_task.title, count_rows(ActivityEntry)) == ("", 0)


def test_purge_keeps_restorable_task(deleted_task, advance_time):
    advance_time(timedelta(days=29))

    run_job(purge_deleted_tasks)

    assert deleted_task.title == "Write the brief"


def test_purged_task_stays_in_change_sets(deleted_task, advance_time, fetch_change_set):
    advance_time(timedelta(days=30))

    run_job(purge_deleted_tasks)

    assert fetch_change_set(since_revision=1)["deletedIds"] == [str(deleted_task.id)]
