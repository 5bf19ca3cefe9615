import pytest

from crewfox.docs import tree
from tests.docs.factories import (
    build_text_content_json,
    create_nested_pages,
    create_page,
    create_space,
)


def post_child(client, parent):
    body = {"title": "Child", "contentJson": build_text_content_json("Text")}
    return client.post("/docs", body | {"spaceId": parent.space_id, "parentId": parent.id})


def move_page(client, page, parent, index=None):
    return client.post(f"/docs/{page.id}/move", {"parentId": parent and parent.id, "index": index})


def test_create_refuses_a_sixth_level(client, space):
    path = create_nested_pages(space, 5)

    assert post_child(client, path[-1]).json["code"] == "page_nesting_too_deep"


def test_child_of_deleted_page_joins_the_nearest_ancestor(client, space, fetch_child_titles):
    grandparent, parent = create_nested_pages(space, 2)
    client.delete(f"/docs/{parent.id}")

    post_child(client, parent)

    assert fetch_child_titles(grandparent) == ["Child"]


@pytest.mark.parametrize(
    ("index", "expected_titles"), [(0, "BAC"), (1, "ABC"), (2, "ACB"), (99, "ACB"), (None, "ACB")]
)
def test_move_inserts_at_the_index(client, space, fetch_child_titles, index, expected_titles):
    pages = [create_page(space, title) for title in "ABC"]

    move_page(client, pages[1], None, index)

    assert fetch_child_titles() == list(expected_titles)


def test_move_changes_only_the_moved_page(client, space):
    pages = [create_page(space, title) for title in "ABC"]
    query = {"spaceId": space.id, "sinceRevision": space.revision}

    move_page(client, pages[2], None, 1)

    assert [item["title"] for item in client.get("/docs", query=query).json["items"]] == ["C"]


def test_move_between_consecutive_orders_renumbers(client, monkeypatch, space, fetch_child_titles):
    monkeypatch.setattr(tree, "ORDER_STEP", 1)
    pages = [create_page(space, title) for title in "ABC"]

    move_page(client, pages[2], None, 1)

    assert fetch_child_titles() == list("ACB")


@pytest.mark.parametrize("parent_index", [0, 1, 2])
def test_move_refuses_a_parent_in_the_own_subtree(client, space, parent_index):
    path = create_nested_pages(space, 3)

    assert move_page(client, path[0], path[parent_index]).json["code"] == "page_move_cycle"


def test_move_accepts_a_subtree_that_ends_at_level_five(client, space):
    target_path = create_nested_pages(space, 3)
    page, _child = create_nested_pages(space, 2)

    move_page(client, page, target_path[-1])

    assert page.parent_id == target_path[-1].id


def test_move_refuses_a_subtree_past_level_five(client, space):
    target_path = create_nested_pages(space, 4)
    page, _child = create_nested_pages(space, 2)

    assert move_page(client, page, target_path[-1]).json["code"] == "page_nesting_too_deep"


def test_move_refuses_a_parent_in_another_space(client, workspace, page):
    parent = create_page(create_space(workspace))

    assert move_page(client, page, parent).json["code"] == "page_parent_not_found"


def test_move_refuses_a_deleted_parent(client, space, page):
    parent = create_page(space)
    client.delete(f"/docs/{parent.id}")

    assert move_page(client, page, parent).json["code"] == "page_deleted"


def test_move_keeps_the_version(client, space, page):
    move_page(client, page, create_page(space))

    assert page.version == 1
