import pytest

from tests.conversations.factories import create_message, get_project_conversation
from tests.projects.factories import create_project
from tests.support.factories import create_user


@pytest.fixture
def private_project(workspace, member, guest):
    return create_project(workspace, members=[member, guest], is_private=True)


@pytest.fixture
def conversation(private_project):
    return get_project_conversation(private_project)


@pytest.fixture
def revoke_member_access(owner_client, private_project, member):
    return lambda: owner_client.delete(f"/projects/{private_project.id}/members/{member.id}")


@pytest.fixture
def edit_text(owner_client):
    def edit(message, text):
        owner_client.patch(f"/messages/{message.id}", {"text": text})
        return owner_client.get(f"/messages/{message.id}").json["text"]

    return edit


def test_mention_of_reader_is_stored(conversation, owner, member):
    assert create_message(conversation, owner, f"Hi <@{member.id}>").text == f"Hi <@{member.id}>"


def test_mention_of_non_reader_becomes_plain_text(
    conversation, revoke_member_access, owner, member
):
    revoke_member_access()

    assert create_message(conversation, owner, f"Hi <@{member.id}>").text == "Hi @Mia Member"


def test_mention_by_guest_does_not_disclose_name(conversation, revoke_member_access, guest, member):
    revoke_member_access()

    assert create_message(conversation, guest, f"<@{member.id}>").text == "@Former member"


def test_mention_of_user_outside_workspace_does_not_disclose_name(conversation, owner):
    assert create_message(conversation, owner, f"<@{create_user().id}>").text == "@Former member"


def test_edit_keeps_mention_of_user_who_lost_access(
    conversation, revoke_member_access, edit_text, owner, member
):
    message = create_message(conversation, owner, f"Hi <@{member.id}>")
    revoke_member_access()

    assert edit_text(message, f"Hello <@{member.id}>") == f"Hello <@{member.id}>"


def test_edit_cannot_add_mention_of_non_reader(
    conversation, revoke_member_access, edit_text, owner, member
):
    message = create_message(conversation, owner)
    revoke_member_access()

    assert edit_text(message, f"Hello <@{member.id}>") == "Hello @Mia Member"
