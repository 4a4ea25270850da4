from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.statements import build_any_id_filter
from esquina.ride_requests import schemas
from esquina.ride_requests.availability import find_unavailable_dates
from esquina.ride_requests.models import RequestStatus, RideRequest
from esquina.ride_requests.queries import load_trip_pairs
from esquina.ride_requests.repeats import RepeatSuggestion
from esquina.ride_requests.schemas import RequestDirection
from esquina.rides.models import Ride
from esquina.rides.public_users import load_public_users
from esquina.rides.schemas import Stops
from esquina.trips.schedule import MINUTES_PER_DAY, convert_to_wall_time
from esquina.users.models import User

_BOOKED_RIDES_QUERY = (
    select(Ride.request_id, Ride.id, Ride.ride_date, Ride.state)
    .where(build_any_id_filter(Ride.request_id, "request_ids"))
    .order_by(Ride.ride_date)
)


def present_request(session: Session, viewer: User, request: RideRequest) -> schemas.RideRequest:
    return present_requests(session, viewer, [request])[0]


def present_requests(
    session: Session, viewer: User, requests: Sequence[RideRequest]
) -> list[schemas.RideRequest]:
    now = get_now()
    neighbors = load_public_users(
        session, viewer.id, (request.get_neighbor_id(viewer.id) for request in requests)
    )
    rides = _load_booked_rides(session, requests)
    pending_pairs = load_trip_pairs(
        session,
        [request for request in requests if request.get_status(now) is RequestStatus.PENDING],
    )
    unavailable_dates = find_unavailable_dates(session, requests, pending_pairs)

    presented_requests = []
    for request in requests:
        is_outgoing = request.from_user_id == viewer.id
        neighbor = neighbors.get(request.get_neighbor_id(viewer.id))
        # A blocked or suspended neighbor looks the same as a deleted one.
        shows_sender, shows_recipient = is_outgoing or neighbor, not is_outgoing or neighbor
        pair = pending_pairs.get(request.id)
        ride_dates = request.list_unexpired_dates(now) if pair else request.ride_dates
        presented_requests.append(
            schemas.RideRequest(
                **vars(Stops.model_validate(request)),
                id=request.id,
                from_user_id=request.from_user_id if shows_sender else None,
                from_trip_id=request.from_trip_id if shows_sender else None,
                to_user_id=request.to_user_id if shows_recipient else None,
                to_trip_id=request.to_trip_id if shows_recipient else None,
                from_role=request.from_role,
                direction=RequestDirection.OUTGOING if is_outgoing else RequestDirection.INCOMING,
                neighbor=neighbor,
                origin_area=request.origin_area,
                dest_area=request.dest_area,
                meet_time=convert_to_wall_time(request.meet_minute),
                meet_day_offset=request.meet_minute // MINUTES_PER_DAY,
                note=request.note if shows_sender else "",
                ride_dates=ride_dates,
                full_dates=unavailable_dates[request.id].full,
                booked_dates=unavailable_dates[request.id].booked,
                max_share=pair.calculate_max_share() if pair else None,
                status=request.get_status(now),
                replaced_by_id=request.replaced_by_id,
                rides=rides[request.id],
                created_at=request.created_at,
            )
        )
    return presented_requests


def present_repeat_suggestions(
    session: Session, viewer: User, suggestions: Sequence[RepeatSuggestion]
) -> list[schemas.RepeatSuggestion]:
    neighbors = load_public_users(
        session, viewer.id, (request.get_neighbor_id(viewer.id) for request, _, _ in suggestions)
    )
    return [
        schemas.RepeatSuggestion(
            neighbor=neighbor,
            role=pair.get_own_trip(viewer.id).role,
            dest_area=pair.get_own_trip(viewer.id).dest_area,
            meet_day_offset=request.meet_minute // MINUTES_PER_DAY,
            terms=schemas.RideRequestTerms(
                **vars(Stops.model_validate(request)),
                from_trip_id=pair.get_own_trip(viewer.id).id,
                to_trip_id=pair.get_neighbor_trip(viewer.id).id,
                meet_time=convert_to_wall_time(request.meet_minute),
                ride_dates=ride_dates,
            ),
        )
        for request, pair, ride_dates in suggestions
        if (neighbor := neighbors.get(request.get_neighbor_id(viewer.id)))
    ]


def _load_booked_rides(
    session: Session, requests: Sequence[RideRequest]
) -> dict[UUID, list[schemas.BookedRide]]:
    request_ids = [request.id for request in requests]
    rows = session.execute(_BOOKED_RIDES_QUERY, {"request_ids": request_ids}).all()
    rides: dict[UUID, list[schemas.BookedRide]] = defaultdict(list)
    for request_id, ride_id, ride_date, state in rows:
        rides[request_id].append(schemas.BookedRide(id=ride_id, ride_date=ride_date, state=state))
    return rides
