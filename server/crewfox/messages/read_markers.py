from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from crewfox.conversations.models import Conversation, ConversationUserState
from crewfox.conversations.unread import load_unread_deliveries
from crewfox.extensions import db
from crewfox.messages import signals
from crewfox.messages.models import ThreadReadMarker
from crewfox.messages.threads import find_thread_root
from crewfox.realtime.publishing import publish_event


def mark_messages_read(
    conversation: Conversation, user_id: UUID, sequence: int, parent_id: UUID | None
) -> None:
    """Advance the user's marker in `conversation`, or only in its thread `parent_id`."""
    # With this shared lock, no message is committed between the count and its `unread` event.
    db.session.refresh(conversation, with_for_update={"read": True})
    sequence = min(sequence, conversation.last_sequence)
    if parent_id is None:
        _advance_marker(
            ConversationUserState, sequence, conversation_id=conversation.id, user_id=user_id
        )
    elif find_thread_root(conversation, parent_id):
        _advance_marker(ThreadReadMarker, sequence, parent_id=parent_id, user_id=user_id)
    signals.messages_read.send(
        conversation, user_id=user_id, sequence=sequence, parent_id=parent_id
    )
    for delivery in load_unread_deliveries([conversation.id], [user_id]):
        publish_event(delivery.event, delivery.recipient_ids)


def _advance_marker(
    model: type[ConversationUserState | ThreadReadMarker], sequence: int, **primary_key: UUID
) -> None:
    db.session.execute(
        insert(model)
        .values(last_read_sequence=sequence, **primary_key)
        .on_conflict_do_update(
            index_elements=list(primary_key),
            set_={"last_read_sequence": sequence},
            where=model.last_read_sequence < sequence,
        )
    )
