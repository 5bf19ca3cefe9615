from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, UniqueConstraint, Uuid, column
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, validates

from crewfox.mentions import find_mentioned_user_ids
from crewfox.models import Base, Timestamp, UuidPrimaryKey, build_search_column, build_search_index


class MessageKind(StrEnum):
    USER = "user"
    AUTOMATION = "automation"
    # The root of a task's discussion. It has the task's id and no text.
    DISCUSSION = "discussion"


class Message(Base):
    """Every write holds the conversation's lock, which keeps the denormalized columns exact.

    `append_message` inserts the rows. It applies no Python default or validator, so a new column
    needs a `server_default` or a value there.
    """

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        Index(None, "conversation_id", "revision"),
        Index(None, "parent_id", "sequence", postgresql_where=column("parent_id").is_not(None)),
        Index(
            None, "conversation_id", "pinned_at", postgresql_where=column("pinned_at").is_not(None)
        ),
        Index(None, "conversation_id", "sequence", postgresql_where=column("has_attachments")),
        Index(None, "sent_at"),
        Index(None, "mentioned_user_ids", postgresql_using="gin"),
        build_search_index(),
    )

    id: Mapped[UuidPrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # Consecutive within the conversation, from 1, replies included.
    sequence: Mapped[int]
    # The conversation's revision when this row last changed.
    revision: Mapped[int]
    kind: Mapped[MessageKind] = mapped_column(default=MessageKind.USER)
    # Like a mention, it outlives the account. A foreign key would make the account's deletion
    # rewrite each of its messages in every index.
    sender_id: Mapped[UUID | None]
    text: Mapped[str] = mapped_column(default="")
    # Derived from `text`, for search.
    mentioned_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    has_attachments: Mapped[bool] = mapped_column(default=False)
    # User ids by emoji. JSON, unlike JSONB, keeps the order in which the emoji were added.
    reactions: Mapped[dict[str, list[str]]] = mapped_column(JSON, default=dict)
    # Only `project_id` and `task_id`: each reader resolves them with their own permissions.
    task_references: Mapped[list[dict[str, str]]] = mapped_column(JSON, default=list)
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id", ondelete="CASCADE"))
    # These three summarize the replies that are not deleted.
    reply_count: Mapped[int] = mapped_column(default=0)
    reply_sender_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    last_reply_at: Mapped[datetime | None]
    pinned_at: Mapped[datetime | None]
    edited_at: Mapped[datetime | None]
    deleted: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[Timestamp]
    # Without its mentions, whose ids would match queries such as "42".
    search_text: Mapped[str] = build_search_column(
        "regexp_replace(text, '<@[0-9a-f-]{36}>', ' ', 'g')"
    )

    @validates("text")
    def update_mentioned_user_ids(self, _key: str, text: str) -> str:
        self.mentioned_user_ids = sorted(find_mentioned_user_ids(text))
        return text


class ThreadReadMarker(Base):
    """How far a user has read one thread, which may be ahead of the conversation's marker."""

    __tablename__ = "thread_read_markers"

    parent_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    last_read_sequence: Mapped[int]
