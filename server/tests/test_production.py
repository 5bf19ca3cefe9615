"""The production configuration, mostly on real gunicorn processes."""

import subprocess
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from flask import request
from sqlalchemy import text
from websockets import ConnectionClosed

from crewfox.app import create_app
from crewfox.extensions import db
from tests.support.database import create_temporary_database
from tests.support.factories import create_token
from tests.support.live_server import TIMEOUT_SECONDS, receive_event, run_live_server


def send_concurrently(request_count, send_request):
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(send_request) for _ in range(request_count)]
    return [future.result() for future in futures]


def test_serve_migrates_empty_database(settings):
    with (
        create_temporary_database() as database_url,
        run_live_server(settings.model_copy(update={"database_url": database_url}), 1) as server,
    ):
        assert server.request("GET", "/me", "unknown").status_code == 401


def test_request_log_omits_token_and_query_string(settings, owner, tmp_path):
    token = create_token(owner)
    log_path = tmp_path / "server.log"
    with (
        log_path.open("w") as log_file,
        run_live_server(settings, 1, stdout=log_file, stderr=subprocess.STDOUT) as server,
    ):
        server.request("GET", f"/sign-in?token={token}", token)

    log = log_path.read_text()
    assert "GET /sign-in 200" in log
    assert token not in log


def test_trusted_proxy_sets_client_address(settings):
    app = create_app(settings.model_copy(update={"trusted_proxy_count": 1}))

    with app.test_client() as client:
        client.get("/sign-in", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

        assert request.remote_addr == "192.0.2.2"


def test_sigterm_stops_server_with_open_socket(settings, owner, monkeypatch):
    # Longer than the wait below, so that gunicorn's own timeout cannot end the process.
    monkeypatch.setenv("GUNICORN_CMD_ARGS", f"--graceful-timeout={10 * TIMEOUT_SECONDS}")
    with run_live_server(settings, 1) as server, server.open_socket(create_token(owner)):
        server.process.terminate()

        assert server.process.wait(TIMEOUT_SECONDS) == 0


def test_rate_limit_holds_across_processes(live_server, create_client):
    body = {"email": "ana@example.com"}
    create_client().post("/auth/magic", body)

    responses = send_concurrently(12, lambda: live_server.request("POST", "/auth/magic", json=body))

    assert Counter(response.status_code for response in responses) == {204: 4, 429: 8}


def test_concurrent_requests_with_one_idempotency_key_apply_once(live_server, owner):
    token = create_token(owner)
    options = {"json": {"name": "Acme"}, "headers": {"Idempotency-Key": "key"}}

    responses = send_concurrently(
        8, lambda: live_server.request("POST", "/workspaces", token, **options)
    )

    assert len({response.json()["id"] for response in responses}) == 1


def test_lost_listener_connection_closes_sockets(live_server, owner):
    with live_server.open_socket(create_token(owner)) as websocket:
        db.session.execute(
            text("""
                SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                WHERE datname = current_database() AND starts_with(query, 'LISTEN')
            """)
        )

        with pytest.raises(ConnectionClosed):
            receive_event(websocket, "pong")
