import socket
from datetime import timedelta

from crewfox.extensions import db
from crewfox.mail import delivery
from crewfox.mail.models import QueuedMail
from crewfox.mail.service import MailContent, enqueue_mail
from tests.support.database import count_rows


def enqueue_text(text="Hello", recipient="ana@example.com", **options):
    content = MailContent(subject=text, heading="Heading", paragraphs=[text], footer="Footer")
    enqueue_mail(recipient, content, **options)
    db.session.commit()


def test_mail_is_sent_once(receive_mail):
    enqueue_text()
    receive_mail()

    assert len(receive_mail()) == 1


def test_markup_stays_text_in_both_parts(receive_mail):
    enqueue_text("<b>中文</b>")

    (message,) = receive_mail()

    assert "<b>中文</b>" in message.get_body("plain").get_content()
    assert "&lt;b&gt;中文&lt;/b&gt;" in message.get_body("html").get_content()


def test_line_break_in_subject_adds_no_header(receive_mail):
    enqueue_text("Hello\r\nBcc: eve@example.com")

    assert receive_mail()[0]["Subject"] == "Hello Bcc: eve@example.com"


def test_refused_mail_is_retried(receive_mail, smtp_server, advance_time):
    smtp_server.handler.reply = "451 Try again later"
    enqueue_text()
    assert receive_mail() == []

    smtp_server.handler.reset()
    advance_time(timedelta(minutes=1))

    assert len(receive_mail()) == 1


def test_accepted_mail_is_not_resent_when_quit_fails(receive_mail, smtp_server, advance_time):
    smtp_server.handler.disconnects_on_quit = True
    enqueue_text()
    receive_mail()

    advance_time(timedelta(minutes=1))

    assert len(receive_mail()) == 1


def test_mail_stays_queued_when_server_does_not_respond(receive_mail, settings, monkeypatch):
    enqueue_text()
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_socket:
        monkeypatch.setattr(settings, "mail_port", unresponsive_socket.getsockname()[1])
        monkeypatch.setattr(delivery, "SMTP_TIMEOUT_SECONDS", 0.05)

        receive_mail()

    assert count_rows(QueuedMail, QueuedMail.attempt_count > 0) == 1


def test_expired_mail_is_discarded(receive_mail, advance_time):
    enqueue_text(lifetime=timedelta(minutes=10))
    advance_time(timedelta(minutes=10))

    assert receive_mail() == []
    assert count_rows(QueuedMail) == 0


def test_international_address_does_not_block_queue(receive_mail):
    enqueue_text(recipient="用户@例子.example.com")
    enqueue_text()

    assert receive_mail()[-1]["To"] == "ana@example.com"
