from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from crewfox.attachments.models import OwnerKind
from crewfox.attachments.service import load_attachments
from crewfox.conversations.models import Conversation
from crewfox.messages.models import Message
from crewfox.messages.schemas import (
    MessageChangeSet,
    MessageHistoryQuery,
    MessagePage,
    MessageSchema,
)
from crewfox.rows import Row, load_rows

SNAPSHOT_SIZE = 200
PAGE_SIZE = 50

_SELECT_MESSAGES = select(
    *(column for column in Message.__table__.columns if column.name in MessageSchema.model_fields),
    Message.has_attachments,
)


def get_message(message_id: UUID) -> MessageSchema:
    return _load_messages(Message.id == message_id)[0]


def list_pinned_messages(conversation_id: UUID) -> list[MessageSchema]:
    return _load_messages(
        Message.conversation_id == conversation_id,
        Message.pinned_at.is_not(None),
        is_descending=True,
    )


def load_change_set(conversation: Conversation, since_revision: int) -> MessageChangeSet:
    """Return the changes after `since_revision`, or a snapshot if the client is too stale."""
    change_count = conversation.revision - since_revision
    is_snapshot = since_revision == 0 or not 0 <= change_count <= SNAPSHOT_SIZE
    items = _load_messages(
        Message.conversation_id == conversation.id,
        Message.sequence > conversation.last_sequence - SNAPSHOT_SIZE
        if is_snapshot
        else Message.revision > since_revision,
    )
    return MessageChangeSet(
        scope_id=conversation.id,
        since_revision=since_revision,
        revision=conversation.revision,
        items=items,
        is_snapshot=is_snapshot,
    )


def load_history_page(conversation: Conversation, query: MessageHistoryQuery) -> MessagePage:
    """Return top-level messages, or one thread's replies, in ascending `sequence`."""
    boundary, older_limit = _resolve_cursor(query, conversation.last_sequence)
    newer_limit = PAGE_SIZE - older_limit
    conditions = (Message.conversation_id == conversation.id, Message.parent_id == query.parent_id)
    # The extra row on each side tells whether more follow.
    older = _load_messages(
        *conditions, Message.sequence <= boundary, is_descending=True, limit=older_limit + 1
    )
    newer = _load_messages(*conditions, Message.sequence > boundary, limit=newer_limit + 1)
    return MessagePage(
        items=[*reversed(older[:older_limit]), *newer[:newer_limit]],
        has_older=len(older) > older_limit,
        has_newer=len(newer) > newer_limit,
    )


def _resolve_cursor(query: MessageHistoryQuery, last_sequence: int) -> tuple[int, int]:
    """Return a boundary sequence, and how many of the page's rows lie at or before it."""
    if query.before is not None:
        return query.before - 1, PAGE_SIZE
    if query.around is not None:
        return query.around - 1, PAGE_SIZE // 2
    if query.after is not None:
        return query.after, 0
    return last_sequence, PAGE_SIZE


def _load_messages(
    *conditions: ColumnElement[bool], is_descending: bool = False, limit: int | None = None
) -> list[MessageSchema]:
    order = Message.sequence.desc() if is_descending else Message.sequence.asc()
    statement = _SELECT_MESSAGES.where(*conditions).order_by(order).limit(limit)
    return _build_schemas(load_rows(statement))


def _build_schemas(rows: Sequence[Row]) -> list[MessageSchema]:
    owner_ids = [row["id"] for row in rows if row["has_attachments"]]
    attachments = load_attachments(OwnerKind.MESSAGE, owner_ids)
    return [
        MessageSchema.model_validate({**row, "attachments": attachments.get(row["id"], [])})
        for row in rows
    ]
