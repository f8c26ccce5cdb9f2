"""A device that pushes without pause, and retries a failed push as the app does."""

import asyncio
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from uuid import uuid4

import httpx

from dev.operations import build_completion, build_routine, build_task
from tests.support.account import Account

# In the past, because the server process reads the system clock.
WRITE_TIME = datetime(2025, 1, 1, 12, tzinfo=UTC)
DEVICE_COUNT = 4
RETRY_DELAY_SECONDS = 0.05
TIMEOUT_SECONDS = 60
NO_RESPONSE = "no response"


class Device:
    def __init__(self, account):
        self.account = account
        self.acknowledged_ids = set()
        # The status code of each attempt, or `NO_RESPONSE`.
        self.outcomes = []
        self._outcome_added = asyncio.Condition()

    async def push_until(self, stop_event):
        while not stop_event.is_set():
            routine = build_routine(WRITE_TIME)
            task = build_task(routine, WRITE_TIME)
            completion = build_completion(task, WRITE_TIME)
            await self._push_with_retries([routine, task, completion])
            self.acknowledged_ids.add(completion["rowId"])

    async def wait_for_next_outcome(self, outcome):
        start_index = len(self.outcomes)
        async with self._outcome_added:
            await self._outcome_added.wait_for(lambda: outcome in self.outcomes[start_index:])

    async def _push_with_retries(self, operations):
        while True:
            if await self._attempt_push(operations) == 200:
                return
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _attempt_push(self, operations):
        try:
            response = await self.account.post("/sync/push", {"operations": operations})
            outcome = response.status_code
        except httpx.TransportError:
            outcome = NO_RESPONSE
        async with self._outcome_added:
            self.outcomes.append(outcome)
            self._outcome_added.notify_all()
        return outcome


async def wait_for_outcome(devices, outcome):
    await asyncio.gather(*(device.wait_for_next_outcome(outcome) for device in devices))


@asynccontextmanager
async def run_devices(client):
    """Yield devices that are pushing. On exit, each has had its last push acknowledged."""
    devices = [Device(await Account.sign_in(client, uuid4().hex)) for _ in range(DEVICE_COUNT)]
    stop_event = asyncio.Event()
    async with asyncio.timeout(TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
        for device in devices:
            tasks.create_task(device.push_until(stop_event))
        await wait_for_outcome(devices, 200)
        yield devices
        stop_event.set()
