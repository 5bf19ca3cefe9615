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
    NotificationList,
    NotificationSettingsPatch,
    NotificationSettingsSchema,
)
from crewfox.workspaces.permissions import load_membership
from crewfox.workspaces.schemas import WorkspaceQuery

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@operation()
def list_notifications(query: WorkspaceQuery) -> NotificationList:
    """List the caller's 100 newest notifications in a workspace."""
    membership = load_membership(get_current_user_id(), query.workspace_id)
    is_in_workspace = Conversation.workspace_id == query.workspace_id
    return NotificationList(items=queries.list_notifications(membership.user_id, is_in_workspace))


@blueprint.get("/notifications/unread")
@operation()
def list_unread_notifications() -> NotificationList:
    """List the caller's 100 newest unread notifications across all workspaces."""
    items = queries.list_notifications(get_current_user_id(), ~Notification.is_read)
    return NotificationList(items=items)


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
