from datetime import timedelta

from sqlalchemy import delete, select, update

from crewfox.activity.models import ActivityEntry
from crewfox.attachments.models import OwnerKind
from crewfox.attachments.service import detach_attachments
from crewfox.clock import get_current_time
from crewfox.extensions import db
from crewfox.jobs import register_job
from crewfox.tasks.models import DELETED_TASK_RETENTION, Task


@register_job(interval=timedelta(hours=1))
def purge_deleted_tasks() -> None:
    """Erase the content, activity and attachments of tasks that can no longer be restored."""
    expired_ids = (
        select(Task.id)
        .where(Task.deleted_at <= get_current_time() - DELETED_TASK_RETENTION, ~Task.is_purged)
        .with_for_update(skip_locked=True)
    )
    purged_ids = db.session.scalars(
        update(Task)
        .where(Task.id.in_(expired_ids))
        .values(
            is_purged=True,
            title="",
            description="",
            assignee_ids=[],
            custom_values={},
            due_date=None,
        )
        .returning(Task.id)
    ).all()
    for task_id in purged_ids:
        db.session.execute(delete(ActivityEntry).where(ActivityEntry.task_id == task_id))
        detach_attachments(OwnerKind.TASK, task_id)
