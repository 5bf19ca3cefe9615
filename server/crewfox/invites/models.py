from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewfox.auth.models import User
from crewfox.clock import get_current_time
from crewfox.models import Base, Timestamp, UuidPrimaryKey
from crewfox.workspaces.models import Role, Workspace

INVITE_LIFETIME = timedelta(days=7)


class InviteStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"


class Invite(Base):
    """The latest invite of one address to one workspace."""

    __tablename__ = "invites"
    __table_args__ = (UniqueConstraint("workspace_id", "email"),)

    id: Mapped[UuidPrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"))
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    project_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # ACCEPTED or DECLINED, once the invitee has responded.
    response: Mapped[InviteStatus | None]
    invited_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    created_at: Mapped[Timestamp]
    expires_at: Mapped[datetime]

    workspace: Mapped[Workspace] = relationship(lazy="joined", innerjoin=True)
    inviter: Mapped[User | None] = relationship(lazy="joined")

    @property
    def status(self) -> InviteStatus:
        is_expired = self.expires_at <= get_current_time()
        return self.response or (InviteStatus.EXPIRED if is_expired else InviteStatus.PENDING)

    @property
    def workspace_name(self) -> str:
        return self.workspace.name

    @property
    def inviter_name(self) -> str | None:
        return self.inviter.display_name if self.inviter else None
