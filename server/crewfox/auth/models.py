from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewfox.models import Base, Timestamp, UuidPrimaryKey, build_search_column


class SignInMethod(StrEnum):
    PASSWORD = "password"
    EMAIL = "email"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    # In lower case.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    avatar_url: Mapped[str | None]
    password_hash: Mapped[str | None]
    created_at: Mapped[Timestamp]
    search_text: Mapped[str] = build_search_column("display_name")

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class SessionToken(Base):
    __tablename__ = "session_tokens"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    sign_in_method: Mapped[SignInMethod]
    created_at: Mapped[Timestamp]
    last_used_at: Mapped[Timestamp]


class SignInChallenge(Base):
    """The link and the code of the latest sign-in mail to an address."""

    __tablename__ = "sign_in_challenges"

    email: Mapped[str] = mapped_column(primary_key=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
