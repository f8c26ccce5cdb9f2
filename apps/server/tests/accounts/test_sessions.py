import asyncio
import hashlib
import re
from datetime import timedelta

from sqlalchemy import select

from emberday.models.accounts import AuthSession
from tests.support.account import NOW, Account


async def test_first_sign_in_creates_a_friend_code(account):
    assert re.fullmatch("[A-Z2-9]{6}", account.friend_code)


async def test_friend_code_collision_draws_another_code(client, account, monkeypatch):
    codes = iter([account.friend_code, "UNUSED"])
    monkeypatch.setattr("emberday.accounts.service.generate_code", lambda: next(codes))

    assert (await Account.sign_in(client, "carol")).friend_code == "UNUSED"


async def test_concurrent_first_sign_ins_share_one_account(client):
    accounts = await asyncio.gather(*(Account.sign_in(client, "carol") for _ in range(4)))

    assert len({account.user_id for account in accounts}) == 1


async def test_only_the_hash_of_a_token_is_stored(account, session_factory):
    async with session_factory() as session:
        token_hash = await session.scalar(select(AuthSession.token_hash))

    assert token_hash == hashlib.sha256(account.token.encode()).digest()


async def test_session_expires_90_days_after_its_last_use(account, clock):
    clock.set_now(NOW + timedelta(days=90, minutes=1))

    assert (await account.get("/sync/pull")).status_code == 401


async def test_use_extends_a_session(account, clock):
    clock.set_now(NOW + timedelta(days=80))
    await account.pull()
    clock.set_now(NOW + timedelta(days=160))

    assert (await account.get("/sync/pull")).status_code == 200


async def test_sign_out_revokes_the_token(account):
    await account.request("DELETE", "/auth/session")

    assert (await account.get("/sync/pull")).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(client, account):
    second_device = await Account.sign_in(client, "alice")

    await account.request("DELETE", "/auth/session")

    assert (await second_device.get("/sync/pull")).status_code == 200
