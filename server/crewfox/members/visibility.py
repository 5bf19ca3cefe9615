"""What a viewer may see of other members, as SQL over `Membership` and `User`."""

from sqlalchemy import (
    ColumnElement,
    Label,
    and_,
    case,
    exists,
    or_,
    select,
)

from crewfox.activity.models import ActivityEntry
from crewfox.auth.models import User
from crewfox.extensions import db
from crewfox.messages.models import Message
from crewfox.projects.models import Project, ProjectMember
from crewfox.projects.permissions import select_readable_project_ids
from crewfox.tasks.models import Task
from crewfox.workspaces.models import Membership, Role


def build_visibility_condition(viewer: Membership) -> ColumnElement[bool]:
    is_in_workspace = Membership.workspace_id == viewer.workspace_id
    if viewer.role is not Role.GUEST:
        return is_in_workspace
    is_participant = _build_participation_condition(viewer)
    return and_(is_in_workspace, or_(Membership.user_id == viewer.user_id, is_participant))


def build_visible_email(viewer: Membership) -> Label[str]:
    if viewer.role is Role.GUEST:
        return case((User.id == viewer.user_id, User.email)).label("email")
    return User.email.label("email")


def _build_participation_condition(guest: Membership) -> ColumnElement[bool]:
    """Match who is listed in the guest's projects, wrote in their chat or changed a task there."""
    project_ids = select_readable_project_ids(guest.user_id).where(
        Project.workspace_id == guest.workspace_id
    )
    conversation_ids = db.session.scalars(
        project_ids.with_only_columns(Project.conversation_id)
    ).all()
    return or_(
        Membership.user_id.in_(
            select(ProjectMember.user_id).where(ProjectMember.project_id.in_(project_ids))
        ),
        exists().where(
            Message.sender_id == Membership.user_id, Message.conversation_id.in_(conversation_ids)
        ),
        Membership.user_id.in_(
            select(ActivityEntry.user_id).join(Task).where(Task.project_id.in_(project_ids))
        ),
    )
