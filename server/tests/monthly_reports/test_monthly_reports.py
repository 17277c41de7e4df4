import io
from datetime import datetime, timedelta
from statistics import fmean
from zoneinfo import ZoneInfo

import pytest
from openpyxl import load_workbook

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.history import build_series, insert_alarm, send_series
from tests.support.times import build_state_report
from weirline.monthly_reports import service
from weirline.site_events.models import SiteEvent

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
MONTH = "2026-04"
MONTH_START = datetime(2026, 4, 1, tzinfo=ZoneInfo("Asia/Shanghai"))
MONTH_END = MONTH_START + 30 * DAY


@pytest.fixture(autouse=True)
def set_time_after_month(clock):
    clock.set_time(MONTH_END + 5 * DAY)


async def get_site_report(user, month=MONTH):
    [site] = (await user.get_json("/monthly-reports", month=month))["sites"]
    return site


async def get_point_report(user, month=MONTH):
    [point] = (await get_site_report(user, month))["points"]
    return point


async def download_workbook(user, **headers):
    response = await user.get(f"/monthly-reports?month={MONTH}&format=xlsx", headers=headers)
    assert response.is_success, response.text
    return load_workbook(io.BytesIO(response.content))


@pytest.mark.parametrize("zone_name", ["Asia/Shanghai", "Asia/Kolkata", "Australia/Adelaide"])
async def test_point_figures_equal_those_of_raw_readings(admin, station, zone_name):
    await admin.fetch_json("PATCH", "/settings", {"timeZone": zone_name})
    start_at, end_at = (time.replace(tzinfo=ZoneInfo(zone_name)) for time in (MONTH_START, MONTH_END))
    series = build_series(start_at - DAY + MINUTE, 7 * MINUTE, 500)
    series += build_series(end_at - DAY + MINUTE, 7 * MINUTE, 400)
    second = timedelta(seconds=1)
    series += [(start_at - second, -99), (start_at, -9), (end_at - second, 9), (end_at, 99)]
    await send_series(station, series)

    point = await get_point_report(admin)

    values = [value for at, value in series if start_at <= at < end_at]
    assert (point["min"], point["max"], point["readingCount"]) == (-9, 9, len(values))
    assert point["avg"] == pytest.approx(fmean(values))
    assert point["outOfRangeCount"] == sum(not 1 <= value <= 5 for value in values)


async def test_completeness_excludes_gaps_at_start_middle_and_end(station, operator):
    series = build_series(MONTH_START + DAY, 10 * MINUTE, 144)
    series += build_series(MONTH_START + 10 * DAY, 10 * MINUTE, 288)
    await send_series(station, series)

    assert (await get_point_report(operator))["completeness"] == pytest.approx(3 / 30)


async def test_analyser_that_reports_every_two_hours_is_complete(station, operator):
    await send_series(station, build_series(MONTH_START + HOUR, 2 * HOUR, 360))

    assert (await get_point_report(operator))["completeness"] == 1


async def test_current_month_is_measured_up_to_now(clock, station, operator):
    await send_series(station, build_series(MONTH_START, 10 * MINUTE, 147))
    clock.set_time(MONTH_START + DAY + 25 * MINUTE)

    point = await get_point_report(operator)

    assert (point["completeness"], point["readingCount"]) == (1, 147)


async def test_point_without_readings_has_no_figures(station, operator):
    point = await get_point_report(operator)

    assert (point["avg"], point["readingCount"], point["completeness"]) == (None, 0, 0)


async def test_deleted_point_stays_in_earlier_months(admin, station):
    await send_series(station, [(MONTH_START, 2)])
    await admin.fetch_json("DELETE", f"/points/{station.point_id}")

    assert (await get_point_report(admin))["avg"] == 2


async def test_runtime_is_split_at_month_boundary_and_excludes_outage(station, operator):
    states = {-10: "stopped", -5: "running", 5: "running", 10: "stopped", 20: "running", 600: "stopped"}
    await station.send_reports(
        [build_state_report(MONTH_START + minute * MINUTE, state) for minute, state in states.items()]
    )

    [device] = (await get_site_report(operator))["devices"]

    # 10 minutes of the first run, and offlineAfterMin (15) of the run that ends in the outage.
    assert (device["runtimeS"], device["startCount"]) == (25 * 60, 1)


