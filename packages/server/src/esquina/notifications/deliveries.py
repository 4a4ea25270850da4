"""Decides which stored notifications may be delivered now, and renders them for their recipients.

The push, the inbox and the mail all load notifications through here.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    exists,
    literal,
    or_,
    select,
)
from sqlalchemy.orm import Session, aliased

from esquina.core.i18n import Locale
from esquina.core.statements import NOW, build_any_filter
from esquina.notifications.models import Notification, NotificationPref
from esquina.notifications.policies import POLICIES
from esquina.notifications.schemas import PushNotification
from esquina.notifications.texts import ANONYMOUS_KINDS, TEXTS, format_day_list
from esquina.users.models import Block, User


def build_pref_enabled_filter(pref_type: str | SQLColumnExpression[str]) -> ColumnElement[bool]:
    return ~exists().where(
        NotificationPref.user_id == Notification.user_id,
        NotificationPref.type == pref_type,
        ~NotificationPref.enabled,
    )


_Recipient = aliased(User)
_Neighbor = aliased(User)

_IS_NEIGHBOR_VISIBLE = and_(
    _Neighbor.suspended_at.is_(None),
    ~exists().where(Block.blocker_id == _Recipient.id, Block.blocked_id == _Neighbor.id),
    ~exists().where(Block.blocker_id == _Neighbor.id, Block.blocked_id == _Recipient.id),
)
_DELIVERIES_QUERY = (
    select(Notification, _Recipient.locale, _Neighbor.first_name)
    .join(_Recipient, _Recipient.id == Notification.user_id)
    .outerjoin(_Neighbor, and_(_Neighbor.id == Notification.neighbor_id, _IS_NEIGHBOR_VISIBLE))
    .where(
        Notification.expires_at > NOW,
        _Recipient.suspended_at.is_(None),
        or_(_Neighbor.id.is_not(None), Notification.kind.in_(ANONYMOUS_KINDS)),
        build_pref_enabled_filter(Notification.type),
    )
    .order_by(Notification.created_at, Notification.id)
)


@dataclass(frozen=True)
class Delivery:
    notification: Notification
    locale: Locale
    neighbor_name: str | None

    def render_title(self) -> str:
        text = TEXTS[self.notification.kind]
        if self.neighbor_name is None and text.anonymous_title:
            return text.anonymous_title.render(self.locale)
        return text.title.render(
            self.locale, name=self.neighbor_name, amount=self.notification.amount
        )

    def render_body(self) -> str:
        """Return the body without any message text."""
        text, ride_count = TEXTS[self.notification.kind], self.notification.ride_count
        body = text.plural_body if text.plural_body and ride_count > 1 else text.body
        return body.render(
            self.locale,
            ride_date=self.notification.ride_date,
            ride_count=ride_count,
            accepted_dates=format_day_list(self.notification.accepted_dates or [], self.locale),
            unaccepted_dates=format_day_list(self.notification.unaccepted_dates or [], self.locale),
        )

    def build_payload(self) -> PushNotification:
        notification = self.notification
        return PushNotification(
            id=notification.id,
            type=notification.type,
            kind=notification.kind,
            title=self.render_title(),
            body=notification.message_excerpt or self.render_body(),
            subject=POLICIES[notification.kind].subject,
            trip_id=notification.trip_id,
            my_trip_id=notification.my_trip_id,
            request_id=notification.request_id,
            ride_id=notification.ride_id,
            created_at=notification.created_at,
        )


def build_id_filter(notification_ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Bind `notification_ids` as one array, since `IN` takes a parameter for each of thousands."""
    return build_any_filter(Notification.id, literal(list(notification_ids), ARRAY(Uuid)))


def list_deliveries(
    session: Session, *conditions: ColumnElement[bool], limit: int | None = None
) -> Sequence[Delivery]:
    """Return the deliverable notifications that meet `conditions`, oldest first."""
    statement = _DELIVERIES_QUERY.where(*conditions).limit(limit)
    return [Delivery(*row) for row in session.execute(statement)]
