"""Turns the changes that PostgreSQL announces into events for this process's WebSocket clients."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from itertools import islice
from uuid import UUID

from fastapi import FastAPI

from weirline.context import AppContext
from weirline.database import create_engine, create_session_factory
from weirline.realtime.access import refresh_access
from weirline.realtime.broadcasts import Broadcaster, filter_visible_sites
from weirline.realtime.client import CLOSE_TRY_AGAIN_LATER, RESYNC_FRAME, RealtimeClient
from weirline.realtime.schemas import SubscriptionFrame

logger = logging.getLogger(__name__)

# The pause after each flush, during which changes to the same record coalesce.
FLUSH_PAUSE_S = 0.04
FLUSH_TIMEOUT_S = 20
ACTIVITY_INTERVAL_S = 2
# Session expiry is the only loss of access that publishes no change.
ACCESS_CHECK_INTERVAL_S = 600
# A detail takes several queries, so this limit bounds the delay of the next alarm.
MAX_DETAILS_PER_FLUSH = 3
# Beyond this many changed sites or alarms, clients refetch instead.
MAX_RECORDS_PER_FLUSH = 500


class RealtimeHub:
    """One task loads and queues all events, so a client never receives an older state after a newer one."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        # With its own connection the hub never waits behind HTTP requests for the shared pool.
        self._engine = create_engine(context.config.database_url, pool_size=1)
        self._session_factory = create_session_factory(self._engine)
        self._clients: set[RealtimeClient] = set()
        self._pending_ids: defaultdict[str, set[UUID]] = defaultdict(set)
        # A dict keeps the order of arrival, so that no watched site starves.
        self._pending_detail_ids: dict[UUID, None] = {}
        self._reported_site_ids: set[UUID] = set()
        self._is_resync_pending = False
        self._has_pending_work = asyncio.Event()

    @contextmanager
    def add_client(self, client: RealtimeClient) -> Iterator[None]:
        self._clients.add(client)
        self._schedule_ids("access", {client.user_id})
        try:
            yield
        finally:
            self._clients.discard(client)

    def update_subscription(self, client: RealtimeClient, subscription: SubscriptionFrame) -> None:
        added_ids = set(subscription.watched_site_ids) - set(client.subscription.watched_site_ids)
        client.subscription = subscription
        # Covers a report between the client's own fetch and this frame.
        self._schedule_details(client.filter_visible_sites(added_ids))

    def handle_change(self, topic: str, ids: list[UUID]) -> None:
        if not self._clients:
            return
        changed_ids = set(ids)
        if topic in ("report", "site"):
            self._schedule_details(self._filter_watched_sites(changed_ids))
        if topic == "report":
            self._reported_site_ids |= changed_ids
        elif topic in ("access", "message"):
            self._schedule_ids(topic, changed_ids & self._get_user_ids())
        elif topic in ("alarm", "site"):
            self._schedule_ids(topic, changed_ids)

    def handle_reconnect(self) -> None:
        if self._clients:
            self._is_resync_pending = True
            self._schedule_access_check()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        tasks = [
            asyncio.create_task(self._flush_continuously()),
            asyncio.create_task(call_periodically(self._schedule_activities, ACTIVITY_INTERVAL_S)),
            asyncio.create_task(call_periodically(self._schedule_access_check, ACCESS_CHECK_INTERVAL_S)),
        ]
        try:
            with self._context.change_listener.subscribe(self):
                yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)
            await self._engine.dispose()

    def _get_user_ids(self) -> set[UUID]:
        return {client.user_id for client in self._clients}

    def _filter_watched_sites(self, site_ids: set[UUID]) -> set[UUID]:
        return {
            site_id
            for client in self._clients
            for site_id in client.subscription.watched_site_ids
            if site_id in site_ids and client.can_see_site(site_id)
        }

    def _schedule_ids(self, topic: str, ids: set[UUID]) -> None:
        if ids:
            self._pending_ids[topic] |= ids
            self._has_pending_work.set()

    def _schedule_details(self, site_ids: set[UUID]) -> None:
        if site_ids:
            self._pending_detail_ids.update(dict.fromkeys(site_ids))
            self._has_pending_work.set()

    def _schedule_activities(self) -> None:
        site_ids, self._reported_site_ids = self._reported_site_ids, set()
        self._schedule_ids("activity", site_ids)

    def _schedule_access_check(self) -> None:
        self._schedule_ids("access", self._get_user_ids())

    def _pop_detail_ids(self) -> list[UUID]:
        site_ids = list(islice(self._pending_detail_ids, MAX_DETAILS_PER_FLUSH))
        for site_id in site_ids:
            del self._pending_detail_ids[site_id]
        if self._pending_detail_ids:
            self._has_pending_work.set()
        return site_ids

    async def _flush_continuously(self) -> None:
        while True:
            await self._has_pending_work.wait()
            self._has_pending_work.clear()
            try:
                async with asyncio.timeout(FLUSH_TIMEOUT_S):
                    await self._flush_changes()
            except Exception:
                # Events and access changes were lost, so every client authenticates and refetches again.
                logger.exception("Realtime flush failed; closing %d clients", len(self._clients))
                for client in self._clients:
                    client.close(CLOSE_TRY_AGAIN_LATER)
            await asyncio.sleep(FLUSH_PAUSE_S)

    async def _flush_changes(self) -> None:
        pending_ids, self._pending_ids = self._pending_ids, defaultdict(set)
        is_resync_due, self._is_resync_pending = self._is_resync_pending, False
        detail_ids = self._pop_detail_ids()
        clients = list(self._clients)
        now = self._context.clock.get_time()
        # The session takes a connection only for its first query.
        async with self._session_factory() as session:
            # NOTIFY follows commit order, so a revocation applies before any change committed after it.
            await refresh_access(
                session, [client for client in clients if client.user_id in pending_ids["access"]], now
            )
            broadcaster = Broadcaster(session, clients, now)
            site_ids = filter_visible_sites(clients, pending_ids["site"])
            alarm_ids = pending_ids["alarm"]
            if is_resync_due or max(len(site_ids), len(alarm_ids)) > MAX_RECORDS_PER_FLUSH:
                for client in clients:
                    client.enqueue_frame(RESYNC_FRAME)
            else:
                await broadcaster.send_alarms(alarm_ids)
                await broadcaster.send_sites(site_ids)
            await broadcaster.send_messages(pending_ids["message"])
            await broadcaster.send_site_details(detail_ids)
            await broadcaster.send_site_activities(filter_visible_sites(clients, pending_ids["activity"]))


async def call_periodically(callback: Callable[[], None], interval_s: float) -> None:
    while True:
        await asyncio.sleep(interval_s)
        callback()


@asynccontextmanager
async def run_realtime_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.realtime_hub = RealtimeHub(app.state.context)
    async with app.state.realtime_hub.run():
        yield
