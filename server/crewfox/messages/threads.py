"""Threads. A task's discussion is the thread whose root has the task's id."""

from uuid import UUID

from sqlalchemy import func, select

from crewfox.conversations.models import Conversation
from crewfox.extensions import db
from crewfox.messages.models import Message
from crewfox.projects.models import Project
from crewfox.projects.revisions import increment_project_revision
from crewfox.tasks.models import Task
from crewfox.tasks.service import set_task_reply_count


def lock_discussed_task(conversation: Conversation, parent_id: UUID | None) -> Task | None:
    """Return the task that thread `parent_id` discusses, if any, with its project locked.

    Call this before locking `conversation`: projects come first in the lock order.
    """
    if parent_id is None or conversation.project_id is None:
        return None
    task = db.session.get(Task, parent_id)
    if task is None or task.project_id != conversation.project_id:
        return None
    increment_project_revision(db.session.get_one(Project, task.project_id))
    return task


def find_thread_root(conversation: Conversation, parent_id: UUID) -> Message | None:
    return db.session.scalar(
        select(Message).filter_by(id=parent_id, conversation_id=conversation.id, parent_id=None)
    )


def update_thread_summary(conversation: Conversation, parent: Message, task: Task | None) -> None:
    """Recompute the reply columns of `parent`, and of its `task`, in a locked `conversation`."""
    senders = db.session.execute(
        select(
            Message.sender_id,
            func.count().label("reply_count"),
            func.max(Message.sent_at).label("last_reply_at"),
        )
        .where(Message.parent_id == parent.id, ~Message.deleted)
        .group_by(Message.sender_id)
        .order_by(func.min(Message.sequence))
    ).all()
    parent.reply_count = sum(sender.reply_count for sender in senders)
    parent.reply_sender_ids = [sender.sender_id for sender in senders if sender.sender_id]
    parent.last_reply_at = max((sender.last_reply_at for sender in senders), default=None)
    parent.revision = conversation.revision
    if task:
        project = db.session.get_one(Project, task.project_id)
        set_task_reply_count(project, task.id, parent.reply_count)
