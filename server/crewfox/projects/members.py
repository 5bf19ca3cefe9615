from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from crewfox.errors import ValidationFailedError
from crewfox.extensions import db
from crewfox.projects import events, signals
from crewfox.projects.models import Project, ProjectMember
from crewfox.realtime.publishing import notify_list_changed
from crewfox.revisions import lock_scope
from crewfox.signals import member_access_changed, member_joined
from crewfox.workspaces.models import Role
from crewfox.workspaces.permissions import list_member_ids


def lock_projects(workspace_id: UUID, *conditions: ColumnElement[bool]) -> Sequence[Project]:
    return db.session.scalars(
        select(Project)
        .where(Project.workspace_id == workspace_id, *conditions)
        .order_by(Project.id)
        .with_for_update(key_share=True, of=Project)
    ).all()


def add_project_members(project: Project, user_ids: Collection[UUID]) -> None:
    lock_scope(project)
    if unknown_ids := set(user_ids).difference(list_member_ids(project.workspace_id)):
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
    with events.publish_revoked_access(project):
        db.session.execute(delete(ProjectMember).filter_by(project_id=project.id, user_id=user_id))
    signals.project_member_removed.send(project, user_id=user_id)
    events.notify_project_members_changed(project)


@member_joined.connect
def add_to_invited_projects(
    workspace_id: UUID, *, user_id: UUID, project_ids: Sequence[UUID], **_: object
) -> None:
    for project in lock_projects(workspace_id, Project.id.in_(project_ids)):
        insert_project_members(project, [user_id])
    # A new admin becomes assignable in every private project.
    notify_list_changed("projects", list_member_ids(workspace_id), workspace_id)


@member_access_changed.connect
def update_project_memberships(workspace_id: UUID, *, user_id: UUID, role: Role | None) -> None:
    if role is None:
        project_ids = [project.id for project in lock_projects(workspace_id)]
        db.session.execute(
            delete(ProjectMember).where(
                ProjectMember.user_id == user_id, ProjectMember.project_id.in_(project_ids)
            )
        )
    member_ids = list_member_ids(workspace_id)
    notify_list_changed("projects", member_ids, workspace_id)
    notify_list_changed("conversations", member_ids, workspace_id)
