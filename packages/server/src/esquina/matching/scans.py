"""Processes the `MatchScan` queue, notifying the owners of each new trip pair once."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from esquina.core.clock import get_local_date, get_now
from esquina.core.outbox import publish_event
from esquina.matching.candidates import build_criteria
from esquina.matching.models import NotifiedMatch
from esquina.matching.schemas import MatchEvent
from esquina.matching.service import Match, find_matches
from esquina.notifications.models import NotificationKind
from esquina.notifications.service import NotificationDraft, create_notifications
from esquina.rides.models import TripOccurrence
from esquina.trips.models import MatchScan, Role, Trip, TripStatus
from esquina.trips.schedule import WEEKLY_BOOKING_HORIZON
from esquina.trips.service import enqueue_match_scan

_SCAN_LOCK_KEY = func.hashtext("match_scans")
_SHARED_SCAN_LOCK_QUERY = select(func.pg_advisory_xact_lock_shared(_SCAN_LOCK_KEY))


def lock_scan_queue(session: Session) -> None:
    """Wait for the running scans, and block new ones until the transaction ends.

    A scan inserts rows that refer to many users, so it would deadlock with the deletion of one.
    """
    session.execute(select(func.pg_advisory_xact_lock(_SCAN_LOCK_KEY)))


def enqueue_full_trip_scans(session: Session) -> None:
    """Rescan the trips whose only free seat can be on a date that has just become bookable."""
    session.execute(_SHARED_SCAN_LOCK_QUERY)
    # Such a trip is full on the same weekday a week earlier.
    first_date = get_local_date(get_now()) + WEEKLY_BOOKING_HORIZON - timedelta(weeks=1)
    trip_ids = session.scalars(
        select(TripOccurrence.trip_id)
        .where(TripOccurrence.ride_date >= first_date, TripOccurrence.seats_available == 0)
        .distinct()
    )
    for trip_id in trip_ids.all():
        enqueue_match_scan(session, trip_id)


def process_next_scan(session: Session) -> bool:
    """Process the oldest scan that no other worker holds. Returns False if there is none."""
    session.execute(_SHARED_SCAN_LOCK_QUERY)
    scan = session.scalar(
        select(MatchScan).order_by(MatchScan.id).limit(1).with_for_update(skip_locked=True)
    )
    if scan is None:
        return False
    trip = session.get_one(Trip, scan.trip_id)
    session.delete(scan)
    if trip.status is TripStatus.OPEN:
        matches = _record_new_matches(session, trip, find_matches(session, build_criteria(trip)))
        drafts = [draft for match in matches for draft in _build_drafts(trip, match)]
        create_notifications(session, *drafts)
        publish_event(session, MatchEvent(), *{draft.user_id for draft in drafts})
    return True


def _record_new_matches(session: Session, trip: Trip, matches: Sequence[Match]) -> list[Match]:
    """Insert the pairs, and return the `matches` whose pair was not stored before."""
    if not matches:
        return []
    own_column, other_column = NotifiedMatch.driver_trip_id, NotifiedMatch.rider_trip_id
    if trip.role is Role.RIDER:
        own_column, other_column = other_column, own_column
    new_trip_ids = set(
        session.scalars(
            insert(NotifiedMatch).on_conflict_do_nothing().returning(other_column),
            [{own_column.key: trip.id, other_column.key: match.trip_id} for match in matches],
        )
    )
    return [match for match in matches if match.trip_id in new_trip_ids]


def _build_drafts(trip: Trip, match: Match) -> tuple[NotificationDraft, NotificationDraft]:
    return (
        NotificationDraft(
            user_id=trip.owner_id,
            kind=NotificationKind.MATCH_FOUND,
            neighbor_id=match.owner_id,
            trip_id=match.trip_id,
            my_trip_id=trip.id,
        ),
        NotificationDraft(
            user_id=match.owner_id,
            kind=NotificationKind.MATCH_FOUND,
            neighbor_id=trip.owner_id,
            trip_id=trip.id,
            my_trip_id=match.trip_id,
        ),
    )
