"""Real `weirline serve` processes on a database of their own, and gateways that retry as the docs advise."""

import asyncio
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path

import httpx

from dev.config import create_development_config
from dev.databases import get_database_name, replace_database_name
from dev.fakes import AdjustableClock, RecordingMailSender
from dev.server_process import run_server_process
from tests.support.factories import Factory
from weirline.app import create_app
from weirline.database import connect_database

TIMEOUT_S = 90
RETRY_DELAY_S = 0.05
# Each cycle opens one warning and closes it automatically.
LEVEL_CYCLE = [5.5, 3, 3.25, 3.5, 4]
CYCLE_COUNT = 8
REPORT_COUNT = len(LEVEL_CYCLE) * CYCLE_COUNT


async def wait_until(is_satisfied):
    async with asyncio.timeout(TIMEOUT_S):
        while not await is_satisfied():  # noqa: ASYNC110  (the condition is in another process)
            await asyncio.sleep(RETRY_DELAY_S)


class Deployment:
    def __init__(self, database_url, exit_stack):
        self.database_url = database_url
        self._exit_stack = exit_stack

    async def start_server(self, **environment):
        return await self._exit_stack.enter_async_context(
            run_server_process(self.database_url, **environment)
        )

    async def create_factory(self, server):
        config = create_development_config(self.database_url, Path())
        app = create_app(config, AdjustableClock(), RecordingMailSender(), jobs=[])
        await self._exit_stack.enter_async_context(app.router.lifespan_context(app))
        transport = await self._exit_stack.enter_async_context(httpx.AsyncHTTPTransport())
        return Factory(transport, app.state.context, server.url)

    @asynccontextmanager
    async def connect(self, database_name=None):
        url = replace_database_name(self.database_url, database_name) if database_name else self.database_url
        connection = await connect_database(url)
        try:
            yield connection
        finally:
            await connection.close()

    async def fetch_value(self, query):
        async with self.connect() as connection:
            return await connection.fetchval(query)

    @asynccontextmanager
    async def disconnect_database(self):
        """Terminate every connection to this deployment's database, and refuse new ones in the block."""
        name = get_database_name(self.database_url)
        async with self.connect("postgres") as connection:
            await connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
            await connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = $1 AND backend_type = 'client backend'",
                name,
            )
            try:
                yield
            finally:
                await connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")

    async def count_records(self):
        return {
            "readings": await self.fetch_value("SELECT count(*) FROM readings"),
            "alarms": await self.fetch_value("SELECT count(*) FROM alarms"),
            "messages": await self.fetch_value("SELECT count(*) FROM messages WHERE kind = 'alarm'"),
            "wrong_rollups": await self.fetch_value("""
                SELECT count(*) FROM hourly_rollups FULL JOIN (
                    SELECT series_id, date_trunc('hour', at, 'UTC') AS hour,
                        min(value), max(value), sum(value), count(*)
                    FROM readings GROUP BY 1, 2
                ) AS raw USING (series_id, hour)
                WHERE (min_value, max_value, value_sum, reading_count) IS DISTINCT FROM (min, max, sum, count)
            """),
        }


class GatewayFleet:
    """Sends each station's reports in order, repeating each until it is acknowledged."""

    def __init__(self, stations, server_url):
        self.server_url = server_url
        self.acknowledged_count = 0
        self.status_codes = []
        self.has_partial_progress = asyncio.Event()
        self._stations = stations
        self._first_time = datetime.now(UTC).replace(microsecond=0) - timedelta(seconds=REPORT_COUNT)

    def get_expected_counts(self):
        """The result of `Deployment.count_records` after all reports, with one admin and no operators."""
        alarm_count = len(self._stations) * CYCLE_COUNT
        reading_count = len(self._stations) * REPORT_COUNT
        return {"readings": reading_count, "alarms": alarm_count, "messages": alarm_count, "wrong_rollups": 0}

    async def send_all_reports(self):
        async with asyncio.timeout(TIMEOUT_S):
            await asyncio.gather(*(self._send_station_reports(station) for station in self._stations))

    async def _send_station_reports(self, station):
        for index, level in enumerate(LEVEL_CYCLE * CYCLE_COUNT):
            at = self._first_time + timedelta(seconds=index)
            report = {"at": at.isoformat(), "readings": {"level": level}}
            await wait_until(lambda report=report: self._post_report(station, report))
            self.acknowledged_count += 1
            if index == REPORT_COUNT // 4:
                self.has_partial_progress.set()

    async def _post_report(self, station, report):
        with suppress(httpx.TransportError):
            response = await station.gateway.post(f"{self.server_url}/gateway/reports", json=report)
            self.status_codes.append(response.status_code)
            return response.is_success
        return False
