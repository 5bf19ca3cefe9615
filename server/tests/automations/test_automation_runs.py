import pytest
from sqlalchemy import text

from crewfox.automations import actions
from crewfox.extensions import db
from tests.projects.factories import create_automation, create_field, create_task

TITLE_CHANGED = {"type": "field_changed", "fieldId": "title"}


def build_set_action(field_id, value):
    return {"type": "set_field", "fieldId": str(field_id), "value": value}


def rename_task(client, task):
    return client.patch(f"/tasks/{task.id}", {"title": f"{task.title}!"})


def get_latest_entry(client, task):
    return client.get("/activity", query={"taskId": task.id}).json["items"][0]


@pytest.fixture
def broken_automation(client, project):
    field = create_field(project, "text", "Client")
    automation = create_automation(
        project, trigger=TITLE_CHANGED, action=build_set_action(field.id, "Harbour Café")
    )
    client.delete(f"/fields/{field.id}")
    return automation


def test_status_trigger_replaces_assignees_with_creator(client, project, owner, member):
    done_id = str(project.completed_status.id)
    task = create_task(project, creator=member, assignee_ids=[owner.id])
    create_automation(
        project,
        trigger={"type": "status_changed", "toValue": done_id},
        action={"type": "assign", "value": "creator"},
    )

    client.patch(f"/tasks/{task.id}", {"statusId": done_id})

    assert task.assignee_ids == [member.id]


def test_set_status_action_completes_new_task(project):
    action = {"type": "set_status", "value": str(project.completed_status.id)}
    create_automation(project, action=action)

    assert create_task(project).completed_at is not None


def test_post_to_chat_links_task(client, project, task):
    action = {"type": "post_to_chat", "value": "Renamed"}
    create_automation(project, trigger=TITLE_CHANGED, action=action)

    rename_task(client, task)

    query = {"conversationId": project.conversation_id, "sinceRevision": 0}
    (message,) = client.get("/messages", query=query).json["items"]
    assert (message["kind"], message["text"]) == ("automation", "Renamed")
    assert message["taskReferences"] == [{"projectId": str(project.id), "taskId": str(task.id)}]


def test_result_arrives_in_change_set_of_trigger(client, connect_socket, project, task, member):
    create_automation(project, trigger=TITLE_CHANGED, action=build_set_action("priority", "high"))
    socket = connect_socket(member)

    rename_task(client, task)

    (event,) = socket.receive_events("task.updated")
    assert event["changeSet"]["items"][0]["priority"] == "high"


def test_run_writes_activity_entry(client, project, task):
    action = build_set_action("priority", "high")
    automation = create_automation(project, trigger=TITLE_CHANGED, action=action)

    rename_task(client, task)

    entry = get_latest_entry(client, task)
    assert entry["actorId"] == f"automation:{automation.id}"
    assert entry["text"] == "set priority to High"


def test_run_without_effect_writes_activity_entry(client, project, task):
    create_automation(project, trigger=TITLE_CHANGED, action=build_set_action("priority", "none"))

    rename_task(client, task)

    assert get_latest_entry(client, task)["text"] == "ran, and had nothing to change"


@pytest.mark.parametrize(("estimate", "expected_run_count"), [(8, 0), (13, 1)])
def test_condition_decides_whether_action_runs(project, estimate, expected_run_count):
    field = create_field(project)
    condition = {"fieldId": str(field.id), "op": "gt", "value": 8}
    automation = create_automation(project, condition=condition)

    create_task(project, custom_values={field.id: estimate})

    assert automation.run_count == expected_run_count


def test_disabled_automation_does_not_run(project):
    automation = create_automation(project, enabled=False)

    create_task(project)

    assert automation.run_count == 0


def test_action_triggers_no_other_automation(client, project, task):
    create_automation(project, trigger=TITLE_CHANGED, action=build_set_action("priority", "high"))
    chained = create_automation(project, trigger={"type": "field_changed", "fieldId": "priority"})

    rename_task(client, task)

    assert (task.priority, chained.run_count) == ("high", 0)


def test_conditions_are_evaluated_before_any_action(project):
    create_automation(project, action=build_set_action("priority", "high"))
    later = create_automation(project, condition={"fieldId": "priority", "op": "empty"})

    create_task(project)

    assert later.run_count == 1


def test_automations_run_in_creation_order(project):
    for priority in ("high", "low", "medium"):
        create_automation(project, action=build_set_action("priority", priority))

    assert create_task(project).priority == "medium"


def test_database_error_in_action_keeps_change_of_user(client, project, task, monkeypatch):
    create_automation(project, trigger=TITLE_CHANGED, action={"type": "post_to_chat", "value": "A"})
    monkeypatch.setattr(
        actions, "post_automation_message", lambda *_: db.session.execute(text("SELECT 1 / 0"))
    )

    client.patch(f"/tasks/{task.id}", {"title": "Renamed"})

    assert task.title == "Renamed"


def test_failure_does_not_stop_later_automation(client, project, task, broken_automation):
    create_automation(project, trigger=TITLE_CHANGED, action=build_set_action("priority", "high"))

    rename_task(client, task)

    assert task.priority == "high"


def test_failure_writes_activity_entry(client, task, broken_automation):
    rename_task(client, task)

    expected_text = "could not run: the field “Client” was deleted"
    assert get_latest_entry(client, task)["text"] == expected_text


def test_assignee_who_lost_access_is_reported(client, project, task, guest):
    client.post(f"/projects/{project.id}/members", {"userIds": [guest.id]})
    action = {"type": "assign", "value": str(guest.id)}
    automation = create_automation(project, trigger=TITLE_CHANGED, action=action)
    client.delete(f"/projects/{project.id}/members/{guest.id}")

    rename_task(client, task)

    assert automation.last_error == "the person no longer has access to this project"


@pytest.mark.parametrize(("failure_count", "expected_enabled"), [(2, True), (3, False)])
def test_third_consecutive_failure_disables_automation(
    client, task, broken_automation, failure_count, expected_enabled
):
    for _ in range(failure_count):
        rename_task(client, task)

    assert broken_automation.enabled is expected_enabled


def test_success_resets_failure_count(client, project, task):
    automation = create_automation(project, trigger=TITLE_CHANGED)
    automation.consecutive_failure_count = 2

    rename_task(client, task)

    assert automation.consecutive_failure_count == 0


def test_broken_automation_cannot_be_enabled(client, broken_automation):
    path = f"/automations/{broken_automation.id}"
    client.patch(path, {"enabled": False})

    assert client.patch(path, {"enabled": True}).json["code"] == "field_not_found"


def test_repairing_automation_clears_its_error(client, broken_automation):
    patch = {"action": build_set_action("priority", "high")}

    item = client.patch(f"/automations/{broken_automation.id}", patch).json

    assert (item["lastError"], item["deletedNames"]) == (None, {})
