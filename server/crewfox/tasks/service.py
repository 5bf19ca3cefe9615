from uuid import UUID

from pydantic import MISSING
from sqlalchemy import bindparam, func, select
from sqlalchemy.exc import IntegrityError

from crewfox.activity.service import Actor, record_activity
from crewfox.attachments.models import OwnerKind
from crewfox.attachments.service import attach_uploads, copy_task_attachments, detach_attachments
from crewfox.clock import get_current_time
from crewfox.errors import ConflictError, NotFoundError, ValidationFailedError
from crewfox.extensions import db
from crewfox.projects.models import Project
from crewfox.projects.participants import is_participant, record_participants
from crewfox.projects.revisions import increment_project_revision
from crewfox.projects.statuses import preload_statuses
from crewfox.realtime.publishing import notify_list_changed
from crewfox.tasks import signals
from crewfox.tasks.models import DELETED_TASK_RETENTION, Task
from crewfox.tasks.ordering import compute_restored_order
from crewfox.tasks.schemas import TaskCreate, TaskPatch
from crewfox.tasks.values import change_task_values, set_task_attributes, sync_assignees

MAX_TASK_COUNT = 20_000

# Each task write runs one of these, so they are built once.
_SELECT_TASK = (
    select(Task).filter_by(id=bindparam("task_id")).execution_options(populate_existing=True)
)
_SELECT_TASK_COUNT = select(func.count()).where(
    Task.project_id == bindparam("project_id"), Task.deleted_at.is_(None)
)


def create_task(project: Project, values: TaskCreate, user_id: UUID) -> Task:
    # Creates in one project run one at a time, so this query runs before the lock.
    was_participant = is_participant(project.id, user_id)
    _lock_project_for_new_task(project)
    preload_statuses(project)
    if values.status_id is MISSING:
        values = values.model_copy(update={"status_id": project.statuses[0].id})
    task = Task(
        id=values.id, project_id=project.id, created_by=user_id, assignee_ids=[], custom_values={}
    )
    set_task_attributes(project, task, values)
    _insert_task(task)

    actor = Actor(user_id)
    if values.source_task_id:
        _copy_source_task_attachments(task, values.source_task_id)
    if values.source_message_id:
        signals.task_created_from_message.send(
            task, message_id=values.source_message_id, user_id=user_id
        )
        record_activity(task.id, actor, "created this from a message")
    else:
        record_activity(task.id, actor, "created this")
    sync_assignees(project, task, [], actor)
    signals.task_created.send(task, project=project)
    if not was_participant:
        record_participants(project.id, [user_id])
    return task


def update_task(project: Project, task_id: UUID, patch: TaskPatch, user_id: UUID) -> None:
    task = _lock_task(project, task_id)
    if task.deleted_at:
        raise NotFoundError(f"Task {task_id} is deleted.", code="task_deleted")
    if patch.status_id is not MISSING:
        preload_statuses(project)
    changes = change_task_values(project, task, patch, Actor(user_id))
    _update_attachments(project, task, patch, user_id)
    if changes:
        signals.task_changed.send(task, project=project, changes=changes)
    record_participants(project.id, [user_id])


def delete_task(project: Project, task_id: UUID, user_id: UUID) -> None:
    task = _lock_task(project, task_id)
    if task.deleted_at:
        return
    task.deleted_at = get_current_time()
    _record_deletion_change(project, task, user_id, "deleted this")


def restore_task(project: Project, task_id: UUID, user_id: UUID) -> None:
    task = _lock_task(project, task_id)
    if task.deleted_at is None:
        return
    if task.deleted_at <= get_current_time() - DELETED_TASK_RETENTION:
        raise NotFoundError(
            f"Task {task_id} was deleted more than {DELETED_TASK_RETENTION.days} days ago.",
            code="task_deleted",
        )
    _require_task_capacity(project)
    task.order = compute_restored_order(task, project.revision)
    task.deleted_at = None
    _record_deletion_change(project, task, user_id, "restored this")


def set_task_reply_count(project: Project, task_id: UUID, reply_count: int) -> None:
    task = _lock_task(project, task_id)
    task.reply_count = reply_count
    task.revision = project.revision


def _insert_task(task: Task) -> None:
    db.session.add(task)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ConflictError(f"Task {task.id} already exists.") from error


def _lock_task(project: Project, task_id: UUID) -> Task:
    """Increment the revision of `project`, then load its task as of that lock."""
    increment_project_revision(project)
    return db.session.scalars(_SELECT_TASK, {"task_id": task_id}).one()


def _lock_project_for_new_task(project: Project) -> None:
    """Increment the revision of `project`. Only near its limit are tasks counted under the lock."""
    counted_revision = project.revision
    task_count = _count_tasks(project)
    # Each revision since the count, this one included, adds at most one task.
    max_added_count = increment_project_revision(project) - counted_revision
    if task_count + max_added_count >= MAX_TASK_COUNT:
        _require_task_capacity(project)


def _count_tasks(project: Project) -> int:
    return db.session.scalars(_SELECT_TASK_COUNT, {"project_id": project.id}).one()


def _require_task_capacity(project: Project) -> None:
    if _count_tasks(project) >= MAX_TASK_COUNT:
        raise ValidationFailedError(
            f"A project has at most {MAX_TASK_COUNT} tasks.", code="task_limit_reached"
        )


def _copy_source_task_attachments(task: Task, source_task_id: UUID) -> None:
    source_task = db.session.get(Task, source_task_id)
    if source_task is None or source_task.project_id != task.project_id:
        raise ValidationFailedError(
            f"sourceTaskId {source_task_id} is not a task of project {task.project_id}."
        )
    copy_task_attachments(source_task_id, task.id)


def _update_attachments(project: Project, task: Task, patch: TaskPatch, user_id: UUID) -> None:
    actor = Actor(user_id)
    if patch.removed_attachment_ids:
        for name in detach_attachments(OwnerKind.TASK, task.id, patch.removed_attachment_ids):
            record_activity(task.id, actor, f"removed the file “{name}”")
    for attachment in attach_uploads(
        OwnerKind.TASK,
        task.id,
        patch.added_attachment_handles,
        user_id=user_id,
        workspace_id=project.workspace_id,
    ):
        record_activity(task.id, actor, f"attached “{attachment.name}”")


def _record_deletion_change(project: Project, task: Task, user_id: UUID, text: str) -> None:
    task.revision = project.revision
    task.updated_at = get_current_time()
    record_activity(task.id, Actor(user_id), text)
    record_participants(project.id, [user_id])
    notify_list_changed("myTasks", task.assignee_ids, project.workspace_id)
    notify_list_changed("notifications", task.assignee_ids, project.workspace_id)
