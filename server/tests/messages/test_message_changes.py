from datetime import timedelta

import pytest

from crewfox.attachments.models import Attachment
from tests.conversations.factories import create_attachment_handle, create_message, create_messages
from tests.support.database import count_rows


def test_edit_delivers_message_edit(connect_socket, owner_client, message, member):
    socket = connect_socket(member)

    owner_client.patch(f"/messages/{message.id}", {"text": "Corrected"})

    (event,) = socket.receive_events("message.edit")
    (item,) = event["changeSet"]["items"]
    assert item["text"] == "Corrected"
    assert item["editedAt"] is not None


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23.9, 200), (24.1, 422)])
def test_edit_is_allowed_for_24_hours(owner_client, message, age_hours, expected_status):
    message.sent_at -= timedelta(hours=age_hours)

    response = owner_client.patch(f"/messages/{message.id}", {"text": "Corrected"})

    assert response.status_code == expected_status


def test_edit_rejects_blank_text(owner_client, message):
    response = owner_client.patch(f"/messages/{message.id}", {"text": " "})

    assert response.json["code"] == "message_empty"


def test_deleted_message_cannot_be_edited(owner_client, message):
    owner_client.delete(f"/messages/{message.id}")

    response = owner_client.patch(f"/messages/{message.id}", {"text": "Back"})

    assert response.json["code"] == "message_deleted"


def test_delete_delivers_message_delete(connect_socket, owner_client, message, member):
    socket = connect_socket(member)

    owner_client.delete(f"/messages/{message.id}")

    (event,) = socket.receive_events("message.delete")
    assert [item["deleted"] for item in event["changeSet"]["items"]] == [True]


def test_delete_erases_content(owner_client, workspace, channel, owner):
    handles = [create_attachment_handle(workspace, owner)]
    message = create_message(channel, owner, attachmentHandles=handles)
    owner_client.put(f"/messages/{message.id}/reactions/🎉")

    owner_client.delete(f"/messages/{message.id}")

    assert (message.text, message.reactions, count_rows(Attachment)) == ("", {}, 0)


def test_message_outlives_account_of_sender(create_client, fetch_message, channel, member):
    message = create_message(channel, member, "Goodbye")

    create_client(member).delete("/me")

    item = fetch_message(message)
    assert (item["senderId"], item["text"]) == (str(member.id), "Goodbye")


@pytest.fixture
def fetch_pinned_ids(owner_client, channel):
    def fetch():
        response = owner_client.get("/messages/pinned", query={"conversationId": channel.id})
        return [item["id"] for item in response.json["items"]]

    return fetch


def test_pin_lists_message(owner_client, fetch_pinned_ids, channel, message, owner):
    create_message(channel, owner)

    owner_client.put(f"/messages/{message.id}/pin")

    assert fetch_pinned_ids() == [str(message.id)]


@pytest.mark.parametrize("path_suffix", ["/pin", ""], ids=["unpin", "delete"])
def test_pin_is_removed(owner_client, fetch_pinned_ids, message, path_suffix):
    owner_client.put(f"/messages/{message.id}/pin")

    owner_client.delete(f"/messages/{message.id}{path_suffix}")

    assert fetch_pinned_ids() == []


def test_pin_count_is_limited_to_100(owner_client, channel, message, owner):
    for pinned_message in create_messages(channel, owner, 100):
        pinned_message.pinned_at = pinned_message.sent_at

    assert owner_client.put(f"/messages/{message.id}/pin").json["code"] == "pin_limit_reached"
