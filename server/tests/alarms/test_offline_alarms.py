from datetime import timedelta

import pytest

from tests.support.database import hold_locks, start_blocked_task
from tests.support.times import build_level_report, parse_time
from weirline.alarms.jobs import OFFLINE_ALARM_JOB
from weirline.scheduler import run_job


@pytest.fixture
async def offline_alarm(context, clock, station, operator):
    await station.send_levels(3)
    clock.advance_time(timedelta(minutes=20))
    await run_job(context, OFFLINE_ALARM_JOB)
    [alarm] = await operator.list_items("/alarms")
    return alarm


async def test_outage_opens_warning_from_when_site_went_offline(operator, offline_alarm):
    [site] = await operator.list_items("/sites")

    assert (offline_alarm["kind"], offline_alarm["level"]) == ("offline", "warning")
    assert parse_time(offline_alarm["startAt"]) == parse_time(site["lastReportAt"]) + timedelta(minutes=15)


async def test_outage_sends_message(admin, offline_alarm):
    assert [message["title"] for message in await admin.list_items("/messages")] == ["Warning: Site offline"]


@pytest.mark.parametrize(
    ("age_s", "expected_status", "expected_count"), [(890, "online", 0), (901, "offline", 1)]
)
async def test_site_goes_offline_after_interval(
    context, clock, station, operator, age_s, expected_status, expected_count
):
    await station.send_levels(3)
    clock.advance_time(timedelta(seconds=age_s))

    await run_job(context, OFFLINE_ALARM_JOB)

    [site] = await operator.list_items("/sites")
    assert (site["status"], site["openAlarmCount"]) == (expected_status, expected_count)


async def test_site_that_never_reported_has_no_alarm(context, clock, station, operator):
    clock.advance_time(timedelta(days=1))

    await run_job(context, OFFLINE_ALARM_JOB)

    assert await operator.list_items("/alarms") == []


async def test_deleted_site_gets_no_alarm(context, clock, admin, station):
    await station.send_levels(3)
    await admin.fetch_json("DELETE", f"/sites/{station.id}")
    clock.advance_time(timedelta(days=1))

    await run_job(context, OFFLINE_ALARM_JOB)

    assert await admin.list_items("/alarms") == []


async def test_manually_closed_alarm_does_not_reopen_in_same_outage(context, operator, offline_alarm):
    await operator.fetch_json("POST", f"/alarms/{offline_alarm['id']}/acknowledge")
    await operator.fetch_json("POST", f"/alarms/{offline_alarm['id']}/close", {"note": "Power cut"})

    await run_job(context, OFFLINE_ALARM_JOB)

    assert await operator.list_items("/alarms") == []


@pytest.mark.parametrize(("age_min", "expected_note"), [(0, "auto"), (18, None)])
async def test_only_recent_report_closes_alarm(
    clock, station, operator, offline_alarm, age_min, expected_note
):
    await station.send_reports(build_level_report(clock.get_time() - timedelta(minutes=age_min), 3))

    assert (await operator.get_json(f"/alarms/{offline_alarm['id']}"))["closeNote"] == expected_note


async def test_next_outage_opens_new_alarm(context, clock, station, operator, offline_alarm):
    await station.send_reports({})
    clock.advance_time(timedelta(minutes=20))

    await run_job(context, OFFLINE_ALARM_JOB)

    [alarm] = await operator.list_items("/alarms")
    assert alarm["id"] != offline_alarm["id"]


async def test_longer_offline_interval_closes_alarm(context, admin, offline_alarm):
    await admin.fetch_json("PATCH", "/settings", {"offlineAfterMin": 60})

    await run_job(context, OFFLINE_ALARM_JOB)

    assert (await admin.get_json(f"/alarms/{offline_alarm['id']}"))["closeNote"] == "auto"


async def test_report_that_commits_during_job_prevents_alarm(context, clock, station, operator):
    await station.send_levels(3)
    clock.advance_time(timedelta(minutes=20))

    async with hold_locks(context, "UPDATE sites SET last_report_at = :now", now=clock.get_time()):
        job = await start_blocked_task(context, run_job(context, OFFLINE_ALARM_JOB))
    await job

    assert await operator.list_items("/alarms") == []
