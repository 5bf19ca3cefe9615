from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select

from crewfox.automations.models import Automation, HandledDueDate
from crewfox.automations.queries import build_trigger_condition, list_automations
from crewfox.automations.runner import run_automations
from crewfox.automations.schemas import TriggerType
from crewfox.clock import get_current_time
from crewfox.extensions import db
from crewfox.jobs import register_job
from crewfox.projects.models import Project
from crewfox.projects.revisions import increment_project_revision
from crewfox.tasks.models import Task
from crewfox.workspaces.models import Workspace

HAS_DUE_DATE_TRIGGER = build_trigger_condition(TriggerType.DUE_DATE_PASSED)


@register_job(interval=timedelta(hours=1))
def run_due_date_automations() -> None:
    """Fire the due-date triggers, in one transaction per project.

    The project's lock serializes server processes, so the second one finds the dates handled.
    """
    rows = db.session.execute(
        select(Project.id, Workspace.time_zone)
        .join(Workspace)
        .where(exists().where(Automation.project_id == Project.id, HAS_DUE_DATE_TRIGGER))
    ).all()
    for project_id, time_zone in rows:
        project = db.session.get(Project, project_id, with_for_update={"key_share": True})
        if project and not project.is_deleted and not project.archived:
            _handle_passed_due_dates(project, ZoneInfo(time_zone))
        db.session.commit()


def _handle_passed_due_dates(project: Project, time_zone: ZoneInfo) -> None:
    automations_by_task: dict[Task, list[Automation]] = defaultdict(list)
    for automation in list_automations(project.id, HAS_DUE_DATE_TRIGGER):
        for task in _list_newly_overdue_tasks(automation, time_zone):
            automations_by_task[task].append(automation)
            db.session.add(
                HandledDueDate(automation_id=automation.id, task_id=task.id, due_date=task.due_date)
            )
    if automations_by_task:
        increment_project_revision(project)
    for task, automations in automations_by_task.items():
        # Failures on earlier tasks may have disabled an automation.
        enabled_automations = [automation for automation in automations if automation.enabled]
        run_automations(project, task, enabled_automations)


def _list_newly_overdue_tasks(automation: Automation, time_zone: ZoneInfo) -> Sequence[Task]:
    """A due date passes at the midnight that ends it in `time_zone`."""
    is_handled = exists().where(
        HandledDueDate.automation_id == automation.id,
        HandledDueDate.task_id == Task.id,
        HandledDueDate.due_date == Task.due_date,
    )
    return db.session.scalars(
        select(Task)
        .where(
            Task.project_id == automation.project_id,
            Task.completed_at.is_(None),
            Task.deleted_at.is_(None),
            Task.due_date >= automation.enabled_at.astimezone(time_zone).date(),
            Task.due_date < get_current_time().astimezone(time_zone).date(),
            ~is_handled,
        )
        .order_by(Task.due_date, Task.order)
    ).all()
