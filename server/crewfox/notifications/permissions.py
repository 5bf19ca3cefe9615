from uuid import UUID

from crewfox.errors import ForbiddenError, NotFoundError
from crewfox.extensions import db
from crewfox.notifications.models import Notification


def load_notification(user_id: UUID, notification_id: UUID) -> Notification:
    notification = db.session.get(Notification, notification_id)
    if notification is None:
        raise NotFoundError(f"Notification {notification_id} does not exist.")
    if notification.user_id != user_id:
        raise ForbiddenError(f"Notification {notification_id} belongs to another user.")
    return notification
