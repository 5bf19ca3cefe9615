"""Unread counts. They are derived from the read markers, so no write has to maintain them."""

from collections.abc import Collection, Iterator
from uuid import UUID

from sqlalchemy import and_, exists, func, literal, literal_column, or_, select

from crewfox.conversations.models import Conversation, ConversationUserState
from crewfox.conversations.permissions import IS_IN_CONVERSATION_IDS, IS_MEMBER, READER_JOIN
from crewfox.conversations.schemas import UnreadEvent
from crewfox.messages.models import Message, MessageKind, ThreadReadMarker
from crewfox.realtime.registry import Delivery
from crewfox.rows import load_rows
from crewfox.workspaces.models import Membership
from crewfox.workspaces.permissions import IS_IN_USER_IDS

MAX_UNREAD_COUNT = 100

READER_STATE_JOIN = READER_JOIN.outerjoin(
    ConversationUserState,
    and_(
        ConversationUserState.conversation_id == Conversation.id,
        ConversationUserState.user_id == Membership.user_id,
    ),
)

LAST_READ_SEQUENCE = func.coalesce(ConversationUserState.last_read_sequence, 0)

_IS_READ_IN_THREAD = (
    exists()
    .where(
        ThreadReadMarker.parent_id == Message.parent_id,
        ThreadReadMarker.user_id == Membership.user_id,
        ThreadReadMarker.last_read_sequence >= Message.sequence,
    )
    .correlate_except(ThreadReadMarker)
)

_UNREAD_MESSAGES = (
    select(Message.sequence)
    .where(
        IS_MEMBER,
        Message.conversation_id == Conversation.id,
        Message.sequence > LAST_READ_SEQUENCE,
        Message.sender_id.is_distinct_from(Membership.user_id),
        # As a parameter, it makes a generic plan expect one row and sort all unread messages.
        Message.kind != literal_column(f"'{MessageKind.DISCUSSION}'"),
        ~Message.deleted,
        or_(Message.parent_id.is_(None), ~_IS_READ_IN_THREAD),
    )
    .correlate_except(Message)
    # The order makes PostgreSQL walk the sequence index, and stop at the limit.
    .order_by(Message.sequence.desc())
    # Hidden from the planner, which ignores a limit above the size of an average conversation.
    .limit(select(literal(MAX_UNREAD_COUNT)).scalar_subquery())
    .subquery()
)

UNREAD_COUNT = select(func.count()).select_from(_UNREAD_MESSAGES).scalar_subquery()

_SELECT_UNREAD_EVENTS = (
    select(
        Conversation.workspace_id,
        Conversation.id.label("conversation_id"),
        UNREAD_COUNT.label("unread_count"),
        LAST_READ_SEQUENCE.label("last_read_sequence"),
        func.array_agg(Membership.user_id).label("recipient_ids"),
    )
    .select_from(READER_STATE_JOIN)
    .where(IS_IN_CONVERSATION_IDS, IS_IN_USER_IDS)
    .group_by(Conversation.id, "unread_count", ConversationUserState.last_read_sequence)
)


def load_unread_deliveries(
    conversation_ids: Collection[UUID], user_ids: Collection[UUID]
) -> Iterator[Delivery]:
    """Yield each conversation's `unread` events for those of `user_ids` who may read it."""
    rows = load_rows(
        _SELECT_UNREAD_EVENTS, conversation_ids=list(conversation_ids), user_ids=list(user_ids)
    )
    for row in rows:
        yield Delivery(row["recipient_ids"], UnreadEvent.model_validate(row))
