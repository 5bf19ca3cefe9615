from datetime import timedelta

import pytest

from crewfox.notifications.jobs import delete_expired_notifications
from crewfox.notifications.models import Notification
from tests.conversations.factories import (
    build_read_event,
    create_channel,
    create_direct_conversation,
    create_message,
    get_project_conversation,
)
from tests.projects.factories import create_project, create_task
from tests.support.database import count_rows, run_job


def test_notification_names_actor_source_and_mentions(fetch_inbox, mention_message, member):
    (item,) = fetch_inbox(member)

    assert item["title"] == "Olivia Owner mentioned you in #design"
    assert item["text"] == "Hello @Mia Member"


def test_guest_does_not_learn_name_of_user_outside_their_projects(
    fetch_inbox, workspace, owner, member, guest
):
    project = create_project(workspace, members=[guest], is_private=True)

    create_message(get_project_conversation(project), owner, f"<@{guest.id}> <@{member.id}>")

    assert fetch_inbox(guest)[0]["text"] == "@Gus Guest @Former member"


def test_deleted_message_leaves_inbox(fetch_inbox, owner_client, mention_message, member):
    owner_client.delete(f"/messages/{mention_message.id}")

    assert fetch_inbox(member) == []


def test_deleted_task_leaves_inbox(fetch_inbox, owner_client, project, member):
    owner_client.delete(f"/tasks/{create_task(project, assignee_ids=[member.id]).id}")

    assert fetch_inbox(member) == []


def test_lost_access_hides_notification(fetch_inbox, owner_client, workspace, owner, member):
    channel = create_channel(workspace, members=[member], is_private=True)
    create_message(channel, owner, f"<@{member.id}>")

    owner_client.delete(f"/conversations/{channel.id}/members/{member.id}")

    assert fetch_inbox(member) == []


def test_read_event_marks_notifications_up_to_sequence(
    connect_socket, fetch_inbox, channel, mention_message, owner, member
):
    create_message(channel, owner, f"Later <@{member.id}>")

    connect_socket(member).send_event(build_read_event(mention_message))

    assert [item["isRead"] for item in fetch_inbox(member)] == [False, True]


def test_reading_conversation_leaves_reply_notification_unread(
    connect_socket, fetch_inbox, channel, message, owner, member
):
    reply = create_message(channel, member, parentId=message.id)

    connect_socket(owner).send_event(build_read_event(reply))

    assert fetch_inbox(owner)[0]["isRead"] is False


def test_reading_thread_marks_reply_notification_read(
    connect_socket, fetch_inbox, channel, message, owner, member
):
    reply = create_message(channel, member, parentId=message.id)

    connect_socket(owner).send_event(build_read_event(reply, parentId=message.id))

    assert fetch_inbox(owner)[0]["isRead"] is True


def test_mark_read_removes_item_from_unread_list(create_client, mention_message, member):
    client = create_client(member)
    (item,) = client.get("/notifications/unread").json["items"]

    client.post(f"/notifications/{item['id']}/read")

    assert client.get("/notifications/unread").json["items"] == []


def test_mark_all_read_affects_caller_only(
    fetch_inbox, owner_client, workspace, channel, mention_message, owner, member
):
    create_message(channel, member, f"<@{owner.id}>")

    owner_client.post("/notifications/read", query={"workspaceId": workspace.id})

    assert (fetch_inbox(owner)[0]["isRead"], fetch_inbox(member)[0]["isRead"]) == (True, False)


@pytest.mark.usefixtures("three_mentions_on_two_pages")
def test_cursor_continues_with_older_notifications(create_client, workspace, member):
    client = create_client(member)
    query = {"workspaceId": workspace.id}
    cursor = client.get("/notifications", query=query).json["nextCursor"]

    page = client.get("/notifications", query=query | {"cursor": cursor}).json

    assert [item["text"] for item in page["items"]] == ["@Mia Member 0"]
    assert page["nextCursor"] is None


@pytest.mark.usefixtures("three_mentions_on_two_pages")
def test_unread_filter_finds_item_beyond_first_page(create_client, fetch_inbox, workspace, member):
    client = create_client(member)
    for item in fetch_inbox(member):
        client.post(f"/notifications/{item['id']}/read")

    page = client.get("/notifications", query={"workspaceId": workspace.id, "unreadOnly": "true"})

    assert [item["text"] for item in page.json["items"]] == ["@Mia Member 0"]


@pytest.mark.usefixtures("three_mentions_on_two_pages")
def test_unread_count_covers_all_pages(create_client, workspace, member):
    response = create_client(member).get("/notifications/unread")

    assert response.json["countsByWorkspaceId"] == {str(workspace.id): 3}


def test_inbox_query_count_is_independent_of_size(create_client, channel, owner, member):
    client = create_client(member)
    query_counts = set()
    for _ in range(3):
        create_message(channel, owner, f"<@{member.id}>")
        query_counts.add(client.get("/notifications/unread").query_count)

    assert len(query_counts) == 1


def test_notifications_expire_after_90_days(advance_time, channel, mention_message, owner, member):
    advance_time(timedelta(days=91))
    create_message(channel, owner, f"<@{member.id}>")

    run_job(delete_expired_notifications)

    assert count_rows(Notification) == 1


def test_settings_default_to_enabled(owner_client):
    assert set(owner_client.get("/notifications/settings").json.values()) == {True}


def test_settings_patch_keeps_other_values(owner_client):
    owner_client.patch("/notifications/settings", {"email": False})

    settings = owner_client.patch("/notifications/settings", {"dueDate": False}).json

    assert {name for name, is_enabled in settings.items() if not is_enabled} == {"email", "dueDate"}


def test_message_edit_changes_list_of_recipient(
    connect_socket, owner_client, workspace, owner, member
):
    message = create_message(create_direct_conversation(workspace, owner, member), owner)
    socket = connect_socket(member)

    owner_client.patch(f"/messages/{message.id}", {"text": "Corrected"})

    assert socket.receive_changed_lists() == {"notifications"}


def test_account_deletion_changes_list_of_remaining_members(
    connect_socket, create_client, owner, member
):
    socket = connect_socket(owner)

    create_client(member).delete("/me")

    assert "notifications" in socket.receive_changed_lists()


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"assigneeIds": []}), ("DELETE", None)])
def test_withdrawn_assignment_changes_list_of_assignee(
    connect_socket, owner_client, project, member, method, body
):
    task = create_task(project, assignee_ids=[member.id])
    socket = connect_socket(member)

    owner_client.request(method, f"/tasks/{task.id}", body)

    assert "notifications" in socket.receive_changed_lists()
