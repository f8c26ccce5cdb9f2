from emberday.capsules.schemas import MAX_BODY_LENGTH, TimeCapsulePayload, TimeCapsuleRow
from emberday.clock import get_local_date
from emberday.errors import ErrorCode, InvalidInputError
from emberday.sync.base import RowPayload
from emberday.sync.merge import merge_operation
from emberday.sync.operations import TimeCapsuleOperation
from emberday.sync.tables import TIME_CAPSULES
from emberday.sync.user_rows import UserRows


def merge_time_capsule(rows: UserRows, operation: TimeCapsuleOperation) -> TimeCapsuleRow | None:
    """Seal a new capsule. An existing one can only be deleted, which erases its body."""
    stored = rows.get(TIME_CAPSULES, operation.row_id)
    if stored and stored.deleted_at:
        return None
    capsule = _merge_deleted_at(rows, operation) if stored else _seal_capsule(rows, operation)
    if capsule and capsule.deleted_at:
        return capsule.model_copy(update={"body": None, "sealed_body": None})
    return capsule


def _merge_deleted_at(rows: UserRows, operation: TimeCapsuleOperation) -> TimeCapsuleRow | None:
    payload = RowPayload(updated_at=operation.payload.updated_at)
    return merge_operation(rows, TIME_CAPSULES, operation.model_copy(update={"payload": payload}))


def _seal_capsule(rows: UserRows, operation: TimeCapsuleOperation) -> TimeCapsuleRow | None:
    payload = operation.payload
    if not isinstance(payload, TimeCapsulePayload):
        raise InvalidInputError(
            ErrorCode.INVALID_OPERATION,
            f"A new capsule needs openOn, createdAt and a body of length 1 to {MAX_BODY_LENGTH}.",
        )
    # The app requires the next day; one day of tolerance covers a change of time zone.
    created_date = get_local_date(payload.created_at, rows.profile.timezone)
    if payload.open_on < created_date:
        raise InvalidInputError(
            ErrorCode.INVALID_DATE, f"openOn {payload.open_on} is before createdAt {created_date}."
        )
    capsule = merge_operation(rows, TIME_CAPSULES, operation)
    return capsule and capsule.model_copy(update={"body": None, "sealed_body": payload.body})
