from uuid import UUID

from sqlalchemy import ColumnElement, column, func, select, true

from crewfox.extensions import db
from crewfox.projects.models import Project, ProjectMember, Status
from crewfox.projects.permissions import PROJECT_READ_CONDITION, can_manage_project
from crewfox.projects.schemas import ProjectPermissions, ProjectSchema
from crewfox.tasks.models import Task
from crewfox.workspaces.models import Membership, Role
from crewfox.workspaces.permissions import list_member_ids, load_membership

PROJECT_MEMBER_IDS = func.array(
    select(ProjectMember.user_id)
    .where(ProjectMember.project_id == Project.id)
    .order_by(ProjectMember.added_at, ProjectMember.user_id)
    .scalar_subquery()
)
# As JSON, which loads several times faster than the entities of `Project.statuses`.
STATUSES = (
    select(func.json_agg(column(Status.__tablename__)).aggregate_order_by(Status.order))
    .where(Status.project_id == Project.id)
    .scalar_subquery()
)
TASK_COUNTS = (
    select(func.count(), func.count(Task.completed_at))
    .where(Task.project_id == Project.id, Task.deleted_at.is_(None))
    .lateral()
)


def list_projects(viewer: Membership, *conditions: ColumnElement[bool]) -> list[ProjectSchema]:
    """Return the projects that `viewer` may read, the most recently changed first."""
    rows = db.session.execute(
        select(Project, PROJECT_MEMBER_IDS, STATUSES, *TASK_COUNTS.c)
        .join_from(Project, Membership, PROJECT_READ_CONDITION)
        .join(TASK_COUNTS, true())
        .where(Membership.user_id == viewer.user_id, Project.workspace_id == viewer.workspace_id)
        .where(*conditions)
        .order_by(Project.updated_at.desc(), Project.id)
    ).all()
    # A guest sees only the people who take part in their projects.
    is_guest = viewer.role is Role.GUEST
    admin_ids = [] if is_guest else list_member_ids(viewer.workspace_id, Role.ADMIN)
    return [
        ProjectSchema(
            id=project.id,
            workspace_id=project.workspace_id,
            name=project.name,
            description=project.description,
            is_private=project.is_private,
            member_ids=member_ids,
            assignable_user_ids=sorted({*member_ids, *admin_ids}) if project.is_private else None,
            statuses=statuses,
            default_view=project.default_view,
            archived=project.archived,
            created_by=project.created_by,
            updated_at=project.updated_at,
            conversation_id=project.conversation_id,
            revision=project.revision,
            task_count=task_count,
            completed_task_count=completed_task_count,
            permissions=ProjectPermissions(
                can_manage=can_manage_project(project, viewer.user_id, viewer.role),
                can_edit_tasks=not project.archived,
            ),
        )
        for project, member_ids, statuses, task_count, completed_task_count in rows
    ]


def serialize_project(project: Project, user_id: UUID) -> ProjectSchema:
    """Return `project` as listed for `user_id`, who is known to have read access."""
    viewer = load_membership(user_id, project.workspace_id)
    (schema,) = list_projects(viewer, Project.id == project.id)
    return schema
