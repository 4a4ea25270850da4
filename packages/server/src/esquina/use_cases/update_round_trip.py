"""Edits one direction of a round trip, and applies the same changes to the other."""

from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.errors import ApiError
from esquina.trips import service
from esquina.trips.errors import LINKED_TRIP_LOCKED, TRIP_LOCKED
from esquina.trips.models import Role, Trip
from esquina.trips.round_trip_days import (
    apply_day_changes,
    copy_days,
    has_same_days,
    shift_to_outbound_days,
    shift_to_return_days,
)
from esquina.trips.schedule import Schedule, has_schedule_ended
from esquina.trips.schemas import TripUpdate
from esquina.trips.validation import parse_schedule
from esquina.use_cases.update_trip import update_trip
from esquina.users.locks import lock_users
from esquina.users.models import User


def update_round_trip(session: Session, owner: User, trip_id: UUID, body: TripUpdate) -> Trip:
    """The linked trip keeps its window, and every field that `body` does not change."""
    lock_users(session, owner.id)
    trip = service.get_own_trip(session, owner, trip_id)
    linked_trip = service.find_linked_trip(session, owner, trip)
    previous = _build_fields(trip, trip.schedule)
    update_trip(session, owner, trip_id, body)
    if linked_trip is None or has_schedule_ended(linked_trip.schedule, get_now()):
        return trip

    previous_schedule = parse_schedule(previous)
    if linked_trip.outbound_trip_id == trip.id:
        schedule = _derive_return_schedule(previous_schedule, trip.schedule, linked_trip.schedule)
    else:
        _realign_return_days(session, owner, trip, previous_schedule, linked_trip.schedule)
        schedule = _derive_outbound_schedule(previous_schedule, trip.schedule, linked_trip.schedule)
    fields = _build_fields(linked_trip, schedule)
    _copy_changed_fields(previous, trip, fields)
    try:
        update_trip(session, owner, linked_trip.id, fields)
    except ApiError as error:
        if error.error_type is TRIP_LOCKED:
            raise ApiError(LINKED_TRIP_LOCKED) from error
        raise
    return trip


def _realign_return_days(
    session: Session, owner: User, trip: Trip, previous: Schedule, outbound: Schedule
) -> None:
    """A new window alone can move the return `trip` to or from the day after `outbound`."""
    if has_same_days(previous, trip.schedule):
        schedule = shift_to_return_days(
            outbound, copy_days(shift_to_outbound_days(outbound, previous), trip.schedule)
        )
        if schedule != trip.schedule:
            update_trip(session, owner, trip.id, _build_fields(trip, schedule))


def _derive_return_schedule(previous: Schedule, outbound: Schedule, linked: Schedule) -> Schedule:
    aligned = apply_day_changes(previous, outbound, shift_to_outbound_days(previous, linked))
    return shift_to_return_days(outbound, aligned)


def _derive_outbound_schedule(previous: Schedule, current: Schedule, linked: Schedule) -> Schedule:
    return apply_day_changes(
        shift_to_outbound_days(linked, previous), shift_to_outbound_days(linked, current), linked
    )


def _copy_changed_fields(previous: TripUpdate, trip: Trip, fields: TripUpdate) -> None:
    """Copy to `fields` the role, seats and ends of `trip` that differ from `previous`."""
    if trip.role is not previous.role:
        fields.role, fields.seats_total = trip.role, trip.seats_total
    elif trip.seats_total != previous.seats_total and fields.role is Role.DRIVER:
        fields.seats_total = trip.seats_total
    if trip.origin != previous.origin:
        fields.dest_label = trip.origin_label
        fields.dest_lat, fields.dest_lng = trip.origin
    if trip.destination != previous.destination:
        fields.origin_label = trip.dest_label
        fields.origin_lat, fields.origin_lng = trip.destination


def _build_fields(trip: Trip, schedule: Schedule) -> TripUpdate:
    return TripUpdate(
        role=trip.role,
        origin_label=trip.origin_label,
        origin_lat=trip.origin_lat,
        origin_lng=trip.origin_lng,
        dest_label=trip.dest_label,
        dest_lat=trip.dest_lat,
        dest_lng=trip.dest_lng,
        window_start=trip.window_start,
        window_end=trip.window_end,
        days=schedule.weekly_day_indexes,
        date=schedule.single_date,
        seats_total=trip.seats_total,
    )
