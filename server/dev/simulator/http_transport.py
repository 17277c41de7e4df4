import logging
from contextlib import suppress
from uuid import UUID

import httpx

from dev.county.definitions import SiteDefinition
from weirline.commands.schemas import CommandResult, GatewayCommand, GatewayCommandList
from weirline.ingestion.reports import Report

logger = logging.getLogger(__name__)

POLL_TIMEOUT_S = 25


class HttpTransport:
    def __init__(self, client: httpx.AsyncClient, site: SiteDefinition) -> None:
        self._client = client
        self._site = site
        self._headers = {"Authorization": f"Bearer {site.gateway_key}"}
        self._last_status_code: int | None = None

    async def send_report(self, report: Report) -> None:
        # Without `at`, the server uses its receipt time, which follows the adjustable clock.
        body = {"readings": report.readings, "deviceStates": report.device_states}
        try:
            response = await self._client.post("/gateway/reports", json=body, headers=self._headers)
        except httpx.TransportError:
            # The server is starting or stopped; the next report is the retry.
            return
        if response.is_error and response.status_code != self._last_status_code:
            logger.warning(
                "Report of site %s failed with status %d: %s",
                self._site.key,
                response.status_code,
                response.text,
            )
        self._last_status_code = response.status_code

    async def poll_commands(self) -> list[GatewayCommand]:
        try:
            response = await self._client.get(
                "/gateway/commands",
                params={"timeoutS": POLL_TIMEOUT_S},
                headers=self._headers,
                timeout=POLL_TIMEOUT_S + 10,
            )
        except httpx.TransportError:
            return []
        # `send_report` logs a refused key.
        return GatewayCommandList.model_validate_json(response.content).items if response.is_success else []

    async def send_result(self, command_id: UUID, result: CommandResult) -> None:
        # If the result is lost, the next poll returns the command and the result is sent again.
        with suppress(httpx.TransportError):
            await self._client.post(
                f"/gateway/commands/{command_id}/result", json=result.model_dump(), headers=self._headers
            )
