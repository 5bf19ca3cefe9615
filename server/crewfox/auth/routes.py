from flask import Blueprint

from crewfox.api import operation
from crewfox.auth.models import SessionToken
from crewfox.auth.passwords import authenticate_with_password
from crewfox.auth.schemas import AuthResult, PasswordSignIn, UserSchema
from crewfox.auth.tokens import issue_token, revoke_tokens
from crewfox.caller import get_caller

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/password")
@operation(is_public=True)
def sign_in_with_password(json: PasswordSignIn) -> AuthResult:
    """Exchange an e-mail address and a password for a Bearer token."""
    user = authenticate_with_password(json.email, json.password)
    return AuthResult(token=issue_token(user.id), user=UserSchema.model_validate(user))


@blueprint.post("/auth/signout")
@operation()
def sign_out() -> None:
    """Revoke the caller's token and close its sockets."""
    revoke_tokens(SessionToken.id == get_caller().token_id)
