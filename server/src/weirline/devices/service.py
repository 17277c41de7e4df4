from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.alarms.models import Alarm
from weirline.alarms.service import close_archived_alarms
from weirline.database import translate_constraint_errors
from weirline.devices.models import Device
from weirline.devices.schemas import DeviceCreate, DeviceUpdate
from weirline.errors import ApiError, ErrorType
from weirline.points.models import Point
from weirline.realtime.changes import publish_change
from weirline.schemas import apply_patch
from weirline.sites.access import get_site, select_visible_site_ids
from weirline.users.models import User

DEVICE_NOT_FOUND = ErrorType(
    404,
    "device_not_found",
    en="This device was deleted, or its site is not assigned to you.",
    zh="该设备已删除，或其站点未分配给您。",
)
ERROR_BY_CONSTRAINT = {
    "uq_devices_code": ErrorType(
        409,
        "device_code_in_use",
        "code",
        en="Another device at this site has this code.",
        zh="本站点已有设备使用该编码。",
    ),
    "ck_devices_ordered_limits": ErrorType(
        422,
        "limits_out_of_order",
        "maxSet",
        en="The maximum cannot be below the minimum.",
        zh="最大值不能小于最小值。",
    ),
    "ck_devices_paired_limits": ErrorType(
        422,
        "limits_incomplete",
        "maxSet",
        en="Enter both the minimum and the maximum, or neither.",
        zh="最小值和最大值须同时填写或同时留空。",
    ),
}


async def get_device(session: AsyncSession, user: User, device_id: UUID) -> Device:
    device = await session.scalar(
        select(Device)
        .filter_by(id=device_id, archived_at=None)
        .where(Device.site_id.in_(select_visible_site_ids(user)))
        .execution_options(populate_existing=True)
    )
    if device is None:
        raise ApiError(DEVICE_NOT_FOUND)
    return device


async def lock_device(session: AsyncSession, user: User, device_id: UUID) -> Device:
    """Take the lock of the device's site, and return the device as it is under that lock."""
    device = await get_device(session, user, device_id)
    await get_site(session, user, device.site_id, lock=True)
    return await get_device(session, user, device_id)


async def save_device(session: AsyncSession, device: Device) -> Device:
    session.add(device)
    with translate_constraint_errors(ERROR_BY_CONSTRAINT):
        await session.flush()
    publish_change(session, "site", [device.site_id])
    return device


async def create_device(session: AsyncSession, admin: User, site_id: UUID, fields: DeviceCreate) -> Device:
    site = await get_site(session, admin, site_id, lock=True)
    return await save_device(session, Device(site_id=site.id, **dict(fields)))


async def update_device(session: AsyncSession, admin: User, device_id: UUID, patch: DeviceUpdate) -> Device:
    device = await lock_device(session, admin, device_id)
    apply_patch(device, patch, DeviceCreate)
    return await save_device(session, device)


async def archive_device(session: AsyncSession, admin: User, device_id: UUID, now: datetime) -> None:
    device = await lock_device(session, admin, device_id)
    device.archived_at = now
    await session.execute(update(Point).filter_by(device_id=device.id).values(device_id=None))
    await close_archived_alarms(session, Alarm.device_id == device.id, now)
    await save_device(session, device)
