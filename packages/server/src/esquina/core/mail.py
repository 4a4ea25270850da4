"""The interface through which the server sends mail."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text_body: str
    html_body: str


class MailDeliveryError(Exception):
    """The SMTP server was unreachable or refused the mail."""


class Mailer(Protocol):
    def send(self, mail: Mail) -> None:
        """Block until `mail` is handed over, or raise `MailDeliveryError`."""
