from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.alarms.evaluation import AlarmChanges, AlarmRecord
from weirline.alarms.persistence import load_open_alarms, save_alarm_changes
from weirline.alarms.stale_points import open_stale_alarms
from weirline.context import AppContext
from weirline.realtime.changes import publish_change
from weirline.scheduler import Job
from weirline.settings.service import get_settings
from weirline.sites.models import Site


async def update_offline_alarms(context: AppContext, session: AsyncSession) -> None:
    """Open one alarm per outage. Close it if a longer offlineAfterMin makes the site online again."""
    now = context.clock.get_time()
    settings = await get_settings(session)
    is_offline = Site.last_report_at < now - settings.offline_after
    # PostgreSQL rechecks the condition after waiting for a lock, so a concurrent report wins.
    result = await session.scalars(
        select(Site)
        .where(Site.archived_at.is_(None), Site.has_outage_alarm != is_offline)
        .order_by(Site.id)
        .with_for_update(key_share=True)
    )
    sites = result.all()
    if not sites:
        return

    changes = AlarmChanges()
    for alarm in await load_open_alarms(session, [site.id for site in sites if site.has_outage_alarm]):
        if alarm.kind == "offline" and alarm.point_id is None:
            changes.close_alarm(alarm, "auto", now)
    for site in sites:
        site.has_outage_alarm = not site.has_outage_alarm
        if site.has_outage_alarm and site.last_report_at is not None:
            start_at = site.last_report_at + settings.offline_after
            changes.open_alarm(
                AlarmRecord(site_id=site.id, kind="offline", level="warning", start_at=start_at)
            )
    await save_alarm_changes(session, changes, now)
    publish_change(session, "site", (site.id for site in sites))


OFFLINE_ALARM_JOB = Job(update_offline_alarms, interval_s=3)
STALE_ALARM_JOB = Job(open_stale_alarms, interval_s=5)

JOBS = [OFFLINE_ALARM_JOB, STALE_ALARM_JOB]
