from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import DateTime, ForeignKey, ForeignKeyConstraint, Index, MetaData, Table, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

JsonObject = dict[str, JsonValue]
# Every row of a user references `users`, so that deleting that row erases the account.
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            JsonObject: JSONB(none_as_null=True),
            list[JsonObject]: JSONB,
        },
    )


class SyncedModel(Base):
    """A row that devices copy. Write it through `edit_user_rows`, which assigns `synced_at`."""

    __abstract__ = True

    user_id: Mapped[UserId] = mapped_column(primary_key=True, sort_order=-2)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    field_updated_at: Mapped[JsonObject]
    synced_at: Mapped[datetime]


def get_table(model: type[Base]) -> Table:
    """Return the Core table, whose statements skip the ORM's result processing."""
    return model.metadata.tables[model.__tablename__]


def create_sync_index() -> Index:
    return Index(None, "user_id", "synced_at")


def reference_own_row(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Return a foreign key that includes `user_id`, so it cannot reach another user's row."""
    return ForeignKeyConstraint(
        ["user_id", column_name], [f"{table_name}.user_id", f"{table_name}.id"], ondelete="CASCADE"
    )
