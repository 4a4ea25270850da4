from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from limits import RateLimitItemPerHour

from esquina.auth.dependencies import CurrentCaller
from esquina.trips import presenters, schemas, service
from esquina.use_cases import cancel_trip_occurrence as occurrence_use_case
from esquina.use_cases import delete_trip as delete_use_case
from esquina.use_cases import pause_trip as pause_use_case
from esquina.use_cases import post_trip as post_use_case
from esquina.use_cases import update_round_trip as round_trip_use_case
from esquina.use_cases import update_trip as update_use_case

TRIP_SAVE_RATE_LIMIT = RateLimitItemPerHour(60, namespace="trip_saves")
OCCURRENCE_RATE_LIMIT = RateLimitItemPerHour(200, namespace="occurrence_changes")

router = APIRouter(prefix="/trips", tags=["trips"])

TripId = Annotated[UUID, Path(alias="tripId")]
RideDate = Annotated[date, Path(alias="rideDate")]


@router.get("")
def list_trips(caller: CurrentCaller) -> schemas.TripPage:
    """List all of the caller's trips on one page."""
    with caller.begin_transaction() as (session, user):
        trips = service.list_own_trips(session, user)
        return schemas.TripPage(items=presenters.present_trips(session, trips))


@router.post("", status_code=201)
def create_trip(body: schemas.TripCreate, caller: CurrentCaller) -> schemas.Trip:
    with caller.begin_transaction(TRIP_SAVE_RATE_LIMIT) as (session, user):
        return presenters.present_trip(session, post_use_case.post_trip(session, user, body))


@router.get("/estimate")
def estimate_trip(
    route: Annotated[schemas.RouteInput, Query()], caller: CurrentCaller
) -> schemas.TripEstimate:
    with caller.begin_transaction() as (_, user):
        return presenters.present_estimate(route, user)


@router.get("/{tripId}")
def get_trip(trip_id: TripId, caller: CurrentCaller) -> schemas.Trip:
    with caller.begin_transaction() as (session, user):
        return presenters.present_trip(session, service.get_own_trip(session, user, trip_id))


@router.put("/{tripId}")
def update_trip(
    trip_id: TripId,
    body: schemas.TripUpdate,
    caller: CurrentCaller,
    update_linked_trip: Annotated[bool, Query(alias="updateLinkedTrip")] = False,
) -> schemas.Trip:
    """With `updateLinkedTrip`, the other direction gets the same changes, except the window."""
    with caller.begin_transaction(TRIP_SAVE_RATE_LIMIT) as (session, user):
        if update_linked_trip:
            trip = round_trip_use_case.update_round_trip(session, user, trip_id, body)
        else:
            trip = update_use_case.update_trip(session, user, trip_id, body)
        return presenters.present_trip(session, trip)


@router.delete("/{tripId}", status_code=204)
def delete_trip(trip_id: TripId, caller: CurrentCaller) -> None:
    with caller.begin_transaction() as (session, user):
        delete_use_case.delete_trip(session, user, trip_id)


@router.post("/{tripId}/return", status_code=201)
def create_return_trip(
    trip_id: TripId, body: schemas.ReturnTripCreate, caller: CurrentCaller
) -> schemas.Trip:
    with caller.begin_transaction(TRIP_SAVE_RATE_LIMIT) as (session, user):
        trip = post_use_case.post_return_trip(session, user, trip_id, body)
        return presenters.present_trip(session, trip)


@router.post("/{tripId}/pause")
def pause_trip(
    trip_id: TripId,
    caller: CurrentCaller,
    cancel_rides: Annotated[bool, Query(alias="cancelRides")] = False,
) -> schemas.Trip:
    """Hide the trip and cancel its pending requests; with `cancelRides`, its upcoming rides too."""
    with caller.begin_transaction() as (session, user):
        trip = pause_use_case.pause_trip(session, user, trip_id, should_cancel_rides=cancel_rides)
        return presenters.present_trip(session, trip)


@router.post("/{tripId}/resume")
def resume_trip(trip_id: TripId, caller: CurrentCaller) -> schemas.Trip:
    with caller.begin_transaction(TRIP_SAVE_RATE_LIMIT) as (session, user):
        return presenters.present_trip(session, service.resume_trip(session, user, trip_id))


@router.get("/{tripId}/occurrences")
def list_trip_occurrences(trip_id: TripId, caller: CurrentCaller) -> schemas.TripOccurrencePage:
    """List the bookable and booked dates of a driver's trip on one page."""
    with caller.begin_transaction() as (session, user):
        return presenters.present_occurrences(session, service.get_own_trip(session, user, trip_id))


@router.post("/{tripId}/occurrences/{rideDate}/cancel", status_code=204)
def cancel_trip_occurrence(trip_id: TripId, ride_date: RideDate, caller: CurrentCaller) -> None:
    with caller.begin_transaction(OCCURRENCE_RATE_LIMIT) as (session, user):
        occurrence_use_case.cancel_trip_occurrence(session, user, trip_id, ride_date)


@router.post("/{tripId}/occurrences/{rideDate}/restore", status_code=204)
def restore_trip_occurrence(trip_id: TripId, ride_date: RideDate, caller: CurrentCaller) -> None:
    with caller.begin_transaction(OCCURRENCE_RATE_LIMIT) as (session, user):
        occurrence_use_case.restore_trip_occurrence(session, user, trip_id, ride_date)
