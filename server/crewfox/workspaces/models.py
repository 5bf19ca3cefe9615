from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewfox.auth.models import User
from crewfox.models import Base, Timestamp, UuidPrimaryKey


class Role(StrEnum):
    """In descending order of privilege."""

    OWNER = "owner"
    ADMIN = "admin"
    MEMBER = "member"
    GUEST = "guest"

    def is_at_least(self, minimum_role: "Role") -> bool:
        roles = list(Role)
        return roles.index(self) <= roles.index(minimum_role)


ADMIN_ROLES = (Role.OWNER, Role.ADMIN)


class Workspace(Base):
    __tablename__ = "workspaces"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # An IANA time zone name.
    time_zone: Mapped[str] = mapped_column(default="UTC")
    # Regenerated after a restore from backup, which makes each device discard its cache.
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    created_at: Mapped[Timestamp]


class Membership(Base):
    __tablename__ = "memberships"

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    joined_at: Mapped[Timestamp]

    workspace: Mapped[Workspace] = relationship()
    user: Mapped[User] = relationship()
