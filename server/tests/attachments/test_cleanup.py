from datetime import timedelta
from io import BytesIO

import pytest

from crewfox.attachments.cleanup import (
    delete_expired_uploads,
    delete_uncommitted_files,
    delete_unreferenced_files,
)
from crewfox.attachments.models import Attachment
from crewfox.attachments.uploads import create_upload
from crewfox.extensions import db
from crewfox.scope_deletion import erase_deleted_scopes
from tests.attachments.factories import (
    attach_to_message,
    attach_to_task,
    list_stored_paths,
    upload_file,
    upload_image,
)
from tests.projects.factories import create_task
from tests.support.database import count_rows, run_job


@pytest.fixture
def attachment(client, task):
    upload = upload_image(client)
    attach_to_task(client, task, upload)
    return upload


def test_file_and_thumbnail_are_deleted_with_last_attachment(client, task, attachment):
    client.patch(f"/tasks/{task.id}", {"removedAttachmentIds": [attachment["id"]]})

    run_job(delete_unreferenced_files)

    assert list_stored_paths() == []


def test_file_is_retained_while_copy_refers_to_it(client, project, task, attachment):
    expected_paths = list_stored_paths()
    create_task(project, source_task_id=task.id)
    client.patch(f"/tasks/{task.id}", {"removedAttachmentIds": [attachment["id"]]})

    run_job(delete_unreferenced_files)

    assert list_stored_paths() == expected_paths


@pytest.mark.usefixtures("attachment")
def test_file_is_deleted_with_project(client, project):
    client.delete(f"/projects/{project.id}")
    run_job(erase_deleted_scopes)

    run_job(delete_unreferenced_files)

    assert list_stored_paths() == []


@pytest.mark.usefixtures("attachment")
def test_file_is_deleted_with_workspace(create_client, owner, workspace):
    create_client(owner).delete(f"/workspaces/{workspace.id}")

    run_job(delete_unreferenced_files)

    assert list_stored_paths() == []


def test_avatar_and_unattached_uploads_are_deleted_with_account(client):
    client.put("/me/avatar", {"handle": upload_image(client)["handle"]})
    upload_file(client)
    client.delete("/me")

    run_job(delete_unreferenced_files)

    assert list_stored_paths() == []


def test_attachment_outlives_account_of_uploader(client, create_client, owner, attachment):
    assert client.delete("/me").status_code == 204

    assert create_client(owner).get(attachment["url"]).status_code == 200


@pytest.mark.parametrize(("age_in_days", "expected_count"), [(6, 1), (8, 0)])
def test_unattached_upload_expires_after_7_days(client, advance_time, age_in_days, expected_count):
    upload_file(client)
    advance_time(timedelta(days=age_in_days))

    run_job(delete_expired_uploads)

    assert count_rows(Attachment) == expected_count


@pytest.mark.usefixtures("attachment")
def test_attached_upload_does_not_expire(advance_time):
    advance_time(timedelta(days=8))

    run_job(delete_expired_uploads)

    assert count_rows(Attachment) == 1


def test_file_is_deleted_with_message(client, private_channel, member):
    message = attach_to_message(private_channel, member, upload_file(client))
    client.delete(f"/messages/{message.id}")

    run_job(delete_unreferenced_files)

    assert list_stored_paths() == []


def test_file_is_deleted_with_channel(client, private_channel, member):
    attach_to_message(private_channel, member, upload_file(client))
    client.delete(f"/conversations/{private_channel.id}")
    run_job(erase_deleted_scopes)

    run_job(delete_unreferenced_files)

    assert list_stored_paths() == []


@pytest.mark.parametrize(("age_in_minutes", "expected_count"), [(50, 1), (70, 0)])
def test_uncommitted_file_is_deleted_after_one_hour(
    member, advance_time, age_in_minutes, expected_count
):
    create_upload(BytesIO(b"content"), "Plan.pdf", user_id=member.id)
    db.session.rollback()
    advance_time(timedelta(minutes=age_in_minutes))

    run_job(delete_uncommitted_files)

    assert len(list_stored_paths()) == expected_count


def test_committed_file_outlives_its_marker(client, settings, advance_time):
    upload = upload_file(client)
    advance_time(timedelta(hours=2))

    run_job(delete_uncommitted_files)

    assert list(settings.upload_directory.glob("*.pending")) == []
    assert client.get(upload["url"]).status_code == 200
