from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from limits import RateLimitItemPerHour

from esquina.auth.dependencies import CurrentCaller
from esquina.ride_requests import queries, schemas, service
from esquina.ride_requests.presenters import (
    present_repeat_suggestions,
    present_request,
    present_requests,
)
from esquina.ride_requests.repeats import find_repeat_suggestions
from esquina.use_cases.send_request import send_request

REQUEST_RATE_LIMIT = RateLimitItemPerHour(40, namespace="ride_requests")

router = APIRouter(prefix="/requests", tags=["requests"])

RequestId = Annotated[UUID, Path(alias="requestId")]


@router.get("")
def list_requests(
    query: Annotated[schemas.RideRequestQuery, Query()], caller: CurrentCaller
) -> schemas.RideRequestPage:
    """List the caller's requests: pending ones first, then newest first."""
    with caller.begin_transaction() as (session, user):
        requests, next_cursor = queries.list_requests(session, user, query)
        items = present_requests(session, user, requests)
        return schemas.RideRequestPage(items=items, next_cursor=next_cursor)


@router.post("", status_code=201)
def create_request(body: schemas.RideRequestCreate, caller: CurrentCaller) -> schemas.RideRequest:
    with caller.begin_transaction(REQUEST_RATE_LIMIT) as (session, user):
        return present_request(session, user, send_request(session, user, body))


@router.get("/repeat-suggestions")
def list_repeat_suggestions(caller: CurrentCaller) -> schemas.RepeatSuggestionPage:
    with caller.begin_transaction() as (session, user):
        items = present_repeat_suggestions(session, user, find_repeat_suggestions(session, user))
        return schemas.RepeatSuggestionPage(items=items)


@router.get("/{requestId}")
def get_request(request_id: RequestId, caller: CurrentCaller) -> schemas.RideRequest:
    with caller.begin_transaction() as (session, user):
        return present_request(session, user, queries.get_request(session, user, request_id))


@router.post("/{requestId}/accept")
def accept_request(
    request_id: RequestId, caller: CurrentCaller, body: schemas.RideRequestAcceptance | None = None
) -> schemas.RideRequest:
    with caller.begin_transaction() as (session, user):
        ride_dates = body.ride_dates if body else None
        request = service.accept_request(session, user, request_id, ride_dates)
        return present_request(session, user, request)


@router.post("/{requestId}/decline")
def decline_request(request_id: RequestId, caller: CurrentCaller) -> schemas.RideRequest:
    with caller.begin_transaction() as (session, user):
        return present_request(session, user, service.decline_request(session, user, request_id))


@router.post("/{requestId}/cancel")
def cancel_request(request_id: RequestId, caller: CurrentCaller) -> schemas.RideRequest:
    with caller.begin_transaction() as (session, user):
        return present_request(session, user, service.cancel_request(session, user, request_id))
