from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, select

from crewfox.automations.models import Automation
from crewfox.automations.schemas import TriggerType
from crewfox.extensions import db
from crewfox.projects.models import Project

_SELECT_AUTOMATIONS = (
    select(Automation)
    .where(Automation.project_id == bindparam("project_id"))
    .order_by(Automation.sequence)
)
# Each task write runs this under the project's lock, so it is built once.
_SELECT_ENABLED_AUTOMATIONS = _SELECT_AUTOMATIONS.where(Automation.enabled)


def list_automations(project_id: UUID, *conditions: ColumnElement[bool]) -> Sequence[Automation]:
    statement = _SELECT_AUTOMATIONS.where(*conditions)
    return db.session.scalars(statement, {"project_id": project_id}).all()


def list_enabled_automations(project: Project) -> Sequence[Automation]:
    if not project.has_enabled_automations:
        return []
    return db.session.scalars(_SELECT_ENABLED_AUTOMATIONS, {"project_id": project.id}).all()


def build_trigger_condition(trigger_type: TriggerType) -> ColumnElement[bool]:
    """Return the SQL condition for enabled automations with `trigger_type`."""
    return and_(Automation.enabled, Automation.trigger["type"].astext == trigger_type.value)
