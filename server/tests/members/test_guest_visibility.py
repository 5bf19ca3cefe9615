from uuid import uuid4

import pytest

from tests.projects.factories import create_project, create_task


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


def test_guest_sees_member_who_sent_message(list_visible_emails, connect_socket, project, member):
    connect_socket(member).send_event(
        {
            "type": "send",
            "clientId": uuid4(),
            "conversationId": project.conversation_id,
            "text": "Hi",
        }
    )

    assert member.display_name in list_visible_emails()
