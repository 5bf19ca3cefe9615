from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from crewfox.extensions import db
from tests.projects.factories import create_task
from tests.support.database import is_blocking_other_session
from tests.support.factories import create_token
from tests.support.live_server import receive_event, wait_until


def test_event_arrives_while_requests_hold_every_connection(run_server, owner, project):
    token = create_token(owner)
    with (
        run_server(worker_count=1, database_pool_size=1) as server,
        server.open_socket(token) as websocket,
        ThreadPoolExecutor() as executor,
        db.engine.connect() as locking_connection,
    ):
        locking_connection.execute(text("LOCK TABLE invites"))
        executor.submit(server.request, "GET", "/invites", token)
        wait_until(lambda: is_blocking_other_session(locking_connection))

        create_task(project, title="Delivered")

        event = receive_event(websocket, "task.updated")
        assert event["changeSet"]["items"][0]["title"] == "Delivered"
