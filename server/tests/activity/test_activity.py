import pytest

from crewfox.activity.service import PAGE_SIZE, Actor, record_activity
from tests.projects.factories import create_field, create_task


def list_activity(client, task, **query):
    return client.get("/activity", query={"taskId": task.id} | query).json


def get_latest_text(client, task):
    return list_activity(client, task)["items"][0]["text"]


def test_creation_is_attributed_to_creator(client, owner, task):
    (entry,) = list_activity(client, task)["items"]

    assert (entry["actorId"], entry["text"]) == (str(owner.id), "created this")


@pytest.mark.parametrize(
    ("initial_values", "patch", "expected_text"),
    [
        ({"title": "Draft"}, {"title": "Final"}, "renamed this to “Final” (was “Draft”)"),
        ({}, {"description": "Notes"}, "added a description"),
        ({"description": "Old"}, {"description": "New"}, "changed the description (was “Old”)"),
        ({}, {"priority": "high"}, "set priority to High"),
        ({"priority": "low"}, {"priority": "none"}, "cleared priority (was Low)"),
        ({}, {"dueDate": "2027-03-02"}, "set the due date to 2 Mar 2027"),
    ],
)
def test_built_in_change_is_described(client, project, initial_values, patch, expected_text):
    task = create_task(project, **initial_values)

    client.patch(f"/tasks/{task.id}", patch)

    assert get_latest_text(client, task) == expected_text


@pytest.mark.parametrize(
    ("field_type", "initial_value", "value", "expected_text"),
    [
        ("number", 0, 2.5, "set Extra to 2.5 (was 0)"),
        ("text", "Notes", None, "cleared Extra (was “Notes”)"),
        ("checkbox", None, True, "ticked Extra"),
    ],
)
def test_custom_value_change_is_described(
    client, project, field_type, initial_value, value, expected_text
):
    field = create_field(project, field_type, "Extra")
    task = create_task(project, custom_values={field.id: initial_value})

    client.patch(f"/tasks/{task.id}", {"customValues": {str(field.id): value}})

    assert get_latest_text(client, task) == expected_text


def test_status_change_names_both_statuses(client, project, task):
    client.patch(f"/tasks/{task.id}", {"statusId": project.statuses[1].id})

    assert get_latest_text(client, task) == "moved this to Doing (was To do)"


def test_reassignment_refers_to_users_by_id(client, project, owner, member):
    task = create_task(project, assignee_ids=[owner.id])

    client.patch(f"/tasks/{task.id}", {"assigneeIds": [member.id]})

    expected_text = f"assigned this to <@{member.id}> and unassigned <@{owner.id}>"
    assert get_latest_text(client, task) == expected_text


def test_unchanged_value_adds_no_entry(client, task):
    client.patch(f"/tasks/{task.id}", {"title": task.title, "position": {}})

    assert get_latest_text(client, task) == "created this"


def test_cursor_pages_from_newest_to_oldest(client, owner, task):
    texts = [f"made change {index}" for index in range(PAGE_SIZE)]
    for text in texts:
        record_activity(task.id, Actor(owner.id), text)

    first_page = list_activity(client, task)
    last_page = list_activity(client, task, cursor=first_page["nextCursor"])

    entries = first_page["items"] + last_page["items"]
    assert [entry["text"] for entry in entries] == [*reversed(texts), "created this"]
    assert last_page["nextCursor"] is None
