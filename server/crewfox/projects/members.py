from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from crewfox.errors import ValidationFailedError
from crewfox.extensions import db
from crewfox.projects import events, signals
from crewfox.projects.models import Project, ProjectMember
from crewfox.projects.permissions import filter_project_reader_ids
from crewfox.revisions import lock_scope
from crewfox.signals import member_access_changed, member_joined
from crewfox.workspaces.events import notify_workspace_members
from crewfox.workspaces.models import Role
from crewfox.workspaces.permissions import filter_member_ids


def lock_projects(workspace_id: UUID, *conditions: ColumnElement[bool]) -> Sequence[UUID]:
    """Lock the workspace's projects that match `conditions`, and return their ids."""
    return db.session.scalars(
        select(Project.id)
        .where(Project.workspace_id == workspace_id, *conditions)
        .order_by(Project.id)
        .with_for_update(key_share=True, of=Project)
    ).all()


def add_project_members(project: Project, user_ids: Collection[UUID]) -> None:
    lock_scope(project)
    member_ids = filter_member_ids(project.workspace_id, user_ids)
    if unknown_ids := set(user_ids).difference(member_ids):
        raise ValidationFailedError(
            f"User {min(unknown_ids)} is not a member of workspace {project.workspace_id}.",
            code="user_not_in_workspace",
        )
    insert_project_members(project, user_ids)


def insert_project_members(project: Project, user_ids: Collection[UUID]) -> None:
    """Add `user_ids`, who are known to be in the workspace, to the locked `project`."""
    if not user_ids:
        return
    inserted_ids = db.session.scalars(
        insert(ProjectMember).on_conflict_do_nothing().returning(ProjectMember.user_id),
        [{"project_id": project.id, "user_id": user_id} for user_id in user_ids],
    ).all()
    if inserted_ids:
        events.notify_project_members_changed(project)


def remove_project_member(project: Project, user_id: UUID) -> None:
    lock_scope(project)
    previous_reader_ids = filter_project_reader_ids(project.id, [user_id])
    db.session.execute(delete(ProjectMember).filter_by(project_id=project.id, user_id=user_id))
    events.publish_revoked_access(project, previous_reader_ids)
    signals.project_member_removed.send(project, user_id=user_id)
    events.notify_project_members_changed(project)


@member_joined.connect
def add_to_invited_projects(
    workspace_id: UUID, *, user_id: UUID, project_ids: Sequence[UUID], **_: object
) -> None:
    for project_id in lock_projects(workspace_id, Project.id.in_(project_ids)):
        insert_project_members(db.session.get_one(Project, project_id), [user_id])
    # A new admin becomes assignable in every private project.
    notify_workspace_members(workspace_id, "projects")


@member_access_changed.connect
def update_project_memberships(workspace_id: UUID, *, user_id: UUID, role: Role | None) -> None:
    if role is None:
        lock_projects(workspace_id)
        project_ids = select(Project.id).where(Project.workspace_id == workspace_id)
        db.session.execute(
            delete(ProjectMember).where(
                ProjectMember.user_id == user_id, ProjectMember.project_id.in_(project_ids)
            )
        )
    notify_workspace_members(workspace_id, "projects")
