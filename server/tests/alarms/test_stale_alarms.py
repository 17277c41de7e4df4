from datetime import timedelta

import pytest

from tests.support.database import hold_locks, start_blocked_task
from weirline.alarms.jobs import STALE_ALARM_JOB
from weirline.scheduler import run_job


@pytest.fixture
def report_without_level(context, clock, station):
    """Keep the site online for `minutes` without a reading, then run the job."""

    async def send_empty_reports(minutes):
        for _ in range(minutes // 4):
            clock.advance_time(timedelta(minutes=4))
            await station.send_reports({})
        await run_job(context, STALE_ALARM_JOB)

    return send_empty_reports


@pytest.fixture
async def stale_alarm(station, operator, report_without_level):
    await station.send_levels(3)
    await report_without_level(minutes=16)
    [alarm] = await operator.list_items("/alarms")
    return alarm


@pytest.fixture
async def manually_closed_alarm(operator, stale_alarm):
    await operator.fetch_json("POST", f"/alarms/{stale_alarm['id']}/acknowledge")
    await operator.fetch_json("POST", f"/alarms/{stale_alarm['id']}/close", {"note": "Sensor ordered"})


async def test_dead_sensor_at_online_site_opens_warning(station, stale_alarm):
    assert (stale_alarm["kind"], stale_alarm["level"]) == ("offline", "warning")
    assert stale_alarm["pointId"] == station.point_id


async def test_next_reading_closes_alarm(station, operator, stale_alarm):
    await station.send_levels(3)

    assert (await operator.get_json(f"/alarms/{stale_alarm['id']}"))["closeNote"] == "auto"


async def test_continuing_outage_keeps_one_alarm(operator, stale_alarm, report_without_level):
    await report_without_level(minutes=16)

    assert [alarm["id"] for alarm in await operator.list_items("/alarms")] == [stale_alarm["id"]]


async def test_manual_close_opens_no_alarm_for_same_outage(
    operator, manually_closed_alarm, report_without_level
):
    await report_without_level(minutes=16)

    assert await operator.list_items("/alarms") == []


async def test_next_outage_opens_new_alarm(station, operator, manually_closed_alarm, report_without_level):
    await station.send_levels(3)
    await report_without_level(minutes=16)

    assert len(await operator.list_items("/alarms")) == 1


@pytest.mark.parametrize("patch", [{"low": None, "high": None}, {"staleAfterMin": 240}])
async def test_point_without_threshold_or_with_longer_interval_opens_none(
    station, admin, report_without_level, patch
):
    await admin.fetch_json("PATCH", f"/points/{station.point_id}", patch)
    await station.send_levels(3)
    await report_without_level(minutes=16)

    assert await admin.list_items("/alarms") == []


async def test_point_that_never_reported_opens_none(operator, report_without_level):
    await report_without_level(minutes=24)

    assert await operator.list_items("/alarms") == []


async def test_site_that_just_came_online_opens_none(clock, station, operator, report_without_level):
    await station.send_levels(3)
    clock.advance_time(timedelta(hours=1))
    await report_without_level(minutes=12)

    assert await operator.list_items("/alarms") == []


async def test_site_about_to_go_offline_opens_none(context, clock, station, operator):
    await station.send_levels(3)
    clock.advance_time(timedelta(seconds=30))
    await station.send_reports({"deviceStates": {"pump1": "running"}})
    clock.advance_time(timedelta(minutes=14, seconds=40))

    await run_job(context, STALE_ALARM_JOB)

    assert await operator.list_items("/alarms") == []


async def test_reading_committed_while_job_waits_opens_none(
    context, clock, station, operator, report_without_level
):
    await station.send_levels(3)
    await report_without_level(minutes=12)
    clock.advance_time(timedelta(minutes=4))
    store_reading = """
        WITH site AS (SELECT id FROM sites FOR NO KEY UPDATE)
        UPDATE points SET last_at = :now FROM site WHERE site_id = site.id
    """

    async with hold_locks(context, store_reading, now=clock.get_time()):
        job = await start_blocked_task(context, run_job(context, STALE_ALARM_JOB))
    await job

    assert await operator.list_items("/alarms") == []
