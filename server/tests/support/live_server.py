import json
import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass

import httpx
from websockets.sync.client import connect

from tests.support.api_client import build_authorization_header

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1
# gunicorn's default, which it does not apply to an inherited socket.
LISTEN_BACKLOG = 2048


@dataclass
class LiveServer:
    process: subprocess.Popen
    port: int

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    @property
    def socket_url(self):
        return f"ws://127.0.0.1:{self.port}/socket"

    def list_worker_ids(self):
        output = subprocess.check_output(["ps", "-A", "-o", "pid=", "-o", "ppid="], text=True)
        parent_ids = dict(map(int, line.split()) for line in output.splitlines())
        return [pid for pid, parent_id in parent_ids.items() if parent_id == self.process.pid]

    def create_client(self, token=None):
        return httpx.Client(
            base_url=self.url,
            headers=build_authorization_header(token),
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )

    def request(self, method, path, token=None, headers=None, **options):
        with self.create_client(token) as http_client:
            return http_client.request(method, path, headers=headers, **options)

    def open_socket(self, token, **options):
        return connect(
            self.socket_url,
            additional_headers=build_authorization_header(token),
            open_timeout=TIMEOUT_SECONDS,
            proxy=None,
            **options,
        )


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"The condition was false for {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)


def receive_event(websocket, event_type):
    """Return the next event of `event_type`, discarding the events before it."""
    while True:
        event = json.loads(websocket.recv(TIMEOUT_SECONDS))
        if event["type"] == event_type:
            return event


def start_server_process(settings, arguments, **popen_options):
    variables = {name.upper(): str(value) for name, value in settings if value is not None}
    command = [sys.executable, "-m", "crewfox", "serve", *arguments]
    return subprocess.Popen(command, env=os.environ | variables, **popen_options)


@contextmanager
def run_live_server(settings, worker_count=2, **popen_options):
    """Run the production gunicorn configuration on a free loopback port."""
    with socket.create_server(("127.0.0.1", 0), backlog=LISTEN_BACKLOG) as server_socket:
        descriptor = server_socket.fileno()
        arguments = [f"--bind=fd://{descriptor}", f"--workers={worker_count}"]
        process = start_server_process(settings, arguments, pass_fds=[descriptor], **popen_options)
        server = LiveServer(process, server_socket.getsockname()[1])
    try:
        server.request("GET", "/health").raise_for_status()
        yield server
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)
