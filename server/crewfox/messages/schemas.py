from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from crewfox.attachments.schemas import AttachmentHandles, AttachmentSchema
from crewfox.messages.models import MessageKind
from crewfox.realtime.registry import register_server_event
from crewfox.schemas import Counter, Schema, TrimmedText

MAX_MESSAGE_LENGTH = 4000
MAX_TASK_REFERENCE_COUNT = 10

MessageText = Annotated[TrimmedText, Field(max_length=MAX_MESSAGE_LENGTH)]


class TaskReferenceIds(Schema):
    project_id: UUID
    task_id: UUID


class MessageSchema(Schema):
    id: UUID
    conversation_id: UUID
    sequence: int
    kind: MessageKind
    sender_id: UUID | None
    text: str
    attachments: list[AttachmentSchema]
    reactions: dict[str, list[UUID]]
    parent_id: UUID | None
    reply_count: int
    reply_sender_ids: list[UUID]
    last_reply_at: datetime | None
    task_references: list[TaskReferenceIds]
    pinned_at: datetime | None
    edited_at: datetime | None
    deleted: bool
    sent_at: datetime


class MessageList(Schema):
    items: list[MessageSchema]


class MessagePage(MessageList):
    has_older: bool
    has_newer: bool


class MessageChangeSet(MessageList):
    scope_id: UUID
    since_revision: int
    revision: int
    is_snapshot: bool


class ConversationQuery(Schema):
    conversation_id: UUID


class MessageChangeSetQuery(ConversationQuery):
    since_revision: Counter = 0


class MessageHistoryQuery(ConversationQuery):
    parent_id: UUID | None = Field(None, description="Selects this thread's replies.")
    before: Counter | None = Field(None, description="An exclusive upper bound of `sequence`.")
    after: Counter | None = Field(None, description="An exclusive lower bound of `sequence`.")
    around: Counter | None = Field(None, description="The `sequence` in the middle of the page.")

    @model_validator(mode="after")
    def require_single_cursor(self) -> Self:
        if sum(cursor is not None for cursor in (self.before, self.after, self.around)) > 1:
            raise ValueError("before, after and around are mutually exclusive")
        return self


class MessagePatch(Schema):
    text: MessageText


class SendEvent(Schema):
    type: Literal["send"]
    client_id: UUID = Field(description="Becomes the id of the message.")
    conversation_id: UUID
    text: MessageText = ""
    parent_id: UUID | None = Field(None, description="A top-level message's id, or a task's.")
    attachment_handles: AttachmentHandles = Field(default_factory=list)
    task_references: list[TaskReferenceIds] = Field(
        default_factory=list, max_length=MAX_TASK_REFERENCE_COUNT
    )


class ReadEvent(Schema):
    type: Literal["read"]
    client_id: UUID | None = None
    conversation_id: UUID
    sequence: Counter
    parent_id: UUID | None = Field(None, description="Marks only this thread as read.")


class TypingEvent(Schema):
    type: Literal["typing"]
    conversation_id: UUID
    parent_id: UUID | None = None


@register_server_event
class UserTypingEvent(Schema):
    type: Literal["typing"] = "typing"
    conversation_id: UUID
    parent_id: UUID | None
    user_id: UUID


class MessageChangeEvent(Schema):
    change_set: MessageChangeSet


@register_server_event
class MessageNewEvent(MessageChangeEvent):
    type: Literal["message.new"] = "message.new"


@register_server_event
class MessageEditEvent(MessageChangeEvent):
    """A message's text, pin or task references changed."""

    type: Literal["message.edit"] = "message.edit"


@register_server_event
class MessageDeleteEvent(MessageChangeEvent):
    type: Literal["message.delete"] = "message.delete"


@register_server_event
class ReactionEvent(MessageChangeEvent):
    type: Literal["reaction"] = "reaction"
