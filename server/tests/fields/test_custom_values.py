import pytest

from tests.projects.factories import create_field, create_project, create_task


def set_value(client, task, field, value):
    return client.patch(f"/tasks/{task.id}", {"customValues": {str(field.id): value}})


def create_typed_field(project, field_type):
    return create_field(project, field_type, options=["Web"] if field_type == "select" else [])


@pytest.mark.parametrize(
    ("field_type", "value"),
    [
        ("text", "5"),
        ("number", 0),
        ("number", -2.5),
        ("number", 1e20),
        ("date", "2027-03-12"),
        ("select", "Web"),
        ("checkbox", True),
    ],
)
@pytest.mark.filterwarnings("error:Pydantic serializer")
def test_valid_value_is_stored(client, project, task, fetch_change_set, field_type, value):
    field = create_typed_field(project, field_type)

    set_value(client, task, field, value)

    assert fetch_change_set()["items"][0]["customValues"] == {str(field.id): value}


@pytest.mark.parametrize(
    ("field_type", "value"),
    [
        ("text", 5),
        pytest.param("text", "x" * 2001, id="text-too-long"),
        ("number", "abc"),
        ("number", True),
        ("date", "2027-02-30"),
        ("select", "Print"),
        ("checkbox", 1),
        ("person", "Maya"),
    ],
)
def test_invalid_value_is_refused(client, project, task, field_type, value):
    response = set_value(client, task, create_typed_field(project, field_type), value)

    assert (response.status_code, task.custom_values) == (422, {})


@pytest.mark.parametrize(
    ("field_type", "value", "empty_value"),
    [("number", 5, None), ("text", "Notes", " "), ("checkbox", True, False)],
)
def test_empty_value_removes_key(client, project, field_type, value, empty_value):
    field = create_field(project, field_type)
    task = create_task(project, custom_values={field.id: value})

    set_value(client, task, field, empty_value)

    assert task.custom_values == {}


def test_values_merge_by_field(client, project, task):
    estimate, budget = create_field(project), create_field(project, name="Budget")

    set_value(client, task, estimate, 3)
    set_value(client, task, budget, 400)

    assert task.custom_values == {str(estimate.id): 3, str(budget.id): 400}


def test_person_without_read_access_is_refused(client, project, task, guest):
    response = set_value(client, task, create_field(project, "person"), str(guest.id))

    assert response.json["code"] == "user_not_assignable"


def test_field_of_another_project_is_refused(client, workspace, task):
    response = set_value(client, task, create_field(create_project(workspace)), 3)

    assert response.json["code"] == "field_not_found"
