from collections import Counter
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, ColumnElement, DateTime, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.expression import FrameClause, FrameClauseType

from weirline.alarms.models import Alarm, AlarmLevel
from weirline.alarms.queries import IS_OPEN, SELECT_ALARM_RESPONSES, is_alarm_visible
from weirline.alarms.schemas import AlarmResponse
from weirline.analysis.aggregates import MEAN_TIME_TO_CLOSE_S, build_level_counts, is_closed_in, is_raised_in
from weirline.analysis.schemas import AnalysisResponse, DayCount, PointCount, RepeatingPoint, SiteCount
from weirline.errors import ApiError, ErrorType
from weirline.local_dates import ONE_DAY, Period, get_day_start
from weirline.points.models import Point
from weirline.sites.models import Site
from weirline.users.models import User

MAX_DAY_COUNT = 90
TOP_POINT_COUNT = 5
MAX_FINDING_COUNT = 10
LONG_OPEN_DURATION = timedelta(hours=24)
REPEAT_WINDOW = timedelta(hours=24)
MIN_REPEAT_COUNT = 3

RANGE_REVERSED = ErrorType(
    422, "range_reversed", "to", en="The range ends before it starts.", zh="结束日期不能早于开始日期。"
)
RANGE_TOO_LONG = ErrorType(
    422, "range_too_long", "to", en="Choose at most {day_count} days.", zh="最多可选 {day_count} 天。"
)

SITE_COLUMNS = (Site.id.label("site_id"), Site.name.label("site_name"))
POINT_COLUMNS = (*SITE_COLUMNS, Point.id.label("point_id"), Point.name.label("point_name"))
ALARM_COUNT = func.count().label("count")


def list_days(from_date: date, to_date: date) -> list[date]:
    day_count = (to_date - from_date).days + 1
    if day_count < 1:
        raise ApiError(RANGE_REVERSED)
    if day_count > MAX_DAY_COUNT:
        raise ApiError(RANGE_TOO_LONG, day_count=MAX_DAY_COUNT)
    return [from_date + index * ONE_DAY for index in range(day_count)]


async def count_levels_by_day(
    session: AsyncSession, condition: ColumnElement[bool], day_starts: list[datetime]
) -> list[Counter[AlarmLevel]]:
    # Binning by `day_starts` does not depend on PostgreSQL's copy of the time zone database.
    day_number = func.width_bucket(Alarm.start_at, literal(day_starts, ARRAY(DateTime(timezone=True))))
    rows = await session.execute(
        select(day_number.label("day_number"), Alarm.level, ALARM_COUNT)
        .where(condition)
        .group_by("day_number", Alarm.level)
    )
    counts: list[Counter[AlarmLevel]] = [Counter() for _ in day_starts]
    for number, level, count in rows:
        counts[number - 1][level] = count
    return counts


async def count_by_site(session: AsyncSession, condition: ColumnElement[bool]) -> list[SiteCount]:
    rows = await session.execute(
        select(*SITE_COLUMNS, ALARM_COUNT)
        .join_from(Alarm, Site)
        .where(condition)
        .group_by(Site.id)
        .order_by(ALARM_COUNT.desc(), Site.name, Site.id)
    )
    return [SiteCount.model_validate(row) for row in rows.mappings()]


async def list_top_points(session: AsyncSession, condition: ColumnElement[bool]) -> list[PointCount]:
    rows = await session.execute(
        select(*POINT_COLUMNS, ALARM_COUNT)
        .join_from(Alarm, Point)
        .join(Site, Site.id == Point.site_id)
        .where(condition)
        .group_by(Site.id, Point.id)
        .order_by(ALARM_COUNT.desc(), Point.series_id)
        .limit(TOP_POINT_COUNT)
    )
    return [PointCount.model_validate(row) for row in rows.mappings()]


async def list_repeating_points(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[RepeatingPoint]:
    window_count = func.count().over(
        partition_by=Alarm.point_id,
        order_by=Alarm.start_at,
        range_=FrameClause(REPEAT_WINDOW, None, FrameClauseType.PRECEDING, FrameClauseType.CURRENT),
    )
    windows = select(Alarm.point_id, window_count.label("window_count")).where(condition).subquery()
    peak_count = func.max(windows.c.window_count).label("peak_count")
    rows = await session.execute(
        select(*POINT_COLUMNS, ALARM_COUNT, peak_count)
        .join_from(windows, Point, Point.id == windows.c.point_id)
        .join(Site, Site.id == Point.site_id)
        .group_by(Site.id, Point.id)
        .having(peak_count >= MIN_REPEAT_COUNT)
        .order_by(peak_count.desc(), Point.series_id)
        .limit(MAX_FINDING_COUNT)
    )
    return [RepeatingPoint.model_validate(row) for row in rows.mappings()]


async def analyze_alarms(
    session: AsyncSession, user: User, days: list[date], time_zone: ZoneInfo, now: datetime
) -> AnalysisResponse:
    day_starts = [get_day_start(day, time_zone) for day in days]
    period = Period(day_starts[0], get_day_start(days[-1] + ONE_DAY, time_zone))
    is_visible = is_alarm_visible(user)
    is_counted = is_visible & is_raised_in(period)
    daily_counts = await count_levels_by_day(session, is_counted, day_starts)
    total_counts = sum(daily_counts, Counter())
    long_open_result = await session.execute(
        SELECT_ALARM_RESPONSES.add_columns(func.count().over().label("total_count"))
        .where(is_visible, IS_OPEN, Alarm.start_at < now - LONG_OPEN_DURATION)
        .order_by(Alarm.start_at)
        .limit(MAX_FINDING_COUNT)
    )
    long_open_rows = long_open_result.all()
    return AnalysisResponse(
        from_date=days[0],
        to_date=days[-1],
        total_count=total_counts.total(),
        counts_by_level=build_level_counts(total_counts),
        counts_by_site=await count_by_site(session, is_counted),
        counts_by_day=[
            DayCount(date=day, count=counts.total(), counts_by_level=build_level_counts(counts))
            for day, counts in zip(days, daily_counts, strict=True)
        ],
        top_points=await list_top_points(session, is_counted),
        mean_time_to_close_s=await session.scalar(
            select(MEAN_TIME_TO_CLOSE_S).where(is_visible, is_closed_in(period))
        ),
        repeating_points=await list_repeating_points(session, is_counted),
        long_open_count=long_open_rows[0].total_count if long_open_rows else 0,
        long_open_alarms=[AlarmResponse.model_validate(row) for row in long_open_rows],
    )
