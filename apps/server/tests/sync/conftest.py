import pytest

from tests.sync.support import CREATED_AT


@pytest.fixture
async def task(account):
    return await account.create_task(CREATED_AT)
