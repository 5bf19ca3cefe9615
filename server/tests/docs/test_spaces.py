import pytest

from crewfox.docs.models import DocPage
from crewfox.scope_deletion import erase_deleted_scopes
from tests.docs.factories import create_nested_pages, create_space
from tests.support.database import count_rows, run_job


def list_spaces(client, workspace):
    return client.get("/doc-spaces", query={"workspaceId": workspace.id})


def test_created_space_is_listed(client, workspace):
    response = client.post(
        "/doc-spaces", {"workspaceId": workspace.id, "name": "Brand", "icon": "🎨"}
    )

    assert list_spaces(client, workspace).json["items"] == [response.json]


@pytest.mark.parametrize("icon", ["", "A", "🎨🎨"])
def test_icon_must_be_one_emoji(client, workspace, icon):
    response = client.post(
        "/doc-spaces", {"workspaceId": workspace.id, "name": "Brand", "icon": icon}
    )

    assert list(response.json["fieldErrors"]) == ["icon"]


def test_rename_keeps_the_icon(client, space):
    response = client.patch(f"/doc-spaces/{space.id}", {"name": "Wiki"})

    assert (response.json["name"], response.json["icon"]) == ("Wiki", "📘")


def test_guest_lists_no_spaces(create_client, workspace, guest, space):
    assert list_spaces(create_client(guest), workspace).json["items"] == []


def test_space_change_notifies_members(client, connect_socket, owner, space):
    socket = connect_socket(owner)

    client.patch(f"/doc-spaces/{space.id}", {"name": "Wiki"})

    assert socket.receive_changed_lists() == {"docSpaces"}


def test_member_cannot_delete_space_of_another_user(client, space):
    assert client.delete(f"/doc-spaces/{space.id}").status_code == 403


def test_deleting_own_space_deletes_its_pages(client, workspace, member):
    space = create_space(workspace, member)
    create_nested_pages(space, 3)

    client.delete(f"/doc-spaces/{space.id}")
    run_job(erase_deleted_scopes)

    assert count_rows(DocPage) == 0


def test_list_query_count_is_constant(client, workspace, space):
    expected_count = list_spaces(client, workspace).query_count
    for _ in range(5):
        create_space(workspace)

    assert list_spaces(client, workspace).query_count == expected_count
