from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewfox.models import Base, Timestamp, UuidPrimaryKey


class ActivityEntry(Base):
    __tablename__ = "activity_entries"
    __table_args__ = (Index(None, "task_id", "sequence"),)

    id: Mapped[UuidPrimaryKey]
    # Entries are inserted under the project's lock, so within a task this is commit order.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Not a foreign key: the entry stays attributed to an automation after that is deleted.
    automation_id: Mapped[UUID | None]
    text: Mapped[str]
    at: Mapped[Timestamp]

    @property
    def actor_id(self) -> str | None:
        if self.automation_id:
            return f"automation:{self.automation_id}"
        return str(self.user_id) if self.user_id else None
