from urllib.parse import urlencode

from flask import Blueprint, Response, request

from crewfox.api import operation
from crewfox.auth import challenges
from crewfox.auth.models import SessionToken, SignInMethod
from crewfox.auth.passwords import authenticate_with_password
from crewfox.auth.schemas import (
    AuthResult,
    MagicLinkRequest,
    PasswordSignIn,
    SignInVerification,
    UserSchema,
)
from crewfox.auth.tokens import issue_token, revoke_tokens
from crewfox.caller import allow_anonymous, get_caller
from crewfox.errors import ValidationFailedError
from crewfox.landing_pages import render_landing_page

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


@blueprint.post("/auth/magic")
@operation(is_public=True)
def request_magic_link(json: MagicLinkRequest) -> None:
    """Mail a sign-in link and code, whether or not the address has an account."""
    challenges.send_challenge(json.email)


@blueprint.post("/auth/verify")
@operation(is_public=True)
def verify_sign_in(json: SignInVerification) -> AuthResult:
    """Exchange a mailed link token or code for a Bearer token, creating the account if needed."""
    if json.token:
        user = challenges.authenticate_with_link(json.token)
    elif json.email and json.code:
        user = challenges.authenticate_with_code(json.email, json.code)
    else:
        raise ValidationFailedError("The body must hold either token, or email and code.")
    token = issue_token(user.id, SignInMethod.EMAIL)
    return AuthResult(token=token, user=UserSchema.model_validate(user))


@blueprint.get("/sign-in")
@allow_anonymous
def show_sign_in_page() -> Response:
    """Pass the token to the app without consuming it, since mail scanners request links too."""
    return render_landing_page(
        heading="Sign in to Crewfox",
        hint="Using Crewfox on another device? Enter the code from the e-mail there instead.",
        app_path="sign-in?" + urlencode({"token": request.args.get("token", "")}),
        is_redirect=True,
    )
