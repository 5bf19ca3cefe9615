from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from crewfox.auth.models import User
from crewfox.clock import get_current_time
from crewfox.extensions import db
from crewfox.jobs import register_job
from crewfox.mail.service import enqueue_mail
from crewfox.notifications.mail import build_unread_mail
from crewfox.notifications.models import Notification
from crewfox.notifications.queries import count_by_workspace, load_notification_page
from crewfox.notifications.settings import get_notification_settings

UNREAD_MAIL_DELAY = timedelta(minutes=10)
NOTIFICATION_RETENTION = timedelta(days=90)


@register_job(interval=timedelta(minutes=1))
def enqueue_unread_mail() -> None:
    for user_id, notification_ids in _claim_due_notifications().items():
        if not get_notification_settings(user_id).email:
            continue
        is_due = Notification.id.in_(notification_ids)
        # The query checks access again, so it omits whatever the user has lost since.
        if notifications := load_notification_page(user_id, is_due).items:
            total_count = sum(count_by_workspace(user_id, is_due).values())
            content = build_unread_mail(notifications, total_count)
            enqueue_mail(db.session.get_one(User, user_id).email, content)


@register_job(interval=timedelta(days=1))
def delete_expired_notifications() -> None:
    cutoff_time = get_current_time() - NOTIFICATION_RETENTION
    db.session.execute(delete(Notification).where(Notification.created_at < cutoff_time))


def _claim_due_notifications() -> dict[UUID, list[UUID]]:
    """Return notification ids by user id. A concurrent run waits for the rows, then skips them.

    A user's newer notifications join the due ones, which limits mail to one per delay.
    """
    cutoff_time = get_current_time() - UNREAD_MAIL_DELAY
    # Not a subquery: the planner expects few pending rows, and would scan them once for each.
    due_user_ids = db.session.scalars(
        select(Notification.user_id)
        .distinct()
        .where(Notification.is_email_pending, Notification.created_at <= cutoff_time)
    ).all()
    rows = db.session.execute(
        update(Notification)
        .where(Notification.is_email_pending, Notification.user_id.in_(due_user_ids))
        .values(is_email_pending=False)
        .returning(Notification.user_id, Notification.id)
    )
    notification_ids_by_user = defaultdict(list)
    for user_id, notification_id in rows:
        notification_ids_by_user[user_id].append(notification_id)
    return notification_ids_by_user
