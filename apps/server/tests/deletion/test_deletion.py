import asyncio
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import func, select, text

from dev.samples.accounts import add_sample_accounts
from dev.verifiers import create_dev_identity
from emberday.accounts.service import sign_in_user
from emberday.models.accounts import AuthSession, User
from emberday.models.base import Base
from emberday.models.social import Challenge
from tests.challenges.support import create_challenge, join_challenge
from tests.coach.chat import send_message
from tests.friends.support import add_friend, block_user, enter_friend_code
from tests.notifications.support import register_push_token
from tests.support.account import NOW, Account

ERASURE_TIME = NOW + timedelta(days=29, minutes=5)


async def request_deletion(account):
    (await account.post("/account/deletion-request")).raise_for_status()


async def is_stored(session_factory, account):
    async with session_factory() as session:
        return await session.get(User, UUID(account.user_id)) is not None


async def find_tables_with_user(session_factory, account):
    """Return the name of each table that holds the user's id in any column."""
    async with session_factory() as session:
        return {
            table.name
            for table in Base.metadata.sorted_tables
            if account.user_id in str([tuple(row) for row in await session.execute(select(table))])
        }


async def wait_until_blocking(session):
    """Wait until another connection waits for a lock that `session` holds."""
    statement = text(
        "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    async with asyncio.timeout(30):
        while not await session.scalar(statement):
            pass


async def test_request_ends_every_session(client, account):
    second_device = await Account.sign_in(client, "alice")

    await request_deletion(account)

    assert (await account.get("/sync/pull")).status_code == 401
    assert (await second_device.get("/sync/pull")).status_code == 401


async def test_request_ends_the_session_of_a_concurrent_sign_in(account, session_factory):
    async with session_factory.begin() as session:
        await sign_in_user(session, create_dev_identity("alice"), NOW)
        request = asyncio.create_task(request_deletion(account))
        await wait_until_blocking(session)
    await request

    async with session_factory() as session:
        assert await session.scalar(select(func.count()).select_from(AuthSession)) == 0


async def test_sign_in_reports_the_cancellation(client, account):
    await request_deletion(account)

    response = await client.post("/auth/session", json={"idToken": "dev:alice"})

    assert response.json()["deletionCancelled"] is True


async def test_sign_in_cancels_the_erasure(client, account, session_factory, run_pass):
    await request_deletion(account)
    await Account.sign_in(client, "alice")

    await run_pass(ERASURE_TIME)

    assert await is_stored(session_factory, account)


async def test_sign_in_during_the_job_cancels_the_erasure(account, session_factory, run_pass):
    await request_deletion(account)

    async with session_factory.begin() as session:
        await sign_in_user(session, create_dev_identity("alice"), ERASURE_TIME)
        await run_pass(ERASURE_TIME)
    await run_pass(ERASURE_TIME)

    assert await is_stored(session_factory, account)


async def test_account_is_kept_for_29_days(account, session_factory, run_pass):
    await request_deletion(account)

    await run_pass(NOW + timedelta(days=29, minutes=-5))

    assert await is_stored(session_factory, account)


async def test_one_pass_erases_every_due_account(account, other_account, session_factory, run_pass):
    await request_deletion(account)
    await request_deletion(other_account)

    await run_pass(ERASURE_TIME)

    assert not await is_stored(session_factory, account)
    assert not await is_stored(session_factory, other_account)


async def test_erasure_keeps_the_rows_of_other_users(account, other_account, run_pass):
    await other_account.create_task()
    await request_deletion(account)

    await run_pass(ERASURE_TIME)

    assert len(await other_account.pull_rows("tasks")) == 1


async def test_sign_in_after_erasure_creates_a_new_account(client, account, run_pass):
    await request_deletion(account)
    await run_pass(ERASURE_TIME)

    assert (await Account.sign_in(client, "alice")).user_id != account.user_id


async def test_erasure_deletes_only_the_challenges_left_without_members(
    account, other_account, session_factory, run_pass
):
    await account.purchase_pro()
    await create_challenge(account, title="Solo")
    await join_challenge(other_account, await create_challenge(account, title="Shared"))
    await request_deletion(account)

    await run_pass(ERASURE_TIME)

    async with session_factory() as session:
        assert list(await session.scalars(select(Challenge.title))) == ["Shared"]


@pytest.fixture
async def populated_account(client, session_factory, run_pass):
    """An account with a row in every table. Extend it when a table is added."""
    await add_sample_accounts(session_factory, NOW)
    account = await Account.sign_in(client, "imani")
    friend = await Account.sign_in(client, "alice")
    stranger = await Account.sign_in(client, "bob")
    await register_push_token(account, "phone")
    await enter_friend_code(account, "UNKNOWN")
    await add_friend(account, friend)
    await create_challenge(account)
    await account.post("/reports", {"userId": stranger.user_id, "reason": "spam"})
    await stranger.post("/reports", {"userId": account.user_id, "reason": "spam"})
    await block_user(stranger, account)
    await send_message(account)
    await account.post("/ai/review", {"period": "week", "startDate": "2027-01-11"})
    await run_pass(NOW)
    assert await find_tables_with_user(session_factory, account) == set(Base.metadata.tables)
    return account


async def test_erasure_leaves_no_row_in_any_table(populated_account, session_factory, run_pass):
    await request_deletion(populated_account)

    await run_pass(ERASURE_TIME)

    assert await find_tables_with_user(session_factory, populated_account) == set()
