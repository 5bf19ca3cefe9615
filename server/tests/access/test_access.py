import pytest
from pydantic.alias_generators import to_camel

from crewfox.openapi import build_openapi_document
from crewfox.realtime.registry import client_event_handlers
from tests.access.scenario import Scenario
from tests.access.table import EVERYONE, SIGNED_IN, event_rows, load_rows, operation_rows

load_rows()

HANDSHAKE_HEADERS = {"Connection": "Upgrade", "Upgrade": "websocket"}


@pytest.fixture
def scenario(create_client, caller_name):
    return Scenario(create_client, caller_name)


def list_allowed_cases(rows):
    return [(name, caller) for name, row in rows.items() for caller in sorted(row.allowed_callers)]


def list_denied_cases(rows, callers):
    return [
        (name, caller)
        for name, row in rows.items()
        for caller in sorted(callers - row.allowed_callers)
    ]


def get_operation_id(app, request):
    endpoint, _arguments = app.url_map.bind_to_environ(request.environ).match()
    return to_camel(app.view_functions[endpoint].__name__)


def test_table_has_row_for_every_operation():
    path_items = build_openapi_document()["paths"].values()
    operation_ids = {operation["operationId"] for item in path_items for operation in item.values()}

    assert set(operation_rows) == operation_ids


def test_table_has_row_for_every_client_event():
    assert set(event_rows) == {"ping", *client_event_handlers}


@pytest.mark.parametrize(("operation_id", "caller_name"), list_allowed_cases(operation_rows))
def test_operation_allows_caller(app, scenario, operation_id):
    response = operation_rows[operation_id].run(scenario)

    assert get_operation_id(app, response.request) == operation_id
    assert 200 <= response.status_code < 300, response.json


@pytest.mark.parametrize(
    ("operation_id", "caller_name"), list_denied_cases(operation_rows, EVERYONE)
)
def test_operation_denies_caller(scenario, operation_id):
    response = operation_rows[operation_id].run(scenario)

    assert response.status_code == (403 if scenario.caller else 401), response.json


@pytest.mark.parametrize(("event_type", "caller_name"), list_allowed_cases(event_rows))
def test_event_allows_caller(connect_socket, scenario, event_type):
    event = event_rows[event_type].run(scenario)

    reply = connect_socket(scenario.caller).send_event(event)

    assert event["type"] == event_type
    assert reply is None or reply["type"] != "error", reply


@pytest.mark.parametrize(("event_type", "caller_name"), list_denied_cases(event_rows, SIGNED_IN))
def test_event_denies_caller(connect_socket, scenario, event_type):
    event = event_rows[event_type].run(scenario)

    reply = connect_socket(scenario.caller).send_event(event)

    assert reply["status"] == 403, reply


def test_socket_denies_anonymous_caller(create_client):
    assert create_client().get("/socket", headers=HANDSHAKE_HEADERS).status_code == 401
