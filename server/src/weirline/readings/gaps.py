"""Separates missing data from a slow reporting interval, for trends and data completeness."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

# The reporting interval is the median spacing of the last 31 readings. Two readings are too few
# to infer it, and the 4 h cap keeps a few scattered readings from passing as complete data.
SELECT_GAP_THRESHOLDS = text("""
    SELECT points.id, greatest(
        interval '1 minute' * coalesce(points.stale_after_min, settings.offline_after_min),
        (
            SELECT 1.5 * least(percentile_disc(0.5) WITHIN GROUP (ORDER BY spacing), interval '4 hours')
            FROM (
                SELECT lag(at) OVER (ORDER BY at DESC) - at AS spacing FROM readings
                WHERE series_id = points.series_id AND at < :end_at ORDER BY at DESC LIMIT 31
            ) AS recent
            HAVING count(spacing) >= 2
        )
    ) AS threshold
    FROM points CROSS JOIN settings WHERE points.id = ANY(:point_ids)
""")


async def fetch_gap_thresholds(
    session: AsyncSession, point_ids: Collection[UUID], end_at: datetime
) -> dict[UUID, timedelta]:
    """Return each point's longest time without readings that is not a gap.

    It is the point's stale time, or 1.5 times its reporting interval before `end_at` if that is longer.
    """
    rows = await session.execute(SELECT_GAP_THRESHOLDS, {"point_ids": list(point_ids), "end_at": end_at})
    return {row.id: row.threshold for row in rows}
