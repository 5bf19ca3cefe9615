from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from crewfox.projects.models import ProjectView, StatusColor
from crewfox.rows import UuidText
from crewfox.schemas import Counter, Name, Schema, TrimmedText

ProjectDescription = Annotated[TrimmedText, Field(max_length=500)]
UserIds = Annotated[list[UUID], Field(max_length=1000)]


class StatusSchema(Schema):
    id: UUID
    name: str
    color: StatusColor
    order: int


class StatusCreate(Schema):
    project_id: UUID
    name: Name
    color: StatusColor = StatusColor.GRAY


class StatusPatch(Schema):
    name: Name | MISSING = MISSING
    color: StatusColor | MISSING = MISSING
    order: Counter | MISSING = MISSING


class StatusDeleteQuery(Schema):
    target_status_id: UUID


class ProjectPermissions(Schema):
    can_manage: bool
    can_edit_tasks: bool


class ProjectSchema(Schema):
    id: UUID
    workspace_id: UUID
    name: str
    description: str
    is_private: bool
    member_ids: list[UuidText]
    assignable_user_ids: list[UuidText] | None = Field(
        description="Null in a public project, where it is every non-guest plus memberIds."
    )
    statuses: list[StatusSchema]
    default_view: ProjectView
    archived: bool
    created_by: UUID | None
    updated_at: datetime
    conversation_id: UUID
    revision: int
    task_count: int
    completed_task_count: int
    permissions: ProjectPermissions


class ProjectList(Schema):
    items: list[ProjectSchema]


class ProjectQuery(Schema):
    project_id: UUID


class ProjectCreate(Schema):
    workspace_id: UUID
    name: Name
    description: ProjectDescription = ""
    is_private: bool = False
    default_view: ProjectView = ProjectView.KANBAN


class ProjectPatch(Schema):
    name: Name | MISSING = MISSING
    description: ProjectDescription | MISSING = MISSING
    is_private: bool | MISSING = MISSING
    default_view: ProjectView | MISSING = MISSING
    archived: bool | MISSING = MISSING


class ProjectMembersCreate(Schema):
    user_ids: UserIds
