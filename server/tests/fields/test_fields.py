import pytest

from crewfox.fields.service import MAX_FIELD_COUNT
from tests.projects.factories import create_field, create_task


@pytest.fixture
def select_field(project):
    return create_field(project, "select", "Format", ["Print", "Web"])


@pytest.fixture
def get_select_values(project, select_field):
    """Create one task for each option, and return a function that lists their values."""
    tasks = [
        create_task(project, custom_values={select_field.id: option})
        for option in select_field.options
    ]
    return lambda: [task.custom_values.get(str(select_field.id)) for task in tasks]


def post_field(client, project, **values):
    defaults = {"projectId": project.id, "name": "Estimate", "type": "number"}
    return client.post("/fields", defaults | values)


def test_new_field_is_published(client, connect_socket, project, member):
    socket = connect_socket(member)

    post_field(client, project)

    (event,) = socket.receive_events("task.updated")
    assert [field["name"] for field in event["changeSet"]["fields"]] == ["Estimate"]


def test_field_over_limit_is_refused(client, project):
    for index in range(MAX_FIELD_COUNT):
        create_field(project, name=f"Field {index}")

    assert post_field(client, project).json["code"] == "field_limit_reached"


def test_field_name_is_unique_ignoring_case(client, project):
    create_field(project, name="estimate")

    assert post_field(client, project).json["code"] == "field_name_taken"


@pytest.mark.parametrize("options", [[], ["Web", " web"], [str(index) for index in range(201)]])
def test_invalid_options_get_field_error(client, project, options):
    response = post_field(client, project, type="select", options=options)

    assert list(response.json["fieldErrors"]) == ["options"]


def test_field_moves_to_given_index(client, project, fetch_change_set):
    *_, last_field = [create_field(project, name=name) for name in "ABC"]

    client.patch(f"/fields/{last_field.id}", {"order": 0})

    assert [field["name"] for field in fetch_change_set()["fields"]] == ["C", "A", "B"]


def test_delete_field_deletes_only_its_values(client, project, select_field):
    number_field = create_field(project)
    task = create_task(project, custom_values={select_field.id: "Web", number_field.id: 3})

    client.delete(f"/fields/{select_field.id}")

    assert task.custom_values == {str(number_field.id): 3}


@pytest.mark.parametrize(
    ("options", "renamed_options", "expected_values"),
    [
        pytest.param(["Paper", "Web"], {"Print": "Paper"}, ["Paper", "Web"], id="rename"),
        pytest.param(["Web"], {}, [None, "Web"], id="delete"),
        pytest.param(["Web", "Print"], {}, ["Print", "Web"], id="reorder"),
        pytest.param(
            ["Web", "Print"], {"Print": "Web", "Web": "Print"}, ["Web", "Print"], id="swap"
        ),
        pytest.param(["Web"], {"Print": "Web"}, ["Web", None], id="rename-to-deleted-option"),
    ],
)
def test_option_change_updates_values(
    client, select_field, get_select_values, options, renamed_options, expected_values
):
    patch = {"options": options, "renamedOptions": renamed_options}

    response = client.patch(f"/fields/{select_field.id}", patch)

    assert (response.status_code, get_select_values()) == (200, expected_values)


def test_rename_to_unlisted_option_is_refused(client, select_field):
    patch = {"options": ["Web"], "renamedOptions": {"Print": "Paper"}}

    assert client.patch(f"/fields/{select_field.id}", patch).status_code == 422
