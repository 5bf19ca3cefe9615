from uuid import uuid4

from crewfox.docs.content import MAX_CONTENT_BYTES
from crewfox.docs.schemas import MAX_PAGE_BATCH_SIZE
from tests.docs.factories import build_text_content_json, create_page, create_space


def list_contents(client, space, page_ids):
    return client.get("/doc-contents", query={"spaceId": space.id, "ids": page_ids})


def list_titles(client, space, pages):
    response = list_contents(client, space, [page.id for page in pages])
    return sorted(item["title"] for item in response.json["items"])


def test_batch_has_only_the_requested_pages(client, space):
    pages = [create_page(space, title) for title in ("First", "Second", "Third")]

    assert list_titles(client, space, pages[:2]) == ["First", "Second"]


def test_batch_has_the_current_version_of_a_page(client, space, page):
    client.patch(f"/docs/{page.id}", {"version": 1, "contentJson": build_text_content_json("New")})

    items = list_contents(client, space, [page.id]).json["items"]

    assert items == [client.get(f"/docs/{page.id}").json]


def test_batch_omits_a_deleted_page(client, space, page):
    client.delete(f"/docs/{page.id}")

    assert list_titles(client, space, [page]) == []


def test_batch_omits_a_page_of_another_space(client, workspace, page):
    assert list_titles(client, create_space(workspace), [page]) == []


def test_batch_omits_the_largest_pages_beyond_its_size_limit(client, space):
    large_text = "a" * (MAX_CONTENT_BYTES // 2)
    pages = [create_page(space, "Large", text=large_text) for _ in range(2)]
    pages.append(create_page(space, "Small"))

    assert list_titles(client, space, pages) == ["Large", "Small"]


def test_batch_refuses_too_many_ids(client, space):
    page_ids = [uuid4() for _ in range(MAX_PAGE_BATCH_SIZE + 1)]

    assert list_contents(client, space, page_ids).status_code == 422


def test_batch_has_constant_query_count(client, space):
    page_ids = [create_page(space).id for _ in range(3)]
    expected_count = list_contents(client, space, page_ids[:1]).query_count

    assert list_contents(client, space, page_ids).query_count == expected_count
