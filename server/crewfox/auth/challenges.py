"""Sign-in by a mailed link or code, which also serves sign-up and password reset."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from crewfox.auth.models import SignInChallenge, User
from crewfox.auth.rate_limits import CODE_FAILURES, limit_failures, limit_sign_in_mails
from crewfox.auth.schemas import CODE_LENGTH
from crewfox.auth.tokens import hash_token
from crewfox.clock import get_current_time
from crewfox.config import build_public_url
from crewfox.errors import UnauthorizedError
from crewfox.extensions import db
from crewfox.jobs import register_job
from crewfox.mail.service import MailContent, MailLink, enqueue_mail

CHALLENGE_LIFETIME_MINUTES = 10
CHALLENGE_LIFETIME = timedelta(minutes=CHALLENGE_LIFETIME_MINUTES)
MAX_CODE_ATTEMPTS = 5


def send_challenge(email: str) -> None:
    """Mail a link and a code to `email`, replacing any earlier ones."""
    # The counter's row lock also serializes concurrent requests for one address.
    limit_sign_in_mails(email)
    token = secrets.token_urlsafe()
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    delete_challenge(email)
    db.session.add(
        SignInChallenge(
            email=email,
            token_hash=hash_token(token),
            code_hash=hash_token(code),
            expires_at=get_current_time() + CHALLENGE_LIFETIME,
        )
    )
    enqueue_mail(email, _build_mail_content(token, code), CHALLENGE_LIFETIME)


def authenticate_with_link(token: str) -> User:
    email = db.session.scalar(
        delete(SignInChallenge)
        .where(
            SignInChallenge.token_hash == hash_token(token),
            SignInChallenge.expires_at > get_current_time(),
        )
        .returning(SignInChallenge.email)
    )
    if email is None:
        raise UnauthorizedError("token is unknown, used or expired.", code="invalid_link")
    return _get_or_create_user(email)


def authenticate_with_code(email: str, code: str) -> User:
    with limit_failures(CODE_FAILURES, email):
        challenge = db.session.get(SignInChallenge, email, with_for_update=True)
        if (
            challenge is None
            or challenge.expires_at <= get_current_time()
            or challenge.failed_attempt_count >= MAX_CODE_ATTEMPTS
        ):
            raise UnauthorizedError(
                f"email has no valid code. A code works once, for {CHALLENGE_LIFETIME_MINUTES} "
                f"minutes and {MAX_CODE_ATTEMPTS} attempts.",
                code="code_expired",
            )
        if not secrets.compare_digest(challenge.code_hash, hash_token(code)):
            challenge.failed_attempt_count += 1
            # The error would roll the attempt back.
            db.session.commit()
            raise UnauthorizedError("code is incorrect.", code="invalid_code")
    db.session.delete(challenge)
    return _get_or_create_user(email)


def delete_challenge(email: str) -> None:
    db.session.execute(delete(SignInChallenge).where(SignInChallenge.email == email))


@register_job(interval=timedelta(hours=1))
def delete_expired_challenges() -> None:
    db.session.execute(
        delete(SignInChallenge).where(SignInChallenge.expires_at <= get_current_time())
    )


def _get_or_create_user(email: str) -> User:
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return db.session.scalars(select(User).where(User.email == email)).one()


def _build_mail_content(token: str, code: str) -> MailContent:
    return MailContent(
        subject=f"{code} is your Crewfox code",
        heading="Sign in to Crewfox",
        paragraphs=[
            "Enter this code in the app, or open the link on the device where you use Crewfox. "
            f"Either works once, for {CHALLENGE_LIFETIME_MINUTES} minutes."
        ],
        code=code,
        links=[MailLink("Sign in", build_public_url(f"/sign-in?token={token}"))],
        footer="If you didn't ask to sign in, you can ignore this e-mail.",
    )
