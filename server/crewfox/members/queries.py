from sqlalchemy import ColumnElement, case, func, select

from crewfox.auth.models import User
from crewfox.extensions import db
from crewfox.members.schemas import MemberSchema
from crewfox.projects.models import Project
from crewfox.tasks.models import Task
from crewfox.workspaces.models import Membership, Role


def list_members(viewer: Membership, *conditions: ColumnElement[bool]) -> list[MemberSchema]:
    """Return the members who match `conditions` and are visible to `viewer`."""
    own_email = case((User.id == viewer.user_id, User.email)).label("email")
    rows = db.session.execute(
        select(
            Membership.user_id,
            Membership.role,
            Membership.joined_at,
            User.display_name,
            User.avatar_url,
            own_email if viewer.role is Role.GUEST else User.email,
        )
        .join(User)
        .where(Membership.workspace_id == viewer.workspace_id, *conditions)
        .order_by(User.search_text, User.id)
    )
    return [MemberSchema(**row) for row in rows.mappings()]


def count_open_tasks(membership: Membership) -> int:
    return db.session.scalars(
        select(func.count())
        .select_from(Task)
        .join(Project, Project.id == Task.project_id)
        .where(
            Project.workspace_id == membership.workspace_id,
            Task.assignee_ids.contains([membership.user_id]),
            Task.completed_at.is_(None),
            Task.deleted_at.is_(None),
        )
    ).one()
