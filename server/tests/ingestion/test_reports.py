import json
from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.assertions import assert_error
from tests.support.database import fetch_rows, hold_locks, start_blocked_task
from tests.support.times import build_level_report, parse_time
from weirline.ingestion.jobs import MAX_REJECTIONS_PER_SITE, REJECTION_CLEANUP_JOB
from weirline.scheduler import run_job


@pytest.fixture
def get_point(admin, station):
    return lambda: admin.get_json(f"/points/{station.point_id}")


async def test_time_defaults_to_receipt_time(clock, station, get_point):
    sent_at = clock.get_time()

    await station.send_levels(3)

    assert sent_at <= parse_time((await get_point())["lastAt"]) <= clock.get_time()


@pytest.mark.parametrize("time_zone", ["Asia/Shanghai", "Asia/Kathmandu"])
async def test_time_without_offset_is_in_configured_zone(clock, admin, station, get_point, time_zone):
    await admin.fetch_json("PATCH", "/settings", {"timeZone": time_zone})
    now = clock.get_time()

    await station.send_reports(
        build_level_report(now.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None), 3)
    )

    assert parse_time((await get_point())["lastAt"]) == now


@pytest.mark.parametrize(
    ("offset", "expected_reasons"),
    [
        (timedelta(seconds=299), []),
        (timedelta(seconds=310), ["time_in_future"]),
        (timedelta(days=-366, minutes=1), []),
        (timedelta(days=-366, minutes=-1), ["time_too_old"]),
    ],
)
async def test_time_outside_window_is_rejected(clock, station, offset, expected_reasons):
    result = await station.send_reports(build_level_report(clock.get_time() + offset, 3))

    assert [rejection["reason"] for rejection in result["rejections"]] == expected_reasons


