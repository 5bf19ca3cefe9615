from datetime import timedelta

import pytest

from crewfox.docs.deletion import purge_deleted_pages
from tests.attachments.factories import upload_image
from tests.docs.factories import build_content_json, create_page, create_space
from tests.support.database import run_job
from tests.support.factories import create_workspace


@pytest.fixture
def image_url(client, page):
    url = upload_image(client)["url"]
    save_image(client, page, url)
    return url


@pytest.fixture
def purge_page(client, advance_time):
    def purge(page):
        client.delete(f"/docs/{page.id}")
        advance_time(timedelta(days=31))
        run_job(purge_deleted_pages)

    return purge


def save_image(client, page, url):
    content_json = build_content_json({"type": "image", "attrs": {"src": url}})
    response = client.patch(f"/docs/{page.id}", {"version": 1, "contentJson": content_json})
    assert response.status_code == 200


def test_saved_image_is_readable_by_other_members(owner_client, image_url):
    assert owner_client.get(image_url).status_code == 200


def test_image_is_deleted_with_its_only_page(client, purge_page, page, image_url):
    purge_page(page)

    assert client.get(image_url).status_code == 404


def test_copied_image_outlives_its_first_page(client, purge_page, space, page, image_url):
    save_image(client, create_page(space), image_url)

    purge_page(page)

    assert client.get(image_url).status_code == 200


def test_copied_image_outlives_its_first_space(owner_client, workspace, space, image_url):
    save_image(owner_client, create_page(create_space(workspace)), image_url)

    assert owner_client.delete(f"/doc-spaces/{space.id}").status_code == 204

    assert owner_client.get(image_url).status_code == 200


def test_image_is_not_transferred_to_another_workspace(client, purge_page, member, page, image_url):
    save_image(client, create_page(create_space(create_workspace(member))), image_url)

    purge_page(page)

    assert client.get(image_url).status_code == 404
