"""Applies the submissions of one transaction to the state of their sites, in memory."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from operator import attrgetter
from uuid import UUID
from zoneinfo import ZoneInfo

from weirline.alarms.evaluation import (
    AlarmChanges,
    AlarmRecord,
    DeviceAlarmState,
    PointAlarmState,
    evaluate_device_state,
    evaluate_reading,
)
from weirline.devices.models import DeviceState
from weirline.ingestion.models import RejectionReason
from weirline.ingestion.reports import Report, Submission, SubmissionResult
from weirline.schemas import normalize_code
from weirline.sites.status import is_offline

MAX_TIME_AHEAD = timedelta(minutes=5)
MAX_REPORT_AGE = timedelta(days=366)
# Bounds the rows that one request with arbitrary codes can add to gateway_rejections.
MAX_STORED_REJECTIONS_PER_SUBMISSION = 50


@dataclass(slots=True)
class PointState(PointAlarmState):
    series_id: int
    last_value: float | None
    last_at: datetime | None


@dataclass(slots=True)
class DeviceStatus(DeviceAlarmState):
    state: DeviceState
    state_since: datetime | None
    state_reported_at: datetime | None
    interval_start_at: datetime | None


@dataclass(slots=True)
class SiteState:
    id: UUID
    gateway_key_hash: bytes | None
    last_report_at: datetime | None
    online_since: datetime | None
    has_outage_alarm: bool
    clock_offset_s: float | None
    # These two are platform settings, read with the lock to save a round trip.
    time_zone: str
    offline_after_min: int
    offline_alarm: AlarmRecord | None = None
    points_by_code: dict[str, PointState] = field(default_factory=dict)
    devices_by_code: dict[str, DeviceStatus] = field(default_factory=dict)

    @property
    def offline_after(self) -> timedelta:
        return timedelta(minutes=self.offline_after_min)


@dataclass(frozen=True, slots=True)
class StateInterval:
    device_id: UUID
    start_at: datetime
    last_reported_at: datetime
    state: DeviceState


@dataclass(frozen=True, slots=True)
class TimedReport:
    """A report whose time is valid and in UTC, with the result that receives its outcome."""

    at: datetime
    report: Report
    report_index: int
    site: SiteState
    received_at: datetime
    result: SubmissionResult


class Batch:
    """After `apply_submissions`, the public attributes hold everything that must be written."""

    def __init__(self, sites: dict[UUID, SiteState]) -> None:
        self._sites = sites
        # By (series_id, at): the value, and the result that counts it.
        self.readings: dict[tuple[int, datetime], tuple[float, SubmissionResult]] = {}
        self.changed_sites: dict[UUID, SiteState] = {}
        self.changed_points: dict[int, PointState] = {}
        self.changed_devices: dict[UUID, DeviceStatus] = {}
        self.intervals: dict[tuple[UUID, datetime], StateInterval] = {}
        self.late_states: list[StateInterval] = []
        self.alarm_changes = AlarmChanges()
        self.rejection_counts: Counter[tuple[UUID, str, RejectionReason]] = Counter()

    def apply_submissions(self, submissions: list[Submission]) -> list[SubmissionResult]:
        results = [SubmissionResult(is_authorized=self._is_authorized(item)) for item in submissions]
        timed_reports: list[TimedReport] = []
        for submission, result in zip(submissions, results, strict=True):
            if result.is_authorized:
                timed_reports += self._resolve_times(submission, result)
        for timed_report in sorted(timed_reports, key=attrgetter("at")):
            self._apply_report(timed_report)
        for submission, result in zip(submissions, results, strict=True):
            if result.rejections:
                self._count_rejections(submission.site_id, result)
        return results

    def _is_authorized(self, submission: Submission) -> bool:
        site = self._sites.get(submission.site_id)
        return site is not None and submission.gateway_key_hash in (None, site.gateway_key_hash)

    def _resolve_times(self, submission: Submission, result: SubmissionResult) -> list[TimedReport]:
        site = self.changed_sites[submission.site_id] = self._sites[submission.site_id]
        received_at = submission.received_at
        timed_reports = []
        offsets = []
        for index, report in enumerate(submission.reports):
            at = report.at or received_at
            if at.tzinfo is None:
                at = at.replace(tzinfo=ZoneInfo(site.time_zone))
            offset = at - received_at
            if report.at is not None:
                offsets.append(offset)
            if offset > MAX_TIME_AHEAD:
                result.add_rejection(index, None, "time_in_future")
            elif offset < -MAX_REPORT_AGE:
                result.add_rejection(index, None, "time_too_old")
            else:
                timed_reports.append(
                    TimedReport(at.astimezone(UTC), report, index, site, received_at, result)
                )
        site.clock_offset_s = max(offsets).total_seconds() if offsets else None
        return timed_reports

    def _apply_report(self, timed_report: TimedReport) -> None:
        at, report, site, result = (
            timed_report.at,
            timed_report.report,
            timed_report.site,
            timed_report.result,
        )
        rejected_items = list(report.rejected_items)
        has_accepted_item = False
        for code, value in report.readings.items():
            point = site.points_by_code.get(code) or site.points_by_code.get(normalize_code(code))
            if point is None:
                rejected_items.append((code, "unknown_point"))
            else:
                has_accepted_item = True
                self._apply_reading(point, value, at, result)
        for code, state in report.device_states.items():
            device = site.devices_by_code.get(normalize_code(code))
            if device is None:
                rejected_items.append((code, "unknown_device"))
            else:
                has_accepted_item = True
                self._apply_device_state(site, device, state, at)
        for rejected_code, reason in rejected_items:
            result.add_rejection(timed_report.report_index, rejected_code, reason)
        if has_accepted_item or not rejected_items:
            self._record_contact(site, min(at, timed_report.received_at), timed_report.received_at)

    def _apply_reading(self, point: PointState, value: float, at: datetime, result: SubmissionResult) -> None:
        identity = (point.series_id, at)
        if identity in self.readings:
            result.duplicate_count += 1
            return
        self.readings[identity] = (value, result)
        result.stored_count += 1
        if point.last_at is None or at > point.last_at:
            point.last_at = at
            point.last_value = value
            self.changed_points[point.series_id] = point
            evaluate_reading(point, value, at, self.alarm_changes)

    def _apply_device_state(
        self, site: SiteState, device: DeviceStatus, state: DeviceState, at: datetime
    ) -> None:
        if device.state_reported_at is not None and at <= device.state_reported_at:
            self.late_states.append(StateInterval(device.id, at, at, state))
            return
        if state != device.state or device.interval_start_at is None:
            device.state_since = device.interval_start_at = at
        elif is_offline(device.state_reported_at, site.offline_after, at):
            device.interval_start_at = at
        device.state = state
        device.state_reported_at = at
        self.changed_devices[device.id] = device
        start_at = device.interval_start_at
        self.intervals[device.id, start_at] = StateInterval(device.id, start_at, at, state)
        evaluate_device_state(device, state, at, self.alarm_changes)

    def _record_contact(self, site: SiteState, at: datetime, received_at: datetime) -> None:
        if site.last_report_at is not None and at <= site.last_report_at:
            return
        was_offline = site.has_outage_alarm or is_offline(
            site.last_report_at, site.offline_after, received_at
        )
        site.last_report_at = at
        if was_offline and not is_offline(at, site.offline_after, received_at):
            site.online_since = received_at
            site.has_outage_alarm = False
            if site.offline_alarm is not None:
                self.alarm_changes.close_alarm(site.offline_alarm, "auto", received_at)
                site.offline_alarm = None

    def _count_rejections(self, site_id: UUID, result: SubmissionResult) -> None:
        result.rejections.sort(key=attrgetter("report_index"))
        counts = Counter((site_id, rejection.code or "", rejection.reason) for rejection in result.rejections)
        self.rejection_counts.update(dict(counts.most_common(MAX_STORED_REJECTIONS_PER_SUBMISSION)))
