"""Mails each report to the operator."""

import structlog

from esquina.core.clock import get_now
from esquina.core.i18n import Locale
from esquina.core.mail import Mail, MailDeliveryError
from esquina.core.mail_rendering import render_mail
from esquina.core.runtime import Runtime
from esquina.moderation.formatting import format_reason, format_report
from esquina.moderation.models import Report
from esquina.moderation.service import lock_next_unmailed_report

logger = structlog.get_logger()


def send_report_mails(runtime: Runtime) -> None:
    """While SMTP is down, reports stay unmailed and the next periodic run finds them."""
    try:
        while _send_next_report_mail(runtime):
            pass
    except MailDeliveryError as error:
        logger.warning("report_mail_failed", reason=str(error))


def _send_next_report_mail(runtime: Runtime) -> bool:
    with runtime.begin_transaction() as session:
        report = lock_next_unmailed_report(session)
        if report is None:
            return False
        runtime.mailer.send(_render_report_mail(report, runtime.settings.operator_email))
        report.mailed_at = get_now()
        return True


def _render_report_mail(report: Report, operator_email: str) -> Mail:
    return render_mail(
        recipient=operator_email,
        locale=Locale.EN,
        subject=f"New Esquina report: {format_reason(report)}",
        paragraphs=[format_report(report)],
        footer=(
            "To suspend an account, run `esquina accounts suspend EMAIL`. "
            f"To close this report, run `esquina reports resolve {report.id} RESOLUTION`."
        ),
    )
