import pytest

from tests.challenges.support import create_challenge, join_challenge


@pytest.fixture
async def owner(other_account):
    await other_account.purchase_pro()
    return other_account


@pytest.fixture
async def challenge(owner):
    return await create_challenge(owner)


@pytest.fixture
async def member(account, challenge):
    await join_challenge(account, challenge)
    return account
