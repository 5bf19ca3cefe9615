from unittest.mock import Mock
from uuid import uuid4

from crewfox.caller import Caller
from crewfox.extensions import db
from crewfox.realtime.connections import MAX_QUEUED_FRAMES, Connection
from crewfox.realtime.publishing import notify_list_changed


def test_event_reaches_only_its_recipients(connect_socket, owner, member):
    sockets = [connect_socket(owner), connect_socket(member)]

    notify_list_changed("me", [owner.id])

    assert [socket.receive_changed_lists() for socket in sockets] == [{"me"}, set()]


def test_event_with_1000_recipients_is_delivered_once(connect_socket, owner):
    socket = connect_socket(owner)

    notify_list_changed("members", [owner.id, *(uuid4() for _ in range(999))])

    assert len(socket.receive_events()) == 1


def test_rollback_discards_event(connect_socket, owner):
    socket = connect_socket(owner)
    notify_list_changed("me", [owner.id])

    db.session.rollback()

    assert socket.receive_events() == []


def test_full_send_queue_shuts_socket_down():
    websocket = Mock()
    connection = Connection(websocket, Caller(uuid4(), uuid4()))

    for _ in range(MAX_QUEUED_FRAMES + 1):
        connection.enqueue_frame("{}")

    websocket.sock.shutdown.assert_called_once()
