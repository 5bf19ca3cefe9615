from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import MISSING, Field, SerializeAsAny

from crewfox.attachments.schemas import AttachmentHandles, AttachmentSchema
from crewfox.fields.models import CustomValue
from crewfox.fields.schemas import CustomValueInput, FieldDefSchema
from crewfox.projects.schemas import ProjectQuery, StatusSchema, UserIds
from crewfox.realtime.registry import register_server_event
from crewfox.rows import Rows, RowSchema
from crewfox.schemas import Counter, Schema, Text, TrimmedText
from crewfox.tasks.models import Priority

TaskTitle = Annotated[TrimmedText, Field(min_length=1, max_length=200)]
TaskDescription = Annotated[Text, Field(max_length=20_000)]


class TaskSchema(RowSchema):
    id: UUID
    project_id: UUID
    title: str
    description: str
    status_id: UUID
    assignee_ids: list[UUID]
    due_date: date | None
    priority: Priority
    # JSONB returns a large float as an int, for which the typed serializer would log a warning.
    custom_values: SerializeAsAny[dict[str, CustomValue]]
    order: float
    attachments: list[AttachmentSchema]
    reply_count: int
    source_message_id: UUID | None
    source_conversation_id: UUID | None
    created_by: UUID | None
    created_at: datetime
    updated_at: datetime
    completed_at: datetime | None


class TaskList(Schema):
    items: Rows[TaskSchema]


class DeletedTaskSchema(TaskSchema):
    deleted_at: datetime


class DeletedTaskList(Schema):
    items: Rows[DeletedTaskSchema]


class TaskChangeSet(Schema):
    scope_id: UUID
    since_revision: int
    revision: int
    items: Rows[TaskSchema]
    deleted_ids: list[UUID]
    statuses: list[StatusSchema]
    fields: list[FieldDefSchema]


class TaskChangeSetQuery(ProjectQuery):
    since_revision: Counter = 0


@register_server_event
class TaskUpdatedEvent(Schema):
    type: Literal["task.updated"] = "task.updated"
    change_set: TaskChangeSet


class TaskPosition(Schema):
    """Directly after the previous task, else directly before the next task, else last.

    A task that is no longer in the column is ignored.
    """

    previous_task_id: UUID | None = None
    next_task_id: UUID | None = None


class TaskValues(Schema):
    """The values that a create and a patch share."""

    title: TaskTitle | MISSING = MISSING
    description: TaskDescription | MISSING = MISSING
    status_id: UUID | MISSING = MISSING
    assignee_ids: UserIds | MISSING = MISSING
    due_date: date | MISSING | None = MISSING
    priority: Priority | MISSING = MISSING
    custom_values: dict[UUID, CustomValueInput | None] = Field(
        default_factory=dict, description="Merged by field id. Null clears a value."
    )
    position: TaskPosition | MISSING = MISSING


class TaskCreate(TaskValues):
    id: UUID = Field(default_factory=uuid4)
    project_id: UUID
    title: TaskTitle
    source_message_id: UUID | None = None
    source_task_id: UUID | None = Field(
        default=None, description="A task of the same project whose attachments are copied."
    )


class TaskPatch(TaskValues):
    added_attachment_handles: AttachmentHandles = Field(default_factory=list)
    removed_attachment_ids: list[UUID] = Field(default_factory=list, max_length=100)
