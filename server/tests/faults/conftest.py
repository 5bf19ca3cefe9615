import subprocess
from contextlib import closing, contextmanager
from http.client import HTTPConnection

import pytest

from tests.attachments.factories import upload_image
from tests.conversations.factories import create_channel, create_message
from tests.docs.factories import create_page, create_space
from tests.projects.factories import create_automation, create_field
from tests.projects.fixtures import *  # noqa: F403
from tests.support.api_client import build_authorization_header
from tests.support.factories import create_token
from tests.support.live_server import TIMEOUT_SECONDS, run_live_server


@pytest.fixture(scope="module")
def server_log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "server.log"


@pytest.fixture(scope="module")
def run_server(app, settings, server_log_path):
    """Return a context manager that runs gunicorn with changed settings and a log file."""

    @contextmanager
    def run(worker_count, **values):
        server_settings = settings.model_copy(update=values)
        with (
            server_log_path.open("w") as log_file,
            run_live_server(
                server_settings, worker_count, stdout=log_file, stderr=subprocess.STDOUT
            ) as server,
        ):
            yield server

    return run


@pytest.fixture(scope="module")
def server(run_server):
    with run_server(worker_count=1) as server:
        yield server


@pytest.fixture
def assert_no_logged_exception(server, server_log_path):
    """Fail the test if the server logs an exception, which a client does not always notice."""
    start_offset = server_log_path.stat().st_size
    yield
    log = server_log_path.read_bytes()[start_offset:].decode()
    assert "Traceback" not in log, log[log.find("Traceback") :]


@pytest.fixture
def token(owner):
    return create_token(owner)


@pytest.fixture
def http_client(server, token):
    with server.create_client(token) as http_client:
        yield http_client


@pytest.fixture
def send_raw_request(server, token):
    """Return a function that POSTs `body` as it is, whatever framing `headers` declare."""

    def send(path, headers, body=None):
        connection.request("POST", path, body, headers | build_authorization_header(token))
        return connection.getresponse()

    with closing(HTTPConnection("127.0.0.1", server.port, TIMEOUT_SECONDS)) as connection:
        yield send


@pytest.fixture
def resource_ids(client, workspace, owner, member, project, task):
    """The id of one resource of every kind, by each name that the API uses for it."""
    channel = create_channel(workspace, members=[member])
    message = create_message(channel, owner)
    create_message(channel, member, f"<@{owner.id}>")
    invite_values = {"workspaceId": workspace.id, "emails": ["ana@example.com"], "role": "member"}
    image = upload_image(client)
    ids = {
        "workspaceId": workspace.id,
        "inviteId": client.post("/invites", invite_values).json["items"][0]["id"],
        "statusId": project.statuses[0].id,
        "targetStatusId": project.statuses[1].id,
        "fieldId": create_field(project, "select", options=["Print"]).id,
        "automationId": create_automation(project).id,
        "conversationId": channel.id,
        "notificationId": client.get("/notifications/unread").json["items"][0]["id"],
        "spaceId": (space := create_space(workspace)).id,
        "pageId": create_page(space).id,
        **dict.fromkeys(["userId", "userIds", "memberIds", "assigneeIds"], member.id),
        **dict.fromkeys(["projectId", "projectIds"], project.id),
        **dict.fromkeys(["taskId", "sourceTaskId", "previousTaskId", "nextTaskId"], task.id),
        **dict.fromkeys(["messageId", "sourceMessageId"], message.id),
        **dict.fromkeys(["attachmentId", "removedAttachmentIds"], image["id"]),
    }
    return {name: str(resource_id) for name, resource_id in ids.items()}
