from uuid import UUID

from crewfox.errors import ForbiddenError, NotFoundError
from crewfox.extensions import db
from crewfox.workspaces.models import Membership, Role
from crewfox.workspaces.permissions import load_locked_membership


def load_manageable_membership(manager_id: UUID, workspace_id: UUID, user_id: UUID) -> Membership:
    """Lock the workspace, and return the membership of `user_id` if `manager_id` may change it."""
    load_locked_membership(manager_id, workspace_id, Role.ADMIN)
    membership = db.session.get(Membership, (workspace_id, user_id))
    if membership is None:
        raise NotFoundError(
            f"User {user_id} is not a member of workspace {workspace_id}.", code="member_not_found"
        )
    if membership.role is Role.OWNER:
        raise ForbiddenError("Only a transfer of ownership changes the owner's membership.")
    return membership
