import pytest
from sqlalchemy import text

from crewfox.app import create_app
from crewfox.extensions import db
from crewfox.search import execution
from crewfox.search.matching import TermParameters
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


def test_search_that_exceeds_timeout_returns_503(monkeypatch, owner_client, workspace):
    monkeypatch.setattr(execution, "TIMEOUT_SECONDS", 0)
    query = {"workspaceId": workspace.id, "query": "launch", "type": "message"}
    db.session.commit()

    with db.engine.begin() as connection:
        connection.execute(text("LOCK TABLE messages"))
        response = owner_client.get("/search", query=query)

    assert response.status_code == 503


@pytest.mark.parametrize(
    ("term_text", "has_trigram"),
    [("abc", True), ("ok!", True), ("#1", True), ("qx", False), ("c++", False), ("🎉🎉🎉", False)],
)
def test_only_term_with_trigram_uses_index(term_text, has_trigram):
    assert TermParameters.from_text(0, term_text).has_trigram is has_trigram
