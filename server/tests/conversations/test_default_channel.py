import pytest
from sqlalchemy import select, text

from crewfox.conversations.models import Conversation
from crewfox.extensions import db
from crewfox.workspaces.models import Role
from crewfox.workspaces.service import add_member
from tests.conversations.factories import create_direct_conversation
from tests.support.factories import create_user


@pytest.fixture
def change_role(owner_client, workspace):
    return lambda user, role: owner_client.patch(
        f"/workspaces/{workspace.id}/members/{user.id}", {"role": role}
    )


def test_everyone_but_guests_joins_general(fetch_conversations, owner, member, guest):
    (channel,) = fetch_conversations(owner)

    assert (channel["name"], channel["memberIds"]) == ("general", [str(owner.id), str(member.id)])


def test_promoted_guest_joins_general(change_role, fetch_conversations, guest):
    change_role(guest, "member")

    assert fetch_conversations(guest)[0]["isMember"]


def test_role_change_does_not_undo_leaving(change_role, create_client, fetch_conversations, member):
    create_client(member).post(f"/conversations/{fetch_conversations(member)[0]['id']}/leave")

    change_role(member, "admin")

    assert fetch_conversations(member)[0]["isMember"] is False


def test_demotion_to_guest_removes_channels_and_direct_conversations(
    change_role, fetch_conversations, workspace, owner, member
):
    create_direct_conversation(workspace, owner, member)

    change_role(member, "guest")

    assert fetch_conversations(member) == []


def test_removed_member_leaves_channels(
    owner_client, fetch_conversations, workspace, owner, member
):
    owner_client.delete(f"/workspaces/{workspace.id}/members/{member.id}")

    assert fetch_conversations(owner)[0]["memberIds"] == [str(owner.id)]


def test_joining_workspace_does_not_wait_for_channel_lock(fetch_conversations, workspace):
    user = create_user()

    with db.engine.begin() as connection:
        connection.execute(select(Conversation.id).with_for_update(key_share=True))
        db.session.execute(text("SET LOCAL lock_timeout = '1s'"))
        add_member(workspace.id, user.id, Role.MEMBER)

    assert fetch_conversations(user)[0]["isMember"]
