import asyncio
from datetime import UTC, datetime
from typing import Protocol

from dev.county.definitions import Condition, Scenario, SiteDefinition
from weirline.ingestion.reports import Report

REPORT_INTERVAL_S = 5


class ReportTransport(Protocol):
    async def send_report(self, report: Report) -> None:
        """Deliver `report`, or drop it if the server is unavailable."""


class Gateway:
    """The simulated gateway of one site, independent of its protocol."""

    def __init__(self, site: SiteDefinition, transport: ReportTransport) -> None:
        self.site = site
        self.scenario = site.initial_scenario
        self._transport = transport
        # Prevents a report of the previous scenario from arriving after one of the new scenario.
        self._send_lock = asyncio.Lock()

    async def set_scenario(self, scenario: Scenario) -> None:
        self.scenario = scenario
        await self.send_report()

    async def send_report(self) -> None:
        async with self._send_lock:
            report = self.site.compute_report(datetime.now(UTC), Condition(self.scenario))
            if report is not None:
                await self._transport.send_report(report)

    async def send_reports_periodically(self) -> None:
        while True:
            await self.send_report()
            await asyncio.sleep(REPORT_INTERVAL_S)
