import socket
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

ACCEPTED_REPLY = "250 OK"


class RecordingHandler:
    def __init__(self):
        self.reset()

    def reset(self):
        self.messages = []
        self.reply = ACCEPTED_REPLY
        self.disconnects_on_quit = False

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.reply == ACCEPTED_REPLY:
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply

    async def handle_QUIT(self, server, _session, _envelope):  # noqa: N802
        if self.disconnects_on_quit:
            server.transport.abort()
        return "221 Bye"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as probe_socket:
        return probe_socket.getsockname()[1]


@contextmanager
def run_smtp_server(port=None):
    controller = Controller(
        RecordingHandler(), hostname="127.0.0.1", port=port or find_free_port(), ready_timeout=60
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
