import asyncio
from datetime import timedelta
from typing import Annotated

import typer
from sqlalchemy import select

from emberday.billing.service import set_pro_until
from emberday.clock import SystemClock
from emberday.command_database import open_configured_session
from emberday.models.accounts import Profile

commands = typer.Typer()


@commands.command("grant-pro")
def grant_pro(friend_code: str, days: Annotated[int, typer.Option(min=1, max=36_500)] = 30) -> None:
    """Add days of Pro to the account that has FRIEND_CODE."""
    asyncio.run(_extend_pro(friend_code.upper(), days))


async def _extend_pro(friend_code: str, days: int) -> None:
    now = SystemClock().get_now()
    async with open_configured_session() as session:
        profile = await session.scalar(select(Profile).filter_by(friend_code=friend_code))
        if profile is None:
            raise typer.BadParameter(f"No account has the friend code {friend_code}.")
        pro_until = max(now, profile.pro_until or now) + timedelta(days=days)
        await set_pro_until(session, profile.user_id, pro_until, now)
    typer.echo(f"{friend_code} is Pro until {pro_until:%Y-%m-%d}.")
