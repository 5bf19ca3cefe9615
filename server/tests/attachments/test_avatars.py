from tests.attachments.factories import download_image, upload_file, upload_image
from tests.support.factories import create_user


def set_avatar(client):
    upload = upload_image(client, (900, 600))
    return client.put("/me/avatar", {"handle": upload["handle"]}).json["avatarUrl"]


def test_avatar_is_small_square(client):
    assert download_image(client, set_avatar(client)).size == (256, 256)


def test_user_without_workspace_reads_own_avatar(create_client):
    client = create_client(create_user())

    assert client.get(set_avatar(client)).status_code == 200


def test_member_of_shared_workspace_reads_avatar(client, create_client, owner):
    assert create_client(owner).get(set_avatar(client)).status_code == 200


def test_user_without_shared_workspace_cannot_read_avatar(client, create_client):
    assert create_client(create_user()).get(set_avatar(client)).status_code == 403


def test_new_avatar_deletes_previous_avatar(client):
    previous_url = set_avatar(client)

    set_avatar(client)

    assert client.get(previous_url).status_code == 404


def test_rejected_file_leaves_avatar_unchanged(client):
    avatar_url = set_avatar(client)

    response = client.put("/me/avatar", {"handle": upload_file(client)["handle"]})

    assert response.json["code"] == "not_an_image"
    assert client.get(avatar_url).status_code == 200


def test_delete_avatar_clears_url(client):
    set_avatar(client)

    assert client.delete("/me/avatar").json["avatarUrl"] is None


def test_avatar_change_refreshes_member_lists(client, connect_socket, owner):
    socket = connect_socket(owner)

    set_avatar(client)

    assert "members" in socket.receive_changed_lists()
