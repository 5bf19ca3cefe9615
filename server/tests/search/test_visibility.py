import pytest

from tests.projects.factories import create_project
from tests.support.content import create_content
from tests.support.factories import create_workspace


@pytest.fixture(autouse=True)
def content_paths(workspace, owner):
    return create_content(workspace, owner, "Merger")


def get_types(response):
    return [result["type"] for result in response.json["items"]]


def test_reader_finds_every_type(search_workspace):
    expected_types = ["project", "task", "message", "page", "file", "file"]

    assert get_types(search_workspace("merger")) == expected_types


def test_unlisted_member_finds_nothing_of_private_project(search_workspace, member):
    assert get_types(search_workspace("merger", member)) == ["page"]


def test_guest_gets_no_result_and_no_count(search_workspace, guest):
    assert search_workspace("merger", guest).json == search_workspace("unknown", guest).json


def test_search_is_limited_to_requested_workspace(search_workspace, owner):
    assert get_types(search_workspace("merger", workspaceId=create_workspace(owner).id)) == []


def test_deleted_items_and_their_files_are_not_found(
    search_workspace, create_client, owner, content_paths
):
    for path in content_paths.values():
        create_client(owner).delete(path)

    assert get_types(search_workspace("merger")) == ["project"]


def test_user_id_in_mention_is_not_matched(search_workspace, owner):
    assert get_types(search_workspace(str(owner.id))) == []


def test_name_with_at_sign_finds_mention(search_workspace):
    assert get_types(search_workspace("@oliv merger")) == ["message"]


@pytest.mark.usefixtures("member")
def test_name_with_at_sign_does_not_find_mention_of_another_member(search_workspace):
    assert get_types(search_workspace("@mia merger")) == []


def test_mention_in_deleted_message_is_not_found(
    search_workspace, create_client, owner, content_paths
):
    create_client(owner).delete(content_paths["message"])

    assert get_types(search_workspace("@olivia")) == []


def test_member_is_found_by_address(search_workspace, member):
    assert get_types(search_workspace(member.email)) == ["member"]


def test_guest_cannot_find_visible_member_by_address(search_workspace, workspace, owner, guest):
    create_project(workspace, members=[guest])

    assert get_types(search_workspace(owner.display_name, guest)) == ["member"]
    assert get_types(search_workspace(owner.email, guest)) == []
