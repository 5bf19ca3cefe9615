from uuid import uuid4

import pytest

from crewfox.automations.service import MAX_AUTOMATION_COUNT
from tests.projects.factories import create_automation, create_field, create_project

UNKNOWN_ID = str(uuid4())


def post_automation(client, project, **values):
    defaults = {
        "projectId": project.id,
        "trigger": {"type": "task_created"},
        "action": {"type": "assign", "value": "creator"},
    }
    return client.post("/automations", defaults | values)


def list_automations(client, project):
    return client.get("/automations", query={"projectId": project.id}).json["items"]


def test_created_automation_is_listed(client, project):
    trigger = {"type": "field_changed", "fieldId": "priority", "toValue": "high"}

    post_automation(client, project, trigger=trigger)

    assert [item["trigger"] for item in list_automations(client, project)] == [trigger]


def test_automation_over_limit_is_refused(client, project):
    for _ in range(MAX_AUTOMATION_COUNT):
        create_automation(project)

    assert post_automation(client, project).json["code"] == "automation_limit_reached"


@pytest.mark.parametrize(
    "values",
    [
        {"trigger": {"type": "field_changed"}},
        {"trigger": {"type": "field_changed", "fieldId": UNKNOWN_ID}},
        {"trigger": {"type": "status_changed", "toValue": "Done"}},
        {"condition": {"fieldId": "title", "op": "gt", "value": "A"}},
        {"condition": {"fieldId": "priority", "op": "eq"}},
        {"condition": {"fieldId": "dueDate", "op": "lt", "value": "soon"}},
        {"action": {"type": "set_field", "fieldId": "priority", "value": "urgent"}},
        {"action": {"type": "set_field", "fieldId": "position", "value": "last"}},
        {"action": {"type": "post_to_chat", "value": " "}},
    ],
)
def test_invalid_rule_is_refused(client, project, values):
    assert post_automation(client, project, **values).status_code == 422


def test_status_of_another_project_is_refused(client, workspace, project):
    action = {"type": "set_status", "value": create_project(workspace).statuses[0].id}

    assert post_automation(client, project, action=action).json["code"] == "status_not_found"


def test_assignee_without_read_access_is_refused(client, project, guest):
    action = {"type": "assign", "value": guest.id}

    assert post_automation(client, project, action=action).json["code"] == "user_not_assignable"


def test_null_removes_condition(client, project):
    automation = create_automation(project, condition={"fieldId": "dueDate", "op": "empty"})

    response = client.patch(f"/automations/{automation.id}", {"condition": None})

    assert response.json["condition"] is None


def test_deleted_automation_is_not_listed(client, project):
    client.delete(f"/automations/{create_automation(project).id}")

    assert list_automations(client, project) == []


def test_renamed_option_is_renamed_in_rule(client, project):
    field = create_field(project, "select", options=["Print"])
    automation = create_automation(
        project, action={"type": "set_field", "fieldId": str(field.id), "value": "Print"}
    )

    client.patch(
        f"/fields/{field.id}", {"options": ["Paper"], "renamedOptions": {"Print": "Paper"}}
    )

    assert automation.action["value"] == "Paper"


def test_deleted_trigger_status_is_reported_at_once(client, project):
    first_id, second_id, _last_id = (str(status.id) for status in project.statuses)
    create_automation(project, trigger={"type": "status_changed", "toValue": second_id})

    client.delete(f"/statuses/{second_id}", query={"targetStatusId": first_id})

    (item,) = list_automations(client, project)
    assert item["lastError"] == "the status “Doing” was deleted"
    assert item["deletedNames"] == {second_id: "Doing"}
