"""The columns of an import file: their headers, accepted values and template text."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Literal

from weirline.localization import LocalizedText
from weirline.schemas import normalize_code

RecordType = Literal["site", "device", "point"]

# Maps a stored value to its spellings: the English label, the Chinese label, then any synonyms.
Choices = Mapping[object, tuple[str, ...]]

SITE_TYPES: Choices = {
    "wastewater_station": ("Wastewater station", "污水处理站", "Wastewater", "污水站", "农村污水处理站"),
    "pump_room": ("Pump room", "污水泵房", "Pump station", "泵房", "泵站", "污水泵站"),
    "water_supply": ("Water supply", "二次供水", "二供", "二次供水泵房"),
}
DEVICE_KINDS: Choices = {
    "pump": ("Pump", "水泵", "泵"),
    "blower": ("Blower", "风机", "鼓风机"),
    "valve": ("Valve", "阀门", "阀"),
    "dosing": ("Dosing", "加药装置", "加药"),
    "meter": ("Meter", "仪表"),
}
BOOLEANS: Choices = {
    True: ("Yes", "是", "true", "y", "1", "√", "可控"),
    False: ("No", "否", "false", "n", "0", "×", "不可控"),
}


@dataclass(frozen=True, eq=False)
class Column:
    record_type: RecordType
    # The name of the field in the record's Create schema.
    field_name: str
    header: LocalizedText
    synonyms: tuple[str, ...] = ()
    is_number: bool = False
    choices: Choices = field(default_factory=dict)


COLUMNS = [
    Column("site", "name", LocalizedText(en="Site name", zh="站点名称"), ("Site", "站点", "站名")),
    Column("site", "type", LocalizedText(en="Site type", zh="站点类型"), choices=SITE_TYPES),
    Column("site", "lat", LocalizedText(en="Latitude", zh="纬度"), ("lat",), is_number=True),
    Column("site", "lng", LocalizedText(en="Longitude", zh="经度"), ("lng", "lon"), is_number=True),
    Column("site", "address_text", LocalizedText(en="Address", zh="地址"), ("addressText", "站点地址")),
    Column(
        "site",
        "inspection_interval_days",
        LocalizedText(en="Inspection interval (days)", zh="巡检周期（天）"),
        ("inspectionIntervalDays",),
        is_number=True,
    ),
    Column("device", "code", LocalizedText(en="Device code", zh="设备编码"), ("设备编号",)),
    Column("device", "name", LocalizedText(en="Device name", zh="设备名称")),
    Column(
        "device",
        "kind",
        LocalizedText(en="Device kind", zh="设备类型"),
        ("Device type",),
        choices=DEVICE_KINDS,
    ),
    Column(
        "device",
        "controllable",
        LocalizedText(en="Controllable", zh="可远程控制"),
        ("可控", "是否可控"),
        choices=BOOLEANS,
    ),
    Column(
        "device",
        "min_set",
        LocalizedText(en="Minimum setpoint", zh="最小设定值"),
        ("minSet",),
        is_number=True,
    ),
    Column(
        "device",
        "max_set",
        LocalizedText(en="Maximum setpoint", zh="最大设定值"),
        ("maxSet",),
        is_number=True,
    ),
    Column("device", "setpoint_unit", LocalizedText(en="Setpoint unit", zh="设定值单位")),
    Column("point", "code", LocalizedText(en="Point code", zh="测点编码"), ("测点编号",)),
    Column("point", "name", LocalizedText(en="Point name", zh="测点名称")),
    Column("point", "unit", LocalizedText(en="Unit", zh="单位"), ("Point unit", "测点单位")),
    Column("point", "low", LocalizedText(en="Low limit", zh="下限"), ("Low", "报警下限"), is_number=True),
    Column("point", "high", LocalizedText(en="High limit", zh="上限"), ("High", "报警上限"), is_number=True),
    Column(
        "point",
        "stale_after_min",
        LocalizedText(en="Stale after (minutes)", zh="数据过期时间（分钟）"),
        ("staleAfterMin",),
        is_number=True,
    ),
]
COLUMN_BY_FIELD = {(column.record_type, column.field_name): column for column in COLUMNS}
SITE_NAME = COLUMN_BY_FIELD["site", "name"]


def normalize_label(label: str) -> str:
    """Ignore case, character width, spacing, required marks and a note in parentheses."""
    return re.sub(r"\([^()]*\)|[\s_*:.-]", "", normalize_code(label)).casefold()


COLUMN_BY_HEADER = {
    normalize_label(header): column
    for column in COLUMNS
    for header in (column.header.en, column.header.zh, *column.synonyms)
}
