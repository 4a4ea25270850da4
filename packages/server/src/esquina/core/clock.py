"""The current time. SQL never calls `now()`, so that one clock decides every deadline."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

SERVICE_TIME_ZONE = ZoneInfo("America/Los_Angeles")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime) -> date:
    """Return the calendar date in Los Angeles at `instant`."""
    return instant.astimezone(SERVICE_TIME_ZONE).date()
