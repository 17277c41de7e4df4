"""The figures of each point for a period."""

from collections import defaultdict
from collections.abc import Collection
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.local_dates import Period
from weirline.monthly_reports.schemas import PointReport
from weirline.points.models import Point
from weirline.readings.gaps import fetch_gap_thresholds
from weirline.readings.hours import ceil_to_hour, floor_to_hour

# Whole UTC hours come from the rollups. Raw readings are read only for the partial hour at each end,
# as in a time zone with a half-hour offset, and for the hours that hold an out-of-range reading.
SELECT_POINT_FIGURES = text("""
    SELECT points.id, site_id, name, unit, low, high, archived_at, gap_threshold, figures.*
    FROM unnest(CAST(:point_ids AS uuid[]), CAST(:gap_thresholds AS interval[])) AS input (id, gap_threshold)
    JOIN points USING (id)
    CROSS JOIN LATERAL (
        SELECT min(min_value), max(max_value), sum(value_sum) / sum(reading_count) AS avg,
            coalesce(sum(reading_count), 0) AS reading_count,
            coalesce(sum(out_of_range_count), 0) AS out_of_range_count,
            coalesce(sum(spacing) FILTER (WHERE spacing > gap_threshold), '0') AS gap_duration,
            max(end_at) AS covered_until
        FROM (
            SELECT *, start_at - lag(end_at, 1, :start_at) OVER (ORDER BY start_at) AS spacing
            FROM (
                SELECT hour, hour + interval '1 hour', min_value, max_value, value_sum, reading_count,
                    CASE WHEN min_value < low OR max_value > high THEN (
                        SELECT count(*) FROM readings
                        WHERE series_id = points.series_id AND at >= hour AND at < hour + interval '1 hour'
                            AND (value < low OR value > high)
                    ) END
                FROM hourly_rollups
                WHERE series_id = points.series_id AND hour >= :rollup_start_at AND hour < :rollup_end_at
                UNION ALL
                SELECT start_at, end_at, min(value), max(value), sum(value), count(*),
                    count(*) FILTER (WHERE value < low OR value > high)
                FROM (
                    VALUES (CAST(:start_at AS timestamptz), CAST(:rollup_start_at AS timestamptz)),
                        (CAST(:rollup_end_at AS timestamptz), CAST(:end_at AS timestamptz))
                ) AS edges (start_at, end_at)
                CROSS JOIN LATERAL (
                    -- OFFSET 0 keeps both time bounds in the index scan.
                    SELECT value FROM readings
                    WHERE series_id = points.series_id AND at >= start_at AND at < end_at OFFSET 0
                ) AS edge_readings
                GROUP BY start_at, end_at
            ) AS buckets (
                start_at, end_at, min_value, max_value, value_sum, reading_count, out_of_range_count
            )
        ) AS spaced_buckets
    ) AS figures
    ORDER BY points.series_id
""")


def compute_completeness(point: Row[*tuple[Any, ...]], period: Period) -> float:
    """Return the share of `period` outside gaps. A deleted point's period ends at its deletion."""
    if point.covered_until is None:
        return 0
    end_at = max(point.covered_until, min(period.end_at, point.archived_at or period.end_at))
    gap_duration: timedelta = point.gap_duration
    if end_at - point.covered_until > point.gap_threshold:
        gap_duration += end_at - point.covered_until
    duration: timedelta = end_at - period.start_at
    return 1 - gap_duration / duration


async def build_point_reports(
    session: AsyncSession, site_ids: Collection[UUID], period: Period
) -> defaultdict[UUID, list[PointReport]]:
    """Return the reports by site ID, including points that were deleted after the period began."""
    point_ids = await session.scalars(
        select(Point.id).where(
            Point.site_id.in_(site_ids), Point.archived_at.is_(None) | (Point.archived_at > period.start_at)
        )
    )
    gap_thresholds = await fetch_gap_thresholds(session, point_ids.all(), period.end_at)
    rollup_start_at = min(ceil_to_hour(period.start_at), period.end_at)
    rows = await session.execute(
        SELECT_POINT_FIGURES,
        {
            "point_ids": list(gap_thresholds),
            "gap_thresholds": list(gap_thresholds.values()),
            "start_at": period.start_at,
            "rollup_start_at": rollup_start_at,
            "rollup_end_at": max(floor_to_hour(period.end_at), rollup_start_at),
            "end_at": period.end_at,
        },
    )
    reports = defaultdict(list)
    for row in rows:
        reports[row.site_id].append(
            PointReport(
                point_id=row.id,
                name=row.name,
                unit=row.unit,
                low=row.low,
                high=row.high,
                min=row.min,
                avg=row.avg,
                max=row.max,
                reading_count=row.reading_count,
                out_of_range_count=row.out_of_range_count,
                completeness=compute_completeness(row, period),
            )
        )
    return reports
