"""Mails the notifications that no device has acknowledged, one recipient per transaction."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, and_, exists, func, or_, select, update
from sqlalchemy.orm import Session, aliased

from esquina.core.clock import get_now
from esquina.core.mail import MailDeliveryError, Mailer
from esquina.notifications.deliveries import (
    Delivery,
    build_id_filter,
    build_pref_enabled_filter,
    list_deliveries,
)
from esquina.notifications.mail_content import build_notification_mail
from esquina.notifications.models import (
    EMAIL_PREF_TYPE,
    Notification,
    NotificationKind,
    NotificationReceipt,
)
from esquina.users.models import User

logger = structlog.get_logger()

MIN_CHAT_MAIL_INTERVAL = timedelta(minutes=15)
# The last delay repeats until the notification expires.
MAIL_RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0.25, 0.5, 1, 2, 5, 10, 30)]


def send_next_mail(session: Session, mailer: Mailer, kinds: Sequence[NotificationKind]) -> bool:
    """Process the due `kinds` of the user who has waited longest, with at most one mail.

    Returns False when nothing is due, or when another worker is already sending these `kinds`.
    """
    lock_key = func.hashtext(",".join(kinds))
    if not session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return False
    is_due = _build_due_filter(kinds)
    user_id = select(Notification.user_id).where(is_due).order_by(Notification.mail_due_at).limit(1)
    user = session.scalar(select(User).where(User.id == user_id.scalar_subquery()))
    if user is None:
        return False

    is_in_batch = build_id_filter(_list_batch_ids(session, user, is_due))
    deliveries = list_deliveries(
        session,
        is_in_batch,
        build_pref_enabled_filter(EMAIL_PREF_TYPE),
        ~exists().where(NotificationReceipt.notification_id == Notification.id),
    )
    outcome = _send_mail(mailer, user, deliveries) if deliveries else None
    # The updates come last, so that no row stays locked while the SMTP server answers.
    session.execute(update(Notification).where(is_in_batch).values(mail_due_at=None))
    if outcome:
        is_in_mail = build_id_filter(delivery.notification.id for delivery in deliveries)
        session.execute(update(Notification).where(is_in_mail).values(outcome))
    return True


def _build_due_filter(kinds: Sequence[NotificationKind]) -> ColumnElement[bool]:
    now = get_now()
    earlier = aliased(Notification)
    is_chat_mailed_recently = exists().where(
        earlier.user_id == Notification.user_id,
        earlier.request_id == Notification.request_id,
        earlier.kind == NotificationKind.MESSAGE_RECEIVED,
        earlier.mailed_at > now - MIN_CHAT_MAIL_INTERVAL,
    )
    return and_(
        Notification.mail_due_at <= now,
        Notification.kind.in_(kinds),
        or_(Notification.kind != NotificationKind.MESSAGE_RECEIVED, ~is_chat_mailed_recently),
    )


def _list_batch_ids(session: Session, user: User, is_due: ColumnElement[bool]) -> list[UUID]:
    """Return `user`'s due notifications, and later messages in the same chats: one mail has all."""
    rows = session.execute(
        select(
            Notification.id, Notification.kind, Notification.request_id, is_due.label("is_due")
        ).where(Notification.user_id == user.id, Notification.mail_due_at.is_not(None))
    ).all()
    message_rows = [row for row in rows if row.kind is NotificationKind.MESSAGE_RECEIVED]
    due_request_ids = {row.request_id for row in message_rows if row.is_due}
    return [
        *(row.id for row in rows if row.is_due),
        *(row.id for row in message_rows if row.request_id in due_request_ids),
    ]


def _send_mail(mailer: Mailer, user: User, deliveries: Sequence[Delivery]) -> dict[str, object]:
    """Return the column values that record the success or schedule the retry."""
    try:
        mailer.send(build_notification_mail(user, deliveries))
    except MailDeliveryError:
        failure_count = min(delivery.notification.mail_failure_count for delivery in deliveries)
        logger.warning("notification_mail_failed", user_id=str(user.id))
        retry_delay = MAIL_RETRY_DELAYS[min(failure_count, len(MAIL_RETRY_DELAYS) - 1)]
        return {"mail_due_at": get_now() + retry_delay, "mail_failure_count": failure_count + 1}
    return {"mailed_at": get_now()}
