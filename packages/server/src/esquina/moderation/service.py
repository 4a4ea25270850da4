"""Stores, lists and resolves reports."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, selectinload

from esquina.core.clock import get_now
from esquina.core.errors import ID_CONFLICT, ApiError
from esquina.core.outbox import TaskName, enqueue_task
from esquina.moderation.models import Report
from esquina.moderation.schemas import ReportCreate, ReportFields
from esquina.ride_requests.queries import get_request
from esquina.users.blocks import get_neighbor
from esquina.users.models import User

_REPORTS_QUERY = (
    select(Report)
    .options(selectinload(Report.reporter), selectinload(Report.reported_user))
    .order_by(Report.created_at)
)


def create_report(session: Session, reporter: User, draft: ReportCreate) -> None:
    _save_report(session, reporter, get_neighbor(session, reporter, draft.user_id).id, draft)


def create_request_report(
    session: Session, reporter: User, request_id: UUID, draft: ReportFields
) -> None:
    request = get_request(session, reporter, request_id)
    _save_report(session, reporter, request.get_neighbor_id(reporter.id), draft)


def _save_report(
    session: Session, reporter: User, reported_user_id: UUID | None, draft: ReportFields
) -> None:
    statement = insert(Report).values(
        id=draft.id,
        reporter_id=reporter.id,
        reported_user_id=reported_user_id,
        reason=draft.reason,
        details=draft.details,
    )
    session.execute(statement.on_conflict_do_nothing())
    report = session.get_one(Report, draft.id)
    if (report.reporter_id, report.reported_user_id) != (reporter.id, reported_user_id):
        raise ApiError(ID_CONFLICT)
    if (report.reason, report.details) != (draft.reason, draft.details):
        # The reporter edited the form after a lost response.
        if report.resolved_at:
            raise ApiError(ID_CONFLICT)
        report.reason, report.details, report.mailed_at = draft.reason, draft.details, None
    enqueue_task(session, TaskName.SEND_REPORT_MAILS)


def list_reports(session: Session, *, include_resolved: bool) -> Sequence[Report]:
    filters = [] if include_resolved else [Report.resolved_at.is_(None)]
    return session.scalars(_REPORTS_QUERY.where(*filters)).all()


def find_report(session: Session, report_id: UUID) -> Report | None:
    return session.get(Report, report_id)


def resolve_report(report: Report, resolution: str) -> None:
    report.resolved_at = get_now()
    report.resolution = resolution


def lock_next_unmailed_report(session: Session) -> Report | None:
    """Return the oldest report without a mail that no other worker has locked."""
    query = _REPORTS_QUERY.where(Report.mailed_at.is_(None))
    return session.scalar(query.limit(1).with_for_update(skip_locked=True))
