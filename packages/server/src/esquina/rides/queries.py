"""Reads rides."""

from collections.abc import Collection, Sequence
from datetime import date, datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, Select, and_, bindparam, or_, select, tuple_
from sqlalchemy.orm import Session

from esquina.core.errors import ApiError
from esquina.core.pagination import decode_cursor, split_page
from esquina.core.statements import NOW, IdCollection, inline_constant
from esquina.rides.errors import RIDE_NOT_FOUND
from esquina.rides.models import ACTIVE_STATES, FINAL_STATES, SEAT_HOLDING_STATES, Ride, RideState
from esquina.rides.schemas import RideListScope, RideQuery
from esquina.users.locks import lock_users
from esquina.users.models import User

_SORT_KEY_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])


def build_participant_filter(user_ids: IdCollection) -> ColumnElement[bool]:
    return or_(Ride.driver_id.in_(user_ids), Ride.rider_id.in_(user_ids))


def build_trip_filter(trip_ids: IdCollection) -> ColumnElement[bool]:
    return or_(Ride.driver_trip_id.in_(trip_ids), Ride.rider_trip_id.in_(trip_ids))


def build_state_filter(*states: RideState) -> ColumnElement[bool]:
    return Ride.state.in_([inline_constant(state) for state in states])


def build_upcoming_filter() -> ColumnElement[bool]:
    return and_(build_state_filter(RideState.SCHEDULED), Ride.window_end_at > NOW)


def build_ride_query(*conditions: ColumnElement[bool]) -> Select[Ride]:
    """Select the current rows of the rides that meet `conditions`, soonest first."""
    query = select(Ride).where(*conditions).order_by(Ride.meet_at, Ride.id)
    return query.execution_options(populate_existing=True)


_OCCURRENCE_RIDES_QUERY = build_ride_query(
    Ride.driver_trip_id == bindparam("driver_trip_id"),
    Ride.ride_date == bindparam("ride_date"),
    build_state_filter(*SEAT_HOLDING_STATES),
)
_COMMITTED_RIDES_QUERY = build_ride_query(
    build_trip_filter(bindparam("trip_ids")),
    # The next condition implies this one, which lets the indexes skip the trips' history.
    build_state_filter(*ACTIVE_STATES),
    or_(build_upcoming_filter(), build_state_filter(RideState.LIVE)),
)
_RIDES_SINCE_QUERY = build_ride_query(
    build_participant_filter(bindparam("user_ids")),
    build_state_filter(*SEAT_HOLDING_STATES),
    Ride.meet_at >= bindparam("since"),
)


def find_rides(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Ride]:
    return session.scalars(build_ride_query(*conditions)).all()


def lock_rides(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Ride]:
    """Like `find_rides`, after locking the rides' users. Every write to a ride needs that lock."""
    rides = find_rides(session, *conditions)
    if not rides:
        return []
    lock_users(session, *(user_id for ride in rides for user_id in ride.user_ids))
    return find_rides(session, Ride.id.in_([ride.id for ride in rides]), *conditions)


def get_ride(session: Session, user: User, ride_id: UUID) -> Ride:
    ride = session.get(Ride, ride_id)
    if ride is None or user.id not in ride.user_ids:
        raise ApiError(RIDE_NOT_FOUND)
    return ride


def lock_own_rides(session: Session, user: User, ride_ids: Collection[UUID]) -> Sequence[Ride]:
    rides = lock_rides(session, Ride.id.in_(ride_ids), build_participant_filter([user.id]))
    if len(rides) != len(set(ride_ids)):
        raise ApiError(RIDE_NOT_FOUND)
    return rides


def list_rides(session: Session, user: User, query: RideQuery) -> tuple[Sequence[Ride], str | None]:
    """Return one page of the user's rides, and the cursor of the next."""
    is_upcoming_scope = query.scope is RideListScope.UPCOMING
    sort_columns = (Ride.meet_at, Ride.id)
    statement = (
        select(Ride)
        .where(
            build_participant_filter([user.id]),
            build_state_filter(*(ACTIVE_STATES if is_upcoming_scope else FINAL_STATES)),
        )
        .order_by(*(column if is_upcoming_scope else column.desc() for column in sort_columns))
        .limit(query.limit + 1)
    )
    if query.cursor:
        sort_key, last_key = tuple_(*sort_columns), decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        statement = statement.where(
            sort_key > last_key if is_upcoming_scope else sort_key < last_key
        )
    rides = session.scalars(statement).all()
    return split_page(rides, query.limit, lambda ride: (ride.meet_at, ride.id))


def list_occurrence_rides(
    session: Session, driver_trip_id: UUID | None, ride_date: date
) -> Sequence[Ride]:
    """Return the rides that hold a seat on one occurrence."""
    if driver_trip_id is None:
        return []
    parameters = {"driver_trip_id": driver_trip_id, "ride_date": ride_date}
    return session.scalars(_OCCURRENCE_RIDES_QUERY, parameters).all()


def list_committed_rides(session: Session, trip_ids: Collection[UUID]) -> Sequence[Ride]:
    """Return the upcoming and live rides of `trip_ids`."""
    return session.scalars(_COMMITTED_RIDES_QUERY, {"trip_ids": list(trip_ids)}).all()


def list_rides_since(session: Session, since: datetime, *user_ids: UUID) -> Sequence[Ride]:
    """Return the rides of `user_ids` that meet at or after `since` and are not cancelled."""
    return session.scalars(_RIDES_SINCE_QUERY, {"user_ids": user_ids, "since": since}).all()
