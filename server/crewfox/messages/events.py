"""The socket events of chat, in both directions."""

from collections.abc import Iterator
from uuid import UUID

from crewfox.conversations.models import Conversation
from crewfox.conversations.permissions import (
    filter_conversation_reader_ids,
    list_conversation_reader_ids,
    load_conversation,
    load_conversation_access,
)
from crewfox.conversations.unread import load_unread_deliveries
from crewfox.extensions import db
from crewfox.messages.queries import load_change_set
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


@register_client_event_handler(SendEvent)
def handle_send(user_id: UUID, event: SendEvent) -> int:
    return send_message(load_conversation_access(user_id, event.conversation_id), event).revision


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
def load_message_deliveries(change: ScopeChange) -> Iterator[Delivery]:
    recipient_ids = filter_conversation_reader_ids(change.scope_id, change.connected_user_ids)
    if not recipient_ids:
        return
    conversation = db.session.get_one(Conversation, change.scope_id)
    change_set = load_change_set(conversation, change.since_revision)
    yield Delivery(recipient_ids, CHANGE_EVENT_SCHEMAS[change.event_type](change_set=change_set))
    if change.event_type in ("message.new", "message.delete"):
        yield from load_unread_deliveries(conversation.id, recipient_ids)
