"""Factories for projects and their content. Each one commits."""

from crewfox.automations import service as automation_service
from crewfox.automations.schemas import AutomationCreate
from crewfox.extensions import db
from crewfox.fields import service as field_service
from crewfox.fields.schemas import FieldCreate
from crewfox.projects import service as project_service
from crewfox.projects.members import add_project_members
from crewfox.projects.schemas import ProjectCreate
from crewfox.tasks import service as task_service
from crewfox.tasks.schemas import TaskCreate


def create_project(workspace, creator=None, members=(), **values):
    project = project_service.create_project(
        ProjectCreate(**{"workspace_id": workspace.id, "name": "Launch"} | values),
        creator.id if creator else workspace.owner_id,
    )
    add_project_members(project, [user.id for user in members])
    db.session.commit()
    return project


def create_task(project, creator=None, **values):
    task = task_service.create_task(
        project,
        TaskCreate(**{"project_id": project.id, "title": "Write the brief"} | values),
        creator.id if creator else project.created_by,
    )
    db.session.commit()
    return task


def create_field(project, field_type="number", name="Estimate", options=()):
    field = field_service.create_field(
        project, FieldCreate(project_id=project.id, name=name, type=field_type, options=options)
    )
    db.session.commit()
    return field


def create_automation(project, **values):
    defaults = {
        "project_id": project.id,
        "trigger": {"type": "task_created"},
        "action": {"type": "set_field", "fieldId": "description", "value": "Automated"},
    }
    automation = automation_service.create_automation(
        project, AutomationCreate(**defaults | values)
    )
    db.session.commit()
    return automation
