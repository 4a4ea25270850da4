"""For each kind of notification: its type, what it opens, when it is mailed and when it expires."""

from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from enum import Enum, auto

from esquina.core.clock import SERVICE_TIME_ZONE, get_local_date
from esquina.notifications.models import NotificationKind as Kind
from esquina.notifications.models import NotificationType as Type
from esquina.notifications.schemas import NotificationSubject as Subject

DIGEST_LOCAL_TIME = time(19)


class MailSchedule(Enum):
    IMMEDIATE = auto()
    DELAYED = auto()
    DIGEST = auto()


_MAIL_DELAYS = {
    # Only long enough for an open app to acknowledge.
    MailSchedule.IMMEDIATE: timedelta(seconds=3),
    MailSchedule.DELAYED: timedelta(minutes=1),
}


@dataclass(frozen=True)
class NotificationPolicy:
    type: Type
    subject: Subject
    mail_schedule: MailSchedule
    lifetime: timedelta = timedelta(days=7)


POLICIES = {
    Kind.MATCH_FOUND: NotificationPolicy(Type.MATCH, Subject.MATCH, MailSchedule.DIGEST),
    Kind.REQUEST_RECEIVED: NotificationPolicy(Type.REQUEST, Subject.REQUEST, MailSchedule.DELAYED),
    Kind.OFFER_RECEIVED: NotificationPolicy(Type.REQUEST, Subject.REQUEST, MailSchedule.DELAYED),
    Kind.REQUEST_ACCEPTED: NotificationPolicy(Type.RESPONSE, Subject.RIDE, MailSchedule.DELAYED),
    Kind.REQUEST_PARTLY_ACCEPTED: NotificationPolicy(
        Type.RESPONSE, Subject.REQUEST, MailSchedule.DELAYED
    ),
    Kind.REQUEST_PARTLY_DECLINED: NotificationPolicy(
        Type.RESPONSE, Subject.REQUEST, MailSchedule.DELAYED
    ),
    Kind.REQUEST_DECLINED: NotificationPolicy(Type.RESPONSE, Subject.REQUEST, MailSchedule.DELAYED),
    Kind.REQUEST_CANCELLED: NotificationPolicy(
        Type.RESPONSE, Subject.REQUEST, MailSchedule.IMMEDIATE
    ),
    Kind.REQUEST_EXPIRED: NotificationPolicy(Type.RESPONSE, Subject.REQUEST, MailSchedule.DELAYED),
    Kind.RIDE_CANCELLED: NotificationPolicy(Type.RESPONSE, Subject.RIDE, MailSchedule.IMMEDIATE),
    Kind.RIDE_UNCONFIRMED: NotificationPolicy(Type.RESPONSE, Subject.RIDE, MailSchedule.DIGEST),
    Kind.MESSAGE_RECEIVED: NotificationPolicy(Type.MESSAGE, Subject.CHAT, MailSchedule.DELAYED),
    Kind.RIDE_STARTED: NotificationPolicy(
        Type.SETOFF, Subject.RIDE, MailSchedule.IMMEDIATE, lifetime=timedelta(hours=2)
    ),
    Kind.RIDE_SETTLED: NotificationPolicy(Type.SETTLED, Subject.SETTLEMENT, MailSchedule.DIGEST),
    Kind.SETTLEMENT_UNDONE: NotificationPolicy(
        Type.SETTLED, Subject.SETTLEMENT, MailSchedule.DIGEST
    ),
}

DIGEST_KINDS = [kind for kind in Kind if POLICIES[kind].mail_schedule is MailSchedule.DIGEST]
ALERT_KINDS = [kind for kind in Kind if kind not in DIGEST_KINDS]


def calculate_mail_due_at(schedule: MailSchedule, created_at: datetime) -> datetime:
    if schedule is not MailSchedule.DIGEST:
        return created_at + _MAIL_DELAYS[schedule]
    digest_at = datetime.combine(get_local_date(created_at), DIGEST_LOCAL_TIME, SERVICE_TIME_ZONE)
    if digest_at <= created_at:
        digest_at += timedelta(days=1)
    return digest_at.astimezone(UTC)
