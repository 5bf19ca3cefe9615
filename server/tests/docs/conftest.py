import pytest

from tests.docs.factories import create_page, create_space


@pytest.fixture
def client(create_client, member):
    return create_client(member)


@pytest.fixture
def space(workspace):
    return create_space(workspace)


@pytest.fixture
def page(space):
    return create_page(space)


@pytest.fixture
def fetch_change_set(client, space):
    return lambda since_revision=0: (
        client.get("/docs", query={"spaceId": space.id, "sinceRevision": since_revision}).json
    )


@pytest.fixture
def fetch_child_titles(fetch_change_set):
    def fetch_titles(parent=None):
        parent_id = str(parent.id) if parent else None
        items = fetch_change_set()["items"]
        return [item["title"] for item in items if item["parentId"] == parent_id]

    return fetch_titles
