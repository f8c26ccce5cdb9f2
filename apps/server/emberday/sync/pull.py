"""Reads a page of changed rows. One statement gives one snapshot, and builds the JSON itself."""

from datetime import UTC, datetime
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Integer,
    Select,
    Text,
    bindparam,
    func,
    literal_column,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.sync.sync_table import SyncTable
from emberday.sync.tables import PROFILES, SYNC_TABLES

MAX_PAGE_ROW_COUNT = 5_000
INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)

_SINCE = bindparam("since", type_=DateTime(timezone=True))
_NOW = bindparam("now", type_=DateTime(timezone=True))
_ROW_LIMIT = bindparam("row_limit", type_=Integer)


def _quote_constant(value: str) -> ColumnElement[str]:
    return literal_column(f"'{value}'")


def _build_json_object(values: dict[str, ColumnElement[Any]]) -> ColumnElement[Any]:
    pairs = ((_quote_constant(key), value) for key, value in values.items())
    return func.json_build_object(*chain.from_iterable(pairs))


def _select_changed_rows(table: SyncTable[Any]) -> Select[str, datetime, Any]:
    columns = table.select_all.selected_columns
    public_columns = (
        columns[name].label(field.alias)
        for name, field in table.row_type.model_fields.items()
        if not field.exclude
    )
    public_row = select(*public_columns).correlate_except(None).lateral()
    return (
        table.select_all.with_only_columns(
            _quote_constant(table.name).label("table_name"),
            columns.synced_at,
            func.to_json(public_row.table_valued()).label("row_json"),
        )
        .join(public_row, true())
        .where(columns.synced_at > _SINCE)
        .order_by(columns.synced_at)
        .limit(_ROW_LIMIT)
    )


def _select_page() -> Select[str]:
    changed_rows = union_all(*map(_select_changed_rows, SYNC_TABLES))
    page = changed_rows.order_by("synced_at").limit(_ROW_LIMIT).subquery().c
    changes: dict[str, ColumnElement[Any]] = {
        table.name: func.coalesce(
            func.json_agg(page.row_json).filter(page.table_name == _quote_constant(table.name)),
            func.json_build_array(),
        )
        for table in SYNC_TABLES
    }
    cursor = func.coalesce(func.max(page.synced_at), _SINCE)
    # The profile always has the user's latest `synced_at`, so it ends the last page.
    lacks_profile = func.bool_and(page.table_name != _quote_constant(PROFILES.name))
    response = {
        "changes": _build_json_object(changes),
        "cursor": func.to_char(cursor, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'),
        "hasMore": func.coalesce(lacks_profile, False),
        "serverTime": _NOW,
    }
    return select(_build_json_object(response).cast(Text))


_SELECT_PAGE = _select_page()


async def fetch_page_json(
    session: AsyncSession,
    user_id: UUID,
    since: datetime | None,
    now: datetime,
    row_limit: int = MAX_PAGE_ROW_COUNT,
) -> str:
    """Return a serialized `PullResponse` with the rows whose `synced_at` is after `since`."""
    parameters = {
        "user_id": user_id,
        "since": since or INITIAL_CURSOR,
        "now": now,
        "row_limit": row_limit,
    }
    return (await session.scalars(_SELECT_PAGE, parameters)).one()
