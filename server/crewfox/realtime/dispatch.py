"""Runs the handler of each frame that a client sends."""

from uuid import UUID

from flask import current_app

from crewfox.errors import ValidationFailedError, convert_exception, parse_json
from crewfox.extensions import db
from crewfox.realtime.registry import client_event_handlers
from crewfox.realtime.schemas import AckEvent, ClientEventEnvelope, ErrorEvent, PongEvent
from crewfox.schemas import Schema


def dispatch_frame(user_id: UUID, frame: str | bytes) -> Schema | None:
    """Handle `frame` and return the reply, if any. A failure becomes an `ErrorEvent`."""
    client_id = None
    try:
        envelope = parse_json(ClientEventEnvelope, frame)
        if envelope.type == "ping":
            return PongEvent()
        client_id = envelope.client_id
        revision = _run_handler(user_id, envelope.type, frame)
    except Exception as error:
        api_error = convert_exception(error)
        return ErrorEvent(client_id=client_id, status=api_error.status, error=api_error.to_schema())
    return AckEvent(client_id=client_id, revision=revision or 0) if client_id else None


def _run_handler(user_id: UUID, event_type: str, frame: str | bytes) -> int | None:
    handler = client_event_handlers.get(event_type)
    if handler is None:
        raise ValidationFailedError(f"type {event_type!r} is not a client event.")
    event = parse_json(handler.schema, frame)
    # A new app context has its own session, which releases its connection when the context ends.
    with current_app.app_context():
        revision = handler.handle_event(user_id, event)
        db.session.commit()
    return revision
