from uuid import UUID

from pydantic import MISSING
from sqlalchemy import bindparam, select
from sqlalchemy.orm.attributes import set_committed_value

from crewfox.errors import ValidationFailedError
from crewfox.extensions import db
from crewfox.projects import signals
from crewfox.projects.events import notify_project_readers
from crewfox.projects.models import Project, Status, StatusColor
from crewfox.projects.named_items import move_item, renumber_items, require_unique_names
from crewfox.projects.revisions import increment_project_revision
from crewfox.projects.schemas import StatusPatch

# The last status means completed, so a project with one status could hold no open task.
MIN_STATUS_COUNT = 2
MAX_STATUS_COUNT = 30

_SELECT_STATUSES = (
    select(Status).filter_by(project_id=bindparam("project_id")).order_by(Status.order)
)


def preload_statuses(project: Project) -> None:
    """Load `project.statuses` in half the CPU time of a lazy load, to release the lock sooner."""
    statuses = db.session.scalars(_SELECT_STATUSES, {"project_id": project.id}).all()
    set_committed_value(project, "statuses", statuses)


def get_status(project: Project, status_id: UUID | str) -> Status:
    """Return the status that a request refers to, or raise `ValidationFailedError`."""
    status = project.find_status(status_id)
    if status is None:
        raise ValidationFailedError(
            f"Status {status_id} does not exist in project {project.id}.", code="status_not_found"
        )
    return status


def create_status(project: Project, name: str, color: StatusColor) -> Status:
    """Insert a status before the completed status."""
    increment_project_revision(project)
    if len(project.statuses) >= MAX_STATUS_COUNT:
        raise ValidationFailedError(
            f"A project has at most {MAX_STATUS_COUNT} statuses.", code="status_limit_reached"
        )
    status = Status(name=name, color=color)
    project.statuses = move_item(project.statuses, status, project.completed_status.order)
    require_unique_names(project.statuses, "status_name_taken")
    notify_project_readers(project, "projects")
    return status


def update_status(project: Project, status_id: UUID, patch: StatusPatch) -> None:
    increment_project_revision(project)
    status = get_status(project, status_id)
    if patch.name is not MISSING:
        status.name = patch.name
        require_unique_names(project.statuses, "status_name_taken")
    if patch.color is not MISSING:
        status.color = patch.color
    if patch.order is not MISSING:
        project.statuses = move_item(project.statuses, status, patch.order)
        signals.statuses_reordered.send(project)
    notify_project_readers(project, "projects")


def delete_status(project: Project, status_id: UUID, target_status_id: UUID) -> None:
    increment_project_revision(project)
    status = get_status(project, status_id)
    target_status = get_status(project, target_status_id)
    if len(project.statuses) <= MIN_STATUS_COUNT:
        raise ValidationFailedError(
            f"A project has at least {MIN_STATUS_COUNT} statuses.", code="status_minimum_reached"
        )
    if target_status is status:
        raise ValidationFailedError("targetStatusId must differ from the deleted status.")
    signals.status_deleting.send(project, status=status, target_status=target_status)
    project.statuses.remove(status)
    renumber_items(project.statuses)
    signals.statuses_reordered.send(project)
    notify_project_readers(project, "projects")
