from datetime import timedelta

from crewfox.docs.deletion import purge_deleted_pages
from crewfox.docs.models import PageVersion
from tests.docs.factories import create_nested_pages, create_page
from tests.support.database import count_rows, run_job


def test_delete_removes_the_descendants(client, space, fetch_change_set):
    path = create_nested_pages(space, 3)

    client.delete(f"/docs/{path[0].id}")

    assert fetch_change_set()["items"] == []


def test_deleted_page_cannot_be_saved(client, page):
    client.delete(f"/docs/{page.id}")

    response = client.patch(f"/docs/{page.id}", {"version": 1, "title": "Edited"})

    assert (response.status_code, response.json["code"]) == (404, "page_deleted")


def test_restore_keeps_the_position(client, space, fetch_child_titles):
    pages = [create_page(space, title) for title in "ABC"]
    client.delete(f"/docs/{pages[1].id}")

    client.post(f"/docs/{pages[1].id}/restore")

    assert fetch_child_titles() == ["A", "B", "C"]


def test_restore_includes_only_descendants_deleted_together(
    client, space, page, fetch_child_titles
):
    create_page(space, "Deleted together", parent=page)
    client.delete(f"/docs/{create_page(space, 'Deleted earlier', parent=page).id}")
    client.delete(f"/docs/{page.id}")

    client.post(f"/docs/{page.id}/restore")

    assert fetch_child_titles(page) == ["Deleted together"]


def test_restore_skips_a_deleted_parent(client, space, fetch_child_titles):
    grandparent, parent, page = create_nested_pages(space, 3)
    client.delete(f"/docs/{parent.id}")

    client.post(f"/docs/{page.id}/restore")

    assert fetch_child_titles(grandparent) == ["Level 3"]


def test_restore_stays_within_five_levels(client, space):
    target_path = create_nested_pages(space, 4)
    parent, page = create_nested_pages(space, 2)
    client.delete(f"/docs/{page.id}")
    client.post(f"/docs/{parent.id}/move", {"parentId": target_path[-1].id})

    client.post(f"/docs/{page.id}/restore")

    assert page.parent_id == target_path[-1].id


def test_restore_is_refused_after_30_days(client, page, advance_time):
    client.delete(f"/docs/{page.id}")

    advance_time(timedelta(days=31))
    assert client.post(f"/docs/{page.id}/restore").status_code == 404


def test_content_is_kept_for_30_days(client, page, advance_time):
    client.delete(f"/docs/{page.id}")

    advance_time(timedelta(days=29))
    run_job(purge_deleted_pages)

    assert count_rows(PageVersion) == 1


def test_content_is_erased_after_30_days(client, page, advance_time):
    client.delete(f"/docs/{page.id}")

    advance_time(timedelta(days=31))
    run_job(purge_deleted_pages)

    assert (page.title, page.plain_text, count_rows(PageVersion)) == ("", "", 0)
