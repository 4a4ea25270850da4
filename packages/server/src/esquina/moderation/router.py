from fastapi import APIRouter
from limits import RateLimitItemPerDay

from esquina.auth.dependencies import CurrentCaller
from esquina.moderation import service
from esquina.moderation.schemas import ReportCreate

REPORT_RATE_LIMIT = RateLimitItemPerDay(20, namespace="reports")

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=204)
def create_report(report: ReportCreate, caller: CurrentCaller) -> None:
    with caller.begin_transaction(REPORT_RATE_LIMIT) as (session, user):
        service.create_report(session, user, report)
