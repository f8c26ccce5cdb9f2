"""The periodic jobs. Each is idempotent and keeps its state in PostgreSQL."""

import asyncio
import logging
from contextlib import suppress
from dataclasses import dataclass

from emberday.clock import Clock
from emberday.database import SessionFactory
from emberday.deletion.service import delete_orphaned_challenges, erase_next_account
from emberday.notifications.delivery import deliver_notification_batch
from emberday.notifications.evaluation import evaluate_due_users
from emberday.notifications.receipts import process_receipt_batch
from emberday.notifications.sender import PushSender
from emberday.worker.cleanup import delete_expired_rows

logger = logging.getLogger(__name__)

PASS_INTERVAL_SECONDS = 30


@dataclass(frozen=True)
class Worker:
    session_factory: SessionFactory
    clock: Clock
    sender: PushSender

    async def run_until(self, stop_event: asyncio.Event) -> None:
        """Repeat passes. The pass in progress finishes after `stop_event` is set."""
        while not stop_event.is_set():
            try:
                await self.run_pass()
            except ExceptionGroup:
                logger.exception("The pass failed. Retrying in %d s.", PASS_INTERVAL_SECONDS)
            with suppress(TimeoutError):
                await asyncio.wait_for(stop_event.wait(), PASS_INTERVAL_SECONDS)

    async def run_pass(self) -> None:
        """Run every job, even after one fails, then raise the failures together."""
        errors = []
        for run_job in (
            self._evaluate_users,
            self._deliver_notifications,
            self._process_receipts,
            self._erase_accounts,
            self._delete_expired_rows,
        ):
            try:
                await run_job()
            except Exception as error:
                errors.append(error)
        if errors:
            raise ExceptionGroup("Worker jobs failed.", errors)

    async def _evaluate_users(self) -> None:
        await evaluate_due_users(self.session_factory, self.clock.get_now())

    async def _deliver_notifications(self) -> None:
        # Each batch reads the clock again, so that a long pass stops sending at quiet hours.
        while await deliver_notification_batch(
            self.session_factory, self.sender, self.clock.get_now()
        ):
            pass

    async def _process_receipts(self) -> None:
        now = self.clock.get_now()
        while await process_receipt_batch(self.session_factory, self.sender, now):
            pass

    async def _erase_accounts(self) -> None:
        now = self.clock.get_now()
        async with self.session_factory() as session:
            while await erase_next_account(session, now):
                await session.commit()
            await delete_orphaned_challenges(session)
            await session.commit()

    async def _delete_expired_rows(self) -> None:
        async with self.session_factory.begin() as session:
            await delete_expired_rows(session, self.clock.get_now())
