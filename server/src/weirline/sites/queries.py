"""Builds site responses with a constant number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.alarms.queries import OpenAlarmSummary, summarize_open_alarms
from weirline.devices.queries import list_site_devices
from weirline.pagination import Page, PageRequest, fetch_page
from weirline.points.service import list_site_points
from weirline.settings.service import get_settings
from weirline.site_events.inspections import LAST_INSPECTION_AT, build_inspection_due_at
from weirline.sites.access import select_visible_sites
from weirline.sites.models import Assignment, Site
from weirline.sites.schemas import SiteDetailResponse, SiteResponse
from weirline.sites.status import get_site_status
from weirline.users.models import User


async def list_sites(
    session: AsyncSession, user: User, page: PageRequest, now: datetime
) -> Page[SiteResponse]:
    # The ID is the sort key because a rename between two pages must not drop a site.
    rows, next_cursor = await fetch_page(session, select_visible_sites(user), page, [Site.id])
    items = await build_site_responses(session, [row.Site for row in rows], now)
    return Page(items=items, next_cursor=next_cursor)


async def build_site_responses(
    session: AsyncSession, sites: Sequence[Site], now: datetime
) -> list[SiteResponse]:
    site_ids = [site.id for site in sites]
    settings = await get_settings(session)
    alarm_summaries = await summarize_open_alarms(session, site_ids)
    operator_ids: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for site_id, user_id in await session.execute(
        select(Assignment.site_id, Assignment.user_id).where(Assignment.site_id.in_(site_ids))
    ):
        operator_ids[site_id].append(user_id)
    inspection_rows = await session.execute(
        select(Site.id, LAST_INSPECTION_AT, build_inspection_due_at(settings.time_zone, now)).where(
            Site.id.in_(site_ids)
        )
    )
    inspection_times = {site_id: (last_at, due_at) for site_id, last_at, due_at in inspection_rows}

    responses = []
    for site in sites:
        alarms = alarm_summaries.get(site.id, OpenAlarmSummary())
        last_inspection_at, inspection_due_at = inspection_times[site.id]
        responses.append(
            SiteResponse(
                id=site.id,
                name=site.name,
                type=site.type,
                lat=site.lat,
                lng=site.lng,
                address_text=site.address_text,
                inspection_interval_days=site.inspection_interval_days,
                last_inspection_at=last_inspection_at,
                inspection_due_at=inspection_due_at,
                status=get_site_status(site.last_report_at, alarms.open_count, settings.offline_after, now),
                last_report_at=site.last_report_at,
                operator_ids=sorted(operator_ids[site.id]),
                open_alarm_count=alarms.open_count,
                critical_alarm_count=alarms.critical_count,
                top_alarm=alarms.top_alarm,
            )
        )
    return responses


async def build_site_detail(session: AsyncSession, site: Site, now: datetime) -> SiteDetailResponse:
    [response] = await build_site_responses(session, [site], now)
    return SiteDetailResponse(
        **dict(response),
        devices=await list_site_devices(session, site.id, now),
        points=await list_site_points(session, site.id),
    )
