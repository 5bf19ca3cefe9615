"""A minimal client of the sync protocol. The app's own client is tested in e2e/sync."""

import json
from contextlib import ExitStack
from uuid import uuid4

import httpx
from websockets import WebSocketException

from tests.support.live_server import TIMEOUT_SECONDS, wait_until


class ServerUnavailableError(Exception):
    pass


TRANSIENT_ERRORS = (
    ConnectionError,
    httpx.TransportError,
    ServerUnavailableError,
    WebSocketException,
)


class WritingClient:
    """Writes messages and tasks to one project, and keeps a replica of both scopes."""

    def __init__(self, server, token, project):
        self.project_id = str(project.id)
        self.conversation_id = str(project.conversation_id)
        self._paths = {
            self.project_id: f"/tasks?projectId={self.project_id}",
            self.conversation_id: f"/messages?conversationId={self.conversation_id}",
        }
        # Each of these is keyed by scope id.
        self.acknowledged_ids = {scope_id: [] for scope_id in self._paths}
        self.rows = {scope_id: {} for scope_id in self._paths}
        self._revisions = dict.fromkeys(self._paths, 0)
        self.failure_count = 0
        self._open_socket = lambda: server.open_socket(token, max_queue=None, ping_interval=None)
        self._websocket = None
        self._socket_context = ExitStack()
        self._http_client = server.create_client(token)

    def send_message(self):
        message_id = str(uuid4())
        event = {"type": "send", "clientId": message_id, "conversationId": self.conversation_id}

        def send_event():
            self._websocket.send(json.dumps(event | {"text": "Hello"}))
            while (reply := self._receive_event())["type"] != "ack":
                if reply["type"] == "error":
                    check_status(reply["status"])

        self._retry(send_event)
        self.acknowledged_ids[self.conversation_id].append(message_id)

    def create_task(self):
        task_id = str(uuid4())
        options = {
            "json": {"id": task_id, "projectId": self.project_id, "title": "Task"},
            "headers": {"Idempotency-Key": task_id},
        }
        self._retry(lambda: self._request_json("POST", "/tasks", **options))
        self.acknowledged_ids[self.project_id].append(task_id)

    def receive_revision(self, scope_id, revision):
        def receive_events():
            while self._revisions[scope_id] < revision:
                self._receive_event()

        self._retry(receive_events)

    def close(self):
        self._socket_context.close()
        self._http_client.close()

    def _retry(self, run_operation):
        def attempt_operation():
            try:
                if not self._websocket:
                    self._connect()
                run_operation()
            except TRANSIENT_ERRORS:
                self.failure_count += 1
                self._socket_context.close()
                self._websocket = None
                return False
            return True

        wait_until(attempt_operation)

    def _connect(self):
        self._websocket = self._socket_context.enter_context(self._open_socket())
        for scope_id in self._paths:
            self._fetch_changes(scope_id)

    def _receive_event(self):
        event = json.loads(self._websocket.recv(TIMEOUT_SECONDS))
        if "changeSet" in event:
            self._apply_change_set(event["changeSet"])
        return event

    def _fetch_changes(self, scope_id):
        path = f"{self._paths[scope_id]}&sinceRevision={self._revisions[scope_id]}"
        self._apply_change_set(self._request_json("GET", path))

    def _apply_change_set(self, change_set):
        scope_id = change_set["scopeId"]
        # The fetch on connecting leaves no gap, and an open socket must miss no event.
        assert change_set["sinceRevision"] <= self._revisions[scope_id]
        if change_set["revision"] > self._revisions[scope_id]:
            self._revisions[scope_id] = change_set["revision"]
            self.rows[scope_id] |= {item["id"]: item for item in change_set["items"]}

    def _request_json(self, method, path, **options):
        response = self._http_client.request(method, path, **options)
        check_status(response.status_code)
        return response.json()


def check_status(status):
    if status == 503:
        raise ServerUnavailableError
    assert status < 400, f"The server responded with status {status}"
