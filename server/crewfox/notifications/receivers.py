"""Creates, updates and deletes notifications in response to other features' signals."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from crewfox.conversations.models import Conversation
from crewfox.conversations.permissions import ConversationAccess
from crewfox.extensions import db
from crewfox.mentions import find_mentioned_user_ids
from crewfox.messages.appending import NewMessage
from crewfox.messages.models import Message
from crewfox.messages.signals import message_deleted, message_edited, message_sent, messages_read
from crewfox.notifications.models import Notification, NotificationKind
from crewfox.notifications.service import (
    create_notifications,
    delete_notifications,
    mark_notifications_read,
)
from crewfox.projects.models import Project, ProjectMember
from crewfox.realtime.publishing import notify_list_changed
from crewfox.signals import member_access_changed
from crewfox.tasks.models import Task
from crewfox.tasks.signals import task_assignees_added
from crewfox.workspaces.events import notify_workspace_members
from crewfox.workspaces.models import Role


@message_sent.connect
def notify_message_recipients(
    message: NewMessage, *, access: ConversationAccess, parent: Message | None, task: Task | None
) -> None:
    user_ids_by_kind: dict[NotificationKind, Collection[UUID]] = {
        NotificationKind.MENTION: find_mentioned_user_ids(message.text),
        NotificationKind.DIRECT_MESSAGE: access.conversation.participant_ids or [],
    }
    if parent:
        user_ids_by_kind[NotificationKind.THREAD_REPLY] = _list_thread_user_ids(parent, task)
    if access.role is Role.GUEST:
        user_ids_by_kind[NotificationKind.GUEST_MESSAGE] = db.session.scalars(
            select(ProjectMember.user_id).filter_by(project_id=access.conversation.project_id)
        ).all()
    create_notifications(
        access.conversation,
        user_ids_by_kind,
        actor_id=access.user_id,
        message_id=message.id,
        task_id=task.id if task else None,
    )


@message_edited.connect
def update_mention_notifications(
    message: Message, *, access: ConversationAccess, previous_text: str
) -> None:
    previous_ids = find_mentioned_user_ids(previous_text)
    current_ids = find_mentioned_user_ids(message.text)
    if removed_ids := previous_ids - current_ids:
        delete_notifications(
            access.conversation.workspace_id,
            Notification.message_id == message.id,
            Notification.kind == NotificationKind.MENTION,
            Notification.user_id.in_(removed_ids),
        )
    create_notifications(
        access.conversation,
        {NotificationKind.MENTION: current_ids - previous_ids},
        actor_id=access.user_id,
        message_id=message.id,
    )


@message_edited.connect
def refresh_message_excerpts(message: Message, *, access: ConversationAccess, **_: object) -> None:
    user_ids = db.session.scalars(select(Notification.user_id).filter_by(message_id=message.id))
    notify_list_changed("notifications", user_ids, access.conversation.workspace_id)


@message_deleted.connect
def delete_message_notifications(message: Message, *, access: ConversationAccess) -> None:
    delete_notifications(access.conversation.workspace_id, Notification.message_id == message.id)


@messages_read.connect
def mark_message_notifications_read(
    conversation: Conversation, *, user_id: UUID, sequence: int, parent_id: UUID | None
) -> None:
    # A conversation does not display replies, so theirs stay unread until the thread is opened.
    mark_notifications_read(
        user_id,
        Notification.conversation_id == conversation.id,
        Notification.message_id == Message.id,
        Message.parent_id == parent_id,
        Message.sequence <= sequence,
    )


@task_assignees_added.connect
def notify_assignees(
    task: Task, *, project: Project, user_ids: Sequence[UUID], actor_id: UUID | None
) -> None:
    # A repeated assignment replaces its earlier notification.
    delete_notifications(
        project.workspace_id,
        Notification.task_id == task.id,
        Notification.kind == NotificationKind.ASSIGNMENT,
        Notification.user_id.in_(user_ids),
    )
    create_notifications(
        db.session.get_one(Conversation, project.conversation_id),
        {NotificationKind.ASSIGNMENT: user_ids},
        actor_id=actor_id,
        task_id=task.id,
    )


@member_access_changed.connect
def refresh_member_notifications(workspace_id: UUID, *, user_id: UUID, role: Role | None) -> None:
    if role:
        notify_list_changed("notifications", [user_id], workspace_id)
    else:
        # A removed member's name is in the cached notification titles of the remaining members.
        notify_workspace_members(workspace_id, "notifications")


def _list_thread_user_ids(parent: Message, task: Task | None) -> list[UUID]:
    user_ids = [parent.sender_id, *parent.reply_sender_ids, *(task.assignee_ids if task else [])]
    return [user_id for user_id in user_ids if user_id]
