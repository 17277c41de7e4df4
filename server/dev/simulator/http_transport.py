import logging

import httpx

from dev.county.definitions import SiteDefinition
from weirline.ingestion.reports import Report

logger = logging.getLogger(__name__)


class HttpTransport:
    def __init__(self, client: httpx.AsyncClient, site: SiteDefinition) -> None:
        self._client = client
        self._site = site
        self._last_status_code: int | None = None

    async def send_report(self, report: Report) -> None:
        # Without `at`, the server uses its receipt time, which follows the adjustable clock.
        body = {"readings": report.readings, "deviceStates": report.device_states}
        headers = {"Authorization": f"Bearer {self._site.gateway_key}"}
        try:
            response = await self._client.post("/gateway/reports", json=body, headers=headers)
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
