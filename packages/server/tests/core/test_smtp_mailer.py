import pytest

from dev.servers import find_free_port
from esquina.core.mail import Mail, MailDeliveryError
from tests.support.smtp import create_smtp_mailer, run_smtp_server

MAIL = Mail("lupe@example.org", "Tu código", "Aquí está", "<p>Aquí está</p>")


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def smtp_server(port):
    with run_smtp_server(port) as handler:
        yield handler


def test_mail_arrives_with_its_headers(smtp_server, port):
    create_smtp_mailer(port).send(MAIL)

    [message] = smtp_server.messages
    assert (message["From"], message["To"], message["Subject"]) == (
        "Esquina <no-reply@example.org>",
        "lupe@example.org",
        "Tu código",
    )


def test_mail_arrives_with_text_before_html(smtp_server, port):
    create_smtp_mailer(port).send(MAIL)

    parts = [part for part in smtp_server.messages[0].walk() if not part.is_multipart()]
    assert [(part.get_content_type(), part.get_content()) for part in parts] == [
        ("text/plain", MAIL.text_body),
        ("text/html", MAIL.html_body),
    ]


def test_unreachable_server_raises_a_delivery_error():
    with pytest.raises(MailDeliveryError):
        create_smtp_mailer(find_free_port()).send(MAIL)


def test_refusal_raises_a_delivery_error_without_the_address(smtp_server, port):
    smtp_server.refused_addresses.add(MAIL.recipient)

    with pytest.raises(MailDeliveryError) as error_info:
        create_smtp_mailer(port).send(MAIL)

    assert MAIL.recipient not in str(error_info.value)


def test_starttls_never_falls_back_to_plain_text(smtp_server, port):
    with pytest.raises(MailDeliveryError):
        create_smtp_mailer(port, "starttls").send(MAIL)

    assert smtp_server.messages == []
