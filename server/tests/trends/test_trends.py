from datetime import timedelta
from statistics import fmean

import pytest

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.history import build_series, insert_alarm, send_series
from tests.support.times import parse_time

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)


@pytest.fixture
def now(clock):
    return clock.get_time()


def get_trend(user, station, trend_range):
    return user.get_json(f"/points/{station.point_id}/trend", range=trend_range)


def list_gap_ends(trend):
    return [parse_time(bucket["at"]) for bucket in trend["buckets"] if bucket["isAfterGap"]]


@pytest.mark.parametrize("trend_range", ["24h", "7d", "30d"])
async def test_figures_equal_those_of_raw_readings(now, station, operator, trend_range):
    series = build_series(now - 31 * 24 * HOUR, 23 * MINUTE, 1940)
    await send_series(station, series)

    trend = await get_trend(operator, station, trend_range)

    values = [value for at, value in series if parse_time(trend["from"]) <= at < parse_time(trend["to"])]
    assert (trend["min"], trend["max"], trend["readingCount"]) == (min(values), max(values), len(values))
    assert trend["avg"] == pytest.approx(fmean(values))


async def test_30_days_are_720_hourly_buckets_that_end_with_current_hour(now, station, operator):
    await send_series(station, build_series(now - 799 * HOUR, HOUR, 800))

    buckets = (await get_trend(operator, station, "30d"))["buckets"]

    assert len(buckets) == 720
    assert parse_time(buckets[-1]["at"]) == now.replace(minute=0, second=0, microsecond=0)


@pytest.mark.parametrize("trend_range", ["24h", "30d"])
async def test_bucket_keeps_single_spike(now, station, operator, trend_range):
    series = build_series(now - HOUR, timedelta(seconds=10), 300)
    series[150] = (series[150][0], 99)
    await send_series(station, series)

    buckets = (await get_trend(operator, station, trend_range))["buckets"]

    assert [bucket["max"] for bucket in buckets].count(99) == 1


async def test_outage_is_one_gap_in_raw_trend(now, station, operator):
    await send_series(
        station, build_series(now - 3 * HOUR, MINUTE, 60) + build_series(now - HOUR, MINUTE, 60)
    )

    assert list_gap_ends(await get_trend(operator, station, "24h")) == [now - HOUR]


async def test_outage_is_one_gap_in_hourly_trend(now, station, operator):
    await send_series(
        station, build_series(now - 9 * HOUR, MINUTE, 120) + build_series(now - HOUR, MINUTE, 60)
    )

    assert len(list_gap_ends(await get_trend(operator, station, "7d"))) == 1


@pytest.mark.parametrize("trend_range", ["24h", "7d"])
async def test_analyser_that_reports_every_two_hours_has_no_gap(now, station, operator, trend_range):
    await send_series(station, build_series(now - 47 * HOUR, 2 * HOUR, 24))

    trend = await get_trend(operator, station, trend_range)

    assert len(trend["buckets"]) >= 12
    assert list_gap_ends(trend) == []


async def test_missed_analyser_reading_is_gap(now, station, operator):
    series = build_series(now - 23 * HOUR, 2 * HOUR, 12)
    del series[5]
    await send_series(station, series)

    assert list_gap_ends(await get_trend(operator, station, "24h")) == [series[5][0]]


async def test_two_distant_readings_are_not_joined(now, station, operator):
    await send_series(station, build_series(now - 5 * HOUR, 4 * HOUR, 2))

    assert list_gap_ends(await get_trend(operator, station, "24h")) == [now - HOUR]


async def test_range_without_readings_has_no_figures(station, operator):
    trend = await get_trend(operator, station, "7d")

    assert (trend["buckets"], trend["min"], trend["avg"], trend["readingCount"]) == ([], None, None, 0)


async def test_unknown_range_is_refused(station, operator):
    assert_invalid_field(await operator.get(f"/points/{station.point_id}/trend?range=1y"), "range")


async def test_trend_of_unassigned_site_is_not_found(factory, station):
    other_operator = await factory.create_user()

    assert_error(await other_operator.get(f"/points/{station.point_id}/trend"), 404, "point_not_found")


async def test_alarm_trend_spans_three_hours_on_each_side(context, now, station, operator):
    await insert_alarm(context, station, now - 50 * HOUR, HOUR)
    [alarm] = await operator.list_items("/alarms", view="history")

    trend = await operator.get_json(f"/alarms/{alarm['id']}/trend")

    assert (parse_time(trend["from"]), parse_time(trend["to"])) == (now - 53 * HOUR, now - 46 * HOUR)


async def test_alarm_trend_is_limited_to_30_days(context, now, station, operator):
    await insert_alarm(context, station, now - 2000 * HOUR, None)
    [alarm] = await operator.list_items("/alarms")

    trend = await operator.get_json(f"/alarms/{alarm['id']}/trend")

    assert parse_time(trend["to"]) - parse_time(trend["from"]) == 720 * HOUR


async def test_alarm_trend_includes_reading_from_clock_that_is_ahead(now, station, operator):
    await send_series(station, [(now + 4 * MINUTE, 6)])
    [alarm] = await operator.list_items("/alarms")

    assert (await operator.get_json(f"/alarms/{alarm['id']}/trend"))["max"] == 6
