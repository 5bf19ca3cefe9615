from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, Integer, Uuid, bindparam, func, select, union_all

from crewfox.attachments.models import OwnerKind
from crewfox.attachments.service import add_attachments
from crewfox.conversations.models import Conversation
from crewfox.messages.models import Message
from crewfox.messages.schemas import (
    MessageChangeSet,
    MessageHistoryQuery,
    MessagePage,
    MessageSchema,
)
from crewfox.models import bind_array
from crewfox.rows import Row, load_rows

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
_SELECT_AFTER_SEQUENCE = _SELECT_ASCENDING.where(Message.sequence > bindparam("sequence"))
_SELECT_UP_TO_SEQUENCE = _SELECT_DESCENDING.where(Message.sequence <= bindparam("sequence"))

_CHANGE_SETS = (
    func.unnest(bind_array("conversation_ids", Uuid), bind_array("since_revisions", Integer))
    .table_valued("conversation_id", "since_revision", with_ordinality="change_set_number")
    .render_derived()
)
_SELECT_CHANGED = (
    _SELECT_MESSAGES.add_columns(_CHANGE_SETS.c.change_set_number)
    .where(
        Message.conversation_id == _CHANGE_SETS.c.conversation_id,
        Message.revision > _CHANGE_SETS.c.since_revision,
    )
    .order_by(Message.sequence)
)


def get_message(message_id: UUID) -> MessageSchema:
    return _load_messages(_SELECT_BY_ID, message_id=message_id)[0]


def list_pinned_messages(conversation_id: UUID) -> list[MessageSchema]:
    return _load_messages(_SELECT_PINNED, conversation_id=conversation_id)


def load_change_set(conversation: Conversation, since_revision: int) -> MessageChangeSet:
    """Return the changes after `since_revision`, or a snapshot if the client is too stale."""
    return load_change_sets([(conversation, since_revision)])[0]


def load_change_sets(requests: Sequence[tuple[Conversation, int]]) -> list[MessageChangeSet]:
    """Return `load_change_set` of each argument pair. All but snapshots share one query."""
    change_sets = [_start_change_set(*request) for request in requests]
    if incremental_sets := [change_set for change_set in change_sets if not change_set.is_snapshot]:
        rows = load_rows(
            _SELECT_CHANGED,
            conversation_ids=[change_set.scope_id for change_set in incremental_sets],
            since_revisions=[change_set.since_revision for change_set in incremental_sets],
        )
        for row, message in zip(rows, _build_messages(rows), strict=True):
            incremental_sets[row["change_set_number"] - 1].items.append(message)
    return change_sets


def load_history_page(conversation: Conversation, query: MessageHistoryQuery) -> MessagePage:
    """Return top-level messages, or one thread's replies, in ascending `sequence`."""
    boundary, older_limit = _resolve_cursor(query, conversation.last_sequence)
    newer_limit = PAGE_SIZE - older_limit
    messages = _load_messages(
        _build_page_statement(is_thread=query.parent_id is not None),
        conversation_id=conversation.id,
        parent_id=query.parent_id,
        sequence=boundary,
        # The extra row on each side tells whether more follow.
        older_limit=older_limit + 1,
        newer_limit=newer_limit + 1,
    )
    older = [message for message in reversed(messages) if message.sequence <= boundary]
    newer = messages[len(older) :]
    return MessagePage(
        items=[*reversed(older[:older_limit]), *newer[:newer_limit]],
        has_older=len(older) > older_limit,
        has_newer=len(newer) > newer_limit,
    )


def _start_change_set(conversation: Conversation, since_revision: int) -> MessageChangeSet:
    """Return a complete snapshot, or an incremental change set without its items."""
    change_count = conversation.revision - since_revision
    is_snapshot = since_revision == 0 or not 0 <= change_count <= SNAPSHOT_SIZE
    items = []
    if is_snapshot:
        items = _load_messages(
            _SELECT_AFTER_SEQUENCE,
            conversation_id=conversation.id,
            sequence=conversation.last_sequence - SNAPSHOT_SIZE,
        )
    return MessageChangeSet(
        scope_id=conversation.id,
        since_revision=since_revision,
        revision=conversation.revision,
        items=items,
        is_snapshot=is_snapshot,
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
def _build_page_statement(*, is_thread: bool) -> Executable:
    parent_condition = Message.parent_id == (bindparam("parent_id") if is_thread else None)
    return union_all(
        _SELECT_UP_TO_SEQUENCE.where(parent_condition).limit(bindparam("older_limit")),
        _SELECT_AFTER_SEQUENCE.where(parent_condition).limit(bindparam("newer_limit")),
    ).order_by("sequence")


def _load_messages(statement: Executable, **parameters: object) -> list[MessageSchema]:
    return _build_messages(load_rows(statement, **parameters))


def _build_messages(rows: Sequence[Row]) -> list[MessageSchema]:
    add_attachments(OwnerKind.MESSAGE, rows)
    return [MessageSchema.model_validate(row) for row in rows]
