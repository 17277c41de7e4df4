from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.gateway_status.schemas import GatewayStatusResponse, LoggerStatus, RecentRejection
from weirline.hj212.models import Hj212Binding
from weirline.ingestion.jobs import MAX_REJECTIONS_PER_SITE
from weirline.ingestion.models import GatewayRejection
from weirline.settings.service import get_settings
from weirline.sites.models import Site
from weirline.sites.status import is_offline


def build_logger_status(binding: Hj212Binding, offline_after: timedelta) -> LoggerStatus:
    sends_aggregates_only = binding.last_aggregate_at is not None and is_offline(
        binding.last_real_time_at, offline_after, binding.last_aggregate_at
    )
    return LoggerStatus(
        mn=binding.mn, last_frame_at=binding.last_frame_at, sends_aggregates_only=sends_aggregates_only
    )


async def build_gateway_status(
    session: AsyncSession, site: Site, hj212_port: int | None, now: datetime
) -> GatewayStatusResponse:
    settings = await get_settings(session)
    binding = await session.get(Hj212Binding, site.id)
    rejections = await session.scalars(
        select(GatewayRejection)
        .filter_by(site_id=site.id)
        .order_by(GatewayRejection.last_at.desc(), GatewayRejection.code, GatewayRejection.reason)
        .limit(MAX_REJECTIONS_PER_SITE)
    )
    return GatewayStatusResponse(
        has_key=site.gateway_key_hash is not None,
        is_online=not is_offline(site.last_report_at, settings.offline_after, now),
        last_report_at=site.last_report_at,
        clock_offset_s=site.clock_offset_s,
        hj212_port=hj212_port,
        logger=None if binding is None else build_logger_status(binding, settings.offline_after),
        rejections=[RecentRejection.model_validate(rejection) for rejection in rejections],
    )
