"""Sends the queued mail through SMTP."""

import logging
import smtplib
import ssl
from contextlib import closing, suppress
from datetime import timedelta

from flask import current_app
from flask_mail import Connection, Message
from sqlalchemy import select

from crewfox.clock import get_current_time
from crewfox.config import get_settings
from crewfox.extensions import db
from crewfox.jobs import register_job
from crewfox.mail.models import QueuedMail

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 15
MAX_RETRY_DELAY_SECONDS = 15 * 60


class SmtpConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        """Connect with a timeout and certificate verification, which the base class omits."""
        settings = get_settings()
        address = (settings.mail_server, settings.mail_port)
        host = (
            smtplib.SMTP_SSL(
                *address, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
            if settings.mail_use_ssl
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if settings.mail_use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password)
        return host

    def __exit__(self, *_exception_details: object) -> None:
        """Ignore a failed QUIT, which would otherwise cause an accepted mail to be sent again."""
        if self.host:
            with closing(self.host), suppress(OSError):
                self.host.quit()


@register_job(interval=timedelta(seconds=1))
def send_queued_mail() -> None:
    """Send each due mail in its own transaction, so that a crash repeats at most one."""
    while mail := _claim_due_mail():
        if mail.expires_at <= get_current_time():
            logger.error("Mail %s expired after %d attempts", mail.id, mail.attempt_count)
            db.session.delete(mail)
        else:
            _attempt_delivery(mail)
        db.session.commit()


def _claim_due_mail() -> QueuedMail | None:
    return db.session.scalar(
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= get_current_time())
        # A sign-in mail expires soonest, so it never waits for a batch of invites.
        .order_by(QueuedMail.expires_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def _attempt_delivery(mail: QueuedMail) -> None:
    message = Message(mail.subject, [mail.recipient], mail.text_body, mail.html_body)
    try:
        with SmtpConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    # smtplib and ssl raise subclasses of OSError; an unencodable address raises ValueError.
    except (OSError, ValueError) as error:
        mail.attempt_count += 1
        delay_seconds = min(2**mail.attempt_count, MAX_RETRY_DELAY_SECONDS)
        mail.next_attempt_at = get_current_time() + timedelta(seconds=delay_seconds)
        logger.warning("Attempt %d for mail %s failed: %r", mail.attempt_count, mail.id, error)
    else:
        db.session.delete(mail)
