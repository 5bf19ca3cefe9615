import pytest

from crewfox.signals import workspace_created
from crewfox.workspaces.models import Workspace
from tests.support.database import count_rows


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b"\xff", rb'{"name": "a\ud800"}', b"[" * 10_000],
    ids=range(7),
)
def test_malformed_body_gets_validation_failed(create_client, owner, workspace, body):
    response = create_client(owner).patch(f"/workspaces/{workspace.id}", data=body)

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


def test_invalid_query_parameter_gets_field_error(create_client, owner):
    response = create_client(owner).get("/members", query={"workspaceId": "1"})

    assert list(response.json["fieldErrors"]) == ["workspaceId"]


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/unknown", "not_found"), ("/health", "method_not_allowed")]
)
def test_routing_error_has_error_format(create_client, path, expected_code):
    assert create_client().post(path).json["code"] == expected_code


def test_unexpected_exception_rolls_back_request(create_client, owner):
    def raise_error(*_args, **_kwargs):
        raise RuntimeError("receiver failed")

    with workspace_created.connected_to(raise_error):
        response = create_client(owner).post("/workspaces", {"name": "Acme"})

    assert response.json["code"] == "internal_error"
    assert count_rows(Workspace) == 0
