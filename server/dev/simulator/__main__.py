import asyncio

import httpx
import typer

from dev.county.sites import SITES
from dev.http_server import serve_until_stopped
from dev.simulator.control_api import create_control_app
from dev.simulator.gateway import Gateway
from dev.simulator.http_transport import HttpTransport


async def run_simulator(server_url: str, port: int) -> None:
    # With trust_env=False, proxy variables do not apply to the local server.
    async with httpx.AsyncClient(base_url=server_url, trust_env=False) as client:
        gateways = [Gateway(site, HttpTransport(client, site)) for site in SITES]
        async with asyncio.TaskGroup() as group:
            tasks = [group.create_task(gateway.send_reports_periodically()) for gateway in gateways]
            await serve_until_stopped(create_control_app(gateways), port)
            for task in tasks:
                task.cancel()


def simulate_gateways(server_url: str = "http://127.0.0.1:8000", port: int = 8001) -> None:
    """Send reports to --server-url, and serve the control API on loopback at --port."""
    asyncio.run(run_simulator(server_url, port))


if __name__ == "__main__":
    typer.run(simulate_gateways)
