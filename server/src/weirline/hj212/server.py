"""The TCP listener for HJ 212 loggers."""

import asyncio
import logging
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI

from weirline.context import AppContext
from weirline.hj212.connection import serve_connection

logger = logging.getLogger(__name__)

# Per worker process.
MAX_CONNECTION_COUNT = 2_000


@asynccontextmanager
async def listen_for_loggers(context: AppContext, host: str, port: int) -> AsyncIterator[asyncio.Server]:
    tasks: set[asyncio.Task[None]] = set()

    async def run_connection(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        try:
            # OSError includes the idle timeout and a reset by the logger.
            with suppress(OSError):
                await serve_connection(context, reader, writer)
        except Exception:
            logger.exception("HJ 212 connection from %s failed", writer.get_extra_info("peername"))
        finally:
            # close() would wait without limit for a peer that does not read its replies.
            writer.transport.abort()

    def accept_connection(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        if len(tasks) >= MAX_CONNECTION_COUNT:
            writer.close()
            return
        task = asyncio.create_task(run_connection(reader, writer))
        tasks.add(task)
        task.add_done_callback(tasks.discard)

    # With SO_REUSEPORT every worker binds the port, and the kernel distributes the connections.
    server = await asyncio.start_server(
        accept_connection,
        host,
        port,
        reuse_port=hasattr(socket, "SO_REUSEPORT"),
        backlog=MAX_CONNECTION_COUNT,
    )
    try:
        yield server
    finally:
        server.close()
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)


@asynccontextmanager
async def run_hj212_server(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    if context.config.hj212_port is None:
        yield
        return
    async with listen_for_loggers(context, context.config.host, context.config.hj212_port):
        yield
