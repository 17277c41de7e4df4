from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from weirline.alarms.models import Alarm
from weirline.alarms.service import close_archived_alarms
from weirline.ingestion.gateway_keys import generate_gateway_key, hash_gateway_key
from weirline.realtime.changes import publish_change
from weirline.schemas import apply_patch
from weirline.sites.access import get_site
from weirline.sites.models import Site
from weirline.sites.schemas import SiteCreate, SiteUpdate
from weirline.users.models import User


async def create_site(session: AsyncSession, fields: SiteCreate) -> Site:
    site = Site(**dict(fields))
    session.add(site)
    await session.flush()
    publish_change(session, "site", [site.id])
    return site


async def update_site(session: AsyncSession, admin: User, site_id: UUID, patch: SiteUpdate) -> Site:
    site = await get_site(session, admin, site_id, lock=True)
    apply_patch(site, patch, SiteCreate)
    publish_change(session, "site", [site.id])
    return site


async def archive_site(session: AsyncSession, admin: User, site_id: UUID, now: datetime) -> None:
    site = await get_site(session, admin, site_id, lock=True)
    site.archived_at = now
    site.gateway_key_hash = None
    await close_archived_alarms(session, Alarm.site_id == site.id, now)
    publish_change(session, "site", [site.id])
    # Ends the long polls that hold the revoked key.
    publish_change(session, "command", [site.id])


async def rotate_gateway_key(session: AsyncSession, admin: User, site_id: UUID) -> str:
    site = await get_site(session, admin, site_id, lock=True)
    key = generate_gateway_key()
    site.gateway_key_hash = hash_gateway_key(key)
    # Ends the long polls that hold the previous key.
    publish_change(session, "command", [site.id])
    return key
