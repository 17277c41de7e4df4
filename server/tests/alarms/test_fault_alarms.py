from datetime import timedelta

import pytest

from tests.support.times import build_state_report


async def send_states(station, *states):
    for state in states:
        await station.send_reports({"deviceStates": {"pump1": state}})


async def test_repeated_fault_opens_one_critical_alarm(station, operator):
    await send_states(station, "fault", "fault")

    [alarm] = await operator.list_items("/alarms")
    assert (alarm["kind"], alarm["level"], alarm["deviceId"]) == (
        "device_fault",
        "critical",
        station.device_id,
    )


@pytest.mark.parametrize(
    ("state", "expected_notes"), [("running", ["auto"]), ("stopped", ["auto"]), ("unknown", [])]
)
async def test_only_running_or_stopped_closes_alarm(station, operator, state, expected_notes):
    await send_states(station, "fault", state)

    assert [
        alarm["closeNote"] for alarm in await operator.list_items("/alarms", view="history")
    ] == expected_notes


async def test_older_state_does_not_close_alarm(clock, station, operator):
    await send_states(station, "fault")

    await station.send_reports(build_state_report(clock.get_time() - timedelta(minutes=1), "running"))

    assert len(await operator.list_items("/alarms")) == 1


@pytest.mark.parametrize(("delay_s", "expected_count"), [(0, 0), (1, 1)])
async def test_only_newer_fault_reopens_closed_alarm(clock, station, operator, delay_s, expected_count):
    at = clock.get_time()
    await station.send_reports(build_state_report(at, "fault"))
    [alarm] = await operator.list_items("/alarms")
    await operator.fetch_json("POST", f"/alarms/{alarm['id']}/acknowledge")
    await operator.fetch_json("POST", f"/alarms/{alarm['id']}/close", {"note": "Reset the relay"})

    await station.send_reports(build_state_report(at + timedelta(seconds=delay_s), "fault"))

    assert len(await operator.list_items("/alarms")) == expected_count
