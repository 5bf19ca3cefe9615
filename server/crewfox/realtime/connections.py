"""The open sockets of this process."""

import socket
from collections.abc import Iterable
from contextlib import suppress
from itertools import chain
from queue import SimpleQueue
from threading import Event
from uuid import UUID

from simple_websocket import ConnectionClosed, Server

from crewfox.caller import Caller

MAX_QUEUED_FRAMES = 256


class Connection:
    """A socket with a bounded send queue, so that a client that stops reading delays nobody."""

    def __init__(self, websocket: Server, caller: Caller) -> None:
        self.caller = caller
        self._websocket = websocket
        # None ends `write_frames`.
        self._frames: SimpleQueue[str | None] = SimpleQueue()

    def enqueue_frame(self, frame: str) -> None:
        if self._frames.qsize() < MAX_QUEUED_FRAMES:
            self._frames.put(frame)
        else:
            self.close()

    def write_frames(self) -> None:
        """Send queued frames until the connection is closed or a send times out."""
        with suppress(ConnectionClosed, OSError):
            while (frame := self._frames.get()) is not None:
                self._websocket.send(frame)
        self.close()

    def close(self) -> None:
        self._frames.put(None)
        # A close frame could block on a full send buffer. A shutdown wakes reader and writer.
        with suppress(OSError):
            self._websocket.sock.shutdown(socket.SHUT_RDWR)


class ConnectionRegistry:
    """Needs no lock: no method yields to the event loop."""

    def __init__(self) -> None:
        # Set while the listener receives notifications; a socket would otherwise miss events.
        self.accepting = Event()
        self._connections_by_user: dict[UUID, set[Connection]] = {}

    def add_connection(self, connection: Connection) -> None:
        self._connections_by_user.setdefault(connection.caller.user_id, set()).add(connection)
        if not self.accepting.is_set():
            connection.close()

    def remove_connection(self, connection: Connection) -> None:
        user_id = connection.caller.user_id
        self._connections_by_user[user_id].remove(connection)
        if not self._connections_by_user[user_id]:
            del self._connections_by_user[user_id]

    def get_user_ids(self) -> frozenset[UUID]:
        return frozenset(self._connections_by_user)

    def send_frame(self, frame: str, recipient_ids: Iterable[UUID]) -> None:
        for user_id in set(recipient_ids):
            for connection in self._connections_by_user.get(user_id, ()):
                connection.enqueue_frame(frame)

    def close_token_connections(self, token_id: UUID) -> None:
        for connection in self._list_connections():
            if connection.caller.token_id == token_id:
                connection.close()

    def suspend(self) -> None:
        """Close every socket, and refuse new ones until `accepting` is set again."""
        self.accepting.clear()
        for connection in self._list_connections():
            connection.close()

    def _list_connections(self) -> list[Connection]:
        return list(chain.from_iterable(self._connections_by_user.values()))


connection_registry = ConnectionRegistry()
