from crewfox.activity.service import Actor, record_activity
from crewfox.automations.models import Automation
from crewfox.automations.references import describe_deleted_reference
from crewfox.automations.rules import build_task_values, get_property_id, read_rule
from crewfox.automations.schemas import TASK_CREATOR
from crewfox.errors import ApiError
from crewfox.messages.automation_messages import post_automation_message
from crewfox.projects.models import Project
from crewfox.tasks.models import Task
from crewfox.tasks.properties import BuiltInProperty
from crewfox.tasks.values import change_task_values

FAILURE_REASONS_BY_ERROR_CODE = {
    "user_not_assignable": "the person no longer has access to this project",
    "option_not_found": "the option “{value}” was deleted",
}


class ActionError(Exception):
    """An expected failure. Users read its message as the automation's `lastError`."""


def apply_action(project: Project, task: Task, automation: Automation) -> None:
    """Apply the action of `automation` to `task`, and record one activity entry."""
    if automation.deleted_names:
        raise ActionError(describe_deleted_reference(automation))
    action = read_rule(automation).action
    actor = Actor(automation_id=automation.id)
    property_id = get_property_id(action)
    if property_id is None:
        post_automation_message(project, task, str(action.value))
        record_activity(task.id, actor, "posted this to the project chat")
        return

    value = action.value
    if (property_id, value) == (BuiltInProperty.ASSIGNEES, TASK_CREATOR):
        if task.created_by is None:
            raise ActionError("the task’s creator deleted their account")
        value = str(task.created_by)
    try:
        changes = change_task_values(project, task, build_task_values(property_id, value), actor)
    except ApiError as error:
        if error.code not in FAILURE_REASONS_BY_ERROR_CODE:
            raise
        raise ActionError(FAILURE_REASONS_BY_ERROR_CODE[error.code].format(value=value)) from error
    if not changes:
        record_activity(task.id, actor, "ran, and had nothing to change")
