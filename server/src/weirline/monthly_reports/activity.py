"""The alarm and event figures of sites for a period."""

from collections import Counter, defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.alarms.models import Alarm, AlarmLevel
from weirline.analysis.aggregates import MEAN_TIME_TO_CLOSE_S, build_level_counts, is_closed_in, is_raised_in
from weirline.local_dates import Period
from weirline.monthly_reports.schemas import Activity, EventCounts
from weirline.site_events.models import EventType, SiteEvent

SiteIds = Collection[UUID] | Select[UUID]


async def summarize_activity(
    session: AsyncSession, site_ids: SiteIds, period: Period
) -> defaultdict[UUID | None, Activity]:
    """Return the figures by site ID, and the total over `site_ids` under the key None."""
    alarm_counts: defaultdict[UUID | None, Counter[AlarmLevel]] = defaultdict(Counter)
    for site_id, level, count in await session.execute(
        select(Alarm.site_id, Alarm.level, func.count())
        .where(Alarm.site_id.in_(site_ids), is_raised_in(period))
        .group_by(func.rollup(Alarm.site_id), Alarm.level)
    ):
        alarm_counts[site_id][level] = count

    event_counts: defaultdict[UUID | None, Counter[EventType]] = defaultdict(Counter)
    for site_id, event_type, count in await session.execute(
        select(SiteEvent.site_id, SiteEvent.type, func.count())
        .where(
            SiteEvent.site_id.in_(site_ids),
            SiteEvent.occurred_at >= period.start_at,
            SiteEvent.occurred_at < period.end_at,
        )
        .group_by(func.rollup(SiteEvent.site_id), SiteEvent.type)
    ):
        event_counts[site_id][event_type] = count

    mean_time_rows = await session.execute(
        select(Alarm.site_id, MEAN_TIME_TO_CLOSE_S.label("mean_time_s"))
        .where(Alarm.site_id.in_(site_ids), is_closed_in(period))
        .group_by(func.rollup(Alarm.site_id))
    )
    mean_times_s = {row.site_id: row.mean_time_s for row in mean_time_rows}

    activities: defaultdict[UUID | None, Activity] = defaultdict(
        lambda: build_activity(Counter(), None, Counter())
    )
    for key in {*alarm_counts, *event_counts, *mean_times_s}:
        activities[key] = build_activity(alarm_counts[key], mean_times_s.get(key), event_counts[key])
    return activities


def build_activity(
    alarm_counts: Counter[AlarmLevel], mean_time_to_close_s: float | None, event_counts: Counter[EventType]
) -> Activity:
    return Activity(
        alarm_counts=build_level_counts(alarm_counts),
        mean_time_to_close_s=mean_time_to_close_s,
        event_counts=EventCounts(
            inspection=event_counts["inspection"],
            repair=event_counts["repair"],
            cleaning=event_counts["cleaning"],
            other=event_counts["other"],
        ),
    )
