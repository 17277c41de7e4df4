from collections.abc import Mapping
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.sites import SeededSite
from dev.seed.users import SeededUsers
from weirline.audit.recording import set_audit_actor
from weirline.points.models import Point
from weirline.settings.service import get_settings
from weirline.sites.assignments import set_site_operators
from weirline.sites.models import Site


async def seed_audit_entries(
    session: AsyncSession, users: SeededUsers, sites: Mapping[str, SeededSite], now: datetime
) -> None:
    """Make a few changes as the admin. It runs last, because the session keeps the actor."""
    await session.flush()
    seeded_site = next(iter(sites.values()))
    site = await session.get_one(Site, seeded_site.id)

    set_audit_actor(session, users.admin.id, now - timedelta(days=3))
    (await get_settings(session)).escalate_after_min = 20
    await session.flush()

    assigned_at = now - timedelta(days=1, hours=2)
    set_audit_actor(session, users.admin.id, assigned_at)
    await set_site_operators(session, site, [seeded_site.operator.id, users.admin.id], assigned_at)
    await session.flush()

    set_audit_actor(session, users.admin.id, now - timedelta(hours=3))
    for point in await session.scalars(
        select(Point).filter_by(site_id=site.id).order_by(Point.series_id).limit(1)
    ):
        point.stale_after_min = 30
    await session.flush()
