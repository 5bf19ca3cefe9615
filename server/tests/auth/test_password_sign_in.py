from datetime import timedelta

import pytest

from crewfox.auth.passwords import hash_password
from tests.auth.factories import PASSWORD, create_user_with_password
from tests.support.factories import create_user


@pytest.fixture
def sign_in(create_client):
    create_user_with_password(email="ana@example.com")
    return lambda email="ana@example.com", password=PASSWORD: create_client().post(
        "/auth/password", {"email": email, "password": password}
    )


def exhaust_attempts(sign_in):
    for _ in range(10):
        assert sign_in(password="incorrect").status_code == 401


def test_token_from_sign_in_authenticates_requests(create_client, sign_in):
    headers = {"Authorization": f"Bearer {sign_in().json['token']}"}

    assert create_client().get("/me", headers=headers).json["email"] == "ana@example.com"


def test_email_is_trimmed_and_case_insensitive(sign_in):
    assert sign_in(email=" Ana@Example.COM ").status_code == 200


@pytest.mark.parametrize("password", ["caf\u00e9 au lait", "cafe\u0301 au lait"])
def test_password_matches_in_either_unicode_form(sign_in, password):
    create_user(email="zoe@example.com", password_hash=hash_password("cafe\u0301 au lait"))

    assert sign_in(email="zoe@example.com", password=password).status_code == 200


def test_incorrect_password_gets_invalid_credentials(sign_in):
    response = sign_in(password="incorrect")

    assert (response.status_code, response.json["code"]) == (401, "invalid_credentials")


@pytest.mark.parametrize("email", ["unknown@example.com", "no-password@example.com"])
def test_failure_does_not_reveal_account(sign_in, email):
    create_user(email="no-password@example.com")

    assert sign_in(email=email).json == sign_in(password="incorrect").json


def test_ten_failures_block_correct_password(sign_in):
    exhaust_attempts(sign_in)

    response = sign_in()

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_failure_limit_resets_after_its_window(sign_in, advance_time):
    exhaust_attempts(sign_in)
    advance_time(timedelta(minutes=15))

    assert sign_in().status_code == 200


def test_successful_sign_ins_are_not_limited(sign_in):
    assert {sign_in().status_code for _ in range(11)} == {200}
