from functools import cache
from uuid import UUID

from sqlalchemy import Executable, bindparam, select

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
from crewfox.rows import load_rows

SNAPSHOT_SIZE = 200
PAGE_SIZE = 50

_SELECT_MESSAGES = select(
    *(column for column in Message.__table__.columns if column.name in MessageSchema.model_fields),
    Message.has_attachments,
)
_SELECT_BY_ID = _SELECT_MESSAGES.where(Message.id == bindparam("message_id"))
_SELECT_BY_CONVERSATION = _SELECT_MESSAGES.where(
    Message.conversation_id == bindparam("conversation_id")
)
_SELECT_ASCENDING = _SELECT_BY_CONVERSATION.order_by(Message.sequence)
_SELECT_DESCENDING = _SELECT_BY_CONVERSATION.order_by(Message.sequence.desc())
_SELECT_PINNED = _SELECT_DESCENDING.where(Message.pinned_at.is_not(None))
_SELECT_AFTER_REVISION = _SELECT_ASCENDING.where(Message.revision > bindparam("revision"))
_SELECT_AFTER_SEQUENCE = _SELECT_ASCENDING.where(Message.sequence > bindparam("sequence"))
_SELECT_UP_TO_SEQUENCE = _SELECT_DESCENDING.where(Message.sequence <= bindparam("sequence"))


def get_message(message_id: UUID) -> MessageSchema:
    return _load_messages(_SELECT_BY_ID, message_id=message_id)[0]


def list_pinned_messages(conversation_id: UUID) -> list[MessageSchema]:
    return _load_messages(_SELECT_PINNED, conversation_id=conversation_id)


def load_change_set(conversation: Conversation, since_revision: int) -> MessageChangeSet:
    """Return the changes after `since_revision`, or a snapshot if the client is too stale."""
    change_count = conversation.revision - since_revision
    is_snapshot = since_revision == 0 or not 0 <= change_count <= SNAPSHOT_SIZE
    if is_snapshot:
        items = _load_messages(
            _SELECT_AFTER_SEQUENCE,
            conversation_id=conversation.id,
            sequence=conversation.last_sequence - SNAPSHOT_SIZE,
        )
    else:
        items = _load_messages(
            _SELECT_AFTER_REVISION, conversation_id=conversation.id, revision=since_revision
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
    select_older, select_newer = _build_page_statements(is_thread=query.parent_id is not None)
    parameters = {
        "conversation_id": conversation.id,
        "parent_id": query.parent_id,
        "sequence": boundary,
    }
    # The extra row on each side tells whether more follow.
    older = _load_messages(select_older, **parameters, limit=older_limit + 1)
    newer = _load_messages(select_newer, **parameters, limit=newer_limit + 1)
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


@cache
def _build_page_statements(*, is_thread: bool) -> list[Executable]:
    parent_condition = Message.parent_id == (bindparam("parent_id") if is_thread else None)
    return [
        statement.where(parent_condition).limit(bindparam("limit"))
        for statement in (_SELECT_UP_TO_SEQUENCE, _SELECT_AFTER_SEQUENCE)
    ]


def _load_messages(statement: Executable, **parameters: object) -> list[MessageSchema]:
    rows = load_rows(statement, **parameters)
    owner_ids = [row["id"] for row in rows if row["has_attachments"]]
    attachments = load_attachments(OwnerKind.MESSAGE, owner_ids)
    return [
        MessageSchema.model_validate({**row, "attachments": attachments.get(row["id"], [])})
        for row in rows
    ]
