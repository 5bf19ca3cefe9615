"""What a viewer may see of other members, as SQL over `Membership` and `User`.

A statement that uses this SQL needs the parameters from `build_viewer_parameters`.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, Label, Uuid, and_, bindparam, case, or_, select

from crewfox.auth.models import User
from crewfox.projects.models import Project, ProjectMember, ProjectParticipant
from crewfox.projects.permissions import select_readable_project_ids
from crewfox.workspaces.models import Membership, Role

VIEWER_ID = bindparam("viewer_id", type_=Uuid())
VIEWER_WORKSPACE_ID = bindparam("viewer_workspace_id", type_=Uuid())


def build_viewer_parameters(viewer: Membership) -> dict[str, UUID]:
    return {VIEWER_ID.key: viewer.user_id, VIEWER_WORKSPACE_ID.key: viewer.workspace_id}


def build_visibility_condition(viewer_role: Role) -> ColumnElement[bool]:
    is_in_workspace = Membership.workspace_id == VIEWER_WORKSPACE_ID
    if viewer_role is not Role.GUEST:
        return is_in_workspace
    is_participant = _build_participation_condition()
    return and_(is_in_workspace, or_(Membership.user_id == VIEWER_ID, is_participant))


def build_visible_email(viewer_role: Role) -> Label[str]:
    if viewer_role is Role.GUEST:
        return case((User.id == VIEWER_ID, User.email)).label("email")
    return User.email.label("email")


def _build_participation_condition() -> ColumnElement[bool]:
    """Match the members and the participants of the viewer's projects."""
    project_ids = select_readable_project_ids(VIEWER_ID).where(
        Project.workspace_id == VIEWER_WORKSPACE_ID
    )
    member_ids = select(ProjectMember.user_id).where(ProjectMember.project_id.in_(project_ids))
    participant_ids = select(ProjectParticipant.user_id).where(
        ProjectParticipant.project_id.in_(project_ids)
    )
    return Membership.user_id.in_(member_ids.union(participant_ids))
