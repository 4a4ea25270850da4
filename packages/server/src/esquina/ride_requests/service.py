"""Answers a request. Repeating an answer changes nothing more."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.errors import ApiError
from esquina.notifications.models import NotificationKind
from esquina.ride_requests import errors, queries
from esquina.ride_requests.models import RequestStatus, RideRequest
from esquina.ride_requests.transitions import (
    cancel_requests,
    close_request,
    notify_acceptance,
    notify_neighbor,
    withdraw_dates,
)
from esquina.rides.booking import book_rides
from esquina.rides.models import Ride
from esquina.rides.schemas import Stops
from esquina.trips.models import Trip
from esquina.trips.schedule import convert_to_calendar_date
from esquina.users.models import User

_ERRORS_BY_STATUS = {
    RequestStatus.ACCEPTED: errors.REQUEST_ACCEPTED,
    RequestStatus.DECLINED: errors.REQUEST_DECLINED,
    RequestStatus.CANCELLED: errors.REQUEST_CANCELLED,
    RequestStatus.EXPIRED: errors.REQUEST_EXPIRED,
}


def accept_request(
    session: Session, user: User, request_id: UUID, ride_dates: list[date] | None
) -> RideRequest:
    """Create a ride for each of `ride_dates`; None means every date that has not expired."""
    request = _lock_request_as_recipient(session, user, request_id)
    unexpired_dates = request.list_unexpired_dates(get_now())
    if _is_repeated(request, RequestStatus.ACCEPTED):
        return request
    ride_dates = ride_dates or unexpired_dates
    for ride_date in ride_dates:
        if ride_date not in unexpired_dates:
            meet_date = convert_to_calendar_date(ride_date, request.meet_minute)
            raise ApiError(errors.DATE_NOT_REQUESTED, "rideDates", meet_date=meet_date)

    pair = queries.load_trip_pairs(session, [request])[request.id]
    bookings = [pair.build_booking(ride_date, request.meet_minute) for ride_date in ride_dates]
    rides = book_rides(session, request.id, Stops.model_validate(request), bookings)
    # An expired date was not offered to the recipient, and must not count as left out.
    request.set_dates(unexpired_dates, request.driver_start_minute)
    close_request(session, request, RequestStatus.ACCEPTED)
    notify_acceptance(session, request, rides)
    _withdraw_booked_dates(session, pair.rider_trip, rides)
    return request


def decline_request(session: Session, user: User, request_id: UUID) -> RideRequest:
    request = _lock_request_as_recipient(session, user, request_id)
    if not _is_repeated(request, RequestStatus.DECLINED):
        close_request(session, request, RequestStatus.DECLINED)
        notify_neighbor(session, NotificationKind.REQUEST_DECLINED, request, user.id)
    return request


def cancel_request(session: Session, user: User, request_id: UUID) -> RideRequest:
    request = queries.lock_request(session, user, request_id)
    if request.from_user_id != user.id:
        raise ApiError(errors.SENDER_ONLY)
    if not _is_repeated(request, RequestStatus.CANCELLED):
        cancel_requests(session, [request], cancelled_by=user.id)
    return request


def _lock_request_as_recipient(session: Session, user: User, request_id: UUID) -> RideRequest:
    request = queries.lock_request(session, user, request_id)
    if request.to_user_id != user.id:
        raise ApiError(errors.RECIPIENT_ONLY)
    return request


def _is_repeated(request: RideRequest, new_status: RequestStatus) -> bool:
    """Return whether `request` already has `new_status`. Raises if it was closed with another."""
    status = request.get_status(get_now())
    if status not in (RequestStatus.PENDING, new_status):
        raise ApiError(_ERRORS_BY_STATUS[status])
    return status is new_status


def _withdraw_booked_dates(session: Session, rider_trip: Trip, rides: Sequence[Ride]) -> None:
    """Remove the dates of `rides` from the other pending requests of `rider_trip`."""
    requests = queries.lock_pending_requests(session, queries.build_trip_filter([rider_trip.id]))
    pairs = queries.load_trip_pairs(session, requests)
    for request in requests:
        offset = pairs[request.id].overlap.rider_date_offset
        ride_dates = {ride.rider_date - offset for ride in rides}
        withdraw_dates(session, request, ride_dates, withdrawn_by=rider_trip.owner_id)
