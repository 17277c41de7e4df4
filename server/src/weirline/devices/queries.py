"""Builds device responses with a constant number of queries."""

from datetime import datetime, timedelta
from itertools import pairwise
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.devices.models import Device
from weirline.devices.runtime import compute_runtimes
from weirline.devices.schemas import (
    DailyRuntime,
    DeviceFields,
    DeviceResponse,
    LockoutResponse,
    RuntimeResponse,
    WeeklyRuntimeResponse,
)
from weirline.local_dates import get_day_start
from weirline.settings.service import get_settings
from weirline.users.models import User

WEEK_DAY_COUNT = 7


async def list_site_devices(session: AsyncSession, site_id: UUID, now: datetime) -> list[DeviceResponse]:
    return await list_devices(session, (Device.site_id == site_id) & Device.archived_at.is_(None), now)


async def build_device_response(session: AsyncSession, device: Device, now: datetime) -> DeviceResponse:
    [response] = await list_devices(session, Device.id == device.id, now)
    return response


async def list_devices(
    session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> list[DeviceResponse]:
    result = await session.execute(
        select(Device, User.name)
        .outerjoin(User, User.id == Device.lockout_user_id)
        .where(condition)
        .order_by(Device.creation_index)
    )
    rows = result.all()
    settings = await get_settings(session)
    midnight = get_day_start(now.astimezone(settings.zone_info).date(), settings.zone_info)
    runtimes = await compute_runtimes(
        session, [device.id for device, _ in rows], midnight, now, settings.offline_after
    )
    return [
        DeviceResponse(
            **dict(DeviceFields.model_validate(device)),
            lockout=build_lockout(device, lockout_user_name),
            today=RuntimeResponse.model_validate(runtimes[device.id]),
        )
        for device, lockout_user_name in rows
    ]


def build_lockout(device: Device, user_name: str) -> LockoutResponse | None:
    if device.lockout_user_id is None or device.lockout_at is None or device.lockout_reason is None:
        return None
    return LockoutResponse(
        user_id=device.lockout_user_id,
        user_name=user_name,
        reason=device.lockout_reason,
        locked_at=device.lockout_at,
    )


async def get_weekly_runtime(session: AsyncSession, device: Device, now: datetime) -> WeeklyRuntimeResponse:
    settings = await get_settings(session)
    today = now.astimezone(settings.zone_info).date()
    dates = [today - timedelta(days=offset) for offset in reversed(range(WEEK_DAY_COUNT))]
    boundaries = [*(get_day_start(date, settings.zone_info) for date in dates), now]
    days = []
    for date, (start_at, end_at) in zip(dates, pairwise(boundaries), strict=True):
        runtimes = await compute_runtimes(session, [device.id], start_at, end_at, settings.offline_after)
        runtime = runtimes[device.id]
        days.append(DailyRuntime(date=date, runtime_s=runtime.runtime_s, start_count=runtime.start_count))
    return WeeklyRuntimeResponse(
        runtime_s=sum(day.runtime_s for day in days),
        start_count=sum(day.start_count for day in days),
        days=days,
    )
