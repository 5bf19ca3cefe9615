from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from crewfox.tasks import ordering
from tests.projects.factories import create_project, create_task

TASK_COUNT = 5


@pytest.fixture
def tasks(project):
    return [create_task(project, title=title) for title in "ABCD"]


def move_task(client, task, previous_task=None, next_task=None, **values):
    position = {
        "previousTaskId": previous_task and previous_task.id,
        "nextTaskId": next_task and next_task.id,
    }
    response = client.patch(f"/tasks/{task.id}", {"position": position} | values)
    assert response.status_code == 200


def join_titles_in_order(tasks):
    return "".join(task.title for task in sorted(tasks, key=lambda task: task.order))


def test_new_tasks_are_appended_in_steps_of_1000(tasks):
    assert [task.order for task in tasks] == [1000, 2000, 3000, 4000]


def test_move_between_tasks_takes_midpoint(client, tasks):
    move_task(client, tasks[3], tasks[0], tasks[1])

    assert tasks[3].order == 1500


def test_move_before_first_task(client, tasks):
    move_task(client, tasks[3], None, tasks[0])

    assert join_titles_in_order(tasks) == "DABC"


def test_move_with_hidden_neighbor_lands_directly_after_previous(client, tasks):
    move_task(client, tasks[3], tasks[0], tasks[2])

    assert join_titles_in_order(tasks) == "ADBC"


def test_move_with_deleted_previous_lands_before_next(client, tasks):
    client.delete(f"/tasks/{tasks[1].id}")

    move_task(client, tasks[3], tasks[1], tasks[2])

    assert join_titles_in_order([tasks[0], tasks[2], tasks[3]]) == "ADC"


def test_move_with_neighbors_of_another_project_lands_last(client, workspace, tasks):
    other_task = create_task(create_project(workspace))

    move_task(client, tasks[0], other_task, other_task)

    assert join_titles_in_order(tasks) == "BCDA"


def test_reorder_refreshes_task_list_of_assignee(client, connect_socket, owner, tasks):
    tasks[3].assignee_ids = [owner.id]
    socket = connect_socket(owner)

    move_task(client, tasks[3], tasks[0], tasks[1])

    assert "myTasks" in socket.receive_changed_lists()


def test_gap_below_minimum_renumbers_column(client, tasks):
    tasks[1].order = tasks[0].order + 9e-7

    move_task(client, tasks[3], tasks[0], tasks[1])

    assert [task.order for task in tasks] == [1000, 2000, 3000, 1500]


def test_renumbered_tasks_are_in_change_set(client, project, tasks, fetch_change_set):
    tasks[1].order = tasks[0].order + 9e-7
    since_revision = project.revision

    move_task(client, tasks[3], tasks[0], tasks[1])

    assert len(fetch_change_set(since_revision)["items"]) == len(tasks)


def test_concurrent_moves_between_same_neighbors_get_distinct_orders(
    app, create_client, owner, project
):
    first_task, second_task, *moved_tasks = [create_task(project) for _ in range(8)]
    clients = [create_client(owner) for _ in moved_tasks]

    def move_in_thread(client, task):
        with app.app_context():
            move_task(client, task, first_task, second_task)

    with ThreadPoolExecutor(len(clients)) as executor:
        list(executor.map(move_in_thread, clients, moved_tasks))

    items = clients[0].get("/tasks", query={"projectId": project.id}).json["items"]
    orders = sorted({item["order"] for item in items})
    assert (len(orders), orders[0], orders[-1]) == (8, 1000, 2000)


moves = st.tuples(st.integers(0, TASK_COUNT - 1), st.integers(0, 1), st.integers(0, TASK_COUNT))


@seed(20270312)
@settings(
    max_examples=10,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(move_sequence=st.lists(moves, min_size=15, max_size=30))
def test_order_stays_strict_under_any_move_sequence(client, workspace, monkeypatch, move_sequence):
    # The large minimum gap makes a short sequence renumber its columns.
    monkeypatch.setattr(ordering, "MIN_ORDER_GAP", 600)
    project = create_project(workspace)
    tasks = [create_task(project) for _ in range(TASK_COUNT)]
    status_ids = [status.id for status in project.statuses]
    expected_columns = [[*tasks], []]

    for task_index, column_index, target_index in move_sequence:
        task = tasks[task_index]
        expected_columns = [
            [other for other in column if other is not task] for column in expected_columns
        ]
        column = expected_columns[column_index]
        index = min(target_index, len(column))
        previous_task, next_task = [None, *column, None][index : index + 2]
        move_task(client, task, previous_task, next_task, statusId=status_ids[column_index])
        column.insert(index, task)

    for column in expected_columns:
        orders = [task.order for task in column]
        assert orders == sorted(set(orders))
