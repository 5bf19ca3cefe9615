"""The base of all request, response and event schemas, and their text types."""

import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 100
MAX_POSTGRESQL_INTEGER = 2**31 - 1
# PostgreSQL cannot store NUL. Pydantic rejects lone surrogates in any constrained string.
NO_NUL_PATTERN = r"^[^\x00]*$"

Text = Annotated[str, StringConstraints(pattern=NO_NUL_PATTERN)]
TrimmedText = Annotated[Text, StringConstraints(strip_whitespace=True)]
# Turns a doubled space, a tab or a pasted line break into one space.
COLLAPSE_WHITESPACE = AfterValidator(lambda text: re.sub(r"\s+", " ", text, flags=re.ASCII))
Name = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_NAME_LENGTH), COLLAPSE_WHITESPACE]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
# A revision, sequence or version from a client; the bound keeps it inside an INTEGER column.
Counter = Annotated[int, Field(ge=0, le=MAX_POSTGRESQL_INTEGER)]


class Schema(BaseModel):
    """Attributes are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class MutationResult(Schema):
    """The result of a write to a scope. The changed rows arrive in a change set."""

    revision: int
