import asyncio
import resource

import pytest

from tests.faults.reconnecting_client import ReconnectingClient
from tests.projects.factories import create_task
from tests.support.database import terminate_other_connections
from tests.support.live_server import POLL_INTERVAL_SECONDS, TIMEOUT_SECONDS

CLIENT_COUNT = 1000


@pytest.fixture(scope="module")
def server(run_server):
    # The server inherits the limit, whose usual default of 1,024 is too low for the sockets.
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, 4096), hard_limit))
    with run_server(worker_count=2) as server:
        yield server


def test_1000_clients_recover_from_simultaneous_disconnect(server, token, project):
    clients = [ReconnectingClient(server, token, project) for _ in range(CLIENT_COUNT)]

    async def wait_for_clients(condition):
        while not all(map(condition, clients)):
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def run_outage():
        async with asyncio.timeout(10 * TIMEOUT_SECONDS), asyncio.TaskGroup() as group:
            for client in clients:
                group.create_task(client.receive_tasks(task_count=2))
            await wait_for_clients(lambda client: client.connection_count > 0)
            # These two calls block the event loop, so no client reconnects before the write.
            terminate_other_connections()
            create_task(project, title="During the outage")
            await wait_for_clients(lambda client: client.task_titles)
            create_task(project, title="After the outage")

    asyncio.run(run_outage())

    for client in clients:
        assert client.task_titles == ["During the outage", "After the outage"]
