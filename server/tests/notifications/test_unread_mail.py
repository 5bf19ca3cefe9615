from datetime import timedelta

import pytest

from crewfox.notifications.jobs import enqueue_unread_mail
from tests.conversations.factories import build_read_event, create_message
from tests.projects.factories import create_task
from tests.support.database import run_job


@pytest.fixture
def receive_mail_after(advance_time, receive_mail):
    def receive(minutes):
        advance_time(timedelta(minutes=minutes))
        run_job(enqueue_unread_mail)
        return receive_mail()

    return receive


def test_no_mail_is_sent_within_10_minutes(receive_mail_after, mention_message):
    assert receive_mail_after(minutes=9) == []


def test_unread_notifications_share_one_mail(receive_mail_after, mention_message, project, member):
    create_task(project, title="Pricing page", assignee_ids=[member.id])

    (mail,) = receive_mail_after(minutes=11)

    body = mail.get_body("plain").get_content()
    assert mail["To"] == member.email
    assert "Olivia Owner mentioned you in #design: Hello @Mia Member" in body
    assert "Olivia Owner assigned you a task in Launch: Pricing page" in body


@pytest.mark.usefixtures("three_mentions_on_two_pages")
def test_mail_counts_notifications_beyond_first_page(receive_mail_after):
    (mail,) = receive_mail_after(minutes=11)

    assert mail["Subject"].endswith("(and 2 more)")


def test_repeated_job_sends_one_mail(advance_time, receive_mail_after, mention_message):
    advance_time(timedelta(minutes=11))
    run_job(enqueue_unread_mail)

    assert len(receive_mail_after(minutes=11)) == 1


def test_read_notification_is_not_mailed(
    connect_socket, receive_mail_after, mention_message, member
):
    connect_socket(member).send_event(build_read_event(mention_message))

    assert receive_mail_after(minutes=11) == []


def test_removed_member_gets_no_mail(
    owner_client, receive_mail_after, workspace, mention_message, member
):
    owner_client.delete(f"/workspaces/{workspace.id}/members/{member.id}")

    assert receive_mail_after(minutes=11) == []


def test_mail_can_be_disabled(create_client, receive_mail_after, mention_message, member):
    create_client(member).patch("/notifications/settings", {"email": False})

    assert receive_mail_after(minutes=11) == []


def test_mail_escapes_message_text(receive_mail_after, channel, owner, member):
    create_message(channel, owner, f"<@{member.id}> <script>")

    (mail,) = receive_mail_after(minutes=11)

    assert "&lt;script&gt;" in mail.get_body("html").get_content()


def test_mail_omits_app_link_addresses(receive_mail_after, channel, owner, member):
    create_message(channel, owner, f"<@{member.id}> see crewfox://workspaces/a/projects/b.")

    (mail,) = receive_mail_after(minutes=11)

    assert "see [link]." in mail.get_body("plain").get_content()


def test_inbox_page_links_to_app(create_client, workspace):
    response = create_client().get(f"/inbox/{workspace.id}")

    assert f"crewfox://workspaces/{workspace.id}/notifications" in response.text
