"""The interface through which notifications reach devices."""

from typing import Protocol
from uuid import UUID

from esquina.core.schemas import Schema


class PushDeliveryError(Exception):
    """The push gateway was unreachable."""


class PushGateway(Protocol):
    def register(self, token: str) -> None:
        """Make the device with `token` known to the gateway."""

    def send(self, user_id: UUID, notification_type: str, payload: Schema) -> None:
        """Deliver `payload` to the devices of `user_id`, or raise `PushDeliveryError`."""
