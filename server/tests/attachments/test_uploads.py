import errno
from io import BytesIO
from unittest.mock import Mock

import pytest

from crewfox.attachments.models import Attachment
from tests.attachments.factories import list_stored_paths, post_upload, upload_file
from tests.support.database import count_rows
from tests.support.factories import create_workspace


def test_upload_returns_metadata(client, member):
    upload = upload_file(client, "Press kit.pdf", b"12345")

    assert upload["name"] == "Press kit.pdf"
    assert upload["mimeType"] == "application/pdf"
    assert upload["sizeBytes"] == 5
    assert upload["uploadedBy"] == str(member.id)


def test_name_defaults_to_filename_of_part(client):
    response = client.post("/uploads", data={"file": (BytesIO(b"content"), "Notes.txt")})

    assert response.json["name"] == "Notes.txt"


def test_unknown_extension_keeps_declared_mime_type(client):
    response = client.post("/uploads", data={"file": (BytesIO(b"1"), "a.zzz", "model/x-custom")})

    assert response.json["mimeType"] == "model/x-custom"


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("reports/2027/Plan.pdf", "Plan.pdf"),
        ("C:\\Users\\Mia\\Plan.pdf", "Plan.pdf"),
        (" Plan\r\n.pdf ", "Plan.pdf"),
        ("Plan\u202efdp.bat", "Planfdp.bat"),
    ],
)
def test_name_loses_directories_and_control_characters(client, name, expected_name):
    assert upload_file(client, name)["name"] == expected_name


@pytest.mark.parametrize("name", ["..", " ", "a" * 256])
def test_invalid_name_is_rejected(client, name):
    assert post_upload(client, name).json["code"] == "file_name_invalid"


def test_file_is_stored_under_generated_name(client):
    upload_file(client, "Salaries.pdf")

    [path] = list_stored_paths()
    assert "Salaries" not in path.name


@pytest.mark.parametrize("name", ["程序.exe", "SETUP.EXE", "app.apk", "app.ipa", "a.exe. ", ".exe"])
def test_executable_is_rejected(client, name):
    response = post_upload(client, name)

    assert (response.status_code, response.json["code"]) == (422, "file_type_blocked")


def test_blocked_extension_inside_name_is_accepted(client):
    assert post_upload(client, "setup.exe.txt").status_code == 201


@pytest.mark.parametrize("size_bytes", [0, 104_857_600])
def test_file_within_size_limit_is_accepted(client, size_bytes):
    assert upload_file(client, content=bytes(size_bytes))["sizeBytes"] == size_bytes


def test_file_over_size_limit_is_rejected(client):
    response = post_upload(client, content=bytes(104_857_601))

    assert response.status_code == 413
    assert "100 MB" in response.json["message"]


def test_upload_without_file_part_is_rejected(client):
    response = client.post("/uploads", data={"name": "a.pdf"}, content_type="multipart/form-data")

    assert "file" in response.json["fieldErrors"]


def test_json_body_is_rejected(client):
    assert client.post("/uploads", {"file": "content"}).status_code == 415


def test_upload_to_foreign_workspace_stores_nothing(client):
    response = post_upload(client, workspaceId=create_workspace().id)

    assert response.status_code == 403
    assert list_stored_paths() == []


@pytest.mark.parametrize("failing_function", ["tempfile.SpooledTemporaryFile.write", "os.fsync"])
def test_full_disk_returns_storage_full_and_stores_nothing(client, monkeypatch, failing_function):
    monkeypatch.setattr(failing_function, Mock(side_effect=OSError(errno.ENOSPC, "No space")))

    response = post_upload(client)

    assert (response.status_code, response.json["code"]) == (507, "storage_full")
    assert (list_stored_paths(), count_rows(Attachment)) == ([], 0)
