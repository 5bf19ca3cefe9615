"""Schemathesis generates valid and invalid input from openapi.json. None may cause a 5xx."""

import json
import os
from pathlib import Path
from uuid import uuid4

import hypothesis
import pytest
import requests
import schemathesis
from hypothesis import strategies

from tests.docs.factories import build_text_content_json
from tests.support.api_client import build_authorization_header
from tests.support.factories import create_token
from tests.support.live_server import TIMEOUT_SECONDS

pytestmark = pytest.mark.usefixtures("assert_no_logged_exception")

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6"))
PARENT_ID_NAMES = {"workspaceId", "projectId", "conversationId", "spaceId"}

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
DEFINITIONS = [definition for item in DOCUMENT["paths"].values() for definition in item.values()]
# Otherwise many invalid examples would only lack the token, and reach no handler.
del DOCUMENT["security"]
# Schemathesis generates only for operations, so a client event is described as a request body.
EVENT_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ClientEvent"}}}
DOCUMENT["paths"]["/socket"] = {
    "post": {"requestBody": {"required": True, "content": EVENT_CONTENT}, "responses": {}}
}
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)


def accepts_values(definition):
    """Return whether the operation has any input other than ids."""
    names = [parameter["name"] for parameter in definition.get("parameters", [])]
    return "requestBody" in definition or not all(name.endswith("Id") for name in names)


def run_examples(strategy, check_example, example_count):
    """Run a property inside a test, so that its examples share the test's fixtures."""
    settings = hypothesis.settings(
        max_examples=example_count,
        derandomize=True,
        deadline=None,
        # Examples change the database, so shrinking could not reproduce a failure.
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    settings(hypothesis.given(strategy)(check_example))()


def run_cases(operation, check_case, example_count):
    for mode in (schemathesis.GenerationMode.POSITIVE, schemathesis.GenerationMode.NEGATIVE):
        run_examples(operation.as_strategy(generation_mode=mode), check_case, example_count)


def replace_strings(value, replacements, key=None):
    """Return `value` with each string replaced whose key, at any depth, is in `replacements`."""
    if isinstance(value, dict):
        return {key: replace_strings(item, replacements, key) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_strings(item, replacements, key) for item in value]
    return replacements.get(key, value) if isinstance(value, str) else value


@pytest.fixture
def valid_values(resource_ids):
    """Values that a generator cannot guess from the schema."""
    content_json = build_text_content_json("Text")
    return resource_ids | {"contentJson": content_json, "emoji": "🎉", "icon": "📘"}


@pytest.fixture
def send_case(server, token, member):
    def send(case, replacements):
        case.path_parameters = replace_strings(case.path_parameters, replacements)
        case.query = replace_strings(case.query, replacements)
        case.body = replace_strings(case.body, replacements)
        headers = build_authorization_header(token)
        response = case.call(server.url, session, headers=headers, timeout=TIMEOUT_SECONDS)
        assert response.status_code < 500, (case.formatted_path, case.query, case.body)
        return response.status_code

    # With a socket open, the server also builds the event for each write.
    with (
        requests.Session() as session,
        server.open_socket(create_token(member), max_queue=None),
    ):
        session.trust_env = False
        yield send


@pytest.fixture
def send_frame(server, token):
    """Return a function that sends a frame and returns its `ack` or `error` event, if any."""

    def send(frame):
        websocket.send(frame)
        # Replies are in order, so the error for this unknown type follows any reply to `frame`.
        barrier_id = str(uuid4())
        websocket.send(json.dumps({"type": "barrier", "clientId": barrier_id}))
        reply = None
        while (event := json.loads(websocket.recv(TIMEOUT_SECONDS))).get("clientId") != barrier_id:
            if event["type"] in ("ack", "error"):
                reply = event
        return reply

    with server.open_socket(token) as websocket:
        yield send


@pytest.mark.parametrize(
    "operation_id", [item["operationId"] for item in DEFINITIONS if accepts_values(item)]
)
def test_generated_values_cause_no_server_error(send_case, valid_values, operation_id):
    statuses = []

    def check_case(case):
        # First only the ids that pass the access check, so that all other references are unknown.
        access_names = {*PARENT_ID_NAMES, *case.path_parameters} & valid_values.keys()
        send_case(case, {name: valid_values[name] for name in access_names})
        statuses.append(send_case(case, valid_values))

    run_cases(SCHEMA.find_operation_by_id(operation_id), check_case, EXAMPLE_COUNT)

    # A later 403 can be right: an example may have transferred the workspace.
    assert statuses[0] != 403


def test_unknown_ids_cause_no_server_error(send_case):
    def check_case(case):
        assert send_case(case, {}) in (403, 404)

    for definition in DEFINITIONS:
        if definition.get("parameters") and not accepts_values(definition):
            operation = SCHEMA.find_operation_by_id(definition["operationId"])
            run_examples(operation.as_strategy(), check_case, 1)


def test_generated_event_causes_no_server_error(send_frame, valid_values):
    reply_types = set()

    def check_case(case):
        event = replace_strings(case.body, valid_values)
        frame = event if isinstance(event, bytes) else json.dumps(event)
        if reply := send_frame(frame):
            assert reply["type"] != "error" or reply["status"] < 500, frame
            reply_types.add(reply["type"])

    run_cases(SCHEMA["/socket"]["POST"], check_case, 10 * EXAMPLE_COUNT)

    assert {"ack", "error"} <= reply_types


def test_arbitrary_frame_gets_validation_error(send_frame):
    def check_frame(frame):
        assert send_frame(frame)["status"] == 422

    run_examples(strategies.text() | strategies.binary(), check_frame, 10 * EXAMPLE_COUNT)
