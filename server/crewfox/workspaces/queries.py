from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import aliased

from crewfox.extensions import db
from crewfox.workspaces.models import Membership, Role, Workspace
from crewfox.workspaces.schemas import WorkspacePermissions, WorkspaceSchema


def list_workspaces(user_id: UUID, *conditions: ColumnElement[bool]) -> list[WorkspaceSchema]:
    counted = aliased(Membership)
    member_count = select(func.count()).where(counted.workspace_id == Workspace.id)
    rows = db.session.execute(
        select(Workspace, Membership.role, member_count.scalar_subquery())
        .join(Membership)
        .where(Membership.user_id == user_id, *conditions)
        .order_by(func.lower(Workspace.name), Workspace.id)
    )
    return [_serialize_workspace(*row) for row in rows]


def get_workspace(user_id: UUID, workspace_id: UUID) -> WorkspaceSchema:
    """Return a workspace of which `user_id` is known to be a member."""
    (workspace,) = list_workspaces(user_id, Workspace.id == workspace_id)
    return workspace


def _serialize_workspace(workspace: Workspace, role: Role, member_count: int) -> WorkspaceSchema:
    return WorkspaceSchema(
        id=workspace.id,
        name=workspace.name,
        owner_id=workspace.owner_id,
        time_zone=workspace.time_zone,
        sync_epoch=workspace.sync_epoch,
        role=role,
        permissions=WorkspacePermissions(
            can_manage_members=role.is_at_least(Role.ADMIN),
            can_manage_workspace=role.is_at_least(Role.ADMIN),
            can_delete_workspace=role.is_at_least(Role.OWNER),
            can_create_projects=role.is_at_least(Role.MEMBER),
            can_use_channels=role.is_at_least(Role.MEMBER),
            can_use_docs=role.is_at_least(Role.MEMBER),
        ),
        member_count=member_count,
        created_at=workspace.created_at,
    )
