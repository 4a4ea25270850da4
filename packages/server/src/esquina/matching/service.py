"""Finds a trip's matches: the candidates that share a date on which the driver has a seat."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.pagination import PageQuery, decode_cursor, split_page
from esquina.matching.candidates import Candidate, MatchCriteria, build_criteria, find_candidates
from esquina.matching.overlap import list_shared_dates
from esquina.trips.models import Role, Trip, TripStatus
from esquina.trips.schedule import build_schedule, is_scheduled_on
from esquina.trips.service import get_own_trip, list_own_trips
from esquina.users.models import User

_SORT_KEY_ADAPTER = TypeAdapter(tuple[float, UUID, UUID])


class Match(NamedTuple):
    """Sorts nearest first."""

    public_distance_miles: float
    trip_id: UUID
    my_trip_id: UUID
    owner_id: UUID

    @property
    def sort_key(self) -> tuple[float, UUID, UUID]:
        return self.public_distance_miles, self.trip_id, self.my_trip_id


def find_matches(session: Session, criteria: MatchCriteria) -> list[Match]:
    return select_matches(criteria, find_candidates(session, criteria))


def select_matches(criteria: MatchCriteria, candidates: Iterable[Candidate]) -> list[Match]:
    now = get_now()
    return [
        Match(
            candidate.public_distance_miles, candidate.trip_id, criteria.trip_id, candidate.owner_id
        )
        for candidate in candidates
        if _has_seat_on_shared_date(criteria, candidate, now)
    ]


def list_open_trips(session: Session, user: User, trip_id: UUID | None) -> list[Trip]:
    """Return the user's open trips, or only `trip_id` if it is given and open."""
    trips = [get_own_trip(session, user, trip_id)] if trip_id else list_own_trips(session, user)
    return [trip for trip in trips if trip.status is TripStatus.OPEN]


def find_user_matches(
    session: Session, user: User, trip_id: UUID | None, trip_date: date | None
) -> list[Match]:
    """Return the matches of the user's open trips, or only of `trip_id`, or only on `trip_date`."""
    matches = []
    for trip in list_open_trips(session, user, trip_id):
        if trip_date is None:
            matches += find_matches(session, build_criteria(trip))
        elif is_scheduled_on(trip.schedule, trip_date):
            schedule = build_schedule(trip.window_start, trip.window_end, trip_date)
            matches += find_matches(session, build_criteria(trip)._replace(schedule=schedule))
    return matches


def paginate_matches(matches: list[Match], query: PageQuery) -> tuple[Sequence[Match], str | None]:
    if query.cursor:
        last_key = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        matches = [match for match in matches if match.sort_key > last_key]
    return split_page(sorted(matches), query.limit, lambda match: match.sort_key)


def _has_seat_on_shared_date(criteria: MatchCriteria, candidate: Candidate, now: datetime) -> bool:
    if not (candidate.full_dates or candidate.single_date or criteria.schedule.single_date):
        # Two weekly trips with a shared weekday always share a bookable date.
        return True
    if criteria.role is Role.DRIVER:
        shared_dates = list_shared_dates(criteria.schedule, candidate.schedule, now)
    else:
        shared_dates = list_shared_dates(candidate.schedule, criteria.schedule, now)
    return not set(shared_dates).issubset(candidate.full_dates or [])
