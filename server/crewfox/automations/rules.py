"""Maps stored rules to schemas, and their clauses to task properties."""

from pydantic import ValidationError

from crewfox.automations.models import Automation
from crewfox.automations.schemas import (
    ActionType,
    AutomationCondition,
    AutomationRule,
    Clause,
    TriggerType,
)
from crewfox.errors import ValidationFailedError, convert_validation_error
from crewfox.fields.models import CustomValue
from crewfox.tasks.properties import BuiltInProperty
from crewfox.tasks.schemas import TaskValues

IMPLIED_PROPERTY_IDS: dict[TriggerType | ActionType, str] = {
    TriggerType.STATUS_CHANGED: BuiltInProperty.STATUS,
    ActionType.SET_STATUS: BuiltInProperty.STATUS,
    ActionType.ASSIGN: BuiltInProperty.ASSIGNEES,
}


def read_rule(automation: Automation) -> AutomationRule:
    return AutomationRule.model_validate(automation)


def write_rule(automation: Automation, rule: AutomationRule) -> None:
    automation.trigger = rule.trigger.model_dump()
    automation.condition = rule.condition.model_dump() if rule.condition else None
    automation.action = rule.action.model_dump()


def get_property_id(clause: Clause) -> str | None:
    """Return the task property that `clause` reads or writes, if it has one."""
    if isinstance(clause, AutomationCondition):
        return clause.field_id
    if clause.type not in (TriggerType.FIELD_CHANGED, ActionType.SET_FIELD):
        return IMPLIED_PROPERTY_IDS.get(clause.type)
    if clause.field_id is None:
        raise ValidationFailedError(f"fieldId is required for {clause.type}.")
    return clause.field_id


def build_task_values(property_id: str, value: CustomValue) -> TaskValues:
    """Return the values that set one property, or raise `ValidationFailedError`."""
    values: dict[str, object]
    if property_id == BuiltInProperty.ASSIGNEES:
        values = {property_id: [value]}
    elif property_id in list(BuiltInProperty):
        values = {property_id: value}
    else:
        values = {"customValues": {property_id: value}}
    try:
        return TaskValues.model_validate(values)
    except ValidationError as error:
        raise convert_validation_error(error) from error
