"""A `PushGateway` that records each send and then delivers it, and a route that lists the sends."""

from uuid import UUID

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from esquina.core.push import PushDeliveryError
from esquina.core.runtime import CurrentRuntime, create_redis_client
from esquina.core.schemas import Schema
from esquina.core.settings import Settings
from esquina.notifications.redis_push_gateway import RedisPushGateway
from esquina.notifications.schemas import PushNotification
from esquina.users.models import User

# The worker sends and the API lists, so the records are a Redis list.
RECORDED_PUSHES_KEY = "dev:pushes"
MAX_RECORDED_PUSH_COUNT = 1000

router = APIRouter(include_in_schema=False)


class RecordedPush(Schema):
    user_id: UUID
    type: str
    payload: PushNotification


class FakePushGateway:
    def __init__(self, settings: Settings) -> None:
        self._redis = create_redis_client(settings)
        self._gateway = RedisPushGateway(settings)

    def register(self, token: str) -> None:
        self._gateway.register(token)

    def send(self, user_id: UUID, notification_type: str, payload: Schema) -> None:
        notification = PushNotification.model_validate(payload)
        record = RecordedPush(user_id=user_id, type=notification_type, payload=notification)
        try:
            self._redis.lpush(RECORDED_PUSHES_KEY, record.model_dump_json())
            self._redis.ltrim(RECORDED_PUSHES_KEY, 0, MAX_RECORDED_PUSH_COUNT - 1)
        except RedisError as error:
            raise PushDeliveryError(f"LPUSH failed with {type(error).__name__}") from error
        self._gateway.send(user_id, notification_type, payload)


@router.get("/dev/pushes")
def list_recorded_pushes(runtime: CurrentRuntime, email: str | None = None) -> list[RecordedPush]:
    """List the recorded sends, newest first; with `email`, only those to that account."""
    records = runtime.redis.lrange(RECORDED_PUSHES_KEY, 0, -1)
    pushes = [RecordedPush.model_validate_json(record) for record in records]
    if email is None:
        return pushes
    with runtime.begin_transaction() as session:
        user_id = session.scalar(select(User.id).where(User.email == email))
    return [push for push in pushes if push.user_id == user_id]
