"""The one write path for synced rows."""

from collections import defaultdict
from collections.abc import AsyncIterator, Collection, Iterable
from contextlib import asynccontextmanager
from datetime import date, datetime, timedelta
from typing import Any, Generic, NamedTuple
from uuid import UUID

from sqlalchemy import Executable, Row, Text, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from emberday.accounts.schemas import ProfileRow
from emberday.clock import get_local_date
from emberday.errors import ErrorCode, NotFoundError
from emberday.models.accounts import Profile
from emberday.sync.base import TableName
from emberday.sync.sync_table import RowT, SyncTable
from emberday.sync.tables import PROFILES, SYNC_TABLES, TABLE_BY_NAME

_LOCKED_PROFILE = PROFILES.select_all.with_for_update().subquery()
_LOCK_PROFILE = select(
    func.to_json(_LOCKED_PROFILE.table_valued()).cast(Text).label("profile_json"),
    _LOCKED_PROFILE.c.synced_at,
)
_SYNCED_AT_STEP = timedelta(microseconds=1)


class RowChange(NamedTuple, Generic[RowT]):
    previous: RowT | None
    current: RowT


class UserRows:
    """A unit of work over one user's synced rows, valid while their profile row is locked."""

    def __init__(
        self,
        session: AsyncSession,
        connection: AsyncConnection,
        profile: ProfileRow,
        last_synced_at: datetime,
        now: datetime,
    ) -> None:
        self.session = session
        self.user_id = profile.id
        self.now = now
        self._connection = connection
        self._last_synced_at = last_synced_at
        self._rows: defaultdict[TableName, dict[UUID, Any]] = defaultdict(dict)
        self._previous_rows: defaultdict[TableName, dict[UUID, Any]] = defaultdict(dict)
        self._unflushed_rows: defaultdict[TableName, dict[UUID, Any]] = defaultdict(dict)
        self._rows[PROFILES.name][profile.id] = profile

    @property
    def profile(self) -> ProfileRow:
        return self.require(PROFILES, self.user_id)

    @property
    def today(self) -> date:
        return get_local_date(self.now, self.profile.timezone)

    async def load(self, table: SyncTable[RowT], row_ids: Collection[UUID]) -> list[RowT]:
        """Fetch the rows that are not loaded yet, and return those of `row_ids` that exist."""
        rows = self._rows[table.name]
        if missing_ids := [row_id for row_id in row_ids if row_id not in rows]:
            await self.load_tables(table.select_by_ids, ids=missing_ids)
        return [rows[row_id] for row_id in row_ids if row_id in rows]

    async def load_tables(
        self, statement: Executable, **parameters: object
    ) -> Row[*tuple[Any, ...]]:
        """Run a SELECT of `SyncTable.aggregate_json` columns, and keep the rows not loaded yet."""
        parameters = {"user_id": self.user_id, "now": self.now, **parameters}
        result = (await self._connection.execute(statement, parameters)).one()
        for name, json_rows in zip(result._fields, result, strict=True):
            if json_rows and name in TABLE_BY_NAME:
                for row in map(TABLE_BY_NAME[name].row_type.model_validate_json, json_rows):
                    self._rows[name].setdefault(row.id, row)
        return result

    def get(self, table: SyncTable[RowT], row_id: UUID) -> RowT | None:
        return self._rows[table.name].get(row_id)

    def require(self, table: SyncTable[RowT], row_id: UUID) -> RowT:
        row = self.get(table, row_id)
        if row is None:
            raise NotFoundError(ErrorCode.NOT_FOUND, f"{table.name} has no row {row_id}.")
        return row

    def list_loaded(self, table: SyncTable[RowT]) -> list[RowT]:
        return list(self._rows[table.name].values())

    def list_changes(self, table: SyncTable[RowT]) -> list[RowChange[RowT]]:
        """Return every row that was put, flushed or not, with its value before the first put."""
        return [
            RowChange(previous, self._rows[table.name][row_id])
            for row_id, previous in self._previous_rows[table.name].items()
        ]

    def put(self, table: SyncTable[RowT], row: RowT) -> None:
        self._previous_rows[table.name].setdefault(row.id, self.get(table, row.id))
        self._rows[table.name][row.id] = row
        self._unflushed_rows[table.name][row.id] = row

    def update_profile(self, **values: object) -> None:
        self.put(PROFILES, self.profile.model_copy(update=values))

    async def flush(self) -> None:
        """Write the changed rows, except the profile, with one upsert per table."""
        for table in SYNC_TABLES:
            if table is not PROFILES and table.name in self._unflushed_rows:
                await self._upsert_rows(table, self._unflushed_rows.pop(table.name).values())

    async def save_changes(self) -> None:
        """Flush, then write the profile, so that its `synced_at` is always the user's latest."""
        if any(self._previous_rows.values()):
            await self.flush()
            await self._upsert_rows(PROFILES, [self.profile])

    async def _upsert_rows(self, table: SyncTable[RowT], rows: Iterable[RowT]) -> None:
        values = [
            table.get_column_values(row, self.user_id, self._advance_synced_at()) for row in rows
        ]
        await self._connection.execute(table.upsert, {"rows": values})

    def _advance_synced_at(self) -> datetime:
        self._last_synced_at = max(self.now, self._last_synced_at + _SYNCED_AT_STEP)
        return self._last_synced_at


@asynccontextmanager
async def edit_user_rows(
    session: AsyncSession, user_id: UUID, now: datetime
) -> AsyncIterator[UserRows]:
    """Lock the user's profile until the transaction ends, and save the changes on exit.

    To edit several users in one transaction, call `lock_profiles` first.
    """
    connection = await session.connection()
    result = await connection.execute(_LOCK_PROFILE, {"user_id": user_id, "now": now})
    stored = result.one_or_none()
    if stored is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"User {user_id} does not exist.")
    profile = ProfileRow.model_validate_json(stored.profile_json)
    rows = UserRows(session, connection, profile, stored.synced_at, now)
    yield rows
    await rows.save_changes()


async def lock_profiles(session: AsyncSession, *user_ids: UUID) -> None:
    """Lock in ascending id order, so that two users who act on each other cannot deadlock."""
    statement = select(Profile.user_id).where(Profile.user_id.in_(user_ids))
    await session.execute(statement.order_by(Profile.user_id).with_for_update())
