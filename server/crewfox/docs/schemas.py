from datetime import datetime
from typing import Annotated, Final, Literal
from uuid import UUID, uuid4

from emoji import is_emoji
from pydantic import MISSING, AfterValidator, Field

from crewfox.realtime.registry import register_server_event
from crewfox.schemas import Counter, MutationResult, Name, Schema, Text, TrimmedText

MAX_TITLE_LENGTH = 200
# The ids must fit in a request line, which gunicorn limits to 4 KB.
MAX_PAGE_BATCH_SIZE = 50
PAGE_UPDATED_EVENT_TYPE: Final = "page.updated"


def validate_icon(icon: str) -> str:
    if not is_emoji(icon):
        raise ValueError("icon must be exactly one emoji")
    return icon


Icon = Annotated[Text, AfterValidator(validate_icon)]
Title = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]


class DocSpacePermissions(Schema):
    can_delete: bool


class DocSpaceSchema(Schema):
    id: UUID
    workspace_id: UUID
    name: str
    icon: str
    revision: int
    permissions: DocSpacePermissions


class DocSpaceList(Schema):
    items: list[DocSpaceSchema]


class DocSpaceCreate(Schema):
    workspace_id: UUID
    name: Name
    icon: Icon


class DocSpacePatch(Schema):
    name: Name | MISSING = MISSING
    icon: Icon | MISSING = MISSING


class PageVersionSummary(Schema):
    version: int
    title: str
    updated_by: UUID | None
    updated_at: datetime


class PageVersionSchema(PageVersionSummary):
    content_json: str


class PageVersionList(Schema):
    items: list[PageVersionSummary]
    next_cursor: int | None


class PageVersionListQuery(Schema):
    cursor: Counter | None = None


class DocPageSummary(PageVersionSummary):
    id: UUID
    space_id: UUID
    parent_id: UUID | None
    order: int


class DocPageSchema(DocPageSummary):
    content_json: str


class PageContentList(Schema):
    items: list[DocPageSchema]


class PageContentListQuery(Schema):
    space_id: UUID
    ids: list[UUID] = Field(min_length=1, max_length=MAX_PAGE_BATCH_SIZE)


class PageChangeSet(Schema):
    scope_id: UUID
    since_revision: int
    revision: int
    items: list[DocPageSummary]
    deleted_ids: list[UUID]


class PageChangeSetQuery(Schema):
    space_id: UUID
    since_revision: Counter = 0


@register_server_event
class PageUpdatedEvent(Schema):
    type: Literal["page.updated"] = PAGE_UPDATED_EVENT_TYPE
    change_set: PageChangeSet


class PageCreate(Schema):
    id: UUID = Field(default_factory=uuid4)
    space_id: UUID
    parent_id: UUID | None = None
    title: Title
    content_json: Text


class PagePatch(Schema):
    """`version` is the version that was edited."""

    version: Counter
    title: Title | MISSING = MISSING
    content_json: Text | MISSING = MISSING


class PageMove(Schema):
    """`index` is the page's position among its new siblings; the default is the last."""

    parent_id: UUID | None
    index: Counter | None = None


class PageMutationResult(MutationResult):
    version: int
