from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from statistics import fmean
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.devices.models import Device
from weirline.devices.runtime import compute_runtimes
from weirline.errors import ApiError, ErrorType
from weirline.local_dates import Period, get_day_start
from weirline.monthly_reports.activity import summarize_activity
from weirline.monthly_reports.points import build_point_reports
from weirline.monthly_reports.schemas import Activity, DeviceReport, SiteReport
from weirline.pagination import PageRequest, fetch_page
from weirline.settings.models import Settings
from weirline.settings.service import get_settings
from weirline.sites.access import SITE_NOT_FOUND, select_visible_sites
from weirline.sites.models import Site
from weirline.users.models import User

SITE_BATCH_SIZE = 100

MONTH_NOT_STARTED = ErrorType(
    422, "month_not_started", "month", en="This month has not started yet.", zh="该月份尚未开始。"
)


@dataclass(frozen=True)
class ReportScope:
    sites: Select[Site]
    period: Period
    settings: Settings


async def resolve_scope(
    session: AsyncSession, user: User, month: str, site_id: UUID | None, now: datetime
) -> ReportScope:
    """`month` is YYYY-MM. The scope includes sites that were deleted after the month began."""
    settings = await get_settings(session)
    first_day = date.fromisoformat(f"{month}-01")
    next_first_day = (first_day + timedelta(days=31)).replace(day=1)
    start_at = get_day_start(first_day, settings.zone_info)
    if start_at > now:
        raise ApiError(MONTH_NOT_STARTED)
    sites = select_visible_sites(user, include_archived=True).where(
        Site.archived_at.is_(None) | (Site.archived_at > start_at)
    )
    if site_id is not None:
        sites = sites.where(Site.id == site_id)
        if await session.scalar(sites) is None:
            raise ApiError(SITE_NOT_FOUND)
    return ReportScope(
        sites, Period(start_at, min(now, get_day_start(next_first_day, settings.zone_info))), settings
    )


async def build_device_reports(
    session: AsyncSession, site_ids: Collection[UUID], scope: ReportScope
) -> defaultdict[UUID, list[DeviceReport]]:
    period = scope.period
    result = await session.execute(
        select(Device.id, Device.site_id, Device.name)
        .where(
            Device.site_id.in_(site_ids),
            Device.archived_at.is_(None) | (Device.archived_at > period.start_at),
        )
        .order_by(Device.creation_index)
    )
    devices = result.all()
    runtimes = await compute_runtimes(
        session,
        [device.id for device in devices],
        period.start_at,
        period.end_at,
        scope.settings.offline_after,
    )
    reports = defaultdict(list)
    for device_id, site_id, name in devices:
        runtime = runtimes[device_id]
        reports[site_id].append(
            DeviceReport(
                device_id=device_id, name=name, runtime_s=runtime.runtime_s, start_count=runtime.start_count
            )
        )
    return reports


async def fetch_site_reports(
    session: AsyncSession, scope: ReportScope, page: PageRequest
) -> tuple[list[SiteReport], str | None]:
    """Return one page of reports in order of site name, and the next cursor."""
    statement = scope.sites.with_only_columns(Site.id, Site.name)
    sites, next_cursor = await fetch_page(session, statement, page, [Site.name, Site.id])
    site_ids = [site.id for site in sites]
    points = await build_point_reports(session, site_ids, scope.period)
    devices = await build_device_reports(session, site_ids, scope)
    activities = await summarize_activity(session, site_ids, scope.period)
    reports = [
        SiteReport(
            site_id=site.id,
            site_name=site.name,
            completeness=fmean(point.completeness for point in points[site.id]) if points[site.id] else None,
            points=points[site.id],
            devices=devices[site.id],
            **dict(activities[site.id]),
        )
        for site in sites
    ]
    return reports, next_cursor


async def fetch_all_site_reports(session: AsyncSession, scope: ReportScope) -> list[SiteReport]:
    reports, cursor = await fetch_site_reports(session, scope, PageRequest(SITE_BATCH_SIZE, None))
    while cursor is not None:
        batch, cursor = await fetch_site_reports(session, scope, PageRequest(SITE_BATCH_SIZE, cursor))
        reports += batch
    return reports


async def summarize_totals(session: AsyncSession, scope: ReportScope) -> Activity:
    site_ids = scope.sites.with_only_columns(Site.id)
    return (await summarize_activity(session, site_ids, scope.period))[None]
