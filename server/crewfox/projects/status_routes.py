from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from crewfox.api import operation
from crewfox.caller import get_current_user_id
from crewfox.projects import statuses
from crewfox.projects.models import Status
from crewfox.projects.permissions import ProjectResource, load_manageable_project
from crewfox.projects.schemas import StatusCreate, StatusDeleteQuery, StatusPatch
from crewfox.schemas import MutationResult

blueprint = Blueprint("statuses", __name__)


@blueprint.post("/statuses")
@operation(status=HTTPStatus.CREATED)
def create_status(json: StatusCreate) -> MutationResult:
    """Insert a status before the project's last status."""
    project = load_manageable_project(get_current_user_id(), json.project_id)
    statuses.create_status(project, json.name, json.color)
    return MutationResult(revision=project.revision)


@blueprint.patch("/statuses/<uuid:status_id>")
@operation()
def update_status(status_id: UUID, json: StatusPatch) -> MutationResult:
    """Change a status's name or color, or move it to the zero-based index `order`."""
    project = load_manageable_project(get_current_user_id(), ProjectResource(Status, status_id))
    statuses.update_status(project, status_id, json)
    return MutationResult(revision=project.revision)


@blueprint.delete("/statuses/<uuid:status_id>")
@operation()
def delete_status(status_id: UUID, query: StatusDeleteQuery) -> MutationResult:
    """Delete a status, and move its tasks to the end of the target status."""
    project = load_manageable_project(get_current_user_id(), ProjectResource(Status, status_id))
    statuses.delete_status(project, status_id, query.target_status_id)
    return MutationResult(revision=project.revision)
