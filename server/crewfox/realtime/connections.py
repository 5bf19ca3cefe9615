"""The open sockets of this process."""

from collections.abc import Iterable
from itertools import chain
from socket import socket
from threading import Event
from typing import cast
from uuid import UUID

from simple_websocket import ConnectionClosed, Server
from wsproto.utilities import LocalProtocolError

from crewfox.caller import Caller
from crewfox.realtime.buffered_socket import BufferedSocket


class Connection:
    def __init__(self, websocket: Server, caller: Caller, send_timeout_seconds: float) -> None:
        self.caller = caller
        self._websocket = websocket
        self._socket = BufferedSocket(websocket.sock, send_timeout_seconds)
        websocket.sock = cast(socket, self._socket)

    def send_frame(self, frame: str) -> None:
        """Send or queue `frame`, without yielding to the event loop."""
        try:
            self._websocket.send(frame)
        except (ConnectionClosed, LocalProtocolError, OSError):
            self.close()

    def close(self) -> None:
        self._socket.abort()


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
                connection.send_frame(frame)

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
