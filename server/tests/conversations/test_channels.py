import pytest

from crewfox.messages.models import Message
from crewfox.scope_deletion import erase_deleted_scopes
from tests.conversations.factories import create_channel, create_message
from tests.support.database import count_rows, run_job
from tests.support.factories import create_user, create_workspace


@pytest.fixture
def post_channel(owner_client, workspace):
    return lambda name, **values: owner_client.post(
        "/conversations", {"workspaceId": workspace.id, "name": name, **values}
    )


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        (" #Design Review ", "design-review"),
        ("ДИЗАЙН", "дизайн"),
        ("设计", "设计"),
        ("cafe\u0301", "caf\u00e9"),
        ("🎉" * 40, "🎉" * 40),
    ],
)
def test_create_channel_normalizes_name(post_channel, name, expected_name):
    assert post_channel(name).json["name"] == expected_name


@pytest.mark.parametrize("name", ["", " # ", "a" * 41, "a\x00", 7])
def test_create_channel_rejects_invalid_name(post_channel, name):
    assert "name" in post_channel(name).json["fieldErrors"]


def test_create_channel_rejects_duplicate_name(post_channel):
    response = post_channel("General")

    assert (response.status_code, response.json["code"]) == (409, "channel_name_taken")


def test_channel_name_can_repeat_in_another_workspace(post_channel):
    create_channel(create_workspace(), name="design")

    assert post_channel("design").status_code == 201


def test_new_public_channel_changes_list_of_other_members(post_channel, connect_socket, member):
    socket = connect_socket(member)

    post_channel("design")

    assert socket.receive_changed_lists() == {"conversations"}


def test_new_private_channel_sends_nothing_to_other_members(post_channel, connect_socket, admin):
    socket = connect_socket(admin)

    post_channel("leads", isPrivate=True)

    assert socket.receive_events() == []


def test_update_channel_changes_only_given_fields(owner_client, fetch_conversation, channel, owner):
    owner_client.patch(f"/conversations/{channel.id}", {"topic": "Share early"})

    item = fetch_conversation(owner, channel)
    assert (item["name"], item["topic"]) == ("design", "Share early")


def test_update_channel_rejects_duplicate_name(owner_client, channel):
    response = owner_client.patch(f"/conversations/{channel.id}", {"name": "general"})

    assert response.json["code"] == "channel_name_taken"


def test_delete_channel_deletes_its_messages(owner_client, channel, message):
    owner_client.delete(f"/conversations/{channel.id}")
    run_job(erase_deleted_scopes)

    assert count_rows(Message) == 0


def test_join_channel_starts_with_history_read(
    create_client, fetch_conversation, channel, message, admin
):
    create_client(admin).post(f"/conversations/{channel.id}/join")

    item = fetch_conversation(admin, channel)
    assert (item["isMember"], item["unreadCount"]) == (True, 0)


def test_repeated_join_keeps_unread_count(
    create_client, fetch_conversation, channel, message, member
):
    create_client(member).post(f"/conversations/{channel.id}/join")

    assert fetch_conversation(member, channel)["unreadCount"] == 1


def test_sending_joins_public_channel(fetch_conversation, channel, admin):
    create_message(channel, admin)

    assert fetch_conversation(admin, channel)["isMember"]


def test_public_channel_stays_listed_after_leaving(
    create_client, fetch_conversation, channel, member
):
    create_client(member).post(f"/conversations/{channel.id}/leave")

    assert fetch_conversation(member, channel)["isMember"] is False


def test_last_member_cannot_leave_private_channel(owner_client, workspace):
    channel = create_channel(workspace, is_private=True)

    response = owner_client.post(f"/conversations/{channel.id}/leave")

    assert response.json["code"] == "last_channel_member"


def test_add_channel_members_rejects_guest(owner_client, channel, guest):
    response = owner_client.post(f"/conversations/{channel.id}/members", {"userIds": [guest.id]})

    assert response.json["code"] == "invalid_conversation_member"


def test_add_channel_members_rejects_user_outside_workspace(owner_client, channel):
    body = {"userIds": [create_user().id]}

    assert owner_client.post(f"/conversations/{channel.id}/members", body).status_code == 422
