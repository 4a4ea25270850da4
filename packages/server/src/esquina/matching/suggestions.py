"""Small changes to a trip that would give it new matches."""

from typing import NamedTuple

from sqlalchemy.orm import Session

from esquina.matching.candidates import MatchCriteria, build_criteria
from esquina.matching.schemas import MatchSuggestionKind
from esquina.matching.service import find_matches
from esquina.rides.queries import list_committed_rides
from esquina.trips.models import Role, Trip, TripStatus
from esquina.trips.schedule import shift_window

# The shifts to try in each direction, smallest first.
_SHIFT_MINUTES_BY_DIRECTION = ((-15, -30), (15, 30))


class MatchSuggestion(NamedTuple):
    kind: MatchSuggestionKind
    shift_minutes: int
    neighbor_count: int
    criteria: MatchCriteria


def find_match_suggestions(session: Session, trip: Trip) -> list[MatchSuggestion]:
    """Return the smallest useful shift in each direction and, for a driver, riding instead."""
    if trip.status is not TripStatus.OPEN:
        return []
    criteria = build_criteria(trip)
    current_count = _count_neighbors(session, criteria)
    suggestions = []
    for shifts in _SHIFT_MINUTES_BY_DIRECTION:
        for minutes in shifts:
            shifted = criteria._replace(schedule=shift_window(trip.schedule, minutes))
            if (count := _count_neighbors(session, shifted)) > current_count:
                suggestions.append(
                    MatchSuggestion(MatchSuggestionKind.SHIFT_WINDOW, minutes, count, shifted)
                )
                break
    as_rider = criteria._replace(role=Role.RIDER)
    can_become_rider = trip.role is Role.DRIVER and not list_committed_rides(session, [trip.id])
    if can_become_rider and (count := _count_neighbors(session, as_rider)):
        suggestions.append(MatchSuggestion(MatchSuggestionKind.RIDE_INSTEAD, 0, count, as_rider))
    return suggestions


def _count_neighbors(session: Session, criteria: MatchCriteria) -> int:
    return len({match.owner_id for match in find_matches(session, criteria)})
