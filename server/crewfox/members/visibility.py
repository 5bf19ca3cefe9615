"""What a viewer may see of other members, as SQL over `Membership` and `User`."""

from sqlalchemy import ColumnElement, Label, and_, case, or_, select

from crewfox.auth.models import User
from crewfox.projects.models import Project, ProjectMember, ProjectParticipant
from crewfox.projects.permissions import select_readable_project_ids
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
    """Match the members and the participants of the guest's projects."""
    project_ids = select_readable_project_ids(guest.user_id).where(
        Project.workspace_id == guest.workspace_id
    )
    member_ids = select(ProjectMember.user_id).where(ProjectMember.project_id.in_(project_ids))
    participant_ids = select(ProjectParticipant.user_id).where(
        ProjectParticipant.project_id.in_(project_ids)
    )
    return Membership.user_id.in_(member_ids.union(participant_ids))
