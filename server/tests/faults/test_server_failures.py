import os
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, closing
from threading import Semaphore

import pytest

from tests.faults.writing_client import WritingClient
from tests.support.database import terminate_other_connections
from tests.support.factories import create_member, create_token
from tests.support.live_server import TIMEOUT_SECONDS, wait_until

WRITING_CLIENT_COUNT = 20
# All clients together stay within the 200 messages of one snapshot.
ROUND_COUNT = 6


@pytest.fixture(scope="module")
def server(run_server):
    with run_server(worker_count=2) as server:
        yield server


@pytest.fixture
def writing_clients(server, workspace, project):
    tokens = [create_token(create_member(workspace)) for _ in range(WRITING_CLIENT_COUNT)]
    with ExitStack() as stack:
        yield [
            stack.enter_context(closing(WritingClient(server, token, project))) for token in tokens
        ]


def write_during_two_faults(writing_clients, inject_fault):
    finished_rounds = Semaphore(0)

    def write_rows(writing_client):
        for _ in range(ROUND_COUNT):
            writing_client.send_message()
            writing_client.create_task()
            finished_rounds.release()

    with ThreadPoolExecutor(WRITING_CLIENT_COUNT) as executor:
        results = executor.map(write_rows, writing_clients)
        for _ in range(2):
            assert all(finished_rounds.acquire(timeout=TIMEOUT_SECONDS) for _ in writing_clients)
            inject_fault()
        list(results)
    assert any(writing_client.failure_count for writing_client in writing_clients)


def assert_consistent(writing_clients, change_set, order_key):
    """Check that each write exists once, in its client's order, and reaches every replica."""
    scope_id = change_set["scopeId"]
    rows = {item["id"]: item for item in change_set["items"]}
    assert len(rows) == WRITING_CLIENT_COUNT * ROUND_COUNT
    assert len({row[order_key] for row in rows.values()}) == len(rows)
    for writing_client in writing_clients:
        orders = [rows[row_id][order_key] for row_id in writing_client.acknowledged_ids[scope_id]]
        assert orders == sorted(orders)
        writing_client.receive_revision(scope_id, change_set["revision"])
        assert writing_client.rows[scope_id] == rows


@pytest.fixture
def assert_scopes_consistent(writing_clients, client, project, fetch_change_set):
    def assert_scopes():
        response = client.get("/messages", query={"conversationId": project.conversation_id})
        assert_consistent(writing_clients, response.json, "sequence")
        assert_consistent(writing_clients, fetch_change_set(), "order")

    return assert_scopes


def test_writes_survive_killed_workers(server, writing_clients, assert_scopes_consistent):
    wait_until(lambda: len(server.list_worker_ids()) == 2)
    worker_ids = server.list_worker_ids()

    write_during_two_faults(writing_clients, lambda: os.kill(worker_ids.pop(), signal.SIGKILL))

    assert_scopes_consistent()


def test_writes_survive_terminated_database_connections(writing_clients, assert_scopes_consistent):
    write_during_two_faults(writing_clients, terminate_other_connections)

    assert_scopes_consistent()
