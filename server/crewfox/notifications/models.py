from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from crewfox.models import Base, Timestamp, UuidPrimaryKey


class NotificationKind(StrEnum):
    """Each value names the column of `NotificationSettings` that enables the kind."""

    MENTION = "mention"
    DIRECT_MESSAGE = "direct_message"
    THREAD_REPLY = "thread_reply"
    ASSIGNMENT = "assignment"
    GUEST_MESSAGE = "guest_message"


class Notification(Base):
    """Holds ids only. Text and access are resolved on each read, so neither goes stale."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("message_id", "user_id"),
        Index(None, "user_id", "created_at"),
        Index(None, "conversation_id", "user_id"),
        Index(None, "created_at"),
        Index(None, "user_id", postgresql_where=text("is_email_pending")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    # None for an automation.
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # For an assignment this is the project's conversation, whose readers are the project's.
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    message_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id", ondelete="CASCADE"))
    # Set for an assignment, and for a message in a task's discussion.
    task_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), index=True
    )
    is_read: Mapped[bool] = mapped_column(default=False)
    is_email_pending: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[Timestamp]


class NotificationSettings(Base):
    """A user without a row has everything enabled."""

    __tablename__ = "notification_settings"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    mention: Mapped[bool] = mapped_column(default=True)
    direct_message: Mapped[bool] = mapped_column(default=True)
    thread_reply: Mapped[bool] = mapped_column(default=True)
    assignment: Mapped[bool] = mapped_column(default=True)
    guest_message: Mapped[bool] = mapped_column(default=True)
    due_date: Mapped[bool] = mapped_column(default=True)
    email: Mapped[bool] = mapped_column(default=True)
