from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from crewfox.automations.models import Automation
from crewfox.automations.schemas import TriggerType
from crewfox.extensions import db


def list_automations(project_id: UUID, *conditions: ColumnElement[bool]) -> Sequence[Automation]:
    return db.session.scalars(
        select(Automation)
        .where(Automation.project_id == project_id, *conditions)
        .order_by(Automation.sequence)
    ).all()


def build_trigger_condition(trigger_type: TriggerType) -> ColumnElement[bool]:
    """Return the SQL condition for enabled automations with `trigger_type`."""
    return and_(Automation.enabled, Automation.trigger["type"].astext == trigger_type.value)
