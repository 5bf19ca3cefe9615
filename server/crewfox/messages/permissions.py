from uuid import UUID

from crewfox.conversations.permissions import (
    ConversationAccess,
    load_conversation_access,
    require_post_permission,
)
from crewfox.errors import ForbiddenError, NotFoundError
from crewfox.extensions import db
from crewfox.messages.models import Message, MessageKind

AuthorizedMessage = tuple[Message, ConversationAccess]


def load_readable_message(user_id: UUID, message_id: UUID) -> AuthorizedMessage:
    message = db.session.get(Message, message_id)
    if message is None:
        raise NotFoundError(f"Message {message_id} does not exist.")
    return message, load_conversation_access(user_id, message.conversation_id)


def load_writable_message(user_id: UUID, message_id: UUID) -> AuthorizedMessage:
    """Return a message that the user may pin and react to."""
    message, access = load_readable_message(user_id, message_id)
    require_post_permission(access)
    return message, access


def load_editable_message(user_id: UUID, message_id: UUID) -> AuthorizedMessage:
    message, access = load_writable_message(user_id, message_id)
    if message.kind is not MessageKind.USER or message.sender_id != user_id:
        raise ForbiddenError(f"The caller did not write message {message_id}.")
    return message, access


def load_deletable_message(user_id: UUID, message_id: UUID) -> AuthorizedMessage:
    message, access = load_writable_message(user_id, message_id)
    if message.kind is MessageKind.DISCUSSION:
        raise ForbiddenError(f"Message {message_id} is the root of a task's discussion.")
    if message.sender_id != user_id and not access.can_manage:
        raise ForbiddenError(f"Only its sender or a manager may delete message {message_id}.")
    return message, access
