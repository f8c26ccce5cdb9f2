import logging
import traceback

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from dev.tool_operations import build_time_capsule
from tests.api.routes import PRIVATE_TEXT, call_route, create_resources
from tests.coach.chat import send_message
from tests.support.account import NOW


@pytest.fixture(autouse=True)
def capture_production_log_level(caplog):
    caplog.set_level(logging.INFO)


@pytest.fixture
async def failing_writes(engine):
    """Make PostgreSQL refuse new capsules and chat messages, with an error that quotes the row."""

    async def alter_tables(action):
        async with engine.begin() as connection:
            for table in ("time_capsules", "chat_messages"):
                await connection.execute(text(f"ALTER TABLE {table} {action}"))

    await alter_tables("ADD CONSTRAINT always_fails CHECK (false) NOT VALID")
    yield
    await alter_tables("DROP CONSTRAINT always_fails")


async def test_ordinary_use_logs_no_token_or_user_text(account, caplog):
    resources = await create_resources(account)
    await call_route(account, "POST /time-capsules/{id}/open", resources)

    assert account.token not in caplog.text
    assert PRIVATE_TEXT not in caplog.text


async def test_coach_failure_is_logged_without_the_message(client, account, caplog):
    await client.put("/dev/coach", json={"mode": "fail"})

    await send_message(account, PRIVATE_TEXT)

    assert "The coach engine failed" in caplog.text
    assert PRIVATE_TEXT not in caplog.text


@pytest.mark.usefixtures("failing_writes")
async def test_database_error_is_logged_without_the_message(account, caplog):
    await send_message(account, PRIVATE_TEXT)

    assert "always_fails" in caplog.text
    assert PRIVATE_TEXT not in caplog.text


@pytest.mark.usefixtures("failing_writes")
async def test_traceback_that_uvicorn_would_log_holds_no_capsule_body(account):
    with pytest.raises(IntegrityError) as raised:
        await account.push(build_time_capsule(NOW, body=PRIVATE_TEXT))

    assert PRIVATE_TEXT not in "".join(traceback.format_exception(raised.value))
