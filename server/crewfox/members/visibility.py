"""What a viewer may see of other members, as SQL over `Membership` and `User`."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Label,
    and_,
    case,
    or_,
    select,
    union,
)

from crewfox.activity.models import ActivityEntry
from crewfox.auth.models import User
from crewfox.messages.models import Message
from crewfox.projects.models import Project, ProjectMember
from crewfox.projects.permissions import select_readable_project_ids
from crewfox.tasks.models import Task
from crewfox.workspaces.models import Membership, Role


def build_visibility_condition(viewer: Membership) -> ColumnElement[bool]:
    is_in_workspace = Membership.workspace_id == viewer.workspace_id
    if viewer.role is not Role.GUEST:
        return is_in_workspace
    is_participant = Membership.user_id.in_(_select_participant_ids(viewer))
    return and_(is_in_workspace, or_(Membership.user_id == viewer.user_id, is_participant))


def build_visible_email(viewer: Membership) -> Label[str]:
    if viewer.role is Role.GUEST:
        return case((User.id == viewer.user_id, User.email)).label("email")
    return User.email.label("email")


def _select_participant_ids(guest: Membership) -> CompoundSelect[UUID | None]:
    """Select who is listed in the guest's projects, changed a task there or wrote in their chat."""
    project_ids = select_readable_project_ids(guest.user_id).where(
        Project.workspace_id == guest.workspace_id
    )
    return union(
        select(ProjectMember.user_id).where(ProjectMember.project_id.in_(project_ids)),
        select(ActivityEntry.user_id).join(Task).where(Task.project_id.in_(project_ids)),
        select(Message.sender_id)
        .join(Project, Project.conversation_id == Message.conversation_id)
        .where(Project.id.in_(project_ids)),
    )
