"""Publishes to the sockets of all processes. PostgreSQL sends a notification at the commit."""

from collections.abc import Iterable
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import text

from crewfox.extensions import db
from crewfox.realtime.schemas import ListChangedEvent, ListName
from crewfox.schemas import Schema

# Payload: [event type, scope id, revision].
SCOPE_CHANNEL = "scope_changed"
# Payload: [recipient ids, frame].
EVENT_CHANNEL = "event_published"
# Payload: the token's id.
TOKEN_CHANNEL = "token_revoked"
CHANNELS = (SCOPE_CHANNEL, EVENT_CHANNEL, TOKEN_CHANNEL)

# A payload holds under 8,000 bytes. These ids take 6,000, which leaves the rest for the frame.
MAX_RECIPIENTS_PER_NOTIFICATION = 150

EVENT_PAYLOAD = TypeAdapter(tuple[list[UUID], str])
# A payload has no line break. psycopg encodes one string much faster than an array of JSON.
SEND_NOTIFICATIONS = text(
    "SELECT pg_notify(:channel, payload) FROM string_to_table(:payloads, chr(10)) AS payload"
)


def publish_event(event: Schema, recipient_ids: Iterable[UUID]) -> None:
    """Send `event`, which holds only ids and numbers, to the sockets of `recipient_ids`."""
    frame = event.model_dump_json()
    # Sorted, so that PostgreSQL recognizes a repeated event in one transaction and sends it once.
    distinct_ids = sorted(set(recipient_ids), key=int)
    payloads = []
    for start in range(0, len(distinct_ids), MAX_RECIPIENTS_PER_NOTIFICATION):
        batch = distinct_ids[start : start + MAX_RECIPIENTS_PER_NOTIFICATION]
        payloads.append(EVENT_PAYLOAD.dump_json((batch, frame)).decode())
    if payloads:
        _send_notifications(EVENT_CHANNEL, payloads)


def notify_list_changed(
    list_name: ListName, recipient_ids: Iterable[UUID], workspace_id: UUID | None = None
) -> None:
    """Tell `recipient_ids` to refetch the list `list_name`."""
    publish_event(ListChangedEvent(list=list_name, workspace_id=workspace_id), recipient_ids)


def notify_token_revoked(token_id: UUID) -> None:
    """Close the sockets that were opened with the token `token_id`."""
    _send_notifications(TOKEN_CHANNEL, [str(token_id)])


def _send_notifications(channel: str, payloads: list[str]) -> None:
    db.session.execute(SEND_NOTIFICATIONS, {"channel": channel, "payloads": "\n".join(payloads)})
