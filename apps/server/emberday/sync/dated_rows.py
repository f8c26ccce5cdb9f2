"""The rules of a table that has one row per parent and date: completions and experiment logs."""

from datetime import date, timedelta
from uuid import UUID, uuid5

from emberday.errors import ErrorCode, InvalidInputError


def check_dated_row(row_id: UUID, parent_id: UUID, row_date: date, today: date) -> None:
    expected_id = uuid5(parent_id, row_date.isoformat())
    if row_id != expected_id:
        raise InvalidInputError(
            ErrorCode.INVALID_OPERATION, f"rowId must be uuid5({parent_id}, {row_date})."
        )
    if row_date > today + timedelta(days=1):
        raise InvalidInputError(
            ErrorCode.INVALID_DATE, f"date {row_date} is more than a day after {today}."
        )
