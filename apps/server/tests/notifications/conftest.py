import pytest

from tests.notifications.support import register_push_token


@pytest.fixture
async def account(account):
    await register_push_token(account, "phone")
    return account
