from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from crewfox.auth.models import User
from crewfox.errors import UnauthorizedError
from crewfox.extensions import db
from crewfox.thread_pool import run_in_thread_pool


def hash_password(password: str) -> str:
    return run_in_thread_pool(generate_password_hash, password)


def verify_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # Takes as long as a comparison, so the response time does not reveal a missing account.
        hash_password(password)
        return False
    return run_in_thread_pool(check_password_hash, password_hash, password)


def authenticate_with_password(email: str, password: str) -> User:
    user = db.session.scalar(select(User).where(User.email == email))
    is_valid = verify_password(user.password_hash if user else None, password)
    if user is None or not is_valid:
        raise UnauthorizedError("email or password is incorrect.", code="invalid_credentials")
    return user
