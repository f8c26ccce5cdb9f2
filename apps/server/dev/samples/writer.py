"""Writes sample data through the real sign-in and sync code."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.operations import OperationJson, build_operation
from dev.verifiers import create_dev_identity
from emberday.accounts.service import sign_in_user
from emberday.sync.push import apply_operations
from emberday.sync.schemas import MAX_OPERATION_COUNT, PushRequest


async def create_onboarded_account(session: AsyncSession, name: str, now: datetime) -> UUID:
    profile = (await sign_in_user(session, create_dev_identity(name), now)).profile
    fields = profile.model_dump() | {"onboardedAt": now, "shareSchedule": True}
    operation = build_operation("profiles", profile.id, now, **fields)
    await push_sample_operations(session, profile.id, [operation], now)
    return profile.id


async def push_sample_operations(
    session: AsyncSession, user_id: UUID, operations: list[OperationJson], now: datetime
) -> None:
    for start in range(0, len(operations), MAX_OPERATION_COUNT):
        batch = operations[start : start + MAX_OPERATION_COUNT]
        request = PushRequest.model_validate({"operations": batch})
        for result in await apply_operations(session, user_id, request.operations, now):
            if result.error:
                raise ValueError(f"A sample operation was rejected: {result.error.message}")
