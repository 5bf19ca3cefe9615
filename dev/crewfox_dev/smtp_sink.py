"""An SMTP server that delivers nothing: it prints each message and appends it to a log file.

Usage: python -m crewfox_dev.smtp_sink PORT LOG_PATH
"""

import asyncio
import json
import sys
from contextlib import suppress
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session


class MailRecorder:
    """Writes one JSON object a line to `log_path`, where the end-to-end tests read it."""

    def __init__(self, log_path: Path) -> None:
        self.log_path = log_path

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=("plain",))
        text = body.get_content() if body else ""
        record = {"recipients": envelope.rcpt_tos, "subject": message["Subject"], "text": text}
        with self.log_path.open("a") as log_file:
            log_file.write(json.dumps(record) + "\n")
        print(f"\nMail to {message['To']}: {message['Subject']}\n{text}", flush=True)
        return "250 OK"


async def serve_smtp(port: int, log_path: Path) -> None:
    recorder = MailRecorder(log_path)
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(recorder, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
    )
    await server.serve_forever()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(int(sys.argv[1]), Path(sys.argv[2])))
