from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from crewfox.fields.schemas import CustomValueInput
from crewfox.schemas import Schema, Text
from crewfox.tasks.properties import BuiltInProperty

# The `assign` value that stands for the task's creator.
TASK_CREATOR = "creator"

PropertyId = Annotated[
    Text, Field(max_length=36, description=f"A field id, or one of {', '.join(BuiltInProperty)}.")
]


class TriggerType(StrEnum):
    STATUS_CHANGED = "status_changed"
    TASK_CREATED = "task_created"
    DUE_DATE_PASSED = "due_date_passed"
    FIELD_CHANGED = "field_changed"


class ConditionOperator(StrEnum):
    EQUAL = "eq"
    NOT_EQUAL = "neq"
    GREATER_THAN = "gt"
    LESS_THAN = "lt"
    EMPTY = "empty"


class ActionType(StrEnum):
    SET_STATUS = "set_status"
    ASSIGN = "assign"
    SET_FIELD = "set_field"
    POST_TO_CHAT = "post_to_chat"


class AutomationTrigger(Schema):
    """`fieldId` is for `field_changed`. Without `toValue`, any change fires the trigger."""

    type: TriggerType
    field_id: PropertyId | None = None
    value: CustomValueInput | None = Field(default=None, alias="toValue")


class AutomationCondition(Schema):
    field_id: PropertyId
    op: ConditionOperator
    value: CustomValueInput | None = None


class AutomationAction(Schema):
    """`value` is a status id, a user id or "creator", a value of `fieldId`, or a message."""

    type: ActionType
    field_id: PropertyId | None = None
    value: CustomValueInput


Clause = AutomationTrigger | AutomationCondition | AutomationAction


class AutomationRule(Schema):
    trigger: AutomationTrigger
    condition: AutomationCondition | None = None
    action: AutomationAction

    def list_clauses(self) -> list[Clause]:
        return [clause for clause in (self.trigger, self.condition, self.action) if clause]


class AutomationSchema(AutomationRule):
    id: UUID
    project_id: UUID
    enabled: bool
    deleted_names: dict[str, str] = Field(
        description="The names of the deleted statuses and fields that the rule refers to, by id."
    )
    last_run_at: datetime | None
    last_error: str | None = Field(description="A clause in the user's words.")
    run_count: int
    consecutive_failure_count: int


class AutomationList(Schema):
    items: list[AutomationSchema]


class AutomationCreate(AutomationRule):
    project_id: UUID
    enabled: bool = True


class AutomationPatch(Schema):
    enabled: bool | MISSING = MISSING
    trigger: AutomationTrigger | MISSING = MISSING
    condition: AutomationCondition | MISSING | None = MISSING
    action: AutomationAction | MISSING = MISSING
