import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import func, select
from typer.testing import CliRunner

from dev.push_sender import RecordingPushSender
from emberday.cli import cli
from emberday.models.accounts import AuthSession
from emberday.models.notifications import Notification, PendingReceipt
from emberday.worker.jobs import Worker
from tests.notifications.support import import_streak, register_push_token
from tests.support.account import NOW


@pytest.fixture
def worker(session_factory, clock):
    return Worker(session_factory, clock, RecordingPushSender(clock))


async def count_rows(worker, model):
    async with worker.session_factory() as session:
        return await session.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(
    ("model", "retention"),
    [
        (AuthSession, timedelta(days=90)),
        (Notification, timedelta(days=3)),
        (PendingReceipt, timedelta(days=1)),
    ],
)
async def test_row_is_deleted_after_its_retention(account, worker, clock, model, retention):
    worker.sender.fetch_receipts = AsyncMock(return_value={})
    await register_push_token(account, "phone")
    await import_streak(account, 1)
    await worker.run_pass()
    row_counts = []

    for minute_offset in (-1, 1):
        clock.set_now(NOW + retention + timedelta(minutes=minute_offset))
        await worker.run_pass()
        row_counts.append(await count_rows(worker, model))

    assert row_counts == [1, 0]


async def test_pass_loads_no_history_when_nothing_is_due(account, worker, clock, monkeypatch):
    await import_streak(account, 7)
    await worker.run_pass()
    fetch_histories = AsyncMock()
    monkeypatch.setattr("emberday.notifications.evaluation.fetch_habit_histories", fetch_histories)
    clock.set_now(NOW + timedelta(hours=9))

    await worker.run_pass()

    fetch_histories.assert_not_called()


async def test_failed_job_does_not_block_later_jobs(account, worker, clock, monkeypatch):
    monkeypatch.setattr("emberday.worker.jobs.evaluate_due_users", AsyncMock(side_effect=OSError))
    clock.set_now(NOW + timedelta(days=91))

    with pytest.RaisesGroup(OSError):
        await worker.run_pass()

    assert await count_rows(worker, AuthSession) == 0


async def test_loop_continues_after_a_failed_pass(worker, monkeypatch):
    stop_event = asyncio.Event()
    errors = [OSError()]

    async def fail_then_stop(*_):
        if errors:
            raise errors.pop()
        stop_event.set()

    monkeypatch.setattr("emberday.worker.jobs.evaluate_due_users", fail_then_stop)
    monkeypatch.setattr("emberday.worker.jobs.PASS_INTERVAL_SECONDS", 0)

    await worker.run_until(stop_event)

    assert stop_event.is_set()


def test_command_names_a_missing_setting(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    result = CliRunner().invoke(cli, ["worker"])

    assert "Invalid setting DATABASE_URL" in result.output