async def test_alarms_count_by_start_and_time_to_close_by_closure(context, station, operator):
    await insert_alarm(context, station, MONTH_START - HOUR, 3 * HOUR)
    await insert_alarm(context, station, MONTH_START, HOUR, level="critical")
    await insert_alarm(context, station, MONTH_END - HOUR, 9 * HOUR)

    site = await get_site_report(operator)

    assert site["alarmCounts"] == {"critical": 1, "warning": 1, "info": 0}
    assert site["meanTimeToCloseS"] == 2 * 3600


async def test_events_count_by_occurrence_time(context, station, operator):
    async with context.session_factory.begin() as session:
        for at, event_type in [(MONTH_START, "repair"), (MONTH_END - MINUTE, "repair"), (MONTH_END, "other")]:
            session.add(
                SiteEvent(
                    site_id=station.id,
                    author_id=operator.id,
                    type=event_type,
                    note="Done",
                    occurred_at=at,
                    created_at=MONTH_END + DAY,
                    updated_at=MONTH_END + DAY,
                )
            )

    site = await get_site_report(operator)

    assert site["eventCounts"] == {"inspection": 0, "repair": 2, "cleaning": 0, "other": 0}


async def test_totals_cover_sites_of_all_pages(context, factory, admin, station):
    await insert_alarm(context, station, MONTH_START, HOUR)
    await insert_alarm(context, await factory.create_station(admin, "Lotus"), MONTH_START, 3 * HOUR)

    report = await admin.get_json("/monthly-reports", month=MONTH, limit=1)

    assert [site["siteName"] for site in report["sites"]] == ["Lotus"]
    assert (report["totals"]["alarmCounts"]["warning"], report["totals"]["meanTimeToCloseS"]) == (2, 2 * 3600)


async def test_report_excludes_unassigned_sites(context, factory, station):
    await insert_alarm(context, station, MONTH_START)
    other_operator = await factory.create_user()

    report = await other_operator.get_json("/monthly-reports", month=MONTH)

    assert (report["sites"], report["totals"]["alarmCounts"]["warning"]) == ([], 0)


async def test_report_of_unassigned_site_is_not_found(factory, station):
    other_operator = await factory.create_user()

    response = await other_operator.get(f"/monthly-reports?month={MONTH}&siteId={station.id}")

    assert_error(response, 404, "site_not_found")


@pytest.mark.parametrize("month", ["2026-13", "2026-4", "0000-01", "2026-06"])
async def test_malformed_or_future_month_is_refused(operator, month):
    assert_invalid_field(await operator.get(f"/monthly-reports?month={month}"), "month")


async def test_workbook_holds_point_figures_as_numbers(station, operator):
    await send_series(station, [(MONTH_START, -2), (MONTH_START + MINUTE, 4)])

    [_, row] = (await download_workbook(operator))["Points"].values

    assert row == ("Riverside", "Level", "m", -2, 1, 4, 1, 5, 2, 1, pytest.approx(1 / 720))


@pytest.mark.parametrize(("name", "expected"), [("=1+1", "=1+1"), ("#N/A", "#N/A"), ("A\x07B", "AB")])
async def test_workbook_keeps_site_name_as_text(factory, admin, name, expected):
    await factory.create_station(admin, name)

    cell = (await download_workbook(admin))["Sites"]["A2"]

    assert (cell.value, cell.data_type) == (expected, "s")


async def test_workbook_holds_sites_of_all_batches(monkeypatch, factory, admin, station):
    monkeypatch.setattr(service, "SITE_BATCH_SIZE", 1)
    await factory.create_station(admin, "Lotus")

    workbook = await download_workbook(admin, **{"Accept-Language": "zh"})

    assert [cell.value for cell in workbook["站点汇总"]["A"]] == ["站点", "Lotus", "Riverside", "合计"]
