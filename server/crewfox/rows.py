"""Loads rows without the ORM, whose entities and result handling outlast a short query."""

from typing import Annotated, Any, TypeVar

from pydantic import WithJsonSchema, WrapValidator, with_config
from sqlalchemy import (
    ColumnElement,
    CursorResult,
    Dialect,
    Executable,
    Select,
    SQLColumnExpression,
    Text,
    TypeDecorator,
    column,
    func,
    select,
)
from typing_extensions import TypedDict

from crewfox.extensions import db
from crewfox.models import Base
from crewfox.schemas import Schema


@with_config(Schema.model_config)
class RowSchema(TypedDict):
    """The schema of a response's item, where a response can have thousands."""


RowSchemaT = TypeVar("RowSchemaT", bound=RowSchema)

Row = dict[str, Any]
# The result of `load_rows`, which needs no validation. Keys that the schema lacks are not
# serialized. Pydantic's `SkipValidation` would copy each row while serializing it.
Rows = Annotated[list[RowSchemaT], WrapValidator(lambda rows, _validate: rows)]
# An id in a response that holds thousands. As text it loads and serializes over twice as fast.
UuidText = Annotated[str, WithJsonSchema({"type": "string", "format": "uuid"})]


class JoinedIds(TypeDecorator[list[UuidText]]):
    impl = Text
    cache_ok = True

    def process_result_value(self, value: str | None, dialect: Dialect) -> list[UuidText]:
        return value.split(",") if value else []


def convert_ids_to_text(ids: ColumnElement[Any]) -> ColumnElement[list[UuidText]]:
    """Load the array `ids` through one string, which is faster than an array or JSON."""
    return func.array_to_string(ids, ",", type_=JoinedIds)


def select_json_rows(model: type[Base], order: SQLColumnExpression[Any]) -> Select[Any]:
    """Select rows as one JSON array, so that a subquery can add them to their parent's row."""
    rows = func.json_agg(column(model.__table__.name)).aggregate_order_by(order)
    return select(func.coalesce(rows, func.json_build_array())).select_from(model)


def execute_statement(statement: Executable, **parameters: object) -> CursorResult[Any]:
    """Flush the session, and run `statement`, which selects no entity, in its transaction."""
    session = db.session()
    if session.autoflush:
        session.flush()
    return session.connection().execute(statement, parameters)


def load_rows(statement: Executable, **parameters: object) -> list[Row]:
    return fetch_rows(execute_statement(statement, **parameters))


def fetch_rows(result: CursorResult[Any]) -> list[Row]:
    """Return dicts by column name, which Pydantic reads faster than SQLAlchemy's mappings."""
    column_names = list(map(str, result.keys()))
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
