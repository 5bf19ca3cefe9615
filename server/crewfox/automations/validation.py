"""Checks a rule against its project when the rule is saved or enabled."""

from uuid import UUID

from crewfox.automations.rules import build_task_values, get_property_id
from crewfox.automations.schemas import (
    TASK_CREATOR,
    AutomationAction,
    AutomationCondition,
    AutomationRule,
    AutomationTrigger,
    ConditionOperator,
)
from crewfox.errors import ValidationFailedError
from crewfox.fields.models import CustomValue, FieldType
from crewfox.fields.service import get_field
from crewfox.fields.values import normalize_custom_value
from crewfox.projects.models import Project
from crewfox.projects.permissions import require_project_readers
from crewfox.projects.statuses import get_status
from crewfox.tasks.properties import BuiltInProperty, list_value_items


def normalize_rule(project: Project, rule: AutomationRule) -> None:
    """Convert the values of `rule` to their stored form, or raise `ValidationFailedError`."""
    _normalize_trigger(project, rule.trigger)
    if rule.condition:
        _normalize_condition(project, rule.condition)
    _normalize_action(project, rule.action)


def _normalize_trigger(project: Project, trigger: AutomationTrigger) -> None:
    property_id = get_property_id(trigger)
    if property_id is None:
        trigger.value = None
    elif trigger.value is None:
        _require_property(project, property_id)
    else:
        trigger.value = _normalize_value(project, property_id, trigger.value)


def _normalize_condition(project: Project, condition: AutomationCondition) -> None:
    _require_property(project, condition.field_id)
    is_comparison = condition.op in (ConditionOperator.GREATER_THAN, ConditionOperator.LESS_THAN)
    if is_comparison and not _is_property_ordered(project, condition.field_id):
        raise ValidationFailedError.for_field(
            "condition.op", f"{condition.op} requires a number, date or priority field"
        )
    if condition.op is ConditionOperator.EMPTY:
        condition.value = None
    else:
        condition.value = _normalize_value(project, condition.field_id, condition.value)


def _normalize_action(project: Project, action: AutomationAction) -> None:
    property_id = get_property_id(action)
    if property_id is None:
        if not (isinstance(action.value, str) and action.value):
            raise ValidationFailedError.for_field("action.value", "must be the text to post")
    elif (property_id, action.value) != (BuiltInProperty.ASSIGNEES, TASK_CREATOR):
        action.value = _normalize_value(project, property_id, action.value)


def _require_property(project: Project, property_id: str) -> None:
    if property_id not in list(BuiltInProperty):
        get_field(project, property_id)


def _is_property_ordered(project: Project, property_id: str) -> bool:
    if field := project.find_field(property_id):
        return field.type in (FieldType.NUMBER, FieldType.DATE)
    return property_id in (BuiltInProperty.DUE_DATE, BuiltInProperty.PRIORITY)


def _normalize_value(project: Project, property_id: str, value: CustomValue | None) -> CustomValue:
    if value is None or value == "":
        raise ValidationFailedError(f"A value is required for field {property_id}.")
    if property_id not in list(BuiltInProperty):
        stored_value = normalize_custom_value(get_field(project, property_id), value)
        # A task stores no value for an unchecked checkbox, but a rule has to name that state.
        return False if stored_value is None else stored_value

    json_values = build_task_values(property_id, value).model_dump(mode="json")
    (normalized_value,) = list_value_items(json_values[property_id])
    if property_id == BuiltInProperty.STATUS:
        get_status(project, str(normalized_value))
    if property_id == BuiltInProperty.ASSIGNEES:
        require_project_readers(project.id, [UUID(str(normalized_value))])
    return normalized_value
