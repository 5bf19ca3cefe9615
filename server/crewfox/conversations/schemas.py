import unicodedata
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, BeforeValidator, Field

from crewfox.conversations.models import ConversationKind
from crewfox.realtime.registry import register_server_event
from crewfox.rows import UuidText
from crewfox.schemas import Schema, Text, TrimmedText

MAX_CHANNEL_NAME_LENGTH = 40
MAX_TOPIC_LENGTH = 250
MAX_DIRECT_RECIPIENT_COUNT = 8
MAX_ADDED_MEMBER_COUNT = 1000


def normalize_channel_name(value: object) -> object:
    """Turn `#Design Review` into `design-review`."""
    if not isinstance(value, str):
        return value
    words = value.strip().lstrip("#").lower().split()
    return unicodedata.normalize("NFC", "-".join(words))


ChannelName = Annotated[
    Text,
    Field(min_length=1, max_length=MAX_CHANNEL_NAME_LENGTH),
    BeforeValidator(normalize_channel_name),
]
Topic = Annotated[TrimmedText, Field(max_length=MAX_TOPIC_LENGTH)]


class ConversationPermissions(Schema):
    can_post: bool
    can_manage: bool
    can_leave: bool


class LastMessage(Schema):
    sender_id: UUID | None
    text: str
    has_attachments: bool


class ConversationSchema(Schema):
    id: UUID
    workspace_id: UUID
    kind: ConversationKind
    name: str | None
    topic: str
    project_id: UUID | None
    member_ids: list[UuidText]
    is_private: bool
    is_member: bool
    is_muted: bool
    has_guests: bool
    last_message_at: datetime | None
    last_message: LastMessage | None
    revision: int
    unread_count: int
    last_read_sequence: int
    permissions: ConversationPermissions


class ConversationList(Schema):
    items: list[ConversationSchema]


class RestrictedChannel(Schema):
    """A private channel that an admin may manage but not read."""

    id: UUID
    name: str
    topic: str


class RestrictedChannelList(Schema):
    items: list[RestrictedChannel]


class ChannelCreate(Schema):
    workspace_id: UUID
    name: ChannelName
    topic: Topic = ""
    is_private: bool = False


class ChannelPatch(Schema):
    name: ChannelName | MISSING = MISSING
    topic: Topic | MISSING = MISSING


class ChannelMembersCreate(Schema):
    user_ids: list[UUID] = Field(min_length=1, max_length=MAX_ADDED_MEMBER_COUNT)


class DirectConversationCreate(Schema):
    workspace_id: UUID
    member_ids: list[UUID] = Field(
        min_length=1,
        max_length=MAX_DIRECT_RECIPIENT_COUNT,
        description="The participants other than the caller.",
    )


@register_server_event
class UnreadEvent(Schema):
    type: Literal["unread"] = "unread"
    workspace_id: UUID
    conversation_id: UUID
    unread_count: int
    last_read_sequence: int
