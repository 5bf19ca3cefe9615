from collections.abc import Iterator, Sequence, Set
from uuid import UUID

from sqlalchemy import Executable, bindparam, exists, select

from crewfox.attachments.models import Attachment, OwnerKind
from crewfox.attachments.service import add_attachments
from crewfox.clock import get_current_time
from crewfox.extensions import db
from crewfox.fields.models import FieldDef
from crewfox.projects.models import Project, Status
from crewfox.projects.permissions import filter_project_reader_ids, select_readable_project_ids
from crewfox.projects.revisions import TASK_UPDATED_EVENT_TYPE
from crewfox.realtime.registry import Delivery, ScopeChange, register_change_set_loader
from crewfox.rows import Row, load_rows, select_json_rows
from crewfox.tasks.models import DELETED_TASK_RETENTION, Task
from crewfox.tasks.schemas import (
    DeletedTaskList,
    DeletedTaskSchema,
    TaskChangeSet,
    TaskList,
    TaskUpdatedEvent,
)

COLUMNS = [
    column for column in Task.__table__.c if column.name in DeletedTaskSchema.__annotations__
]

# The null test lets PostgreSQL skip the attachments of other kinds by index.
_HAS_ATTACHMENTS = exists().where(Attachment.task_id == Task.id, Attachment.task_id.is_not(None))
_SELECT_TASKS = select(*COLUMNS, _HAS_ATTACHMENTS.label("has_attachments"))
_SELECT_BY_PROJECT = _SELECT_TASKS.where(Task.project_id == bindparam("project_id"))
_SELECT_EXISTING = _SELECT_BY_PROJECT.where(Task.deleted_at.is_(None))
_SELECT_CHANGED = _SELECT_BY_PROJECT.where(Task.revision > bindparam("revision"))
_SELECT_DELETED = _SELECT_BY_PROJECT.where(Task.deleted_at > bindparam("deleted_after")).order_by(
    Task.deleted_at.desc()
)
_ACTIVE_PROJECT_IDS = select_readable_project_ids(bindparam("user_id")).where(
    Project.workspace_id == bindparam("workspace_id"), ~Project.archived
)
_SELECT_ASSIGNED = _SELECT_TASKS.where(
    Task.project_id.in_(_ACTIVE_PROJECT_IDS),
    Task.assignee_ids.contains(bindparam("assignee_ids")),
    Task.completed_at.is_(None),
    Task.deleted_at.is_(None),
).order_by(Task.due_date, Task.created_at)

_STATUSES = select_json_rows(Status, Status.order).filter_by(project_id=bindparam("project_id"))
_FIELDS = select_json_rows(FieldDef, FieldDef.order).filter_by(project_id=bindparam("project_id"))
_SELECT_STATUSES_AND_FIELDS = select(_STATUSES.label("statuses"), _FIELDS.label("fields"))


def load_change_set(project: Project, since_revision: int) -> TaskChangeSet:
    """Return the changes after `since_revision`. `project` must be loaded before this call."""
    # A client at revision 0 has no task to remove.
    statement = _SELECT_CHANGED if since_revision else _SELECT_EXISTING
    tasks = _load_task_rows(statement, project_id=project.id, revision=since_revision)
    # These load after the tasks, so that a task never arrives before its status.
    (definitions,) = load_rows(_SELECT_STATUSES_AND_FIELDS, project_id=project.id)
    return TaskChangeSet(
        scope_id=project.id,
        since_revision=since_revision,
        revision=project.revision,
        items=[task for task in tasks if not task["deleted_at"]],
        deleted_ids=[task["id"] for task in tasks if task["deleted_at"]],
        statuses=definitions["statuses"],
        fields=definitions["fields"],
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
    tasks = _load_task_rows(
        _SELECT_ASSIGNED, user_id=user_id, assignee_ids=[user_id], workspace_id=workspace_id
    )
    return TaskList(items=tasks)


def list_deleted_tasks(project: Project) -> DeletedTaskList:
    deleted_after = get_current_time() - DELETED_TASK_RETENTION
    tasks = _load_task_rows(_SELECT_DELETED, project_id=project.id, deleted_after=deleted_after)
    return DeletedTaskList(items=tasks)


def _load_task_rows(statement: Executable, **parameters: object) -> list[Row]:
    tasks = load_rows(statement, **parameters)
    add_attachments(OwnerKind.TASK, tasks)
    return tasks
