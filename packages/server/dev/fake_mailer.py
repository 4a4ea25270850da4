"""A `Mailer` that records each mail in place of sending it, and the routes that show them."""

from datetime import datetime
from uuid import UUID, uuid4

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse
from redis import RedisError

from esquina.core.clock import SERVICE_TIME_ZONE, get_now
from esquina.core.errors import NOT_FOUND, ApiError
from esquina.core.i18n import Locale
from esquina.core.mail import Mail, MailDeliveryError
from esquina.core.runtime import CurrentRuntime, create_redis_client
from esquina.core.schemas import Schema
from esquina.core.settings import Settings
from esquina.core.templates import render_page

# Both the API and the worker send mail, so the records are a Redis list.
RECORDED_MAILS_KEY = "dev:mails"
MAX_RECORDED_MAIL_COUNT = 500

router = APIRouter(prefix="/dev", include_in_schema=False)


class RecordedMail(Schema):
    id: UUID
    sent_at: datetime
    recipient: str
    subject: str
    text_body: str
    html_body: str


class FakeMailer:
    def __init__(self, settings: Settings) -> None:
        self._redis = create_redis_client(settings)

    def send(self, mail: Mail) -> None:
        sent_at = get_now().astimezone(SERVICE_TIME_ZONE)
        record = RecordedMail(id=uuid4(), sent_at=sent_at, **vars(mail))
        try:
            self._redis.lpush(RECORDED_MAILS_KEY, record.model_dump_json())
            self._redis.ltrim(RECORDED_MAILS_KEY, 0, MAX_RECORDED_MAIL_COUNT - 1)
        except RedisError as error:
            raise MailDeliveryError(f"LPUSH failed with {type(error).__name__}") from error


@router.get("/mails")
def list_recorded_mails(runtime: CurrentRuntime, email: str | None = None) -> list[RecordedMail]:
    """List the recorded mails, newest first; with `email`, only those to that address."""
    records = runtime.redis.lrange(RECORDED_MAILS_KEY, 0, -1)
    mails = [RecordedMail.model_validate_json(record) for record in records]
    return [mail for mail in mails if email in (None, mail.recipient)]


@router.get("/mail")
def show_mail_list(request: Request, runtime: CurrentRuntime, email: str | None = None) -> Response:
    mails = list_recorded_mails(runtime, email)
    return render_page(request, "mail_list.html", Locale.EN, mails=mails)


@router.get("/mail/{mail_id}")
def show_mail(mail_id: UUID, runtime: CurrentRuntime) -> Response:
    for mail in list_recorded_mails(runtime):
        if mail.id == mail_id:
            return HTMLResponse(mail.html_body)
    raise ApiError(NOT_FOUND)
