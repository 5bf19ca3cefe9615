from datetime import datetime
from uuid import UUID

from crewfox.invites.models import InviteStatus
from crewfox.schemas import Schema
from crewfox.workspaces.models import Role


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
