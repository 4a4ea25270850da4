"""When a trip runs. Minutes count Los Angeles wall time from midnight of the window's first day."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple

from esquina.core.clock import SERVICE_TIME_ZONE, get_local_date

MINUTES_PER_DAY = 24 * 60
DAYS_PER_WEEK = 7
MIN_WINDOW_MINUTES = 15
MAX_WINDOW_MINUTES = 120
WEEKLY_BOOKING_HORIZON = timedelta(days=28)
SINGLE_DATE_HORIZON = timedelta(days=90)


class Schedule(NamedTuple):
    start_minute: int
    end_minute: int
    """Exceeds `MINUTES_PER_DAY` when the window crosses midnight."""
    day_mask: int
    """Bit 0 is Sunday. For a single date, only the bit of its weekday is set."""
    single_date: date | None

    @property
    def weekly_day_indexes(self) -> list[int] | None:
        return None if self.single_date else list_day_indexes(self.day_mask)


def convert_to_minute(wall_time: time, earliest_minute: int = 0) -> int:
    """Return the first minute from `earliest_minute` on at which a clock shows `wall_time`."""
    minute_of_day = wall_time.hour * 60 + wall_time.minute
    return earliest_minute + (minute_of_day - earliest_minute) % MINUTES_PER_DAY


def convert_to_wall_time(minute: int) -> time:
    return time(*divmod(minute % MINUTES_PER_DAY, 60))


def convert_to_instant(day: date, minute: int) -> datetime:
    midnight = datetime.combine(day, time.min, SERVICE_TIME_ZONE)
    return (midnight + timedelta(minutes=minute)).astimezone(UTC)


def convert_to_calendar_date(day: date, minute: int) -> date:
    return day + timedelta(days=minute // MINUTES_PER_DAY)


def get_day_index(day: date) -> int:
    return day.isoweekday() % DAYS_PER_WEEK


def build_day_mask(day_indexes: Iterable[int]) -> int:
    return sum({1 << (day_index % DAYS_PER_WEEK) for day_index in day_indexes})


def list_day_indexes(day_mask: int) -> list[int]:
    return [day_index for day_index in range(DAYS_PER_WEEK) if day_mask & (1 << day_index)]


def build_schedule(window_start: time, window_end: time, days: Iterable[int] | date) -> Schedule:
    """`days` is the day indexes of a weekly trip, or the date of a one-off trip."""
    start_minute = convert_to_minute(window_start)
    end_minute = convert_to_minute(window_end, start_minute)
    if isinstance(days, date):
        return Schedule(start_minute, end_minute, build_day_mask([get_day_index(days)]), days)
    return Schedule(start_minute, end_minute, build_day_mask(days), None)


def shift_days(schedule: Schedule, day_count: int) -> Schedule:
    day_indexes = (day_index + day_count for day_index in list_day_indexes(schedule.day_mask))
    return schedule._replace(
        day_mask=build_day_mask(day_indexes),
        single_date=schedule.single_date and schedule.single_date + timedelta(days=day_count),
    )


def shift_window(schedule: Schedule, minutes: int) -> Schedule:
    """Move the window by `minutes`. If its start crosses midnight, the days move with it."""
    day_count, start_minute = divmod(schedule.start_minute + minutes, MINUTES_PER_DAY)
    end_minute = start_minute + schedule.end_minute - schedule.start_minute
    return shift_days(schedule, day_count)._replace(
        start_minute=start_minute, end_minute=end_minute
    )


def is_scheduled_on(schedule: Schedule, day: date) -> bool:
    if schedule.single_date:
        return day == schedule.single_date
    return bool(schedule.day_mask & (1 << get_day_index(day)))


def has_schedule_ended(schedule: Schedule, now: datetime) -> bool:
    if schedule.single_date is None:
        return False
    # A start in the hour that daylight saving time skips can be a later instant than the end.
    minutes = schedule.start_minute, schedule.end_minute
    return all(convert_to_instant(schedule.single_date, minute) <= now for minute in minutes)


def get_first_open_date(start_minute: int, now: datetime) -> date:
    """Return the first date on which a window from `start_minute` has not started yet."""
    today = get_local_date(now)
    return today if convert_to_instant(today, start_minute) > now else today + timedelta(days=1)


def list_bookable_dates(schedule: Schedule, now: datetime) -> list[date]:
    first_date = get_first_open_date(schedule.start_minute, now)
    if schedule.single_date:
        return [schedule.single_date] if schedule.single_date >= first_date else []
    day_count = (get_local_date(now) + WEEKLY_BOOKING_HORIZON - first_date).days + 1
    days = (first_date + timedelta(days=offset) for offset in range(day_count))
    return [day for day in days if is_scheduled_on(schedule, day)]
