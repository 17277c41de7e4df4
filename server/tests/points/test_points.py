from datetime import timedelta

import pytest

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.times import build_level_report, parse_time

NEW_POINT = {"code": "flow", "name": "Flow", "unit": "m³/h"}


async def test_code_is_unique_per_site(admin, station):
    response = await admin.post(f"/sites/{station.id}/points", json=NEW_POINT | {"code": "level"})

    assert_error(response, 409, "point_code_in_use")


@pytest.mark.parametrize("code", ["\x1f", "㎥" * 64])
async def test_code_length_is_checked_after_normalization(admin, station, code):
    assert_invalid_field(
        await admin.post(f"/sites/{station.id}/points", json=NEW_POINT | {"code": code}), "code"
    )


@pytest.mark.parametrize("low", [5, 6])
async def test_low_must_be_below_high(admin, station, low):
    assert_error(
        await admin.patch(f"/points/{station.point_id}", json={"low": low}), 422, "thresholds_out_of_order"
    )


@pytest.mark.parametrize(("field_name", "value"), [("low", False), ("staleAfterMin", True)])
async def test_boolean_is_not_a_number(admin, station, field_name, value):
    assert_invalid_field(
        await admin.patch(f"/points/{station.point_id}", json={field_name: value}), field_name
    )


async def test_null_removes_threshold(admin, station):
    point = await admin.fetch_json("PATCH", f"/points/{station.point_id}", {"high": None})

    assert (point["low"], point["high"]) == (1, None)


async def test_device_must_be_at_same_site(factory, admin, station):
    other_station = await factory.create_station(admin)

    response = await admin.patch(f"/points/{station.point_id}", json={"deviceId": other_station.device_id})

    assert_error(response, 422, "device_not_at_site")


@pytest.mark.parametrize(
    ("values", "unit", "expected_status"), [([], "cm", 200), ([3], "m", 200), ([3], "cm", 409)]
)
async def test_unit_cannot_change_once_point_has_readings(admin, station, values, unit, expected_status):
    await station.send_levels(*values)

    assert (
        await admin.patch(f"/points/{station.point_id}", json={"unit": unit})
    ).status_code == expected_status


@pytest.mark.parametrize(("stale_after_min", "expected_min"), [(None, 15), (240, 240)])
async def test_stale_time_defaults_to_offline_interval(admin, station, stale_after_min, expected_min):
    await station.send_levels(3)

    point = await admin.fetch_json("PATCH", f"/points/{station.point_id}", {"staleAfterMin": stale_after_min})

    assert parse_time(point["staleAt"]) - parse_time(point["lastAt"]) == timedelta(minutes=expected_min)


async def test_recent_values_are_latest_thirty_oldest_first(clock, admin, station):
    start_at = clock.get_time() - timedelta(hours=1)
    await station.send_reports(
        [build_level_report(start_at + timedelta(minutes=index), index) for index in range(35)]
    )

    assert (await admin.get_json(f"/points/{station.point_id}"))["recentValues"] == list(range(5, 35))


async def test_readings_range_is_inclusive(clock, admin, station):
    times = [clock.get_time() - timedelta(minutes=age_min) for age_min in (4, 3, 2, 1)]
    await station.send_reports([build_level_report(at, index) for index, at in enumerate(times)])
    bounds = {"from": times[1].isoformat(), "to": times[2].isoformat()}

    readings = await admin.list_items(f"/points/{station.point_id}/readings", **bounds)

    assert [reading["value"] for reading in readings] == [1, 2]


async def test_deletion_closes_alarm_as_archived(admin, station):
    await station.send_levels(6)

    await admin.fetch_json("DELETE", f"/points/{station.point_id}")

    [alarm] = await admin.list_items("/alarms", view="history")
    assert (alarm["closeNote"], alarm["pointName"]) == ("archived", "Level")


async def test_code_of_deleted_point_starts_new_series(admin, station):
    await station.send_levels(6)
    await admin.fetch_json("DELETE", f"/points/{station.point_id}")
    point = await admin.fetch_json("POST", f"/sites/{station.id}/points", NEW_POINT | {"code": "level"})

    await station.send_levels(3)

    assert (await admin.get_json(f"/points/{point['id']}"))["recentValues"] == [3]
