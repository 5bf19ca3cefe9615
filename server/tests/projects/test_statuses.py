import pytest

from crewfox.projects.statuses import MAX_STATUS_COUNT, create_status
from tests.projects.factories import create_project, create_task


@pytest.fixture
def status_ids(project):
    return {status.name: status.id for status in project.statuses}


def delete_status(client, status_id, target_status_id):
    return client.delete(f"/statuses/{status_id}", query={"targetStatusId": target_status_id})


def test_new_status_is_inserted_before_last(client, project, fetch_change_set):
    client.post("/statuses", {"projectId": project.id, "name": "Review"})

    names = [status["name"] for status in fetch_change_set()["statuses"]]
    assert names == ["To do", "Doing", "Review", "Done"]


def test_status_name_is_unique_ignoring_case(client, project):
    response = client.post("/statuses", {"projectId": project.id, "name": " DOING "})

    assert response.json["code"] == "status_name_taken"


def test_status_name_is_unique_ignoring_repeated_whitespace(client, project):
    response = client.post("/statuses", {"projectId": project.id, "name": "To \n do"})

    assert response.json["code"] == "status_name_taken"


def test_status_over_limit_is_refused(client, project):
    for index in range(len(project.statuses), MAX_STATUS_COUNT):
        create_status(project, f"Status {index}", "gray")

    response = client.post("/statuses", {"projectId": project.id, "name": "Review"})

    assert response.json["code"] == "status_limit_reached"


def test_status_change_is_published(client, connect_socket, member, status_ids):
    socket = connect_socket(member)

    client.patch(f"/statuses/{status_ids['To do']}", {"name": "Backlog", "color": "pink"})

    (event,) = socket.receive_events("task.updated")
    status = event["changeSet"]["statuses"][0]
    assert (status["name"], status["color"]) == ("Backlog", "pink")


def test_reorder_of_last_status_updates_completed_at(client, project, status_ids):
    doing_task = create_task(project, status_id=status_ids["Doing"])
    done_task = create_task(project, status_id=status_ids["Done"])

    client.patch(f"/statuses/{status_ids['Doing']}", {"order": 2})

    assert (doing_task.completed_at is not None, done_task.completed_at) == (True, None)


def test_delete_status_appends_its_tasks_to_target(client, project, status_ids):
    moved_tasks = [create_task(project, status_id=status_ids["Doing"]) for _ in range(2)]
    existing_task = create_task(project)

    delete_status(client, status_ids["Doing"], status_ids["To do"])

    assert [(task.status_id, task.order) for task in (existing_task, *moved_tasks)] == [
        (status_ids["To do"], order) for order in (1000, 2000, 3000)
    ]


def test_delete_status_into_last_status_completes_tasks(client, task, status_ids):
    delete_status(client, status_ids["To do"], status_ids["Done"])

    assert task.completed_at is not None


def test_delete_last_status_completes_tasks_of_new_last_status(client, project, status_ids):
    task = create_task(project, status_id=status_ids["Doing"])

    delete_status(client, status_ids["Done"], status_ids["To do"])

    assert task.completed_at is not None


def test_delete_status_moves_deleted_task(client, task, status_ids):
    client.delete(f"/tasks/{task.id}")

    delete_status(client, status_ids["To do"], status_ids["Doing"])

    assert task.status_id == status_ids["Doing"]


def test_delete_status_refuses_itself_as_target(client, status_ids):
    assert delete_status(client, status_ids["Doing"], status_ids["Doing"]).status_code == 422


def test_delete_status_refuses_target_of_another_project(client, workspace, status_ids):
    other_status = create_project(workspace).statuses[0]

    response = delete_status(client, status_ids["Doing"], other_status.id)

    assert response.json["code"] == "status_not_found"


def test_project_keeps_two_statuses(client, status_ids):
    delete_status(client, status_ids["Doing"], status_ids["To do"])

    response = delete_status(client, status_ids["To do"], status_ids["Done"])

    assert response.json["code"] == "status_minimum_reached"
