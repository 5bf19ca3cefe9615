from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from crewfox.api import operation
from crewfox.caller import get_current_user_id
from crewfox.projects import members, queries, service
from crewfox.projects.permissions import load_manageable_project, load_readable_project
from crewfox.projects.schemas import (
    ProjectCreate,
    ProjectList,
    ProjectMembersCreate,
    ProjectPatch,
    ProjectSchema,
)
from crewfox.workspaces.models import Role
from crewfox.workspaces.permissions import load_membership
from crewfox.workspaces.schemas import WorkspaceQuery

blueprint = Blueprint("projects", __name__)


@blueprint.get("/projects")
@operation()
def list_projects(query: WorkspaceQuery) -> ProjectList:
    """List the projects that the caller may read, archived ones included."""
    viewer = load_membership(get_current_user_id(), query.workspace_id)
    return queries.list_projects(viewer)


@blueprint.post("/projects")
@operation(status=HTTPStatus.CREATED)
def create_project(json: ProjectCreate) -> ProjectSchema:
    """Create a project with the default statuses and a conversation."""
    creator = load_membership(get_current_user_id(), json.workspace_id, Role.MEMBER)
    project = service.create_project(json, creator.user_id)
    return queries.serialize_project(project, creator.user_id)


@blueprint.get("/projects/<uuid:project_id>")
@operation()
def get_project(project_id: UUID) -> ProjectSchema:
    """Return one project."""
    user_id = get_current_user_id()
    return queries.serialize_project(load_readable_project(user_id, project_id), user_id)


@blueprint.patch("/projects/<uuid:project_id>")
@operation()
def update_project(project_id: UUID, json: ProjectPatch) -> ProjectSchema:
    """Change a project's settings. An archived project accepts only `archived`."""
    user_id = get_current_user_id()
    project = load_manageable_project(user_id, project_id, allow_archived=True)
    service.update_project(project, json, user_id)
    return queries.serialize_project(project, user_id)


@blueprint.delete("/projects/<uuid:project_id>")
@operation()
def delete_project(project_id: UUID) -> None:
    """Permanently delete a project with its tasks and conversation."""
    project = load_manageable_project(get_current_user_id(), project_id, allow_archived=True)
    service.delete_project(project)


@blueprint.post("/projects/<uuid:project_id>/members")
@operation()
def add_project_members(project_id: UUID, json: ProjectMembersCreate) -> None:
    """Add workspace members or guests to a project."""
    project = load_manageable_project(get_current_user_id(), project_id)
    members.add_project_members(project, json.user_ids)


@blueprint.delete("/projects/<uuid:project_id>/members/<uuid:user_id>")
@operation()
def remove_project_member(project_id: UUID, user_id: UUID) -> None:
    """Remove a user from a project and from the assignees of its tasks."""
    project = load_manageable_project(get_current_user_id(), project_id, allow_archived=True)
    members.remove_project_member(project, user_id)
