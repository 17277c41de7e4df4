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

    def send_request(state_by_minute):
        return station.send_reports(
            [
                build_state_report(start_at + minute * MINUTE, state)
                for minute, state in state_by_minute.items()
            ]
        )

    return send_request


@pytest.fixture
def list_intervals(context, start_at):
    """Return the (first minute, last minute, state) of each interval."""

    async def fetch_intervals():
        rows = await fetch_rows(
            context, "SELECT start_at, last_reported_at, state FROM device_state_intervals ORDER BY 1"
        )
        return [
            ((first - start_at) / MINUTE, (last - start_at) / MINUTE, state) for first, last, state in rows
        ]

    return fetch_intervals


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


async def get_weekly_totals(client, station):
    runtime = await client.get_json(f"/devices/{station.device_id}/runtime")
    return runtime["runtimeS"] / 60, runtime["startCount"]


async def test_late_stop_inside_interval_counts_as_if_sent_in_order(admin, station, send_states):
    await send_states({0: "running", 10: "running", 20: "running", 30: "stopped"})

    await send_states({3: "stopped", 4: "stopped", 5: "running"})

    assert await get_weekly_totals(admin, station) == (28, 1)


async def test_runtime_between_two_late_stops_is_kept(admin, station, send_states):
    await send_states(dict.fromkeys(range(0, 100, 10), "running") | {100: "stopped"})

    await send_states({3: "stopped", 5: "running", 73: "stopped", 75: "running"})

    assert await get_weekly_totals(admin, station) == (96, 2)


async def test_report_after_late_stop_extends_newest_interval(send_states, list_intervals):
    await send_states({0: "running", 10: "running"})
    await send_states({3: "stopped"})

    await send_states({20: "running"})

    assert (await list_intervals())[1:] == [(3, 3, "stopped"), (10, 20, "running")]


async def test_resent_late_stop_changes_nothing(send_states, list_intervals):
    await send_states({0: "running", 10: "running"})
    await send_states({3: "stopped"})
    expected_intervals = await list_intervals()

    await send_states({0: "running", 3: "stopped", 10: "running"})

    assert await list_intervals() == expected_intervals


async def test_resent_states_change_nothing(send_states, list_intervals):
    for _ in range(2):
        await send_states({0: "running", 5: "running", 10: "stopped"})

    assert await list_intervals() == [(0, 5, "running"), (10, 10, "stopped")]


async def test_late_state_does_not_change_device(admin, station, start_at, send_states):
    await send_states({10: "running", 15: "running"})

    await send_states({5: "fault"})

    device = await admin.get_json(f"/devices/{station.device_id}")
    assert (device["state"], parse_time(device["stateSince"])) == ("running", start_at + 10 * MINUTE)
