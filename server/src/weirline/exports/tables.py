"""The columns of each CSV export."""

from datetime import timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Row

from weirline.alarms.queries import AlarmListQuery
from weirline.alarms.text import LEVEL_NAMES, STATUS_NAMES, SYSTEM_CLOSE_NOTES, render_alarm_title
from weirline.exports.csv_files import Cell, CsvTable
from weirline.local_dates import Period
from weirline.localization import Language, LocalizedText
from weirline.points.models import Point
from weirline.readings.models import Reading
from weirline.readings.service import select_readings

SITE = LocalizedText(en="Site", zh="站点")
POINT = LocalizedText(en="Point", zh="测点")
UNIT = LocalizedText(en="Unit", zh="单位")
READING_HEADER = (
    SITE,
    POINT,
    LocalizedText(en="Time ({time_zone})", zh="时间（{time_zone}）"),
    LocalizedText(en="Value", zh="数值"),
    UNIT,
)
ALARM_HEADER = (
    SITE,
    LocalizedText(en="Alarm", zh="报警"),
    LocalizedText(en="Level", zh="级别"),
    LocalizedText(en="Status", zh="状态"),
    LocalizedText(en="Worst reading", zh="极值"),
    LocalizedText(en="Limit", zh="限值"),
    UNIT,
    LocalizedText(en="Raised at ({time_zone})", zh="报警时间（{time_zone}）"),
    LocalizedText(en="Acknowledged at", zh="确认时间"),
    LocalizedText(en="Acknowledged by", zh="确认人"),
    LocalizedText(en="Closed at", zh="关闭时间"),
    LocalizedText(en="Closed by", zh="关闭人"),
    LocalizedText(en="Time to close (min)", zh="关闭用时（分钟）"),
    LocalizedText(en="Note", zh="处理说明"),
)


def define_reading_table(
    site_name: str, point: Point, period: Period, language: Language, time_zone: ZoneInfo
) -> CsvTable:
    # ORM and Row attribute access is slow, and an export has up to millions of rows.
    point_name, unit = point.name, point.unit

    def build_cells(reading: Row[*tuple[Any, ...]]) -> list[Cell]:
        at, value, *_ = reading
        return [site_name, point_name, at, value, unit]

    return CsvTable(
        header=[title.render(language, time_zone=time_zone.key) for title in READING_HEADER],
        statement=select_readings(point, period.start_at, period.end_at - timedelta.resolution),
        sort_key=[Reading.at],
        descending=False,
        build_cells=build_cells,
    )


def build_alarm_cells(alarm: Row[*tuple[Any, ...]], language: Language) -> list[Cell]:
    system_note = SYSTEM_CLOSE_NOTES.get(alarm.close_note) if alarm.closed_by is None else None
    return [
        alarm.site_name,
        render_alarm_title(alarm.kind, alarm.point_name or alarm.device_name, language),
        LEVEL_NAMES[alarm.level].render(language),
        STATUS_NAMES[alarm.status].render(language),
        alarm.value,
        alarm.threshold,
        alarm.unit,
        alarm.start_at,
        alarm.ack_at,
        alarm.ack_by_name,
        alarm.closed_at,
        alarm.closed_by_name,
        alarm.closed_at and round((alarm.closed_at - alarm.start_at) / timedelta(minutes=1), 1),
        system_note.render(language) if system_note else alarm.close_note,
    ]


def define_alarm_table(query: AlarmListQuery, language: Language, time_zone: ZoneInfo) -> CsvTable:
    return CsvTable(
        header=[title.render(language, time_zone=time_zone.key) for title in ALARM_HEADER],
        statement=query.statement,
        sort_key=query.sort_key,
        descending=True,
        build_cells=lambda alarm: build_alarm_cells(alarm, language),
    )
