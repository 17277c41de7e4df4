import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from typing import Protocol
from uuid import UUID

from weirline.database import CONNECT_TIMEOUT_S, DATABASE_ERRORS, connect_database
from weirline.realtime.changes import CHANNEL, parse_payload

logger = logging.getLogger(__name__)

RECONNECT_DELAY_S = 1
PING_INTERVAL_S = 10


class ChangeSubscriber(Protocol):
    """Both methods run on the event loop and must not block."""

    def handle_change(self, topic: str, ids: list[UUID]) -> None: ...

    def handle_reconnect(self) -> None:
        """Called when LISTEN is established, since earlier notifications were missed."""


class ChangeListener:
    """Holds this process's LISTEN connection and passes each change to the subscribers."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscribers: set[ChangeSubscriber] = set()

    @contextmanager
    def subscribe(self, subscriber: ChangeSubscriber) -> Iterator[None]:
        self._subscribers.add(subscriber)
        try:
            yield
        finally:
            self._subscribers.discard(subscriber)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._listen_until_disconnect()
            except DATABASE_ERRORS as error:
                logger.warning("LISTEN connection failed: %s", type(error).__name__)
            except Exception:
                # If this task ended, no command would wake a long poll and no alarm would reach a phone.
                logger.exception("LISTEN connection failed unexpectedly")
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _listen_until_disconnect(self) -> None:
        connection = await connect_database(self._database_url, application_name="weirline_listener")
        try:
            terminated = asyncio.Event()
            connection.add_termination_listener(lambda _connection: terminated.set())
            await connection.add_listener(CHANNEL, self._dispatch_notification)
            for subscriber in list(self._subscribers):
                subscriber.handle_reconnect()
            while not terminated.is_set():
                try:
                    await asyncio.wait_for(terminated.wait(), PING_INTERVAL_S)
                except TimeoutError:
                    # A half-open TCP connection is only detected by writing to it.
                    await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_S)
        finally:
            connection.terminate()

    def _dispatch_notification(self, _connection: object, _pid: int, _channel: str, payload: object) -> None:
        if self._subscribers:
            topic, ids = parse_payload(str(payload))
            for subscriber in list(self._subscribers):
                subscriber.handle_change(topic, ids)
