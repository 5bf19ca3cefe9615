from sqlalchemy import ColumnElement, case, select

from crewfox.auth.models import User
from crewfox.extensions import db
from crewfox.members.schemas import MemberSchema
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
