from uuid import uuid4

from crewfox.docs import pages
from tests.docs.factories import build_text_content_json

CONTENT_JSON = build_text_content_json("Edited")


def post_page(client, space, **values):
    body = {"spaceId": space.id, "title": "Notes", "contentJson": CONTENT_JSON}
    return client.post("/docs", body | values)


def test_page_is_created_under_the_client_id(client, space):
    page_id = uuid4()

    post_page(client, space, id=page_id)

    assert client.get(f"/docs/{page_id}").json["contentJson"] == CONTENT_JSON


def test_create_refuses_an_existing_id(client, space, page):
    assert post_page(client, space, id=page.id).status_code == 409


def test_save_increments_the_version(client, page):
    response = client.patch(f"/docs/{page.id}", {"version": 1, "contentJson": CONTENT_JSON})

    assert response.json == {"revision": 2, "version": 2}


def test_save_records_the_editor(client, member, page):
    client.patch(f"/docs/{page.id}", {"version": 1, "contentJson": CONTENT_JSON})

    assert client.get(f"/docs/{page.id}").json["updatedBy"] == str(member.id)


def test_rename_keeps_the_content(client, page):
    client.patch(f"/docs/{page.id}", {"version": 1, "title": "Start here"})

    saved_page = client.get(f"/docs/{page.id}").json
    assert saved_page["title"] == "Start here"
    assert saved_page["contentJson"] == build_text_content_json("Hello")


def test_stale_version_is_a_conflict(client, page):
    client.patch(f"/docs/{page.id}", {"version": 1, "title": "First"})

    response = client.patch(f"/docs/{page.id}", {"version": 1, "title": "Second"})

    assert (response.status_code, response.json["code"]) == (409, "page_version_conflict")


def test_replayed_save_is_not_a_conflict(client, page):
    headers = {"Idempotency-Key": str(uuid4())}
    client.patch(f"/docs/{page.id}", {"version": 1, "title": "First"}, headers=headers)

    response = client.patch(f"/docs/{page.id}", {"version": 1, "title": "First"}, headers=headers)

    assert response.json["version"] == 2


def test_save_keeps_the_previous_version(client, page):
    client.patch(f"/docs/{page.id}", {"version": 1, "contentJson": CONTENT_JSON})

    response = client.get(f"/docs/{page.id}/versions/1")

    assert response.json["contentJson"] == build_text_content_json("Hello")


def test_unknown_version_is_not_found(client, page):
    assert client.get(f"/docs/{page.id}/versions/{2**40}").status_code == 404


def test_versions_are_paginated_newest_first(client, page, monkeypatch):
    monkeypatch.setattr(pages, "VERSION_LIST_LIMIT", 2)
    for version in (1, 2):
        client.patch(f"/docs/{page.id}", {"version": version, "title": "Edited"})

    newer = client.get(f"/docs/{page.id}/versions").json
    older = client.get(f"/docs/{page.id}/versions", query={"cursor": newer["nextCursor"]}).json

    assert [item["version"] for item in newer["items"] + older["items"]] == [3, 2, 1]
    assert older["nextCursor"] is None
