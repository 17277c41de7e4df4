"""Runtime and start counts, derived from the reported state intervals."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

# Reads each device's intervals from the last one that began before the range.
SELECT_RUNTIMES = text("""
    SELECT device.id, totals.runtime_s, totals.start_count
    FROM unnest(CAST(:device_ids AS uuid[])) AS device (id), LATERAL (
        SELECT
            coalesce(sum(greatest(0, date_part('epoch', end_at - greatest(start_at, :start_at)))), 0),
            count(*) FILTER (WHERE start_at >= :start_at AND CASE previous_state
                WHEN 'unknown' THEN (
                    SELECT state FROM device_state_intervals AS known
                    WHERE device_id = device.id AND known.start_at < periods.start_at AND state <> 'unknown'
                    ORDER BY known.start_at DESC LIMIT 1
                )
                ELSE previous_state
            END <> 'running')
        FROM (
            SELECT state, start_at, lag(state) OVER by_time AS previous_state,
                least(
                    lead(start_at) OVER by_time, last_reported_at + CAST(:offline_after AS interval), :end_at
                ) AS end_at
            FROM device_state_intervals
            WHERE device_id = device.id AND start_at < :end_at AND start_at >= coalesce((
                SELECT max(start_at) FROM device_state_intervals
                WHERE device_id = device.id AND start_at < :start_at
            ), :start_at)
            WINDOW by_time AS (ORDER BY start_at)
        ) AS periods
        WHERE state = 'running'
    ) AS totals (runtime_s, start_count)
""")


@dataclass(frozen=True, slots=True)
class Runtime:
    runtime_s: int
    start_count: int


async def compute_runtimes(
    session: AsyncSession,
    device_ids: Collection[UUID],
    start_at: datetime,
    end_at: datetime,
    offline_after: timedelta,
) -> dict[UUID, Runtime]:
    """Return the totals of every device in [`start_at`, `end_at`), with one query.

    `end_at` must not be in the future, or a running device counts time that has not passed.
    A start is a change to running from a last known state of stopped or fault, so neither a
    device's first report nor running on both sides of an outage is one.
    """
    rows = await session.execute(
        SELECT_RUNTIMES,
        {
            "device_ids": list(device_ids),
            "start_at": start_at,
            "end_at": end_at,
            "offline_after": offline_after,
        },
    )
    return {device_id: Runtime(round(runtime_s), start_count) for device_id, runtime_s, start_count in rows}
