import pytest

from tests.conversations.factories import create_message
from tests.conversations.fixtures import *  # noqa: F403
from tests.projects.fixtures import project  # noqa: F401


@pytest.fixture
def mention_message(channel, owner, member):
    return create_message(channel, owner, f"Hello <@{member.id}>")


@pytest.fixture
def three_mentions_on_two_pages(monkeypatch, channel, owner, member):
    monkeypatch.setattr("crewfox.notifications.queries.PAGE_SIZE", 2)
    for index in range(3):
        create_message(channel, owner, f"<@{member.id}> {index}")


@pytest.fixture
def fetch_inbox(create_client, workspace):
    def fetch(user):
        response = create_client(user).get("/notifications", query={"workspaceId": workspace.id})
        return response.json["items"]

    return fetch
