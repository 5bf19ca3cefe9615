import socket
from contextlib import contextmanager

from websockets.client import ClientProtocol
from websockets.uri import parse_uri

from crewfox.extensions import db
from crewfox.fields.schemas import MAX_OPTION_COUNT
from crewfox.realtime.buffered_socket import MAX_QUEUED_FRAMES
from crewfox.realtime.publishing import notify_list_changed
from tests.projects.factories import create_field, create_task
from tests.support.api_client import build_authorization_header
from tests.support.factories import create_token, create_user
from tests.support.live_server import TIMEOUT_SECONDS, receive_event

BUFFER_FILLING_WRITE_COUNT = 4


def enlarge_change_sets(project):
    """Add 400 KB of field definitions, which each change set of `project` repeats."""
    options = [f"{index:03}{'🎉' * 97}" for index in range(MAX_OPTION_COUNT)]
    for index in range(5):
        create_field(project, "select", f"Field {index}", options)


@contextmanager
def open_unresponsive_socket(server, token):
    """Yield a TCP socket that has completed the handshake, and then neither reads nor writes."""
    request = ClientProtocol(parse_uri(server.socket_url)).connect()
    request.headers.update(build_authorization_header(token))
    with socket.socket() as tcp_socket:
        # Small segments and a small window keep the server's send buffer below 400 KB.
        tcp_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_MAXSEG, 512)
        tcp_socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, 4096)
        tcp_socket.settimeout(TIMEOUT_SECONDS)
        tcp_socket.connect(("127.0.0.1", server.port))
        tcp_socket.sendall(request.serialize())
        assert tcp_socket.recv(4096).startswith(b"HTTP/1.1 101")
        yield tcp_socket


def wait_until_closed(tcp_socket):
    """Read to the end of the stream, or raise TimeoutError."""
    while tcp_socket.recv(1024 * 1024):
        pass


def test_client_that_stops_reading_is_disconnected_and_delays_nobody(run_server, owner, project):
    enlarge_change_sets(project)
    token = create_token(owner)
    with (
        run_server(worker_count=1, socket_ping_interval_seconds=3600) as server,
        open_unresponsive_socket(server, token) as stalled_socket,
        server.open_socket(token, max_size=None) as healthy_socket,
    ):
        for _ in range(BUFFER_FILLING_WRITE_COUNT):
            create_task(project)
            receive_event(healthy_socket, "task.updated")
        for _ in range(MAX_QUEUED_FRAMES + 1):
            notify_list_changed("me", [owner.id])
            db.session.commit()
            receive_event(healthy_socket, "list.changed")

        wait_until_closed(stalled_socket)


def test_half_open_sockets_are_closed_with_empty_and_full_send_buffer(run_server, owner, project):
    enlarge_change_sets(project)
    with (
        run_server(worker_count=1, socket_ping_interval_seconds=2) as server,
        open_unresponsive_socket(server, create_token(owner)) as full_socket,
        open_unresponsive_socket(server, create_token(create_user())) as idle_socket,
    ):
        for _ in range(BUFFER_FILLING_WRITE_COUNT):
            create_task(project)

        # In this order, `full_socket` is not read before its pings were due.
        wait_until_closed(idle_socket)
        wait_until_closed(full_socket)
