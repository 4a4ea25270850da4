"""Stores notifications in the transaction that causes them, and expires obsolete ones."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, insert, tuple_, update
from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.outbox import TaskName, enqueue_task
from esquina.notifications.models import Notification, NotificationKind
from esquina.notifications.policies import POLICIES, calculate_mail_due_at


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
    ride_count: int = 1
    accepted_dates: list[date] | None = None
    unaccepted_dates: list[date] | None = None
    amount: Decimal | None = None
    message_id: UUID | None = None
    message_excerpt: str | None = None


def create_notifications(session: Session, *drafts: NotificationDraft) -> None:
    now = get_now()
    rows = [_build_row(draft, now) for draft in drafts if draft.user_id]
    if rows:
        session.execute(insert(Notification).execution_options(render_nulls=True), rows)
        enqueue_task(session, TaskName.DISPATCH_NOTIFICATIONS)


def expire_notifications_between(session: Session, user_id: UUID, neighbor_id: UUID) -> None:
    """Expire everything stored for either user about the other."""
    pairs = [(user_id, neighbor_id), (neighbor_id, user_id)]
    expire_notifications(session, tuple_(Notification.user_id, Notification.neighbor_id).in_(pairs))


def expire_message_notifications(session: Session, *message_ids: UUID) -> None:
    expire_notifications(session, Notification.message_id.in_(message_ids))


def expire_ride_notifications(
    session: Session, ride_id: UUID, user_ids: Collection[UUID | None]
) -> None:
    """Expire the set-off and the "Did you ride?" of a ride that is ended, cancelled or reset."""
    kinds = [NotificationKind.RIDE_STARTED, NotificationKind.RIDE_UNCONFIRMED]
    # `user_ids` selects the rows by index; `ride_id` has none.
    is_about_ride = and_(Notification.user_id.in_(user_ids), Notification.ride_id == ride_id)
    expire_notifications(session, and_(is_about_ride, Notification.kind.in_(kinds)))


def expire_notifications(session: Session, condition: ColumnElement[bool]) -> None:
    """Stop the delivery, on every channel, of the notifications that meet `condition`."""
    session.execute(
        update(Notification)
        .where(condition)
        .values(expires_at=get_now(), push_due_at=None, mail_due_at=None)
    )


def _build_row(draft: NotificationDraft, now: datetime) -> dict[str, object]:
    policy = POLICIES[draft.kind]
    return {
        **vars(draft),
        "type": policy.type,
        "created_at": now,
        "expires_at": now + policy.lifetime,
        "push_due_at": now,
        "mail_due_at": calculate_mail_due_at(policy.mail_schedule, now),
    }
