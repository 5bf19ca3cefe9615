"""Applies changes of statuses and fields to tasks, deleted ones included."""

from collections.abc import Mapping, Set

from sqlalchemy import ColumnElement, Text, case, func, literal, update

from crewfox.clock import get_current_time
from crewfox.extensions import db
from crewfox.fields.models import FieldDef
from crewfox.fields.signals import field_deleting, field_options_changed
from crewfox.projects.events import notify_project_readers
from crewfox.projects.models import Project, Status
from crewfox.projects.signals import status_deleting, statuses_reordered
from crewfox.tasks.models import Task
from crewfox.tasks.ordering import append_column


@status_deleting.connect
def move_tasks_to_target_status(project: Project, *, status: Status, target_status: Status) -> None:
    append_column(status.id, target_status.id, project.revision)


@statuses_reordered.connect
def update_completion_times(project: Project) -> None:
    has_completed_status = Task.status_id == project.completed_status.id
    _update_tasks(
        project,
        has_completed_status != Task.completed_at.is_not(None),
        completed_at=case((has_completed_status, get_current_time())),
    )
    notify_project_readers(project, "myTasks")


@field_deleting.connect
def delete_field_values(project: Project, *, field: FieldDef) -> None:
    _clear_values(project, field, Task.custom_values.has_key(str(field.id)))


@field_options_changed.connect
def update_select_values(
    project: Project,
    *,
    field: FieldDef,
    renamed_options: Mapping[str, str],
    deleted_options: Set[str],
) -> None:
    option = Task.custom_values[str(field.id)].astext
    # Deletion comes first, because a renamed option may take the text of a deleted one.
    _clear_values(project, field, option.in_(deleted_options))
    if renamed_options:
        renamed_value = func.jsonb_build_object(str(field.id), case(renamed_options, value=option))
        _update_tasks(
            project,
            option.in_(list(renamed_options)),
            custom_values=Task.custom_values.concat(renamed_value),
        )


def _clear_values(project: Project, field: FieldDef, condition: ColumnElement[bool]) -> None:
    remaining_values = Task.custom_values.op("-")(literal(str(field.id), Text))
    _update_tasks(project, condition, custom_values=remaining_values)


def _update_tasks(project: Project, condition: ColumnElement[bool], **values: object) -> None:
    db.session.execute(
        update(Task)
        .where(Task.project_id == project.id, condition)
        .values(revision=project.revision, **values)
        .execution_options(synchronize_session=False)
    )
