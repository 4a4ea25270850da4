"""Sends due notifications through the `PushGateway`, at least once each."""

from datetime import timedelta

import structlog
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.push import PushDeliveryError, PushGateway
from esquina.core.statements import NOW, inline_constant
from esquina.notifications.deliveries import build_id_filter, list_deliveries
from esquina.notifications.models import Notification
from esquina.notifications.service import expire_notifications

logger = structlog.get_logger()

PUSH_BATCH_SIZE = 500
PUSH_RETRY_DELAYS = (timedelta(seconds=5), timedelta(seconds=20), timedelta(seconds=60))

_DUE_IDS_QUERY = (
    select(Notification.id)
    .where(Notification.push_due_at <= NOW)
    .order_by(Notification.push_due_at)
    .limit(inline_constant(PUSH_BATCH_SIZE))
    .with_for_update(key_share=True, skip_locked=True)
)


def dispatch_push_batch(session: Session, gateway: PushGateway) -> int:
    """Process up to `PUSH_BATCH_SIZE` due notifications and return their count.

    The row locks keep other workers off the batch. If this worker dies, the transaction rolls back
    and the whole batch is due again.
    """
    due_ids = session.scalars(_DUE_IDS_QUERY).all()
    if not due_ids:
        return 0

    deliveries = list_deliveries(session, build_id_filter(due_ids))
    sent_ids = []
    for delivery in deliveries:
        notification = delivery.notification
        try:
            gateway.send(notification.user_id, notification.type, delivery.build_payload())
        except PushDeliveryError:
            _schedule_retry(notification)
        else:
            sent_ids.append(notification.id)
    session.execute(update(Notification).where(build_id_filter(sent_ids)).values(push_due_at=None))

    # Without this, turning a toggle back on would deliver everything that it had muted.
    if withheld_ids := set(due_ids) - {delivery.notification.id for delivery in deliveries}:
        expire_notifications(session, build_id_filter(withheld_ids))
    return len(due_ids)


def _schedule_retry(notification: Notification) -> None:
    retry_index = notification.push_failure_count
    notification.push_failure_count += 1
    if retry_index < len(PUSH_RETRY_DELAYS):
        notification.push_due_at = get_now() + PUSH_RETRY_DELAYS[retry_index]
    else:
        notification.push_due_at = None
        logger.warning("push_dropped", notification_id=str(notification.id))
