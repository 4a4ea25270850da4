from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from limits import RateLimitItemPerHour, RateLimitItemPerMinute

from esquina.auth.dependencies import CurrentCaller
from esquina.rides import balances, locations, queries, schemas, service, settlement
from esquina.rides.presenters import present_ride_detail, present_rides
from esquina.rides.schemas import RideActionScope

LOCATION_RATE_LIMIT = RateLimitItemPerMinute(120, namespace="location_updates")
SETTLEMENT_RATE_LIMIT = RateLimitItemPerHour(120, namespace="settlements")

router = APIRouter(tags=["rides"])

RideId = Annotated[UUID, Path(alias="rideId")]


@router.get("/rides")
def list_rides(
    query: Annotated[schemas.RideQuery, Query()], caller: CurrentCaller
) -> schemas.RidePage:
    with caller.begin_transaction() as (session, user):
        rides, next_cursor = queries.list_rides(session, user, query)
        return schemas.RidePage(items=present_rides(session, user, rides), next_cursor=next_cursor)


@router.get("/rides/summary")
def get_ride_summary(caller: CurrentCaller) -> schemas.RideSummary:
    with caller.begin_transaction() as (session, user):
        return balances.summarize_rides(session, user)


@router.get("/rides/{rideId}")
def get_ride(ride_id: RideId, caller: CurrentCaller) -> schemas.RideDetail:
    with caller.begin_transaction() as (session, user):
        return present_ride_detail(session, user, queries.get_ride(session, user, ride_id))


@router.post("/rides/{rideId}/start")
def start_ride(ride_id: RideId, caller: CurrentCaller) -> schemas.RideDetail:
    """Start every ride of the occurrence."""
    with caller.begin_transaction() as (session, user):
        return present_ride_detail(session, user, service.start_ride(session, user, ride_id))


@router.post("/rides/{rideId}/end")
def end_ride(
    ride_id: RideId, caller: CurrentCaller, scope: RideActionScope = RideActionScope.RIDE
) -> schemas.RideDetail:
    with caller.begin_transaction() as (session, user):
        return present_ride_detail(session, user, service.end_ride(session, user, ride_id, scope))


@router.post("/rides/{rideId}/cancel")
def cancel_ride(
    ride_id: RideId, caller: CurrentCaller, scope: RideActionScope = RideActionScope.RIDE
) -> schemas.RideDetail:
    with caller.begin_transaction() as (session, user):
        ride = service.cancel_ride(session, user, ride_id, scope)
        return present_ride_detail(session, user, ride)


@router.post("/rides/{rideId}/confirm")
def confirm_ride_completion(
    ride_id: RideId, body: schemas.RideConfirmation, caller: CurrentCaller
) -> schemas.RideDetail:
    with caller.begin_transaction() as (session, user):
        ride = service.confirm_ride_completion(session, user, ride_id, body.did_ride)
        return present_ride_detail(session, user, ride)


@router.post("/rides/{rideId}/settle")
def settle_ride(ride_id: RideId, caller: CurrentCaller) -> schemas.RideDetail:
    with caller.begin_transaction(SETTLEMENT_RATE_LIMIT) as (session, user):
        [ride] = settlement.settle_rides(session, user, [ride_id])
        return present_ride_detail(session, user, ride)


@router.post("/rides/{rideId}/unsettle")
def unsettle_ride(ride_id: RideId, caller: CurrentCaller) -> schemas.RideDetail:
    with caller.begin_transaction(SETTLEMENT_RATE_LIMIT) as (session, user):
        [ride] = settlement.unsettle_rides(session, user, [ride_id])
        return present_ride_detail(session, user, ride)


@router.get("/rides/{rideId}/location")
def get_driver_location(ride_id: RideId, caller: CurrentCaller) -> schemas.DriverLocationStatus:
    with caller.begin_transaction() as (session, user):
        location = locations.get_driver_location(session, user, ride_id)
        return schemas.DriverLocationStatus(location=location)


@router.put("/rides/{rideId}/location", status_code=204)
def update_driver_location(
    ride_id: RideId, body: schemas.DriverLocationUpdate, caller: CurrentCaller
) -> None:
    """Share the driver's point with the rider of each live ride of the occurrence."""
    with caller.begin_transaction(LOCATION_RATE_LIMIT) as (session, user):
        locations.update_ride_location(session, user, ride_id, body)


@router.get("/balances")
def list_balances(caller: CurrentCaller) -> schemas.BalancePage:
    """List the unsettled ended rides by neighbor, on one page."""
    with caller.begin_transaction() as (session, user):
        return schemas.BalancePage(items=balances.list_balances(session, user))


@router.post("/balances/settle", status_code=204)
def settle_balance(body: schemas.Settlement, caller: CurrentCaller) -> None:
    """Settle exactly `rideIds`, with one notification per neighbor."""
    with caller.begin_transaction(SETTLEMENT_RATE_LIMIT) as (session, user):
        settlement.settle_rides(session, user, body.ride_ids)


@router.post("/balances/unsettle", status_code=204)
def unsettle_balance(body: schemas.Settlement, caller: CurrentCaller) -> None:
    with caller.begin_transaction(SETTLEMENT_RATE_LIMIT) as (session, user):
        settlement.unsettle_rides(session, user, body.ride_ids)
