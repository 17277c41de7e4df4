"""Creates, empties and drops the databases of development and tests."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import unquote, urlsplit
from uuid import uuid4

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.database import Base, connect_database
from weirline.migration import upgrade_database
from weirline.settings.models import Settings

DEFAULT_DATABASE_URL = "postgresql:///weirline_dev"


def get_development_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{name}" + (f"?{parts.query}" if parts.query else "")


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def quote_identifier(name: str) -> str:
    return '"' + name.replace('"', '""') + '"'


async def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    connection = await connect_database(replace_database_name(database_url, "postgres"))
    try:
        if not await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", name):
            await connection.execute(
                f"CREATE DATABASE {quote_identifier(name)} ENCODING 'UTF8' TEMPLATE template0"
            )
    finally:
        await connection.close()


async def drop_database(database_url: str) -> None:
    connection = await connect_database(replace_database_name(database_url, "postgres"))
    try:
        await connection.execute(
            f"DROP DATABASE {quote_identifier(get_database_name(database_url))} WITH (FORCE)"
        )
    finally:
        await connection.close()


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database on the development database's server."""
    database_url = replace_database_name(get_development_database_url(), f"weirline_test_{uuid4().hex[:12]}")
    await create_database_if_missing(database_url)
    try:
        await upgrade_database(database_url)
        yield database_url
    finally:
        await drop_database(database_url)


async def delete_all_records(session: AsyncSession) -> None:
    """Return the database to its state after migration. For small tables, DELETE is faster than TRUNCATE."""
    for table in reversed(Base.metadata.sorted_tables):
        await session.execute(table.delete())
    await session.execute(insert(Settings))
