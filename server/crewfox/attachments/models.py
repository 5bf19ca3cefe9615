from enum import Enum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewfox.models import (
    Base,
    Timestamp,
    UuidPrimaryKey,
    build_search_column,
    build_search_index,
)

OWNER_COUNT_SQL = "num_nonnulls(message_id, task_id, page_id, avatar_user_id)"


class OwnerKind(Enum):
    """Each value names the column of `Attachment` that refers to the owner."""

    MESSAGE = "message_id"
    TASK = "task_id"
    PAGE = "page_id"
    AVATAR = "avatar_user_id"


class StoredFile(Base):
    """Immutable content in the upload directory, shared by an attachment and its copies."""

    __tablename__ = "stored_files"

    id: Mapped[UuidPrimaryKey]
    # The extension of the file on disk, with its leading dot; empty when there is none.
    suffix: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    # In display orientation. Set only for an image that has a thumbnail.
    width: Mapped[int | None]
    height: Mapped[int | None]

    @property
    def has_thumbnail(self) -> bool:
        return self.width is not None


class Attachment(Base):
    """An upload. It has no owner until a message, task, page or avatar claims it."""

    __tablename__ = "attachments"
    __table_args__ = (
        CheckConstraint(f"{OWNER_COUNT_SQL} <= 1", name="single_owner"),
        Index(None, "uploaded_at", postgresql_where=text(f"{OWNER_COUNT_SQL} = 0")),
        build_search_index(),
    )

    id: Mapped[UuidPrimaryKey]
    file_id: Mapped[UUID] = mapped_column(ForeignKey("stored_files.id"), index=True)
    workspace_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), index=True
    )
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    task_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), index=True
    )
    page_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("doc_pages.id", ondelete="CASCADE"), index=True
    )
    avatar_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The ascending display order among the owner's attachments.
    position: Mapped[int] = mapped_column(default=0)
    name: Mapped[str]
    uploaded_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    uploaded_at: Mapped[Timestamp]
    search_text: Mapped[str] = build_search_column("name")

    file: Mapped[StoredFile] = relationship(lazy="joined", innerjoin=True)

    @property
    def url(self) -> str:
        return f"/uploads/{self.id}"


class PageImage(Base):
    """An image that some version of a page shows. Another page may own its attachment."""

    __tablename__ = "page_images"

    page_id: Mapped[UUID] = mapped_column(
        ForeignKey("doc_pages.id", ondelete="CASCADE"), primary_key=True
    )
    attachment_id: Mapped[UUID] = mapped_column(
        ForeignKey("attachments.id", ondelete="CASCADE"), primary_key=True, index=True
    )


OWNER_COLUMNS = {kind: getattr(Attachment, kind.value) for kind in OwnerKind}
IS_UNATTACHED = func.num_nonnulls(*OWNER_COLUMNS.values()) == 0
