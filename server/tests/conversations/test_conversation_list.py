from tests.conversations.factories import create_channel, create_message, get_project_conversation
from tests.projects.factories import create_project


def test_project_conversation_mirrors_project(fetch_conversation, workspace, owner, member):
    project = create_project(workspace, members=[member], is_private=True)

    item = fetch_conversation(member, get_project_conversation(project))

    assert (item["name"], item["isPrivate"]) == ("Launch", True)
    assert item["memberIds"] == [str(owner.id), str(member.id)]


def test_guest_lists_only_conversations_of_their_projects(fetch_conversations, workspace, guest):
    create_project(workspace, name="Internal")
    create_project(workspace, members=[guest], name="Shared")

    assert [item["name"] for item in fetch_conversations(guest)] == ["Shared"]


def test_only_project_with_guest_has_guests(fetch_conversations, workspace, owner, guest):
    create_project(workspace, name="Internal")
    create_project(workspace, members=[guest], name="Shared")

    assert [item["name"] for item in fetch_conversations(owner) if item["hasGuests"]] == ["Shared"]


def test_last_message_skips_deleted_messages(owner_client, fetch_conversation, channel, owner):
    create_message(channel, owner, "Kept")

    owner_client.delete(f"/messages/{create_message(channel, owner).id}")

    assert fetch_conversation(owner, channel)["lastMessage"]["text"] == "Kept"


def test_last_message_excerpt_does_not_end_inside_mention(fetch_conversation, channel, owner):
    create_message(channel, owner, "a" * 190 + f"<@{owner.id}>")

    assert fetch_conversation(owner, channel)["lastMessage"]["text"] == "a" * 190 + "…"


def test_mute_applies_to_caller_only(owner_client, fetch_conversation, channel, owner, member):
    owner_client.put(f"/conversations/{channel.id}/mute")

    assert fetch_conversation(owner, channel)["isMuted"] is True
    assert fetch_conversation(member, channel)["isMuted"] is False


def test_unmute_reverts_mute(owner_client, fetch_conversation, channel, owner):
    owner_client.put(f"/conversations/{channel.id}/mute")

    owner_client.delete(f"/conversations/{channel.id}/mute")

    assert fetch_conversation(owner, channel)["isMuted"] is False


def test_query_count_is_independent_of_conversation_count(owner_client, workspace, owner):
    query = {"workspaceId": workspace.id}
    initial_query_count = owner_client.get("/conversations", query=query).query_count
    for index in range(3):
        create_message(create_channel(workspace, name=f"channel-{index}"), owner)
        create_project(workspace)

    assert owner_client.get("/conversations", query=query).query_count == initial_query_count
