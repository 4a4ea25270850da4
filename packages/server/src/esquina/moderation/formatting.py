"""The text in which the operator reads a report, in its mail and in the CLI."""

from esquina.core.clock import SERVICE_TIME_ZONE
from esquina.moderation.models import Report
from esquina.users.models import User


def format_reason(report: Report) -> str:
    return report.reason.replace("_", " ")


def format_report(report: Report) -> str:
    lines = [
        f"Report: {report.id}",
        f"Filed: {report.created_at.astimezone(SERVICE_TIME_ZONE):%Y-%m-%d %H:%M %Z}",
        f"Reason: {format_reason(report)}",
        f"About: {_format_user(report.reported_user)}",
        f"From: {_format_user(report.reporter)}",
        # Quoted, so that the reporter's text cannot pass for one of the other lines.
        *(f"> {line}" for line in report.details.splitlines()),
    ]
    if report.resolved_at:
        lines.append(f"Resolution: {report.resolution}")
    return "\n".join(lines)


def _format_user(user: User | None) -> str:
    if user is None:
        return "a deleted account"
    return f"{user.first_name} <{user.email}>{' (suspended)' if user.suspended_at else ''}"
