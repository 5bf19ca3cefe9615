from crewfox.mail.models import QueuedMail
from tests.support.database import count_rows
from tests.support.live_server import wait_until
from tests.support.smtp_server import find_free_port, run_smtp_server


def test_mail_requested_during_smtp_outage_arrives_once(run_server):
    smtp_port = find_free_port()
    with run_server(worker_count=2, mail_port=smtp_port) as server:
        response = server.request("POST", "/auth/magic", json={"email": "ana@example.com"})
        wait_until(lambda: count_rows(QueuedMail, QueuedMail.attempt_count > 0))

        with run_smtp_server(smtp_port) as smtp_server:
            wait_until(lambda: count_rows(QueuedMail) == 0)

    assert response.status_code == 204
    assert [message["To"] for message in smtp_server.handler.messages] == ["ana@example.com"]
