from datetime import timedelta
from io import BytesIO

import pytest

from crewfox.attachments.models import Attachment
from crewfox.attachments.uploads import create_upload
from crewfox.tasks.jobs import purge_deleted_tasks
from tests.projects.factories import create_project
from tests.support.database import count_rows, run_job


@pytest.fixture
def attachment_id(client, workspace, owner, task):
    upload = create_upload(BytesIO(b"1"), "Brief.pdf", user_id=owner.id, workspace_id=workspace.id)
    client.patch(f"/tasks/{task.id}", {"addedAttachmentHandles": [upload.id]})
    return upload.id


def list_attachment_names(change_set):
    return [[item["name"] for item in task["attachments"]] for task in change_set["items"]]


def test_attached_upload_is_in_change_set(attachment_id, fetch_change_set):
    assert list_attachment_names(fetch_change_set()) == [["Brief.pdf"]]


def test_patch_removes_attachment(client, task, attachment_id, fetch_change_set):
    client.patch(f"/tasks/{task.id}", {"removedAttachmentIds": [attachment_id]})

    assert list_attachment_names(fetch_change_set()) == [[]]


def test_duplicate_copies_attachments(client, project, task, attachment_id, fetch_change_set):
    client.post("/tasks", {"projectId": project.id, "title": "Copy", "sourceTaskId": task.id})

    assert list_attachment_names(fetch_change_set()) == [["Brief.pdf"], ["Brief.pdf"]]


def test_source_task_of_another_project_is_refused(client, workspace, task):
    values = {"projectId": create_project(workspace).id, "title": "Copy", "sourceTaskId": task.id}

    assert client.post("/tasks", values).status_code == 422


def test_purge_deletes_attachments(client, task, attachment_id, advance_time):
    client.delete(f"/tasks/{task.id}")
    advance_time(timedelta(days=30))

    run_job(purge_deleted_tasks)

    assert count_rows(Attachment) == 0
