from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from crewfox.models import Base, Timestamp, UuidPrimaryKey


class QueuedMail(Base):
    """A mail that the SMTP server has not yet accepted."""

    __tablename__ = "queued_mails"

    id: Mapped[UuidPrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[Timestamp] = mapped_column(index=True)
    expires_at: Mapped[datetime]
