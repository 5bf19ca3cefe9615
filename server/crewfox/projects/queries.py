from uuid import UUID

from sqlalchemy import Executable, bindparam, func, select, true

from crewfox.projects.models import Project, ProjectMember, Status
from crewfox.projects.permissions import PROJECT_READ_CONDITION, can_manage_project
from crewfox.projects.schemas import ProjectList, ProjectSchema
from crewfox.rows import Row, UuidText, convert_ids_to_text, load_rows, select_json_rows
from crewfox.tasks.models import Task
from crewfox.workspaces.models import Membership, Role
from crewfox.workspaces.permissions import list_member_ids, load_membership

PROJECT_MEMBER_IDS = func.array(
    select(ProjectMember.user_id)
    .where(ProjectMember.project_id == Project.id)
    .order_by(ProjectMember.added_at, ProjectMember.user_id)
    .scalar_subquery()
)
STATUSES = (
    select_json_rows(Status, Status.order).where(Status.project_id == Project.id).label("statuses")
)
TASK_COUNTS = (
    select(
        func.count().label("task_count"),
        func.count(Task.completed_at).label("completed_task_count"),
    )
    .where(Task.project_id == Project.id, Task.deleted_at.is_(None))
    .lateral()
)
_SELECT_PROJECTS = (
    select(
        *(column for column in Project.__table__.c if column.name in ProjectSchema.model_fields),
        convert_ids_to_text(PROJECT_MEMBER_IDS).label("member_ids"),
        STATUSES,
        TASK_COUNTS,
    )
    .join_from(Project, Membership, PROJECT_READ_CONDITION)
    .join(TASK_COUNTS, true())
    .where(
        Membership.user_id == bindparam("user_id"),
        Project.workspace_id == bindparam("workspace_id"),
    )
    .order_by(Project.updated_at.desc(), Project.id)
)
_SELECT_PROJECT = _SELECT_PROJECTS.where(Project.id == bindparam("project_id"))


def list_projects(viewer: Membership) -> ProjectList:
    """Return the projects that `viewer` may read, the most recently changed first."""
    return ProjectList(items=_load_project_rows(_SELECT_PROJECTS, viewer))


def serialize_project(project: Project, user_id: UUID) -> ProjectSchema:
    """Return `project` as listed for `user_id`, who is known to have read access."""
    viewer = load_membership(user_id, project.workspace_id)
    (row,) = _load_project_rows(_SELECT_PROJECT, viewer, project_id=project.id)
    return ProjectSchema.model_validate(row)


def _load_project_rows(
    statement: Executable, viewer: Membership, **parameters: object
) -> list[Row]:
    rows = load_rows(
        statement, user_id=viewer.user_id, workspace_id=viewer.workspace_id, **parameters
    )
    admin_ids = _list_visible_admin_ids(viewer)
    for row in rows:
        row["assignable_user_ids"] = (
            sorted({*row["member_ids"], *admin_ids}) if row["is_private"] else None
        )
        row["permissions"] = {
            "can_manage": can_manage_project(row["created_by"], viewer.user_id, viewer.role),
            "can_edit_tasks": not row["archived"],
        }
    return rows


def _list_visible_admin_ids(viewer: Membership) -> list[UuidText]:
    # A guest sees only the people who take part in their projects.
    if viewer.role is Role.GUEST:
        return []
    return [str(user_id) for user_id in list_member_ids(viewer.workspace_id, Role.ADMIN)]
