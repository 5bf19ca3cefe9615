from pydantic import MISSING
from sqlalchemy import select

from crewfox.auth.models import User
from crewfox.extensions import db
from crewfox.profile.schemas import UserPatch
from crewfox.realtime.publishing import notify_list_changed
from crewfox.workspaces.models import Membership
from crewfox.workspaces.permissions import list_member_ids


def update_profile(user: User, patch: UserPatch) -> None:
    if patch.display_name is not MISSING:
        user.display_name = patch.display_name

    notify_list_changed("me", [user.id])
    workspace_ids = select(Membership.workspace_id).where(Membership.user_id == user.id)
    for workspace_id in db.session.scalars(workspace_ids):
        notify_list_changed("members", list_member_ids(workspace_id), workspace_id)
