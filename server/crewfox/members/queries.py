from sqlalchemy import func, select

from crewfox.auth.models import User
from crewfox.extensions import db
from crewfox.members.schemas import MemberList
from crewfox.members.visibility import (
    build_viewer_parameters,
    build_visibility_condition,
    build_visible_email,
)
from crewfox.projects.models import Project
from crewfox.rows import load_rows
from crewfox.tasks.models import Task
from crewfox.workspaces.models import Membership


def list_members(viewer: Membership) -> MemberList:
    statement = (
        select(
            Membership.user_id,
            Membership.role,
            Membership.joined_at,
            User.display_name,
            User.avatar_url,
            build_visible_email(viewer.role),
        )
        .join(User)
        .where(build_visibility_condition(viewer.role))
        .order_by(User.search_text, User.id)
    )
    return MemberList(items=load_rows(statement, **build_viewer_parameters(viewer)))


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
