"""The alarm rules for readings and device states. No I/O; every protocol shares them."""

from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID, uuid4

from weirline.alarms.models import AlarmKind, AlarmLevel, SystemCloseNote
from weirline.devices.models import DeviceState

CRITICAL_DEVIATION_RATIO = Decimal("0.2")
AUTO_CLOSE_READING_COUNT = 3


@dataclass(slots=True, kw_only=True)
class AlarmRecord:
    """The columns of an alarm that the rules read or write."""

    site_id: UUID
    kind: AlarmKind
    level: AlarmLevel
    start_at: datetime
    id: UUID = field(default_factory=uuid4)
    point_id: UUID | None = None
    device_id: UUID | None = None
    value: float | None = None
    start_value: float | None = None
    threshold: float | None = None
    upgraded_at: datetime | None = None
    closed_at: datetime | None = None
    close_note: SystemCloseNote | None = None


@dataclass(frozen=True, slots=True)
class AlarmNotice:
    """An alarm's level and value at the time that it opened or became critical."""

    alarm_id: UUID
    event: Literal["alarm_opened", "alarm_upgraded"]
    level: AlarmLevel
    value: float | None


@dataclass(slots=True)
class AlarmChanges:
    """Collects the results of evaluation until `save_alarm_changes` writes them."""

    created: dict[UUID, AlarmRecord] = field(default_factory=dict)
    updated: dict[UUID, AlarmRecord] = field(default_factory=dict)
    notices: list[AlarmNotice] = field(default_factory=list)

    def open_alarm(self, alarm: AlarmRecord) -> AlarmRecord:
        self.created[alarm.id] = alarm
        self.notices.append(AlarmNotice(alarm.id, "alarm_opened", alarm.level, alarm.value))
        return alarm

    def upgrade_alarm(self, alarm: AlarmRecord, value: float, at: datetime) -> None:
        alarm.level = "critical"
        alarm.upgraded_at = at
        self.mark_updated(alarm)
        self.notices.append(AlarmNotice(alarm.id, "alarm_upgraded", alarm.level, value))

    def close_alarm(self, alarm: AlarmRecord, note: SystemCloseNote, at: datetime) -> None:
        alarm.closed_at = max(at, alarm.start_at)
        alarm.close_note = note
        self.mark_updated(alarm)

    def mark_updated(self, alarm: AlarmRecord) -> None:
        if alarm.id not in self.created:
            self.updated[alarm.id] = alarm


@dataclass(slots=True)
class PointAlarmState:
    id: UUID
    site_id: UUID
    low: float | None
    high: float | None
    in_range_count: int
    threshold_alarm: AlarmRecord | None = field(default=None, kw_only=True)
    stale_alarm: AlarmRecord | None = field(default=None, kw_only=True)


@dataclass(slots=True)
class DeviceAlarmState:
    id: UUID
    site_id: UUID
    fault_alarm: AlarmRecord | None = field(default=None, kw_only=True)


def get_breach_level(value: float, threshold: float) -> AlarmLevel:
    """Compare in decimal, because in binary floating point 3.6 - 3 exceeds 0.2 * 3."""
    decimal_value, decimal_threshold = Decimal(repr(value)), Decimal(repr(threshold))
    is_critical = abs(decimal_value - decimal_threshold) > CRITICAL_DEVIATION_RATIO * abs(decimal_threshold)
    return "critical" if is_critical else "warning"


def evaluate_reading(point: PointAlarmState, value: float, at: datetime, changes: AlarmChanges) -> None:
    """Apply a reading that is newer than all earlier readings of `point`."""
    if point.stale_alarm is not None:
        changes.close_alarm(point.stale_alarm, "auto", at)
        point.stale_alarm = None

    if point.high is not None and value > point.high:
        evaluate_breach(point, "high", point.high, value, at, changes)
    elif point.low is not None and value < point.low:
        evaluate_breach(point, "low", point.low, value, at, changes)
    elif point.threshold_alarm is not None:
        point.in_range_count += 1
        if point.in_range_count >= AUTO_CLOSE_READING_COUNT:
            changes.close_alarm(point.threshold_alarm, "auto", at)
            point.threshold_alarm = None


def evaluate_breach(
    point: PointAlarmState,
    kind: Literal["high", "low"],
    threshold: float,
    value: float,
    at: datetime,
    changes: AlarmChanges,
) -> None:
    point.in_range_count = 0
    level = get_breach_level(value, threshold)
    alarm = point.threshold_alarm

    if alarm is None or alarm.kind != kind:
        if alarm is not None:
            changes.close_alarm(alarm, "superseded", at)
        point.threshold_alarm = changes.open_alarm(
            AlarmRecord(
                site_id=point.site_id,
                point_id=point.id,
                kind=kind,
                level=level,
                value=value,
                start_value=value,
                threshold=threshold,
                start_at=at,
            )
        )
        return

    if alarm.value is None or (value > alarm.value if kind == "high" else value < alarm.value):
        alarm.value = value
        changes.mark_updated(alarm)
    if level == "critical" and alarm.level != "critical":
        alarm.threshold = threshold
        changes.upgrade_alarm(alarm, value, at)


def evaluate_device_state(
    device: DeviceAlarmState, state: DeviceState, at: datetime, changes: AlarmChanges
) -> None:
    """Apply a state that is newer than all earlier states of `device`."""
    if state == "fault" and device.fault_alarm is None:
        device.fault_alarm = changes.open_alarm(
            AlarmRecord(
                site_id=device.site_id,
                device_id=device.id,
                kind="device_fault",
                level="critical",
                start_at=at,
            )
        )
    elif state in ("running", "stopped") and device.fault_alarm is not None:
        changes.close_alarm(device.fault_alarm, "auto", at)
        device.fault_alarm = None
