import asyncio
from collections.abc import Sequence
from datetime import timedelta
from typing import Annotated

import typer

from emberday.clock import SystemClock
from emberday.command_database import open_configured_session
from emberday.models.social import Report
from emberday.reports.service import fetch_reports

commands = typer.Typer()


@commands.command("list-reports")
def list_reports(days: Annotated[int, typer.Option(min=1, max=36_500)] = 30) -> None:
    """List recent reports of users and coach replies, latest first."""
    reports = asyncio.run(_fetch_recent_reports(days))
    typer.echo("\n\n".join(map(_format_report, reports)) or "No reports in that period.")


async def _fetch_recent_reports(days: int) -> Sequence[Report]:
    async with open_configured_session() as session:
        return await fetch_reports(session, SystemClock().get_now() - timedelta(days=days))


def _format_report(report: Report) -> str:
    """Quote users' text with `repr`, which escapes line breaks and terminal control codes."""
    if report.reported_user_id:
        subject = f"User {report.reported_user_id}"
    else:
        subject = f"Coach reply {report.chat_message_id}"
    lines = [
        f"{report.created_at:%Y-%m-%d %H:%M} UTC  {report.reason}  from user {report.user_id}",
        f"  {subject}: {report.reported_text!r}",
    ]
    if report.details:
        lines.append(f"  Details: {report.details!r}")
    return "\n".join(lines)
