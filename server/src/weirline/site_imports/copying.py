from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.devices.models import Device
from weirline.devices.schemas import DeviceCreate
from weirline.points.models import Point
from weirline.points.schemas import PointCreate
from weirline.schemas import get_field_values
from weirline.site_imports.schemas import SiteCopy
from weirline.sites.access import get_site
from weirline.sites.models import Site
from weirline.sites.schemas import SiteCreate
from weirline.sites.service import create_site
from weirline.users.models import User


async def copy_site(session: AsyncSession, admin: User, source_id: UUID, fields: SiteCopy) -> Site:
    """Copy the fields of the Create schemas, which exclude state, history and credentials."""
    source = await get_site(session, admin, source_id, lock=True)
    site = await create_site(session, SiteCreate(**get_field_values(source, SiteCreate) | dict(fields)))

    devices = select(Device).filter_by(site_id=source.id, archived_at=None).order_by(Device.creation_index)
    copied_device_ids: dict[UUID | None, UUID] = {}
    for device in (await session.scalars(devices)).all():
        copied_device_ids[device.id] = uuid4()
        values = get_field_values(device, DeviceCreate)
        session.add(Device(id=copied_device_ids[device.id], site_id=site.id, **values))
    await session.flush()

    points = select(Point).filter_by(site_id=source.id, archived_at=None).order_by(Point.series_id)
    for point in (await session.scalars(points)).all():
        values = get_field_values(point, PointCreate) | {"device_id": copied_device_ids.get(point.device_id)}
        session.add(Point(site_id=site.id, **values))
    await session.flush()
    return site
