from datetime import timedelta

from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.context import AppContext
from weirline.ingestion.models import GatewayRejection
from weirline.scheduler import Job

REJECTION_RETENTION = timedelta(days=7)
MAX_REJECTIONS_PER_SITE = 100


async def delete_old_rejections(context: AppContext, session: AsyncSession) -> None:
    key_columns = (GatewayRejection.site_id, GatewayRejection.code, GatewayRejection.reason)
    rank = func.row_number().over(
        partition_by=GatewayRejection.site_id, order_by=GatewayRejection.last_at.desc()
    )
    ranked = select(*key_columns, rank.label("rank")).subquery()
    surplus = select(ranked.c.site_id, ranked.c.code, ranked.c.reason).where(
        ranked.c.rank > MAX_REJECTIONS_PER_SITE
    )
    is_expired = GatewayRejection.last_at < context.clock.get_time() - REJECTION_RETENTION
    # The writer locks these rows in another order, so waiting for one could deadlock with it.
    unlocked_keys = (
        select(*key_columns)
        .where(is_expired | tuple_(*key_columns).in_(surplus))
        .with_for_update(skip_locked=True)
    )
    await session.execute(delete(GatewayRejection).where(tuple_(*key_columns).in_(unlocked_keys)))


REJECTION_CLEANUP_JOB = Job(delete_old_rejections, interval_s=600)

JOBS = [REJECTION_CLEANUP_JOB]
