from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from crewfox.api import operation
from crewfox.caller import get_current_user_id
from crewfox.fields import service
from crewfox.fields.models import FieldDef
from crewfox.fields.schemas import FieldCreate, FieldDefList, FieldPatch
from crewfox.projects.permissions import (
    ProjectResource,
    load_manageable_project,
    load_readable_project,
)
from crewfox.projects.schemas import ProjectQuery
from crewfox.schemas import MutationResult

blueprint = Blueprint("fields", __name__)


@blueprint.get("/fields")
@operation()
def list_fields(query: ProjectQuery) -> FieldDefList:
    """List a project's custom fields. Every task change set carries them too."""
    project = load_readable_project(get_current_user_id(), query.project_id)
    return FieldDefList(items=project.fields)


@blueprint.post("/fields")
@operation(status=HTTPStatus.CREATED)
def create_field(json: FieldCreate) -> MutationResult:
    """Append a custom field to a project."""
    project = load_manageable_project(get_current_user_id(), json.project_id)
    service.create_field(project, json)
    return MutationResult(revision=project.revision)


@blueprint.patch("/fields/<uuid:field_id>")
@operation()
def update_field(field_id: UUID, json: FieldPatch) -> MutationResult:
    """Change a field's name or options, or move it to the zero-based index `order`."""
    project = load_manageable_project(get_current_user_id(), ProjectResource(FieldDef, field_id))
    service.update_field(project, field_id, json)
    return MutationResult(revision=project.revision)


@blueprint.delete("/fields/<uuid:field_id>")
@operation()
def delete_field(field_id: UUID) -> MutationResult:
    """Delete a field and its value in every task."""
    project = load_manageable_project(get_current_user_id(), ProjectResource(FieldDef, field_id))
    service.delete_field(project, field_id)
    return MutationResult(revision=project.revision)
