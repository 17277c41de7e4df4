from sqlalchemy import true
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.commands.lifecycle import expire_commands
from weirline.context import AppContext
from weirline.scheduler import Job


async def expire_overdue_commands(context: AppContext, session: AsyncSession) -> None:
    await expire_commands(session, true(), context.clock.get_time())


COMMAND_TIMEOUT_JOB = Job(expire_overdue_commands, interval_s=3)

JOBS = [COMMAND_TIMEOUT_JOB]
