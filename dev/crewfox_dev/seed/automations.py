from uuid import uuid4

from crewfox_dev.seed.context import SeedContext, backdate_requests


def seed_automations(context: SeedContext) -> None:
    project_id = context.project_ids_by_name["Launch"]
    with backdate_requests(minutes=12):
        _seed_completion_automation(context, project_id)
        context.maya.post(
            "/automations",
            {
                "projectId": project_id,
                "trigger": {"type": "due_date_passed"},
                "condition": {"fieldId": "priority", "op": "eq", "value": "high"},
                "action": {"type": "post_to_chat", "value": "This one is overdue. Who can help?"},
            },
        )
        _seed_failing_automation(context, project_id)


def _seed_completion_automation(context: SeedContext, project_id: str) -> None:
    *_, doing_status, done_status = context.maya.get(f"/projects/{project_id}")["statuses"]
    context.maya.post(
        "/automations",
        {
            "projectId": project_id,
            "trigger": {"type": "status_changed", "toValue": done_status["id"]},
            "action": {"type": "assign", "value": "creator"},
        },
    )
    task_id = context.task_ids_by_title["New logo and colours"]
    for status in (doing_status, done_status):
        context.tomas.patch(f"/tasks/{task_id}", {"statusId": status["id"], "assigneeIds": []})


def _seed_failing_automation(context: SeedContext, project_id: str) -> None:
    """Delete the field that a rule sets, then trigger the rule until it is disabled."""
    maya = context.maya
    maya.post("/fields", {"projectId": project_id, "name": "Client", "type": "text"})
    field_id = maya.get("/fields", projectId=project_id)["items"][-1]["id"]
    maya.post(
        "/automations",
        {
            "projectId": project_id,
            "trigger": {"type": "task_created"},
            "action": {"type": "set_field", "fieldId": field_id, "value": "Harbour Café"},
        },
    )
    maya.delete(f"/fields/{field_id}")
    for title in ("Print launch stickers", "Book a launch party venue", "Order team T-shirts"):
        task_id = uuid4()
        maya.post("/tasks", {"id": task_id, "projectId": project_id, "title": title})
        maya.delete(f"/tasks/{task_id}")
