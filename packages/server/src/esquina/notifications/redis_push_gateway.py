"""The production `PushGateway`, which needs no vendor."""

from uuid import UUID

from redis import RedisError

from esquina.core.outbox import get_user_channel
from esquina.core.push import PushDeliveryError
from esquina.core.runtime import create_redis_client
from esquina.core.schemas import Schema
from esquina.core.settings import Settings
from esquina.notifications.schemas import NotificationEvent, PushNotification


class RedisPushGateway:
    """Publishes to the user's open sockets. Other devices read `GET /notifications`."""

    def __init__(self, settings: Settings) -> None:
        self._redis = create_redis_client(settings)

    def register(self, token: str) -> None:
        """Do nothing: a device subscribes to its user's channel by opening a socket."""

    def send(self, user_id: UUID, notification_type: str, payload: Schema) -> None:
        event = NotificationEvent(notification=PushNotification.model_validate(payload))
        try:
            self._redis.publish(get_user_channel(user_id), event.model_dump_json())
        except RedisError as error:
            raise PushDeliveryError(f"PUBLISH failed with {type(error).__name__}") from error
