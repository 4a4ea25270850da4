"""Checks the seats and the money after each step of random sequences of writes."""

from collections import Counter, defaultdict
from decimal import Decimal
from fractions import Fraction
from math import floor

from hypothesis import HealthCheck, settings
from hypothesis.stateful import invariant, run_state_machine_as_test
from sqlalchemy import select

from esquina.rides.models import DriverLocation, Ride, TripOccurrence
from esquina.trips.models import Trip
from tests.guards.carpool_machine import CarpoolMachine

SETTINGS = settings(
    max_examples=20,
    stateful_step_count=25,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)


class CheckedCarpoolMachine(CarpoolMachine):
    def __init__(self, runtime, create_user):
        super().__init__(runtime, create_user)
        self.shares_at_departure = {}

    @invariant()
    def check_seats_and_money(self):
        with self.runtime.begin_transaction() as session:
            rides = session.scalars(select(Ride)).all()
            trips = {trip.id: trip for trip in session.scalars(select(Trip))}
            occurrences = session.scalars(select(TripOccurrence)).all()
            located_ride_ids = set(session.scalars(select(DriverLocation.ride_id)))
        seated_rides = [ride for ride in rides if ride.state != "cancelled"]
        rides_by_occurrence = defaultdict(list)
        for ride in seated_rides:
            rides_by_occurrence[ride.driver_trip_id, ride.ride_date].append(ride)

        for occurrence in occurrences:
            occurrence_rides = rides_by_occurrence[occurrence.trip_id, occurrence.ride_date]
            check_occurrence(trips[occurrence.trip_id], occurrence, occurrence_rides)
        for ride in rides:
            check_amounts(ride)
            if ride.state == "scheduled":
                assert not any(trips[trip_id].deleted_at for trip_id in ride.trip_ids)
            if ride.state in ("live", "ended"):
                expected_share = self.shares_at_departure.setdefault(ride.id, ride.share_each)
                assert ride.share_each == expected_share
        rider_dates = {(ride.rider_trip_id, ride.ride_date) for ride in seated_rides}
        assert len(rider_dates) == len(seated_rides)
        check_live_rides([ride for ride in rides if ride.state == "live"], located_ride_ids)
        check_balances(self.users[0], rides)


def check_occurrence(trip, occurrence, rides):
    assert occurrence.seats_booked == len(rides) <= occurrence.seats_total
    assert len({ride.cost_total for ride in rides}) <= 1
    if rides:
        driver_share = rides[0].cost_total - sum(ride.share_each for ride in rides)
        assert driver_share >= max(ride.share_each for ride in rides)
    if all(ride.state == "scheduled" for ride in rides):
        assert len(rides) <= trip.seats_total
        assert all(ride.rider_count == len(rides) for ride in rides)


def check_amounts(ride):
    """Recompute the amounts in whole cents, without the server's function."""
    cost_per_mile = Fraction(ride.fuel_price_per_gal) / Fraction(ride.mpg) + Fraction(1, 10)
    total_cents = floor(100 * Fraction(ride.distance_miles) * cost_per_mile + Fraction(1, 2))
    share_cents = 0 if ride.state == "cancelled" else total_cents // (ride.rider_count + 1)
    assert (100 * ride.cost_total, 100 * ride.share_each) == (total_cents, share_cents)
    assert ride.state == "ended" or ride.settled_at is None


def check_live_rides(live_rides, located_ride_ids):
    occurrences = {(ride.driver_id, ride.driver_trip_id, ride.ride_date) for ride in live_rides}
    assert set(Counter(driver_id for driver_id, _, _ in occurrences).values()) <= {1}
    assert located_ride_ids <= {ride.id for ride in live_rides}


def check_balances(driver, rides):
    expected_amount = sum(
        ride.share_each
        for ride in rides
        if str(ride.driver_id) == driver.id and ride.state == "ended" and not ride.settled_at
    )
    balances = driver.list_items("/balances")
    assert sum(Decimal(balance["amount"]) for balance in balances) == expected_amount


def test_any_sequence_of_writes_keeps_the_seat_and_money_invariants(runtime, create_user):
    run_state_machine_as_test(
        lambda: CheckedCarpoolMachine(runtime, create_user), settings=SETTINGS
    )
