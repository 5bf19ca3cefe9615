from uuid import uuid4

import pytest

from crewfox.attachments import service
from crewfox.attachments.models import OwnerKind
from tests.attachments.factories import attach_to_task, upload_file
from tests.projects.factories import create_task
from tests.support.database import record_queries
from tests.support.factories import create_workspace


def list_attachment_names(task):
    attachments = service.load_attachments(OwnerKind.TASK, [task.id])
    return [attachment.name for attachment in attachments[task.id]]


def test_attachments_keep_order_of_handles(client, task):
    first, second, third = (upload_file(client, name) for name in ("1.pdf", "2.pdf", "3.pdf"))

    attach_to_task(client, task, third, second)
    attach_to_task(client, task, first)

    assert list_attachment_names(task) == ["3.pdf", "2.pdf", "1.pdf"]


def test_repeated_handle_is_attached_once(client, task):
    upload = upload_file(client, "Plan.pdf")

    attach_to_task(client, task, upload, upload)

    assert list_attachment_names(task) == ["Plan.pdf"]


@pytest.mark.parametrize("handle", ["malformed", "00000000-0000-4000-8000-000000000000"])
def test_unknown_handle_is_rejected(client, task, handle):
    response = attach_to_task(client, task, {"handle": handle})

    assert (response.status_code, response.json["code"]) == (422, "attachment_not_found")


def test_upload_of_another_user_is_rejected(client, create_client, owner, task):
    upload = upload_file(create_client(owner))

    assert attach_to_task(client, task, upload).json["code"] == "attachment_not_found"


def test_upload_for_another_workspace_is_rejected(client, member, task):
    upload = upload_file(client, workspaceId=create_workspace(member).id)

    assert attach_to_task(client, task, upload).json["code"] == "attachment_not_found"


def test_attached_upload_cannot_be_attached_again(client, project, task):
    upload = upload_file(client)
    attach_to_task(client, task, upload)

    response = attach_to_task(client, create_task(project), upload)

    assert response.json["code"] == "attachment_not_found"


def test_more_than_10_handles_are_rejected(client, task):
    response = attach_to_task(client, task, *[{"handle": uuid4()} for _ in range(11)])

    assert "at most 10" in response.json["message"]


def test_attachment_count_of_task_is_limited(client, task, monkeypatch):
    monkeypatch.setattr(service, "MAX_ATTACHMENTS_PER_OWNER", 1)
    attach_to_task(client, task, upload_file(client))

    response = attach_to_task(client, task, upload_file(client))

    assert response.json["code"] == "attachment_limit_reached"


def test_attaching_no_handles_runs_no_query():
    with record_queries() as statements:
        service.attach_uploads(OwnerKind.TASK, uuid4(), [], user_id=uuid4(), workspace_id=None)

    assert statements == []


def test_attachments_of_many_owners_load_in_one_query(client, project):
    tasks = [create_task(project) for _ in range(3)]
    for task in tasks:
        attach_to_task(client, task, upload_file(client))

    with record_queries() as statements:
        attachments = service.load_attachments(OwnerKind.TASK, [task.id for task in tasks])

    assert (len(attachments), len(statements)) == (3, 1)
