"""Publishes to the sockets of all processes. PostgreSQL sends a notification at the commit."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID
from weakref import WeakKeyDictionary

from pydantic import TypeAdapter
from sqlalchemy import text
from sqlalchemy.event import listens_for
from sqlalchemy.orm import Session, SessionTransaction

from crewfox.extensions import db
from crewfox.realtime.registry import Audience
from crewfox.realtime.schemas import ListChangedEvent, ListName
from crewfox.schemas import Schema

# Payload: [event type, scope id, revision].
SCOPE_CHANNEL = "scope_changed"
# Payload: [an audience or recipient ids, frames].
EVENT_CHANNEL = "event_published"
# Payload: the token's id.
TOKEN_CHANNEL = "token_revoked"
CHANNELS = (SCOPE_CHANNEL, EVENT_CHANNEL, TOKEN_CHANNEL)

# A payload holds under 8,000 bytes. These ids take 6,000, which leaves the rest for the frames.
MAX_RECIPIENTS_PER_NOTIFICATION = 150

Recipients = Audience | Iterable[UUID]

EVENT_PAYLOAD = TypeAdapter(tuple[Audience | list[UUID], list[str]])
# A payload has no line break. psycopg encodes one string much faster than an array of JSON.
SEND_NOTIFICATIONS = text(
    "SELECT pg_notify(:channel, payload) FROM string_to_table(:payloads, chr(10)) AS payload"
)

# Each transaction's payloads by channel. A rollback ends the transaction, which discards them.
_queued_payloads = WeakKeyDictionary[SessionTransaction, dict[str, list[str]]]()


def publish_event(event: Schema, recipients: Recipients) -> None:
    """Send `event`, which holds only ids and numbers, to the sockets of `recipients`."""
    _publish_events([event], recipients)


def notify_list_changed(
    list_name: ListName, recipients: Recipients, workspace_id: UUID | None = None
) -> None:
    notify_lists_changed([list_name], recipients, workspace_id)


def notify_lists_changed(
    list_names: Iterable[ListName], recipients: Recipients, workspace_id: UUID | None
) -> None:
    """Tell `recipients` to refetch the lists `list_names`."""
    events = [ListChangedEvent(list=name, workspace_id=workspace_id) for name in list_names]
    _publish_events(events, recipients)


def notify_token_revoked(token_id: UUID) -> None:
    """Close the sockets that were opened with the token `token_id`."""
    _queue_notifications(TOKEN_CHANNEL, [str(token_id)])


def _publish_events(events: Iterable[Schema], recipients: Recipients) -> None:
    frames = [event.model_dump_json() for event in events]
    batches = [recipients] if isinstance(recipients, Audience) else _split_into_batches(recipients)
    if payloads := [EVENT_PAYLOAD.dump_json((batch, frames)).decode() for batch in batches]:
        _queue_notifications(EVENT_CHANNEL, payloads)


def _split_into_batches(recipient_ids: Iterable[UUID]) -> list[list[UUID]]:
    # Sorted, so that PostgreSQL recognizes a repeated event in one transaction and sends it once.
    distinct_ids = sorted(set(recipient_ids), key=int)
    return [
        distinct_ids[start : start + MAX_RECIPIENTS_PER_NOTIFICATION]
        for start in range(0, len(distinct_ids), MAX_RECIPIENTS_PER_NOTIFICATION)
    ]


def _queue_notifications(channel: str, payloads: list[str]) -> None:
    session = db.session()
    if session.in_nested_transaction():
        # PostgreSQL discards these if the savepoint is rolled back.
        _send_notifications(session, channel, payloads)
    else:
        transaction = session.get_transaction() or session.begin()
        _queued_payloads.setdefault(transaction, defaultdict(list))[channel] += payloads


@listens_for(db.session, "before_commit")
def _send_queued_notifications(session: Session) -> None:
    """Take one round trip per channel, however many events the transaction has published."""
    if not session.in_nested_transaction() and (transaction := session.get_transaction()):
        for channel, payloads in _queued_payloads.pop(transaction, {}).items():
            _send_notifications(session, channel, payloads)


def _send_notifications(session: Session, channel: str, payloads: list[str]) -> None:
    session.execute(SEND_NOTIFICATIONS, {"channel": channel, "payloads": "\n".join(payloads)})
