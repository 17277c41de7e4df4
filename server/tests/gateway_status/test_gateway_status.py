from datetime import timedelta

import pytest

from tests.support.assertions import assert_error
from tests.support.times import build_level_report


async def get_status(admin, station):
    return await admin.get_json(f"/sites/{station.id}/gateway")


async def test_new_gateway_has_key_and_no_report(admin, station):
    assert await get_status(admin, station) == {
        "hasKey": True,
        "isOnline": False,
        "lastReportAt": None,
        "clockOffsetS": None,
        "hj212Port": None,
        "logger": None,
        "rejections": [],
    }


async def test_clock_offset_is_shown_for_rejected_report(clock, admin, station):
    await station.send_reports(build_level_report(clock.get_time() + timedelta(hours=8), 3))

    assert (await get_status(admin, station))["clockOffsetS"] == pytest.approx(8 * 3600, abs=30)


async def test_rejections_are_counted_and_latest_is_first(admin, station):
    for readings in ({"levle": 3}, {"levle": 3}, {"level": "high"}):
        await station.send_reports({"readings": readings})

    rejections = (await get_status(admin, station))["rejections"]

    assert [(item["code"], item["reason"], item["occurrenceCount"]) for item in rejections] == [
        ("level", "invalid_value", 1),
        ("levle", "unknown_point", 2),
    ]


async def test_operator_is_refused(operator, station):
    assert_error(await operator.get(f"/sites/{station.id}/gateway"), 403, "forbidden")
