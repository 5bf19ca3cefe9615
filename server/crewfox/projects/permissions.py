from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    exists,
    literal,
    or_,
    select,
)

from crewfox.errors import ConflictError, ForbiddenError, NotFoundError, ValidationFailedError
from crewfox.extensions import db
from crewfox.models import Base
from crewfox.projects.models import Project, ProjectMember
from crewfox.workspaces.models import ADMIN_ROLES, Membership, Role

# A project's id, or the result of `select_project_id`.
ProjectId = UUID | ColumnElement[UUID]

IS_PROJECT_MEMBER = (
    exists()
    .where(ProjectMember.project_id == Project.id, ProjectMember.user_id == Membership.user_id)
    .correlate_except(ProjectMember)
)
# Joins each project to the memberships of the users who may read it.
PROJECT_READ_CONDITION = and_(
    Membership.workspace_id == Project.workspace_id,
    or_(
        Membership.role.in_(ADMIN_ROLES),
        and_(Membership.role == Role.MEMBER, ~Project.is_private),
        IS_PROJECT_MEMBER,
    ),
)
_SELECT_PROJECT_AND_ROLE = select(Project, Membership.role).outerjoin(
    Membership, and_(PROJECT_READ_CONDITION, Membership.user_id == bindparam("user_id"))
)


def select_readable_project_ids(user_id: UUID) -> Select[UUID]:
    return (
        select(Project.id)
        .join(Membership, PROJECT_READ_CONDITION)
        .where(Membership.user_id == user_id)
    )


def select_project_id(model: type[Base], row_id: UUID) -> ProjectId:
    """Return a subquery for the `project_id` of a task, status, field or automation."""
    columns = model.__table__.c
    return select(columns.project_id).where(columns.id == row_id).scalar_subquery()


def list_project_reader_ids(project_id: UUID, *conditions: ColumnElement[bool]) -> Sequence[UUID]:
    return db.session.scalars(
        select(Membership.user_id)
        .join(Project, PROJECT_READ_CONDITION)
        .where(Project.id == project_id, *conditions)
    ).all()


def filter_project_reader_ids(project_id: UUID, user_ids: Collection[UUID]) -> Sequence[UUID]:
    is_candidate = Membership.user_id == any_(literal(list(user_ids), ARRAY(Uuid)))
    return list_project_reader_ids(project_id, is_candidate)


def can_manage_project(project: Project, user_id: UUID, role: Role) -> bool:
    """Return whether a user who may read `project` may also manage it."""
    return role in ADMIN_ROLES or (role is Role.MEMBER and project.created_by == user_id)


def load_readable_project(user_id: UUID, project_id: ProjectId) -> Project:
    project, _role = _load_project_and_role(user_id, project_id)
    return project


def load_editable_project(user_id: UUID, project_id: ProjectId) -> Project:
    """Return a project whose tasks the user may change."""
    project = load_readable_project(user_id, project_id)
    require_active_project(project)
    return project


def load_manageable_project(
    user_id: UUID, project_id: ProjectId, *, allow_archived: bool = False
) -> Project:
    project, role = _load_project_and_role(user_id, project_id)
    if not can_manage_project(project, user_id, role):
        raise ForbiddenError(f"Only its creator or an admin may manage project {project.id}.")
    if not allow_archived:
        require_active_project(project)
    return project


def require_active_project(project: Project) -> None:
    if project.archived:
        raise ConflictError(
            f"Project {project.id} is archived and read-only.", code="project_archived"
        )


def require_project_readers(project_id: UUID, user_ids: Collection[UUID]) -> None:
    """Raise `ValidationFailedError` unless each of `user_ids` may read the project."""
    if not user_ids:
        return
    reader_ids = filter_project_reader_ids(project_id, user_ids)
    if rejected_ids := set(user_ids).difference(reader_ids):
        raise ValidationFailedError(
            f"User {min(rejected_ids)} cannot read project {project_id}.",
            code="user_not_assignable",
        )


def _load_project_and_role(user_id: UUID, project_id: ProjectId) -> tuple[Project, Role]:
    row = db.session.execute(
        _SELECT_PROJECT_AND_ROLE.where(Project.id == project_id), {"user_id": user_id}
    ).one_or_none()
    if row is None:
        raise NotFoundError("The project, or the requested resource in it, does not exist.")
    project, role = row
    if role is None:
        raise ForbiddenError("The caller may not read the project.")
    return project, role
