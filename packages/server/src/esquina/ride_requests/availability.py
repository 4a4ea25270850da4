"""Finds the dates of pending requests that an accept would refuse."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.matching.availability import AvailabilityCalendar
from esquina.matching.pairs import TripPair
from esquina.matching.schemas import DateAvailability
from esquina.ride_requests.models import RideRequest


@dataclass
class UnavailableDates:
    full: list[date] = field(default_factory=list)
    booked: list[date] = field(default_factory=list)


def find_unavailable_dates(
    session: Session, requests: Sequence[RideRequest], pending_pairs: Mapping[UUID, TripPair]
) -> defaultdict[UUID, UnavailableDates]:
    """Return the dates by request ID. A request that is not in `pending_pairs` has none."""
    dates_by_request_id: defaultdict[UUID, UnavailableDates] = defaultdict(UnavailableDates)
    calendar = AvailabilityCalendar(session, pending_pairs.values())
    for request in requests:
        if (pair := pending_pairs.get(request.id)) is None:
            continue
        for ride_date in request.list_unexpired_dates(get_now()):
            match calendar.get_availability(pair, ride_date, request.meet_minute):
                case DateAvailability.BOOKED:
                    dates_by_request_id[request.id].booked.append(ride_date)
                case DateAvailability.FULL:
                    dates_by_request_id[request.id].full.append(ride_date)
    return dates_by_request_id
