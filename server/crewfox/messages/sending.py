from uuid import UUID

from sqlalchemy import bindparam, exists, select

from crewfox.attachments.models import OwnerKind
from crewfox.attachments.service import attach_uploads
from crewfox.conversations.channels import insert_channel_members
from crewfox.conversations.models import Conversation
from crewfox.conversations.permissions import ConversationAccess, require_post_permission
from crewfox.errors import ConflictError, ValidationFailedError
from crewfox.extensions import db
from crewfox.messages import signals
from crewfox.messages.mention_access import replace_disallowed_mentions
from crewfox.messages.models import Message, MessageKind
from crewfox.messages.schemas import SendEvent
from crewfox.messages.service import record_chat_participants, require_content
from crewfox.messages.task_references import build_task_reference, resolve_task_references
from crewfox.messages.threads import find_thread_root, lock_discussed_task, update_thread_summary
from crewfox.revisions import increment_revision
from crewfox.tasks.models import Task

# A task's id is reserved for the root of its discussion.
_SELECT_IS_ID_TAKEN = select(
    exists().where(Message.id == bindparam("id")) | exists().where(Task.id == bindparam("id"))
)


def send_message(access: ConversationAccess, event: SendEvent) -> Message:
    """Store the message of `event`, or return the stored one if `event` is a replay."""
    conversation = access.conversation
    task = lock_discussed_task(conversation, event.parent_id)
    increment_revision(conversation, "message.new")
    if db.session.scalar(_SELECT_IS_ID_TAKEN, {"id": event.client_id}):
        # Discards the revision increments, so that a replay publishes nothing.
        db.session.rollback()
        return _load_replayed_message(access.user_id, event)

    require_post_permission(access)
    if conversation.is_public_channel and not access.is_member:
        insert_channel_members(conversation, [access.user_id])
    parent = _resolve_parent(access, event.parent_id, task) if event.parent_id else None
    message = _insert_user_message(access, event)
    if parent:
        update_thread_summary(conversation, parent, task)
    record_chat_participants(access, message.text)
    signals.message_sent.send(message, access=access, parent=parent, task=task)
    return message


def append_message(conversation: Conversation, message: Message) -> Message:
    """Insert `message` at the end of `conversation`, whose revision has been incremented."""
    conversation.last_sequence += 1
    message.conversation_id = conversation.id
    message.sequence = conversation.last_sequence
    message.revision = conversation.revision
    db.session.add(message)
    db.session.flush()
    return message


def _insert_user_message(access: ConversationAccess, event: SendEvent) -> Message:
    message = Message(
        id=event.client_id,
        sender_id=access.user_id,
        text=replace_disallowed_mentions(access, event.text),
        parent_id=event.parent_id,
        has_attachments=bool(event.attachment_handles),
        task_references=resolve_task_references(access, event.task_references),
    )
    require_content(message)
    append_message(access.conversation, message)
    attach_uploads(
        OwnerKind.MESSAGE,
        message.id,
        event.attachment_handles,
        user_id=access.user_id,
        workspace_id=access.conversation.workspace_id,
    )
    return message


def _resolve_parent(access: ConversationAccess, parent_id: UUID, task: Task | None) -> Message:
    """Return the thread's root. The first reply in a task's discussion creates it."""
    if parent := find_thread_root(access.conversation, parent_id):
        return parent
    if task is None or db.session.get(Message, parent_id) is not None:
        raise ValidationFailedError(
            f"parentId {parent_id} is not a top-level message or a task of this conversation.",
            code="parent_not_found",
        )
    root = Message(
        id=task.id,
        kind=MessageKind.DISCUSSION,
        sender_id=access.user_id,
        task_references=[build_task_reference(task.project_id, task.id)],
    )
    return append_message(access.conversation, root)


def _load_replayed_message(user_id: UUID, event: SendEvent) -> Message:
    message = db.session.scalar(
        select(Message).filter_by(
            id=event.client_id, conversation_id=event.conversation_id, sender_id=user_id
        )
    )
    if message is None:
        raise ConflictError(f"clientId {event.client_id} is already in use.")
    return message
