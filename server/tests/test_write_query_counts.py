"""Round trips to PostgreSQL limit the speed of the most frequent writes."""

from uuid import uuid4

import pytest
from pydantic_core import to_json

from crewfox.realtime.dispatch import dispatch_frame
from tests.conversations.factories import (
    build_send_event,
    create_channel,
    create_direct_conversation,
)
from tests.projects.factories import create_project, create_task
from tests.support.database import record_queries


@pytest.fixture
def task(workspace):
    return create_task(create_project(workspace))


def record_send_statements(user, conversation):
    user_id, frame = user.id, to_json(build_send_event(conversation))
    with record_queries() as statements:
        assert dispatch_frame(user_id, frame).type == "ack"
    return statements


def record_request_statements(client, method, path, body):
    with record_queries() as statements:
        response = client.request(method, path, body, headers={"Idempotency-Key": str(uuid4())})
    assert "revision" in response.json
    return statements


def record_create_statements(client, project_id):
    body = {"projectId": project_id, "title": "Brief"}
    return record_request_statements(client, "POST", "/tasks", body)


def test_channel_send_takes_2_statements(workspace, owner):
    assert len(record_send_statements(owner, create_channel(workspace))) == 2


def test_direct_send_takes_4_statements(workspace, owner, member):
    conversation = create_direct_conversation(workspace, owner, member)

    assert len(record_send_statements(owner, conversation)) == 4


def test_task_create_takes_11_statements(owner_client, task):
    assert len(record_create_statements(owner_client, task.project_id)) == 11


def test_task_create_holds_project_lock_for_6_statements(owner_client, task):
    statements = record_create_statements(owner_client, task.project_id)

    assert "UPDATE projects" in statements[-6]


def test_task_move_takes_11_statements(owner_client, workspace):
    project = create_project(workspace)
    task, neighbor = (create_task(project, status_id=status.id) for status in project.statuses[:2])
    body = {"statusId": neighbor.status_id, "position": {"previousTaskId": neighbor.id}}

    assert len(record_request_statements(owner_client, "PATCH", f"/tasks/{task.id}", body)) == 11


def test_task_delivery_takes_4_statements(connect_socket, workspace, owner):
    project = create_project(workspace)
    create_task(project)
    socket = connect_socket(owner)
    create_task(project)

    with record_queries() as statements:
        assert socket.receive_events("task.updated")

    assert len(statements) == 4
