"""Each signed-in device's unacknowledged notifications."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import exists, literal, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from esquina.auth.models import AuthSession
from esquina.core.pagination import PageQuery, decode_cursor, split_page
from esquina.notifications.deliveries import Delivery, list_deliveries
from esquina.notifications.models import Notification, NotificationReceipt
from esquina.users.models import User

_SORT_KEY_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])


def list_unacknowledged_deliveries(
    session: Session, user: User, auth_session_id: UUID, page: PageQuery
) -> tuple[Sequence[Delivery], str | None]:
    """Return a page, oldest first, of what was stored since the device signed in."""
    signed_in_at = select(AuthSession.created_at).where(AuthSession.id == auth_session_id)
    conditions = [
        Notification.user_id == user.id,
        Notification.created_at >= signed_in_at.scalar_subquery(),
        ~exists().where(
            NotificationReceipt.notification_id == Notification.id,
            NotificationReceipt.auth_session_id == auth_session_id,
        ),
    ]
    if page.cursor:
        sort_key = decode_cursor(page.cursor, _SORT_KEY_ADAPTER)
        conditions.append(tuple_(Notification.created_at, Notification.id) > sort_key)
    deliveries = list_deliveries(session, *conditions, limit=page.limit + 1)
    return split_page(deliveries, page.limit, _get_sort_key)


def acknowledge_notifications(
    session: Session, user: User, auth_session_id: UUID, notification_ids: Sequence[UUID]
) -> None:
    """Record the device's receipts. IDs that are not `user`'s are ignored."""
    receipts = (
        select(Notification.id, literal(auth_session_id))
        .where(Notification.id.in_(notification_ids), Notification.user_id == user.id)
        .order_by(Notification.id)
        # Skips a row that is being deleted, where the insert would violate its foreign key.
        .with_for_update(read=True, key_share=True)
    )
    session.execute(
        insert(NotificationReceipt)
        .from_select(["notification_id", "auth_session_id"], receipts)
        .on_conflict_do_nothing()
    )


def _get_sort_key(delivery: Delivery) -> tuple[datetime, UUID]:
    return delivery.notification.created_at, delivery.notification.id
