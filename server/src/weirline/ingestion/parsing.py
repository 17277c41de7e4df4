"""Parses the JSON body of POST /gateway/reports. A bad item or report rejects only itself."""

import json
import math
import re
from datetime import UTC, datetime
from typing import get_args

from weirline.devices.models import DeviceState
from weirline.errors import ApiError, ErrorType
from weirline.ingestion.models import RejectionReason
from weirline.ingestion.reports import Report
from weirline.schemas import MAX_MAGNITUDE, normalize_code

MAX_REPORT_COUNT = 1_000
MAX_ITEM_COUNT = 20_000
# As seconds this is the year 5138, and as milliseconds 1973.
MIN_EPOCH_MILLISECONDS = 1e11

REPORT_FIELDS = frozenset({"at", "readings", "deviceStates"})
DEVICE_STATES: dict[str, DeviceState] = {state: state for state in get_args(DeviceState)}
DECIMAL_NUMBER = re.compile(r"[+-]?(\d+(\.\d*)?|\.\d+)([eE][+-]?\d+)?", re.ASCII)
# NFKC is too broad for numbers: it turns "10³" into "103".
FULL_WIDTH_TO_ASCII = {code_point + 0xFEE0: code_point for code_point in range(ord("!"), ord("~") + 1)}
DATE_AND_TIME = re.compile(r"\d{4}-\d\d-\d\d[T ]\d\d:\d\d", re.ASCII)

INVALID_JSON = ErrorType(
    400, "invalid_json", en="The body is not valid JSON: {cause}", zh="请求内容不是有效的 JSON：{cause}"
)
INVALID_BODY = ErrorType(
    422,
    "invalid_body",
    en="Send one report object or an array of reports.",
    zh="请发送一个上报对象或上报对象数组。",
)
TOO_MANY_REPORTS = ErrorType(
    413,
    "too_many_reports",
    en="Send at most 1,000 reports, 20,000 readings and 20,000 device states in one request.",
    zh="单次请求最多 1,000 条上报、20,000 个读数和 20,000 个设备状态。",
)


def parse_reports(body: bytes) -> list[Report]:
    try:
        # With parse_int=float, an integer of any length is a number that only its own item fails on.
        document = json.loads(body, parse_int=float)
    except (ValueError, RecursionError) as error:
        raise ApiError(INVALID_JSON, cause=error) from error
    if isinstance(document, dict):
        document = [document]
    if not isinstance(document, list):
        raise ApiError(INVALID_BODY)
    if (
        len(document) > MAX_REPORT_COUNT
        or count_items(document, "readings") > MAX_ITEM_COUNT
        or count_items(document, "deviceStates") > MAX_ITEM_COUNT
    ):
        raise ApiError(TOO_MANY_REPORTS)
    return [parse_report(raw_report, is_time_required=len(document) > 1) for raw_report in document]


def count_items(raw_reports: list[object], field_name: str) -> int:
    return sum(
        len(items)
        for raw_report in raw_reports
        if isinstance(raw_report, dict) and isinstance(items := raw_report.get(field_name), dict)
    )


def create_rejected_report(reason: RejectionReason, field_name: str | None = None) -> Report:
    return Report(rejected_items=[(field_name, reason)])


def parse_report(raw_report: object, *, is_time_required: bool) -> Report:
    if not isinstance(raw_report, dict):
        return create_rejected_report("invalid_report")
    if not REPORT_FIELDS.issuperset(raw_report):
        return create_rejected_report("unknown_field", min(raw_report.keys() - REPORT_FIELDS))
    raw_readings, raw_states = raw_report.get("readings"), raw_report.get("deviceStates")
    if not isinstance(raw_readings, dict | None) or not isinstance(raw_states, dict | None):
        return create_rejected_report("invalid_report")

    report = Report()
    if raw_report.get("at") is not None:
        report.at = parse_time(raw_report["at"])
        if report.at is None:
            return create_rejected_report("invalid_time")
    elif is_time_required:
        return create_rejected_report("missing_time")

    for code, raw_value in (raw_readings or {}).items():
        if raw_value is not None:
            add_reading(report, code, raw_value)
    for code, raw_state in (raw_states or {}).items():
        if raw_state is not None:
            add_device_state(report, code, raw_state)
    return report


def add_reading(report: Report, code: str, raw_value: object) -> None:
    value = parse_number(raw_value)
    if value is None:
        report.rejected_items.append((code, "invalid_value"))
    elif abs(value) > MAX_MAGNITUDE:
        report.rejected_items.append((code, "value_too_large"))
    else:
        report.readings[code] = value


def add_device_state(report: Report, code: str, raw_state: object) -> None:
    state = DEVICE_STATES.get(normalize_code(raw_state).lower()) if isinstance(raw_state, str) else None
    if state is None:
        report.rejected_items.append((code, "invalid_state"))
    else:
        report.device_states[code] = state


def parse_number(raw_value: object) -> float | None:
    """Return the finite number in a float or a decimal string, or None."""
    if isinstance(raw_value, str):
        text = raw_value.translate(FULL_WIDTH_TO_ASCII).strip()
        raw_value = float(text) if DECIMAL_NUMBER.fullmatch(text) else None
    return raw_value if isinstance(raw_value, float) and math.isfinite(raw_value) else None


def parse_time(raw_time: object) -> datetime | None:
    """Return the time in RFC 3339 text, epoch seconds or epoch milliseconds, or None."""
    try:
        if (epoch := parse_number(raw_time)) is not None:
            return datetime.fromtimestamp(epoch / 1000 if epoch >= MIN_EPOCH_MILLISECONDS else epoch, UTC)
        if isinstance(raw_time, str):
            text = normalize_code(raw_time).upper().replace("/", "-")
            return datetime.fromisoformat(text) if DATE_AND_TIME.match(text) else None
    except (ValueError, OverflowError, OSError):
        return None
    return None
