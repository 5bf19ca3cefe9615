"""Each limit is refused with an error that states it. The features test the boundaries."""

import json

import pytest
from PIL import Image
from sqlalchemy import insert

from crewfox.auth.rate_limits import (
    FAILURES_PER_IP,
    MAILS_PER_EMAIL,
    MAILS_PER_IP,
    PASSWORD_FAILURES,
)
from crewfox.config import MEBIBYTE
from crewfox.extensions import db
from crewfox.projects.statuses import create_status
from crewfox.tasks.models import Task
from tests.attachments.factories import encode_image
from tests.docs.factories import build_content_json, build_paragraph, build_text_content_json
from tests.projects.factories import create_field

pytestmark = pytest.mark.usefixtures("assert_no_logged_exception")

LONG_NAME = "a" * 101
EMAIL = "ana@example.com"
CLIENT_ADDRESS = "127.0.0.1"


def build_nested_content_json(depth):
    block = build_paragraph("Text")
    for _ in range(depth):
        block = {"type": "blockquote", "content": [block]}
    return build_content_json(block)


# Limit name: (path to PATCH, body, expected text in the message).
OVERSIZED_PATCHES = {
    "project_name": ("/projects/{projectId}", {"name": LONG_NAME}, "100 characters"),
    "status_name": ("/statuses/{statusId}", {"name": LONG_NAME}, "100 characters"),
    "field_name": ("/fields/{fieldId}", {"name": LONG_NAME}, "100 characters"),
    "space_name": ("/doc-spaces/{spaceId}", {"name": LONG_NAME}, "100 characters"),
    "display_name": ("/me", {"displayName": LONG_NAME}, "100 characters"),
    "option_count": ("/fields/{fieldId}", {"options": list(map(str, range(201)))}, "200 items"),
    "description": ("/tasks/{taskId}", {"description": "a" * 20_001}, "20000 characters"),
    "page_size": (
        "/docs/{pageId}",
        {"version": 1, "contentJson": build_text_content_json("a" * 1024 * 1024)},
        "limit of 1048576",
    ),
    "page_depth": (
        "/docs/{pageId}",
        {"version": 1, "contentJson": build_nested_content_json(31)},
        "30 levels",
    ),
}


def assert_refused(response, expected_text):
    assert response.status_code in (413, 422, 429)
    assert expected_text in response.json()["message"]


def exhaust_rate_limit(rate_limit, subject):
    """Record the hits in this process, so that the server's refusal also shows a shared count."""
    for _ in range(rate_limit.max_count):
        rate_limit.record_hit(subject)
    db.session.commit()


@pytest.mark.parametrize("limit_name", OVERSIZED_PATCHES)
def test_oversized_value_is_refused(http_client, resource_ids, limit_name):
    path, body, expected_text = OVERSIZED_PATCHES[limit_name]

    assert_refused(http_client.patch(path.format(**resource_ids), json=body), expected_text)


def test_long_text_value_is_refused(http_client, project, task):
    custom_values = {str(create_field(project, "text").id): "a" * 2001}

    response = http_client.patch(f"/tasks/{task.id}", json={"customValues": custom_values})

    assert_refused(response, "2000 characters")


def test_excess_task_is_refused(http_client, project):
    values = {"project_id": project.id, "status_id": project.statuses[0].id, "revision": 1}
    db.session.execute(
        insert(Task), [values | {"title": "Task", "order": order} for order in range(20_000)]
    )
    db.session.commit()

    response = http_client.post("/tasks", json={"projectId": str(project.id), "title": "Brief"})

    assert_refused(response, "20000 tasks")


def test_excess_status_is_refused(http_client, project):
    for index in range(len(project.statuses), 30):
        create_status(project, f"Status {index}", "gray")
    db.session.commit()

    response = http_client.post("/statuses", json={"projectId": str(project.id), "name": "Review"})

    assert_refused(response, "30 statuses")


def test_excess_reaction_is_refused(http_client, resource_ids):
    path = "/messages/{messageId}/reactions/".format(**resource_ids)

    responses = [http_client.put(path + chr(ord("😀") + index)) for index in range(51)]

    assert_refused(responses[-1], "50 distinct reactions")


@pytest.mark.parametrize(
    ("rate_limit", "subject", "expected_text"),
    [
        (MAILS_PER_EMAIL, EMAIL, "is 5 sign-in mails per e-mail address"),
        (MAILS_PER_IP, CLIENT_ADDRESS, "is 100 sign-in mails per IP address"),
    ],
)
def test_excess_sign_in_mail_is_refused(http_client, rate_limit, subject, expected_text):
    exhaust_rate_limit(rate_limit, subject)

    assert_refused(http_client.post("/auth/magic", json={"email": EMAIL}), expected_text)


@pytest.mark.parametrize(
    ("rate_limit", "subject", "expected_text"),
    [
        (PASSWORD_FAILURES, EMAIL, "is 10 failed password attempts per e-mail address"),
        (FAILURES_PER_IP, CLIENT_ADDRESS, "is 100 failed sign-in attempts per IP address"),
    ],
)
def test_excess_sign_in_attempt_is_refused(http_client, rate_limit, subject, expected_text):
    exhaust_rate_limit(rate_limit, subject)

    response = http_client.post("/auth/password", json={"email": EMAIL, "password": "incorrect"})

    assert_refused(response, expected_text)


@pytest.mark.parametrize(
    ("path", "content_type", "content_length", "expected_text"),
    [
        ("/workspaces", "application/json", 3 * MEBIBYTE, "2 MB"),
        ("/uploads", "multipart/form-data; boundary=boundary", 101 * MEBIBYTE, "100 MB"),
    ],
)
def test_oversized_body_is_refused_before_it_is_sent(
    send_raw_request, path, content_type, content_length, expected_text
):
    headers = {"Content-Type": content_type, "Content-Length": content_length}

    response = send_raw_request(path, headers)

    assert response.status == 413
    assert expected_text in json.load(response)["message"]


def test_oversized_chunked_body_is_refused(http_client):
    chunks = iter([b'{"name": "Acme"}', b" " * 2 * MEBIBYTE])

    assert_refused(http_client.post("/workspaces", content=chunks), "2 MB")


def test_image_over_100_megapixels_is_stored_without_thumbnail(http_client):
    content = encode_image(Image.new("1", (10_001, 10_000)), "PNG")

    response = http_client.post("/uploads", files={"file": ("Map.png", content)})

    assert response.json()["thumbnailUrl"] is None
