from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete

from esquina.core.clock import get_now
from esquina.core.runtime import Runtime
from esquina.notifications.mail_dispatch import send_next_mail
from esquina.notifications.models import Notification, NotificationKind
from esquina.notifications.policies import ALERT_KINDS, DIGEST_KINDS
from esquina.notifications.push_dispatch import PUSH_BATCH_SIZE, dispatch_push_batch

MAX_RECIPIENT_COUNT_PER_RUN = 200
# An expired row's `mailed_at` still counts toward the limit on a chat's mails.
RETENTION_AFTER_EXPIRY = timedelta(days=1)


def dispatch_notifications(runtime: Runtime) -> None:
    """Push every due notification: new ones, retries, and those whose trigger was lost."""
    row_count = PUSH_BATCH_SIZE
    while row_count == PUSH_BATCH_SIZE:
        with runtime.begin_transaction() as session:
            row_count = dispatch_push_batch(session, runtime.push_gateway)


def send_alert_mails(runtime: Runtime) -> None:
    _send_mails(runtime, ALERT_KINDS)


def send_digest_mails(runtime: Runtime) -> None:
    """Runs apart from `send_alert_mails`, so that a set-off never queues behind the digests."""
    _send_mails(runtime, DIGEST_KINDS)


def delete_expired_notifications(runtime: Runtime) -> None:
    cutoff = get_now() - RETENTION_AFTER_EXPIRY
    with runtime.begin_transaction() as session:
        session.execute(delete(Notification).where(Notification.expires_at < cutoff))


def _send_mails(runtime: Runtime, kinds: Sequence[NotificationKind]) -> None:
    for _ in range(MAX_RECIPIENT_COUNT_PER_RUN):
        with runtime.begin_transaction() as session:
            if not send_next_mail(session, runtime.mailer, kinds):
                return
