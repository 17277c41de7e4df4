from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.auth.models import AuthSession, RateLimitCounter, SignInCode
from weirline.auth.sessions import IDLE_LIFETIME
from weirline.auth.sign_in import CODE_LIFETIME
from weirline.context import AppContext
from weirline.scheduler import Job


async def delete_expired_auth_records(context: AppContext, session: AsyncSession) -> None:
    now = context.clock.get_time()
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.window_end_at < now))
    await session.execute(delete(SignInCode).where(SignInCode.issued_at < now - CODE_LIFETIME))
    await session.execute(delete(AuthSession).where(AuthSession.last_used_at < now - IDLE_LIFETIME))


AUTH_CLEANUP_JOB = Job(delete_expired_auth_records, interval_s=600)

JOBS = [AUTH_CLEANUP_JOB]
