from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewfox.models import Base, Timestamp, UuidPrimaryKey, build_search_column, build_search_index
from crewfox.revisions import Scope


class DocSpace(Scope):
    __tablename__ = "doc_spaces"

    name: Mapped[str]
    icon: Mapped[str]
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[Timestamp]


class DocPage(Base):
    """A node of a space's tree. Its content is the `PageVersion` that `version` names."""

    __tablename__ = "doc_pages"
    __table_args__ = (
        Index(None, "space_id", "revision"),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
        build_search_index(),
        build_search_index("search_title"),
    )

    id: Mapped[UuidPrimaryKey]
    space_id: Mapped[UUID] = mapped_column(ForeignKey("doc_spaces.id", ondelete="CASCADE"))
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("doc_pages.id"), index=True)
    order: Mapped[int]
    title: Mapped[str]
    # The content without its structure, for search.
    plain_text: Mapped[str] = mapped_column(deferred=True)
    # These two and `title` have STORAGE MAIN, which saves search a TOAST lookup for each page.
    search_title: Mapped[str] = build_search_column("title")
    search_text: Mapped[str] = build_search_column("title", "plain_text")
    # Counts saves, and so does not change with a move. `revision` changes with every write.
    version: Mapped[int]
    revision: Mapped[int]
    updated_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    space: Mapped[DocSpace] = relationship()


class PageVersion(Base):
    __tablename__ = "page_versions"

    page_id: Mapped[UUID] = mapped_column(
        ForeignKey("doc_pages.id", ondelete="CASCADE"), primary_key=True
    )
    version: Mapped[int] = mapped_column(primary_key=True)
    title: Mapped[str]
    content_json: Mapped[str]
    updated_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    updated_at: Mapped[datetime]

    page: Mapped[DocPage] = relationship()
