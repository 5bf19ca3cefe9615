from datetime import date, datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewfox.models import Base, Timestamp, UuidPrimaryKey


class Automation(Base):
    __tablename__ = "automations"

    id: Mapped[UuidPrimaryKey]
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    # The creation order, in which automations run.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    enabled: Mapped[bool] = mapped_column(default=True)
    # Due dates that passed before this time do not fire the trigger.
    enabled_at: Mapped[Timestamp]
    # The three clauses of an `AutomationRule`.
    trigger: Mapped[JsonValue] = mapped_column(JSONB)
    condition: Mapped[JsonValue] = mapped_column(JSONB)
    action: Mapped[JsonValue] = mapped_column(JSONB)
    # The names of the deleted statuses and fields that the clauses refer to, by id.
    deleted_names: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    last_run_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
    run_count: Mapped[int] = mapped_column(default=0)
    consecutive_failure_count: Mapped[int] = mapped_column(default=0)


class HandledDueDate(Base):
    """Makes a due-date trigger fire once per automation, task and due date."""

    __tablename__ = "handled_due_dates"

    automation_id: Mapped[UUID] = mapped_column(
        ForeignKey("automations.id", ondelete="CASCADE"), primary_key=True
    )
    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    due_date: Mapped[date] = mapped_column(primary_key=True)
