import pytest

from tests.conversations.factories import create_direct_conversation
from tests.support.factories import create_member


@pytest.fixture
def open_direct(create_client, workspace):
    return lambda user, *recipients: create_client(user).post(
        "/conversations/direct",
        {"workspaceId": workspace.id, "memberIds": [recipient.id for recipient in recipients]},
    )


def test_same_people_open_same_conversation(open_direct, owner, admin, member):
    first_id = open_direct(owner, admin, member).json["id"]

    assert open_direct(member, admin, owner).json["id"] == first_id


def test_subset_of_people_opens_another_conversation(open_direct, owner, admin, member):
    assert open_direct(owner, admin, member).json["id"] != open_direct(owner, admin).json["id"]


@pytest.mark.parametrize(("recipient_count", "expected_status"), [(0, 422), (8, 200), (9, 422)])
def test_recipient_count_is_limited(
    open_direct, workspace, owner, recipient_count, expected_status
):
    recipients = [create_member(workspace) for _ in range(recipient_count)]

    assert open_direct(owner, *recipients).status_code == expected_status


def test_caller_cannot_be_only_recipient(open_direct, owner):
    assert open_direct(owner, owner).status_code == 422


def test_guest_cannot_be_recipient(open_direct, owner, guest):
    assert open_direct(owner, guest).json["code"] == "invalid_conversation_member"


def test_owner_cannot_read_conversation_of_others(owner_client, workspace, admin, member):
    query = {"conversationId": create_direct_conversation(workspace, admin, member).id}

    assert owner_client.get("/messages", query=query).status_code == 403


def test_direct_conversation_cannot_be_deleted(owner_client, workspace, owner, member):
    conversation = create_direct_conversation(workspace, owner, member)

    assert owner_client.delete(f"/conversations/{conversation.id}").status_code == 403
