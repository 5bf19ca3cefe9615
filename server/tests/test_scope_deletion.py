"""A deletion ends all access at once, and a job erases the rows afterwards."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from crewfox import scope_deletion
from crewfox.attachments.models import Attachment
from crewfox.docs.models import DocSpace
from crewfox.errors import NotFoundError
from crewfox.extensions import db
from crewfox.messages.models import Message
from crewfox.models import Base
from crewfox.projects.models import Project
from crewfox.projects.participants import record_participants
from crewfox.projects.revisions import increment_project_revision
from crewfox.revisions import lock_scope
from crewfox.scope_deletion import erase_deleted_scopes
from tests.conversations.factories import (
    build_send_event,
    create_channel,
    create_message,
    create_messages,
    get_project_conversation,
)
from tests.projects.factories import create_project
from tests.support.api_client import build_authorization_header
from tests.support.content import create_content
from tests.support.database import count_rows, is_blocking_other_session, run_job
from tests.support.live_server import wait_until


@pytest.fixture
def channel(workspace, member):
    return create_channel(workspace, members=[member])


@pytest.fixture
def content_paths(workspace, channel, owner, member):
    """The API paths of content in every kind of scope. Each item contains "launch"."""
    paths = create_content(workspace, owner, "launch")
    message = create_message(channel, member, f"launch <@{owner.id}>")
    task_file, message_file = db.session.scalars(select(Attachment).order_by(Attachment.task_id))
    return {
        "task_activity": f"/activity?taskId={task_file.task_id}",
        "task_file": task_file.url,
        "project_message": paths["message"],
        "message_file": message_file.url,
        "channel_message": f"/messages/{message.id}",
        "page": paths["page"],
    }


@pytest.fixture
def delete_scopes(owner_client, channel, content_paths):
    """Return a function that deletes the project, channel and space of `content_paths`."""
    scope_paths = [
        f"/projects/{db.session.scalar(select(Project.id))}",
        f"/conversations/{channel.id}",
        f"/doc-spaces/{db.session.scalar(select(DocSpace.id))}",
    ]

    def delete():
        assert [owner_client.delete(path).status_code for path in scope_paths] == [204] * 3

    return delete


def count_rows_by_table():
    return {name: count_rows(table) for name, table in Base.metadata.tables.items()}


def test_content_of_deleted_scope_is_not_found(owner_client, content_paths, delete_scopes):
    def fetch_statuses():
        return {name: owner_client.get(path).status_code for name, path in content_paths.items()}

    assert fetch_statuses() == dict.fromkeys(content_paths, 200)

    delete_scopes()

    assert fetch_statuses() == dict.fromkeys(content_paths, 404)


@pytest.mark.parametrize(
    "path", ["/search", "/projects", "/doc-spaces", "/tasks/mine", "/notifications"]
)
def test_list_omits_deleted_scopes(owner_client, workspace, delete_scopes, path):
    query = {"workspaceId": workspace.id, "query": "launch"}
    assert owner_client.get(path, query=query).json["items"]

    delete_scopes()

    assert owner_client.get(path, query=query).json["items"] == []


def test_conversation_list_omits_deleted_scopes(owner_client, workspace, delete_scopes):
    delete_scopes()

    response = owner_client.get("/conversations", query={"workspaceId": workspace.id})
    assert [item["name"] for item in response.json["items"]] == ["general"]


def test_send_to_deleted_channel_is_not_found(owner_client, connect_socket, channel, member):
    owner_client.delete(f"/conversations/{channel.id}")

    assert connect_socket(member).send_event(build_send_event(channel))["status"] == 404


def test_name_of_deleted_channel_is_available(owner_client, workspace, channel):
    values = {"workspaceId": workspace.id, "name": channel.name}

    owner_client.delete(f"/conversations/{channel.id}")

    assert owner_client.post("/conversations", values).status_code == 201


@pytest.mark.parametrize("lock_project", [lock_scope, increment_project_revision])
def test_write_authorized_before_deletion_fails_at_its_lock(owner_client, workspace, lock_project):
    project = create_project(workspace)

    owner_client.delete(f"/projects/{project.id}")

    with pytest.raises(NotFoundError):
        lock_project(project)


def test_project_deletion_does_not_deadlock_with_first_send(app, owner_client, workspace, member):
    project = create_project(workspace)
    headers = build_authorization_header(owner_client.token)

    # The locks of a first send: the conversation, then the project through a foreign key.
    lock_scope(get_project_conversation(project))
    with ThreadPoolExecutor() as executor:
        path = f"/projects/{project.id}"
        deletion = executor.submit(app.test_client().delete, path, headers=headers)
        wait_until(lambda: is_blocking_other_session(db.session.connection()))
        record_participants(project.id, [member.id])
        db.session.commit()

    assert deletion.result().status_code == 204


@pytest.mark.usefixtures("content_paths")
def test_workspace_deletion_leaves_messages_to_job(owner_client, workspace):
    expected_count = count_rows(Message)

    assert owner_client.delete(f"/workspaces/{workspace.id}").status_code == 204

    assert count_rows(Message) == expected_count


@pytest.mark.usefixtures("content_paths")
def test_job_erases_only_deleted_scope(owner_client, workspace, owner):
    expected_counts = count_rows_by_table()
    deleted_channel = create_channel(workspace, name="deleted")
    create_message(deleted_channel, owner)
    owner_client.delete(f"/conversations/{deleted_channel.id}")

    run_job(erase_deleted_scopes)

    assert count_rows_by_table() == expected_counts


def test_job_stops_at_locked_row_and_keeps_earlier_batches(
    monkeypatch, owner_client, channel, owner
):
    monkeypatch.setattr(scope_deletion, "MESSAGE_BATCH_SIZE", 2)
    oldest_message, *_ = create_messages(channel, owner, 5)
    owner_client.delete(f"/conversations/{channel.id}")

    # The job's third batch times out on this row lock.
    with db.engine.connect() as connection:
        connection.execute(select(Message.id).filter_by(id=oldest_message.id).with_for_update())
        run_job(erase_deleted_scopes)

    assert count_rows(Message) == 1
