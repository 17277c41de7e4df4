"""Fails if the models differ from the schema that the migrations build."""

import asyncio

from alembic import command

from dev.databases import create_temporary_database
from weirline.database import create_engine
from weirline.migration import create_alembic_config


async def check_migrations() -> None:
    async with create_temporary_database() as database_url:
        engine = create_engine(database_url)
        async with engine.connect() as connection:
            await connection.run_sync(lambda sync: command.check(create_alembic_config(sync)))
        await engine.dispose()


if __name__ == "__main__":
    asyncio.run(check_migrations())
