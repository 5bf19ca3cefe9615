import pytest

from tests.docs.factories import build_text_content_json, create_page

WRITES = {
    "create": lambda client, page: client.post(
        "/docs",
        {"spaceId": page.space_id, "title": "New", "contentJson": build_text_content_json("Text")},
    ),
    "save": lambda client, page: client.patch(f"/docs/{page.id}", {"version": 1, "title": "New"}),
    "move": lambda client, page: client.post(f"/docs/{page.id}/move", {"parentId": None}),
    "delete": lambda client, page: client.delete(f"/docs/{page.id}"),
}


def apply_change_sets(*change_sets):
    pages_by_id = {}
    for change_set in change_sets:
        pages_by_id |= {item["id"]: item for item in change_set["items"]}
        for page_id in change_set["deletedIds"]:
            del pages_by_id[page_id]
    return pages_by_id


@pytest.mark.parametrize("write_name", WRITES)
def test_old_state_plus_event_equals_fresh_fetch(
    client, connect_socket, fetch_change_set, owner, space, page, write_name
):
    create_page(space, "Child", parent=page)
    create_page(space, "Sibling")
    old_state = fetch_change_set()
    socket = connect_socket(owner)

    WRITES[write_name](client, page)

    (event,) = socket.receive_events("page.updated")
    assert apply_change_sets(old_state, event["changeSet"]) == apply_change_sets(fetch_change_set())


def test_change_set_has_only_pages_after_since_revision(fetch_change_set, space, page):
    create_page(space, "Later")

    assert [item["title"] for item in fetch_change_set(page.revision)["items"]] == ["Later"]


def test_change_set_reports_a_restored_page(client, fetch_change_set, page):
    revision = client.delete(f"/docs/{page.id}").json["revision"]

    client.post(f"/docs/{page.id}/restore")

    assert [item["id"] for item in fetch_change_set(revision)["items"]] == [str(page.id)]


def test_guest_receives_no_page_event(client, connect_socket, guest, page):
    socket = connect_socket(guest)

    client.patch(f"/docs/{page.id}", {"version": 1, "title": "Edited"})

    assert socket.receive_events() == []


def test_query_count_is_constant(client, space, page):
    expected_count = client.get("/docs", query={"spaceId": space.id}).query_count
    for _ in range(5):
        create_page(space)

    assert client.get("/docs", query={"spaceId": space.id}).query_count == expected_count
