import pytest

from tests.api.routes import create_resources


@pytest.fixture
async def resources(account):
    return await create_resources(account)
