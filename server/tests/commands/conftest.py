import pytest

from tests.support.commands import Pump


@pytest.fixture
async def pump(station, operator):
    """A stopped pump at an online site."""
    await station.send_reports({"deviceStates": {"pump1": "stopped"}})
    return Pump(station, operator)
