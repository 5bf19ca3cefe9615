"""The socket events of chat, in both directions."""

from collections.abc import Iterator, Sequence, Set
from uuid import UUID

from crewfox.conversations.permissions import (
    list_conversation_reader_ids,
    load_conversation,
    load_conversation_access,
    load_conversations_with_readers,
)
from crewfox.conversations.unread import load_unread_deliveries
from crewfox.messages.queries import load_change_sets
from crewfox.messages.read_markers import mark_messages_read
from crewfox.messages.schemas import (
    MessageChangeEvent,
    MessageDeleteEvent,
    MessageEditEvent,
    MessageNewEvent,
    ReactionEvent,
    ReadEvent,
    SendEvent,
    TypingEvent,
    UserTypingEvent,
)
from crewfox.messages.sending import send_message
from crewfox.realtime.publishing import publish_event
from crewfox.realtime.registry import (
    Delivery,
    ScopeChange,
    register_change_set_loader,
    register_client_event_handler,
)

CHANGE_EVENT_SCHEMAS: dict[str, type[MessageChangeEvent]] = {
    "message.new": MessageNewEvent,
    "message.edit": MessageEditEvent,
    "message.delete": MessageDeleteEvent,
    "reaction": ReactionEvent,
}
# The changes that an `unread` event follows.
UNREAD_EVENT_TYPES = ("message.new", "message.delete")


@register_client_event_handler(SendEvent)
def handle_send(user_id: UUID, event: SendEvent) -> int:
    return send_message(load_conversation_access(user_id, event.conversation_id), event)


@register_client_event_handler(ReadEvent)
def handle_read(user_id: UUID, event: ReadEvent) -> None:
    conversation = load_conversation(user_id, event.conversation_id)
    mark_messages_read(conversation, user_id, event.sequence, event.parent_id)


@register_client_event_handler(TypingEvent)
def handle_typing(user_id: UUID, event: TypingEvent) -> None:
    conversation = load_conversation(user_id, event.conversation_id)
    publish_event(
        UserTypingEvent(
            conversation_id=conversation.id, parent_id=event.parent_id, user_id=user_id
        ),
        set(list_conversation_reader_ids(conversation.id)) - {user_id},
    )


@register_change_set_loader(*CHANGE_EVENT_SCHEMAS)
def load_message_deliveries(
    changes: Sequence[ScopeChange], connected_user_ids: Set[UUID]
) -> Iterator[Delivery]:
    """The conversations share their queries, so the cost of a send falls as the load rises."""
    rows = load_conversations_with_readers(
        {change.scope_id for change in changes}, connected_user_ids
    )
    conversations = {conversation.id: conversation for conversation, _user_ids in rows}
    reader_ids = {conversation.id: user_ids for conversation, user_ids in rows}
    changes = [change for change in changes if change.scope_id in conversations]

    change_sets = load_change_sets(
        [(conversations[change.scope_id], change.since_revision) for change in changes]
    )
    for change, change_set in zip(changes, change_sets, strict=True):
        event = CHANGE_EVENT_SCHEMAS[change.event_type](change_set=change_set)
        yield Delivery(reader_ids[change.scope_id], event)

    if scope_ids := {
        change.scope_id for change in changes if change.event_type in UNREAD_EVENT_TYPES
    }:
        user_ids = {user_id for scope_id in scope_ids for user_id in reader_ids[scope_id]}
        yield from load_unread_deliveries(scope_ids, user_ids)
