from uuid import UUID

from flask import Blueprint, Response

from crewfox.api import operation
from crewfox.caller import allow_anonymous, get_current_user_id
from crewfox.conversations.models import Conversation
from crewfox.landing_pages import render_landing_page
from crewfox.notifications import queries, service, settings
from crewfox.notifications.models import Notification
from crewfox.notifications.permissions import load_notification
from crewfox.notifications.schemas import (
    NotificationPage,
    NotificationQuery,
    NotificationSettingsPatch,
    NotificationSettingsSchema,
    UnreadNotificationList,
)
from crewfox.workspaces.permissions import load_membership
from crewfox.workspaces.schemas import WorkspaceQuery

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@operation()
def list_notifications(query: NotificationQuery) -> NotificationPage:
    """List the caller's notifications in a workspace, newest first, 100 to a page."""
    membership = load_membership(get_current_user_id(), query.workspace_id)
    condition = Conversation.workspace_id == query.workspace_id
    if query.unread_only:
        condition &= ~Notification.is_read
    return queries.load_notification_page(membership.user_id, condition, offset=query.cursor)


@blueprint.get("/notifications/unread")
@operation()
def list_unread_notifications() -> UnreadNotificationList:
    """Count the caller's unread notifications in all workspaces, and list the 100 newest."""
    user_id = get_current_user_id()
    return UnreadNotificationList(
        items=queries.load_notification_page(user_id, ~Notification.is_read).items,
        counts_by_workspace_id=queries.count_by_workspace(user_id, ~Notification.is_read),
    )


@blueprint.post("/notifications/<uuid:notification_id>/read")
@operation()
def mark_notification_read(notification_id: UUID) -> None:
    """Mark one notification as read."""
    notification = load_notification(get_current_user_id(), notification_id)
    service.mark_notifications_read(notification.user_id, Notification.id == notification.id)


@blueprint.post("/notifications/read")
@operation()
def mark_all_notifications_read(query: WorkspaceQuery) -> None:
    """Mark all of the caller's notifications in a workspace as read."""
    membership = load_membership(get_current_user_id(), query.workspace_id)
    is_in_workspace = Conversation.workspace_id == query.workspace_id
    service.mark_notifications_read(membership.user_id, is_in_workspace)


@blueprint.get("/notifications/settings")
@operation()
def get_notification_settings() -> NotificationSettingsSchema:
    """Get the kinds of notification that the caller has enabled."""
    return settings.get_notification_settings(get_current_user_id())


@blueprint.patch("/notifications/settings")
@operation()
def update_notification_settings(json: NotificationSettingsPatch) -> NotificationSettingsSchema:
    """Enable or disable kinds of notification for the caller."""
    user_id = get_current_user_id()
    settings.update_notification_settings(user_id, json)
    return settings.get_notification_settings(user_id)


@blueprint.get("/inbox/<uuid:workspace_id>")
@allow_anonymous
def show_inbox_page(workspace_id: UUID) -> Response:
    return render_landing_page(
        heading="Your notifications",
        hint="Open this page on a device that has the Crewfox app.",
        app_path=f"workspaces/{workspace_id}/notifications",
        is_redirect=True,
    )
