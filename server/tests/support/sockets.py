"""In-process sockets: the real NOTIFY, loaders and handlers, without a network or a wait."""

import json
from uuid import uuid4

from pydantic_core import to_json

from crewfox.caller import Caller
from crewfox.extensions import db
from crewfox.realtime.connections import connection_registry
from crewfox.realtime.dispatch import dispatch_frame
from crewfox.realtime.listener import deliver_notifications, open_listen_connection
from crewfox.realtime.publishing import CHANNELS
from tests.support.database import isolate_session


class FakeConnection:
    def __init__(self, listener, user_id):
        self.caller = Caller(user_id=user_id, token_id=uuid4())
        self._listener = listener
        self._events = []

    def send_frame(self, frame):
        self._events.append(json.loads(frame))

    def send_event(self, event):
        """Send a client event, and return its reply (`ack`, `error`, `pong`) or None."""
        with isolate_session():
            reply = dispatch_frame(self.caller.user_id, to_json(event))
        self._listener.deliver_pending()
        return reply.model_dump(mode="json") if reply else None

    def receive_events(self, event_type=None):
        """Remove and return the received events: all of them, or those of `event_type`."""
        db.session.commit()
        self._listener.deliver_pending()
        matches = [event for event in self._events if event_type in (None, event["type"])]
        self._events = [event for event in self._events if event not in matches]
        return matches

    def receive_changed_lists(self):
        return {event["list"] for event in self.receive_events("list.changed")}


class SynchronousListener:
    def __init__(self, app):
        self._app = app
        self._connections = []
        self._listen_connection = open_listen_connection(app)
        self._listen_connection.execute("LISTEN barrier")
        connection_registry.accepting.set()

    def connect_socket(self, user):
        # Earlier writes are delivered first, so the new socket does not receive them.
        db.session.commit()
        self.deliver_pending()
        connection = FakeConnection(self, user.id)
        connection_registry.add_connection(connection)
        self._connections.append(connection)
        return connection

    def deliver_pending(self):
        # Notifications arrive in commit order, so all earlier ones precede the barrier.
        self._listen_connection.execute("NOTIFY barrier")
        received = list(self._listen_connection.notifies(timeout=0))
        deliver_notifications(self._app, [item for item in received if item.channel in CHANNELS])

    def close(self):
        for connection in self._connections:
            connection_registry.remove_connection(connection)
        connection_registry.suspend()
        self._listen_connection.close()
