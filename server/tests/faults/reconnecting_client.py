"""A client that is light enough to run 1,000 times in one process."""

import asyncio
import json
import random
from contextlib import closing, suppress

from websockets.asyncio.client import connect

from tests.faults.writing_client import TRANSIENT_ERRORS, check_status
from tests.support.api_client import build_authorization_header

# What the app requests each time its socket opens.
LIST_PATHS = {
    "me": "/me",
    "workspaces": "/workspaces",
    "invites": "/invites",
    "members": "/members?workspaceId={}",
    "projects": "/projects?workspaceId={}",
    "conversations": "/conversations?workspaceId={}",
    "docSpaces": "/doc-spaces?workspaceId={}",
    "myTasks": "/tasks/mine?workspaceId={}",
    "notifications": "/notifications?workspaceId={}",
}


class ReconnectingClient:
    """Starts with a current cache. After a reconnect, it fetches all lists, then stale projects."""

    def __init__(self, server, token, project):
        self.connection_count = 0
        self.task_titles = []
        self._server = server
        self._headers = build_authorization_header(token)
        self._workspace_id = project.workspace_id
        self._revisions = {str(project.id): project.revision}

    async def receive_tasks(self, task_count):
        options = {"open_timeout": None, "ping_interval": None, "proxy": None}
        while True:
            with suppress(*TRANSIENT_ERRORS):
                async with connect(
                    self._server.socket_url, additional_headers=self._headers, **options
                ) as websocket:
                    self.connection_count += 1
                    if self.connection_count > 1:
                        await self._fetch_missed_changes()
                    while len(self.task_titles) < task_count:
                        event = json.loads(await websocket.recv())
                        if event["type"] == "task.updated":
                            self._apply_change_set(event["changeSet"])
                    return
            await wait_with_jitter()

    async def _fetch_missed_changes(self):
        lists = {
            name: await self._fetch_json(path.format(self._workspace_id))
            for name, path in LIST_PATHS.items()
        }
        for project in lists["projects"]["items"]:
            if (revision := self._revisions[project["id"]]) < project["revision"]:
                path = f"/tasks?projectId={project['id']}&sinceRevision={revision}"
                self._apply_change_set(await self._fetch_json(path))

    def _apply_change_set(self, change_set):
        if change_set["sinceRevision"] == self._revisions[change_set["scopeId"]]:
            self._revisions[change_set["scopeId"]] = change_set["revision"]
            self.task_titles += [task["title"] for task in change_set["items"]]

    async def _fetch_json(self, path):
        """Like the app, keep the socket when a request fails, as one can on a slow machine."""
        while True:
            with suppress(*TRANSIENT_ERRORS):
                return await self._send_request(path)
            await wait_with_jitter()

    async def _send_request(self, path):
        # 1,000 httpx clients would be too slow to send a request within the server's timeout.
        reader, writer = await asyncio.open_connection("127.0.0.1", self._server.port)
        with closing(writer):
            authorization = self._headers["Authorization"]
            writer.write(f"GET {path} HTTP/1.0\r\nAuthorization: {authorization}\r\n\r\n".encode())
            head, _, body = (await reader.read()).partition(b"\r\n\r\n")
        if not head:
            raise ConnectionResetError
        check_status(int(head.split()[1]))
        return json.loads(body)


async def wait_with_jitter():
    await asyncio.sleep(random.uniform(0.5, 1))
