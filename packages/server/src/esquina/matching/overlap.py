"""The window and dates that a driver's and a rider's schedules share."""

from datetime import date, datetime, timedelta
from typing import NamedTuple

from esquina.trips.schedule import (
    MINUTES_PER_DAY,
    Schedule,
    get_first_open_date,
    is_scheduled_on,
    list_bookable_dates,
)

MIN_OVERLAP_MINUTES = 10

# A window near midnight can overlap one that belongs to the day before or after it.
DAY_OFFSETS = (0, -1, 1)


class Overlap(NamedTuple):
    """The shared window, in minutes from midnight of the driver's date."""

    start_minute: int
    end_minute: int
    rider_date_offset: timedelta
    """The rider's date less the driver's date."""


def find_overlap(driver: Schedule, rider: Schedule) -> Overlap | None:
    for day_offset in DAY_OFFSETS:
        start_minute = max(driver.start_minute, rider.start_minute + day_offset * MINUTES_PER_DAY)
        end_minute = min(driver.end_minute, rider.end_minute + day_offset * MINUTES_PER_DAY)
        if end_minute - start_minute >= MIN_OVERLAP_MINUTES:
            return Overlap(start_minute, end_minute, timedelta(days=day_offset))
    return None


def list_shared_dates(driver: Schedule, rider: Schedule, now: datetime) -> list[date]:
    """Return the driver's dates, not yet started, on which both schedules run."""
    overlap = find_overlap(driver, rider)
    if overlap is None:
        return []
    if rider.single_date:
        # A single date matches a weekly trip even beyond that trip's booking horizon.
        ride_date = rider.single_date - overlap.rider_date_offset
        is_open = ride_date >= get_first_open_date(driver.start_minute, now)
        return [ride_date] if is_open and is_scheduled_on(driver, ride_date) else []
    return [
        ride_date
        for ride_date in list_bookable_dates(driver, now)
        if is_scheduled_on(rider, ride_date + overlap.rider_date_offset)
    ]
