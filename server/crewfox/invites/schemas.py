from datetime import datetime
from uuid import UUID

from pydantic import Field

from crewfox.invites.models import InviteStatus
from crewfox.schemas import EmailAddress, Schema
from crewfox.workspaces.models import Role
from crewfox.workspaces.schemas import AssignableRole


class InviteSchema(Schema):
    id: UUID
    workspace_id: UUID
    workspace_name: str
    inviter_name: str | None
    email: str
    role: Role
    project_ids: list[UUID]
    status: InviteStatus
    created_at: datetime
    expires_at: datetime


class InviteList(Schema):
    items: list[InviteSchema]


class InviteCreate(Schema):
    workspace_id: UUID
    emails: list[EmailAddress] = Field(min_length=1, max_length=50)
    role: AssignableRole
    project_ids: list[UUID] = Field(default=[], max_length=200)


class InviteBatch(InviteList):
    """The invites that were sent, and the addresses that were skipped as members' own."""

    existing_member_emails: list[str]
