import pytest

from tests.support.factories import create_workspace


def test_create_workspace_makes_caller_owner(create_client, owner):
    response = create_client(owner).post("/workspaces", {"name": " Acme Design "})

    assert response.status_code == 201
    assert (response.json["name"], response.json["role"]) == ("Acme Design", "owner")


@pytest.mark.parametrize(
    ("name", "expected_error"),
    [
        (" A ", "String should have at least 2 characters"),
        ("🎉" * 51, "String should have at most 50 characters"),
        ("Acme\0", "String should not contain NUL characters"),
    ],
)
def test_invalid_name_gets_field_error(create_client, owner, workspace, name, expected_error):
    response = create_client(owner).patch(f"/workspaces/{workspace.id}", {"name": name})

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {"name": expected_error}


def test_rename_notifies_members(create_client, connect_socket, owner, member, workspace):
    socket = connect_socket(member)

    create_client(owner).patch(f"/workspaces/{workspace.id}", {"name": "Acme Studio"})

    assert socket.receive_changed_lists() == {"workspaces"}


def test_list_workspaces_has_constant_query_count(create_client, owner, workspace):
    client = create_client(owner)
    expected_count = client.get("/workspaces").query_count
    for _ in range(3):
        create_workspace(owner)

    assert client.get("/workspaces").query_count == expected_count


def test_time_zone_is_normalized(create_client, owner):
    values = {"name": "Acme", "timeZone": "america/new york"}

    assert create_client(owner).post("/workspaces", values).json["timeZone"] == "America/New_York"


def test_time_zones_are_listed_with_their_countries(create_client, owner):
    time_zones = create_client(owner).get("/time-zones").json["items"]

    assert {"name": "Europe/Lisbon", "countryName": "Portugal"} in time_zones


def test_unknown_time_zone_is_refused(create_client, owner):
    values = {"name": "Acme", "timeZone": "Mars/Olympus"}

    assert "timeZone" in create_client(owner).post("/workspaces", values).json["fieldErrors"]
