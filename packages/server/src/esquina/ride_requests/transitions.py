"""Closes or shortens pending requests that the caller has locked."""

from collections.abc import Collection, Iterable, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from esquina.core.clock import get_local_date, get_now
from esquina.core.outbox import publish_event
from esquina.notifications.models import NotificationKind
from esquina.notifications.service import NotificationDraft, create_notifications
from esquina.ride_requests.models import RequestStatus, RideRequest
from esquina.ride_requests.schemas import RequestEvent, ResponseEvent
from esquina.rides.models import Ride
from esquina.trips.schedule import convert_to_calendar_date, convert_to_instant


def close_request(session: Session, request: RideRequest, status: RequestStatus) -> None:
    request.status = status
    request.closed_at = request.expires_at if status is RequestStatus.EXPIRED else get_now()
    publish_event(session, ResponseEvent(request_id=request.id, status=status), *request.user_ids)


def notify_neighbor(
    session: Session, kind: NotificationKind, request: RideRequest, user_id: UUID | None
) -> None:
    """Notify the user who shares `request` with `user_id`."""
    first_meet_at = convert_to_instant(request.ride_dates[0], request.meet_minute)
    draft = NotificationDraft(
        user_id=request.get_neighbor_id(user_id),
        kind=kind,
        neighbor_id=user_id,
        request_id=request.id,
        ride_date=get_local_date(first_meet_at),
    )
    create_notifications(session, draft)


def notify_acceptance(session: Session, request: RideRequest, rides: Sequence[Ride]) -> None:
    """Notify the sender of `request`, including any of its dates that `rides` do not cover."""
    accepted_dates = [get_local_date(ride.meet_at) for ride in rides]
    meet_dates = [convert_to_calendar_date(day, request.meet_minute) for day in request.ride_dates]
    unaccepted_dates = [day for day in meet_dates if day not in accepted_dates]
    draft = NotificationDraft(
        user_id=request.from_user_id,
        kind=(
            NotificationKind.REQUEST_PARTLY_ACCEPTED
            if unaccepted_dates
            else NotificationKind.REQUEST_ACCEPTED
        ),
        neighbor_id=request.to_user_id,
        request_id=request.id,
        ride_id=rides[0].id,
        ride_date=accepted_dates[0],
        ride_count=len(rides),
        accepted_dates=accepted_dates,
        unaccepted_dates=unaccepted_dates,
    )
    create_notifications(session, draft)


def cancel_requests(
    session: Session, requests: Iterable[RideRequest], cancelled_by: UUID | None
) -> None:
    """Cancel `requests`. Their other users are notified unless `cancelled_by` is None."""
    for request in requests:
        close_request(session, request, RequestStatus.CANCELLED)
        if cancelled_by:
            notify_neighbor(session, NotificationKind.REQUEST_CANCELLED, request, cancelled_by)


def withdraw_dates(
    session: Session, request: RideRequest, ride_dates: Collection[date], withdrawn_by: UUID
) -> None:
    """Remove `ride_dates` from `request`, and cancel it if it has no other date."""
    current_dates = request.list_unexpired_dates(get_now())
    remaining_dates = [ride_date for ride_date in current_dates if ride_date not in ride_dates]
    if not remaining_dates:
        cancel_requests(session, [request], cancelled_by=withdrawn_by)
    elif remaining_dates != current_dates:
        request.set_dates(remaining_dates, request.driver_start_minute)
        publish_event(session, RequestEvent(request_id=request.id), *request.user_ids)
        if withdrawn_by == request.to_user_id:
            _notify_declined_dates(session, request, set(current_dates) - set(remaining_dates))


def expire_ride_requests(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Store the expiry of the requests that meet `conditions`, and notify their senders."""
    requests = session.scalars(
        select(RideRequest)
        .where(RideRequest.status == RequestStatus.PENDING, RideRequest.expires_at <= get_now())
        .where(*conditions)
        .order_by(RideRequest.id)
        .with_for_update(key_share=True)
    )
    for request in requests.all():
        close_request(session, request, RequestStatus.EXPIRED)
        notify_neighbor(session, NotificationKind.REQUEST_EXPIRED, request, request.to_user_id)


def _notify_declined_dates(session: Session, request: RideRequest, ride_dates: set[date]) -> None:
    """A later acceptance names only the remaining dates, so the sender learns of these now."""
    draft = NotificationDraft(
        user_id=request.from_user_id,
        kind=NotificationKind.REQUEST_PARTLY_DECLINED,
        neighbor_id=request.to_user_id,
        request_id=request.id,
        unaccepted_dates=sorted(
            convert_to_calendar_date(day, request.meet_minute) for day in ride_dates
        ),
    )
    create_notifications(session, draft)
