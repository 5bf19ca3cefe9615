import socket
from collections import deque
from contextlib import suppress

import gevent

from crewfox.config import MEBIBYTE

MAX_QUEUED_FRAMES = 256
MAX_QUEUED_BYTES = 8 * MEBIBYTE


class BufferedSocket:
    """A socket whose `sendall` never yields, so that a client that stops reading delays nobody.

    What the kernel does not accept at once waits in a bounded queue. That includes the pings of
    simple-websocket's reader thread, which would otherwise split a partly sent frame.
    """

    def __init__(self, wrapped_socket: socket.socket, send_timeout_seconds: float) -> None:
        self._socket = wrapped_socket
        self._send_timeout_seconds = send_timeout_seconds
        self._queued_frames: deque[bytes] = deque()
        self._has_writer = False

    def sendall(self, frame: bytes) -> None:
        if self._has_writer:
            self._enqueue_frame(frame)
        elif unsent_data := self._send_without_blocking(frame):
            self._has_writer = True
            # `Thread.start` would yield.
            gevent.spawn(self._run_writer, unsent_data)

    def abort(self) -> None:
        """End the connection without a close frame, and wake its reader and writer."""
        with suppress(OSError):
            self._socket.shutdown(socket.SHUT_RDWR)

    def __getattr__(self, name: str) -> object:
        return getattr(self._socket, name)

    def _send_without_blocking(self, data: bytes) -> bytes:
        """Return the part of `data` that does not fit into the send buffer."""
        self._socket.setblocking(False)
        try:
            return data[self._socket.send(data) :]
        except BlockingIOError:
            return data
        finally:
            self._socket.settimeout(self._send_timeout_seconds)

    def _enqueue_frame(self, frame: bytes) -> None:
        queued_byte_count = sum(map(len, self._queued_frames))
        if len(self._queued_frames) < MAX_QUEUED_FRAMES and queued_byte_count < MAX_QUEUED_BYTES:
            self._queued_frames.append(frame)
        else:
            self.abort()

    def _run_writer(self, unsent_data: bytes) -> None:
        try:
            self._socket.sendall(unsent_data)
            while self._queued_frames:
                self._socket.sendall(self._queued_frames.popleft())
            self._has_writer = False
        except OSError:
            self.abort()
