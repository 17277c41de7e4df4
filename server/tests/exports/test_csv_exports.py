import codecs
import csv
import io
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.assertions import assert_error
from tests.support.history import build_series, insert_alarm, send_series
from weirline.exports.csv_files import BATCH_SIZE

START_AT = datetime(2026, 3, 7, 18, 14, tzinfo=UTC)
ALARMS_URL = "/alarms/export?view=history"


async def download_rows(user, url):
    response = await user.get(url)
    assert response.is_success, response.text
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


async def test_chinese_file_is_utf8_with_byte_order_mark(station, operator):
    response = await operator.get(
        f"/points/{station.point_id}/trend/export", headers={"Accept-Language": "zh"}
    )

    assert response.content == codecs.BOM_UTF8 + "站点,测点,时间（Asia/Shanghai）,数值,单位\r\n".encode()


async def test_readings_span_batches_without_loss(clock, station, operator):
    series = build_series(clock.get_time() - timedelta(days=3), timedelta(minutes=1), BATCH_SIZE + 1)
    await send_series(station, series)

    rows = await download_rows(operator, f"/points/{station.point_id}/trend/export?range=7d")

    assert [float(row["Value"]) for row in rows] == pytest.approx([value for _, value in series])


async def test_readings_before_range_are_excluded(clock, station, operator):
    await send_series(station, [(clock.get_time() - timedelta(hours=hours), hours) for hours in (25, 23)])

    rows = await download_rows(operator, f"/points/{station.point_id}/trend/export?range=24h")

    assert [row["Value"] for row in rows] == ["23"]


async def test_negative_reading_stays_number(station, operator):
    await station.send_levels(-0.25)

    [row] = await download_rows(operator, f"/points/{station.point_id}/trend/export")

    assert row["Value"] == "-0.25"


async def test_alarm_times_are_local(context, station, operator):
    await insert_alarm(context, station, START_AT)

    [row] = await download_rows(operator, ALARMS_URL)

    assert (row["Raised at (Asia/Shanghai)"], row["Closed at"]) == (
        "2026-03-08 02:14:00",
        "2026-03-08 02:24:00",
    )


@pytest.mark.parametrize("note", ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "＝1+1", " =1+1"])
async def test_formula_in_note_stays_text(context, station, operator, note):
    await insert_alarm(context, station, START_AT, close_note=note, closed_by=operator.id)

    [row] = await download_rows(operator, ALARMS_URL)

    assert row["Note"] == f"'{note}"


async def test_note_with_comma_quote_and_line_break_is_one_cell(context, station, operator):
    note = '清理格栅, "done"\n=1+1'
    await insert_alarm(context, station, START_AT, close_note=note, closed_by=operator.id)

    [row] = await download_rows(operator, ALARMS_URL)

    assert row["Note"] == note


async def test_system_close_note_is_translated(station, operator):
    await station.send_levels(6, 3, 3, 3)

    [row] = await download_rows(operator, ALARMS_URL)

    assert (row["Alarm"], row["Note"]) == ("Level high", "Cleared automatically")


async def test_alarms_of_unassigned_sites_are_excluded(context, factory, station):
    await insert_alarm(context, station, START_AT)

    assert await download_rows(await factory.create_user(), ALARMS_URL) == []


async def test_readings_of_unassigned_site_are_not_found(factory, station):
    other_operator = await factory.create_user()

    assert_error(await other_operator.get(f"/points/{station.point_id}/trend/export"), 404, "point_not_found")
