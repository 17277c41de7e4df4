import asyncio
import time
from datetime import UTC, datetime
from typing import Literal, Protocol
from uuid import UUID

from dev.county.definitions import Condition, Scenario, SiteDefinition
from weirline.commands.schemas import CommandResult, GatewayCommand
from weirline.ingestion.reports import Report

REPORT_INTERVAL_S = 5
# A poll returns at once while a command is pending or the server is down.
POLL_DELAY_S = 1

CommandMode = Literal["execute", "refuse", "ignore"]


class ReportTransport(Protocol):
    async def send_report(self, report: Report) -> None:
        """Deliver `report`, or drop it if the server is unavailable."""


class CommandTransport(Protocol):
    async def poll_commands(self) -> list[GatewayCommand]:
        """Wait for commands. Return none if the server is unavailable."""

    async def send_result(self, command_id: UUID, result: CommandResult) -> None: ...


class Gateway:
    """The simulated gateway of one site, independent of its protocol."""

    def __init__(self, site: SiteDefinition, transport: ReportTransport) -> None:
        self.site = site
        self.scenario = site.initial_scenario
        self.command_mode: CommandMode = "execute"
        self._transport = transport
        self._run_overrides: dict[str, bool] = {}
        self._setpoints: dict[str, float] = {}
        # None marks an ignored command, which stays ignored when command_mode changes.
        self._result_by_command_id: dict[UUID, CommandResult | None] = {}
        # Prevents a report of the previous scenario from arriving after one of the new scenario.
        self._send_lock = asyncio.Lock()

    async def set_scenario(self, scenario: Scenario) -> None:
        """Also returns every device to automatic control."""
        self.scenario = scenario
        self._run_overrides.clear()
        self._setpoints.clear()
        await self.send_report()

    async def send_report(self) -> None:
        async with self._send_lock:
            if (report := self._compute_report()) is not None:
                await self._transport.send_report(report)

    async def send_reports_periodically(self) -> None:
        while True:
            await self.send_report()
            await asyncio.sleep(REPORT_INTERVAL_S)

    async def handle_commands(self, transport: CommandTransport) -> None:
        """Poll once. A command runs at most once, and only before its expiry."""
        poll_sent_at = time.monotonic()
        for command in await transport.poll_commands():
            is_expired = time.monotonic() - poll_sent_at >= command.expires_in_s
            if command.id not in self._result_by_command_id and not is_expired:
                self._result_by_command_id[command.id] = self._execute_command(command)
            if result := self._result_by_command_id.get(command.id):
                await transport.send_result(command.id, result)
                await self.send_report()

    async def poll_commands_continuously(self, transport: CommandTransport) -> None:
        while True:
            await self.handle_commands(transport)
            await asyncio.sleep(POLL_DELAY_S)

    def _compute_report(self) -> Report | None:
        condition = Condition(self.scenario, run_overrides=self._run_overrides, setpoints=self._setpoints)
        return self.site.compute_report(datetime.now(UTC), condition)

    def _execute_command(self, command: GatewayCommand) -> CommandResult | None:
        report = self._compute_report()
        if report is None or self.command_mode == "ignore":
            return None
        if self.command_mode == "refuse":
            return CommandResult(status="failed", reason="控制柜处于就地模式")
        state = report.device_states.get(command.device_code)
        if state is None:
            return CommandResult(status="failed", reason="网关未接入该设备")
        if state == "fault" and command.action != "stop":
            return CommandResult(status="failed", reason="热继电器已跳闸")
        if command.value is None:
            self._run_overrides[command.device_code] = command.action == "start"
        else:
            self._setpoints[command.device_code] = command.value
        return CommandResult(status="done")
