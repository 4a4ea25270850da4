"""A user's profile as other users see it, with the ride counts that this domain holds."""

from collections.abc import Iterable
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select, true, union_all
from sqlalchemy.orm import Session

from esquina.core.clock import get_local_date, get_now
from esquina.core.schemas import Schema
from esquina.core.statements import build_any_id_filter, inline_constant
from esquina.rides.models import Ride, RideState
from esquina.users.models import CarColor, User
from esquina.users.photo_urls import build_photo_url
from esquina.users.visibility import build_visible_user_filter

RECENT_ACTIVITY_PERIOD = timedelta(days=7)


class PublicUser(Schema):
    id: UUID
    first_name: str
    photo_url: str | None
    car_make: str | None
    car_model: str | None
    car_color: CarColor | None
    joined_month: date
    """The first day of the month in which the account was created."""
    completed_ride_count: int
    rides_together_count: int
    is_active_this_week: bool


_VIEWER_ID = bindparam("viewer_id", type_=Uuid())
_IS_ENDED = Ride.state == inline_constant(RideState.ENDED)
# Unlike an OR, each branch reads only an index.
_ENDED_RIDES = union_all(
    select(Ride.rider_id.label("neighbor_id"))
    .where(Ride.driver_id == User.id, _IS_ENDED)
    .correlate(User),
    select(Ride.driver_id).where(Ride.rider_id == User.id, _IS_ENDED).correlate(User),
).lateral()
_RIDE_COUNTS = select(
    func.count().label("completed_count"),
    func.count().filter(_ENDED_RIDES.c.neighbor_id == _VIEWER_ID).label("together_count"),
).lateral()
_PUBLIC_USER_QUERY = (
    select(User, _RIDE_COUNTS.c.completed_count, _RIDE_COUNTS.c.together_count)
    .join_from(User, _RIDE_COUNTS, true())
    .where(build_any_id_filter(User.id, "user_ids"), build_visible_user_filter(_VIEWER_ID))
)


def load_public_users(
    session: Session, viewer_id: UUID, user_ids: Iterable[UUID | None]
) -> dict[UUID | None, PublicUser]:
    """Return profiles by ID, without the users who are deleted, suspended or blocked."""
    unique_ids = list(set(user_ids))
    if not unique_ids:
        return {}
    active_since = get_local_date(get_now()) - RECENT_ACTIVITY_PERIOD
    parameters = {"viewer_id": viewer_id, "user_ids": unique_ids}
    return {
        user.id: PublicUser(
            id=user.id,
            first_name=user.first_name,
            photo_url=build_photo_url(user),
            car_make=user.car_make,
            car_model=user.car_model,
            car_color=user.car_color,
            joined_month=get_local_date(user.created_at).replace(day=1),
            completed_ride_count=completed_count,
            rides_together_count=together_count,
            is_active_this_week=(user.last_active_on or date.min) > active_since,
        )
        for user, completed_count, together_count in session.execute(_PUBLIC_USER_QUERY, parameters)
        if user.first_name
    }
