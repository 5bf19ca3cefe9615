"""Bearer tokens. Only their hashes are stored."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from flask import current_app, g, request
from sqlalchemy import ColumnElement, bindparam, delete, select, update

from crewfox.auth.models import SessionToken, SignInMethod, User
from crewfox.caller import Caller, anonymous_views, get_current_user_id
from crewfox.clock import get_current_time
from crewfox.errors import UnauthorizedError
from crewfox.extensions import db
from crewfox.jobs import register_job
from crewfox.realtime.publishing import notify_token_revoked

TOKEN_IDLE_LIFETIME = timedelta(days=90)
# `last_used_at` is written at most this often, so that most reads cause no write.
LAST_USE_RESOLUTION = timedelta(hours=1)

SELECT_TOKEN = select(SessionToken.id, SessionToken.user_id, SessionToken.last_used_at).where(
    SessionToken.token_hash == bindparam("token_hash")
)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(user_id: UUID, sign_in_method: SignInMethod = SignInMethod.PASSWORD) -> str:
    token = secrets.token_urlsafe()
    db.session.add(
        SessionToken(user_id=user_id, token_hash=hash_token(token), sign_in_method=sign_in_method)
    )
    return token


def revoke_tokens(*conditions: ColumnElement[bool]) -> None:
    """Delete the tokens that match `conditions`, and close their sockets."""
    statement = delete(SessionToken).where(*conditions).returning(SessionToken.id)
    for token_id in db.session.scalars(statement):
        notify_token_revoked(token_id)


def authenticate_request() -> None:
    """Set the caller from the Authorization header, unless the view allows anonymous callers."""
    # Flask answers an unknown route and an OPTIONS request without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if current_app.view_functions[request.endpoint] in anonymous_views:
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError("The Authorization header must hold a Bearer token.")
    g.caller = _load_caller(authorization.token)


def load_current_user() -> User:
    return db.session.get_one(User, get_current_user_id())


def _load_caller(token: str) -> Caller:
    now = get_current_time()
    # Outside the session, so that an upload or a socket does not hold a pooled connection.
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        row = connection.execute(SELECT_TOKEN, {"token_hash": hash_token(token)}).first()
        if row is None or now - row.last_used_at > TOKEN_IDLE_LIFETIME:
            raise UnauthorizedError("The Bearer token is unknown or expired.")
        if now - row.last_used_at > LAST_USE_RESOLUTION:
            connection.execute(
                update(SessionToken).where(SessionToken.id == row.id).values(last_used_at=now)
            )
    return Caller(user_id=row.user_id, token_id=row.id)


@register_job(interval=timedelta(hours=1))
def revoke_expired_tokens() -> None:
    revoke_tokens(SessionToken.last_used_at < get_current_time() - TOKEN_IDLE_LIFETIME)
