from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from flask import request

from crewfox.extensions import db
from crewfox.rate_limits import RateLimit

WINDOW = timedelta(minutes=15)

PASSWORD_FAILURES = RateLimit("failed password attempts per e-mail address", 10, WINDOW)
# A code has only a million values, so its window is a day. The mailed link is not limited.
CODE_FAILURES = RateLimit("failed code attempts per e-mail address", 20, timedelta(days=1))
FAILURES_PER_IP = RateLimit("failed sign-in attempts per IP address", 100, WINDOW)
MAILS_PER_EMAIL = RateLimit("sign-in mails per e-mail address", 5, WINDOW)
MAILS_PER_IP = RateLimit("sign-in mails per IP address", 100, WINDOW)


@contextmanager
def limit_failures(email_limit: RateLimit, email: str) -> Iterator[None]:
    """Count the block as a failed attempt unless it completes. Commits the transaction.

    The hits are committed before the block, so they survive its rollback and concurrent attempts
    cannot exceed the limit.
    """
    hits = ((FAILURES_PER_IP, request.remote_addr), (email_limit, email))
    for limit, subject in hits:
        limit.record_hit(subject)
    db.session.commit()
    yield
    for limit, subject in hits:
        limit.revert_hit(subject)


def limit_sign_in_mails(email: str) -> None:
    MAILS_PER_IP.record_hit(request.remote_addr)
    MAILS_PER_EMAIL.record_hit(email)
