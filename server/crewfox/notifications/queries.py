"""Reads notifications and words them, for the inbox, device alerts and mail alike."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, func, or_, select

from crewfox.auth.models import User
from crewfox.conversations.models import Conversation
from crewfox.conversations.permissions import READER_JOIN
from crewfox.extensions import db
from crewfox.members.visibility import VIEWER_ID, VIEWER_WORKSPACE_ID, build_visibility_condition
from crewfox.mentions import build_excerpt, find_mentioned_user_ids, replace_mentions
from crewfox.messages.models import Message
from crewfox.notifications.models import Notification, NotificationKind
from crewfox.notifications.schemas import NotificationPage, NotificationSchema
from crewfox.projects.models import Project
from crewfox.rows import Row, load_rows
from crewfox.tasks.models import Task
from crewfox.workspaces.models import Membership, Role

PAGE_SIZE = 100

TITLE_TEMPLATES = {
    NotificationKind.MENTION: "{actor} mentioned you in {source}",
    NotificationKind.DIRECT_MESSAGE: "{actor} sent you a message",
    NotificationKind.THREAD_REPLY: "{actor} replied in {source}",
    NotificationKind.ASSIGNMENT: "{actor} assigned you a task in {source}",
    NotificationKind.GUEST_MESSAGE: "{actor} (guest) wrote in {source}",
}

_SELECT_VISIBLE_NOTIFICATIONS = (
    select(
        Notification.id,
        Notification.kind,
        Notification.actor_id,
        Notification.conversation_id,
        Notification.message_id,
        Notification.is_read,
        Notification.created_at,
        Conversation.workspace_id,
        Conversation.project_id,
        Conversation.name.label("channel_name"),
        Project.name.label("project_name"),
        Message.parent_id,
        Message.has_attachments,
        func.coalesce(Message.text, "").label("message_text"),
        Task.id.label("task_id"),
        Task.title.label("task_title"),
        Membership.role,
    )
    .select_from(READER_JOIN)
    .join(
        Notification,
        and_(
            Notification.conversation_id == Conversation.id,
            Notification.user_id == Membership.user_id,
        ),
    )
    .outerjoin(Message, Message.id == Notification.message_id)
    .outerjoin(Task, and_(Task.id == Notification.task_id, Task.deleted_at.is_(None)))
    .where(
        or_(
            Notification.kind != NotificationKind.ASSIGNMENT,
            Notification.user_id == any_(Task.assignee_ids),
        )
    )
)


def load_notification_page(
    user_id: UUID, condition: ColumnElement[bool], offset: int = 0
) -> NotificationPage:
    """Return the user's notifications whose subject they can still read, newest first."""
    rows = load_rows(
        _SELECT_VISIBLE_NOTIFICATIONS.where(Notification.user_id == user_id, condition)
        .order_by(Notification.created_at.desc(), Notification.id)
        .offset(offset)
        .limit(PAGE_SIZE + 1)
    )
    roles = {row["workspace_id"]: row["role"] for row in rows}
    display_names = {
        workspace_id: _load_display_names(user_id, workspace_id, role, rows)
        for workspace_id, role in roles.items()
    }
    return NotificationPage(
        items=[_build_schema(row, display_names[row["workspace_id"]]) for row in rows[:PAGE_SIZE]],
        next_cursor=offset + PAGE_SIZE if len(rows) > PAGE_SIZE else None,
    )


def count_by_workspace(user_id: UUID, condition: ColumnElement[bool]) -> dict[UUID, int]:
    """Count the notifications on all pages of `load_notification_page`, by workspace id."""
    rows = db.session.execute(
        _SELECT_VISIBLE_NOTIFICATIONS.with_only_columns(
            Conversation.workspace_id, func.count().label("row_count")
        )
        .where(Notification.user_id == user_id, condition)
        .group_by(Conversation.workspace_id)
    )
    return {row.workspace_id: row.row_count for row in rows}


def _load_display_names(
    viewer_id: UUID, workspace_id: UUID, role: Role, rows: Sequence[Row]
) -> dict[UUID, str]:
    """Return the names of the actors and mentioned users in `rows` whom `viewer_id` may see."""
    user_ids = {row["actor_id"] for row in rows if row["actor_id"]}
    for row in rows:
        user_ids |= find_mentioned_user_ids(build_excerpt(row["message_text"]))
    members = db.session.execute(
        select(Membership.user_id, User.display_name)
        .join(User)
        .where(build_visibility_condition(role), User.id.in_(user_ids)),
        {VIEWER_ID.key: viewer_id, VIEWER_WORKSPACE_ID.key: workspace_id},
    )
    return {member.user_id: member.display_name for member in members}


def _build_schema(row: Row, display_names: Mapping[UUID, str]) -> NotificationSchema:
    def get_display_name(user_id: UUID) -> str:
        return display_names.get(user_id, "Former member")

    actor_name = get_display_name(row["actor_id"]) if row["actor_id"] else "An automation"
    title = TITLE_TEMPLATES[row["kind"]].format(actor=actor_name, source=_describe_source(row))
    if row["kind"] is NotificationKind.ASSIGNMENT:
        text = row["task_title"]
    elif row["message_text"]:
        text = replace_mentions(build_excerpt(row["message_text"]), get_display_name)
    else:
        text = "Sent a file" if row["has_attachments"] else "Shared a task"
    return NotificationSchema.model_validate({**row, "title": title, "text": text})


def _describe_source(row: Row) -> str:
    if row["message_id"] and row["task_id"]:
        return f"“{row['task_title']}”"
    if row["channel_name"]:
        return f"#{row['channel_name']}"
    return row["project_name"] or "a direct message"
