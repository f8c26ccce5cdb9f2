import pytest

from dev.push_sender import RecordingPushSender
from emberday.worker.jobs import Worker
from tests.notifications.support import register_push_token


@pytest.fixture
async def account(account):
    await register_push_token(account, "phone")
    return account


@pytest.fixture
def run_pass(session_factory, clock):
    async def run_pass_at(now):
        """Run one pass of a new worker, and return the notifications that it sent."""
        clock.set_now(now)
        sender = RecordingPushSender(clock)
        await Worker(session_factory, clock, sender).run_pass()
        return sender.notifications

    return run_pass_at
