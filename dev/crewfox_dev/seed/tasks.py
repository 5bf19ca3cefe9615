from datetime import timedelta
from typing import Any
from uuid import uuid4

from crewfox_dev.seed.context import START_TIME, SeedContext, SeedUser, backdate_requests
from crewfox_dev.seed.task_samples import TASKS_BY_PROJECT_NAME, SampleTask


def seed_tasks(context: SeedContext) -> None:
    with backdate_requests(days=3):
        for project_name, samples in TASKS_BY_PROJECT_NAME.items():
            project_id = context.project_ids_by_name[project_name]
            change_set = context.maya.get("/tasks", projectId=project_id)
            for sample in samples:
                context.task_ids_by_title[sample.title] = _create_task(context, change_set, sample)


def _create_task(context: SeedContext, change_set: dict[str, Any], sample: SampleTask) -> str:
    status_ids_by_name = {status["name"]: status["id"] for status in change_set["statuses"]}
    assignees: list[SeedUser] = [getattr(context, name) for name in sample.assignee_names.split()]
    creator = assignees[0] if assignees else context.maya
    task_id = str(uuid4())
    creator.post(
        "/tasks",
        {
            "id": task_id,
            "projectId": change_set["scopeId"],
            "title": sample.title,
            "description": sample.description,
            "assigneeIds": [assignee.id for assignee in assignees],
            "dueDate": _format_day_offset(sample.due_day_offset),
            "customValues": {
                field["id"]: _convert_value(context, field["type"], value)
                for field in change_set["fields"]
                if (value := sample.custom_values.get(field["name"]))
            },
        },
    )
    # A separate write gives the activity log some entries.
    creator.patch(
        f"/tasks/{task_id}",
        {"statusId": status_ids_by_name[sample.status_name], "priority": sample.priority},
    )
    return task_id


def _convert_value(context: SeedContext, field_type: str, value: str | int) -> object:
    if field_type == "person":
        return getattr(context, str(value)).id
    return _format_day_offset(int(value)) if field_type == "date" else value


def _format_day_offset(day_offset: int | None) -> str | None:
    if day_offset is None:
        return None
    return (START_TIME.astimezone().date() + timedelta(days=day_offset)).isoformat()
