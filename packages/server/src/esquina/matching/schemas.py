import datetime as dt
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from esquina.core.pagination import Page, PageQuery
from esquina.core.schemas import Money, Schema, WallTime
from esquina.rides.public_users import PublicUser
from esquina.trips.models import Role
from esquina.trips.schemas import PublicTrip, TripSchedule


class MatchQuery(PageQuery):
    trip_id: UUID | None = None
    """One of the caller's trips; by default, all that are open."""
    date: dt.date | None = Field(default=None, ge=dt.date(2000, 1, 1), le=dt.date(2999, 12, 31))
    """Only matches with a seat on this date of the caller's trip."""


class DistanceBand(StrEnum):
    UNDER_ONE_MILE = auto()
    ONE_TO_TWO_MILES = auto()


class DateAvailability(StrEnum):
    """`booked`: either user has a conflicting ride. `too_early`: beyond the booking horizon."""

    AVAILABLE = auto()
    FULL = auto()
    BOOKED = auto()
    TOO_EARLY = auto()


class DateOption(Schema):
    ride_date: dt.date
    availability: DateAvailability


class Match(Schema):
    my_trip_id: UUID
    trip: PublicTrip
    neighbor: PublicUser
    origin_distance: DistanceBand
    dest_distance: DistanceBand
    seats_free: int
    """The driver's free seats on the first shared date that has any."""
    max_share: Money
    """What a sole rider owes for one ride."""


class MatchPage(Page[Match]):
    total_count: int


class PendingRequest(Schema):
    id: UUID
    is_incoming: bool


class MatchDetail(Match):
    shared_window_start: WallTime
    shared_window_end: WallTime
    driver_window_start: WallTime
    """A meeting time earlier than this is on the day after `rideDate`."""
    date_options: list[DateOption]
    pending_request: PendingRequest | None


class MatchSuggestionKind(StrEnum):
    SHIFT_WINDOW = auto()
    RIDE_INSTEAD = auto()


class MatchSuggestion(Schema):
    """A change to the caller's trip, with the number of neighbors who would then match."""

    my_trip_id: UUID
    kind: MatchSuggestionKind
    shift_minutes: int
    """Negative is earlier."""
    neighbor_count: int
    role: Role
    schedule: TripSchedule


class MatchSuggestionPage(Page[MatchSuggestion]):
    pass


class MatchEvent(Schema):
    """The recipient has a new match. Unlike the notification, no toggle mutes it."""

    type: Literal["match"] = "match"
