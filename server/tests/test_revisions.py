import pytest

from crewfox.docs.models import DocSpace
from crewfox.extensions import db
from crewfox.revisions import increment_revision

EVENT_TYPE = "page.updated"


@pytest.fixture
def scope(workspace):
    space = DocSpace(workspace_id=workspace.id, name="Handbook", icon="📘")
    db.session.add(space)
    db.session.commit()
    return space


def receive_revision_ranges(socket):
    change_sets = [event["changeSet"] for event in socket.receive_events(EVENT_TYPE)]
    return [(change_set["sinceRevision"], change_set["revision"]) for change_set in change_sets]


def increment_and_roll_back(scope):
    savepoint = db.session.begin_nested()
    increment_revision(scope, EVENT_TYPE)
    savepoint.rollback()


def test_transaction_increments_revision_once(scope):
    assert [increment_revision(scope, EVENT_TYPE) for _ in range(2)] == [1, 1]


def test_savepoint_rollback_discards_notification(scope, connect_socket, owner):
    socket = connect_socket(owner)

    increment_and_roll_back(scope)

    assert socket.receive_events() == []


def test_increment_after_savepoint_rollback_is_published(scope, connect_socket, owner):
    socket = connect_socket(owner)
    increment_and_roll_back(scope)

    increment_revision(scope, EVENT_TYPE)

    assert receive_revision_ranges(socket) == [(0, 1)]


def test_pending_revisions_are_delivered_as_one_change_set(scope, connect_socket, owner):
    socket = connect_socket(owner)

    for _ in range(3):
        increment_revision(scope, EVENT_TYPE)
        db.session.commit()

    assert receive_revision_ranges(socket) == [(0, 3)]
