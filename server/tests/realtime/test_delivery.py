from typing import get_args
from unittest.mock import Mock
from uuid import uuid4

from crewfox.caller import Caller
from crewfox.extensions import db
from crewfox.realtime.connections import MAX_QUEUED_FRAMES, Connection
from crewfox.realtime.publishing import notify_list_changed, notify_lists_changed
from crewfox.realtime.schemas import ListName
from crewfox.workspaces.events import notify_workspace_members
from tests.support.factories import create_user


def test_event_reaches_only_its_recipients(connect_socket, owner, member):
    sockets = [connect_socket(owner), connect_socket(member)]

    notify_list_changed("me", [owner.id])

    assert [socket.receive_changed_lists() for socket in sockets] == [{"me"}, set()]


def test_event_with_1000_recipients_is_delivered_once(connect_socket, owner):
    socket = connect_socket(owner)

    notify_list_changed("members", [owner.id, *(uuid4() for _ in range(999))])

    assert len(socket.receive_events()) == 1


def test_all_lists_fit_in_notification_with_full_batch(connect_socket, workspace, owner):
    socket = connect_socket(owner)
    recipient_ids = [owner.id, *(uuid4() for _ in range(999))]

    notify_lists_changed(get_args(ListName), recipient_ids, workspace.id)

    assert socket.receive_changed_lists() == set(get_args(ListName))


def test_event_reaches_only_its_audience(connect_socket, workspace, member):
    sockets = [connect_socket(member), connect_socket(create_user())]

    notify_workspace_members(workspace.id, "members")

    assert [socket.receive_changed_lists() for socket in sockets] == [{"members"}, set()]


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
