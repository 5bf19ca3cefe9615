"""The activity log's sentences. Each names the earlier value, so an overwrite loses nothing."""

from collections.abc import Sequence
from datetime import date

from crewfox.fields.models import CustomValue, FieldType
from crewfox.fields.service import get_field
from crewfox.projects.models import Project
from crewfox.projects.statuses import get_status
from crewfox.tasks.properties import (
    BuiltInProperty,
    PropertyChange,
    PropertyValue,
    subtract_value_items,
)


def describe_change(project: Project, change: PropertyChange) -> str:
    match change.property_id:
        case BuiltInProperty.TITLE:
            return f"renamed this to “{change.value}” (was “{change.previous_value}”)"
        case BuiltInProperty.DESCRIPTION:
            if change.previous_value is None:
                return "added a description"
            verb = "cleared" if change.value is None else "changed"
            return f"{verb} the description (was “{change.previous_value}”)"
        case BuiltInProperty.STATUS:
            status = get_status(project, str(change.value))
            previous_status = get_status(project, str(change.previous_value))
            return f"moved this to {status.name} (was {previous_status.name})"
        case BuiltInProperty.ASSIGNEES:
            return _describe_assignee_change(change)
        case BuiltInProperty.DUE_DATE:
            return _describe_value_change("the due date", FieldType.DATE, change)
        case BuiltInProperty.PRIORITY:
            return _describe_value_change("priority", BuiltInProperty.PRIORITY, change)
    field = get_field(project, change.property_id)
    if field.type is FieldType.CHECKBOX:
        return f"ticked {field.name}" if change.value else f"unticked {field.name}"
    return _describe_value_change(field.name, field.type, change)


def _describe_assignee_change(change: PropertyChange) -> str:
    clauses = []
    if added_ids := subtract_value_items(change.value, change.previous_value):
        clauses.append(f"assigned this to {_format_mentions(added_ids)}")
    if removed_ids := subtract_value_items(change.previous_value, change.value):
        clauses.append(f"unassigned {_format_mentions(removed_ids)}")
    return " and ".join(clauses)


def _describe_value_change(
    label: str, value_type: FieldType | BuiltInProperty, change: PropertyChange
) -> str:
    if change.value is None:
        text = f"cleared {label}"
    else:
        text = f"set {label} to {_format_value(value_type, change.value)}"
    if change.previous_value is None:
        return text
    return f"{text} (was {_format_value(value_type, change.previous_value)})"


def _format_value(value_type: FieldType | BuiltInProperty, value: PropertyValue) -> str:
    match value_type:
        case BuiltInProperty.PRIORITY:
            return str(value).capitalize()
        case FieldType.TEXT:
            return f"“{value}”"
        case FieldType.NUMBER:
            return str(value).removesuffix(".0")
        case FieldType.DATE:
            parsed_date = date.fromisoformat(str(value))
            return f"{parsed_date.day} {parsed_date:%b %Y}"
        case FieldType.PERSON:
            return _format_mentions([str(value)])
    return str(value)


def _format_mentions(user_ids: Sequence[CustomValue]) -> str:
    return ", ".join(f"<@{user_id}>" for user_id in user_ids)
