"""Builds histories of readings and alarms for the tests of aggregates."""

from datetime import timedelta

from tests.support.times import build_level_report
from weirline.alarms.models import Alarm

MAX_REPORT_COUNT = 1000


def build_series(start_at, step, count):
    """Return `count` (time, value) pairs whose values vary from 0.5 to 5.5."""
    return [(start_at + index * step, 0.5 + (index * 37 % 101) / 20) for index in range(count)]


async def send_series(station, series):
    for start in range(0, len(series), MAX_REPORT_COUNT):
        batch = series[start : start + MAX_REPORT_COUNT]
        result = await station.send_reports([build_level_report(at, value) for at, value in batch])
        assert result["rejections"] == []


async def insert_alarm(context, station, start_at, duration=timedelta(minutes=10), **fields):
    """Insert a high alarm for the station's point. A `duration` of None leaves it open."""
    defaults = {
        "site_id": station.id,
        "point_id": station.point_id,
        "kind": "high",
        "level": "warning",
        "status": "active" if duration is None else "closed",
        "start_at": start_at,
        "closed_at": None if duration is None else start_at + duration,
    }
    async with context.session_factory.begin() as session:
        session.add(Alarm(**defaults | fields))
