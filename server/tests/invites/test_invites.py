from datetime import timedelta

import pytest
from sqlalchemy import select

from crewfox.extensions import db
from crewfox.invites.models import Invite
from crewfox.invites.service import delete_answered_invites
from tests.projects.factories import create_project
from tests.support.database import run_job
from tests.support.factories import create_user, create_workspace

DOWNLOAD_URL = "https://download.example.com/crewfox"


@pytest.fixture
def invitee():
    return create_user(email="ana@example.com")


@pytest.fixture
def invitee_client(create_client, invitee):
    return create_client(invitee)


@pytest.fixture
def send_invites(owner_client, workspace):
    defaults = {"workspaceId": workspace.id, "emails": ["ana@example.com"], "role": "member"}
    return lambda **values: owner_client.post("/invites", defaults | values)


@pytest.fixture
def invite_path(send_invites):
    return f"/invites/{send_invites().json['items'][0]['id']}"


def test_invite_address_is_trimmed_and_case_insensitive(send_invites, invitee_client):
    send_invites(emails=["Ana@Example.com ", "ANA@example.com"])

    (invite,) = invitee_client.get("/invites").json["items"]
    assert (invite["workspaceName"], invite["inviterName"]) == ("Acme Design", "Olivia Owner")


def test_invalid_address_is_reported_by_index(send_invites):
    assert list(send_invites(emails=["ana@example.com", "ben"]).json["fieldErrors"]) == ["emails.1"]


def test_address_of_member_is_skipped(send_invites, member):
    batch = send_invites(emails=[member.email]).json

    assert batch == {"items": [], "existingMemberEmails": [member.email]}


def test_invite_cannot_grant_owner_role(send_invites):
    assert send_invites(role="owner").status_code == 422


def test_mail_links_to_landing_page_and_download(send_invites, receive_mail, settings, monkeypatch):
    monkeypatch.setattr(settings, "app_download_url", DOWNLOAD_URL)

    (invite,) = send_invites().json["items"]

    text = receive_mail()[0].get_body("plain").get_content()
    assert f"https://crewfox.example.com/join/{invite['id']}" in text
    assert DOWNLOAD_URL in text


def test_landing_page_links_to_invite_in_app(create_client, invite_path):
    page = create_client().get(invite_path.replace("invites", "join"))

    assert f'href="crewfox:/{invite_path}"' in page.text


def test_acceptance_grants_role_of_latest_invite(send_invites, invite_path, invitee_client):
    send_invites(role="admin")

    assert invitee_client.post(f"{invite_path}/accept").json["role"] == "admin"


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_answered_invite_is_not_listed(invite_path, invitee_client, action):
    invitee_client.post(f"{invite_path}/{action}")

    assert invitee_client.get("/invites").json["items"] == []


def test_removed_member_cannot_reuse_invite(
    invite_path, owner_client, invitee_client, invitee, workspace
):
    invitee_client.post(f"{invite_path}/accept")
    owner_client.delete(f"/workspaces/{workspace.id}/members/{invitee.id}")

    assert invitee_client.post(f"{invite_path}/accept").json["code"] == "invite_accepted"


def test_invite_expires_after_seven_days(invite_path, invitee_client, advance_time):
    advance_time(timedelta(days=7))

    assert invitee_client.post(f"{invite_path}/accept").json["code"] == "invite_expired"


def test_resend_renews_expired_invite(invite_path, owner_client, advance_time):
    advance_time(timedelta(days=8))

    assert owner_client.post(f"{invite_path}/resend").json["status"] == "pending"


def test_eleventh_mail_to_one_address_is_refused(invite_path, owner_client):
    statuses = [owner_client.post(f"{invite_path}/resend").status_code for _ in range(10)]

    assert statuses == [200] * 9 + [429]


def test_revoked_invite_cannot_be_accepted(invite_path, owner_client, invitee_client):
    owner_client.delete(invite_path)

    assert invitee_client.post(f"{invite_path}/accept").json["code"] == "invite_not_found"


def test_invite_notifies_connected_invitee(send_invites, connect_socket, invitee):
    socket = connect_socket(invitee)

    send_invites()

    assert socket.receive_changed_lists() == {"invites"}


def test_guest_invite_requires_project(send_invites):
    assert send_invites(role="guest").json["code"] == "guest_project_required"


def test_invite_cannot_name_project_of_other_workspace(send_invites, owner):
    project_id = create_project(create_workspace(owner)).id

    assert "projectIds" in send_invites(role="guest", projectIds=[project_id]).json["fieldErrors"]


def test_guest_sees_only_projects_of_invite(send_invites, invitee_client, workspace):
    create_project(workspace, name="Internal")
    project_id = str(create_project(workspace).id)
    (invite,) = send_invites(role="guest", projectIds=[project_id]).json["items"]

    invitee_client.post(f"/invites/{invite['id']}/accept")

    projects = invitee_client.get("/projects", query={"workspaceId": workspace.id}).json["items"]
    assert [project["id"] for project in projects] == [project_id]


def test_job_deletes_only_answered_invites(send_invites, invite_path, invitee_client, advance_time):
    send_invites(emails=["ben@example.com"])
    invitee_client.post(f"{invite_path}/decline")
    advance_time(timedelta(days=8))

    run_job(delete_answered_invites)

    assert db.session.scalars(select(Invite.email)).all() == ["ben@example.com"]
