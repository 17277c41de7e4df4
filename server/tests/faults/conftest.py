from contextlib import AsyncExitStack

import pytest

from dev.databases import create_temporary_database
from tests.support.deployment import Deployment, GatewayFleet


@pytest.fixture
async def deployment():
    async with create_temporary_database() as database_url, AsyncExitStack() as exit_stack:
        yield Deployment(database_url, exit_stack)


@pytest.fixture
def server_environment():
    return {}


@pytest.fixture
async def server(deployment, server_environment):
    return await deployment.start_server(**server_environment)


@pytest.fixture
async def factory(deployment, server):
    """Overrides the in-process factory, so that `admin` and `station` use the real process."""
    return await deployment.create_factory(server)


@pytest.fixture
async def fleet(factory, admin, server):
    stations = [await factory.create_station(admin, name=f"Site {index}") for index in range(6)]
    return GatewayFleet(stations, server.url)
