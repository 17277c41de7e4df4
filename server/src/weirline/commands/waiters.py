"""The long polls that wait in this process, by site."""

import asyncio
import signal
import threading
from collections.abc import AsyncIterator, Callable, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager
from types import FrameType
from uuid import UUID

from fastapi import FastAPI

# Half of the connection pool, so that waking every poll at once does not starve users' requests.
MAX_CONCURRENT_CHECK_COUNT = 4


class CommandWaiters:
    def __init__(self) -> None:
        self.is_closed = False
        self.check_semaphore = asyncio.Semaphore(MAX_CONCURRENT_CHECK_COUNT)
        self._futures_by_site_id: dict[UUID, set[asyncio.Future[None]]] = {}

    @contextmanager
    def watch_site(self, site_id: UUID) -> Iterator[asyncio.Future[None]]:
        """Yield a future that completes when the site's commands may have changed, or on close."""
        future = asyncio.get_running_loop().create_future()
        futures = self._futures_by_site_id.setdefault(site_id, set())
        futures.add(future)
        try:
            yield future
        finally:
            futures.remove(future)
            if not futures:
                del self._futures_by_site_id[site_id]

    def handle_change(self, topic: str, ids: list[UUID]) -> None:
        if topic == "command":
            self._wake_sites(ids)

    def handle_reconnect(self) -> None:
        self._wake_sites(self._futures_by_site_id)

    def close(self) -> None:
        self.is_closed = True
        self._wake_sites(self._futures_by_site_id)

    def _wake_sites(self, site_ids: Iterable[UUID]) -> None:
        for site_id in site_ids:
            for future in self._futures_by_site_id.get(site_id, ()):
                if not future.done():
                    future.set_result(None)


@contextmanager
def observe_signal(signal_number: int, callback: Callable[[], None]) -> Iterator[None]:
    """Schedule `callback` on the event loop whenever the signal's existing handler runs."""
    handler = signal.getsignal(signal_number)
    if not callable(handler) or threading.current_thread() is not threading.main_thread():
        yield
        return
    loop = asyncio.get_running_loop()

    def handle_signal(received_number: int, frame: FrameType | None) -> None:
        loop.call_soon_threadsafe(callback)
        handler(received_number, frame)

    signal.signal(signal_number, handle_signal)
    try:
        yield
    finally:
        signal.signal(signal_number, handler)


@asynccontextmanager
async def run_command_waiters(app: FastAPI) -> AsyncIterator[None]:
    waiters = app.state.command_waiters = CommandWaiters()
    # Uvicorn waits for open requests before the lifespan exit, so its signals must end the polls.
    with (
        app.state.context.change_listener.subscribe(waiters),
        observe_signal(signal.SIGINT, waiters.close),
        observe_signal(signal.SIGTERM, waiters.close),
    ):
        yield
