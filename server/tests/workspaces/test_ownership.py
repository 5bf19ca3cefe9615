import pytest

from crewfox.models import Base
from crewfox.scope_deletion import erase_deleted_scopes
from tests.support.content import create_content
from tests.support.database import count_rows, run_job
from tests.support.factories import create_user


@pytest.fixture
def transfer_workspace(create_client, owner, workspace):
    path = f"/workspaces/{workspace.id}/transfer"
    return lambda user: create_client(owner).post(path, {"userId": user.id})


def test_transfer_makes_member_owner(transfer_workspace, create_client, member):
    transfer_workspace(member)

    (workspace,) = create_client(member).get("/workspaces").json["items"]
    assert (workspace["role"], workspace["ownerId"]) == ("owner", str(member.id))


def test_transfer_makes_previous_owner_admin(transfer_workspace, member):
    assert transfer_workspace(member).json["role"] == "admin"


def test_transfer_to_guest_is_refused(transfer_workspace, guest):
    assert transfer_workspace(guest).json["code"] == "invalid_new_owner"


def test_transfer_to_non_member_is_refused(transfer_workspace):
    assert transfer_workspace(create_user()).json["code"] == "invalid_new_owner"


def test_leaving_removes_workspace_from_list(create_client, workspace, member):
    client = create_client(member)

    client.post(f"/workspaces/{workspace.id}/leave")

    assert client.get("/workspaces").json["items"] == []


def test_deletion_notifies_members(create_client, connect_socket, workspace, owner, member):
    socket = connect_socket(member)

    create_client(owner).delete(f"/workspaces/{workspace.id}")

    assert "workspaces" in socket.receive_changed_lists()


def test_deletion_removes_all_content(create_client, workspace, owner, member):
    create_content(workspace, member, "Hello")

    create_client(owner).delete(f"/workspaces/{workspace.id}")
    run_job(erase_deleted_scopes)

    table_names = {name for name, table in Base.metadata.tables.items() if count_rows(table)}
    # A job deletes the stored files that no attachment references.
    assert table_names == {"users", "session_tokens", "stored_files"}
