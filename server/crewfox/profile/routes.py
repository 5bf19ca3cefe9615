from flask import Blueprint

from crewfox.api import operation
from crewfox.auth import passwords
from crewfox.auth.schemas import PasswordChange, UserSchema
from crewfox.auth.tokens import load_current_user
from crewfox.caller import get_caller
from crewfox.profile import service
from crewfox.profile.schemas import UserPatch

blueprint = Blueprint("profile", __name__)


@blueprint.get("/me")
@operation()
def get_me() -> UserSchema:
    """Return the caller's account."""
    return UserSchema.model_validate(load_current_user())


@blueprint.patch("/me")
@operation()
def update_me(json: UserPatch) -> UserSchema:
    """Change the caller's display name."""
    user = load_current_user()
    service.update_profile(user, json)
    return UserSchema.model_validate(user)


@blueprint.put("/me/password")
@operation()
def change_password(json: PasswordChange) -> UserSchema:
    """Set the caller's password and sign out their other devices."""
    user = load_current_user()
    passwords.change_password(user, get_caller().token_id, json)
    return UserSchema.model_validate(user)


@blueprint.delete("/me")
@operation()
def delete_me() -> None:
    """Delete the caller's account, and the workspaces in which they are the only member."""
    service.delete_account(load_current_user())
