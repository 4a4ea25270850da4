from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from limits import RateLimitItemPerMinute

from esquina.auth.dependencies import CurrentCaller
from esquina.matching import presenters, schemas, service
from esquina.matching.pairs import get_trip_pair
from esquina.matching.suggestions import find_match_suggestions
from esquina.trips.service import get_own_trip

MATCH_RATE_LIMIT = RateLimitItemPerMinute(600, namespace="matches")

router = APIRouter(prefix="/matches", tags=["matches"])


@router.get("")
def list_matches(
    query: Annotated[schemas.MatchQuery, Query()], caller: CurrentCaller
) -> schemas.MatchPage:
    """List the trips that match the caller's, nearest first."""
    with caller.begin_transaction(MATCH_RATE_LIMIT) as (session, user):
        matches = service.find_user_matches(session, user, query.trip_id, query.date)
        page_matches, next_cursor = service.paginate_matches(matches, query)
        return schemas.MatchPage(
            items=presenters.present_matches(session, user, page_matches),
            next_cursor=next_cursor,
            total_count=len(matches),
        )


@router.get("/suggestions")
def list_match_suggestions(
    caller: CurrentCaller, trip_id: Annotated[UUID | None, Query(alias="tripId")] = None
) -> schemas.MatchSuggestionPage:
    """List the suggestions for one of the caller's trips; by default, for all that are open."""
    with caller.begin_transaction(MATCH_RATE_LIMIT) as (session, user):
        items = [
            presenters.present_suggestion(suggestion)
            for trip in service.list_open_trips(session, user, trip_id)
            for suggestion in find_match_suggestions(session, trip)
        ]
        return schemas.MatchSuggestionPage(items=items)


@router.get("/{myTripId}/{tripId}")
def get_match(
    my_trip_id: Annotated[UUID, Path(alias="myTripId")],
    trip_id: Annotated[UUID, Path(alias="tripId")],
    caller: CurrentCaller,
) -> schemas.MatchDetail:
    with caller.begin_transaction(MATCH_RATE_LIMIT) as (session, user):
        pair = get_trip_pair(session, get_own_trip(session, user, my_trip_id), trip_id)
        return presenters.present_match_detail(session, user, pair)
