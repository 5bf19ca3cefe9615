import re
from datetime import timedelta

import pytest

from crewfox.auth.models import User
from tests.support.database import count_rows
from tests.support.factories import create_user

EMAIL = "ana@example.com"


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def credentials(client, receive_mail):
    """The bodies for /auth/verify, read from a mail that arrived through SMTP."""
    client.post("/auth/magic", {"email": EMAIL})
    text = receive_mail()[0].get_body("plain").get_content()
    code = re.search(r"^(\d{6})\s", text, re.MULTILINE)[1]
    return {
        "link": {"token": re.search(r"/sign-in\?token=(\S+)", text)[1]},
        "code": {"email": EMAIL, "code": code},
        "incorrect_code": {"email": EMAIL, "code": f"{(int(code) + 1) % 10**6:06}"},
    }


@pytest.mark.parametrize("method", ["link", "code"])
def test_verification_creates_account(client, credentials, method):
    user = client.post("/auth/verify", credentials[method]).json["user"]

    assert (user["email"], user["displayName"], user["hasPassword"]) == (EMAIL, "", False)


@pytest.mark.usefixtures("credentials")
def test_unverified_address_has_no_account():
    assert count_rows(User) == 0


def test_verification_signs_in_to_existing_account(client, credentials):
    user = create_user(email=EMAIL)

    assert client.post("/auth/verify", credentials["link"]).json["user"]["id"] == str(user.id)


@pytest.mark.parametrize("first_method", ["link", "code"])
@pytest.mark.parametrize("second_method", ["link", "code"])
def test_mail_signs_in_once(client, credentials, first_method, second_method):
    client.post("/auth/verify", credentials[first_method])

    assert client.post("/auth/verify", credentials[second_method]).status_code == 401


@pytest.mark.parametrize(
    ("method", "expected_code"), [("link", "invalid_link"), ("code", "code_expired")]
)
def test_mail_expires_after_ten_minutes(client, credentials, advance_time, method, expected_code):
    advance_time(timedelta(minutes=10))

    assert client.post("/auth/verify", credentials[method]).json["code"] == expected_code


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, credentials, failure_count, expected_status):
    for _ in range(failure_count):
        client.post("/auth/verify", credentials["incorrect_code"])

    assert client.post("/auth/verify", credentials["code"]).status_code == expected_status


def test_code_is_valid_only_for_its_address(client, credentials):
    body = credentials["code"] | {"email": "other@example.com"}

    assert client.post("/auth/verify", body).status_code == 401


def test_code_may_contain_separators(client, credentials):
    code = credentials["code"]["code"]

    response = client.post("/auth/verify", {"email": EMAIL, "code": f" {code[:3]}-{code[3:]} "})

    assert response.status_code == 200


def test_verification_requires_token_or_code(client):
    assert client.post("/auth/verify", {"email": EMAIL}).status_code == 422


def test_link_survives_requests_by_mail_scanner(client, credentials):
    for _ in range(2):
        client.get("/sign-in", query=credentials["link"])

    assert client.post("/auth/verify", credentials["link"]).status_code == 200


def test_landing_page_links_to_app_with_encoded_token(client):
    page = client.get("/sign-in", query={"token": '"><b>'})

    assert 'href="crewfox://sign-in?token=%22%3E%3Cb%3E"' in page.text


def test_sixth_mail_to_one_address_is_refused(client):
    statuses = [client.post("/auth/magic", {"email": EMAIL}).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_mail_limit_per_ip_address_ignores_untrusted_forwarded_header(client):
    for index in range(101):
        response = client.post(
            "/auth/magic",
            {"email": f"user{index}@example.com"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        )

    assert response.status_code == 429
