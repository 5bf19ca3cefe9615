from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import insert, select

from crewfox.activity.models import ActivityEntry
from crewfox.activity.schemas import ActivityEntryList
from crewfox.extensions import db

PAGE_SIZE = 50

# Each task write runs this under the project's lock. A flush would take three times as long.
_INSERT_ENTRY = insert(ActivityEntry.__table__)


@dataclass(frozen=True)
class Actor:
    """The user or the automation that makes a change."""

    user_id: UUID | None = None
    automation_id: UUID | None = None


def record_activity(task_id: UUID, actor: Actor, text: str) -> None:
    """Add an entry. Users read `text` after the actor's name, as in "Ana moved this to Done"."""
    db.session.execute(
        _INSERT_ENTRY,
        {
            "task_id": task_id,
            "user_id": actor.user_id,
            "automation_id": actor.automation_id,
            "text": text,
        },
    )


def list_activity(task_id: UUID, cursor: str | None) -> ActivityEntryList:
    statement = (
        select(ActivityEntry)
        .where(ActivityEntry.task_id == task_id)
        .order_by(ActivityEntry.sequence.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        statement = statement.where(ActivityEntry.sequence <= int(cursor))
    entries = db.session.scalars(statement).all()
    next_cursor = str(entries[PAGE_SIZE].sequence) if len(entries) > PAGE_SIZE else None
    return ActivityEntryList(items=entries[:PAGE_SIZE], next_cursor=next_cursor)
