import pytest

from crewfox.app import create_app
from crewfox.extensions import db
from tests.support.api_client import ApiClient
from tests.support.factories import create_token


@pytest.fixture
def single_connection_app(settings):
    app = create_app(settings.model_copy(update={"database_pool_size": 1}))
    yield app
    with app.app_context():
        db.engine.dispose()


def search_owner_name(app, workspace, owner):
    query = {"workspaceId": workspace.id, "query": owner.display_name}
    return ApiClient(app, create_token(owner)).get("/search", query=query).json["items"]


def get_prepare_threshold(app):
    with app.app_context():
        return db.session.connection().connection.driver_connection.prepare_threshold


def test_search_needs_only_one_pooled_connection(single_connection_app, workspace, owner):
    items = search_owner_name(single_connection_app, workspace, owner)

    assert [item["id"] for item in items] == [str(owner.id)]


def test_connection_prepares_statements_again_after_search(single_connection_app, workspace, owner):
    expected_threshold = get_prepare_threshold(single_connection_app)

    search_owner_name(single_connection_app, workspace, owner)

    assert get_prepare_threshold(single_connection_app) == expected_threshold
