"""Converts the frames of one connection to ingestion reports."""

import re
from datetime import datetime

from weirline.devices.models import DeviceState
from weirline.hj212.frames import Frame
from weirline.ingestion.models import RejectionReason
from weirline.ingestion.parsing import add_reading, create_rejected_report
from weirline.ingestion.reports import Report

REAL_TIME_COMMAND = "2011"
DEVICE_STATE_COMMAND = "2021"
AGGREGATE_COMMANDS = frozenset({"2031", "2041", "2051", "2061"})

# Some loggers append milliseconds.
DATA_TIME = re.compile(r"(\d{8})(\d{6})(\d{3})?", re.ASCII)
DEVICE_STATES: dict[str, DeviceState] = {"0": "stopped", "1": "running", "4": "fault"}
# T is a real value above the instrument's range.
MEASUREMENT_FLAGS = frozenset({"", "N", "T"})
REJECTION_REASON_BY_FLAG: dict[str, RejectionReason] = {
    "F": "flag_stopped",
    "M": "flag_maintenance",
    "S": "flag_manual",
    "D": "flag_fault",
    "C": "flag_calibration",
    "B": "flag_communication",
}


class ReportBuilder:
    """Each packet of a split message is a report of its own.

    A logger waits for one packet's acknowledgment before it sends the next, and an acknowledgment
    requires a commit, so packets cannot be held for reassembly.
    """

    def __init__(self) -> None:
        self._previous_packet: Frame | None = None
        self._previous_data_time: str | None = None

    def build_report(self, frame: Frame) -> Report | None:
        """Return None for a frame that carries neither real-time values nor device states."""
        if frame.command not in (REAL_TIME_COMMAND, DEVICE_STATE_COMMAND):
            return None
        data_time = self._resolve_data_time(frame)
        if data_time is None and frame.packet_number > 1:
            return create_rejected_report("missing_time")
        report = Report()
        if data_time is not None:
            report.at = parse_data_time(data_time)
            if report.at is None:
                return create_rejected_report("invalid_time")
        add_items(report, frame.parameters)
        return report

    def _resolve_data_time(self, frame: Frame) -> str | None:
        """A packet without DataTime takes that of the preceding packet of its message."""
        data_time = next((value for name, value in frame.parameters if name == "DataTime"), None)
        if frame.packet_number:
            previous = self._previous_packet
            if data_time is None and previous is not None and is_same_message(previous, frame):
                data_time = self._previous_data_time
            self._previous_packet, self._previous_data_time = frame, data_time
        return data_time


def is_same_message(previous: Frame, packet: Frame) -> bool:
    has_same_origin = all(
        previous.header.get(name) == packet.header.get(name) for name in ("MN", "CN", "PNUM")
    )
    return has_same_origin and (packet.packet_number > previous.packet_number or packet == previous)


def parse_data_time(text: str) -> datetime | None:
    """Return the naive time in `YYYYMMDDhhmmss[zzz]`, or None."""
    match = DATA_TIME.fullmatch(text)
    if match is None:
        return None
    try:
        return datetime.fromisoformat(f"{match[1]}T{match[2]}.{match[3] or 0}")
    except ValueError:
        return None


def add_items(report: Report, parameters: list[tuple[str, str]]) -> None:
    """Of repeated values the last applies. A flag that is not a measurement applies wherever it occurs."""
    values: dict[str, str] = {}
    rejection_reasons: dict[str, RejectionReason] = {}
    for name, value in parameters:
        code, _, field_name = name.rpartition("-")
        if field_name == "Rtd" and value:
            values[code] = value
        elif field_name == "Flag" and value.upper() not in MEASUREMENT_FLAGS:
            rejection_reasons[code] = REJECTION_REASON_BY_FLAG.get(value.upper(), "flag_unknown")
        elif field_name == "RS":
            report.device_states[code] = DEVICE_STATES.get(value, "unknown")
    report.rejected_items.extend(rejection_reasons.items())
    for code, value in values.items():
        if code not in rejection_reasons:
            add_reading(report, code, value)
