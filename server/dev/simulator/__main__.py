import asyncio

import httpx
import typer

from dev.county.sites import SITES
from dev.http_server import serve_until_stopped
from dev.simulator.control_api import create_control_app
from dev.simulator.gateway import Gateway
from dev.simulator.hj212_transport import Hj212Transport
from dev.simulator.http_transport import HttpTransport


async def run_simulator(server_url: str, port: int, hj212_port: int) -> None:
    # With trust_env=False, proxy variables do not apply to the local server.
    async with (
        httpx.AsyncClient(base_url=server_url, trust_env=False) as client,
        asyncio.TaskGroup() as group,
    ):
        gateways = []
        tasks = []
        for site in SITES:
            if credentials := site.hj212_credentials:
                gateway = Gateway(site, Hj212Transport(client.base_url.host, hj212_port, credentials))
            else:
                transport = HttpTransport(client, site)
                gateway = Gateway(site, transport)
                tasks.append(group.create_task(gateway.poll_commands_continuously(transport)))
            tasks.append(group.create_task(gateway.send_reports_periodically()))
            gateways.append(gateway)
        await serve_until_stopped(create_control_app(gateways), port)
        for task in tasks:
            task.cancel()


def simulate_gateways(
    server_url: str = "http://127.0.0.1:8000", port: int = 8001, hj212_port: int = 8002
) -> None:
    """Report to --server-url and its --hj212-port, and serve the control API on loopback at --port."""
    asyncio.run(run_simulator(server_url, port, hj212_port))


if __name__ == "__main__":
    typer.run(simulate_gateways)
