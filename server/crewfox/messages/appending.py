"""Adds a message in one statement, because round trips limit the rate of sends."""

from dataclasses import dataclass, field
from functools import cache
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    Executable,
    Uuid,
    bindparam,
    cast,
    exists,
    false,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import array, insert
from sqlalchemy.orm.attributes import set_committed_value

from crewfox.clock import get_current_time
from crewfox.conversations.models import Conversation
from crewfox.errors import ConflictError
from crewfox.mentions import find_mentioned_user_ids
from crewfox.messages.models import Message, MessageKind
from crewfox.revisions import build_revision_increment, lock_scope
from crewfox.rows import execute_statement
from crewfox.tasks.models import Task


@dataclass(frozen=True)
class NewMessage:
    """The columns of `Message` that the caller sets."""

    id: UUID = field(default_factory=uuid4)
    kind: MessageKind = MessageKind.USER
    sender_id: UUID | None = None
    text: str = ""
    parent_id: UUID | None = None
    has_attachments: bool = False
    task_references: list[dict[str, str]] = field(default_factory=list)


def append_message(conversation: Conversation, message: NewMessage) -> int:
    """Lock `conversation`, insert `message` at its end, and return the incremented revision."""
    values = {
        **vars(message),
        "mentioned_user_ids": sorted(find_mentioned_user_ids(message.text)),
        "sent_at": get_current_time(),
    }
    inserted_row = execute_statement(
        _build_append_statement(*values),
        scope_id=conversation.id,
        event_type="message.new",
        **{f"message_{name}": value for name, value in values.items()},
    ).one_or_none()
    if inserted_row is None:
        # This raises `NotFoundError` if the conversation has been deleted since it was loaded.
        lock_scope(conversation)
        raise ConflictError(f"The message id {message.id} is already in use.")
    set_committed_value(conversation, "last_sequence", inserted_row.sequence)
    set_committed_value(conversation, "revision", inserted_row.revision)
    return conversation.revision


@cache
def _build_append_statement(*column_names: str) -> Executable:
    """Each of `column_names` takes the parameter `message_<name>`."""
    conversation = (
        build_revision_increment(Conversation)
        .values(last_sequence=Conversation.last_sequence + 1)
        .cte()
    )
    values: dict[str, ColumnElement[Any]] = {
        "conversation_id": conversation.c.id,
        "sequence": conversation.c.last_sequence,
        "revision": conversation.c.revision,
        # SQLAlchemy applies no Python default to an INSERT that contains an UPDATE.
        "reactions": func.json_build_object(),
        "reply_count": literal(0),
        "reply_sender_ids": array([], type_=Uuid),
        "deleted": false(),
    }
    columns = Message.__table__.columns
    for name in column_names:
        column_type = columns[name].type
        values[name] = cast(bindparam(f"message_{name}", type_=column_type), column_type)
    # A task's id is reserved for the root of its discussion.
    is_id_allowed = or_(
        values["kind"] == MessageKind.DISCUSSION, ~exists().where(Task.id == values["id"])
    )
    return (
        insert(Message.__table__)
        .from_select(list(values), select(*values.values()).where(is_id_allowed))
        .on_conflict_do_nothing(index_elements=["id"])
        .returning(columns.sequence, columns.revision)
    )
