from alembic import command
from alembic.config import Config as AlembicConfig
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, func, select

from weirline.database import create_engine


def create_alembic_config(connection: Connection) -> AlembicConfig:
    config = AlembicConfig(attributes={"connection": connection})
    config.set_main_option("script_location", "weirline:migrations")
    return config


async def upgrade_database(database_url: str) -> None:
    """Apply all pending migrations in one transaction. Concurrent callers run in sequence."""
    engine = create_engine(database_url)
    try:
        async with engine.begin() as connection:
            await connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("upgrade_database"))))
            await connection.run_sync(lambda sync: command.upgrade(create_alembic_config(sync), "head"))
    finally:
        await engine.dispose()


async def is_database_current(database_url: str) -> bool:
    def is_at_head(connection: Connection) -> bool:
        head = ScriptDirectory.from_config(create_alembic_config(connection)).get_current_head()
        return MigrationContext.configure(connection).get_current_revision() == head

    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            return await connection.run_sync(is_at_head)
    finally:
        await engine.dispose()
