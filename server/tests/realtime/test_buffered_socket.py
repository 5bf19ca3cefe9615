import pytest
from gevent.socket import socketpair

from crewfox.realtime.buffered_socket import MAX_QUEUED_BYTES, MAX_QUEUED_FRAMES, BufferedSocket

TIMEOUT_SECONDS = 60
# Exceeds the kernel's send buffer.
LARGE_FRAME = b"x" * (MAX_QUEUED_BYTES // 2)


@pytest.fixture
def socket_pair():
    server_socket, client_socket = socketpair()
    client_socket.settimeout(TIMEOUT_SECONDS)
    with server_socket, client_socket, client_socket.makefile("rb") as reader:
        yield BufferedSocket(server_socket, TIMEOUT_SECONDS), reader


def test_frames_keep_their_order_behind_partly_sent_frame(socket_pair):
    sender, reader = socket_pair
    frames = [b"first", LARGE_FRAME, b"third", b"fourth"]
    expected_data = b"".join(frames)

    for frame in frames:
        sender.sendall(frame)

    assert reader.read(len(expected_data)) == expected_data


def test_frame_is_sent_after_queue_has_drained(socket_pair):
    sender, reader = socket_pair
    sender.sendall(LARGE_FRAME)
    reader.read(len(LARGE_FRAME))

    sender.sendall(b"next")

    assert reader.read(4) == b"next"


@pytest.mark.parametrize(
    "queued_frames",
    [[b"{}"] * (MAX_QUEUED_FRAMES + 1), [LARGE_FRAME] * 3],
    ids=["frame count", "byte count"],
)
def test_full_queue_ends_connection(socket_pair, queued_frames):
    sender, reader = socket_pair

    for frame in [LARGE_FRAME, *queued_frames]:
        sender.sendall(frame)

    assert len(reader.read()) < len(LARGE_FRAME)
