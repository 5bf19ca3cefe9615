from datetime import datetime
from uuid import UUID

from pydantic import MISSING, Field

from crewfox.notifications.models import NotificationKind
from crewfox.schemas import Counter, Schema
from crewfox.workspaces.schemas import WorkspaceQuery


class NotificationSchema(Schema):
    id: UUID
    workspace_id: UUID
    kind: NotificationKind
    actor_id: UUID | None = Field(description="Null for an automation.")
    title: str
    text: str = Field(description="A message excerpt with its mentions resolved, or a task title.")
    conversation_id: UUID
    message_id: UUID | None
    parent_id: UUID | None
    project_id: UUID | None
    task_id: UUID | None
    is_read: bool
    created_at: datetime


class NotificationPage(Schema):
    items: list[NotificationSchema]
    next_cursor: int | None


class NotificationQuery(WorkspaceQuery):
    unread_only: bool = False
    cursor: Counter = 0


class UnreadNotificationList(Schema):
    items: list[NotificationSchema]
    counts_by_workspace_id: dict[UUID, int] = Field(description="Includes those beyond `items`.")


class NotificationSettingsSchema(Schema):
    mention: bool = True
    direct_message: bool = True
    thread_reply: bool = True
    assignment: bool = True
    guest_message: bool = True
    due_date: bool = True
    email: bool = True


class NotificationSettingsPatch(Schema):
    mention: bool | MISSING = MISSING
    direct_message: bool | MISSING = MISSING
    thread_reply: bool | MISSING = MISSING
    assignment: bool | MISSING = MISSING
    guest_message: bool | MISSING = MISSING
    due_date: bool | MISSING = MISSING
    email: bool | MISSING = MISSING
