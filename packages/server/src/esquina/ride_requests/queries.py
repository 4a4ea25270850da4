"""Reads ride requests."""

from collections import Counter
from collections.abc import Collection, Sequence
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, and_, bindparam, or_, select, tuple_
from sqlalchemy.orm import Session

from esquina.core.errors import ApiError
from esquina.core.pagination import decode_cursor, split_page
from esquina.core.statements import NOW, IdCollection, IdExpression, inline_constant
from esquina.matching.pairs import TripPair, build_trip_pair
from esquina.ride_requests.errors import REQUEST_NOT_FOUND
from esquina.ride_requests.models import RequestStatus, RideRequest
from esquina.ride_requests.schemas import RequestDirection, RideRequestQuery
from esquina.trips.service import load_trips
from esquina.users.locks import lock_users
from esquina.users.models import User

_SORT_KEY_ADAPTER = TypeAdapter(tuple[bool, AwareDatetime, UUID])


def build_pending_filter() -> ColumnElement[bool]:
    has_pending_status = RideRequest.status == inline_constant(RequestStatus.PENDING)
    return and_(has_pending_status, RideRequest.expires_at > NOW)


def build_participant_filter(user_id: IdExpression) -> ColumnElement[bool]:
    return or_(RideRequest.from_user_id == user_id, RideRequest.to_user_id == user_id)


def build_trip_filter(trip_ids: IdCollection) -> ColumnElement[bool]:
    return or_(RideRequest.from_trip_id.in_(trip_ids), RideRequest.to_trip_id.in_(trip_ids))


def build_pair_filter(trip_ids: IdCollection) -> ColumnElement[bool]:
    return and_(RideRequest.from_trip_id.in_(trip_ids), RideRequest.to_trip_id.in_(trip_ids))


_PENDING_PAIR_REQUEST_QUERY = select(RideRequest).where(
    build_pending_filter(), build_pair_filter(bindparam("trip_ids"))
)
_REPLACED_REQUEST_QUERY = select(RideRequest).where(
    RideRequest.replaced_by_id == bindparam("request_id")
)
_PENDING_TRIP_IDS_QUERY = select(RideRequest.from_trip_id, RideRequest.to_trip_id).where(
    build_pending_filter(), build_trip_filter(bindparam("trip_ids"))
)


def get_request(session: Session, user: User, request_id: UUID) -> RideRequest:
    request = session.get(RideRequest, request_id)
    if request is None or user.id not in request.user_ids:
        raise ApiError(REQUEST_NOT_FOUND)
    return request


def lock_request(session: Session, user: User, request_id: UUID) -> RideRequest:
    """Like `get_request`, with both users and the request locked."""
    request = get_request(session, user, request_id)
    lock_users(session, *request.user_ids)
    session.refresh(request, with_for_update={"key_share": True})
    return request


def lock_pending_requests(
    session: Session, *conditions: ColumnElement[bool]
) -> Sequence[RideRequest]:
    return session.scalars(
        select(RideRequest)
        .where(build_pending_filter(), *conditions)
        .order_by(RideRequest.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()


def find_pending_request(session: Session, *trip_ids: UUID) -> RideRequest | None:
    """Return the pending request between two trips, in either direction."""
    return session.scalar(_PENDING_PAIR_REQUEST_QUERY, {"trip_ids": trip_ids})


def find_replaced_request(session: Session, replacement: RideRequest) -> RideRequest | None:
    return session.scalar(_REPLACED_REQUEST_QUERY, {"request_id": replacement.id})


def count_pending_requests_by_trip(
    session: Session, trip_ids: Collection[UUID]
) -> Counter[UUID | None]:
    rows = session.execute(_PENDING_TRIP_IDS_QUERY, {"trip_ids": list(trip_ids)})
    return Counter(trip_id for row in rows for trip_id in row)


def load_trip_pairs(session: Session, requests: Collection[RideRequest]) -> dict[UUID, TripPair]:
    """Return the trip pair by request ID, for the `requests` whose trips still form one."""
    trips = load_trips(session, (trip_id for request in requests for trip_id in request.trip_ids))
    return {
        request.id: pair
        for request in requests
        if (pair := build_trip_pair(trips.get(request.from_trip_id), trips.get(request.to_trip_id)))
    }


def list_requests(
    session: Session, user: User, query: RideRequestQuery
) -> tuple[Sequence[RideRequest], str | None]:
    """Return one page, pending requests first and then newest first, and the next cursor."""
    direction_filters = {
        RequestDirection.INCOMING: RideRequest.to_user_id == user.id,
        RequestDirection.OUTGOING: RideRequest.from_user_id == user.id,
        None: build_participant_filter(user.id),
    }
    is_pending = build_pending_filter()
    statement = (
        select(RideRequest, is_pending)
        .where(direction_filters[query.direction])
        .order_by(is_pending.desc(), RideRequest.created_at.desc(), RideRequest.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        sort_key = tuple_(is_pending, RideRequest.created_at, RideRequest.id)
        statement = statement.where(sort_key < decode_cursor(query.cursor, _SORT_KEY_ADAPTER))
    rows, next_cursor = split_page(
        session.execute(statement).all(),
        query.limit,
        lambda row: (row[1], row[0].created_at, row[0].id),
    )
    return [request for request, _ in rows], next_cursor
