"""Proposes, for each pair that rides together, the same days and stops in the following week."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.statements import build_any_id_filter
from esquina.matching.availability import AvailabilityCalendar
from esquina.matching.pairs import TripPair
from esquina.matching.schemas import DateAvailability
from esquina.ride_requests import queries
from esquina.ride_requests.models import RideRequest
from esquina.rides.models import Ride, RideState
from esquina.rides.queries import build_participant_filter, build_ride_query
from esquina.trips.schedule import get_day_index, get_first_open_date
from esquina.users.models import User

REPEAT_LOOKBACK = timedelta(days=14)
_WEEK = timedelta(weeks=1)

_RECENT_RIDES_QUERY = build_ride_query(
    build_participant_filter(bindparam("user_ids")), Ride.meet_at >= bindparam("since")
)
_REQUESTS_QUERY = (
    select(RideRequest)
    .where(build_any_id_filter(RideRequest.id, "request_ids"))
    .order_by(RideRequest.meet_minute, RideRequest.id)
)
_PENDING_TRIP_IDS_QUERY = select(RideRequest.from_trip_id, RideRequest.to_trip_id).where(
    queries.build_pending_filter(), queries.build_participant_filter(bindparam("user_id"))
)


class RepeatSuggestion(NamedTuple):
    request: RideRequest
    """The request whose stops and meeting time are proposed again."""
    pair: TripPair
    ride_dates: list[date]


def find_repeat_suggestions(session: Session, user: User) -> list[RepeatSuggestion]:
    week_dates_by_request_id = _find_last_booked_weeks(session, user)
    if not week_dates_by_request_id:
        return []
    request_ids = list(week_dates_by_request_id)
    requests = session.scalars(_REQUESTS_QUERY, {"request_ids": request_ids}).all()
    pairs = queries.load_trip_pairs(session, requests)
    calendar = AvailabilityCalendar(session, pairs.values())
    pending_trip_ids = _list_pending_trip_ids(session, user)

    suggestions = []
    for request in requests:
        pair = pairs.get(request.id)
        is_pending = set(request.trip_ids) in pending_trip_ids
        if pair is None or is_pending or not pair.includes_minute(request.meet_minute):
            continue
        next_dates = _advance_week(week_dates_by_request_id[request.id], pair)
        ride_dates = [
            day
            for day in pair.list_shared_dates()
            if day in next_dates
            and calendar.get_availability(pair, day, request.meet_minute)
            is DateAvailability.AVAILABLE
        ]
        if ride_dates:
            suggestions.append(RepeatSuggestion(request, pair, ride_dates))
    return suggestions


def _find_last_booked_weeks(session: Session, user: User) -> dict[UUID, set[date]]:
    """Return each trip pair's agreed dates in its last week, by the ID of that week's request.

    A cancelled date counts as agreed, since one cancellation does not change the weekly days.
    """
    parameters = {"user_ids": [user.id], "since": get_now() - REPEAT_LOOKBACK}
    rides_by_pair: dict[object, list[Ride]] = defaultdict(list)
    for ride in session.scalars(_RECENT_RIDES_QUERY, parameters):
        rides_by_pair[ride.trip_ids].append(ride)

    weeks = {}
    for pair_rides in rides_by_pair.values():
        if kept_rides := [ride for ride in pair_rides if ride.state is not RideState.CANCELLED]:
            weeks[kept_rides[-1].request_id] = _select_last_week_dates(pair_rides)
    return weeks


def _select_last_week_dates(rides: Sequence[Ride]) -> set[date]:
    """Return the dates of the week that ends with the last of `rides`.

    The week starts on Sunday, unless consecutive rides or the last request run across that day.
    """
    last_ride = rides[-1]
    recent_rides = [ride for ride in rides if ride.ride_date > last_ride.ride_date - _WEEK]
    recent_dates = {ride.ride_date for ride in recent_rides}
    sunday = last_ride.ride_date - timedelta(days=get_day_index(last_ride.ride_date))
    if recent_dates.issuperset([sunday - timedelta(days=1), sunday]):
        return recent_dates
    return {
        ride.ride_date
        for ride in recent_rides
        if ride.ride_date >= sunday or ride.request_id == last_ride.request_id
    }


def _advance_week(week_dates: set[date], pair: TripPair) -> set[date]:
    """Move `week_dates` on by the fewest whole weeks, at least one, that leave a date ahead."""
    first_open_date = get_first_open_date(pair.driver_trip.start_minute, get_now())
    offset = _WEEK
    while max(week_dates) + offset < first_open_date:
        offset += _WEEK
    return {day + offset for day in week_dates}


def _list_pending_trip_ids(session: Session, user: User) -> list[set[UUID | None]]:
    return [set(row) for row in session.execute(_PENDING_TRIP_IDS_QUERY, {"user_id": user.id})]
