"""The dates on which a trip pair can be booked."""

from collections.abc import Collection
from datetime import date
from functools import cached_property

from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.matching.pairs import TripPair
from esquina.matching.schemas import DateAvailability, DateOption
from esquina.rides.booking import RidesByUserId, has_ride_conflict, load_current_rides
from esquina.rides.occurrences import count_available_seats, load_occurrences

_CHECK_INTERVAL_MINUTES = 15


class AvailabilityCalendar:
    """The seats and existing rides of several pairs, loaded with at most two queries."""

    def __init__(self, session: Session, pairs: Collection[TripPair]) -> None:
        self._session = session
        self._trips = [trip for pair in pairs for trip in (pair.driver_trip, pair.rider_trip)]
        self._occurrences = load_occurrences(session, {pair.driver_trip.id for pair in pairs})

    def get_availability(
        self, pair: TripPair, ride_date: date, *meet_minutes: int
    ) -> DateAvailability:
        """`ride_date` is booked if another ride conflicts at every one of `meet_minutes`."""
        bookings = (pair.build_booking(ride_date, minute) for minute in meet_minutes)
        if all(has_ride_conflict(booking, self._current_rides) for booking in bookings):
            return DateAvailability.BOOKED
        if not count_available_seats(pair.driver_trip, ride_date, self._occurrences):
            return DateAvailability.FULL
        if not pair.is_within_booking_horizon(ride_date, get_now()):
            return DateAvailability.TOO_EARLY
        return DateAvailability.AVAILABLE

    def list_date_options(self, pair: TripPair) -> list[DateOption]:
        """No meeting time is chosen yet, so each date is checked throughout the overlap."""
        start_minute, end_minute = pair.overlap.start_minute, pair.overlap.end_minute
        minutes = [*range(start_minute, end_minute, _CHECK_INTERVAL_MINUTES), end_minute]
        return [
            DateOption(ride_date=day, availability=self.get_availability(pair, day, *minutes))
            for day in pair.list_shared_dates()
        ]

    def count_next_free_seats(self, pair: TripPair) -> int:
        """Return the free seats on the first shared date that has any."""
        seat_counts = (
            count_available_seats(pair.driver_trip, ride_date, self._occurrences)
            for ride_date in pair.list_shared_dates()
        )
        return next(filter(None, seat_counts), 0)

    @cached_property
    def _current_rides(self) -> RidesByUserId:
        return load_current_rides(self._session, self._trips)
