"""A ride's deadlines and travel time estimates."""

from datetime import datetime, timedelta
from math import ceil

from esquina.rides.models import Ride, RideState

STRAIGHT_LINE_SPEED_MPH = 18
EARLY_START_THRESHOLD = timedelta(hours=1)
LOCATION_SILENCE_TIMEOUT = timedelta(hours=3)
MAX_LIVE_DURATION = timedelta(hours=4)
CONFIRMATION_DELAY = timedelta(hours=3)
CONFIRMATION_TIMEOUT = timedelta(days=7)


def estimate_travel_minutes(straight_line_miles: float) -> int:
    return max(1, ceil(straight_line_miles / STRAIGHT_LINE_SPEED_MPH * 60))


def is_upcoming(ride: Ride, now: datetime) -> bool:
    return ride.state is RideState.SCHEDULED and ride.window_end_at > now


def needs_confirmation(ride: Ride, now: datetime) -> bool:
    """Return whether `ride` was never started, so that its users are asked if it took place."""
    return ride.state is RideState.SCHEDULED and now >= ride.window_end_at + CONFIRMATION_DELAY
