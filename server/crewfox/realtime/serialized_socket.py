import socket
from threading import Lock


class SerializedSocket:
    """A socket on which one `sendall` runs at a time, for at most `timeout_seconds`.

    simple-websocket sends pings from its reader thread without a lock. While another thread waits
    on a full send buffer, such a ping splits that frame, or ends the reader with gevent's
    `ConcurrentObjectUseError` and leaves the connection open for good.
    """

    def __init__(self, wrapped_socket: socket.socket, timeout_seconds: float) -> None:
        wrapped_socket.settimeout(timeout_seconds)
        self._socket = wrapped_socket
        self._send_lock = Lock()

    def sendall(self, data: bytes) -> None:
        with self._send_lock:
            self._socket.sendall(data)

    def __getattr__(self, name: str) -> object:
        return getattr(self._socket, name)
