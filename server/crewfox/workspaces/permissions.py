from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from crewfox.errors import ForbiddenError
from crewfox.extensions import db
from crewfox.workspaces.models import Membership, Role


def load_membership(
    user_id: UUID, workspace_id: UUID, minimum_role: Role = Role.GUEST
) -> Membership:
    """Return the user's membership, or raise `ForbiddenError` if it lacks `minimum_role`."""
    membership = db.session.get(Membership, (workspace_id, user_id))
    if membership is None:
        raise ForbiddenError(f"The caller is not a member of workspace {workspace_id}.")
    if not membership.role.is_at_least(minimum_role):
        raise ForbiddenError(
            f"The operation requires the role {minimum_role}; the caller has {membership.role}."
        )
    return membership


def list_member_ids(workspace_id: UUID, minimum_role: Role = Role.GUEST) -> Sequence[UUID]:
    roles = [role for role in Role if role.is_at_least(minimum_role)]
    return db.session.scalars(
        select(Membership.user_id).where(
            Membership.workspace_id == workspace_id, Membership.role.in_(roles)
        )
    ).all()
