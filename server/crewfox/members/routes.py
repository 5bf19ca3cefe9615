from uuid import UUID

from flask import Blueprint

from crewfox.api import operation
from crewfox.caller import get_current_user_id
from crewfox.members import queries
from crewfox.members.permissions import load_manageable_membership
from crewfox.members.schemas import MemberList, MemberPatch, MemberRemovalImpact
from crewfox.workspaces import service
from crewfox.workspaces.permissions import load_membership
from crewfox.workspaces.schemas import WorkspaceQuery

blueprint = Blueprint("members", __name__)


@blueprint.get("/members")
@operation()
def list_members(query: WorkspaceQuery) -> MemberList:
    """List the members of a workspace who are visible to the caller."""
    viewer = load_membership(get_current_user_id(), query.workspace_id)
    return queries.list_members(viewer)


@blueprint.patch("/workspaces/<uuid:workspace_id>/members/<uuid:user_id>")
@operation()
def update_member(workspace_id: UUID, user_id: UUID, json: MemberPatch) -> None:
    """Change a member's role."""
    membership = load_manageable_membership(get_current_user_id(), workspace_id, user_id)
    service.change_role(membership, json.role)


@blueprint.get("/workspaces/<uuid:workspace_id>/members/<uuid:user_id>/removal-impact")
@operation()
def get_member_removal_impact(workspace_id: UUID, user_id: UUID) -> MemberRemovalImpact:
    """Count the open tasks that would lose the member as an assignee."""
    membership = load_manageable_membership(get_current_user_id(), workspace_id, user_id)
    return MemberRemovalImpact(open_task_count=queries.count_open_tasks(membership))


@blueprint.delete("/workspaces/<uuid:workspace_id>/members/<uuid:user_id>")
@operation()
def remove_member(workspace_id: UUID, user_id: UUID) -> None:
    """Remove a member, with their assignments."""
    service.remove_member(load_manageable_membership(get_current_user_id(), workspace_id, user_id))
