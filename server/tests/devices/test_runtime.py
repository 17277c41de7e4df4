from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest

from tests.support.times import build_state_report
from weirline.devices.runtime import compute_runtimes

MINUTE = timedelta(minutes=1)


@pytest.fixture
def measure_runtime(context, station):
    """Report states by minute, and return the runtime in minutes and the starts of minutes 0 to 100."""
    start_at = context.clock.get_time() - 200 * MINUTE
    device_id = UUID(station.device_id)

    async def compute_totals(state_by_minute):
        await station.send_reports(
            [
                build_state_report(start_at + minute * MINUTE, state)
                for minute, state in state_by_minute.items()
            ]
        )
        async with context.session_factory() as session:
            runtimes = await compute_runtimes(
                session, [device_id], start_at, start_at + 100 * MINUTE, 15 * MINUTE
            )
        return runtimes[device_id].runtime_s / 60, runtimes[device_id].start_count

    return compute_totals


async def test_device_without_reports_has_no_runtime(measure_runtime):
    assert await measure_runtime({}) == (0, 0)


async def test_runtime_lasts_until_the_next_state(measure_runtime):
    states = {0: "stopped", 5: "running", 15: "fault", 20: "running", 22: "stopped"}

    assert await measure_runtime(states) == (12, 2)


async def test_outage_is_neither_runtime_nor_a_start(measure_runtime):
    assert await measure_runtime({0: "stopped", 5: "running", 60: "running", 65: "stopped"}) == (20, 1)


async def test_first_report_is_not_a_start(measure_runtime):
    assert await measure_runtime({5: "running", 10: "stopped"}) == (5, 0)


@pytest.mark.parametrize(("known_state", "expected_start_count"), [("running", 0), ("stopped", 1)])
async def test_start_after_unknown_depends_on_last_known_state(
    measure_runtime, known_state, expected_start_count
):
    _, start_count = await measure_runtime({-9: known_state, -5: "unknown", 5: "running"})

    assert start_count == expected_start_count


async def test_runtime_is_clipped_to_the_range(measure_runtime):
    states = {-10: "stopped", -5: "running", 3: "stopped", 96: "running", 104: "stopped"}

    assert await measure_runtime(states) == (7, 1)


async def test_runtime_is_split_at_local_midnight(clock, operator, station):
    midnight = (
        clock.get_time()
        .astimezone(ZoneInfo("Asia/Shanghai"))
        .replace(hour=0, minute=0, second=0, microsecond=0)
    )
    clock.set_time(midnight + 60 * MINUTE)
    states = {-20: "stopped", -10: "running", 2: "stopped"}
    await station.send_reports(
        [build_state_report(midnight + minute * MINUTE, state) for minute, state in states.items()]
    )

    week = await operator.get_json(f"/devices/{station.device_id}/runtime")
    device = await operator.get_json(f"/devices/{station.device_id}")

    assert [(day["runtimeS"], day["startCount"]) for day in week["days"]] == [(0, 0)] * 5 + [
        (600, 1),
        (120, 0),
    ]
    assert device["today"] == {"runtimeS": 120, "startCount": 0}
