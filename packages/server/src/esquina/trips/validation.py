"""The rules that a posted or edited trip must meet."""

from datetime import timedelta

from esquina.core.clock import get_local_date, get_now
from esquina.core.errors import ApiError
from esquina.geocoding.service_area import validate_service_area
from esquina.trips import errors
from esquina.trips.models import Role
from esquina.trips.schedule import (
    MAX_WINDOW_MINUTES,
    MIN_WINDOW_MINUTES,
    SINGLE_DATE_HORIZON,
    Schedule,
    build_schedule,
    has_schedule_ended,
)
from esquina.trips.schemas import TripSchedule, TripUpdate


def parse_schedule(body: TripSchedule) -> Schedule:
    return build_schedule(body.window_start, body.window_end, body.date or body.days or [])


def validate_trip(body: TripUpdate) -> None:
    validate_service_area(body.origin, "originLabel")
    validate_service_area(body.destination, "destLabel")
    if body.origin == body.destination:
        raise ApiError(errors.TRIP_TOO_SHORT, "destLabel")
    if bool(body.days) == bool(body.date):
        raise ApiError(errors.DAYS_REQUIRED, "days")
    if body.role is Role.DRIVER and body.seats_total is None:
        raise ApiError(errors.SEATS_REQUIRED, "seatsTotal")
    schedule = parse_schedule(body)
    validate_window(schedule, "windowEnd")
    _validate_single_date(schedule)


def validate_window(schedule: Schedule, field: str) -> None:
    if not MIN_WINDOW_MINUTES <= schedule.end_minute - schedule.start_minute <= MAX_WINDOW_MINUTES:
        raise ApiError(errors.INVALID_WINDOW, field)


def _validate_single_date(schedule: Schedule) -> None:
    if schedule.single_date is None:
        return
    now = get_now()
    today = get_local_date(now)
    if schedule.single_date > today + SINGLE_DATE_HORIZON:
        raise ApiError(errors.DATE_TOO_FAR, "date", day_count=SINGLE_DATE_HORIZON.days)
    if schedule.single_date < today - timedelta(days=1) or has_schedule_ended(schedule, now):
        raise ApiError(errors.DATE_IN_PAST, "date")
