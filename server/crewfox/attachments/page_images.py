"""A page's images. Copying content between pages makes them share an attachment."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, delete, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from crewfox.attachments.models import Attachment, PageImage
from crewfox.extensions import db


def record_page_images(page_id: UUID, attachment_ids: Collection[UUID], workspace_id: UUID) -> None:
    """Record that the page shows those of `attachment_ids` that a page of the workspace owns."""
    if not attachment_ids:
        return
    images = select(literal(page_id), Attachment.id).where(
        Attachment.id.in_(attachment_ids),
        Attachment.workspace_id == workspace_id,
        Attachment.page_id.is_not(None),
    )
    db.session.execute(
        insert(PageImage).from_select(["page_id", "attachment_id"], images).on_conflict_do_nothing()
    )


def detach_page_images(page_ids: Collection[UUID] | Select[UUID]) -> None:
    """Transfer each image of `page_ids` to another page that shows it, or else delete it."""
    db.session.execute(delete(PageImage).where(PageImage.page_id.in_(page_ids)))
    other_page_ids = select(PageImage.page_id).where(PageImage.attachment_id == Attachment.id)
    db.session.execute(
        update(Attachment)
        .where(Attachment.page_id.in_(page_ids), other_page_ids.exists())
        .values(page_id=other_page_ids.limit(1).scalar_subquery())
    )
    db.session.execute(delete(Attachment).where(Attachment.page_id.in_(page_ids)))
