from datetime import timedelta

import pytest

from tests.support.times import build_level_report, parse_time


@pytest.mark.parametrize(
    ("value", "expected_kind", "expected_level"),
    [(6, "high", "warning"), (6.5, "high", "critical"), (0.8, "low", "warning"), (0.7, "low", "critical")],
)
async def test_breach_opens_alarm_of_matching_kind_and_level(
    station, operator, value, expected_kind, expected_level
):
    await station.send_levels(value)

    [alarm] = await operator.list_items("/alarms")
    assert (alarm["kind"], alarm["level"], alarm["value"]) == (expected_kind, expected_level, value)


async def test_critical_reading_upgrades_warning_and_notifies_again(station, operator):
    await station.send_levels(6, 6.5)

    messages = await operator.list_items("/messages")
    assert [message["title"] for message in messages if message["kind"] == "alarm"] == [
        "Now critical: Level high",
        "Warning: Level high",
    ]


async def test_open_alarm_sets_site_status(station, operator):
    await station.send_levels(6)

    assert (await operator.get_json(f"/sites/{station.id}"))["status"] == "alarm"


async def test_three_in_range_readings_close_alarm(station, operator):
    await station.send_levels(6, 3, 3, 3)

    [alarm] = await operator.list_items("/alarms", view="history")
    assert (alarm["status"], alarm["closeNote"]) == ("closed", "auto")


async def test_value_equal_to_threshold_is_in_range(station, operator):
    await station.send_levels(1, 5)

    assert await operator.list_items("/alarms") == []


async def test_alarm_keeps_critical_level_and_worst_value(station, operator):
    await station.send_levels(5.5, 8, 5.1)

    [alarm] = await operator.list_items("/alarms")
    assert (alarm["level"], alarm["startValue"], alarm["value"], alarm["threshold"]) == (
        "critical",
        5.5,
        8,
        5,
    )


async def test_opposite_breach_supersedes_alarm(station, operator):
    await station.send_levels(6, 0.9)

    [closed_alarm] = await operator.list_items("/alarms", view="history")
    [open_alarm] = await operator.list_items("/alarms")
    assert (closed_alarm["kind"], closed_alarm["closeNote"], open_alarm["kind"]) == (
        "high",
        "superseded",
        "low",
    )


async def test_breach_resets_in_range_count(station, operator):
    await station.send_levels(6, 3, 3, 6, 3, 3)

    assert await operator.list_items("/alarms", view="history") == []


@pytest.mark.parametrize(("patch", "expected_open_count"), [({"high": 5.5}, 1), ({"name": "Wet well"}, 0)])
async def test_only_threshold_edit_resets_in_range_count(station, admin, patch, expected_open_count):
    await station.send_levels(6, 3, 3)
    await admin.fetch_json("PATCH", f"/points/{station.point_id}", patch)

    await station.send_levels(3)

    assert len(await admin.list_items("/alarms")) == expected_open_count


async def test_duplicate_and_late_readings_do_not_count_towards_auto_close(clock, station, operator):
    await station.send_levels(6, 3)
    now = clock.get_time()

    for at in (now, now, now - timedelta(minutes=1)):
        await station.send_reports(build_level_report(at, 3))

    assert len(await operator.list_items("/alarms")) == 1


async def test_alarm_takes_times_from_readings_in_timestamp_order(clock, station, operator):
    times = [clock.get_time() - timedelta(minutes=age_min) for age_min in (9, 8, 7, 6)]
    reports = [build_level_report(at, value) for at, value in zip(times, (6, 3, 3, 3), strict=True)]

    await station.send_reports(reports[::-1])

    [alarm] = await operator.list_items("/alarms", view="history")
    assert (parse_time(alarm["startAt"]), parse_time(alarm["closedAt"])) == (times[0], times[3])
