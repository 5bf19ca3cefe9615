from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from flask import render_template
from sqlalchemy import delete

from crewfox.clock import get_current_time
from crewfox.extensions import db
from crewfox.mail.models import QueuedMail

DEFAULT_MAIL_LIFETIME = timedelta(days=3)


@dataclass(frozen=True)
class MailLink:
    label: str
    url: str


@dataclass(frozen=True, kw_only=True)
class MailContent:
    """Plain text, which the HTML template escapes. The first link is rendered as a button."""

    subject: str
    heading: str
    paragraphs: Sequence[str]
    code: str | None = None
    links: Sequence[MailLink] = ()
    footer: str


def enqueue_mail(
    recipient: str, content: MailContent, lifetime: timedelta = DEFAULT_MAIL_LIFETIME
) -> None:
    """Send `content` after the commit, retrying for at most `lifetime`."""
    db.session.add(
        QueuedMail(
            recipient=recipient,
            # A subject can hold a user's text, and a header must not contain a line break.
            subject=" ".join(content.subject.split()),
            text_body=render_template("mail.txt", content=content),
            html_body=render_template("mail.html", content=content),
            expires_at=get_current_time() + lifetime,
        )
    )


def delete_queued_mail(recipient: str) -> None:
    db.session.execute(delete(QueuedMail).where(QueuedMail.recipient == recipient))
