from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.county.definitions import Profile, SiteDefinition
from dev.county.sites import SITES
from dev.seed.users import SeededUsers
from weirline.devices.models import Device
from weirline.ingestion.gateway_keys import hash_gateway_key
from weirline.points.models import Point
from weirline.sites.assignments import set_site_operators
from weirline.sites.models import Site
from weirline.users.models import User

PHONE_OPERATOR_SITE_KEYS = ("nanmen", "chayuan")


@dataclass(frozen=True)
class SeededSite:
    id: UUID
    definition: SiteDefinition
    operator: User


async def seed_sites(
    session: AsyncSession, users: SeededUsers, created_at: datetime
) -> dict[str, SeededSite]:
    """Create the sites with their equipment and assignments, and return them by key."""
    sites = {}
    for definition in SITES:
        site = Site(
            name=definition.name,
            type=definition.profile.site_type,
            lat=definition.lat,
            lng=definition.lng,
            address_text=definition.address_text,
            gateway_key_hash=hash_gateway_key(definition.gateway_key),
        )
        session.add(site)
        await session.flush()
        await seed_equipment(session, site.id, definition.profile)
        operator = (
            users.phone_operator if definition.key in PHONE_OPERATOR_SITE_KEYS else users.email_operator
        )
        await set_site_operators(session, site, [operator.id], created_at)
        sites[definition.key] = SeededSite(site.id, definition, operator)
    await session.flush()
    return sites


async def seed_equipment(session: AsyncSession, site_id: UUID, profile: Profile) -> None:
    devices = {device.code: Device(site_id=site_id, **asdict(device)) for device in profile.devices}
    session.add_all(devices.values())
    await session.flush()
    session.add_all(
        Point(
            site_id=site_id,
            device_id=devices[point.device_code].id if point.device_code else None,
            code=point.code,
            name=point.name,
            unit=point.unit,
            low=point.low,
            high=point.high,
        )
        for point in profile.points
    )
