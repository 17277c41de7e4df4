import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.context import AppContext
from weirline.database import DATABASE_ERRORS, is_database_unavailable
from weirline.health.models import JobRun

logger = logging.getLogger(__name__)

# A run that hangs, as on a half-open connection, would block every later run of its job.
JOB_TIMEOUT_S = 60


@dataclass(frozen=True)
class Job:
    """A periodic, idempotent function that runs in one transaction."""

    function: Callable[[AppContext, AsyncSession], Awaitable[None]]
    interval_s: int

    @property
    def name(self) -> str:
        return self.function.__name__


async def run_job(context: AppContext, job: Job) -> None:
    """Run `job` and record the run, unless another process holds its advisory lock."""
    async with context.session_factory.begin() as session:
        if not await session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(job.name)))):
            return
        await job.function(context, session)
        now = context.clock.get_time()
        await session.execute(
            insert(JobRun)
            .values(name=job.name, finished_at=now)
            .on_conflict_do_update(index_elements=[JobRun.name], set_={"finished_at": now})
        )


async def has_run_recently(context: AppContext, job: Job) -> bool:
    """Return whether a process finished `job` in the last half interval, so that workers share the runs."""
    async with context.session_factory() as session:
        run = await session.get(JobRun, job.name)
    return (
        run is not None
        and abs(context.clock.get_time() - run.finished_at).total_seconds() < job.interval_s / 2
    )


async def run_scheduled_job(context: AppContext, job: Job) -> None:
    try:
        async with asyncio.timeout(JOB_TIMEOUT_S):
            if not await has_run_recently(context, job):
                await run_job(context, job)
    except DATABASE_ERRORS as error:
        if not is_database_unavailable(error):
            raise
        logger.warning("Job %s skipped, database unavailable: %s", job.name, type(error).__name__)


@asynccontextmanager
async def run_scheduler(context: AppContext, jobs: Sequence[Job]) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_scheduled_job,
            "interval",
            args=[context, job],
            name=job.name,
            seconds=job.interval_s,
            next_run_time=datetime.now(UTC),
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
