"""Writes values to a task. The project's revision must be incremented first."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from pydantic import MISSING

from crewfox.activity.service import Actor, record_activity
from crewfox.clock import get_current_time
from crewfox.extensions import db
from crewfox.fields.models import CustomValue, FieldType
from crewfox.fields.service import get_field
from crewfox.fields.values import normalize_custom_value
from crewfox.projects.members import insert_project_members
from crewfox.projects.models import Project
from crewfox.projects.participants import record_participants
from crewfox.projects.permissions import require_project_readers
from crewfox.projects.statuses import get_status
from crewfox.realtime.publishing import notify_list_changed
from crewfox.tasks import signals
from crewfox.tasks.activity_text import describe_change
from crewfox.tasks.models import Task
from crewfox.tasks.ordering import compute_order
from crewfox.tasks.properties import PropertyChange, diff_property_values, get_property_values
from crewfox.tasks.schemas import TaskPosition, TaskValues

# The schema validates these completely.
PLAIN_ATTRIBUTE_NAMES = {"title", "description", "due_date", "priority"}


def change_task_values(
    project: Project, task: Task, values: TaskValues, actor: Actor
) -> list[PropertyChange]:
    """Write `values` to an existing task, then record and return what changed."""
    previous_values = get_property_values(task)
    previous_assignee_ids = task.assignee_ids
    set_task_attributes(project, task, values)
    changes = diff_property_values(previous_values, get_property_values(task))
    for change in changes:
        record_activity(task.id, actor, describe_change(project, change))
    sync_assignees(project, task, previous_assignee_ids, actor)
    return changes


def set_task_attributes(project: Project, task: Task, values: TaskValues) -> None:
    """Validate `values` against `project`, and set them on `task`."""
    # An autoflush before each validation query would split the write into several UPDATEs.
    with db.session.no_autoflush:
        for name, value in values.model_dump(include=PLAIN_ATTRIBUTE_NAMES, by_alias=False).items():
            setattr(task, name, value)
        if values.assignee_ids is not MISSING:
            require_project_readers(project.id, set(values.assignee_ids) - set(task.assignee_ids))
            task.assignee_ids = list(dict.fromkeys(values.assignee_ids))
        if values.custom_values:
            task.custom_values = _merge_custom_values(project, task, values.custom_values)
        _move_task(project, task, values)
    task.revision = project.revision
    task.updated_at = get_current_time()


def sync_assignees(
    project: Project, task: Task, previous_assignee_ids: Sequence[UUID], actor: Actor
) -> None:
    """Add new assignees to the project's members, and refresh every affected list."""
    added_ids = [user_id for user_id in task.assignee_ids if user_id not in previous_assignee_ids]
    if added_ids:
        insert_project_members(project, added_ids)
        signals.task_assignees_added.send(
            task, project=project, user_ids=added_ids, actor_id=actor.user_id
        )
    notify_list_changed("myTasks", [*previous_assignee_ids, *added_ids], project.workspace_id)
    # An assignment's notification is listed only while the assignment lasts.
    removed_ids = set(previous_assignee_ids).difference(task.assignee_ids)
    notify_list_changed("notifications", removed_ids, project.workspace_id)


def _merge_custom_values(
    project: Project, task: Task, changed_values: Mapping[UUID, CustomValue | None]
) -> dict[str, CustomValue]:
    merged_values = dict(task.custom_values)
    for field_id, value in changed_values.items():
        field = get_field(project, field_id)
        stored_value = normalize_custom_value(field, value)
        if stored_value is None:
            merged_values.pop(str(field_id), None)
            continue
        merged_values[str(field_id)] = stored_value
        if field.type is FieldType.PERSON:
            record_participants(project.id, [UUID(str(stored_value))])
    return merged_values


def _move_task(project: Project, task: Task, values: TaskValues) -> None:
    position = None if values.position is MISSING else values.position
    if values.status_id is not MISSING and values.status_id != task.status_id:
        status = get_status(project, values.status_id)
        task.status_id = status.id
        task.completed_at = get_current_time() if status is project.completed_status else None
        position = position or TaskPosition()
    if position:
        task.order = compute_order(task.id, task.status_id, position, project.revision)
