"""Fixed-window rate limits. The counters are in PostgreSQL, so they are exact across processes."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from crewfox.clock import get_current_time
from crewfox.errors import RateLimitedError
from crewfox.extensions import db
from crewfox.jobs import register_job
from crewfox.models import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    # What is counted, in the plural. Unique among the limits.
    name: str
    max_count: int
    window: timedelta

    def record_hit(self, subject: object) -> None:
        """Count a hit for `subject` in the current transaction, or raise `RateLimitedError`."""
        now = get_current_time()
        counter = RateLimitCounter
        is_expired = counter.expires_at <= now
        hit_count, expires_at = db.session.execute(
            insert(counter)
            .values(key=self._build_key(subject), hit_count=1, expires_at=now + self.window)
            .on_conflict_do_update(
                index_elements=[counter.key],
                set_={
                    "hit_count": case((is_expired, 1), else_=counter.hit_count + 1),
                    "expires_at": case((is_expired, now + self.window), else_=counter.expires_at),
                },
            )
            .returning(counter.hit_count, counter.expires_at)
        ).one()
        if hit_count > self.max_count:
            window_minutes = self.window // timedelta(minutes=1)
            error = RateLimitedError(
                f"The limit is {self.max_count} {self.name} in {window_minutes} minutes."
            )
            error.headers["Retry-After"] = str(math.ceil((expires_at - now).total_seconds()))
            raise error

    def revert_hit(self, subject: object) -> None:
        db.session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key == self._build_key(subject))
            .values(hit_count=RateLimitCounter.hit_count - 1)
        )

    def _build_key(self, subject: object) -> str:
        # Hashed, so the table holds no e-mail or IP address in plain text.
        return hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()


@register_job(interval=timedelta(hours=1))
def delete_expired_rate_limit_counters() -> None:
    db.session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
    )
