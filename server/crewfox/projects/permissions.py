from collections.abc import Collection, Sequence
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    and_,
    bindparam,
    or_,
    select,
)

from crewfox.errors import ConflictError, ForbiddenError, NotFoundError, ValidationFailedError
from crewfox.extensions import db
from crewfox.models import Base, UuidOrParameter, build_row_lookup
from crewfox.projects.models import Project, ProjectMember
from crewfox.workspaces.models import ADMIN_ROLES, Membership, Role
from crewfox.workspaces.permissions import IS_IN_USER_IDS, build_role_condition


class ProjectResource(NamedTuple):
    """Identifies a project by one of its tasks, statuses, fields or automations."""

    model: type[Base]
    row_id: UUID


ProjectId = UUID | ProjectResource

IS_PROJECT_MEMBER = build_row_lookup(
    ProjectMember,
    ProjectMember.project_id == Project.id,
    ProjectMember.user_id == Membership.user_id,
)
# Joins each project to the memberships of the users who may read it.
PROJECT_READ_CONDITION = and_(
    Membership.workspace_id == Project.workspace_id,
    or_(
        build_role_condition(Role.ADMIN),
        and_(Membership.role == Role.MEMBER, ~Project.is_private),
        IS_PROJECT_MEMBER,
    ),
)
_SELECT_READER_IDS = (
    select(Membership.user_id)
    .join(Project, PROJECT_READ_CONDITION)
    .where(Project.id == bindparam("project_id"))
)
_FILTER_READER_IDS = _SELECT_READER_IDS.where(IS_IN_USER_IDS)


def select_readable_project_ids(user_id: UuidOrParameter) -> Select[UUID]:
    return (
        select(Project.id)
        .join(Membership, PROJECT_READ_CONDITION)
        .where(Membership.user_id == user_id)
    )


def list_project_reader_ids(project_id: UUID, *conditions: ColumnElement[bool]) -> Sequence[UUID]:
    statement = _SELECT_READER_IDS.where(*conditions)
    return db.session.scalars(statement, {"project_id": project_id}).all()


def filter_project_reader_ids(project_id: UUID, user_ids: Collection[UUID]) -> Sequence[UUID]:
    parameters = {"project_id": project_id, "user_ids": list(user_ids)}
    return db.session.scalars(_FILTER_READER_IDS, parameters).all()


def can_manage_project(creator_id: UUID | None, user_id: UUID, role: Role) -> bool:
    """Return whether a user who may read a project may also manage it."""
    return role in ADMIN_ROLES or (role is Role.MEMBER and creator_id == user_id)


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
    if not can_manage_project(project.created_by, user_id, role):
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


@cache
def _select_project_and_role(model: type[Base]) -> Select[Project, Role]:
    """Select the project that is, or that owns, the row `row_id` of `model`."""
    project_id: ColumnElement[UUID] = bindparam("row_id")
    if model is not Project:
        columns = model.__table__.c
        project_id = (
            select(columns.project_id).where(columns.id == bindparam("row_id")).scalar_subquery()
        )
    is_reader = and_(PROJECT_READ_CONDITION, Membership.user_id == bindparam("user_id"))
    return (
        select(Project, Membership.role)
        .outerjoin(Membership, is_reader)
        .where(Project.id == project_id, ~Project.is_deleted)
    )


def _load_project_and_role(user_id: UUID, project_id: ProjectId) -> tuple[Project, Role]:
    model, row_id = (Project, project_id) if isinstance(project_id, UUID) else project_id
    row = db.session.execute(
        _select_project_and_role(model), {"user_id": user_id, "row_id": row_id}
    ).one_or_none()
    if row is None:
        raise NotFoundError("The project, or the requested resource in it, does not exist.")
    project, role = row
    if role is None:
        raise ForbiddenError("The caller may not read the project.")
    return project, role
