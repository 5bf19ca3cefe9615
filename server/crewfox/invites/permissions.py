from uuid import UUID

from crewfox.auth.models import User
from crewfox.errors import ForbiddenError, NotFoundError
from crewfox.extensions import db
from crewfox.invites.models import Invite
from crewfox.workspaces.models import Role
from crewfox.workspaces.permissions import load_membership


def load_received_invite(user_id: UUID, invite_id: UUID) -> Invite:
    """Lock and return an invite to the user's own address."""
    invite = _lock_invite(invite_id)
    if invite.email != db.session.get_one(User, user_id).email:
        raise ForbiddenError(
            f"Invite {invite_id} is for another e-mail address.", code="invite_for_other_email"
        )
    return invite


def load_manageable_invite(user_id: UUID, invite_id: UUID) -> Invite:
    """Lock and return an invite of a workspace that the user administers."""
    invite = _lock_invite(invite_id)
    load_membership(user_id, invite.workspace_id, Role.ADMIN)
    return invite


def _lock_invite(invite_id: UUID) -> Invite:
    invite = db.session.get(Invite, invite_id, with_for_update={"of": Invite})
    if invite is None:
        raise NotFoundError(f"Invite {invite_id} does not exist.", code="invite_not_found")
    return invite
