import pytest

from tests.conversations.factories import create_message, get_project_conversation
from tests.projects.factories import create_field, create_project, create_task


@pytest.fixture
def project(workspace, guest):
    return create_project(workspace, members=[guest])


@pytest.fixture
def list_visible_emails(create_client, workspace, guest):
    """Return a function that maps the name of each member whom the guest sees to their address."""

    def list_emails():
        response = create_client(guest).get("/members", query={"workspaceId": workspace.id})
        return {item["displayName"]: item["email"] for item in response.json["items"]}

    return list_emails


@pytest.mark.usefixtures("project")
def test_guest_sees_only_own_address(list_visible_emails, owner, guest):
    assert list_visible_emails() == {guest.display_name: guest.email, owner.display_name: None}


@pytest.mark.usefixtures("project")
def test_guest_does_not_see_participant_of_other_project(list_visible_emails, workspace, member):
    create_task(create_project(workspace, member), member)

    assert member.display_name not in list_visible_emails()


def test_guest_sees_member_who_created_task(list_visible_emails, project, member):
    create_task(project, member)

    assert member.display_name in list_visible_emails()


def test_guest_sees_member_who_changed_task(list_visible_emails, create_client, project, member):
    create_client(member).patch(f"/tasks/{create_task(project).id}", {"priority": "high"})

    assert member.display_name in list_visible_emails()


def test_guest_sees_member_in_person_field(list_visible_emails, project, member):
    create_task(project, custom_values={create_field(project, "person").id: str(member.id)})

    assert member.display_name in list_visible_emails()


def test_guest_sees_member_who_sent_message(list_visible_emails, project, member):
    create_message(get_project_conversation(project), member)

    assert member.display_name in list_visible_emails()


def test_guest_sees_mentioned_member(list_visible_emails, project, owner, member):
    create_message(get_project_conversation(project), owner, f"<@{member.id}>")

    assert member.display_name in list_visible_emails()


def test_guest_sees_member_who_reacted(list_visible_emails, create_client, project, owner, member):
    message = create_message(get_project_conversation(project), owner)

    create_client(member).put(f"/messages/{message.id}/reactions/🎉")

    assert member.display_name in list_visible_emails()


def test_first_message_of_member_changes_member_list(connect_socket, project, guest, member):
    socket = connect_socket(guest)

    create_message(get_project_conversation(project), member)

    assert socket.receive_changed_lists() == {"members"}


def test_later_message_of_member_changes_no_list(connect_socket, project, guest, member):
    create_message(get_project_conversation(project), member)
    socket = connect_socket(guest)

    create_message(get_project_conversation(project), member)

    assert socket.receive_changed_lists() == set()
