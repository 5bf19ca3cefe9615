"""Updates the rules that refer to a changed or deleted status, field or option."""

from collections.abc import Mapping, Set

from crewfox.automations.models import Automation
from crewfox.automations.queries import list_automations
from crewfox.automations.rules import get_property_id, read_rule, write_rule
from crewfox.fields.models import FieldDef
from crewfox.fields.signals import field_deleting, field_options_changed
from crewfox.projects.events import notify_project_readers
from crewfox.projects.models import Project, Status
from crewfox.projects.signals import status_deleting


def describe_deleted_reference(automation: Automation) -> str:
    deleted_id, name = next(iter(automation.deleted_names.items()))
    property_ids = map(get_property_id, read_rule(automation).list_clauses())
    kind = "field" if deleted_id in property_ids else "status"
    return f"the {kind} “{name}” was deleted"


@status_deleting.connect
def record_deleted_status(project: Project, *, status: Status, **_: object) -> None:
    _record_deleted_name(project, str(status.id), status.name)


@field_deleting.connect
def record_deleted_field(project: Project, *, field: FieldDef) -> None:
    _record_deleted_name(project, str(field.id), field.name)


@field_options_changed.connect
def update_option_references(
    project: Project,
    *,
    field: FieldDef,
    renamed_options: Mapping[str, str],
    deleted_options: Set[str],
) -> None:
    for automation in list_automations(project.id):
        rule = read_rule(automation)
        for clause in rule.list_clauses():
            if get_property_id(clause) != str(field.id) or not isinstance(clause.value, str):
                continue
            if clause.value in deleted_options:
                automation.last_error = f"the option “{clause.value}” was deleted"
            clause.value = renamed_options.get(clause.value, clause.value)
        write_rule(automation, rule)
    notify_project_readers(project, "automations")


def _record_deleted_name(project: Project, deleted_id: str, name: str) -> None:
    for automation in list_automations(project.id):
        clauses = read_rule(automation).list_clauses()
        if any(deleted_id in (get_property_id(clause), clause.value) for clause in clauses):
            automation.deleted_names = automation.deleted_names | {deleted_id: name}
            # Reported at once, because a trigger on the deleted item never runs again.
            automation.last_error = describe_deleted_reference(automation)
    notify_project_readers(project, "automations")
