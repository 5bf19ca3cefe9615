"""Validation of custom field values."""

from datetime import date
from uuid import UUID

from crewfox.errors import ValidationFailedError
from crewfox.fields.models import CustomValue, FieldDef, FieldType
from crewfox.projects.permissions import require_project_readers

EXPECTED_VALUES = {
    FieldType.TEXT: "a string",
    FieldType.NUMBER: "a number",
    FieldType.DATE: "a date in the form YYYY-MM-DD",
    FieldType.SELECT: "one of the field's options",
    FieldType.CHECKBOX: "a boolean",
    FieldType.PERSON: "a user id",
}


def normalize_custom_value(field: FieldDef, value: CustomValue | None) -> CustomValue | None:
    """Return the stored form of `value`, which is None when empty, or raise a 422 error."""
    if value is None or value == "":
        return None
    try:
        return _parse_value(field, value)
    except ValueError as error:
        raise ValidationFailedError.for_field(
            f"customValues.{field.id}",
            f"must be {EXPECTED_VALUES[field.type]}",
            code="option_not_found" if field.type is FieldType.SELECT else "invalid_field_value",
        ) from error


def _parse_value(field: FieldDef, value: CustomValue) -> CustomValue | None:
    match field.type, value:
        case (FieldType.TEXT, str()) | (FieldType.NUMBER, float()):
            return value
        case FieldType.CHECKBOX, bool():
            # An unchecked checkbox and an empty one are the same state.
            return value or None
        case FieldType.SELECT, str() if value in field.options:
            return value
        case FieldType.DATE, str(text):
            return date.fromisoformat(text).isoformat()
        case FieldType.PERSON, str(text):
            user_id = UUID(text)
            require_project_readers(field.project_id, [user_id])
            return str(user_id)
    raise ValueError(f"{value!r} is not a {field.type} value")
