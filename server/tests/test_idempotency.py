from datetime import timedelta

from crewfox.idempotency import IdempotencyRecord, delete_expired_idempotency_records
from crewfox.workspaces.models import Workspace
from tests.auth.factories import create_user_with_password
from tests.support.database import count_rows, run_job
from tests.support.factories import create_user

HEADERS = {"Idempotency-Key": "key"}


def post_workspace(client, name="Acme"):
    return client.post("/workspaces", {"name": name}, headers=HEADERS)


def test_repeated_request_returns_first_response(create_client, owner):
    first, second = (post_workspace(create_client(owner)) for _ in range(2))

    assert (second.status_code, second.json) == (201, first.json)


def test_keys_of_different_users_are_independent(create_client):
    for _ in range(2):
        post_workspace(create_client(create_user()))

    assert count_rows(Workspace) == 2


def test_failed_request_does_not_consume_key(create_client, owner, workspace):
    client = create_client(owner)
    assert client.post(f"/workspaces/{workspace.id}/leave", headers=HEADERS).status_code == 403

    assert post_workspace(client).status_code == 201


def test_key_cannot_be_reused_for_other_operation(create_client, owner):
    client = create_client(owner)
    post_workspace(client)

    response = client.patch("/me", {"displayName": "Ana"}, headers=HEADERS)

    assert response.json["code"] == "idempotency_key_reused"


def test_job_deletes_records_after_30_days(create_client, owner, advance_time):
    post_workspace(create_client(owner))
    advance_time(timedelta(days=31))

    run_job(delete_expired_idempotency_records)

    assert count_rows(IdempotencyRecord) == 0


def test_request_that_fails_after_commit_is_not_replayed_as_success(create_client):
    client = create_client(create_user_with_password())
    body = {"currentPassword": "incorrect", "newPassword": "a new password"}

    responses = [client.put("/me/password", body, headers=HEADERS) for _ in range(2)]

    assert [response.status_code for response in responses] == [422, 422]
