from uuid import UUID

from crewfox.conversations.models import Conversation
from crewfox.extensions import db
from crewfox.projects import events, signals
from crewfox.projects.members import insert_project_members
from crewfox.projects.models import Project, ProjectMember, Status, StatusColor
from crewfox.projects.permissions import list_project_reader_ids, require_active_project
from crewfox.projects.schemas import ProjectCreate, ProjectPatch
from crewfox.revisions import lock_scope
from crewfox.scope_deletion import delete_scopes

DEFAULT_STATUS_COLORS = {
    "To do": StatusColor.BLUE,
    "Doing": StatusColor.YELLOW,
    "Done": StatusColor.GREEN,
}


def create_project(values: ProjectCreate, creator_id: UUID) -> Project:
    statuses = [
        Status(name=name, color=color, order=order)
        for order, (name, color) in enumerate(DEFAULT_STATUS_COLORS.items())
    ]
    project = Project(**dict(values), created_by=creator_id, statuses=statuses)
    db.session.add(project)
    db.session.flush()
    db.session.add(ProjectMember(project_id=project.id, user_id=creator_id))
    db.session.flush()
    signals.project_created.send(project)
    events.notify_project_changed(project)
    return project


def update_project(project: Project, patch: ProjectPatch, user_id: UUID) -> None:
    lock_scope(project)
    values = patch.model_dump(by_alias=False)
    if values.keys() != {"archived"}:
        require_active_project(project)
    if patch.is_private is True and user_id == project.created_by:
        # A creator who is no longer a member would otherwise revoke their own access.
        insert_project_members(project, [user_id])
    previous_reader_ids = list_project_reader_ids(project.id) if patch.is_private is True else []
    for attribute_name, value in values.items():
        setattr(project, attribute_name, value)
    events.publish_revoked_access(project, previous_reader_ids)
    events.notify_project_changed(project)
    if "archived" in values:
        events.notify_project_readers(project, "myTasks")


def delete_project(project: Project) -> None:
    lock_scope(project)
    events.notify_access_revoked(project, list_project_reader_ids(project.id))
    delete_scopes(Project, Project.id == project.id)
    delete_scopes(Conversation, Conversation.project_id == project.id)
