from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from crewfox.models import Base, UuidPrimaryKey

# A select value is the option's text, a person value a user id, and a date value `YYYY-MM-DD`.
CustomValue = bool | float | str


class FieldType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    DATE = "date"
    SELECT = "select"
    CHECKBOX = "checkbox"
    PERSON = "person"


class FieldDef(Base):
    __tablename__ = "field_defs"

    id: Mapped[UuidPrimaryKey]
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    type: Mapped[FieldType]
    options: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    order: Mapped[int]
