"""Fixtures that the tests of conversations, messages and notifications share."""

import pytest

from tests.conversations.factories import create_channel, create_message

__all__ = [
    "channel",
    "fetch_conversation",
    "fetch_conversations",
    "fetch_message",
    "message",
]


@pytest.fixture
def channel(workspace, member):
    """A public channel that `owner` created and `member` has joined."""
    return create_channel(workspace, members=[member])


@pytest.fixture
def message(channel, owner):
    return create_message(channel, owner)


@pytest.fixture
def fetch_conversations(create_client, workspace):
    def fetch(user):
        response = create_client(user).get("/conversations", query={"workspaceId": workspace.id})
        return response.json["items"]

    return fetch


@pytest.fixture
def fetch_conversation(fetch_conversations):
    """Return a function that finds a conversation in a user's list, or returns None."""

    def fetch(user, conversation):
        items = fetch_conversations(user)
        return next((item for item in items if item["id"] == str(conversation.id)), None)

    return fetch


@pytest.fixture
def fetch_message(owner_client):
    return lambda message: owner_client.get(f"/messages/{message.id}").json
