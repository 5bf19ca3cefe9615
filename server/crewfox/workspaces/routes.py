from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from crewfox.api import operation
from crewfox.caller import get_current_user_id
from crewfox.workspaces import queries, service
from crewfox.workspaces.models import Role
from crewfox.workspaces.permissions import load_locked_membership, load_membership
from crewfox.workspaces.schemas import (
    TimeZone,
    TimeZoneList,
    WorkspaceCreate,
    WorkspaceList,
    WorkspacePatch,
    WorkspaceSchema,
    WorkspaceTransfer,
)
from crewfox.workspaces.time_zones import get_country_names_by_time_zone

blueprint = Blueprint("workspaces", __name__)


@blueprint.get("/workspaces")
@operation()
def list_workspaces() -> WorkspaceList:
    """List the caller's workspaces."""
    return WorkspaceList(items=queries.list_workspaces(get_current_user_id()))


@blueprint.post("/workspaces")
@operation(status=HTTPStatus.CREATED)
def create_workspace(json: WorkspaceCreate) -> WorkspaceSchema:
    """Create a workspace that the caller owns."""
    user_id = get_current_user_id()
    workspace = service.create_workspace(user_id, json.name, json.time_zone)
    return queries.get_workspace(user_id, workspace.id)


@blueprint.patch("/workspaces/<uuid:workspace_id>")
@operation()
def update_workspace(workspace_id: UUID, json: WorkspacePatch) -> WorkspaceSchema:
    """Change a workspace's name or time zone."""
    membership = load_membership(get_current_user_id(), workspace_id, Role.ADMIN)
    service.update_workspace(membership.workspace, json)
    return queries.get_workspace(membership.user_id, workspace_id)


@blueprint.delete("/workspaces/<uuid:workspace_id>")
@operation()
def delete_workspace(workspace_id: UUID) -> None:
    """Delete a workspace with all of its content."""
    load_locked_membership(get_current_user_id(), workspace_id, Role.OWNER)
    service.delete_workspace(workspace_id)


@blueprint.post("/workspaces/<uuid:workspace_id>/transfer")
@operation()
def transfer_workspace(workspace_id: UUID, json: WorkspaceTransfer) -> WorkspaceSchema:
    """Make another member the owner. The caller becomes an admin."""
    membership = load_locked_membership(get_current_user_id(), workspace_id, Role.OWNER)
    service.transfer_workspace(membership, json.user_id)
    return queries.get_workspace(membership.user_id, workspace_id)


@blueprint.post("/workspaces/<uuid:workspace_id>/leave")
@operation()
def leave_workspace(workspace_id: UUID) -> None:
    """End the caller's membership."""
    service.remove_member(load_locked_membership(get_current_user_id(), workspace_id))


@blueprint.get("/time-zones")
@operation()
def list_time_zones() -> TimeZoneList:
    """List the time zones to offer for a workspace."""
    return TimeZoneList(
        items=[
            TimeZone(name=name, country_name=country_name)
            for name, country_name in get_country_names_by_time_zone().items()
        ]
    )
