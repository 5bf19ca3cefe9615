from uuid import UUID

from flask import Blueprint

from crewfox.api import operation
from crewfox.caller import get_current_user_id
from crewfox.conversations.permissions import load_conversation
from crewfox.messages import queries, reactions, service
from crewfox.messages.permissions import (
    load_deletable_message,
    load_editable_message,
    load_readable_message,
    load_writable_message,
)
from crewfox.messages.schemas import (
    ConversationQuery,
    MessageChangeSet,
    MessageChangeSetQuery,
    MessageHistoryQuery,
    MessageList,
    MessagePage,
    MessagePatch,
    MessageSchema,
)
from crewfox.schemas import MutationResult

blueprint = Blueprint("messages", __name__)


@blueprint.get("/messages")
@operation()
def list_messages(query: MessageChangeSetQuery) -> MessageChangeSet:
    """Get a conversation's changes since a revision, or a snapshot of its latest messages."""
    conversation = load_conversation(get_current_user_id(), query.conversation_id)
    return queries.load_change_set(conversation, query.since_revision)


@blueprint.get("/messages/history")
@operation()
def list_message_history(query: MessageHistoryQuery) -> MessagePage:
    """Get one page of a conversation or of a thread."""
    conversation = load_conversation(get_current_user_id(), query.conversation_id)
    return queries.load_history_page(conversation, query)


@blueprint.get("/messages/pinned")
@operation()
def list_pinned_messages(query: ConversationQuery) -> MessageList:
    """List a conversation's pinned messages, newest first."""
    conversation = load_conversation(get_current_user_id(), query.conversation_id)
    return MessageList(items=queries.list_pinned_messages(conversation.id))


@blueprint.get("/messages/<uuid:message_id>")
@operation()
def get_message(message_id: UUID) -> MessageSchema:
    """Get one message."""
    message, _access = load_readable_message(get_current_user_id(), message_id)
    return queries.get_message(message.id)


@blueprint.patch("/messages/<uuid:message_id>")
@operation()
def update_message(message_id: UUID, json: MessagePatch) -> MutationResult:
    """Change the text of the caller's message, within 24 hours of sending it."""
    message, access = load_editable_message(get_current_user_id(), message_id)
    service.edit_message(message, access, json.text)
    return MutationResult(revision=message.revision)


@blueprint.delete("/messages/<uuid:message_id>")
@operation()
def delete_message(message_id: UUID) -> MutationResult:
    """Erase a message's text, reactions and attachments."""
    message, access = load_deletable_message(get_current_user_id(), message_id)
    service.delete_message(message, access)
    return MutationResult(revision=message.revision)


@blueprint.put("/messages/<uuid:message_id>/reactions/<emoji>")
@operation()
def add_reaction(message_id: UUID, emoji: str) -> MutationResult:
    """Add the caller's reaction to a message."""
    message, access = load_writable_message(get_current_user_id(), message_id)
    reactions.add_reaction(message, access, emoji)
    return MutationResult(revision=message.revision)


@blueprint.delete("/messages/<uuid:message_id>/reactions/<emoji>")
@operation()
def remove_reaction(message_id: UUID, emoji: str) -> MutationResult:
    """Remove the caller's reaction from a message."""
    message, access = load_writable_message(get_current_user_id(), message_id)
    reactions.remove_reaction(message, access, emoji)
    return MutationResult(revision=message.revision)


@blueprint.put("/messages/<uuid:message_id>/pin")
@operation()
def pin_message(message_id: UUID) -> MutationResult:
    """Pin a message for everyone in its conversation."""
    message, access = load_writable_message(get_current_user_id(), message_id)
    service.pin_message(message, access.conversation)
    return MutationResult(revision=message.revision)


@blueprint.delete("/messages/<uuid:message_id>/pin")
@operation()
def unpin_message(message_id: UUID) -> MutationResult:
    """Unpin a message."""
    message, access = load_writable_message(get_current_user_id(), message_id)
    service.unpin_message(message, access.conversation)
    return MutationResult(revision=message.revision)
