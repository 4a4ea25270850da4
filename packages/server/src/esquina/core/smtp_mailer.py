"""The production `Mailer`: fastapi-mail over the operator's SMTP server."""

import asyncio
from typing import Literal

from aiosmtplib import SMTPException
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.errors import ConnectionErrors
from pydantic import EmailStr, NameEmail, SecretStr

from esquina.core.mail import Mail, MailDeliveryError
from esquina.core.settings import EnvironmentSettings

SMTP_TIMEOUT_SECONDS = 8


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_FROM=settings.smtp_sender,
                MAIL_FROM_NAME="Esquina",
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    def send(self, mail: Mail) -> None:
        # Mail clients prefer the last alternative, so the HTML body goes second.
        message = MessageSchema(
            recipients=[NameEmail("", mail.recipient)],
            subject=mail.subject,
            body=mail.text_body,
            subtype=MessageType.plain,
            alternative_body=mail.html_body,
            multipart_subtype=MultipartSubtypeEnum.alternative,
            headers={"Auto-Submitted": "auto-generated"},
        )
        try:
            asyncio.run(self._client.send_message(message))
        except (ConnectionErrors, SMTPException) as error:
            # An SMTP reply can quote the recipient's address, which must not reach the logs.
            raise MailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None
