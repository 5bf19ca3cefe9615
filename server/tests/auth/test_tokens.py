from datetime import timedelta

import pytest

from crewfox.auth.models import SessionToken
from crewfox.auth.tokens import revoke_expired_tokens
from tests.support.database import count_rows, run_job


@pytest.mark.parametrize("header", ["Bearer", "Bearer unknown", "Basic YTpi", "Bearer a=b", "ÿ"])
def test_invalid_authorization_header_gets_unauthorized(create_client, header):
    response = create_client().get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_token_is_not_stored_in_plain_text(create_client, owner):
    token = create_client(owner).token

    assert count_rows(SessionToken, ~SessionToken.token_hash.contains(token)) == 1


def test_token_expires_90_days_after_last_use(create_client, owner, advance_time):
    client = create_client(owner)
    advance_time(timedelta(days=91))

    assert client.get("/me").status_code == 401


def test_use_extends_token_lifetime(create_client, owner, advance_time):
    client = create_client(owner)
    advance_time(timedelta(days=89))
    client.get("/me")
    advance_time(timedelta(days=89))

    assert client.get("/me").status_code == 200


def test_job_deletes_only_expired_tokens(create_client, owner, advance_time):
    create_client(owner)
    advance_time(timedelta(days=91))
    create_client(owner)

    run_job(revoke_expired_tokens)

    assert count_rows(SessionToken) == 1


def test_sign_out_revokes_only_its_token(create_client, owner):
    clients = [create_client(owner), create_client(owner)]

    clients[0].post("/auth/signout")

    assert [client.get("/me").status_code for client in clients] == [401, 200]
