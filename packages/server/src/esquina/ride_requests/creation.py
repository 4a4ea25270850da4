"""Validates and stores a new request or offer."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.errors import ID_CONFLICT, INVALID_VALUE, ApiError
from esquina.core.geometry import Point, calculate_distance_miles
from esquina.core.outbox import publish_event
from esquina.geocoding.service_area import validate_service_area
from esquina.matching.pairs import TripPair, get_trip_pair
from esquina.notifications.models import NotificationKind
from esquina.ride_requests import errors
from esquina.ride_requests.models import RequestStatus, RideRequest
from esquina.ride_requests.queries import build_pair_filter, lock_pending_requests
from esquina.ride_requests.schemas import RequestEvent, RideRequestCreate
from esquina.ride_requests.transitions import cancel_requests, expire_ride_requests, notify_neighbor
from esquina.rides.booking import validate_bookings
from esquina.rides.schemas import Stops
from esquina.trips.models import Role, Trip
from esquina.trips.schedule import (
    WEEKLY_BOOKING_HORIZON,
    convert_to_calendar_date,
    convert_to_minute,
    convert_to_wall_time,
)
from esquina.trips.service import get_own_trip
from esquina.users.locks import lock_users
from esquina.users.models import User

# A stop within 4 miles of either end adds at most 8. A long trip's roads stray further.
DETOUR_ALLOWANCE_MILES = 8
DETOUR_ALLOWANCE_RATIO = 1 / 3

_NOTIFICATION_KINDS = {
    Role.RIDER: NotificationKind.REQUEST_RECEIVED,
    Role.DRIVER: NotificationKind.OFFER_RECEIVED,
}


def create_request(session: Session, sender: User, body: RideRequestCreate) -> RideRequest:
    recipient_id = session.scalar(select(Trip.owner_id).where(Trip.id == body.to_trip_id))
    lock_users(session, sender.id, recipient_id)
    if existing_request := session.get(RideRequest, body.id):
        if existing_request.from_user_id != sender.id or not _has_terms(existing_request, body):
            raise ApiError(ID_CONFLICT)
        return existing_request

    own_trip = get_own_trip(session, sender, body.from_trip_id)
    pair = get_trip_pair(session, own_trip, body.to_trip_id)
    replaced_request = _clear_pending_request(session, sender, pair, body)
    _validate_stops(body, own_trip)
    meet_minute = convert_to_minute(body.meet_time, pair.overlap.start_minute)
    if not pair.includes_minute(meet_minute):
        raise ApiError(errors.MEET_TIME_OUTSIDE_WINDOW, "meetTime")
    _validate_dates(pair, body.ride_dates, meet_minute)
    validate_bookings(session, [pair.build_booking(day, meet_minute) for day in body.ride_dates])

    request = RideRequest(
        **{name: getattr(body, name) for name in Stops.model_fields},
        id=body.id,
        from_user_id=sender.id,
        to_user_id=recipient_id,
        from_trip_id=own_trip.id,
        to_trip_id=body.to_trip_id,
        from_role=own_trip.role,
        origin_area=own_trip.origin_area,
        dest_area=own_trip.dest_area,
        meet_minute=meet_minute,
        note=body.note,
        status=RequestStatus.PENDING,
    )
    request.set_dates(body.ride_dates, pair.driver_trip.start_minute)
    session.add(request)
    session.flush()
    if replaced_request:
        replaced_request.replaced_by_id = request.id
    publish_event(session, RequestEvent(request_id=request.id), *request.user_ids)
    notify_neighbor(session, _NOTIFICATION_KINDS[own_trip.role], request, sender.id)
    return request


def _has_terms(request: RideRequest, body: RideRequestCreate) -> bool:
    """A stored request is never edited, because its recipient may be accepting what they saw."""
    return (
        all(getattr(request, name) == getattr(body, name) for name in Stops.model_fields)
        and convert_to_wall_time(request.meet_minute) == body.meet_time
        and (request.ride_dates, request.note) == (body.ride_dates, body.note)
    )


def _clear_pending_request(
    session: Session, sender: User, pair: TripPair, body: RideRequestCreate
) -> RideRequest | None:
    """A pair has one pending request: expire it, cancel and return it if replaced, or raise."""
    pair_filter = build_pair_filter([pair.driver_trip.id, pair.rider_trip.id])
    expire_ride_requests(session, pair_filter)
    neighbor_name = pair.get_neighbor_trip(sender.id).owner.first_name
    for request in lock_pending_requests(session, pair_filter):
        is_replaced = request.id == body.replaces_request_id
        is_own = request.from_user_id == sender.id
        if is_own and not is_replaced:
            raise ApiError(errors.REQUEST_ALREADY_SENT, name=neighbor_name)
        if not is_own and (request.from_role is Role.RIDER or not is_replaced):
            raise ApiError(errors.REQUEST_ALREADY_RECEIVED, name=neighbor_name)
        cancel_requests(session, [request], cancelled_by=None)
        return request
    return None


def _validate_stops(stops: Stops, own_trip: Trip) -> None:
    """Only `own_trip` is measured, so a refusal reveals nothing about the recipient's points."""
    meet_point = Point(stops.meet_lat, stops.meet_lng)
    validate_service_area(meet_point, "meetLabel")
    if _is_off_route(meet_point, own_trip):
        miles = round(calculate_distance_miles(own_trip.origin, meet_point))
        raise ApiError(errors.MEET_POINT_OFF_ROUTE, "meetLabel", miles=miles)

    label, lat, lng = stops.drop_off_label, stops.drop_off_lat, stops.drop_off_lng
    if label is None and lat is None and lng is None:
        return
    if label is None or lat is None or lng is None:
        raise ApiError(INVALID_VALUE, "dropOffLabel")
    drop_off_point = Point(lat, lng)
    validate_service_area(drop_off_point, "dropOffLabel")
    if _is_off_route(drop_off_point, own_trip):
        miles = round(calculate_distance_miles(drop_off_point, own_trip.destination))
        raise ApiError(errors.DROP_OFF_POINT_OFF_ROUTE, "dropOffLabel", miles=miles)


def _is_off_route(point: Point, trip: Trip) -> bool:
    """Return whether passing through `point` lengthens `trip` by more than its allowance."""
    direct_miles = calculate_distance_miles(trip.origin, trip.destination)
    detour_miles = (
        calculate_distance_miles(trip.origin, point)
        + calculate_distance_miles(point, trip.destination)
        - direct_miles
    )
    return detour_miles > max(DETOUR_ALLOWANCE_MILES, direct_miles * DETOUR_ALLOWANCE_RATIO)


def _validate_dates(pair: TripPair, ride_dates: list[date], meet_minute: int) -> None:
    now = get_now()
    shared_dates = pair.list_shared_dates()
    for ride_date in ride_dates:
        if not pair.is_within_booking_horizon(ride_date, now):
            day_count = WEEKLY_BOOKING_HORIZON.days
            raise ApiError(errors.DATE_BEYOND_HORIZON, "rideDates", day_count=day_count)
        if ride_date not in shared_dates:
            meet_date = convert_to_calendar_date(ride_date, meet_minute)
            raise ApiError(errors.DATE_NOT_SHARED, "rideDates", meet_date=meet_date)
