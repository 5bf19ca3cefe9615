from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from crewfox.models import Base, Timestamp
from crewfox.revisions import Scope


class ConversationKind(StrEnum):
    CHANNEL = "channel"
    PROJECT = "project"
    DIRECT = "direct"


class Conversation(Scope):
    """The scope of its messages.

    A project's conversation takes its name, members and privacy from the project.
    """

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("workspace_id", "name"),
        UniqueConstraint("workspace_id", "participant_ids"),
    )

    kind: Mapped[ConversationKind]
    # Set only for a channel.
    name: Mapped[str | None]
    topic: Mapped[str] = mapped_column(default="")
    is_public_channel: Mapped[bool] = mapped_column(default=False)
    # Everyone but guests joins the default channel when they join the workspace.
    is_default_channel: Mapped[bool] = mapped_column(default=False)
    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), unique=True
    )
    # Set only for a direct conversation. Sorted and immutable, so it identifies the conversation.
    participant_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    # The `sequence` of the newest message.
    last_sequence: Mapped[int] = mapped_column(default=0)
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))


class ChannelMember(Base):
    __tablename__ = "channel_members"
    __table_args__ = (Index(None, "conversation_id", "added_at", "user_id"),)

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    added_at: Mapped[Timestamp]


class ConversationUserState(Base):
    """One user's read marker and mute setting. A missing row stands for the defaults."""

    __tablename__ = "conversation_user_states"

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    last_read_sequence: Mapped[int] = mapped_column(default=0)
    is_muted: Mapped[bool] = mapped_column(default=False)
