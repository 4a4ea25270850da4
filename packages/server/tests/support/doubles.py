"""Test doubles for the gateways that `create_app` and the worker take."""

from esquina.core.mail import MailDeliveryError
from esquina.core.push import PushDeliveryError


class RecordingMailer:
    def __init__(self):
        self.sent_mails = []
        self.is_reachable = True

    def send(self, mail):
        if not self.is_reachable:
            raise MailDeliveryError("is_reachable is False")
        self.sent_mails.append(mail)


class RecordingPushGateway:
    def __init__(self):
        self.registered_tokens = []
        self.sent_pushes = []
        self.is_reachable = True

    def register(self, token):
        self.registered_tokens.append(token)

    def send(self, user_id, notification_type, payload):
        if not self.is_reachable:
            raise PushDeliveryError("is_reachable is False")
        self.sent_pushes.append((user_id, notification_type, payload))
