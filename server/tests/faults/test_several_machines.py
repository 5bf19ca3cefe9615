"""Two `crewfox serve` instances that share only the database and the upload directory."""

import pytest

from crewfox.mail.models import QueuedMail
from tests.support.database import count_rows
from tests.support.live_server import receive_event, run_live_server, wait_until


@pytest.fixture(scope="module", autouse=True)
def other_server(app, settings):
    with run_live_server(settings, worker_count=1) as server:
        yield server


def test_write_reaches_socket_of_other_instance(http_client, other_server, token, project):
    with other_server.open_socket(token) as websocket:
        http_client.post("/tasks", json={"projectId": str(project.id), "title": "Brief"})

        event = receive_event(websocket, "task.updated")

    assert event["changeSet"]["items"][0]["title"] == "Brief"


def test_upload_downloads_from_other_instance(http_client, other_server, token):
    upload = http_client.post("/uploads", files={"file": ("Plan.pdf", b"content")}).json()

    assert other_server.request("GET", upload["url"], token).content == b"content"


def test_sign_out_revokes_token_on_other_instance(http_client, other_server, token):
    other_server.request("GET", "/me", token).raise_for_status()

    http_client.post("/auth/signout")

    assert other_server.request("GET", "/me", token).status_code == 401


def test_mail_job_of_both_instances_sends_each_mail_once(http_client, workspace, smtp_server):
    smtp_server.handler.reset()
    emails = [f"user{index:02}@example.com" for index in range(20)]
    values = {"workspaceId": str(workspace.id), "emails": emails, "role": "member"}

    http_client.post("/invites", json=values).raise_for_status()
    wait_until(lambda: count_rows(QueuedMail) == 0)

    assert sorted(message["To"] for message in smtp_server.handler.messages) == emails
