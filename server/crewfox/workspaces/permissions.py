from collections.abc import Collection, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, or_, select

from crewfox.errors import ForbiddenError
from crewfox.extensions import db
from crewfox.models import select_id_parameter
from crewfox.workspaces.models import Membership, Role, Workspace

IS_IN_USER_IDS = Membership.user_id.in_(select_id_parameter("user_ids"))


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


def load_locked_membership(
    user_id: UUID, workspace_id: UUID, minimum_role: Role = Role.GUEST
) -> Membership:
    """Lock the workspace, which serializes changes of its roles, then call `load_membership`."""
    db.session.get(Workspace, workspace_id, with_for_update={"key_share": True})
    return load_membership(user_id, workspace_id, minimum_role)


def list_workspace_ids(user_id: UUID) -> Sequence[UUID]:
    """Return the ids in ascending order, which is the order for locking them."""
    return db.session.scalars(
        select(Membership.workspace_id)
        .where(Membership.user_id == user_id)
        .order_by(Membership.workspace_id)
    ).all()


def list_member_ids(workspace_id: UUID, minimum_role: Role = Role.GUEST) -> Sequence[UUID]:
    statement = _select_member_ids(minimum_role)
    return db.session.scalars(statement, {"workspace_id": workspace_id}).all()


def filter_member_ids(
    workspace_id: UUID, user_ids: Collection[UUID], minimum_role: Role = Role.GUEST
) -> Sequence[UUID]:
    statement = _select_member_ids(minimum_role).where(IS_IN_USER_IDS)
    parameters = {"workspace_id": workspace_id, "user_ids": list(user_ids)}
    return db.session.scalars(statement, parameters).all()


def build_role_condition(minimum_role: Role) -> ColumnElement[bool]:
    # With `in_`, SQLAlchemy would rewrite the statement's SQL at each execution.
    return or_(*(Membership.role == role for role in Role if role.is_at_least(minimum_role)))


@cache
def _select_member_ids(minimum_role: Role) -> Select[UUID]:
    return select(Membership.user_id).where(
        Membership.workspace_id == bindparam("workspace_id"), build_role_condition(minimum_role)
    )
