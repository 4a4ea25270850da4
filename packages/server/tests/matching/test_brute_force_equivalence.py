"""Compares both forms of the match rule with one that checks every pair of trips on every date."""

import random
from datetime import date, datetime, time, timedelta
from itertools import permutations
from math import acos, cos, radians, sin
from uuid import UUID, uuid4

import pytest

from esquina.core.geometry import EARTH_RADIUS_MILES, Point
from esquina.matching.candidates import build_criteria
from esquina.matching.pairs import build_trip_pair
from esquina.matching.service import find_matches
from esquina.rides.models import TripOccurrence
from esquina.trips.models import Role, Trip, TripStatus
from esquina.trips.route_grid import calculate_route_key
from esquina.trips.schedule import build_schedule

TRIP_COUNT = 200
TODAY = date(2027, 1, 10)
NOW = datetime.combine(TODAY, time(12))
DATES = [TODAY + timedelta(days=offset) for offset in range(-1, 46)]
# A window on the last single date can overlap one on the date after it.
SINGLE_DATES = DATES[:-1]
LAST_WEEKLY_DATE = TODAY + timedelta(days=28)


def generate_point(generator, center):
    return Point(*(round(value + generator.uniform(-0.022, 0.022), 3) for value in center))


def generate_trip(generator, owner_ids, origin_center, destination_center):
    origin = generate_point(generator, origin_center)
    destination = generate_point(generator, destination_center)
    start = NOW + timedelta(
        hours=generator.choice([0, 12]), minutes=generator.randrange(-90, 90, 5)
    )
    end = start + timedelta(minutes=generator.randrange(15, 121, 5))
    is_weekly = generator.random() < 0.7
    days = generator.sample(range(7), generator.randint(1, 4))
    role = generator.choice(list(Role))
    return Trip(
        id=UUID(int=generator.getrandbits(128)),
        owner_id=generator.choice(owner_ids),
        role=role,
        origin_label="Origin",
        origin_area="Origin",
        origin_lat=origin.lat,
        origin_lng=origin.lng,
        dest_label="Destination",
        dest_area="Destination",
        dest_lat=destination.lat,
        dest_lng=destination.lng,
        route_key=calculate_route_key(origin, destination),
        schedule=build_schedule(
            start.time(), end.time(), days if is_weekly else generator.choice(SINGLE_DATES)
        ),
        seats_total=1 if role is Role.DRIVER else None,
        distance_miles=10,
        status=TripStatus.OPEN if generator.random() < 0.9 else TripStatus.PAUSED,
    )


def generate_full_dates(generator, trips):
    full_ratios = {trip.id: generator.choice([0, 0, 0.8, 1]) for trip in trips if trip.seats_total}
    return {
        (trip_id, day)
        for trip_id, full_ratio in full_ratios.items()
        for day in DATES
        if generator.random() < full_ratio
    }


def is_within_two_miles(first, second):
    first_lat, second_lat = radians(first.lat), radians(second.lat)
    lng_cosine = cos(radians(first.lng - second.lng))
    cosine = sin(first_lat) * sin(second_lat) + cos(first_lat) * cos(second_lat) * lng_cosine
    return EARTH_RADIUS_MILES * acos(min(1, cosine)) <= 2


def list_windows(trip):
    weekly_dates = [day for day in DATES if trip.day_mask >> int(day.strftime("%w")) & 1]
    return [
        (
            datetime.combine(day, time.min) + timedelta(minutes=trip.start_minute),
            datetime.combine(day, time.min) + timedelta(minutes=trip.end_minute),
        )
        for day in ([trip.single_date] if trip.single_date else weekly_dates)
    ]


def is_match(driver, rider, full_dates):
    if not (
        (driver.role, rider.role) == (Role.DRIVER, Role.RIDER)
        and driver.owner_id != rider.owner_id
        and is_within_two_miles(driver.origin, rider.origin)
        and is_within_two_miles(driver.destination, rider.destination)
    ):
        return False
    has_single_date = driver.single_date or rider.single_date
    rider_windows = list_windows(rider)
    return any(
        min(driver_end, rider_end) - max(driver_start, rider_start) >= timedelta(minutes=10)
        for driver_start, driver_end in list_windows(driver)
        if driver_start > NOW
        and (has_single_date or driver_start.date() <= LAST_WEEKLY_DATE)
        and (driver.id, driver_start.date()) not in full_dates
        for rider_start, rider_end in rider_windows
    )


@pytest.mark.parametrize("seed", range(4))
def test_find_matches_equals_the_brute_force_matcher(runtime, create_user, seed):
    generator = random.Random(seed)
    owner_ids = [UUID(create_user().id) for _ in range(10)]
    centers = [(generator.uniform(33.3, 34.8), generator.uniform(-118.9, -117.7)) for _ in range(2)]
    trips = [generate_trip(generator, owner_ids, *centers) for _ in range(TRIP_COUNT)]
    full_dates = generate_full_dates(generator, trips)
    open_trips = [trip for trip in trips if trip.status is TripStatus.OPEN]
    expected_pairs = {
        (trip.id, other.id)
        for trip in open_trips
        for other in open_trips
        if is_match(trip, other, full_dates) or is_match(other, trip, full_dates)
    }

    with runtime.begin_transaction() as session:
        session.add_all(trips)
        session.flush()
        session.add_all(
            TripOccurrence(trip_id=trip_id, ride_date=day, seats_total=1, seats_booked=1)
            for trip_id, day in full_dates
        )
        session.flush()
        actual_pairs = [
            (trip.id, match.trip_id)
            for trip in open_trips
            for match in find_matches(session, build_criteria(trip))
        ]

    assert len(expected_pairs) > TRIP_COUNT
    assert sorted(actual_pairs) == sorted(expected_pairs)


def test_build_trip_pair_equals_the_brute_force_matcher(clock):
    generator = random.Random(0)
    centers = (34.12, -118.2), (34.03, -118.47)
    trips = [generate_trip(generator, [uuid4()], *centers) for _ in range(TRIP_COUNT)]
    trip_pairs = list(permutations((trip for trip in trips if trip.status is TripStatus.OPEN), 2))
    expected_pairs = {
        (driver, rider) for driver, rider in trip_pairs if is_match(driver, rider, set())
    }

    actual_pairs = {
        (pair.driver_trip, pair.rider_trip)
        for trip, other_trip in trip_pairs
        if (pair := build_trip_pair(trip, other_trip)) and pair.list_shared_dates()
    }

    assert len(expected_pairs) > TRIP_COUNT / 2
    assert actual_pairs == expected_pairs
