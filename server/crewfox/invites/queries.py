from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from crewfox.auth.models import User
from crewfox.clock import get_current_time
from crewfox.extensions import db
from crewfox.invites.models import Invite


def list_pending_invites(user_id: UUID) -> Sequence[Invite]:
    return db.session.scalars(
        select(Invite)
        .join(User, User.email == Invite.email)
        .where(
            User.id == user_id, Invite.response.is_(None), Invite.expires_at > get_current_time()
        )
        .order_by(Invite.expires_at.desc())
    ).all()


def list_unanswered_invites(workspace_id: UUID) -> Sequence[Invite]:
    return db.session.scalars(
        select(Invite)
        .where(Invite.workspace_id == workspace_id, Invite.response.is_(None))
        .order_by(Invite.created_at.desc())
    ).all()
