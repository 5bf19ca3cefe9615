"""Input that violates HTTP or the WebSocket protocol, or exceeds the frame size limit."""

import pytest
from websockets import ConnectionClosed
from websockets.frames import CloseCode, Frame, Opcode

from crewfox.config import MAX_SOCKET_FRAME_BYTES
from tests.support.live_server import receive_event

pytestmark = pytest.mark.usefixtures("assert_no_logged_exception")

HANDSHAKE_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Key": "dGhlIHNhbXBsZSBub25jZQ==",
    "Sec-WebSocket-Version": "13",
}
ZERO_MASK = bytes(4)


def encode_frame(opcode, payload, *, is_final=True, is_masked=True):
    return Frame(opcode, payload, is_final).serialize(mask=is_masked)


# Name: (bytes to send, expected close code). `Frame` refuses to encode the literal ones.
MALFORMED_FRAMES = {
    "unmasked": (encode_frame(Opcode.TEXT, b"{}", is_masked=False), CloseCode.PROTOCOL_ERROR),
    "reserved_opcode": (b"\x83\x80" + ZERO_MASK, CloseCode.PROTOCOL_ERROR),
    "reserved_bit": (b"\xc1\x80" + ZERO_MASK, CloseCode.PROTOCOL_ERROR),
    "fragmented_ping": (b"\x09\x80" + ZERO_MASK, CloseCode.PROTOCOL_ERROR),
    "unexpected_continuation": (encode_frame(Opcode.CONT, b"{}"), CloseCode.PROTOCOL_ERROR),
    "truncated_close_code": (encode_frame(Opcode.CLOSE, b"\x03"), CloseCode.PROTOCOL_ERROR),
    "invalid_utf8": (encode_frame(Opcode.TEXT, b"\xff"), CloseCode.INVALID_DATA),
    "oversized": (
        encode_frame(Opcode.TEXT, bytes(MAX_SOCKET_FRAME_BYTES + 1)),
        CloseCode.MESSAGE_TOO_BIG,
    ),
    "oversized_in_fragments": (
        encode_frame(Opcode.TEXT, bytes(MAX_SOCKET_FRAME_BYTES), is_final=False)
        + encode_frame(Opcode.CONT, b"a"),
        CloseCode.MESSAGE_TOO_BIG,
    ),
    "oversized_in_multibyte_characters": (
        encode_frame(Opcode.TEXT, "🎉".encode() * (MAX_SOCKET_FRAME_BYTES // 4 + 1)),
        CloseCode.MESSAGE_TOO_BIG,
    ),
}


@pytest.mark.parametrize("frame_name", MALFORMED_FRAMES)
def test_malformed_frame_closes_socket_with_its_code(server, token, frame_name):
    frame, expected_code = MALFORMED_FRAMES[frame_name]
    with server.open_socket(token) as websocket:
        websocket.socket.sendall(frame)

        with pytest.raises(ConnectionClosed) as error:
            receive_event(websocket, "error")

    assert error.value.rcvd.code == expected_code


@pytest.mark.parametrize("missing_name", HANDSHAKE_HEADERS)
def test_incomplete_handshake_is_refused(http_client, missing_name):
    headers = {name: value for name, value in HANDSHAKE_HEADERS.items() if name != missing_name}

    assert http_client.get("/socket", headers=headers).status_code == 400


def test_handshake_with_unsupported_version_is_refused(http_client):
    headers = HANDSHAKE_HEADERS | {"Sec-WebSocket-Version": "8"}

    assert http_client.get("/socket", headers=headers).status_code == 400


def test_malformed_chunked_body_is_refused(send_raw_request):
    headers = {"Transfer-Encoding": "chunked"}

    assert send_raw_request("/workspaces", headers, b"not a chunk size\r\n").status == 400
