"""Evaluates triggers and conditions."""

from collections.abc import Mapping, Sequence
from datetime import date

from crewfox.automations.rules import get_property_id
from crewfox.automations.schemas import AutomationCondition, AutomationTrigger, ConditionOperator
from crewfox.tasks.models import Priority
from crewfox.tasks.properties import (
    BuiltInProperty,
    PropertyChange,
    PropertyValue,
    list_value_items,
)


def is_triggered_by_changes(trigger: AutomationTrigger, changes: Sequence[PropertyChange]) -> bool:
    property_id = get_property_id(trigger)
    change = next((change for change in changes if change.property_id == property_id), None)
    if change is None:
        return False
    if trigger.value is None:
        return True
    had_value = _contains_value(change.property_id, change.previous_value, trigger.value)
    return not had_value and _contains_value(change.property_id, change.value, trigger.value)


def is_condition_met(condition: AutomationCondition, values: Mapping[str, PropertyValue]) -> bool:
    property_id = condition.field_id
    value = values.get(property_id)
    match condition.op:
        case ConditionOperator.EMPTY:
            return value is None
        case ConditionOperator.EQUAL:
            return _contains_value(property_id, value, condition.value)
        case ConditionOperator.NOT_EQUAL:
            return not _contains_value(property_id, value, condition.value)
    if value is None:
        return False
    difference = _get_sort_key(property_id, value) - _get_sort_key(property_id, condition.value)
    return difference > 0 if condition.op is ConditionOperator.GREATER_THAN else difference < 0


def _contains_value(property_id: str, value: PropertyValue, expected: PropertyValue) -> bool:
    """Return whether `value`, or an item of it, equals `expected` when case is ignored."""
    if expected is False or (property_id, expected) == (BuiltInProperty.PRIORITY, Priority.NONE):
        return value is None
    return _fold_case(expected) in map(_fold_case, list_value_items(value))


def _fold_case(value: PropertyValue) -> PropertyValue:
    return value.casefold() if isinstance(value, str) else value


def _get_sort_key(property_id: str, value: PropertyValue) -> float:
    if property_id == BuiltInProperty.PRIORITY:
        return list(Priority).index(Priority(str(value)))
    if isinstance(value, int | float):
        return value
    return date.fromisoformat(str(value)).toordinal()
