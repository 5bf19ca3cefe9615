import pytest

from tests.conversations.factories import (
    create_direct_conversation,
    create_message,
    get_project_conversation,
)
from tests.projects.factories import create_project, create_task


@pytest.fixture
def fetch_kinds(fetch_inbox):
    return lambda user: [item["kind"] for item in fetch_inbox(user)]


def test_plain_channel_message_notifies_nobody(fetch_kinds, message, member):
    assert fetch_kinds(member) == []


def test_mention_changes_notification_list(connect_socket, channel, owner, member):
    socket = connect_socket(member)

    create_message(channel, owner, f"<@{member.id}>")

    assert socket.receive_changed_lists() == {"notifications"}


def test_direct_message_notifies_other_participants(fetch_kinds, workspace, owner, member):
    create_message(create_direct_conversation(workspace, owner, member), owner)

    assert (fetch_kinds(owner), fetch_kinds(member)) == ([], ["direct_message"])


def test_message_notifies_each_user_once(fetch_kinds, workspace, owner, member):
    create_message(create_direct_conversation(workspace, owner, member), owner, f"<@{member.id}>")

    assert fetch_kinds(member) == ["mention"]


def test_reply_notifies_root_sender(fetch_kinds, channel, message, owner, member):
    create_message(channel, member, parentId=message.id)

    assert fetch_kinds(owner) == ["thread_reply"]


def test_reply_notifies_earlier_reply_senders(fetch_kinds, channel, message, owner, member):
    create_message(channel, member, parentId=message.id)

    create_message(channel, owner, parentId=message.id)

    assert fetch_kinds(member) == ["thread_reply"]


def test_discussion_reply_notifies_assignees(fetch_inbox, project, owner, member):
    task = create_task(project, member, title="Pricing page", assignee_ids=[member.id])

    create_message(get_project_conversation(project), owner, parentId=task.id)

    assert [item["title"] for item in fetch_inbox(member)] == [
        "Olivia Owner replied in “Pricing page”"
    ]


def test_assignment_notifies_assignees_other_than_actor(fetch_kinds, project, owner, member):
    create_task(project, owner, assignee_ids=[owner.id, member.id])

    assert (fetch_kinds(owner), fetch_kinds(member)) == ([], ["assignment"])


def test_unassignment_withdraws_notification(fetch_kinds, owner_client, project, member):
    task = create_task(project, assignee_ids=[member.id])

    owner_client.patch(f"/tasks/{task.id}", {"assigneeIds": []})

    assert fetch_kinds(member) == []


def test_guest_message_notifies_project_members_only(fetch_kinds, workspace, owner, member, guest):
    project = create_project(workspace, members=[guest])

    create_message(get_project_conversation(project), guest)

    assert (fetch_kinds(owner), fetch_kinds(member)) == (["guest_message"], [])


def test_mention_of_user_without_access_sends_nothing(connect_socket, workspace, owner, member):
    conversation = get_project_conversation(create_project(workspace, is_private=True))
    socket = connect_socket(member)

    create_message(conversation, owner, f"<@{member.id}>")

    assert socket.receive_events() == []


def test_edit_moves_mention(fetch_kinds, owner_client, mention_message, member, admin):
    owner_client.patch(f"/messages/{mention_message.id}", {"text": f"Hello <@{admin.id}>"})

    assert (fetch_kinds(member), fetch_kinds(admin)) == ([], ["mention"])


def test_muted_conversation_notifies_of_mentions_only(
    fetch_kinds, owner_client, channel, message, owner, member
):
    owner_client.put(f"/conversations/{channel.id}/mute")

    create_message(channel, member, parentId=message.id)
    create_message(channel, member, f"<@{owner.id}>")

    assert fetch_kinds(owner) == ["mention"]


def test_disabled_kind_falls_back_to_next_kind(fetch_kinds, owner_client, workspace, owner, member):
    owner_client.patch("/notifications/settings", {"mention": False})

    create_message(create_direct_conversation(workspace, owner, member), member, f"<@{owner.id}>")

    assert fetch_kinds(owner) == ["direct_message"]
