"""The declarative base, and the column types that features share."""

from datetime import datetime
from enum import StrEnum
from types import MappingProxyType
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    BindParameter,
    ColumnElement,
    Computed,
    DateTime,
    Enum,
    Exists,
    Index,
    MetaData,
    ScalarSelect,
    Select,
    Table,
    Text,
    Uuid,
    bindparam,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.orm import DeclarativeBase, MappedColumn, mapped_column, registry
from sqlalchemy.types import TypeEngine

from crewfox.clock import get_current_time

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
Timestamp = Annotated[datetime, mapped_column(default=get_current_time)]
# An id, or its placeholder in a statement that is built once.
UuidOrParameter = UUID | BindParameter[UUID]


class Base(DeclarativeBase):
    # Frequent writes use this. The ORM copies a model's INSERT or UPDATE at each execution.
    __table__: ClassVar[Table]
    # By default, an INSERT would return the generated search text, which only SQL reads.
    __mapper_args__ = MappingProxyType({"eager_defaults": False})

    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # Stored as VARCHAR, so a new enum member needs no migration.
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


def bind_array(name: str, item_type: type[TypeEngine[Any]]) -> ScalarSelect[Any]:
    """Return the array parameter `name` in a subquery, which hides its length from the planner.

    The plan for a short array looks cheaper than the cached generic plan, so PostgreSQL would plan
    every execution. That takes longer than running the statement.
    """
    return select(bindparam(name, type_=ARRAY(item_type))).scalar_subquery()


def select_id_parameter(name: str) -> Select[UUID]:
    """Select the ids of the array parameter `name`, for an `IN` condition.

    With `= ANY`, a generic plan would compare each row with each id.
    """
    return select(func.unnest(bind_array(name, Uuid)))


def build_row_lookup(model: type[Base], *conditions: ColumnElement[bool]) -> Exists:
    """Return a correlated EXISTS that searches the index of `model` for each outer row.

    Without the OFFSET, PostgreSQL prefers to hash the whole table, for all workspaces.
    """
    rows = select(true()).select_from(model).where(*conditions)
    return rows.correlate_except(model).offset(literal_column("0")).exists()


def build_search_column(*column_names: str) -> MappedColumn[str]:
    """Return a generated column that holds the normalized text of NOT NULL `column_names`."""
    source = " || ' ' || ".join(column_names)
    return mapped_column(
        Computed(f"normalize_search_text({source})", persisted=True), deferred=True
    )


def build_search_index(column_name: str = "search_text") -> Index:
    """Return the trigram index of a column from `build_search_column`."""
    return Index(
        None,
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
        # In kB. Each search scans the pending list, and the write that fills it must merge it.
        postgresql_with={"gin_pending_list_limit": 256},
    )
