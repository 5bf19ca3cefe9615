"""A uniform view of a task's built-in and custom fields, for activity and automations."""

from dataclasses import dataclass
from enum import StrEnum

from crewfox.fields.models import CustomValue
from crewfox.tasks.models import Priority, Task

# A value in its JSON form. Only `assigneeIds` is a list.
PropertyValue = CustomValue | list[str] | None


class BuiltInProperty(StrEnum):
    """The property id of a built-in field. That of a custom field is its UUID."""

    TITLE = "title"
    DESCRIPTION = "description"
    STATUS = "statusId"
    ASSIGNEES = "assigneeIds"
    DUE_DATE = "dueDate"
    PRIORITY = "priority"


@dataclass(frozen=True)
class PropertyChange:
    property_id: str
    previous_value: PropertyValue
    value: PropertyValue


def get_property_values(task: Task) -> dict[str, PropertyValue]:
    """Return the values of `task` by property id. An empty value is None or has no key."""
    return {
        BuiltInProperty.TITLE: task.title,
        BuiltInProperty.DESCRIPTION: task.description or None,
        BuiltInProperty.STATUS: str(task.status_id),
        BuiltInProperty.ASSIGNEES: sorted(map(str, task.assignee_ids)) or None,
        BuiltInProperty.DUE_DATE: task.due_date.isoformat() if task.due_date else None,
        BuiltInProperty.PRIORITY: None if task.priority is Priority.NONE else task.priority.value,
        **task.custom_values,
    }


def diff_property_values(
    previous_values: dict[str, PropertyValue], values: dict[str, PropertyValue]
) -> list[PropertyChange]:
    return [
        PropertyChange(property_id, previous_values.get(property_id), values.get(property_id))
        for property_id in previous_values | values
        if previous_values.get(property_id) != values.get(property_id)
    ]


def list_value_items(value: PropertyValue) -> list[CustomValue]:
    """Return the items of a list value, a scalar value as one item, and none for None."""
    if isinstance(value, list):
        return [*value]
    return [] if value is None else [value]


def subtract_value_items(value: PropertyValue, other_value: PropertyValue) -> list[CustomValue]:
    other_items = list_value_items(other_value)
    return [item for item in list_value_items(value) if item not in other_items]
