from datetime import datetime
from uuid import UUID

from crewfox.schemas import Schema
from crewfox.workspaces.models import Role


class MemberSchema(Schema):
    user_id: UUID
    display_name: str
    email: str | None
    avatar_url: str | None
    role: Role
    joined_at: datetime


class MemberList(Schema):
    items: list[MemberSchema]
