import pytest
from websockets import ConnectionClosed, InvalidStatus

from tests.support.factories import create_token
from tests.support.live_server import receive_event


def test_handshake_with_unknown_token_is_refused(live_server):
    with pytest.raises(InvalidStatus, match="401"), live_server.open_socket("unknown"):
        pass


def test_ping_gets_pong(live_server, owner):
    with live_server.open_socket(create_token(owner)) as websocket:
        websocket.send('{"type": "ping"}')

        assert receive_event(websocket, "pong") == {"type": "pong"}


def test_committed_write_reaches_socket(live_server, owner):
    token = create_token(owner)
    with live_server.open_socket(token) as websocket:
        live_server.request("PATCH", "/me", token, json={"displayName": "Ana"})

        assert receive_event(websocket, "list.changed")["list"] == "me"


def test_sign_out_closes_socket_of_token(live_server, owner):
    token = create_token(owner)
    with live_server.open_socket(token) as websocket:
        live_server.request("POST", "/auth/signout", token)

        with pytest.raises(ConnectionClosed):
            receive_event(websocket, "pong")


def test_compression_is_not_negotiated(live_server, owner):
    with live_server.open_socket(create_token(owner), compression="deflate") as websocket:
        assert websocket.protocol.extensions == []
