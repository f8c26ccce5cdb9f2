from collections.abc import Mapping
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, any_, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.models.base import SyncedModel
from emberday.sync.base import SyncedRow, TableName

RowT = TypeVar("RowT", bound=SyncedRow)


class SyncTable(Generic[RowT]):
    """A synced table: its API name, its row schema and its prebuilt Core statements."""

    def __init__(
        self,
        name: TableName,
        model: type[SyncedModel],
        row_type: type[RowT],
        *computed_columns: ColumnElement[Any],
    ) -> None:
        table = model.metadata.tables[model.__tablename__]
        self.name = name
        self.row_type = row_type
        self.columns = table.columns
        self.select_all = select(table, *computed_columns).where(
            table.c.user_id == bindparam("user_id")
        )
        self.select_by_ids = self.select_all.where(table.c.id == any_(bindparam("ids")))
        self._select_by_users = select(table).where(table.c.user_id == any_(bindparam("user_ids")))
        insert_row = insert(table)
        self.upsert = insert_row.on_conflict_do_update(
            constraint=table.primary_key,
            set_={
                column.name: insert_row.excluded[column.name]
                for column in table.columns
                if not column.primary_key
            },
        )
        self._stored_fields = [field for field in row_type.model_fields if field in table.columns]

    async def fetch_rows(
        self, session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
    ) -> list[RowT]:
        """Return the user's rows that meet `conditions`, deleted ones included."""
        statement = self.select_all.where(*conditions) if conditions else self.select_all
        return await self.execute_select(session, statement, {"user_id": user_id})

    async def fetch_rows_by_user(
        self, session: AsyncSession, user_ids: list[UUID]
    ) -> dict[UUID, list[RowT]]:
        rows_by_user: dict[UUID, list[RowT]] = {user_id: [] for user_id in user_ids}
        for row in await session.execute(self._select_by_users, {"user_ids": user_ids}):
            rows_by_user[row.user_id].append(self.row_type.model_validate(row._asdict()))
        return rows_by_user

    async def execute_select(
        self, session: AsyncSession, statement: Executable, parameters: Mapping[str, object]
    ) -> list[RowT]:
        result = await session.execute(statement, parameters)
        return [self.row_type.model_validate(row._asdict()) for row in result]

    def get_column_values(self, row: RowT, user_id: UUID, synced_at: datetime) -> dict[str, Any]:
        values = {field: getattr(row, field) for field in self._stored_fields}
        return {**values, "user_id": user_id, "synced_at": synced_at}
