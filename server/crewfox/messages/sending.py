from uuid import UUID

from sqlalchemy import select

from crewfox.attachments.models import OwnerKind
from crewfox.attachments.service import attach_uploads
from crewfox.conversations.channels import insert_channel_members
from crewfox.conversations.permissions import ConversationAccess, require_post_permission
from crewfox.errors import ApiError, ValidationFailedError
from crewfox.extensions import db
from crewfox.messages import signals
from crewfox.messages.appending import NewMessage, append_message
from crewfox.messages.models import Message, MessageKind
from crewfox.messages.schemas import SendEvent
from crewfox.messages.service import record_chat_participants, require_content
from crewfox.messages.task_references import build_task_reference, resolve_task_references
from crewfox.messages.threads import find_thread_root, lock_discussed_task, update_thread_summary
from crewfox.revisions import increment_revision, lock_scope
from crewfox.tasks.models import Task


def send_message(access: ConversationAccess, event: SendEvent) -> int:
    """Store the message of `event`, unless `event` is a replay, and return its revision."""
    try:
        return _store_message(access, event)
    except ApiError:
        # A replay can fail any check (archived project, claimed attachment) before it conflicts
        # on `event.client_id`. The rollback discards its revision increments.
        db.session.rollback()
        if revision := _find_stored_revision(access.user_id, event):
            return revision
        raise


def _store_message(access: ConversationAccess, event: SendEvent) -> int:
    require_post_permission(access)
    conversation = access.conversation
    task = lock_discussed_task(conversation, event.parent_id)
    if conversation.is_public_channel and not access.is_member:
        lock_scope(conversation)
        insert_channel_members(conversation, [access.user_id])
    parent = _lock_thread(access, event.parent_id, task) if event.parent_id else None
    message = _build_message(access, event)
    revision = append_message(conversation, message)
    attach_uploads(
        OwnerKind.MESSAGE,
        message.id,
        event.attachment_handles,
        user_id=access.user_id,
        workspace_id=conversation.workspace_id,
    )
    if parent:
        update_thread_summary(conversation, parent, task)
    record_chat_participants(access, message.text)
    signals.message_sent.send(message, access=access, parent=parent, task=task)
    return revision


def _build_message(access: ConversationAccess, event: SendEvent) -> NewMessage:
    message = NewMessage(
        id=event.client_id,
        sender_id=access.user_id,
        text=event.text,
        parent_id=event.parent_id,
        has_attachments=bool(event.attachment_handles),
        task_references=resolve_task_references(access, event.task_references),
    )
    require_content(message)
    return message


def _lock_thread(access: ConversationAccess, parent_id: UUID, task: Task | None) -> Message:
    """Return the thread's root. The first reply in a task's discussion creates it."""
    increment_revision(access.conversation, "message.new")
    if parent := find_thread_root(access.conversation, parent_id):
        return parent
    if task is None or db.session.get(Message, parent_id) is not None:
        raise ValidationFailedError(
            f"parentId {parent_id} is not a top-level message or a task of this conversation.",
            code="parent_not_found",
        )
    root = NewMessage(
        id=task.id,
        kind=MessageKind.DISCUSSION,
        sender_id=access.user_id,
        task_references=[build_task_reference(task.project_id, task.id)],
    )
    append_message(access.conversation, root)
    return db.session.get_one(Message, root.id)


def _find_stored_revision(user_id: UUID, event: SendEvent) -> int | None:
    return db.session.scalar(
        select(Message.revision).filter_by(
            id=event.client_id, conversation_id=event.conversation_id, sender_id=user_id
        )
    )
