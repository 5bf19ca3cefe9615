"""Runs automations in the transaction of the change that triggers them."""

import logging
from collections.abc import Sequence

from crewfox.activity.service import Actor, record_activity
from crewfox.automations.actions import ActionError, apply_action
from crewfox.automations.matching import is_condition_met, is_triggered_by_changes
from crewfox.automations.models import Automation
from crewfox.automations.queries import list_enabled_automations
from crewfox.automations.rules import read_rule
from crewfox.automations.schemas import TriggerType
from crewfox.clock import get_current_time
from crewfox.extensions import db
from crewfox.projects.events import notify_project_readers
from crewfox.projects.models import Project
from crewfox.tasks.models import Task
from crewfox.tasks.properties import PropertyChange, get_property_values
from crewfox.tasks.signals import task_changed, task_created

logger = logging.getLogger(__name__)

MAX_CONSECUTIVE_FAILURE_COUNT = 3


@task_created.connect
def run_creation_automations(task: Task, *, project: Project) -> None:
    automations = [
        automation
        for automation in list_enabled_automations(project)
        if read_rule(automation).trigger.type is TriggerType.TASK_CREATED
    ]
    run_automations(project, task, automations)


@task_changed.connect
def run_change_automations(
    task: Task, *, project: Project, changes: Sequence[PropertyChange]
) -> None:
    automations = [
        automation
        for automation in list_enabled_automations(project)
        if is_triggered_by_changes(read_rule(automation).trigger, changes)
    ]
    run_automations(project, task, automations)


def run_automations(project: Project, task: Task, automations: Sequence[Automation]) -> None:
    """Run the triggered `automations`. The revision of `project` must be incremented first."""
    # Every condition is evaluated before the first action changes the task.
    runnable = [automation for automation in automations if _should_run(automation, task)]
    for automation in runnable:
        _run_automation(project, task, automation)
    if runnable:
        # Devices refetch a task's activity when they receive the task.
        task.revision = project.revision
        task.updated_at = get_current_time()
        notify_project_readers(project, "automations")


def _should_run(automation: Automation, task: Task) -> bool:
    condition = read_rule(automation).condition
    # With a deleted reference the condition has no meaning, so the run proceeds to its failure.
    if condition is None or automation.deleted_names:
        return True
    return is_condition_met(condition, get_property_values(task))


def _run_automation(project: Project, task: Task, automation: Automation) -> None:
    automation.last_run_at = get_current_time()
    automation.run_count += 1
    try:
        # The savepoint keeps a failure from undoing the user's change.
        with db.session.begin_nested():
            apply_action(project, task, automation)
    except ActionError as error:
        _record_failure(task, automation, str(error))
    except Exception:
        logger.exception("Automation %s failed on task %s", automation.id, task.id)
        _record_failure(task, automation, "something went wrong on our side")
    else:
        automation.last_error = None
        automation.consecutive_failure_count = 0


def _record_failure(task: Task, automation: Automation, reason: str) -> None:
    automation.last_error = reason
    automation.consecutive_failure_count += 1
    if automation.consecutive_failure_count >= MAX_CONSECUTIVE_FAILURE_COUNT:
        automation.enabled = False
    record_activity(task.id, Actor(automation_id=automation.id), f"could not run: {reason}")
