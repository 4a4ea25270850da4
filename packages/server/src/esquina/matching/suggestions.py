"""Small changes to a trip that would give it new matches."""

from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy.orm import Session

from esquina.matching.candidates import Candidate, MatchCriteria, build_criteria, find_candidates
from esquina.matching.overlap import find_overlap
from esquina.matching.schemas import MatchSuggestionKind
from esquina.matching.service import select_matches
from esquina.rides.queries import list_committed_rides
from esquina.trips.models import Role, Trip
from esquina.trips.schedule import shift_window

_MAX_SHIFT_MINUTES = 30
# The shifts to try in each direction, smallest first.
_SHIFT_MINUTES_BY_DIRECTION = ((-15, -_MAX_SHIFT_MINUTES), (15, _MAX_SHIFT_MINUTES))


class MatchSuggestion(NamedTuple):
    kind: MatchSuggestionKind
    shift_minutes: int
    neighbor_count: int
    criteria: MatchCriteria


def find_match_suggestions(session: Session, trip: Trip) -> list[MatchSuggestion]:
    """Return the smallest useful shift in each direction and, for a driver, riding instead."""
    criteria = build_criteria(trip)
    candidates = _find_candidates_of_any_shift(session, criteria)
    current_count = _count_neighbors(criteria, candidates)
    suggestions = []
    for shifts in _SHIFT_MINUTES_BY_DIRECTION:
        for minutes in shifts:
            shifted = criteria._replace(schedule=shift_window(trip.schedule, minutes))
            if (count := _count_neighbors(shifted, candidates)) > current_count:
                suggestions.append(
                    MatchSuggestion(MatchSuggestionKind.SHIFT_WINDOW, minutes, count, shifted)
                )
                break
    as_rider = criteria._replace(role=Role.RIDER)
    can_become_rider = trip.role is Role.DRIVER and not list_committed_rides(session, [trip.id])
    drivers = find_candidates(session, as_rider) if can_become_rider else []
    if count := _count_neighbors(as_rider, drivers):
        suggestions.append(MatchSuggestion(MatchSuggestionKind.RIDE_INSTEAD, 0, count, as_rider))
    return suggestions


def _find_candidates_of_any_shift(session: Session, criteria: MatchCriteria) -> list[Candidate]:
    """Run one query, with a window that spans those of all the shifts."""
    earliest = shift_window(criteria.schedule, -_MAX_SHIFT_MINUTES)
    widened = earliest._replace(end_minute=earliest.end_minute + 2 * _MAX_SHIFT_MINUTES)
    return find_candidates(session, criteria._replace(schedule=widened))


def _count_neighbors(criteria: MatchCriteria, candidates: Iterable[Candidate]) -> int:
    overlapping = (item for item in candidates if find_overlap(criteria.schedule, item.schedule))
    return len({match.owner_id for match in select_matches(criteria, overlapping)})
