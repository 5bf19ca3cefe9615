from flask import Blueprint

from crewfox.api import operation
from crewfox.caller import get_current_user_id
from crewfox.members import queries
from crewfox.members.schemas import MemberList
from crewfox.workspaces.permissions import load_membership
from crewfox.workspaces.schemas import WorkspaceQuery

blueprint = Blueprint("members", __name__)


@blueprint.get("/members")
@operation()
def list_members(query: WorkspaceQuery) -> MemberList:
    """List the members of a workspace who are visible to the caller."""
    viewer = load_membership(get_current_user_id(), query.workspace_id)
    return MemberList(items=queries.list_members(viewer))
