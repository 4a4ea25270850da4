"""Edits one direction of a round trip, and applies the same changes to the other."""

from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.errors import ApiError
from esquina.trips import service
from esquina.trips.errors import LINKED_TRIP_LOCKED, TRIP_LOCKED
from esquina.trips.models import Trip
from esquina.trips.schedule import (
    Schedule,
    calculate_return_day_offset,
    has_schedule_ended,
    list_day_indexes,
    shift_days,
)
from esquina.trips.schemas import TripUpdate
from esquina.use_cases.update_trip import update_trip
from esquina.users.locks import lock_users
from esquina.users.models import User


def update_round_trip(session: Session, owner: User, trip_id: UUID, body: TripUpdate) -> Trip:
    """The linked trip keeps its window, and every field that `body` does not change."""
    lock_users(session, owner.id)
    trip = service.get_own_trip(session, owner, trip_id)
    previous_fields = _get_fields(trip, trip.schedule)
    update_trip(session, owner, trip_id, body)
    linked_trip = service.find_linked_trip(session, owner, trip)
    if linked_trip is None or has_schedule_ended(linked_trip.schedule, get_now()):
        return trip

    fields = _build_linked_fields(previous_fields, trip, linked_trip)
    try:
        update_trip(session, owner, linked_trip.id, fields)
    except ApiError as error:
        if error.error_type is TRIP_LOCKED:
            raise ApiError(LINKED_TRIP_LOCKED) from error
        raise
    return trip


def _build_linked_fields(previous: TripUpdate, trip: Trip, linked_trip: Trip) -> TripUpdate:
    current = _get_fields(trip, trip.schedule)
    schedule = linked_trip.schedule
    if (current.days, current.date) != (previous.days, previous.date):
        shifted = shift_days(trip.schedule, _calculate_day_offset(trip, linked_trip))
        schedule = schedule._replace(day_mask=shifted.day_mask, single_date=shifted.single_date)

    fields = _get_fields(linked_trip, schedule)
    if (current.role, current.seats_total) != (previous.role, previous.seats_total):
        fields.role, fields.seats_total = current.role, current.seats_total
    if current.origin != previous.origin:
        fields.dest_label = current.origin_label
        fields.dest_lat, fields.dest_lng = current.origin
    if current.destination != previous.destination:
        fields.origin_label = current.dest_label
        fields.origin_lat, fields.origin_lng = current.destination
    return fields


def _calculate_day_offset(trip: Trip, linked_trip: Trip) -> int:
    if linked_trip.outbound_trip_id:
        return calculate_return_day_offset(trip.schedule, linked_trip.schedule)
    return -calculate_return_day_offset(linked_trip.schedule, trip.schedule)


def _get_fields(trip: Trip, schedule: Schedule) -> TripUpdate:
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
        days=None if schedule.single_date else list_day_indexes(schedule.day_mask),
        date=schedule.single_date,
        seats_total=trip.seats_total,
    )
