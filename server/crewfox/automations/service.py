from uuid import UUID

from pydantic import MISSING

from crewfox.automations.models import Automation
from crewfox.automations.queries import list_automations
from crewfox.automations.rules import read_rule, write_rule
from crewfox.automations.schemas import AutomationCreate, AutomationPatch, AutomationRule
from crewfox.automations.validation import normalize_rule
from crewfox.clock import get_current_time
from crewfox.errors import NotFoundError, ValidationFailedError
from crewfox.extensions import db
from crewfox.projects.events import notify_project_readers
from crewfox.projects.models import Project
from crewfox.revisions import lock_scope

MAX_AUTOMATION_COUNT = 25


def create_automation(project: Project, values: AutomationCreate) -> Automation:
    lock_scope(project)
    if len(list_automations(project.id)) >= MAX_AUTOMATION_COUNT:
        raise ValidationFailedError(
            f"A project has at most {MAX_AUTOMATION_COUNT} automations.",
            code="automation_limit_reached",
        )
    automation = Automation(project_id=project.id, enabled=values.enabled)
    _set_valid_rule(project, automation, values)
    db.session.add(automation)
    db.session.flush()
    notify_project_readers(project, "automations")
    return automation


def update_automation(project: Project, automation_id: UUID, patch: AutomationPatch) -> Automation:
    automation = _lock_automation(project, automation_id)
    previous_rule = read_rule(automation)
    changed_clauses = patch.model_dump(exclude={"enabled"})
    rule = AutomationRule.model_validate(previous_rule.model_dump() | changed_clauses)
    is_being_enabled = patch.enabled is True and not automation.enabled

    if changed_clauses or is_being_enabled:
        _set_valid_rule(project, automation, rule)
    if is_being_enabled or rule.trigger.type is not previous_rule.trigger.type:
        automation.enabled_at = get_current_time()
    if patch.enabled is not MISSING:
        automation.enabled = patch.enabled
    notify_project_readers(project, "automations")
    return automation


def delete_automation(project: Project, automation_id: UUID) -> None:
    db.session.delete(_lock_automation(project, automation_id))
    notify_project_readers(project, "automations")


def _lock_automation(project: Project, automation_id: UUID) -> Automation:
    lock_scope(project)
    automation = db.session.get(Automation, automation_id)
    if automation is None:
        raise NotFoundError(f"Automation {automation_id} does not exist.")
    return automation


def _set_valid_rule(project: Project, automation: Automation, rule: AutomationRule) -> None:
    normalize_rule(project, rule)
    write_rule(automation, rule)
    automation.deleted_names = {}
    automation.last_error = None
    automation.consecutive_failure_count = 0
