from crewfox.auth.models import User
from crewfox.auth.passwords import hash_password
from crewfox.auth.schemas import AuthResult, UserSchema
from crewfox.auth.tokens import issue_token
from crewfox.extensions import db


def create_account(email: str, display_name: str, password: str | None) -> AuthResult:
    """Create and sign in a user, skipping the verification of `email`."""
    password_hash = hash_password(password) if password else None
    user = User(email=email, display_name=display_name, password_hash=password_hash)
    db.session.add(user)
    db.session.flush()
    return AuthResult(token=issue_token(user.id), user=UserSchema.model_validate(user))
