from uuid import uuid4

from werkzeug.security import generate_password_hash

from crewfox.auth.challenges import CHALLENGE_LIFETIME
from crewfox.auth.models import SignInChallenge
from crewfox.auth.tokens import hash_token
from crewfox.clock import get_current_time
from crewfox.extensions import db
from tests.support.factories import create_user

PASSWORD = "correct horse battery"
# One iteration keeps the tests fast. Verification reads the parameters from the hash.
PASSWORD_HASH = generate_password_hash(PASSWORD, "pbkdf2:sha256:1")


def create_user_with_password(**values):
    return create_user(password_hash=PASSWORD_HASH, **values)


def create_challenge(email):
    """Return the link token of a new sign-in challenge."""
    token = uuid4().hex
    db.session.add(
        SignInChallenge(
            email=email,
            token_hash=hash_token(token),
            code_hash=hash_token("123456"),
            expires_at=get_current_time() + CHALLENGE_LIFETIME,
        )
    )
    db.session.commit()
    return token
