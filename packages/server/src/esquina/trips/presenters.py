from collections import Counter
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.geometry import PUBLIC_DECIMALS, encode_arc, round_point
from esquina.ride_requests.queries import count_pending_requests_by_trip
from esquina.rides.occurrences import OccurrenceMap, count_available_seats, load_occurrences
from esquina.rides.public_users import load_public_users
from esquina.rides.queries import list_committed_rides
from esquina.rides.timing import is_upcoming
from esquina.trips import schemas
from esquina.trips.cost import build_cost_basis, calculate_cost_split, estimate_road_miles
from esquina.trips.models import Role, Trip, TripStatus
from esquina.trips.schedule import (
    Schedule,
    convert_to_wall_time,
    get_first_open_date,
    has_schedule_ended,
    list_bookable_dates,
)
from esquina.users.models import User


def present_schedule(schedule: Schedule) -> schemas.TripSchedule:
    return schemas.TripSchedule(
        window_start=convert_to_wall_time(schedule.start_minute),
        window_end=convert_to_wall_time(schedule.end_minute),
        days=schedule.weekly_day_indexes,
        date=schedule.single_date,
    )


def present_public_trip(trip: Trip) -> schemas.PublicTrip:
    origin = round_point(trip.origin, PUBLIC_DECIMALS)
    destination = round_point(trip.destination, PUBLIC_DECIMALS)
    return schemas.PublicTrip(
        **vars(present_schedule(trip.schedule)),
        id=trip.id,
        role=trip.role,
        origin_area=trip.origin_area,
        origin_lat=origin.lat,
        origin_lng=origin.lng,
        dest_area=trip.dest_area,
        dest_lat=destination.lat,
        dest_lng=destination.lng,
        polyline=encode_arc(origin, destination),
        distance_miles=float(trip.distance_miles),
    )


def present_trip(session: Session, trip: Trip) -> schemas.Trip:
    return present_trips(session, [trip])[0]


def present_trips(session: Session, trips: Sequence[Trip]) -> list[schemas.Trip]:
    now = get_now()
    trip_ids = [trip.id for trip in trips]
    occurrences = load_occurrences(session, trip_ids)
    pending_request_counts = count_pending_requests_by_trip(session, trip_ids)
    rides = list_committed_rides(session, trip_ids)
    locked_trip_ids = {trip_id for ride in rides for trip_id in ride.trip_ids}
    upcoming_ride_counts = Counter(
        trip_id for ride in rides if is_upcoming(ride, now) for trip_id in ride.trip_ids
    )
    return [
        schemas.Trip(
            **vars(present_schedule(trip.schedule)),
            id=trip.id,
            owner_id=trip.owner_id,
            role=trip.role,
            origin_label=trip.origin_label,
            origin_area=trip.origin_area,
            origin_lat=trip.origin_lat,
            origin_lng=trip.origin_lng,
            dest_label=trip.dest_label,
            dest_area=trip.dest_area,
            dest_lat=trip.dest_lat,
            dest_lng=trip.dest_lng,
            polyline=encode_arc(trip.origin, trip.destination),
            seats_total=trip.seats_total,
            distance_miles=float(trip.distance_miles),
            status=_derive_status(trip, occurrences, now),
            outbound_trip_id=trip.outbound_trip_id,
            upcoming_ride_count=upcoming_ride_counts[trip.id],
            pending_request_count=pending_request_counts[trip.id],
            is_route_locked=trip.id in locked_trip_ids,
            created_at=trip.created_at,
        )
        for trip in trips
    ]


def present_estimate(route: schemas.RouteInput, driver: User) -> schemas.TripEstimate:
    distance_miles = estimate_road_miles(route.origin, route.destination)
    split = calculate_cost_split(build_cost_basis(distance_miles, driver), rider_count=0)
    return schemas.TripEstimate(distance_miles=float(distance_miles), cost_total=split.total)


def present_occurrences(session: Session, trip: Trip) -> schemas.TripOccurrencePage:
    if trip.role is Role.RIDER:
        return schemas.TripOccurrencePage(items=[])
    now = get_now()
    occurrences = load_occurrences(session, [trip.id])
    rides = list_committed_rides(session, [trip.id])
    bookable_dates = list_bookable_dates(trip.schedule, now)
    # An agreed ride keeps its date after that weekday is removed from the trip.
    first_date = get_first_open_date(trip.start_minute, now)
    booked_dates = {ride.ride_date for ride in rides if ride.ride_date >= first_date}
    riders = load_public_users(session, trip.owner_id, (ride.rider_id for ride in rides))
    items = []
    for ride_date in sorted(booked_dates.union(bookable_dates)):
        occurrence = occurrences.get((trip.id, ride_date))
        seat_count = count_available_seats(trip, ride_date, occurrences)
        items.append(
            schemas.TripOccurrence(
                ride_date=ride_date,
                seats_booked=occurrence.seats_booked if occurrence else 0,
                seats_available=seat_count if ride_date in bookable_dates else 0,
                is_cancelled=occurrence is not None and occurrence.is_cancelled,
                rider_names=[
                    riders[ride.rider_id].first_name
                    for ride in rides
                    if ride.ride_date == ride_date and ride.rider_id in riders
                ],
            )
        )
    return schemas.TripOccurrencePage(items=items)


def _derive_status(trip: Trip, occurrences: OccurrenceMap, now: datetime) -> TripStatus:
    if has_schedule_ended(trip.schedule, now):
        return TripStatus.ARCHIVED
    if trip.status is not TripStatus.OPEN or trip.role is Role.RIDER:
        return trip.status
    ride_dates = list_bookable_dates(trip.schedule, now)
    has_seat = any(count_available_seats(trip, day, occurrences) for day in ride_dates)
    return TripStatus.FULL if ride_dates and not has_seat else TripStatus.OPEN
