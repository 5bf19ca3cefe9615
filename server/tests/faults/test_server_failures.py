import asyncio
import json
import os
import random
import re
import resource
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, closing, suppress
from http.client import HTTPConnection
from threading import Semaphore

import pytest
from websockets.asyncio.client import connect

from tests.faults.writing_client import TRANSIENT_ERRORS, WritingClient, check_status
from tests.projects.factories import create_task
from tests.support.api_client import build_authorization_header
from tests.support.database import terminate_other_connections
from tests.support.factories import create_member, create_token
from tests.support.live_server import POLL_INTERVAL_SECONDS, TIMEOUT_SECONDS, wait_until

WRITING_CLIENT_COUNT = 20
# All clients together stay within the 200 messages of one snapshot.
ROUND_COUNT = 6
RECONNECTING_CLIENT_COUNT = 1000


@pytest.fixture(scope="module")
def server(run_server):
    # The server inherits the limit, whose usual default of 1,024 is too low for the sockets.
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, 4096), hard_limit))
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


def test_writes_survive_killed_workers(writing_clients, assert_scopes_consistent, server_log_path):
    def list_worker_ids():
        return re.findall(r"Booting worker with pid: (\d+)", server_log_path.read_text())

    wait_until(lambda: len(list_worker_ids()) == 2)
    worker_ids = list_worker_ids()

    write_during_two_faults(writing_clients, lambda: os.kill(int(worker_ids.pop()), signal.SIGKILL))

    assert_scopes_consistent()


def test_writes_survive_terminated_database_connections(writing_clients, assert_scopes_consistent):
    write_during_two_faults(writing_clients, terminate_other_connections)

    assert_scopes_consistent()


async def fetch_json(server, path, headers):
    # With 1,000 httpx clients, this process would be too slow to send within the server's timeout.
    with closing(HTTPConnection("127.0.0.1", server.port)) as connection:
        connection.request("GET", path, headers=headers)
        response = await asyncio.to_thread(connection.getresponse)
        check_status(response.status)
        return json.load(response)


async def receive_first_task(server, token, project_id, synced_clients):
    """Like the app, reconnect with jitter and fetch the scope each time the socket opens."""
    headers = build_authorization_header(token)
    socket_options = {"additional_headers": headers, "ping_interval": None, "proxy": None}
    while True:
        with suppress(*TRANSIENT_ERRORS):
            async with connect(server.socket_url, open_timeout=None, **socket_options) as websocket:
                change_set = await fetch_json(server, f"/tasks?projectId={project_id}", headers)
                synced_clients.add(asyncio.current_task())
                while not change_set["items"]:
                    change_set = json.loads(await websocket.recv()).get("changeSet", change_set)
                return change_set["items"][0]["title"]
        await asyncio.sleep(random.uniform(0.5, 1))


def test_1000_clients_recover_from_simultaneous_disconnect(server, owner, project):
    synced_clients = set()
    arguments = (server, create_token(owner), project.id, synced_clients)

    async def wait_for_all_clients():
        while len(synced_clients) < RECONNECTING_CLIENT_COUNT:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
        synced_clients.clear()

    async def run_clients():
        async with asyncio.timeout(5 * TIMEOUT_SECONDS), asyncio.TaskGroup() as group:
            clients = [
                group.create_task(receive_first_task(*arguments))
                for _ in range(RECONNECTING_CLIENT_COUNT)
            ]
            await wait_for_all_clients()
            terminate_other_connections()
            await wait_for_all_clients()
            create_task(project, title="After the outage")
        return {client.result() for client in clients}

    assert asyncio.run(run_clients()) == {"After the outage"}
