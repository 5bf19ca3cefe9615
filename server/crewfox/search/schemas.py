from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewfox.messages.models import MessageKind
from crewfox.schemas import Counter, Schema, TrimmedText


class SearchResultType(StrEnum):
    """In display order."""

    PROJECT = "project"
    TASK = "task"
    MESSAGE = "message"
    PAGE = "page"
    FILE = "file"
    MEMBER = "member"


class SearchQuery(Schema):
    workspace_id: UUID
    query: Annotated[TrimmedText, Field(min_length=1, max_length=200)]
    type: SearchResultType | None = None
    # The `nextCursor` of the previous page of `type`.
    cursor: Counter = 0


class SearchResult(Schema):
    """A match, with the ids that locate it. A file has those of its message, task or page."""

    type: SearchResultType
    id: UUID
    title: str = ""
    excerpt: str = ""
    timestamp: datetime | None = None
    message_kind: MessageKind | None = None
    sender_id: UUID | None = None
    project_id: UUID | None = None
    task_id: UUID | None = None
    conversation_id: UUID | None = None
    message_id: UUID | None = None
    parent_id: UUID | None = None
    space_id: UUID | None = None
    page_id: UUID | None = None


class SearchResultList(Schema):
    items: list[SearchResult]
    # The types that have more matches than `items` holds.
    truncated_types: list[SearchResultType]
    next_cursor: int | None
