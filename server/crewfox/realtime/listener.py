"""Receives PostgreSQL notifications and delivers their events to this process's sockets."""

import json
import logging
import time
from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Set
from threading import Thread
from uuid import UUID

import psycopg
from flask import Flask
from psycopg import Notify

from crewfox.config import DATABASE_KEEPALIVE_PARAMETERS
from crewfox.extensions import db
from crewfox.realtime.connections import connection_registry
from crewfox.realtime.publishing import (
    CHANNELS,
    EVENT_CHANNEL,
    EVENT_PAYLOAD,
    SCOPE_CHANNEL,
    TOKEN_CHANNEL,
)
from crewfox.realtime.registry import (
    Audience,
    ChangeSetLoader,
    ScopeChange,
    audience_filters,
    change_set_loaders,
)

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
CONNECT_TIMEOUT_SECONDS = 5
# After a batch with this many scope changes, a delay lets more of them share the next queries.
BUSY_CHANGE_COUNT = 5
BUSY_DELAY_SECONDS = 0.02

# An event type and a scope id.
ChangeKey = tuple[str, UUID]


def start_listener(app: Flask) -> None:
    Thread(target=_run_listener, args=(app,), daemon=True).start()
    connection_registry.accepting.wait(CONNECT_TIMEOUT_SECONDS)


def open_listen_connection(app: Flask) -> psycopg.Connection:
    connection = psycopg.connect(
        app.config["DATABASE_URL"],
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        **DATABASE_KEEPALIVE_PARAMETERS,
    )
    for channel in CHANNELS:
        connection.execute(f"LISTEN {channel}")
    return connection


def deliver_notifications(app: Flask, notifications: Iterable[Notify]) -> None:
    """Deliver a batch of `notifications`, all of which were received before this call."""
    frames_by_audience: dict[Audience, list[str]] = defaultdict(list)
    since_revisions: dict[ChangeKey, int] = {}
    for notification in notifications:
        if notification.channel == TOKEN_CHANNEL:
            connection_registry.close_token_connections(UUID(notification.payload))
        elif notification.channel == EVENT_CHANNEL:
            recipients, frames = EVENT_PAYLOAD.validate_json(notification.payload)
            if isinstance(recipients, Audience):
                frames_by_audience[recipients] += frames
            else:
                _send_frames(frames, recipients)
        else:
            event_type, scope_id, revision = json.loads(notification.payload)
            # A change set extends to the current revision, so it covers the rest of the batch.
            since_revisions.setdefault((event_type, UUID(scope_id)), revision - 1)

    connected_user_ids = connection_registry.get_user_ids()
    if not connected_user_ids or not (frames_by_audience or since_revisions):
        return
    with app.app_context():
        # In one snapshot, no row can have been written after one of its recipients lost access.
        db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        for audience, frames in frames_by_audience.items():
            filter_user_ids = audience_filters[audience.name]
            _send_frames(frames, filter_user_ids(audience.subject_id, connected_user_ids))
        # Last, because the state that it loads is newer than that of any event in the batch.
        _deliver_change_sets(since_revisions, connected_user_ids)
        # After a rollback, psycopg would discard the connection's prepared statements.
        db.session.commit()


def _run_listener(app: Flask) -> None:
    while True:
        try:
            with open_listen_connection(app) as connection:
                connection_registry.accepting.set()
                while True:
                    batch = [*connection.notifies(stop_after=1), *connection.notifies(timeout=0)]
                    deliver_notifications(app, batch)
                    if sum(item.channel == SCOPE_CHANNEL for item in batch) >= BUSY_CHANGE_COUNT:
                        time.sleep(BUSY_DELAY_SECONDS)
        except Exception:
            # Events may have been lost. Each client syncs again when it reconnects.
            logger.exception("The listener failed; closing all sockets and reconnecting")
            connection_registry.suspend()
            time.sleep(RECONNECT_DELAY_SECONDS)


def _deliver_change_sets(
    since_revisions: Mapping[ChangeKey, int], connected_user_ids: Set[UUID]
) -> None:
    changes_by_loader: dict[ChangeSetLoader, list[ScopeChange]] = defaultdict(list)
    for (event_type, scope_id), since_revision in since_revisions.items():
        change = ScopeChange(event_type, scope_id, since_revision)
        changes_by_loader[change_set_loaders[event_type]].append(change)
    for load_deliveries, changes in changes_by_loader.items():
        for delivery in load_deliveries(changes, connected_user_ids):
            _send_frames([delivery.event.model_dump_json()], delivery.recipient_ids)


def _send_frames(frames: Iterable[str], recipient_ids: Collection[UUID]) -> None:
    for frame in frames:
        connection_registry.send_frame(frame, recipient_ids)
        # Yield, so that a large batch neither delays requests nor overflows a slow client's queue.
        time.sleep(0)
