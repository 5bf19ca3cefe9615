"""Removes users from tasks when they leave a project, lose access or delete their account."""

from collections.abc import Collection, Sequence, Set
from uuid import UUID

from sqlalchemy import Text, cast, func, select, update

from crewfox.extensions import db
from crewfox.fields.models import FieldDef, FieldType
from crewfox.models import select_id_parameter
from crewfox.projects.members import lock_projects
from crewfox.projects.models import Project, ProjectParticipant
from crewfox.projects.permissions import select_readable_project_ids
from crewfox.projects.revisions import increment_project_revision
from crewfox.projects.signals import project_access_revoked, project_member_removed
from crewfox.realtime.publishing import notify_list_changed
from crewfox.signals import member_access_changed, user_deleted
from crewfox.tasks.models import Task

_PROJECT_IDS = select_id_parameter("project_ids")


@project_member_removed.connect
def unassign_removed_member(project: Project, *, user_id: UUID) -> None:
    _remove_assignments([project.id], user_id)
    notify_list_changed("myTasks", [user_id], project.workspace_id)


@project_access_revoked.connect
def clear_revoked_person_values(project: Project, *, user_ids: Set[UUID]) -> None:
    _clear_person_values([project.id], user_ids)


@member_access_changed.connect
def remove_from_unreadable_projects(workspace_id: UUID, *, user_id: UUID, **_: object) -> None:
    is_unreadable = Project.id.not_in(select_readable_project_ids(user_id))
    if project_ids := lock_projects(workspace_id, is_unreadable):
        _remove_assignments(project_ids, user_id)
        _clear_person_values(project_ids, [user_id])


@user_deleted.connect
def clear_task_creator(user_id: UUID) -> None:
    """The foreign key would clear `created_by` too, but would publish no change set."""
    project_ids = select(Task.project_id).where(Task.created_by == user_id)
    statement = (
        select(Project).where(Project.id.in_(project_ids), ~Project.is_deleted).order_by(Project.id)
    )
    for project in db.session.scalars(statement).all():
        db.session.execute(
            update(Task)
            .filter_by(project_id=project.id, created_by=user_id)
            .values(created_by=None, revision=increment_project_revision(project))
        )


def _remove_assignments(project_ids: Sequence[UUID], user_id: UUID) -> None:
    tasks = db.session.scalars(
        select(Task).where(
            Task.project_id.in_(_PROJECT_IDS), Task.assignee_ids.contains([user_id])
        ),
        {"project_ids": project_ids},
    ).all()
    _set_new_revisions(tasks)
    for task in tasks:
        task.assignee_ids = [other_id for other_id in task.assignee_ids if other_id != user_id]


def _clear_person_values(project_ids: Sequence[UUID], user_ids: Collection[UUID]) -> None:
    # A person value makes its user a participant, so the tasks of other projects need no scan.
    participated_ids = select(ProjectParticipant.project_id).where(
        ProjectParticipant.project_id.in_(_PROJECT_IDS), ProjectParticipant.user_id.in_(user_ids)
    )
    person_id = func.jsonb_extract_path_text(Task.custom_values, cast(FieldDef.id, Text))
    rows = db.session.execute(
        select(Task, FieldDef.id)
        .join(FieldDef, FieldDef.project_id == Task.project_id)
        .where(
            FieldDef.project_id.in_(participated_ids),
            FieldDef.type == FieldType.PERSON,
            person_id.in_([str(user_id) for user_id in user_ids]),
        ),
        {"project_ids": project_ids},
    ).all()
    _set_new_revisions([task for task, _field_id in rows])
    for task, field_id in rows:
        task.custom_values = {
            key: value for key, value in task.custom_values.items() if key != str(field_id)
        }


def _set_new_revisions(tasks: Sequence[Task]) -> None:
    """Publish `tasks`, whose projects are already locked, in the next change sets."""
    revisions = {
        project_id: increment_project_revision(db.session.get_one(Project, project_id))
        for project_id in {task.project_id for task in tasks}
    }
    for task in tasks:
        task.revision = revisions[task.project_id]
