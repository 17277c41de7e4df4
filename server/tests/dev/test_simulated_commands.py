from uuid import uuid4

import pytest

from dev.county.sites import SITES
from dev.simulator.gateway import Gateway
from weirline.commands.schemas import GatewayCommand

SITE_BY_KEY = {site.key: site for site in SITES}


class RecordingTransport:
    def __init__(self):
        self.commands = []
        self.reports = []
        self.statuses = []

    async def send_report(self, report):
        self.reports.append(report)

    async def poll_commands(self):
        return self.commands

    async def send_result(self, command_id, result):
        self.statuses.append(result.status)


def build_command(action, value=None, device_code="pump2", expires_in_s=60):
    return GatewayCommand(
        id=uuid4(), device_code=device_code, action=action, value=value, expires_in_s=expires_in_s
    )


@pytest.fixture
def transport():
    return RecordingTransport()


@pytest.fixture
def gateway(transport):
    return Gateway(SITE_BY_KEY["nanmen"], transport)


async def deliver_commands(gateway, transport, *commands):
    transport.commands = commands
    await gateway.handle_commands(transport)


async def test_state_and_readings_follow_commands(gateway, transport):
    await deliver_commands(
        gateway, transport, build_command("start"), build_command("set", 25), build_command("stop")
    )

    started, slowed, stopped = (report.readings["pump2_current"] for report in transport.reports)
    assert [report.device_states["pump2"] for report in transport.reports] == [
        "running",
        "running",
        "stopped",
    ]
    assert started > slowed > stopped == 0


async def test_repeated_command_is_answered_but_not_run_again(gateway, transport):
    start = build_command("start")

    await deliver_commands(gateway, transport, start, build_command("stop"), start)

    assert (transport.statuses, transport.reports[-1].device_states["pump2"]) == (["done"] * 3, "stopped")


async def test_expired_command_is_not_run(gateway, transport):
    await deliver_commands(gateway, transport, build_command("start", expires_in_s=0))

    assert transport.statuses == []


@pytest.mark.parametrize(("command_mode", "expected_statuses"), [("refuse", ["failed"]), ("ignore", [])])
async def test_command_mode_decides_the_result(gateway, transport, command_mode, expected_statuses):
    gateway.command_mode = command_mode

    await deliver_commands(gateway, transport, build_command("start"))

    assert transport.statuses == expected_statuses


async def test_faulty_pump_refuses_to_start(gateway, transport):
    await gateway.set_scenario("pump_fault")

    await deliver_commands(gateway, transport, build_command("start", device_code="pump1"))

    assert transport.statuses == ["failed"]
