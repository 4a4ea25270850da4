"""Search, reverse geocoding and nearby intersections. They need a session, but no profile."""

from typing import Annotated

from fastapi import APIRouter, Query
from limits import RateLimitItemPerMinute

from esquina.auth.dependencies import CurrentCaller
from esquina.core.geometry import Point
from esquina.geocoding import intersections, schemas
from esquina.geocoding.search.service import search_gazetteer

router = APIRouter(tags=["geocoding"])

# Ten a second: more than one request for every keystroke of a fast typist.
SEARCH_RATE_LIMIT = RateLimitItemPerMinute(600, namespace="search")


@router.get("/geocode")
def search_places(
    query: Annotated[schemas.GeocodeQuery, Query()], caller: CurrentCaller
) -> schemas.GeocodeResultPage:
    with caller.begin_transaction(SEARCH_RATE_LIMIT) as (session, _):
        return search_gazetteer(session, query.q)


@router.get("/geocode/reverse")
def reverse_geocode(
    query: Annotated[schemas.PointQuery, Query()], caller: CurrentCaller
) -> schemas.ReverseGeocodeResult:
    with caller.begin_transaction(SEARCH_RATE_LIMIT) as (session, _):
        return intersections.reverse_geocode(session, Point(query.lat, query.lng))


@router.get("/intersections")
def list_intersections(
    query: Annotated[schemas.PointQuery, Query()], caller: CurrentCaller
) -> schemas.IntersectionPage:
    with caller.begin_transaction(SEARCH_RATE_LIMIT) as (session, _):
        items = intersections.find_nearest_intersections(session, Point(query.lat, query.lng))
        return schemas.IntersectionPage(items=items)
