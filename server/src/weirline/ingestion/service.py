"""One ingestion transaction: lock the sites, load their state, apply the reports, write the result."""

from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from weirline.alarms.persistence import load_open_alarms, save_alarm_changes
from weirline.bulk import execute_for_records, transpose_records
from weirline.ingestion import statements
from weirline.ingestion.batch import Batch, DeviceStatus, PointState, SiteState
from weirline.ingestion.models import RejectionReason
from weirline.ingestion.reports import Submission, SubmissionResult
from weirline.realtime.changes import publish_change


async def ingest_submissions(
    session: AsyncSession, submissions: list[Submission], now: datetime
) -> list[SubmissionResult]:
    sites = await lock_and_load_sites(session, submissions)
    batch = Batch(sites)
    results = batch.apply_submissions(submissions)

    await save_reports(session, batch)
    await execute_for_records(session, statements.UPDATE_DEVICES, batch.changed_devices.values())
    await execute_for_records(session, statements.UPSERT_STATE_INTERVALS, batch.intervals.values())
    await execute_for_records(session, statements.SPLIT_STATE_INTERVALS, batch.late_states)
    await execute_for_records(session, statements.INSERT_LATE_STATES, batch.late_states)
    await save_alarm_changes(session, batch.alarm_changes, now)
    await save_rejections(session, batch.rejection_counts, now)
    publish_change(session, "report", batch.changed_sites)
    return results


async def lock_and_load_sites(session: AsyncSession, submissions: list[Submission]) -> dict[UUID, SiteState]:
    parameters = {"site_ids": list({submission.site_id for submission in submissions})}
    sites = {row.id: SiteState(*row) for row in await session.execute(statements.LOCK_SITES, parameters)}
    parameters = {"site_ids": list(sites)}

    points: dict[UUID | None, PointState] = {}
    for code, *columns in await session.execute(statements.SELECT_POINTS, parameters):
        point = PointState(*columns)
        points[point.id] = sites[point.site_id].points_by_code[code] = point

    devices: dict[UUID | None, DeviceStatus] = {}
    if any(report.device_states for submission in submissions for report in submission.reports):
        for code, *columns in await session.execute(statements.SELECT_DEVICES, parameters):
            device = DeviceStatus(*columns)
            devices[device.id] = sites[device.site_id].devices_by_code[code] = device

    for alarm in await load_open_alarms(session, sites):
        if alarm.kind == "device_fault":
            if alarm.device_id in devices:
                devices[alarm.device_id].fault_alarm = alarm
        elif alarm.point_id is None:
            sites[alarm.site_id].offline_alarm = alarm
        elif alarm.kind == "offline":
            points[alarm.point_id].stale_alarm = alarm
        else:
            points[alarm.point_id].threshold_alarm = alarm
    return sites


async def save_reports(session: AsyncSession, batch: Batch) -> None:
    """Write the readings, points and sites, and recount already stored readings as duplicates."""
    points, sites = batch.changed_points.values(), batch.changed_sites.values()
    parameters = {
        "reading_series_id": [series_id for series_id, _ in batch.readings],
        "reading_at": [at for _, at in batch.readings],
        "reading_value": [value for value, _ in batch.readings.values()],
        **transpose_records(points, "series_id", "last_value", "last_at", "in_range_count"),
        **transpose_records(
            sites, "id", "last_report_at", "online_since", "has_outage_alarm", "clock_offset_s"
        ),
    }
    for series_id, at in await session.execute(statements.SAVE_REPORTS, parameters):
        _, result = batch.readings[series_id, at]
        result.stored_count -= 1
        result.duplicate_count += 1


async def save_rejections(
    session: AsyncSession, rejection_counts: Counter[tuple[UUID, str, RejectionReason]], now: datetime
) -> None:
    """Add the occurrences in `rejection_counts`, which is keyed by site ID, code and reason."""
    if not rejection_counts:
        return
    # A fixed order prevents a deadlock between callers that hold no site lock.
    keys = sorted(rejection_counts)
    site_ids, codes, reasons = zip(*keys, strict=True)
    counts = [rejection_counts[key] for key in keys]
    await session.execute(
        statements.UPSERT_REJECTIONS,
        {"site_id": site_ids, "code": codes, "reason": reasons, "count": counts, "now": now},
    )
