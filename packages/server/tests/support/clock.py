from datetime import UTC, datetime, timedelta

from esquina.core.clock import SERVICE_TIME_ZONE


def parse_local_time(local_time):
    """Convert a Los Angeles wall time, such as `2027-01-11 07:00`, to UTC."""
    return datetime.fromisoformat(local_time).replace(tzinfo=SERVICE_TIME_ZONE).astimezone(UTC)


class Clock:
    """Moves the process's clock, which keeps ticking from each new time."""

    def __init__(self, traveller):
        self._traveller = traveller

    def move_to(self, local_time):
        self._traveller.move_to(parse_local_time(local_time))

    def advance(self, **duration):
        self._traveller.shift(timedelta(**duration))
