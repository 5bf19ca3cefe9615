from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Double, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewfox.fields.models import CustomValue
from crewfox.models import Base, Timestamp, UuidPrimaryKey, build_search_column, build_search_index

DELETED_TASK_RETENTION = timedelta(days=30)


class Priority(StrEnum):
    """In ascending order."""

    NONE = "none"
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (
        Index(None, "project_id", "revision"),
        Index(None, "status_id", "order"),
        Index(None, "created_by"),
        Index(None, "assignee_ids", postgresql_using="gin"),
        Index(None, "project_id", "completed_at", postgresql_where=text("deleted_at IS NULL")),
        Index(
            None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL AND NOT is_purged")
        ),
        build_search_index(),
        build_search_index("search_title"),
    )

    id: Mapped[UuidPrimaryKey]
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    # The project's revision when this row last changed.
    revision: Mapped[int]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    status_id: Mapped[UUID] = mapped_column(ForeignKey("statuses.id"))
    order: Mapped[float] = mapped_column(Double)
    # Arrays and JSON have no foreign keys; `user_references` removes users who lose access.
    assignee_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # Keyed by field id. An empty value has no key.
    custom_values: Mapped[dict[str, CustomValue]] = mapped_column(JSONB, default=dict)
    due_date: Mapped[date | None]
    priority: Mapped[Priority] = mapped_column(default=Priority.NONE)
    reply_count: Mapped[int] = mapped_column(default=0)
    source_message_id: Mapped[UUID | None]
    source_conversation_id: Mapped[UUID | None]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
    completed_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    # Set when the content of a deleted task is erased. The row stays for change sets.
    is_purged: Mapped[bool] = mapped_column(default=False)
    search_title: Mapped[str] = build_search_column("title")
    search_text: Mapped[str] = build_search_column("title", "description")
