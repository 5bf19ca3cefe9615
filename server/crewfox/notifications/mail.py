import re
from collections.abc import Sequence

from sqlalchemy import select

from crewfox.config import build_public_url
from crewfox.extensions import db
from crewfox.mail.service import MailContent, MailLink
from crewfox.notifications.schemas import NotificationSchema
from crewfox.workspaces.models import Workspace

MAX_QUOTED_NOTIFICATION_COUNT = 20
# Mail clients show the app's scheme as inert text, and its addresses consist of ids.
APP_LINK_PATTERN = re.compile(r"crewfox://[\w/?=&-]+", re.ASCII)


def build_unread_mail(notifications: Sequence[NotificationSchema], total_count: int) -> MailContent:
    """Summarize `total_count` notifications. `notifications` has the newest, newest first."""
    subject = notifications[0].title
    if total_count > 1:
        subject += f" (and {total_count - 1} more)"

    quoted_notifications = notifications[:MAX_QUOTED_NOTIFICATION_COUNT]
    paragraphs = [
        f"{item.title}: {APP_LINK_PATTERN.sub('[link]', item.text)}"
        for item in reversed(quoted_notifications)
    ]
    if omitted_count := total_count - len(quoted_notifications):
        paragraphs.append(f"And {omitted_count} more in the app.")

    workspaces = db.session.scalars(
        select(Workspace)
        .where(Workspace.id.in_({item.workspace_id for item in notifications}))
        .order_by(Workspace.name)
    )
    return MailContent(
        subject=subject,
        heading="While you were away",
        paragraphs=paragraphs,
        links=[
            MailLink(f"Open {workspace.name}", build_public_url(f"/inbox/{workspace.id}"))
            for workspace in workspaces
        ],
        footer="You can turn these e-mails off in Crewfox, under Profile and Notifications.",
    )
