"""Changes to a stored message."""

from datetime import timedelta

from sqlalchemy import func, select

from crewfox.attachments.models import OwnerKind
from crewfox.attachments.service import detach_attachments
from crewfox.clock import get_current_time
from crewfox.conversations.models import Conversation
from crewfox.conversations.permissions import ConversationAccess
from crewfox.errors import ConflictError, ValidationFailedError
from crewfox.extensions import db
from crewfox.mentions import find_mentioned_user_ids
from crewfox.messages import signals
from crewfox.messages.appending import NewMessage
from crewfox.messages.models import Message
from crewfox.messages.threads import lock_discussed_task, update_thread_summary
from crewfox.projects.participants import record_participants
from crewfox.revisions import increment_revision

EDIT_WINDOW_HOURS = 24
MAX_PIN_COUNT = 100


def lock_message(message: Message, conversation: Conversation, event_type: str) -> None:
    """Lock `conversation`, reload `message`, and include it in an `event_type` change set."""
    revision = increment_revision(conversation, event_type)
    db.session.refresh(message)
    message.revision = revision


def edit_message(message: Message, access: ConversationAccess, text: str) -> None:
    lock_message(message, access.conversation, "message.edit")
    require_not_deleted(message)
    if get_current_time() - message.sent_at > timedelta(hours=EDIT_WINDOW_HOURS):
        raise ValidationFailedError(
            f"A message can be edited for {EDIT_WINDOW_HOURS} hours.", code="message_edit_expired"
        )
    if text == message.text:
        return
    previous_text = message.text
    message.text = text
    message.edited_at = get_current_time()
    require_content(message)
    record_chat_participants(access, text)
    signals.message_edited.send(message, access=access, previous_text=previous_text)


def delete_message(message: Message, access: ConversationAccess) -> None:
    """Erase the content of `message`. Its row and its replies stay."""
    task = lock_discussed_task(access.conversation, message.parent_id)
    lock_message(message, access.conversation, "message.delete")
    message.deleted = True
    message.text = ""
    message.has_attachments = False
    message.reactions = {}
    message.task_references = []
    message.pinned_at = None
    message.edited_at = None
    detach_attachments(OwnerKind.MESSAGE, message.id)
    if message.parent_id:
        parent = db.session.get_one(Message, message.parent_id)
        update_thread_summary(access.conversation, parent, task)
    signals.message_deleted.send(message, access=access)


def pin_message(message: Message, conversation: Conversation) -> None:
    lock_message(message, conversation, "message.edit")
    require_not_deleted(message)
    if message.pinned_at:
        return
    pin_count = db.session.execute(
        select(func.count()).where(
            Message.conversation_id == conversation.id, Message.pinned_at.is_not(None)
        )
    ).scalar_one()
    if pin_count >= MAX_PIN_COUNT:
        raise ValidationFailedError(
            f"A conversation has at most {MAX_PIN_COUNT} pins.", code="pin_limit_reached"
        )
    message.pinned_at = get_current_time()


def unpin_message(message: Message, conversation: Conversation) -> None:
    lock_message(message, conversation, "message.edit")
    message.pinned_at = None


def record_chat_participants(access: ConversationAccess, text: str = "") -> None:
    """In a project's conversation, record the author and the users whom `text` mentions."""
    if project_id := access.conversation.project_id:
        record_participants(project_id, {access.user_id, *find_mentioned_user_ids(text)})


def require_content(message: Message | NewMessage) -> None:
    if not (message.text or message.has_attachments or message.task_references):
        raise ValidationFailedError(
            "text may be empty only with an attachment or a task reference.", code="message_empty"
        )


def require_not_deleted(message: Message) -> None:
    if message.deleted:
        raise ConflictError(f"Message {message.id} is deleted.", code="message_deleted")
