"""A local SMTP server, and the production mailer configured for it."""

from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from esquina.core.smtp_mailer import SmtpMailer, SmtpSettings


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.refused_addresses = set()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        [address] = envelope.rcpt_tos
        if address in self.refused_addresses:
            return f"550 No such user: {address}"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(port):
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=port)
    controller.start()
    try:
        yield controller.handler
    finally:
        controller.stop()


def create_smtp_mailer(port, security="none"):
    return SmtpMailer(
        SmtpSettings(
            _env_file=None,
            smtp_host="127.0.0.1",
            smtp_port=port,
            smtp_security=security,
            smtp_sender="no-reply@example.org",
        )
    )
