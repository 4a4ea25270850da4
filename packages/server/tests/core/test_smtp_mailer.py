from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from dev.servers import find_free_port
from esquina.core.mail import Mail, MailDeliveryError
from esquina.core.smtp_mailer import SmtpMailer, SmtpSettings

MAIL = Mail("lupe@example.org", "Tu código", "Aquí está", "<p>Aquí está</p>")


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


def create_mailer(port, security="none"):
    return SmtpMailer(
        SmtpSettings(
            _env_file=None,
            smtp_host="127.0.0.1",
            smtp_port=port,
            smtp_security=security,
            smtp_sender="no-reply@example.org",
        )
    )


def test_mail_arrives_with_its_headers(smtp_server):
    create_mailer(smtp_server.port).send(MAIL)

    [message] = smtp_server.handler.messages
    assert (message["From"], message["To"], message["Subject"]) == (
        "Esquina <no-reply@example.org>",
        "lupe@example.org",
        "Tu código",
    )


def test_mail_arrives_with_text_before_html(smtp_server):
    create_mailer(smtp_server.port).send(MAIL)

    parts = [part for part in smtp_server.handler.messages[0].walk() if not part.is_multipart()]
    assert [(part.get_content_type(), part.get_content()) for part in parts] == [
        ("text/plain", MAIL.text_body),
        ("text/html", MAIL.html_body),
    ]


def test_unreachable_server_raises_a_delivery_error():
    with pytest.raises(MailDeliveryError):
        create_mailer(find_free_port()).send(MAIL)


def test_refusal_raises_a_delivery_error_without_the_address(smtp_server):
    smtp_server.handler.reply = f"550 No mailbox for {MAIL.recipient}"

    with pytest.raises(MailDeliveryError) as error_info:
        create_mailer(smtp_server.port).send(MAIL)

    assert MAIL.recipient not in str(error_info.value)


def test_starttls_never_falls_back_to_plain_text(smtp_server):
    with pytest.raises(MailDeliveryError):
        create_mailer(smtp_server.port, "starttls").send(MAIL)

    assert smtp_server.handler.messages == []
