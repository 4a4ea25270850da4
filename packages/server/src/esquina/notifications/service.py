"""Stores notifications in the transaction that causes them."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.orm import Session

from esquina.core.outbox import TaskName, enqueue_task
from esquina.notifications.models import Notification, NotificationKind


@dataclass(frozen=True, kw_only=True)
class NotificationDraft:
    """`user_id` is the recipient and `neighbor_id` the other person; None is a deleted user."""

    user_id: UUID | None
    kind: NotificationKind
    neighbor_id: UUID | None
    trip_id: UUID | None = None
    my_trip_id: UUID | None = None
    request_id: UUID | None = None
    ride_id: UUID | None = None
    ride_date: date | None = None
    amount: Decimal | None = None


def create_notifications(session: Session, *drafts: NotificationDraft) -> None:
    rows = [vars(draft) for draft in drafts if draft.user_id]
    if rows:
        session.execute(insert(Notification), rows)
        enqueue_task(session, TaskName.DISPATCH_NOTIFICATIONS)
