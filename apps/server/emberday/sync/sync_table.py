from collections.abc import Sequence
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Label,
    Table,
    Text,
    Uuid,
    any_,
    bindparam,
    column,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.models.base import SyncedModel, get_table
from emberday.sync.base import SyncedRow, TableName

RowT = TypeVar("RowT", bound=SyncedRow)

# The subquery hides the array's length from PostgreSQL, which otherwise plans every execution anew.
_IDS = select(bindparam("ids", type_=ARRAY(Uuid))).scalar_subquery().cast(ARRAY(Uuid))


def match_any_id(id_column: ColumnElement[UUID]) -> ColumnElement[bool]:
    """Match the rows whose `id_column` is in the statement's `ids` parameter."""
    return id_column == any_(_IDS)


class SyncTable(Generic[RowT]):
    """A synced table: its API name, its row schema and its prebuilt Core statements."""

    def __init__(
        self,
        name: TableName,
        model: type[SyncedModel],
        row_type: type[RowT],
        *computed_columns: ColumnElement[Any],
    ) -> None:
        table = get_table(model)
        self.name = name
        self.row_type = row_type
        self.columns = table.columns
        self.alias_by_field = {name: field.alias for name, field in row_type.model_fields.items()}
        self.select_all = select(table, *computed_columns).where(
            table.c.user_id == bindparam("user_id")
        )
        self.select_by_ids = select(self.aggregate_json(match_any_id(table.c.id)))
        self.upsert = _build_upsert(table)
        self._select_by_users = select(table).where(table.c.user_id == any_(bindparam("user_ids")))
        self._stored_fields = [field for field in row_type.model_fields if field in table.columns]

    def aggregate_json(self, condition: ColumnElement[bool]) -> Label[Sequence[str]]:
        """Select the user's matching rows as one array of JSON texts, labelled with `name`.

        A statement can select several such columns, and so read many tables in one round trip.
        """
        row = self.select_all.where(condition).subquery().table_valued()
        return select(func.array_agg(func.to_json(row).cast(Text))).label(self.name)

    async def fetch_rows(
        self, session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
    ) -> list[RowT]:
        """Return the user's rows that meet `conditions`, deleted ones included."""
        statement = self.select_all.where(*conditions) if conditions else self.select_all
        result = await session.execute(statement, {"user_id": user_id})
        return [self.row_type.model_validate(row._asdict()) for row in result]

    async def fetch_rows_by_user(
        self, session: AsyncSession, user_ids: list[UUID]
    ) -> dict[UUID, list[RowT]]:
        rows_by_user: dict[UUID, list[RowT]] = {user_id: [] for user_id in user_ids}
        for row in await session.execute(self._select_by_users, {"user_ids": user_ids}):
            rows_by_user[row.user_id].append(self.row_type.model_validate(row._asdict()))
        return rows_by_user

    def get_column_values(self, row: RowT, user_id: UUID, synced_at: datetime) -> dict[str, Any]:
        values = {field: getattr(row, field) for field in self._stored_fields}
        return {**values, "user_id": user_id, "synced_at": synced_at}


def _build_upsert(table: Table) -> Insert:
    """Upsert any number of rows from the one parameter `rows`, a list of column values."""
    rows = (
        func.jsonb_to_recordset(bindparam("rows", type_=JSONB))
        .table_valued(*(column(stored.name, stored.type) for stored in table.columns))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(table.columns.keys(), select(rows))
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={value.name: value for value in statement.excluded if not value.primary_key},
    )
