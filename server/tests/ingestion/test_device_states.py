from datetime import timedelta

import pytest

from tests.support.database import fetch_rows
from tests.support.times import build_state_report, parse_time

MINUTE = timedelta(minutes=1)


@pytest.fixture
def start_at(clock):
    return clock.get_time() - timedelta(hours=3)


@pytest.fixture
def send_states(station, start_at):
    """Send one request with a state for each minute offset from `start_at`."""

    def send(state_by_minute):
        return station.send_reports(
            [
                build_state_report(start_at + minute * MINUTE, state)
                for minute, state in state_by_minute.items()
            ]
        )

    return send


@pytest.fixture
def list_intervals(context, start_at):
    """Return the (first minute, last minute, state) of each interval."""

    async def fetch():
        rows = await fetch_rows(
            context, "SELECT start_at, last_reported_at, state FROM device_state_intervals ORDER BY 1"
        )
        return [
            ((first - start_at) / MINUTE, (last - start_at) / MINUTE, state) for first, last, state in rows
        ]

    return fetch


async def test_repeated_state_extends_interval(send_states, list_intervals):
    await send_states({0: "running", 5: "running"})
    await send_states({15: "stopped", 10: "running"})

    assert await list_intervals() == [(0, 10, "running"), (15, 15, "stopped")]


async def test_outage_starts_new_interval(send_states, list_intervals):
    await send_states({0: "running", 15: "running", 31: "running"})

    assert await list_intervals() == [(0, 15, "running"), (31, 31, "running")]


async def test_backfill_fills_gap_in_history(send_states, list_intervals):
    await send_states({0: "running", 60: "running"})

    await send_states({20: "stopped", 40: "running"})

    assert await list_intervals() == [
        (0, 0, "running"),
        (20, 20, "stopped"),
        (40, 40, "running"),
        (60, 60, "running"),
    ]


async def test_resent_states_change_nothing(send_states, list_intervals):
    for _ in range(2):
        await send_states({0: "running", 5: "running", 10: "stopped"})

    assert await list_intervals() == [(0, 5, "running"), (10, 10, "stopped")]


async def test_late_state_does_not_change_device(admin, station, start_at, send_states):
    await send_states({10: "running", 15: "running"})

    await send_states({5: "fault"})

    device = await admin.get_json(f"/devices/{station.device_id}")
    assert (device["state"], parse_time(device["stateSince"])) == ("running", start_at + 10 * MINUTE)
