from uuid import uuid4

from werkzeug.http import parse_options_header

from tests.attachments.factories import attach_to_message, attach_to_task, upload_file, upload_image
from tests.docs.factories import build_content_json, create_space
from tests.support.factories import create_member


def test_download_keeps_non_ascii_name_and_bytes(client):
    upload = upload_file(client, "中文.pdf", b"\x00\xffcontent")

    response = client.get(upload["url"])

    _disposition, options = parse_options_header(response.headers["Content-Disposition"])
    assert (options["filename"], response.data) == ("中文.pdf", b"\x00\xffcontent")


def test_html_is_not_served_as_document(client):
    upload = upload_file(client, "page.html", b"<p>Hello</p>")

    headers = client.get(upload["url"]).headers

    assert headers["Content-Disposition"].startswith("attachment")
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "sandbox" in headers["Content-Security-Policy"]


def test_shared_caches_may_not_store_download(client):
    assert client.get(upload_file(client)["url"]).cache_control.private


def test_range_request_returns_partial_content(client):
    upload = upload_file(client, content=b"0123456789")

    response = client.get(upload["url"], headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.data) == (206, b"234")


def test_unknown_attachment_is_not_found(client):
    assert client.get(f"/uploads/{uuid4()}").status_code == 404


def test_unattached_upload_is_private_to_uploader(client, create_client, owner):
    assert create_client(owner).get(upload_file(client)["url"]).status_code == 403


def test_non_member_cannot_download_file_of_private_project(client, create_client, workspace, task):
    upload = upload_file(client)
    attach_to_task(client, task, upload)

    assert create_client(create_member(workspace)).get(upload["url"]).status_code == 403


def test_uploader_loses_access_with_project(create_client, client, workspace, project, task):
    uploader = create_member(workspace, project_ids=[project.id])
    uploader_client = create_client(uploader)
    upload = upload_file(uploader_client)
    attach_to_task(uploader_client, task, upload)

    client.delete(f"/projects/{project.id}/members/{uploader.id}")

    assert uploader_client.get(upload["url"]).status_code == 403


def test_only_listed_users_download_file_of_private_channel(
    client, create_client, private_channel, owner, admin, member
):
    upload = upload_file(client)
    attach_to_message(private_channel, member, upload)

    assert create_client(admin).get(upload["url"]).status_code == 200
    assert create_client(owner).get(upload["url"]).status_code == 403


def test_only_doc_readers_download_image_of_page(client, create_client, workspace, admin, guest):
    image = upload_image(client)
    content_json = build_content_json({"type": "image", "attrs": {"src": image["url"]}})
    page = {"spaceId": create_space(workspace).id, "title": "Logo", "contentJson": content_json}
    client.post("/docs", page)

    assert create_client(admin).get(image["url"]).status_code == 200
    assert create_client(guest).get(image["url"]).status_code == 403
