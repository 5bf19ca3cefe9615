import pytest

from crewfox.auth.models import User
from crewfox.invites.models import Invite
from crewfox.mail.models import QueuedMail
from crewfox.workspaces.models import Workspace
from tests.support.content import create_content
from tests.support.database import count_rows
from tests.support.factories import create_user


def test_deletion_removes_user(create_client, member):
    create_client(member).delete("/me", headers={"Idempotency-Key": "deletion"})

    assert count_rows(User, User.id == member.id) == 0


def test_deletion_signs_out_every_device(create_client, member):
    other_client = create_client(member)

    create_client(member).delete("/me")

    assert other_client.get("/me").status_code == 401


def test_deletion_notifies_remaining_members(create_client, connect_socket, owner, member):
    socket = connect_socket(owner)

    create_client(member).delete("/me")

    assert "members" in socket.receive_changed_lists()


def test_deletion_removes_invites_and_mail_to_address(create_client, owner, workspace):
    user = create_user()
    values = {"workspaceId": workspace.id, "emails": [user.email], "role": "member"}
    assert create_client(owner).post("/invites", values).status_code == 201

    create_client(user).delete("/me")

    assert (count_rows(Invite), count_rows(QueuedMail)) == (0, 0)


@pytest.mark.usefixtures("workspace")
def test_deletion_removes_workspace_without_other_members(create_client, owner):
    create_client(owner).delete("/me")

    assert count_rows(Workspace) == 0


@pytest.mark.usefixtures("member")
def test_owner_of_shared_workspace_cannot_delete_account(create_client, owner):
    response = create_client(owner).delete("/me")

    assert (response.status_code, response.json["code"]) == (409, "owns_shared_workspace")


def test_deletion_keeps_message_with_sender_id(create_client, workspace, owner, member):
    paths = create_content(workspace, member, "Hello")

    assert create_client(member).delete("/me").status_code == 204

    assert create_client(owner).get(paths["message"]).json["senderId"] == str(member.id)


def test_deletion_succeeds_with_content_in_own_workspace(owner_client, workspace, owner):
    create_content(workspace, owner, "Hello")

    assert owner_client.delete("/me").status_code == 204
