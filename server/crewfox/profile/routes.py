from flask import Blueprint

from crewfox.api import operation
from crewfox.auth.models import User
from crewfox.auth.schemas import UserSchema
from crewfox.caller import get_current_user_id
from crewfox.extensions import db
from crewfox.profile import service
from crewfox.profile.schemas import UserPatch

blueprint = Blueprint("profile", __name__)


@blueprint.get("/me")
@operation()
def get_me() -> UserSchema:
    """Return the caller's account."""
    return UserSchema.model_validate(_load_current_user())


@blueprint.patch("/me")
@operation()
def update_me(json: UserPatch) -> UserSchema:
    """Change the caller's name or avatar."""
    user = _load_current_user()
    service.update_profile(user, json)
    return UserSchema.model_validate(user)


def _load_current_user() -> User:
    return db.session.get_one(User, get_current_user_id())
