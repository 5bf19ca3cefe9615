from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewfox.schemas import Schema


class ActivityEntrySchema(Schema):
    id: UUID
    task_id: UUID
    actor_id: str | None = Field(
        description="A user id, `automation:{id}`, or null after the account was deleted."
    )
    text: str = Field(description="The predicate of a sentence. A person is `<@userId>`.")
    at: datetime


class ActivityEntryList(Schema):
    items: list[ActivityEntrySchema]
    next_cursor: str | None


class ActivityQuery(Schema):
    task_id: UUID
    cursor: Annotated[str, Field(pattern=r"^[0-9]{1,18}$")] | None = None