async def test_extreme_times_are_rejected(station):
    times = ["0001-01-01T00:00:00", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", 0, -1]

    result = await station.send_reports([{"at": at, "readings": {"level": 3}} for at in times])

    assert (result["storedCount"], len(result["rejections"])) == (0, len(times))


async def test_report_among_several_requires_time(clock, station):
    result = await station.send_reports([build_level_report(clock.get_time(), 3), {"readings": {"level": 4}}])

    assert result == {
        "storedCount": 1,
        "duplicateCount": 0,
        "rejections": [{"reportIndex": 1, "reason": "missing_time"}],
    }


async def test_duplicate_with_other_value_changes_nothing(clock, admin, station, get_point):
    now = clock.get_time()
    await station.send_reports(build_level_report(now, 3))

    result = await station.send_reports([build_level_report(now, 9)] * 2)

    assert (result["storedCount"], result["duplicateCount"]) == (0, 2)
    assert (await get_point())["recentValues"] == [3]
    assert await admin.list_items("/alarms") == []


async def test_late_reading_is_stored_without_changing_state(clock, admin, station, get_point):
    await station.send_levels(3)

    await station.send_reports(build_level_report(clock.get_time() - timedelta(minutes=1), 9))

    point = await get_point()
    assert (point["lastValue"], point["recentValues"]) == (3, [9, 3])
    assert await admin.list_items("/alarms") == []


async def test_unknown_code_rejects_only_its_item(station):
    result = await station.send_reports({"readings": {"flow": 1, "ｌｅｖｅｌ ": 3}})

    assert result["storedCount"] == 1
    assert result["rejections"] == [{"reportIndex": 0, "code": "flow", "reason": "unknown_point"}]


async def test_unstorable_code_is_sanitized_in_rejection(station):
    body = json.dumps({"readings": {"a\x00\ud800": 1, "x" * 5000: 1, "level": 3}})

    result = (await station.gateway.post("/gateway/reports", content=body)).json()

    assert [rejection["code"] for rejection in result["rejections"]] == ["a??", "x" * 64]


@pytest.mark.parametrize(
    ("report", "expected_status"),
    [
        ({}, "online"),
        ({"readings": {"level": None}}, "online"),
        ({"readings": {"level": 3, "flow": 1}}, "online"),
        ({"readings": {"level": "error", "flow": 1}}, "offline"),
        ({"at": 0, "readings": {"level": 3}}, "offline"),
        ({"temperature": 1}, "offline"),
    ],
)
async def test_report_counts_as_contact_unless_fully_rejected(admin, station, report, expected_status):
    await station.send_reports(report)

    assert (await admin.get_json(f"/sites/{station.id}"))["status"] == expected_status


async def test_last_report_time_is_capped_at_receipt_and_never_decreases(clock, admin, station):
    sent_at = clock.get_time()

    for offset in (timedelta(minutes=4), timedelta(hours=-1)):
        await station.send_reports(build_level_report(sent_at + offset, 3))

    site = await admin.get_json(f"/sites/{station.id}")
    assert sent_at <= parse_time(site["lastReportAt"]) <= clock.get_time()


async def test_clock_offset_is_recorded_for_rejected_time(context, clock, station):
    await station.send_reports(build_level_report(clock.get_time() + timedelta(hours=8), 3))

    assert await fetch_rows(context, "SELECT clock_offset_s FROM sites") == [
        (pytest.approx(8 * 3600, abs=10),)
    ]


async def test_rollups_equal_raw_readings_after_overlapping_batches(context, clock, station):
    now = clock.get_time()
    reports = [
        build_level_report(now - timedelta(minutes=7 * index), index % 11 - 2.5) for index in range(60)
    ]

    for batch in (reports[20:50], reports[:30], reports[::-1]):
        await station.send_reports(batch)

    rollups = await fetch_rows(
        context, "SELECT hour, min_value, max_value, value_sum, reading_count FROM hourly_rollups ORDER BY 1"
    )
    assert sum(reading_count for *_, reading_count in rollups) == 60
    assert rollups == await fetch_rows(
        context,
        "SELECT date_trunc('hour', at, 'UTC'), min(value), max(value), sum(value), count(*)"
        " FROM readings GROUP BY 1 ORDER BY 1",
    )


async def test_rotation_revokes_previous_key(factory, admin, station):
    await station.send_levels(3)

    key = (await admin.fetch_json("POST", f"/sites/{station.id}/gateway-key"))["key"]

    assert_error(await station.gateway.post("/gateway/reports", json={}), 401, "invalid_gateway_key")
    assert (await factory.create_client(key).post("/gateway/reports", json={})).status_code == 200


async def test_key_writes_only_to_own_site(factory, admin, get_point):
    await (await factory.create_station(admin)).send_levels(3)

    assert (await get_point())["lastValue"] is None


async def test_repeated_rejections_are_counted_in_one_row(context, station):
    await station.send_levels("error", "error")

    rows = await fetch_rows(context, "SELECT code, reason, occurrence_count FROM gateway_rejections")
    assert rows == [("level", "invalid_value", 2)]


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, MAX_REJECTIONS_PER_SITE), (8, 0)])
async def test_cleanup_bounds_rejections_by_count_and_age(context, clock, station, age_days, expected_count):
    for start in (0, 50, 100):
        await station.send_reports({"readings": dict.fromkeys(range(start, start + 50), 1)})
    clock.advance_time(timedelta(days=age_days))

    await run_job(context, REJECTION_CLEANUP_JOB)

    assert await fetch_rows(context, "SELECT count(*) FROM gateway_rejections") == [(expected_count,)]


async def test_cleanup_does_not_wait_for_rejections_being_written(context, clock, station):
    await station.send_levels("error")
    clock.advance_time(timedelta(days=8))

    async with hold_locks(context, "UPDATE gateway_rejections SET occurrence_count = 2"):
        job = await start_blocked_task(context, run_job(context, REJECTION_CLEANUP_JOB))
        assert job.done()
