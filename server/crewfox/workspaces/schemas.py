from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from crewfox.schemas import COLLAPSE_WHITESPACE, Schema, TrimmedText
from crewfox.workspaces.models import Role
from crewfox.workspaces.time_zones import normalize_time_zone

AssignableRole = Literal[Role.ADMIN, Role.MEMBER, Role.GUEST]
WorkspaceName = Annotated[TrimmedText, Field(min_length=2, max_length=50), COLLAPSE_WHITESPACE]
TimeZoneName = Annotated[TrimmedText, AfterValidator(normalize_time_zone)]


class WorkspacePermissions(Schema):
    can_manage_members: bool
    can_manage_workspace: bool
    can_delete_workspace: bool
    can_create_projects: bool
    can_use_channels: bool
    can_use_docs: bool


class WorkspaceSchema(Schema):
    id: UUID
    name: str
    owner_id: UUID
    time_zone: str
    sync_epoch: UUID
    role: Role
    permissions: WorkspacePermissions
    member_count: int
    created_at: datetime


class WorkspaceList(Schema):
    items: list[WorkspaceSchema]


class WorkspaceQuery(Schema):
    workspace_id: UUID


class WorkspaceCreate(Schema):
    name: WorkspaceName
    time_zone: TimeZoneName = "UTC"


class WorkspacePatch(Schema):
    name: WorkspaceName | MISSING = MISSING
    time_zone: TimeZoneName | MISSING = MISSING


class WorkspaceTransfer(Schema):
    user_id: UUID


class TimeZone(Schema):
    name: str
    country_name: str | None


class TimeZoneList(Schema):
    items: list[TimeZone]
