"""Creates unattached uploads, and deletes the uploads and files that nothing refers to."""

from datetime import timedelta
from os import SEEK_END
from typing import IO
from uuid import UUID

from sqlalchemy import delete, exists, select

from crewfox.attachments.file_names import DEFAULT_MIME_TYPE, guess_mime_type, parse_display_name
from crewfox.attachments.models import IS_UNATTACHED, Attachment, StoredFile
from crewfox.attachments.storage import delete_content, store_file
from crewfox.clock import get_current_time
from crewfox.config import MAX_UPLOAD_BYTES, MEBIBYTE
from crewfox.errors import PayloadTooLargeError
from crewfox.extensions import db
from crewfox.jobs import register_job
from crewfox.signals import user_deleted
from crewfox.workspaces.permissions import load_membership

UNATTACHED_RETENTION_PERIOD = timedelta(days=7)
DELETION_BATCH_SIZE = 1000


def create_upload(
    content: IO[bytes],
    raw_name: str,
    *,
    user_id: UUID,
    workspace_id: UUID | None = None,
    declared_type: str = DEFAULT_MIME_TYPE,
) -> Attachment:
    """Store `content`, which must be seekable, as an unattached upload."""
    name = parse_display_name(raw_name)
    if content.seek(0, SEEK_END) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(f"file exceeds the limit of {MAX_UPLOAD_BYTES // MEBIBYTE} MB.")
    content.seek(0)

    # The queries come second, so that no database connection is held while an image is decoded.
    with store_file(content, name, guess_mime_type(name, declared_type)) as file:
        if workspace_id:
            load_membership(user_id, workspace_id)
        upload = Attachment(file=file, name=name, uploaded_by=user_id, workspace_id=workspace_id)
        db.session.add(upload)
        db.session.flush()
    return upload


@user_deleted.connect
def delete_user_uploads(user_id: UUID) -> None:
    db.session.execute(delete(Attachment).where(IS_UNATTACHED, Attachment.uploaded_by == user_id))


@register_job(interval=timedelta(hours=1))
def delete_expired_uploads() -> None:
    cutoff = get_current_time() - UNATTACHED_RETENTION_PERIOD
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
        delete_content(file)
        db.session.delete(file)
