import pytest

from tests.conversations.factories import create_channel, create_message


@pytest.fixture
def private_channel(workspace, owner, member):
    return create_channel(workspace, member, [owner], name="leads", is_private=True)


def test_private_channel_is_hidden_from_unlisted_admin(fetch_conversation, private_channel, admin):
    assert fetch_conversation(admin, private_channel) is None


def test_unlisted_admin_cannot_join(create_client, private_channel, admin):
    assert create_client(admin).post(f"/conversations/{private_channel.id}/join").status_code == 403


def test_unlisted_admin_cannot_add_themselves(create_client, private_channel, admin):
    path = f"/conversations/{private_channel.id}/members"

    assert create_client(admin).post(path, {"userIds": [admin.id]}).status_code == 403


def test_unlisted_admin_can_delete(create_client, private_channel, admin):
    assert create_client(admin).delete(f"/conversations/{private_channel.id}").status_code == 204


def test_restricted_list_has_name_and_topic_only(create_client, workspace, private_channel, admin):
    query = {"workspaceId": workspace.id}

    response = create_client(admin).get("/conversations/restricted", query=query)

    assert response.json["items"] == [{"id": str(private_channel.id), "name": "leads", "topic": ""}]


def test_removed_creator_cannot_manage(create_client, owner_client, private_channel, member):
    owner_client.delete(f"/conversations/{private_channel.id}/members/{member.id}")

    assert create_client(member).delete(f"/conversations/{private_channel.id}").status_code == 403


def test_removal_changes_list_of_member(connect_socket, owner_client, private_channel, member):
    socket = connect_socket(member)

    owner_client.delete(f"/conversations/{private_channel.id}/members/{member.id}")

    assert "conversations" in socket.receive_changed_lists()


def test_removed_member_receives_no_later_event(
    connect_socket, owner_client, private_channel, owner, member
):
    socket = connect_socket(member)
    owner_client.delete(f"/conversations/{private_channel.id}/members/{member.id}")
    socket.receive_events()

    create_message(private_channel, owner, f"<@{member.id}> is gone")

    assert socket.receive_events() == []
