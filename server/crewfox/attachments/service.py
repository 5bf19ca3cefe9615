"""Connects uploads to their owners. Callers authorize the user and lock the owner's scope."""

from collections.abc import Collection, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, any_, bindparam, delete, func, select

from crewfox.attachments.models import IS_UNATTACHED, OWNER_COLUMNS, Attachment, OwnerKind
from crewfox.attachments.schemas import AttachmentSchema
from crewfox.errors import ValidationFailedError
from crewfox.extensions import db
from crewfox.rows import Row

MAX_ATTACHMENTS_PER_OWNER = 100


class AttachmentNotFoundError(ValidationFailedError):
    code = "attachment_not_found"


def attach_uploads(
    kind: OwnerKind,
    owner_id: UUID,
    handles: Sequence[str],
    *,
    user_id: UUID,
    workspace_id: UUID | None,
) -> list[Attachment]:
    """Append the user's unattached uploads to a flushed owner, in the order of `handles`."""
    if not handles:
        return []
    upload_ids = list(dict.fromkeys(_parse_handle(handle) for handle in handles))
    uploads = _lock_uploads(upload_ids, user_id, workspace_id)
    if len(uploads) < len(upload_ids):
        raise AttachmentNotFoundError("A handle names no unattached upload of the caller.")

    existing_count, last_position = db.session.execute(
        select(func.count(), func.coalesce(func.max(Attachment.position), 0)).where(
            OWNER_COLUMNS[kind] == owner_id
        )
    ).one()
    if existing_count + len(uploads) > MAX_ATTACHMENTS_PER_OWNER:
        raise ValidationFailedError(
            f"A {kind.name.lower()} can have at most {MAX_ATTACHMENTS_PER_OWNER} attachments.",
            code="attachment_limit_reached",
        )

    uploads.sort(key=lambda upload: upload_ids.index(upload.id))
    for position, upload in enumerate(uploads, start=last_position + 1):
        setattr(upload, kind.value, owner_id)
        upload.workspace_id = workspace_id
        upload.position = position
    db.session.flush()
    return uploads


def attach_page_images(
    page_id: UUID, attachment_ids: Collection[UUID], *, user_id: UUID, workspace_id: UUID
) -> None:
    """Attach those of `attachment_ids` that are unattached uploads of the user."""
    if not attachment_ids:
        return
    for upload in _lock_uploads(attachment_ids, user_id, workspace_id):
        upload.page_id = page_id
        upload.workspace_id = workspace_id
    db.session.flush()


def copy_message_attachments(message_id: UUID, task_id: UUID) -> list[Attachment]:
    return _copy_to_task(Attachment.message_id == message_id, task_id)


def copy_task_attachments(source_task_id: UUID, task_id: UUID) -> list[Attachment]:
    return _copy_to_task(Attachment.task_id == source_task_id, task_id)


def detach_attachments(
    kind: OwnerKind, owner_id: UUID, attachment_ids: Collection[UUID] | None = None
) -> list[str]:
    """Delete the owner's `attachment_ids`, or all its attachments, and return their names."""
    statement = delete(Attachment).where(OWNER_COLUMNS[kind] == owner_id)
    if attachment_ids is not None:
        statement = statement.where(Attachment.id.in_(attachment_ids))
    return list(db.session.scalars(statement.returning(Attachment.name)))


def add_attachments(kind: OwnerKind, rows: Sequence[Row]) -> None:
    """Set `attachments` in each of `rows`, which have the columns `id` and `has_attachments`."""
    attachments = load_attachments(kind, [row["id"] for row in rows if row["has_attachments"]])
    for row in rows:
        row["attachments"] = attachments.get(row["id"], []) if row["has_attachments"] else []


def load_attachments(
    kind: OwnerKind, owner_ids: Collection[UUID]
) -> dict[UUID, list[AttachmentSchema]]:
    """Return the attachments of those `owner_ids` that have any, in at most one query."""
    if not owner_ids:
        return {}
    rows = db.session.execute(_select_by_owner_ids(kind), {"owner_ids": list(owner_ids)})
    attachments_by_owner: dict[UUID, list[AttachmentSchema]] = {}
    for owner_id, attachment in rows:
        schema = AttachmentSchema.from_attachment(attachment)
        attachments_by_owner.setdefault(owner_id, []).append(schema)
    return attachments_by_owner


@cache
def _select_by_owner_ids(kind: OwnerKind) -> Select[Any, Attachment]:
    owner_column = OWNER_COLUMNS[kind]
    return (
        select(owner_column, Attachment)
        .where(owner_column == any_(bindparam("owner_ids", type_=ARRAY(Uuid))))
        .order_by(Attachment.position)
    )


def _parse_handle(handle: str) -> UUID:
    try:
        return UUID(handle)
    except ValueError as error:
        raise AttachmentNotFoundError(f"The handle {handle!r} is malformed.") from error


def _lock_uploads(
    upload_ids: Collection[UUID], user_id: UUID, workspace_id: UUID | None
) -> list[Attachment]:
    """Lock the uploads that the user may attach, so that each one is claimed only once."""
    statement = select(Attachment).where(
        Attachment.id.in_(upload_ids), IS_UNATTACHED, Attachment.uploaded_by == user_id
    )
    if workspace_id:
        statement = statement.where(
            Attachment.workspace_id.is_(None) | (Attachment.workspace_id == workspace_id)
        )
    return list(db.session.scalars(statement.with_for_update(of=Attachment)))


def _copy_to_task(source_condition: ColumnElement[bool], task_id: UUID) -> list[Attachment]:
    # The lock keeps each file referenced until its copy is committed.
    sources = db.session.scalars(
        select(Attachment).where(source_condition).with_for_update(read=True, of=Attachment)
    )
    copies = [
        Attachment(
            task_id=task_id,
            file=source.file,
            workspace_id=source.workspace_id,
            position=source.position,
            name=source.name,
            uploaded_by=source.uploaded_by,
            uploaded_at=source.uploaded_at,
        )
        for source in sources
    ]
    db.session.add_all(copies)
    db.session.flush()
    return copies
