"""Each limit is refused with an error that states it. The features test the boundaries."""

import pytest

from crewfox.projects.statuses import create_status
from crewfox.tasks import service as task_service
from tests.docs.factories import build_content_json, build_paragraph, build_text_content_json
from tests.projects.factories import create_field

LONG_NAME = "a" * 101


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
    assert expected_text in response.json["message"]


@pytest.mark.parametrize("limit_name", OVERSIZED_PATCHES)
def test_oversized_value_gets_error_that_names_limit(client, resource_ids, limit_name):
    path, body, expected_text = OVERSIZED_PATCHES[limit_name]

    assert_refused(client.patch(path.format(**resource_ids), body), expected_text)


def test_long_text_value_gets_error_that_names_limit(client, project, task):
    custom_values = {create_field(project, "text").id: "a" * 2001}

    response = client.patch(f"/tasks/{task.id}", {"customValues": custom_values})

    assert_refused(response, "2000 characters")


def test_excess_task_gets_error_that_names_limit(client, project, task, monkeypatch):
    monkeypatch.setattr(task_service, "MAX_TASK_COUNT", 1)

    response = client.post("/tasks", {"projectId": project.id, "title": "Brief"})

    assert_refused(response, "at most 1 tasks")


def test_excess_status_gets_error_that_names_limit(client, project):
    for index in range(len(project.statuses), 30):
        create_status(project, f"Status {index}", "gray")

    response = client.post("/statuses", {"projectId": project.id, "name": "Review"})

    assert_refused(response, "30 statuses")


def test_excess_reaction_gets_error_that_names_limit(client, resource_ids):
    path = "/messages/{messageId}/reactions/".format(**resource_ids)

    responses = [client.put(path + chr(ord("😀") + index)) for index in range(51)]

    assert_refused(responses[-1], "50 distinct reactions")


def test_excess_mail_gets_error_that_names_limit(client):
    responses = [client.post("/auth/magic", {"email": "ana@example.com"}) for _ in range(6)]

    assert_refused(responses[-1], "limit is 5")
