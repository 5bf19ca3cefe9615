from collections.abc import Sequence
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import delete

from crewfox import signals
from crewfox.errors import ForbiddenError, ValidationFailedError
from crewfox.extensions import db
from crewfox.realtime.publishing import notify_list_changed
from crewfox.scope_deletion import delete_workspace_scopes
from crewfox.workspaces.events import notify_workspace_changed, notify_workspace_members
from crewfox.workspaces.models import Membership, Role, Workspace
from crewfox.workspaces.permissions import list_member_ids, list_workspace_ids
from crewfox.workspaces.schemas import WorkspacePatch


def create_workspace(owner_id: UUID, name: str, time_zone: str) -> Workspace:
    workspace = Workspace(name=name, owner_id=owner_id, time_zone=time_zone)
    db.session.add(Membership(workspace=workspace, user_id=owner_id, role=Role.OWNER))
    db.session.flush()
    signals.workspace_created.send(workspace.id, owner_id=owner_id)
    notify_list_changed("workspaces", [owner_id])
    return workspace


def update_workspace(workspace: Workspace, patch: WorkspacePatch) -> None:
    if patch.name is not MISSING:
        workspace.name = patch.name
    if patch.time_zone is not MISSING:
        workspace.time_zone = patch.time_zone
    notify_workspace_changed(workspace.id)


def delete_workspace(workspace_id: UUID) -> None:
    notify_list_changed("workspaces", list_member_ids(workspace_id))
    signals.workspace_deleted.send(workspace_id)
    delete_workspace_scopes(workspace_id)
    db.session.execute(delete(Workspace).where(Workspace.id == workspace_id))


def transfer_workspace(owner: Membership, new_owner_id: UUID) -> None:
    """Make `new_owner_id` the owner and `owner` an admin. The caller holds the workspace's lock."""
    new_owner = db.session.get(Membership, (owner.workspace_id, new_owner_id))
    if new_owner is None or new_owner.role not in (Role.ADMIN, Role.MEMBER):
        raise ValidationFailedError.for_field(
            "userId", "must have the role admin or member", code="invalid_new_owner"
        )
    owner.workspace.owner_id = new_owner_id
    # This changes no access, and `change_role` refreshes the lists that show roles.
    owner.role = Role.ADMIN
    change_role(new_owner, Role.OWNER)


def add_member(
    workspace_id: UUID, user_id: UUID, role: Role, project_ids: Sequence[UUID] = ()
) -> None:
    db.session.add(Membership(workspace_id=workspace_id, user_id=user_id, role=role))
    db.session.flush()
    signals.member_joined.send(workspace_id, user_id=user_id, role=role, project_ids=project_ids)
    _notify_membership_changed(workspace_id)


def change_role(membership: Membership, role: Role) -> None:
    """The caller holds the workspace's lock."""
    membership.role = role
    _publish_access_change(membership, role)
    # Each doc space carries permissions that depend on the role.
    notify_list_changed("docSpaces", [membership.user_id], membership.workspace_id)


def remove_member(membership: Membership) -> None:
    """The caller holds the workspace's lock."""
    if membership.role is Role.OWNER:
        raise ForbiddenError(
            "The owner must transfer the workspace before leaving it.", code="owner_cannot_leave"
        )
    db.session.delete(membership)
    _publish_access_change(membership, None)
    notify_list_changed("workspaces", [membership.user_id])


def notify_profile_changed(user_id: UUID) -> None:
    """Tell the devices that show the user's name or avatar to refetch it."""
    notify_list_changed("me", [user_id])
    for workspace_id in list_workspace_ids(user_id):
        notify_workspace_members(workspace_id, "members")


def _publish_access_change(membership: Membership, role: Role | None) -> None:
    db.session.flush()
    signals.member_access_changed.send(
        membership.workspace_id, user_id=membership.user_id, role=role
    )
    _notify_membership_changed(membership.workspace_id)


def _notify_membership_changed(workspace_id: UUID) -> None:
    notify_workspace_changed(workspace_id)
    notify_workspace_members(workspace_id, "members")
