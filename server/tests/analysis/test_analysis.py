from collections import Counter
from datetime import datetime, timedelta
from statistics import fmean
from zoneinfo import ZoneInfo

import pytest

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.database import fetch_rows
from tests.support.history import insert_alarm

SHANGHAI = ZoneInfo("Asia/Shanghai")
MIDNIGHT = datetime(2026, 3, 8, tzinfo=SHANGHAI)
HOUR = timedelta(hours=1)
DATES = {"from": "2026-03-07", "to": "2026-03-09"}


def get_analysis(user, **params):
    return user.get_json("/alarms/analysis", **DATES | params)


@pytest.mark.parametrize("zone_name", ["Asia/Shanghai", "Asia/Kolkata", "America/New_York"])
async def test_figures_equal_those_of_raw_rows(context, factory, admin, station, zone_name):
    await admin.fetch_json("PATCH", "/settings", {"timeZone": zone_name})
    stations = [station, station, await factory.create_station(admin, "Lotus")]
    for index in range(70):
        start_at = MIDNIGHT + (index * 1.75 - 50) * HOUR
        level = "critical" if index % 4 == 0 else "warning"
        await insert_alarm(context, stations[index % 3], start_at, index % 9 * HOUR, level=level)

    analysis = await get_analysis(admin)

    def format_day(time):
        return time.astimezone(ZoneInfo(zone_name)).date().isoformat()

    rows = await fetch_rows(context, "SELECT start_at, closed_at, level, site_id::text FROM alarms")
    raised = [row for row in rows if DATES["from"] <= format_day(row[0]) <= DATES["to"]]
    closed = [row for row in rows if DATES["from"] <= format_day(row[1]) <= DATES["to"]]
    counts_by_day = {day["date"]: day["count"] for day in analysis["countsByDay"]}
    counts_by_site = {site["siteId"]: site["count"] for site in analysis["countsBySite"]}
    assert counts_by_day == Counter(format_day(row[0]) for row in raised)
    assert Counter(analysis["countsByLevel"]) == Counter(row[2] for row in raised)
    assert counts_by_site == Counter(row[3] for row in raised)
    assert analysis["meanTimeToCloseS"] == pytest.approx(
        fmean((closed_at - start_at).total_seconds() for start_at, closed_at, *_ in closed)
    )


async def test_days_change_at_local_midnight_and_include_empty_days(context, station, operator):
    await insert_alarm(context, station, MIDNIGHT - timedelta(seconds=1))
    await insert_alarm(context, station, MIDNIGHT)

    assert [day["count"] for day in (await get_analysis(operator))["countsByDay"]] == [1, 1, 0]


async def test_preset_ends_on_local_today(clock, operator):
    local_time = clock.get_time().astimezone(SHANGHAI) + timedelta(days=1)
    clock.set_time(local_time.replace(hour=0, minute=30))

    analysis = await operator.get_json("/alarms/analysis", dayCount=90)

    assert (analysis["to"], len(analysis["countsByDay"])) == (local_time.date().isoformat(), 90)


async def test_mean_time_to_close_is_null_without_closed_alarms(context, station, operator):
    await insert_alarm(context, station, MIDNIGHT, None)

    assert (await get_analysis(operator))["meanTimeToCloseS"] is None


async def test_top_points_are_five_with_most_alarms(context, factory, admin):
    for alarm_count in range(1, 7):
        station = await factory.create_station(admin)
        for index in range(alarm_count):
            await insert_alarm(context, station, MIDNIGHT + index * HOUR)

    assert [point["count"] for point in (await get_analysis(admin))["topPoints"]] == [6, 5, 4, 3, 2]


@pytest.mark.parametrize(("hours", "expected_peaks"), [([-20, 0, 3, 30], [3]), ([-20, 0, 20, 40], [])])
async def test_point_repeats_with_three_alarms_in_24_hours(context, station, operator, hours, expected_peaks):
    for hour in hours:
        await insert_alarm(context, station, MIDNIGHT + hour * HOUR)

    repeating_points = (await get_analysis(operator))["repeatingPoints"]

    assert [point["peakCount"] for point in repeating_points] == expected_peaks


@pytest.mark.parametrize(("age_h", "expected_count"), [(23, 0), (25, 1)])
async def test_long_open_alarms_are_older_than_24_hours(context, station, operator, age_h, expected_count):
    await insert_alarm(context, station, context.clock.get_time() - age_h * HOUR, None)

    analysis = await get_analysis(operator)

    assert analysis["longOpenCount"] == len(analysis["longOpenAlarms"]) == expected_count


async def test_operator_gets_only_assigned_sites(context, factory, admin, operator):
    other_station = await factory.create_station(admin)
    analysis_without_alarms = await get_analysis(operator)
    for index, duration in enumerate([HOUR, HOUR, None]):
        await insert_alarm(context, other_station, MIDNIGHT + index * HOUR, duration)

    assert await get_analysis(operator) == analysis_without_alarms


async def test_list_for_one_day_holds_alarms_of_its_bar(context, station, operator):
    for hour, duration in [(-1, HOUR), (0, HOUR), (23, None), (24, HOUR)]:
        await insert_alarm(context, station, MIDNIGHT + hour * HOUR, duration)

    alarms = await operator.list_items("/alarms", view="all", **{"from": "2026-03-08", "to": "2026-03-08"})

    assert [alarm["status"] for alarm in alarms] == ["active", "closed"]


async def test_point_filter_excludes_other_alarms(station, operator):
    await station.send_reports({"readings": {"level": 6}, "deviceStates": {"pump1": "fault"}})

    alarms = await operator.list_items("/alarms", view="all", pointId=station.point_id)

    assert [alarm["kind"] for alarm in alarms] == ["high"]


@pytest.mark.parametrize(
    ("to_date", "code"), [("2026-04-01", "range_too_long"), ("2025-12-31", "range_reversed")]
)
async def test_invalid_range_is_refused(operator, to_date, code):
    assert_error(await operator.get(f"/alarms/analysis?from=2026-01-01&to={to_date}"), 422, code)


@pytest.mark.parametrize("path", ["/alarms", "/alarms/analysis"])
async def test_date_outside_supported_years_is_refused(operator, path):
    assert_invalid_field(await operator.get(f"{path}?to=9999-12-31"), "to")
