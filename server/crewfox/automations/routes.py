from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from crewfox.api import operation
from crewfox.automations import queries, service
from crewfox.automations.models import Automation
from crewfox.automations.schemas import (
    AutomationCreate,
    AutomationList,
    AutomationPatch,
    AutomationSchema,
)
from crewfox.caller import get_current_user_id
from crewfox.projects.permissions import (
    ProjectResource,
    load_manageable_project,
    load_readable_project,
)
from crewfox.projects.schemas import ProjectQuery

blueprint = Blueprint("automations", __name__)


@blueprint.get("/automations")
@operation()
def list_automations(query: ProjectQuery) -> AutomationList:
    """List a project's automations in the order in which they run."""
    project = load_readable_project(get_current_user_id(), query.project_id)
    return AutomationList(items=queries.list_automations(project.id))


@blueprint.post("/automations")
@operation(status=HTTPStatus.CREATED)
def create_automation(json: AutomationCreate) -> AutomationSchema:
    """Create an automation."""
    project = load_manageable_project(get_current_user_id(), json.project_id)
    return AutomationSchema.model_validate(service.create_automation(project, json))


@blueprint.patch("/automations/<uuid:automation_id>")
@operation()
def update_automation(automation_id: UUID, json: AutomationPatch) -> AutomationSchema:
    """Change, enable or disable an automation. Changing or enabling it clears its error."""
    project_id = ProjectResource(Automation, automation_id)
    project = load_manageable_project(get_current_user_id(), project_id)
    return AutomationSchema.model_validate(service.update_automation(project, automation_id, json))


@blueprint.delete("/automations/<uuid:automation_id>")
@operation()
def delete_automation(automation_id: UUID) -> None:
    """Delete an automation."""
    project_id = ProjectResource(Automation, automation_id)
    project = load_manageable_project(get_current_user_id(), project_id)
    service.delete_automation(project, automation_id)
