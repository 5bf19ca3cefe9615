from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field, StrictBool, StrictFloat

from crewfox.fields.models import FieldType
from crewfox.schemas import MAX_NAME_LENGTH, Counter, Name, Schema, TrimmedText

MAX_OPTION_COUNT = 200
MAX_TEXT_VALUE_LENGTH = 2000


def require_distinct_options(options: list[str]) -> list[str]:
    if len({option.casefold() for option in options}) < len(options):
        raise ValueError("options must be distinct, ignoring case")
    return options


# Unlike a `Name`, it keeps its inner whitespace, because tasks store the text as their value.
OptionText = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
Options = Annotated[
    list[OptionText], Field(max_length=MAX_OPTION_COUNT), AfterValidator(require_distinct_options)
]
CustomValueInput = (
    Annotated[TrimmedText, Field(max_length=MAX_TEXT_VALUE_LENGTH)] | StrictFloat | StrictBool
)


class FieldDefSchema(Schema):
    id: UUID
    project_id: UUID
    name: str
    type: FieldType
    options: list[str]
    order: int


class FieldDefList(Schema):
    items: list[FieldDefSchema]


class FieldCreate(Schema):
    project_id: UUID
    name: Name
    type: FieldType
    options: Options = Field(default_factory=list)


class FieldPatch(Schema):
    name: Name | MISSING = MISSING
    order: Counter | MISSING = MISSING
    options: Options | MISSING = MISSING
    renamed_options: dict[str, OptionText] = Field(
        default_factory=dict,
        max_length=MAX_OPTION_COUNT,
        description="Maps an existing option to the entry of `options` that keeps its values.",
    )
