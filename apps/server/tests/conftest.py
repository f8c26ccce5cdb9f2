import pytest
from httpx import ASGITransport, AsyncClient
from hypothesis import settings

from dev.app import create_dev_app
from dev.clock import AdjustableClock
from dev.database import open_temporary_database
from emberday.database import create_session_factory
from emberday.models.base import Base
from tests.support.account import NOW, Account

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def engine():
    async with open_temporary_database() as engine:
        yield engine


@pytest.fixture
async def session_factory(engine):
    """Sessions on a migrated database with no rows."""
    async with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    return create_session_factory(engine)


@pytest.fixture
def clock():
    clock = AdjustableClock()
    clock.set_now(NOW)
    return clock


@pytest.fixture
def app(session_factory, clock):
    return create_dev_app(session_factory, clock)


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        yield client


@pytest.fixture
async def account(client):
    return await Account.sign_in(client, "alice")


@pytest.fixture
async def other_account(client):
    return await Account.sign_in(client, "bob")
