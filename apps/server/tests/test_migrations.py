from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from emberday.models.base import Base


async def test_migrations_produce_the_models(engine):
    async with engine.connect() as connection:
        differences = await connection.run_sync(
            lambda connection: compare_metadata(
                MigrationContext.configure(connection), Base.metadata
            )
        )

    assert differences == []
