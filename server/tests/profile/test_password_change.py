from datetime import timedelta

import pytest

from crewfox.auth.models import SignInMethod
from crewfox.auth.tokens import issue_token
from crewfox.extensions import db
from tests.auth.factories import PASSWORD, create_user_with_password
from tests.support.api_client import ApiClient

RESET = {"newPassword": "a new password"}
CHANGE = RESET | {"currentPassword": PASSWORD}


@pytest.fixture
def user():
    return create_user_with_password()


def test_new_password_signs_in(create_client, user):
    create_client(user).put("/me/password", CHANGE)

    body = {"email": user.email, "password": CHANGE["newPassword"]}
    assert create_client().post("/auth/password", body).status_code == 200


def test_first_password_needs_no_current_password(create_client, owner):
    assert create_client(owner).put("/me/password", RESET).json["hasPassword"]


@pytest.mark.parametrize(
    ("current_password", "expected_code"),
    [(None, "current_password_required"), ("incorrect", "current_password_incorrect")],
)
def test_change_needs_current_password(create_client, user, current_password, expected_code):
    response = create_client(user).put(
        "/me/password", RESET | {"currentPassword": current_password}
    )

    assert (response.status_code, response.json["code"]) == (422, expected_code)


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (11, 422)])
def test_email_sign_in_allows_reset_for_ten_minutes(
    app, user, advance_time, elapsed_minutes, expected_status
):
    client = ApiClient(app, issue_token(user.id, SignInMethod.EMAIL))
    db.session.commit()
    advance_time(timedelta(minutes=elapsed_minutes))

    assert client.put("/me/password", RESET).status_code == expected_status


def test_change_signs_out_other_devices(create_client, user):
    clients = [create_client(user), create_client(user)]

    clients[0].put("/me/password", CHANGE)

    assert [client.get("/me").status_code for client in clients] == [200, 401]


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 200), (128, 200), (129, 422)]
)
def test_password_has_8_to_128_code_points(create_client, owner, length, expected_status):
    response = create_client(owner).put("/me/password", {"newPassword": "🎉" * length})

    assert response.status_code == expected_status
