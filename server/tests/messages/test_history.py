import pytest

from crewfox.extensions import db
from crewfox.messages.models import Message
from tests.conversations.factories import create_attachment_handle, create_message


@pytest.fixture
def fetch_page(owner_client, channel):
    return lambda **query: owner_client.get(
        "/messages/history", query={"conversationId": channel.id, **query}
    )


@pytest.fixture
def fetch_change_set(owner_client, channel):
    return lambda since_revision: (
        owner_client.get(
            "/messages", query={"conversationId": channel.id, "sinceRevision": since_revision}
        ).json
    )


def insert_messages(conversation, count):
    db.session.add_all(
        Message(conversation_id=conversation.id, sequence=sequence, revision=sequence, text="Hello")
        for sequence in range(1, count + 1)
    )
    conversation.revision = conversation.last_sequence = count


def get_sequences(page):
    return [item["sequence"] for item in page["items"]]


@pytest.mark.parametrize(
    ("cursor", "expected_sequences", "has_older", "has_newer"),
    [
        ({}, range(71, 121), True, False),
        ({"before": 71}, range(21, 71), True, True),
        ({"before": 21}, range(1, 21), False, True),
        ({"after": 0}, range(1, 51), False, True),
        ({"after": 100}, range(101, 121), True, False),
        ({"around": 60}, range(35, 85), True, True),
    ],
)
def test_history_pages_by_cursor(
    fetch_page, channel, cursor, expected_sequences, has_older, has_newer
):
    insert_messages(channel, 120)

    page = fetch_page(**cursor).json

    assert get_sequences(page) == list(expected_sequences)
    assert (page["hasOlder"], page["hasNewer"]) == (has_older, has_newer)


def test_history_rejects_two_cursors(fetch_page):
    assert fetch_page(before=5, after=1).status_code == 422


def test_history_separates_replies_from_top_level(fetch_page, channel, message, owner):
    create_message(channel, owner, parentId=message.id)

    assert get_sequences(fetch_page().json) == [1]
    assert get_sequences(fetch_page(parentId=message.id).json) == [2]


def test_history_query_count_is_independent_of_attachments(fetch_page, workspace, channel, owner):
    query_counts = set()
    for _ in range(3):
        handles = [create_attachment_handle(workspace, owner)]
        create_message(channel, owner, attachmentHandles=handles)
        query_counts.add(fetch_page().query_count)

    assert len(query_counts) == 1


@pytest.mark.parametrize(
    ("since_revision", "is_snapshot"), [(0, True), (49, True), (50, False), (251, True)]
)
def test_stale_client_gets_snapshot(fetch_change_set, channel, since_revision, is_snapshot):
    insert_messages(channel, 250)

    change_set = fetch_change_set(since_revision)

    assert change_set["isSnapshot"] is is_snapshot
    assert get_sequences(change_set) == list(range(51, 251))


def test_change_set_reports_deletion_to_offline_reader(owner_client, fetch_change_set, message):
    cached_revision = message.revision

    owner_client.delete(f"/messages/{message.id}")

    assert [item["deleted"] for item in fetch_change_set(cached_revision)["items"]] == [True]


def test_reaction_keeps_sequence_of_old_message(
    owner_client, fetch_page, fetch_change_set, channel
):
    insert_messages(channel, 1001)
    oldest_id = fetch_page(after=0).json["items"][0]["id"]

    owner_client.put(f"/messages/{oldest_id}/reactions/🎉")

    assert get_sequences(fetch_change_set(1001)) == [1]


def test_events_reproduce_fresh_fetch(
    connect_socket, owner_client, fetch_change_set, channel, owner
):
    socket = connect_socket(owner)
    root = create_message(channel, owner)
    owner_client.put(f"/messages/{root.id}/reactions/🎉")
    reply = create_message(channel, owner, parentId=root.id)
    owner_client.patch(f"/messages/{reply.id}", {"text": "Corrected"})
    owner_client.put(f"/messages/{root.id}/pin")
    owner_client.delete(f"/messages/{reply.id}")

    change_sets = [event["changeSet"] for event in socket.receive_events() if "changeSet" in event]
    items_by_id = {item["id"]: item for change_set in change_sets for item in change_set["items"]}

    assert list(items_by_id.values()) == fetch_change_set(0)["items"]
