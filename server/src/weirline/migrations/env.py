import asyncio

from alembic import context
from sqlalchemy import Connection

import weirline.features  # noqa: F401  (registers every table)
from weirline.config import DatabaseConfig
from weirline.database import Base, create_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    engine = create_engine(DatabaseConfig().database_url)
    async with engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


# `weirline migrate` supplies a connection; the `alembic` command does not.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(connect_and_run_migrations())
