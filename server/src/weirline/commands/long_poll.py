"""A long poll holds a database connection only while it checks for commands."""

import asyncio
import time
from contextlib import ExitStack

from fastapi import Request

from weirline.commands.delivery import deliver_commands
from weirline.commands.schemas import GatewayCommand
from weirline.commands.waiters import CommandWaiters
from weirline.context import AppContext
from weirline.ingestion.gateway_keys import get_gateway_site_id


async def wait_for_disconnect(request: Request) -> None:
    while (await request.receive())["type"] != "http.disconnect":
        pass


async def wait_for_commands(
    context: AppContext,
    waiters: CommandWaiters,
    key_hash: bytes,
    timeout_s: float,
    disconnect: asyncio.Future[None],
) -> list[GatewayCommand]:
    """Return the first deliverable commands, or none on timeout, `disconnect` or server shutdown."""
    received_at = context.clock.get_time()
    deadline = time.monotonic() + timeout_s
    while not waiters.is_closed and not disconnect.done():
        with ExitStack() as stack:
            async with waiters.check_semaphore, context.session_factory.begin() as session:
                site_id = await get_gateway_site_id(session, key_hash)
                # Watching starts before the check, so a command that commits in between is not missed.
                change = stack.enter_context(waiters.watch_site(site_id))
                commands = await deliver_commands(session, site_id, key_hash, received_at, context.clock)
            if commands or waiters.is_closed:
                return commands
            await asyncio.wait(
                [change, disconnect], timeout=deadline - time.monotonic(), return_when=asyncio.FIRST_COMPLETED
            )
            if not change.done():
                break
    return []
