"""Deletes the uploads and files that nothing refers to."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select

from crewfox.attachments.models import IS_UNATTACHED, Attachment, StoredFile
from crewfox.attachments.storage import delete_content, delete_marker, list_marked_file_ids
from crewfox.clock import get_current_time
from crewfox.extensions import db
from crewfox.jobs import register_job
from crewfox.signals import user_deleted

UNATTACHED_UPLOAD_RETENTION = timedelta(days=7)
# Far longer than the time between writing a file and committing its row.
COMMIT_GRACE_PERIOD = timedelta(hours=1)
DELETION_BATCH_SIZE = 1000


@user_deleted.connect
def delete_user_uploads(user_id: UUID) -> None:
    db.session.execute(delete(Attachment).where(IS_UNATTACHED, Attachment.uploaded_by == user_id))


@register_job(interval=timedelta(hours=1))
def delete_expired_uploads() -> None:
    cutoff = get_current_time() - UNATTACHED_UPLOAD_RETENTION
    db.session.execute(delete(Attachment).where(IS_UNATTACHED, Attachment.uploaded_at < cutoff))


@register_job(interval=timedelta(minutes=1))
def delete_unreferenced_files() -> None:
    """Delete each file whose last attachment is gone.

    Unlike a hook in the deleting request, a job also covers rows deleted by a foreign key cascade.
    The row outlives the content, so an interrupted run is completed by the next one.
    """
    unreferenced_files = db.session.scalars(
        select(StoredFile)
        .where(~exists().where(Attachment.file_id == StoredFile.id))
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for file in unreferenced_files:
        delete_content(file.id)
        db.session.delete(file)


@register_job(interval=timedelta(hours=1))
def delete_uncommitted_files() -> None:
    """Delete each marked file that has no row.

    A scan of all files would erase the directory if DATABASE_URL named the wrong database.
    """
    for file_id in list_marked_file_ids(get_current_time() - COMMIT_GRACE_PERIOD):
        if db.session.get(StoredFile, file_id) is None:
            delete_content(file_id)
        delete_marker(file_id)
