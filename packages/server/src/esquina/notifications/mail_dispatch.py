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
    user = session.scalar(
        select(User)
        .join(Notification, Notification.user_id == User.id)
        .where(Notification.kind.in_(kinds), _build_due_filter())
        .order_by(Notification.mail_due_at)
        .limit(1)
    )
    if user is None:
        return False

    batch_ids = _find_batch_ids(session, user, kinds)
    deliveries = list_deliveries(
        session,
        build_id_filter(batch_ids),
        build_pref_enabled_filter(EMAIL_PREF_TYPE),
        ~exists().where(NotificationReceipt.notification_id == Notification.id),
    )
    delivery_ids = {delivery.notification.id for delivery in deliveries}
    # The updates follow the send, so that no row stays locked while the SMTP server answers.
    if deliveries:
        column_values = _send_mail(mailer, user, deliveries)
        _update_notifications(session, delivery_ids, column_values)
    _update_notifications(session, batch_ids - delivery_ids, {"mail_due_at": None})
    return True


def _build_due_filter() -> ColumnElement[bool]:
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
        or_(Notification.kind != NotificationKind.MESSAGE_RECEIVED, ~is_chat_mailed_recently),
    )


def _find_batch_ids(session: Session, user: User, kinds: Sequence[NotificationKind]) -> set[UUID]:
    """Return `user`'s due notifications, plus those not yet due from the same request or chat.

    Otherwise the mail for a request could arrive after the mail for its cancellation.
    """
    is_message = (Notification.kind == NotificationKind.MESSAGE_RECEIVED).label("is_message")
    is_due = _build_due_filter().label("is_due")
    rows = session.execute(
        select(Notification.id, Notification.request_id, is_message, is_due).where(
            Notification.user_id == user.id,
            Notification.kind.in_(kinds),
            Notification.mail_due_at.is_not(None),
        )
    ).all()
    due_keys = {(row.request_id, row.is_message) for row in rows if row.is_due and row.request_id}
    return {row.id for row in rows if row.is_due or (row.request_id, row.is_message) in due_keys}


def _send_mail(mailer: Mailer, user: User, deliveries: Sequence[Delivery]) -> dict[str, object]:
    """Return the column values that record the success or schedule the retry."""
    try:
        mailer.send(build_notification_mail(user, deliveries))
    except MailDeliveryError:
        failure_count = min(delivery.notification.mail_failure_count for delivery in deliveries)
        logger.warning("notification_mail_failed", user_id=str(user.id))
        retry_delay = MAIL_RETRY_DELAYS[min(failure_count, len(MAIL_RETRY_DELAYS) - 1)]
        return {"mail_due_at": get_now() + retry_delay, "mail_failure_count": failure_count + 1}
    return {"mail_due_at": None, "mailed_at": get_now()}


def _update_notifications(
    session: Session, notification_ids: set[UUID], column_values: dict[str, object]
) -> None:
    statement = update(Notification).where(build_id_filter(notification_ids))
    session.execute(statement.values(column_values))
