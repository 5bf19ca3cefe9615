"""Loads the rows of long lists."""

from typing import Annotated, Any

from pydantic import WithJsonSchema
from sqlalchemy import Executable

from crewfox.extensions import db

Row = dict[str, Any]
# An id in a response that holds thousands. As text it loads and serializes over twice as fast.
UuidText = Annotated[str, WithJsonSchema({"type": "string", "format": "uuid"})]


def load_rows(statement: Executable, **parameters: object) -> list[Row]:
    """Return dicts by column name, which load and validate faster than entities or mappings."""
    result = db.session.execute(statement, parameters)
    column_names = list(map(str, result.keys()))
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
