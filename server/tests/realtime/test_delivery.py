from typing import get_args
from uuid import uuid4

from crewfox.extensions import db
from crewfox.realtime.publishing import notify_list_changed, notify_lists_changed
from crewfox.realtime.schemas import ListName
from crewfox.workspaces.events import notify_workspace_members
from tests.support.database import record_queries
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


def test_savepoint_rollback_discards_only_its_own_events(connect_socket, owner):
    socket = connect_socket(owner)
    notify_list_changed("me", [owner.id])

    with db.session.begin_nested() as savepoint:
        notify_list_changed("invites", [owner.id])
        savepoint.rollback()

    assert socket.receive_changed_lists() == {"me"}


def test_released_savepoint_keeps_all_events(connect_socket, owner):
    socket = connect_socket(owner)
    notify_list_changed("me", [owner.id])

    with db.session.begin_nested():
        notify_list_changed("invites", [owner.id])

    assert socket.receive_changed_lists() == {"me", "invites"}


def test_events_of_one_transaction_take_one_statement(owner):
    user_id = owner.id

    with record_queries() as statements:
        notify_list_changed("me", [user_id])
        notify_list_changed("invites", [user_id])
        db.session.commit()

    assert len(statements) == 1
