"""Opens the alarm of a point that stopped reporting while its site is online. Ingestion closes it."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.alarms.evaluation import AlarmChanges, AlarmRecord
from weirline.alarms.models import Alarm
from weirline.alarms.persistence import save_alarm_changes
from weirline.context import AppContext
from weirline.points.models import Point
from weirline.points.service import STALE_AT
from weirline.settings.service import get_settings
from weirline.sites.access import lock_sites
from weirline.sites.models import Site

# A gateway can spread its points over several reports. When it stops, the points of the earlier
# reports become stale just before the site goes offline, and the offline alarm covers them.
SITE_OUTAGE_MARGIN = timedelta(minutes=1)

STALE_DURATION = STALE_AT - Point.last_at
ALARM_START_AT = func.greatest(STALE_AT, Site.online_since + STALE_DURATION)

IS_STALE_ALARM = (Alarm.point_id == Point.id) & (Alarm.kind == "offline")
HAS_OPEN_ALARM = exists().where(IS_STALE_ALARM, Alarm.closed_at.is_(None))
HAS_MANUALLY_CLOSED_ALARM_SINCE_LAST_READING = exists().where(
    IS_STALE_ALARM, Alarm.start_at > Point.last_at, Alarm.closed_by.is_not(None)
)


def select_points_needing_alarm(offline_after: timedelta, now: datetime) -> Select[UUID, UUID, datetime]:
    """Select the site ID, point ID and alarm start time of each such point."""
    site_offline_at = Site.last_report_at + offline_after
    return (
        select(Point.site_id, Point.id, ALARM_START_AT)
        .join_from(Point, Site)
        .where(
            Site.archived_at.is_(None),
            Point.archived_at.is_(None),
            Point.low.is_not(None) | Point.high.is_not(None),
            Point.last_at.is_not(None),
            now > ALARM_START_AT,
            site_offline_at >= now,
            site_offline_at > ALARM_START_AT + SITE_OUTAGE_MARGIN,
            ~HAS_OPEN_ALARM,
            ~HAS_MANUALLY_CLOSED_ALARM_SINCE_LAST_READING,
        )
    )


async def open_stale_alarms(context: AppContext, session: AsyncSession) -> None:
    now = context.clock.get_time()
    settings = await get_settings(session)
    statement = select_points_needing_alarm(settings.offline_after, now)
    site_ids = set(await session.scalars(statement))
    if not site_ids:
        return
    await lock_sites(session, Site.id.in_(site_ids))
    changes = AlarmChanges()
    # The query runs again under the site locks, so a concurrent reading wins.
    for site_id, point_id, start_at in await session.execute(statement.where(Site.id.in_(site_ids))):
        changes.open_alarm(
            AlarmRecord(
                site_id=site_id, point_id=point_id, kind="offline", level="warning", start_at=start_at
            )
        )
    await save_alarm_changes(session, changes, now)
