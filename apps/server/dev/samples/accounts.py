"""The sample accounts: `dev:noor` is new, `dev:maya` is free and `dev:imani` is Pro."""

from datetime import datetime, timedelta
from random import Random

from sqlalchemy import select

from dev.samples.habits import build_habit_history
from dev.samples.routines import FREE_ACCOUNT_ROUTINES, PRO_ACCOUNT_ROUTINES
from dev.samples.social import add_social_samples
from dev.samples.tools import add_tool_samples
from dev.samples.writer import create_onboarded_account, push_sample_operations
from dev.verifiers import create_dev_identity
from emberday.accounts.service import sign_in_user
from emberday.billing.service import set_pro_until
from emberday.database import SessionFactory
from emberday.models.accounts import User


async def add_sample_accounts(session_factory: SessionFactory, now: datetime) -> None:
    """Add the sample accounts to a database that has no users."""
    async with session_factory.begin() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        await sign_in_user(session, create_dev_identity("noor"), now)

        free_user_id = await create_onboarded_account(session, "maya", now)
        free_history = build_habit_history(
            FREE_ACCOUNT_ROUTINES, now, day_count=61, random=Random(1)
        )
        await push_sample_operations(session, free_user_id, free_history, now)

        pro_user_id = await create_onboarded_account(session, "imani", now)
        await set_pro_until(session, pro_user_id, now + timedelta(days=365), now)
        pro_history = build_habit_history(
            PRO_ACCOUNT_ROUTINES, now, day_count=120, random=Random(2)
        )
        await push_sample_operations(session, pro_user_id, pro_history, now)

        await add_tool_samples(session, free_user_id, pro_user_id, now)
        await add_social_samples(session, free_user_id, pro_user_id, now)
