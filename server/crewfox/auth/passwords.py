import unicodedata
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from crewfox.auth.models import SessionToken, SignInMethod, User
from crewfox.auth.rate_limits import PASSWORD_FAILURES, limit_failures
from crewfox.auth.schemas import PasswordChange
from crewfox.auth.tokens import revoke_tokens
from crewfox.clock import get_current_time
from crewfox.errors import UnauthorizedError, ValidationFailedError
from crewfox.extensions import db
from crewfox.thread_pool import run_in_thread_pool

RESET_PERIOD = timedelta(minutes=10)


def hash_password(password: str) -> str:
    return run_in_thread_pool(generate_password_hash, _normalize_password(password))


def verify_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # Takes as long as a comparison, so the response time does not reveal a missing account.
        hash_password(password)
        return False
    return run_in_thread_pool(check_password_hash, password_hash, _normalize_password(password))


def authenticate_with_password(email: str, password: str) -> User:
    user = db.session.scalar(select(User).where(User.email == email))
    with limit_failures(PASSWORD_FAILURES, email):
        is_valid = verify_password(user.password_hash if user else None, password)
        if user is None or not is_valid:
            raise UnauthorizedError("email or password is incorrect.", code="invalid_credentials")
    return user


def change_password(user: User, token_id: UUID, change: PasswordChange) -> None:
    """Set the password of `user`, and revoke every token but `token_id`."""
    if user.has_password and not _is_recent_email_sign_in(token_id):
        _verify_current_password(user, change.current_password)
    user.password_hash = hash_password(change.new_password)
    revoke_tokens(SessionToken.user_id == user.id, SessionToken.id != token_id)


def _normalize_password(password: str) -> str:
    """An accented letter is one code point or two, depending on the keyboard."""
    return unicodedata.normalize("NFC", password)


def _is_recent_email_sign_in(token_id: UUID) -> bool:
    token = db.session.get(SessionToken, token_id)
    return (
        token is not None
        and token.sign_in_method is SignInMethod.EMAIL
        and get_current_time() - token.created_at <= RESET_PERIOD
    )


def _verify_current_password(user: User, password: str | None) -> None:
    # These errors have status 422, because a client treats 401 as an expired session.
    if password is None:
        raise ValidationFailedError.for_field(
            "currentPassword",
            "is required, because the token is not from a recent e-mail sign-in",
            code="current_password_required",
        )
    with limit_failures(PASSWORD_FAILURES, user.email):
        if not verify_password(user.password_hash, password):
            raise ValidationFailedError.for_field(
                "currentPassword", "is incorrect", code="current_password_incorrect"
            )
