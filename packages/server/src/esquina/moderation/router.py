from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from limits import RateLimitItemPerDay

from esquina.auth.dependencies import CurrentCaller
from esquina.moderation import service
from esquina.moderation.schemas import ReportCreate, ReportFields

REPORT_RATE_LIMIT = RateLimitItemPerDay(20, namespace="reports")

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=204)
def create_report(report: ReportCreate, caller: CurrentCaller) -> None:
    with caller.begin_transaction(REPORT_RATE_LIMIT) as (session, user):
        service.create_report(session, user, report)


@router.post("/requests/{requestId}/reports", status_code=204)
def create_request_report(
    request_id: Annotated[UUID, Path(alias="requestId")],
    report: ReportFields,
    caller: CurrentCaller,
) -> None:
    """Report the other user of a request, even if a block hides their ID from the caller."""
    with caller.begin_transaction(REPORT_RATE_LIMIT) as (session, user):
        service.create_request_report(session, user, request_id, report)
