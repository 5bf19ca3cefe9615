from types import SimpleNamespace

import pytest

from tests.projects.factories import create_field, create_project, create_task

WRITES = {
    "create_task": lambda ids: ("POST", "/tasks", {"projectId": ids.project, "title": "New"}),
    "update_task": lambda ids: ("PATCH", f"/tasks/{ids.task}", {"statusId": ids.last_status}),
    "delete_task": lambda ids: ("DELETE", f"/tasks/{ids.task}"),
    "restore_task": lambda ids: ("POST", f"/tasks/{ids.deleted_task}/restore"),
    "create_status": lambda ids: ("POST", "/statuses", {"projectId": ids.project, "name": "New"}),
    "reorder_status": lambda ids: ("PATCH", f"/statuses/{ids.first_status}", {"order": 2}),
    "delete_status": lambda ids: (
        "DELETE",
        f"/statuses/{ids.first_status}?targetStatusId={ids.last_status}",
    ),
    "delete_option": lambda ids: ("PATCH", f"/fields/{ids.field}", {"options": ["Print"]}),
    "delete_field": lambda ids: ("DELETE", f"/fields/{ids.field}"),
    "remove_member": lambda ids: ("DELETE", f"/projects/{ids.project}/members/{ids.member}"),
}


def build_state(*change_sets):
    tasks = {}
    for change_set in change_sets:
        tasks |= {item["id"]: item for item in change_set["items"]}
        for task_id in change_set["deletedIds"]:
            tasks.pop(task_id, None)
    latest = change_sets[-1]
    return tasks, latest["statuses"], latest["fields"], latest["revision"]


def list_my_tasks(client, workspace):
    return client.get("/tasks/mine", query={"workspaceId": workspace.id})


@pytest.mark.parametrize("write_name", WRITES)
def test_old_state_plus_event_equals_fresh_fetch(
    client, connect_socket, project, task, member, fetch_change_set, write_name
):
    field = create_field(project, "select", options=["Print", "Web"])
    ids = SimpleNamespace(
        project=project.id,
        task=create_task(project, assignee_ids=[member.id], custom_values={field.id: "Web"}).id,
        deleted_task=task.id,
        first_status=project.statuses[0].id,
        last_status=project.statuses[-1].id,
        field=field.id,
        member=member.id,
    )
    client.delete(f"/tasks/{task.id}")
    old_change_set = fetch_change_set()
    socket = connect_socket(member)

    client.request(*WRITES[write_name](ids))

    (event,) = socket.receive_events("task.updated")
    assert build_state(old_change_set, event["changeSet"]) == build_state(fetch_change_set())


def test_change_set_omits_unchanged_tasks(client, project, task, fetch_change_set):
    create_task(project)
    since_revision = project.revision

    client.patch(f"/tasks/{task.id}", {"priority": "high"})

    assert [item["id"] for item in fetch_change_set(since_revision)["items"]] == [str(task.id)]


def test_deleted_account_is_cleared_as_creator_in_change_set(
    create_client, project, member, fetch_change_set
):
    create_task(project, creator=member)
    since_revision = project.revision

    create_client(member).delete("/me")

    assert [item["createdBy"] for item in fetch_change_set(since_revision)["items"]] == [None]


def test_list_tasks_has_constant_query_count(client, project, task, member):
    expected_count = client.get("/tasks", query={"projectId": project.id}).query_count
    for _ in range(3):
        create_task(project, assignee_ids=[member.id])

    assert client.get("/tasks", query={"projectId": project.id}).query_count == expected_count


def test_my_tasks_are_sorted_by_due_date(client, workspace, project, owner):
    for title, due_date in (("Undated", None), ("Later", "2027-04-01"), ("Sooner", "2027-03-01")):
        create_task(project, title=title, due_date=due_date, assignee_ids=[owner.id])

    titles = [item["title"] for item in list_my_tasks(client, workspace).json["items"]]

    assert titles == ["Sooner", "Later", "Undated"]


def test_my_tasks_omit_completed_deleted_and_archived_tasks(client, workspace, project, owner):
    archived_project = create_project(workspace)
    create_task(archived_project, assignee_ids=[owner.id])
    client.patch(f"/projects/{archived_project.id}", {"archived": True})
    create_task(project, assignee_ids=[owner.id], status_id=project.completed_status.id)
    client.delete(f"/tasks/{create_task(project, assignee_ids=[owner.id]).id}")

    assert list_my_tasks(client, workspace).json["items"] == []


def test_my_tasks_have_constant_query_count(client, workspace, project, owner):
    create_task(project, assignee_ids=[owner.id])
    expected_count = list_my_tasks(client, workspace).query_count
    for _ in range(3):
        create_task(create_project(workspace), assignee_ids=[owner.id])

    assert list_my_tasks(client, workspace).query_count == expected_count


def test_unassigned_user_is_told_to_refetch_my_tasks(client, connect_socket, project, member):
    task = create_task(project, assignee_ids=[member.id])
    socket = connect_socket(member)

    client.patch(f"/tasks/{task.id}", {"assigneeIds": []})

    assert "myTasks" in socket.receive_changed_lists()
