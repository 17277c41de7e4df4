from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.context import AppContext
from weirline.messages.service import create_site_messages
from weirline.scheduler import Job
from weirline.settings.service import get_settings
from weirline.site_events.inspections import build_inspection_due_at
from weirline.sites.models import Assignment, Site
from weirline.users.models import User


async def track_inspection_intervals(context: AppContext, session: AsyncSession) -> None:
    """Record when a site was given an interval, from which its first inspection is counted."""
    sites = await session.scalars(
        select(Site)
        .where(Site.inspection_interval_days.is_(None) != Site.inspections_tracked_since.is_(None))
        .order_by(Site.id)
        .with_for_update(key_share=True)
    )
    now = context.clock.get_time()
    for site in sites:
        site.inspections_tracked_since = None if site.inspection_interval_days is None else now


async def notify_due_inspections(context: AppContext, session: AsyncSession) -> None:
    """Send one Message per due date to the site's operators, or to the admins if it has none."""
    now = context.clock.get_time()
    due_at = build_inspection_due_at((await get_settings(session)).time_zone, now)
    result = await session.scalars(
        select(Site)
        .where(
            Site.archived_at.is_(None),
            due_at <= now,
            Site.inspection_notified_at.is_(None) | (Site.inspection_notified_at < due_at),
        )
        .order_by(Site.id)
        .with_for_update(key_share=True, of=Site)
    )
    sites = result.all()
    if not sites:
        return

    admin_ids = (await session.scalars(select(User.id).where(User.role == "admin", User.active))).all()
    operator_ids: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for assignment in await session.scalars(
        select(Assignment).where(Assignment.site_id.in_(site.id for site in sites))
    ):
        operator_ids[assignment.site_id].append(assignment.user_id)
    for site in sites:
        site.inspection_notified_at = now
        create_site_messages(session, site, operator_ids[site.id] or admin_ids, "inspection_due", now)


INSPECTION_INTERVAL_JOB = Job(track_inspection_intervals, interval_s=30)
INSPECTION_DUE_JOB = Job(notify_due_inspections, interval_s=30)

JOBS = [INSPECTION_INTERVAL_JOB, INSPECTION_DUE_JOB]
