from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from esquina.core.pagination import Page, PageQuery
from esquina.core.schemas import NORMALIZE_TEXT, Money, Schema, WallTime
from esquina.ride_requests.models import RequestStatus
from esquina.rides.models import RideState
from esquina.rides.public_users import PublicUser
from esquina.rides.schemas import Stops
from esquina.trips.models import Role

RideDates = Annotated[
    list[Annotated[date, Field(le=date(2999, 12, 31))]],
    Field(min_length=1, max_length=31),
    AfterValidator(lambda ride_dates: sorted(set(ride_dates))),
]


class RequestDirection(StrEnum):
    INCOMING = auto()
    OUTGOING = auto()


class RideRequestQuery(PageQuery):
    direction: RequestDirection | None = None


class RideRequestTerms(Stops):
    from_trip_id: UUID
    to_trip_id: UUID
    meet_time: WallTime
    ride_dates: RideDates
    """Dates of the driver's trip."""


class RideRequestCreate(RideRequestTerms):
    id: UUID
    note: Annotated[str, StringConstraints(max_length=200), NORMALIZE_TEXT] = ""
    replaces_request_id: UUID | None = None
    """The driver's pending offer, or the sender's own pending request, that this one cancels."""


class RideRequestAcceptance(Schema):
    ride_dates: RideDates | None = None
    """By default, every date that has not expired."""


class BookedRide(Schema):
    id: UUID
    ride_date: date
    state: RideState


class RideRequest(Stops):
    id: UUID
    from_user_id: UUID | None
    to_user_id: UUID | None
    from_trip_id: UUID | None
    to_trip_id: UUID | None
    from_role: Role
    """`rider` asks for a seat; `driver` offers one."""
    direction: RequestDirection
    neighbor: PublicUser | None
    origin_area: str
    dest_area: str
    meet_time: WallTime
    meet_day_offset: int
    """1 when the meeting is after midnight, on the day after each of `rideDates`; otherwise 0."""
    note: str
    ride_dates: list[date]
    """While the request is pending, only the dates that have not expired."""
    full_dates: list[date]
    """The pending dates that cannot be accepted because no seat is left."""
    booked_dates: list[date]
    """The pending dates that cannot be accepted because either user has a ride at that time."""
    max_share: Money | None
    """Set while the request is pending."""
    status: RequestStatus
    replaced_by_id: UUID | None
    """The request that cancelled this one and took over its chat."""
    rides: list[BookedRide]
    """One for each accepted date, soonest first."""
    created_at: datetime


class RideRequestPage(Page[RideRequest]):
    pass


class RepeatSuggestion(Schema):
    """A pair's last booked week, moved on. Posting `terms` with a new `id` sends the request."""

    neighbor: PublicUser
    role: Role
    """The caller's role."""
    dest_area: str
    meet_day_offset: int
    terms: RideRequestTerms


class RepeatSuggestionPage(Page[RepeatSuggestion]):
    pass


class RequestEvent(Schema):
    """A request was created, or its dates changed."""

    type: Literal["request"] = "request"
    request_id: UUID


class ResponseEvent(Schema):
    """A request is no longer pending."""

    type: Literal["response"] = "response"
    request_id: UUID
    status: RequestStatus
