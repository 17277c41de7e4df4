import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import text

from weirline.database import connect_database

LOCK_WAIT_TIMEOUT_S = 10
COUNT_LOCK_WAITERS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND cardinality(pg_blocking_pids(pid)) > 0
"""


async def fetch_rows(context, sql):
    async with context.session_factory() as session:
        return [tuple(row) for row in await session.execute(text(sql))]


async def terminate_listen_connection(context):
    await fetch_rows(
        context,
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = 'weirline_listener'",
    )


@asynccontextmanager
async def hold_locks(context, sql, **parameters):
    """Run `sql` in a transaction that commits when the block ends."""
    async with context.session_factory.begin() as session:
        await session.execute(text(sql), parameters)
        yield


def hold_site_lock(context, site_id):
    return hold_locks(context, "SELECT FROM sites WHERE id = :id FOR NO KEY UPDATE", id=site_id)


async def start_blocked_task(context, coroutine):
    """Start `coroutine`, and return its task once it waits for a database lock or has finished."""
    connection = await connect_database(context.config.database_url)
    try:
        initial_count = await connection.fetchval(COUNT_LOCK_WAITERS)
        task = asyncio.create_task(coroutine)
        async with asyncio.timeout(LOCK_WAIT_TIMEOUT_S):
            while not task.done() and await connection.fetchval(COUNT_LOCK_WAITERS) <= initial_count:
                pass
        return task
    finally:
        await connection.close()
