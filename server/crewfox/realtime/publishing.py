"""Publishes to the sockets of all processes. PostgreSQL sends a notification at the commit."""

import json
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select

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


def publish_event(event: Schema, recipient_ids: Iterable[UUID]) -> None:
    """Send `event`, which holds only ids and numbers, to the sockets of `recipient_ids`."""
    frame = event.model_dump_json()
    sorted_ids = sorted({str(recipient_id) for recipient_id in recipient_ids})
    for start in range(0, len(sorted_ids), MAX_RECIPIENTS_PER_NOTIFICATION):
        batch = sorted_ids[start : start + MAX_RECIPIENTS_PER_NOTIFICATION]
        _send_notification(EVENT_CHANNEL, json.dumps([batch, frame]))


def notify_list_changed(
    list_name: ListName, recipient_ids: Iterable[UUID], workspace_id: UUID | None = None
) -> None:
    """Tell `recipient_ids` to refetch the list `list_name`."""
    publish_event(ListChangedEvent(list=list_name, workspace_id=workspace_id), recipient_ids)


def notify_token_revoked(token_id: UUID) -> None:
    """Close the sockets that were opened with the token `token_id`."""
    _send_notification(TOKEN_CHANNEL, str(token_id))


def _send_notification(channel: str, payload: str) -> None:
    db.session.execute(select(func.pg_notify(channel, payload)))
