from datetime import datetime
from uuid import UUID

from crewfox.rows import Rows, RowSchema
from crewfox.schemas import Schema
from crewfox.workspaces.models import Role
from crewfox.workspaces.schemas import AssignableRole


class MemberSchema(RowSchema):
    user_id: UUID
    display_name: str
    email: str | None
    avatar_url: str | None
    role: Role
    joined_at: datetime


class MemberList(Schema):
    items: Rows[MemberSchema]


class MemberPatch(Schema):
    role: AssignableRole


class MemberRemovalImpact(Schema):
    open_task_count: int
