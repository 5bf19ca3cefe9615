from collections.abc import Sequence
from uuid import UUID

from pydantic import MISSING

from crewfox import signals
from crewfox.extensions import db
from crewfox.realtime.publishing import notify_list_changed
from crewfox.workspaces.models import Membership, Role, Workspace
from crewfox.workspaces.permissions import list_member_ids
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
    notify_list_changed("workspaces", list_member_ids(workspace.id))


def add_member(
    workspace_id: UUID, user_id: UUID, role: Role, project_ids: Sequence[UUID] = ()
) -> None:
    db.session.add(Membership(workspace_id=workspace_id, user_id=user_id, role=role))
    db.session.flush()
    signals.member_joined.send(workspace_id, user_id=user_id, role=role, project_ids=project_ids)
    _notify_membership_changed(workspace_id, user_id)


def _notify_membership_changed(workspace_id: UUID, user_id: UUID) -> None:
    member_ids = list_member_ids(workspace_id)
    notify_list_changed("workspaces", [*member_ids, user_id])
    notify_list_changed("members", member_ids, workspace_id)
