from collections.abc import Sequence

from sqlalchemy.orm import Session

from esquina.core.errors import ApiError
from esquina.core.geometry import PUBLIC_DECIMALS, Point, calculate_distance_miles, round_point
from esquina.matching import schemas
from esquina.matching.availability import AvailabilityCalendar
from esquina.matching.errors import MATCH_NOT_FOUND
from esquina.matching.pairs import TripPair, build_trip_pair
from esquina.matching.service import Match
from esquina.matching.suggestions import MatchSuggestion
from esquina.ride_requests.queries import find_pending_request
from esquina.rides.public_users import load_public_users
from esquina.trips.presenters import present_public_trip, present_schedule
from esquina.trips.schedule import convert_to_wall_time
from esquina.trips.service import load_trips
from esquina.users.models import User


def present_matches(
    session: Session, viewer: User, matches: Sequence[Match]
) -> list[schemas.Match]:
    trips = load_trips(
        session, (trip_id for match in matches for trip_id in (match.trip_id, match.my_trip_id))
    )
    # A trip that was edited or deleted since the match query has no pair.
    pairs = [
        pair
        for match in matches
        if (pair := build_trip_pair(trips.get(match.my_trip_id), trips.get(match.trip_id)))
    ]
    return _present_pairs(session, viewer, pairs, AvailabilityCalendar(session, pairs))


def present_match_detail(session: Session, viewer: User, pair: TripPair) -> schemas.MatchDetail:
    calendar = AvailabilityCalendar(session, [pair])
    matches = _present_pairs(session, viewer, [pair], calendar)
    if not matches:
        raise ApiError(MATCH_NOT_FOUND)
    request = find_pending_request(session, pair.driver_trip.id, pair.rider_trip.id)
    return schemas.MatchDetail(
        **vars(matches[0]),
        shared_window_start=convert_to_wall_time(pair.overlap.start_minute),
        shared_window_end=convert_to_wall_time(pair.overlap.end_minute),
        driver_window_start=pair.driver_trip.window_start,
        date_options=calendar.list_date_options(pair),
        pending_request=(
            schemas.PendingRequest(id=request.id, is_incoming=request.to_user_id == viewer.id)
            if request
            else None
        ),
    )


def present_suggestion(suggestion: MatchSuggestion) -> schemas.MatchSuggestion:
    return schemas.MatchSuggestion(
        my_trip_id=suggestion.criteria.trip_id,
        kind=suggestion.kind,
        shift_minutes=suggestion.shift_minutes,
        neighbor_count=suggestion.neighbor_count,
        role=suggestion.criteria.role,
        schedule=present_schedule(suggestion.criteria.schedule),
    )


def _present_pairs(
    session: Session, viewer: User, pairs: Sequence[TripPair], calendar: AvailabilityCalendar
) -> list[schemas.Match]:
    neighbors = load_public_users(
        session, viewer.id, (pair.get_neighbor_trip(viewer.id).owner_id for pair in pairs)
    )
    matches = []
    for pair in pairs:
        own_trip, other_trip = pair.get_own_trip(viewer.id), pair.get_neighbor_trip(viewer.id)
        if other_trip.owner_id not in neighbors:
            continue
        matches.append(
            schemas.Match(
                my_trip_id=own_trip.id,
                trip=present_public_trip(other_trip),
                neighbor=neighbors[other_trip.owner_id],
                origin_distance=_get_distance_band(own_trip.origin, other_trip.origin),
                dest_distance=_get_distance_band(own_trip.destination, other_trip.destination),
                seats_free=calendar.count_next_free_seats(pair),
                max_share=pair.calculate_max_share(),
            )
        )
    return matches


def _get_distance_band(own_point: Point, other_point: Point) -> schemas.DistanceBand:
    if calculate_distance_miles(own_point, round_point(other_point, PUBLIC_DECIMALS)) < 1:
        return schemas.DistanceBand.UNDER_ONE_MILE
    return schemas.DistanceBand.ONE_TO_TWO_MILES
