from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.alarms.models import Alarm
from weirline.alarms.service import close_archived_alarms
from weirline.database import translate_constraint_errors
from weirline.devices.models import Device
from weirline.errors import ApiError, ErrorType
from weirline.points.models import Point
from weirline.points.schemas import PointCreate, PointResponse, PointUpdate
from weirline.readings.models import Reading
from weirline.realtime.changes import publish_change
from weirline.schemas import apply_patch
from weirline.settings.models import Settings
from weirline.sites.access import get_site, select_visible_site_ids
from weirline.users.models import User

RECENT_VALUE_COUNT = 30

POINT_NOT_FOUND = ErrorType(
    404,
    "point_not_found",
    en="This point was deleted, or its site is not assigned to you.",
    zh="该测点已删除，或其站点未分配给您。",
)
DEVICE_NOT_AT_SITE = ErrorType(
    422, "device_not_at_site", "deviceId", en="Choose a device at this site.", zh="请选择本站点的设备。"
)
UNIT_LOCKED = ErrorType(
    409,
    "unit_locked",
    "unit",
    en="The unit cannot change once a point has readings. Add a new point instead.",
    zh="测点已有数据，不能修改单位，请另建测点。",
)
ERROR_BY_CONSTRAINT = {
    "uq_points_code": ErrorType(
        409,
        "point_code_in_use",
        "code",
        en="Another point at this site has this code.",
        zh="本站点已有测点使用该编码。",
    ),
    "ck_points_ordered_thresholds": ErrorType(
        422,
        "thresholds_out_of_order",
        "high",
        en="The high limit must be above the low limit.",
        zh="上限必须大于下限。",
    ),
}

# The time after which a point's last value is stale; NULL if it never reported.
STALE_AT = Point.last_at + timedelta(minutes=1) * func.coalesce(
    Point.stale_after_min, select(Settings.offline_after_min).scalar_subquery()
)


def select_point_responses() -> Select[*tuple[Any, ...]]:
    newest_values = (
        select(Reading.value)
        .where(Reading.series_id == Point.series_id)
        .order_by(Reading.at.desc())
        .limit(RECENT_VALUE_COUNT)
        .scalar_subquery()
    )
    return (
        select(
            *Point.__table__.columns,
            STALE_AT.label("stale_at"),
            func.array(newest_values).label("recent_values"),
        )
        .where(Point.archived_at.is_(None))
        .order_by(Point.series_id)
    )


async def fetch_point_responses(
    session: AsyncSession, statement: Select[*tuple[Any, ...]]
) -> list[PointResponse]:
    points = [PointResponse.model_validate(row) for row in await session.execute(statement)]
    for point in points:
        point.recent_values.reverse()
    return points


async def list_site_points(session: AsyncSession, site_id: UUID) -> list[PointResponse]:
    return await fetch_point_responses(session, select_point_responses().where(Point.site_id == site_id))


async def build_point_response(session: AsyncSession, point: Point) -> PointResponse:
    [response] = await fetch_point_responses(session, select_point_responses().where(Point.id == point.id))
    return response


async def get_point(session: AsyncSession, user: User, point_id: UUID) -> Point:
    point = await session.scalar(
        select(Point)
        .filter_by(id=point_id, archived_at=None)
        .where(Point.site_id.in_(select_visible_site_ids(user)))
        .execution_options(populate_existing=True)
    )
    if point is None:
        raise ApiError(POINT_NOT_FOUND)
    return point


async def lock_point(session: AsyncSession, user: User, point_id: UUID) -> Point:
    """Take the lock of the point's site, and return the point as it is under that lock."""
    point = await get_point(session, user, point_id)
    await get_site(session, user, point.site_id, lock=True)
    return await get_point(session, user, point_id)


async def check_device_at_site(session: AsyncSession, device_id: UUID | None, site_id: UUID) -> None:
    if device_id is not None and not await session.scalar(
        select(Device.id).filter_by(id=device_id, site_id=site_id, archived_at=None)
    ):
        raise ApiError(DEVICE_NOT_AT_SITE)


async def save_point(session: AsyncSession, point: Point) -> Point:
    session.add(point)
    with translate_constraint_errors(ERROR_BY_CONSTRAINT):
        await session.flush()
    publish_change(session, "site", [point.site_id])
    return point


async def create_point(session: AsyncSession, admin: User, site_id: UUID, fields: PointCreate) -> Point:
    site = await get_site(session, admin, site_id, lock=True)
    await check_device_at_site(session, fields.device_id, site.id)
    return await save_point(session, Point(site_id=site.id, **dict(fields)))


async def update_point(session: AsyncSession, admin: User, point_id: UUID, patch: PointUpdate) -> Point:
    point = await lock_point(session, admin, point_id)
    await check_device_at_site(session, patch.device_id, point.site_id)
    changes = apply_patch(point, patch, PointCreate)
    if "unit" in changes and point.last_at is not None:
        raise ApiError(UNIT_LOCKED)
    if "low" in changes or "high" in changes:
        point.in_range_count = 0
    return await save_point(session, point)


async def archive_point(session: AsyncSession, admin: User, point_id: UUID, now: datetime) -> None:
    point = await lock_point(session, admin, point_id)
    point.archived_at = now
    await close_archived_alarms(session, Alarm.point_id == point.id, now)
    await save_point(session, point)
