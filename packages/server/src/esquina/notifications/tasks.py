from datetime import timedelta

from sqlalchemy import delete

from esquina.core.clock import get_now
from esquina.core.runtime import Runtime
from esquina.notifications.models import Notification
from esquina.notifications.push_dispatch import PUSH_BATCH_SIZE, dispatch_push_batch

# An expired row's `mailed_at` still counts toward the limit on a chat's mails.
RETENTION_AFTER_EXPIRY = timedelta(days=1)


def dispatch_notifications(runtime: Runtime) -> None:
    """Push every due notification: new ones, retries, and those whose trigger was lost."""
    row_count = PUSH_BATCH_SIZE
    while row_count == PUSH_BATCH_SIZE:
        with runtime.begin_transaction() as session:
            row_count = dispatch_push_batch(session, runtime.push_gateway)


def delete_expired_notifications(runtime: Runtime) -> None:
    cutoff = get_now() - RETENTION_AFTER_EXPIRY
    with runtime.begin_transaction() as session:
        session.execute(delete(Notification).where(Notification.expires_at < cutoff))
