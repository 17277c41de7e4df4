"""Renders a monthly report as an XLSX workbook."""

import io
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from weirline.local_dates import Period
from weirline.localization import Language, LocalizedText
from weirline.monthly_reports.schemas import Activity, SiteReport

Value = str | float | None

HEADER_FONT = Font(bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="1E40AF")
HEADER_ALIGNMENT = Alignment(vertical="center", wrap_text=True)


@dataclass(frozen=True, kw_only=True)
class Column(LocalizedText):
    width: int = 14
    number_format: str | None = None


SITE = Column(en="Site", zh="站点", width=30)
COMPLETENESS = Column(en="Data completeness", zh="数据完整率", number_format="0.0%")
SITE_COLUMNS = (
    SITE,
    COMPLETENESS,
    Column(en="Critical alarms", zh="严重报警"),
    Column(en="Warning alarms", zh="警告报警"),
    Column(en="Info alarms", zh="提示报警"),
    Column(en="Mean time to close (min)", zh="平均关闭用时（分钟）", width=22, number_format="0.0"),
    Column(en="Inspections", zh="巡检"),
    Column(en="Repairs", zh="维修"),
    Column(en="Cleanings", zh="清洗"),
    Column(en="Other events", zh="其他事件"),
)
POINT_COLUMNS = (
    SITE,
    Column(en="Point", zh="测点", width=24),
    Column(en="Unit", zh="单位"),
    Column(en="Min", zh="最小值"),
    Column(en="Average", zh="平均值", number_format="0.0##"),
    Column(en="Max", zh="最大值"),
    Column(en="Low limit", zh="下限"),
    Column(en="High limit", zh="上限"),
    Column(en="Readings", zh="数据条数"),
    Column(en="Out of range", zh="越限条数"),
    COMPLETENESS,
)
DEVICE_COLUMNS = (
    SITE,
    Column(en="Device", zh="设备", width=24),
    Column(en="Runtime (h)", zh="运行时长（小时）", width=18, number_format="0.0"),
    Column(en="Starts", zh="启动次数"),
)
NOTE_COLUMN = Column(en="Notes", zh="说明", width=110)
NOTES = (
    LocalizedText(
        en="Period: {start_at:%Y-%m-%d %H:%M} to {end_at:%Y-%m-%d %H:%M} ({time_zone})",
        zh="统计时段：{start_at:%Y-%m-%d %H:%M} 至 {end_at:%Y-%m-%d %H:%M}（{time_zone}）",
    ),
    LocalizedText(
        en="Out of range counts the readings outside the limits that apply now.",
        zh="越限条数按测点当前的上下限统计。",
    ),
    LocalizedText(
        en="Data completeness is the share of hours with data, allowing for each point's reporting interval.",
        zh="数据完整率为有数据的小时数占比，已考虑各测点的上报间隔。",
    ),
    LocalizedText(
        en="Alarms count in the month they were raised; mean time to close covers those closed in the month.",
        zh="报警按产生时间统计；平均关闭用时按本月关闭的报警统计。",
    ),
)
SITES_TITLE = LocalizedText(en="Sites", zh="站点汇总")
POINTS_TITLE = LocalizedText(en="Points", zh="测点数据")
DEVICES_TITLE = LocalizedText(en="Devices", zh="设备运行")
TOTAL = LocalizedText(en="Total", zh="合计")


def create_cell(sheet: Worksheet, value: Value, number_format: str | None = None) -> Cell:
    if isinstance(value, str):
        cell = WriteOnlyCell(sheet, ILLEGAL_CHARACTERS_RE.sub("", value))
        # openpyxl would store "=1+1" as a formula and "#N/A" as an error.
        cell.data_type = "s"
        return cell
    cell = WriteOnlyCell(sheet, value)
    if number_format is not None:
        cell.number_format = number_format
    return cell


def add_sheet(
    workbook: Workbook,
    language: Language,
    title: LocalizedText,
    columns: Sequence[Column],
    rows: Iterable[Sequence[Value]],
) -> None:
    sheet = workbook.create_sheet(title.render(language))
    sheet.freeze_panes = "A2"
    header = []
    for number, column in enumerate(columns, start=1):
        sheet.column_dimensions[get_column_letter(number)].width = column.width
        cell = create_cell(sheet, column.render(language))
        cell.font, cell.fill, cell.alignment = HEADER_FONT, HEADER_FILL, HEADER_ALIGNMENT
        header.append(cell)
    sheet.append(header)
    for row in rows:
        sheet.append(
            [
                create_cell(sheet, value, column.number_format)
                for value, column in zip(row, columns, strict=True)
            ]
        )


def build_site_row(name: str, completeness: float | None, activity: Activity) -> list[Value]:
    alarms, events, mean_time_s = activity.alarm_counts, activity.event_counts, activity.mean_time_to_close_s
    return [
        name,
        completeness,
        *(alarms.critical, alarms.warning, alarms.info),
        None if mean_time_s is None else mean_time_s / 60,
        *(events.inspection, events.repair, events.cleaning, events.other),
    ]


def render_workbook(
    sites: Sequence[SiteReport], totals: Activity, period: Period, time_zone: ZoneInfo, language: Language
) -> bytes:
    site_rows = [build_site_row(site.site_name, site.completeness, site) for site in sites]
    if len(sites) > 1:
        site_rows.append(build_site_row(TOTAL.render(language), None, totals))
    point_rows = (
        [
            *(site.site_name, point.name, point.unit),
            *(point.min, point.avg, point.max, point.low, point.high),
            *(point.reading_count, point.out_of_range_count, point.completeness),
        ]
        for site in sites
        for point in site.points
    )
    device_rows = (
        (site.site_name, device.name, device.runtime_s / 3600, device.start_count)
        for site in sites
        for device in site.devices
    )
    start_at, end_at = period.start_at.astimezone(time_zone), period.end_at.astimezone(time_zone)
    note_rows = (
        [note.render(language, start_at=start_at, end_at=end_at, time_zone=time_zone)] for note in NOTES
    )

    workbook = Workbook(write_only=True)
    add_sheet(workbook, language, SITES_TITLE, SITE_COLUMNS, site_rows)
    add_sheet(workbook, language, POINTS_TITLE, POINT_COLUMNS, point_rows)
    add_sheet(workbook, language, DEVICES_TITLE, DEVICE_COLUMNS, device_rows)
    add_sheet(workbook, language, NOTE_COLUMN, [NOTE_COLUMN], note_rows)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()
