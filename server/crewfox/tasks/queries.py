from collections.abc import Iterator, Sequence, Set
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from crewfox.attachments.models import OwnerKind
from crewfox.attachments.service import load_attachments
from crewfox.clock import get_current_time
from crewfox.extensions import db
from crewfox.projects.models import Project
from crewfox.projects.permissions import filter_project_reader_ids, select_readable_project_ids
from crewfox.projects.revisions import TASK_UPDATED_EVENT_TYPE
from crewfox.realtime.registry import Delivery, ScopeChange, register_change_set_loader
from crewfox.rows import Row, load_rows
from crewfox.tasks.models import DELETED_TASK_RETENTION, Task
from crewfox.tasks.schemas import (
    DeletedTaskList,
    DeletedTaskSchema,
    TaskChangeSet,
    TaskList,
    TaskUpdatedEvent,
)

COLUMNS = [column for column in Task.__table__.c if column.name in DeletedTaskSchema.model_fields]
# Each process with a connected reader runs this after each task write, so it is built once.
_SELECT_CHANGED_TASKS = select(*COLUMNS).where(
    Task.project_id == bindparam("project_id"), Task.revision > bindparam("revision")
)


def load_change_set(project: Project, since_revision: int) -> TaskChangeSet:
    """Return the changes after `since_revision`. `project` must be loaded before this call."""
    if since_revision:
        tasks = load_rows(_SELECT_CHANGED_TASKS, project_id=project.id, revision=since_revision)
        _add_attachments(tasks, [task["id"] for task in tasks])
    else:
        # A client at revision 0 has no task to remove.
        tasks = _load_task_rows(select(Task.id).filter_by(project_id=project.id, deleted_at=None))
    return TaskChangeSet(
        scope_id=project.id,
        since_revision=since_revision,
        revision=project.revision,
        items=[task for task in tasks if not task["deleted_at"]],
        deleted_ids=[task["id"] for task in tasks if task["deleted_at"]],
        # These load after the tasks, so that a task never arrives before its status.
        statuses=project.statuses,
        fields=project.fields,
    )


@register_change_set_loader(TASK_UPDATED_EVENT_TYPE)
def load_task_deliveries(
    changes: Sequence[ScopeChange], connected_user_ids: Set[UUID]
) -> Iterator[Delivery]:
    for change in changes:
        if recipient_ids := filter_project_reader_ids(change.scope_id, connected_user_ids):
            project = db.session.get_one(Project, change.scope_id)
            event = TaskUpdatedEvent(change_set=load_change_set(project, change.since_revision))
            yield Delivery(recipient_ids, event)


def list_assigned_tasks(user_id: UUID, workspace_id: UUID) -> TaskList:
    """Return the user's open tasks in active projects, the earliest due date first."""
    project_ids = select_readable_project_ids(user_id).where(
        Project.workspace_id == workspace_id, ~Project.archived
    )
    task_ids = select(Task.id).where(
        Task.project_id.in_(project_ids),
        Task.assignee_ids.contains([user_id]),
        Task.completed_at.is_(None),
        Task.deleted_at.is_(None),
    )
    return TaskList(items=_load_task_rows(task_ids.order_by(Task.due_date, Task.created_at)))


def list_deleted_tasks(project: Project) -> DeletedTaskList:
    task_ids = select(Task.id).where(
        Task.project_id == project.id,
        Task.deleted_at > get_current_time() - DELETED_TASK_RETENTION,
    )
    return DeletedTaskList(items=_load_task_rows(task_ids.order_by(Task.deleted_at.desc())))


def _load_task_rows(task_ids: Select[UUID]) -> list[Row]:
    tasks = load_rows(task_ids.with_only_columns(*COLUMNS))
    _add_attachments(tasks, task_ids)
    return tasks


def _add_attachments(tasks: list[Row], task_ids: list[UUID] | Select[UUID]) -> None:
    attachments = load_attachments(OwnerKind.TASK, task_ids)
    for task in tasks:
        task["attachments"] = attachments.get(task["id"], [])
