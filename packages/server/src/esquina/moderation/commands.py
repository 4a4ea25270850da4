"""`esquina reports` and `esquina accounts`. The context's `obj` is a factory for the `Runtime`."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy.orm import Session

from esquina.core.runtime import Runtime
from esquina.moderation import service
from esquina.moderation.formatting import format_report
from esquina.use_cases import delete_account as delete_account_use_case
from esquina.use_cases.suspend_user import reinstate_user, suspend_user
from esquina.users.models import User
from esquina.users.service import find_user_by_email

reports_cli = typer.Typer(help="Read and resolve reports about users.", no_args_is_help=True)
accounts_cli = typer.Typer(help="Suspend, reinstate and delete accounts.", no_args_is_help=True)


@reports_cli.command("list")
def list_reports(
    context: typer.Context,
    include_resolved: Annotated[bool, typer.Option("--all", help="Include resolved ones.")] = False,
) -> None:
    """List the open reports, oldest first."""
    with _begin_transaction(context) as (session, _):
        reports = service.list_reports(session, include_resolved=include_resolved)
    typer.echo("\n\n".join(map(format_report, reports)) or "No reports.")


@reports_cli.command("resolve")
def resolve_report(context: typer.Context, report_id: UUID, resolution: str) -> None:
    """Close a report. RESOLUTION records what was done; no user sees it."""
    with _begin_transaction(context) as (session, _):
        report = service.find_report(session, report_id)
        if report is None:
            raise typer.BadParameter(f"no report has the ID {report_id}")
        service.resolve_report(report, resolution)
    typer.echo(f"Resolved report {report_id}.")


@accounts_cli.command("suspend")
def suspend_account(context: typer.Context, email: str) -> None:
    """Sign the account out, pause its trips, and cancel its requests and rides."""
    with _begin_transaction(context) as (session, _):
        suspend_user(session, _get_user(session, email))
    typer.echo(f"Suspended {email}.")


@accounts_cli.command("reinstate")
def reinstate_account(context: typer.Context, email: str) -> None:
    """Let a suspended account sign in again."""
    with _begin_transaction(context) as (session, _):
        reinstate_user(_get_user(session, email))
    typer.echo(f"Reinstated {email}. Their trips stay paused until they resume them.")


@accounts_cli.command("delete")
def delete_account(context: typer.Context, email: str) -> None:
    """Delete an account for an owner who cannot do so in the app."""
    typer.confirm(f"Permanently delete {email}?", abort=True)
    with _begin_transaction(context) as (session, runtime):
        delete_account_use_case.delete_account(session, runtime.settings, _get_user(session, email))
    typer.echo(f"Deleted {email}.")


@contextmanager
def _begin_transaction(context: typer.Context) -> Iterator[tuple[Session, Runtime]]:
    runtime: Runtime = context.obj()
    with closing(runtime), runtime.begin_transaction() as session:
        yield session, runtime


def _get_user(session: Session, email: str) -> User:
    user = find_user_by_email(session, email)
    if user is None:
        raise typer.BadParameter(f"no account has the email address {email}")
    return user
