"""Applies a write once, however often a client repeats it with the same Idempotency-Key."""

from collections.abc import Callable
from datetime import timedelta
from urllib.parse import quote
from uuid import UUID

from flask import Response, request
from sqlalchemy import ForeignKey, delete, text
from sqlalchemy.orm import Mapped, mapped_column

from crewfox.caller import get_current_user_id
from crewfox.clock import get_current_time
from crewfox.errors import ValidationFailedError
from crewfox.extensions import db
from crewfox.jobs import register_job
from crewfox.models import Base, Timestamp

IDEMPOTENCY_HEADER = "Idempotency-Key"
MAX_KEY_LENGTH = 255
RETENTION_PERIOD = timedelta(days=30)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    request_line: Mapped[str]
    response_status: Mapped[int | None]
    response_body: Mapped[bytes | None]
    created_at: Mapped[Timestamp] = mapped_column(index=True)


# Textual SQL, because these run on every queued write and need no per-call construction.
INSERT_RECORD = text("""
    INSERT INTO idempotency_records (user_id, key, request_line, created_at)
    VALUES (:user_id, :key, :request_line, now())
    ON CONFLICT (user_id, key) DO UPDATE SET request_line = excluded.request_line
        WHERE idempotency_records.response_status IS NULL
    RETURNING key
""")
STORE_RESPONSE = text("""
    UPDATE idempotency_records SET response_status = :status, response_body = :body
    WHERE user_id = :user_id AND key = :key
""")


def run_idempotently(key: str, create_response: Callable[[], Response]) -> Response:
    """Return the response recorded for `key`, or call `create_response` and record its result.

    The record is written in the request's transaction. A concurrent duplicate blocks on the
    primary key until that transaction ends. A failed request leaves no record, or one without a
    response if it committed a rate limit hit; either way its key stays usable.
    """
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        raise ValidationFailedError(
            f"{IDEMPOTENCY_HEADER} must have at most {MAX_KEY_LENGTH} printable characters."
        )
    primary_key = {"user_id": get_current_user_id(), "key": key}
    request_line = f"{request.method} {quote(request.path)}"

    if db.session.scalar(INSERT_RECORD, {**primary_key, "request_line": request_line}):
        response = create_response()
        db.session.execute(
            STORE_RESPONSE, {**primary_key, "status": response.status_code, "body": response.data}
        )
        return response

    record = db.session.get_one(IdempotencyRecord, primary_key)
    if record.request_line != request_line:
        raise ValidationFailedError(
            f"{IDEMPOTENCY_HEADER} was already used for {record.request_line}.",
            code="idempotency_key_reused",
        )
    return Response(record.response_body, record.response_status, mimetype="application/json")


@register_job(interval=timedelta(hours=1))
def delete_expired_idempotency_records() -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff))
