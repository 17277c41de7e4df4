from datetime import datetime, timedelta
from math import ceil, fsum
from typing import Any

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.alarms.schemas import AlarmResponse
from weirline.local_dates import Period
from weirline.points.models import Point
from weirline.readings.gaps import fetch_gap_thresholds
from weirline.readings.hours import ONE_HOUR, ceil_to_hour, floor_to_hour
from weirline.readings.models import HourlyRollup, Reading
from weirline.trends.schemas import TrendBucket, TrendRange, TrendResponse

RANGE_DURATIONS: dict[TrendRange, timedelta] = {
    "24h": timedelta(hours=24),
    "7d": timedelta(days=7),
    "30d": timedelta(days=30),
}
MAX_RAW_DURATION = RANGE_DURATIONS["24h"]
MAX_DURATION = RANGE_DURATIONS["30d"]
# A day has buckets of 5 minutes, which is about one for each pixel of the chart.
RAW_BUCKET_COUNT = 288
ALARM_MARGIN = timedelta(hours=3)


def get_range_period(trend_range: TrendRange, now: datetime) -> Period:
    """A range that is read from rollups ends with the current hour."""
    duration = RANGE_DURATIONS[trend_range]
    end_at = now if duration <= MAX_RAW_DURATION else floor_to_hour(now) + ONE_HOUR
    return Period(end_at - duration, end_at)


def get_alarm_period(alarm: AlarmResponse, now: datetime) -> Period:
    """Return the alarm's duration with ALARM_MARGIN on each side, limited to the first MAX_DURATION."""
    # The reading that opened the alarm can be ahead of `now`, by the gateway's clock offset.
    latest_at = max(now, alarm.start_at + timedelta(seconds=1))
    period = Period(alarm.start_at - ALARM_MARGIN, min((alarm.closed_at or now) + ALARM_MARGIN, latest_at))
    if period.duration <= MAX_RAW_DURATION:
        return period
    start_at = floor_to_hour(period.start_at)
    return Period(start_at, min(ceil_to_hour(period.end_at), start_at + MAX_DURATION))


def select_raw_buckets(point: Point, period: Period) -> Select[*tuple[Any, ...]]:
    bucket_duration = timedelta(minutes=ceil(period.duration / timedelta(minutes=RAW_BUCKET_COUNT)))
    return (
        select(
            func.min(Reading.at).label("start_at"),
            func.max(Reading.at).label("end_at"),
            func.min(Reading.value).label("min_value"),
            func.max(Reading.value).label("max_value"),
            func.sum(Reading.value).label("value_sum"),
            func.count().label("reading_count"),
        )
        .where(
            Reading.series_id == point.series_id, Reading.at >= period.start_at, Reading.at < period.end_at
        )
        .group_by(func.date_bin(bucket_duration, Reading.at, floor_to_hour(period.start_at)))
    )


def select_hourly_buckets(point: Point, period: Period) -> Select[*tuple[Any, ...]]:
    return select(
        HourlyRollup.hour.label("start_at"),
        (HourlyRollup.hour + ONE_HOUR).label("end_at"),
        HourlyRollup.min_value,
        HourlyRollup.max_value,
        HourlyRollup.value_sum,
        HourlyRollup.reading_count,
    ).where(
        HourlyRollup.series_id == point.series_id,
        HourlyRollup.hour >= period.start_at,
        HourlyRollup.hour < period.end_at,
    )


async def build_trend(session: AsyncSession, point: Point, period: Period) -> TrendResponse:
    """A `period` longer than MAX_RAW_DURATION must start and end on UTC hours."""
    select_buckets = select_raw_buckets if period.duration <= MAX_RAW_DURATION else select_hourly_buckets
    result = await session.execute(select_buckets(point, period).order_by("start_at"))
    gap_threshold = (await fetch_gap_thresholds(session, [point.id], period.end_at))[point.id]

    buckets = []
    value_sums = []
    total_count = 0
    previous_end_at = None
    for start_at, end_at, min_value, max_value, value_sum, reading_count in result:
        buckets.append(
            TrendBucket(
                at=start_at,
                min=min_value,
                max=max_value,
                avg=value_sum / reading_count,
                is_after_gap=previous_end_at is not None and start_at - previous_end_at > gap_threshold,
            )
        )
        value_sums.append(value_sum)
        total_count += reading_count
        previous_end_at = end_at
    return TrendResponse(
        from_at=period.start_at,
        to_at=period.end_at,
        buckets=buckets,
        min=min((bucket.min for bucket in buckets), default=None),
        max=max((bucket.max for bucket in buckets), default=None),
        avg=fsum(value_sums) / total_count if buckets else None,
        reading_count=total_count,
    )
