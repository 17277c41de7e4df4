import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.auth.models import RateLimitCounter
from weirline.errors import ApiError, ErrorType


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta
    error_type: ErrorType

    def build_key(self, subject: str) -> str:
        return f"{self.error_type.code}:{subject}"


async def check_rate_limit(
    session: AsyncSession, limit: RateLimit, subject: str, now: datetime
) -> RateLimitCounter:
    """Raise a 429 if `subject` has reached `limit`; otherwise return its locked counter to increment."""
    key = limit.build_key(subject)
    counter = (
        await session.scalars(
            insert(RateLimitCounter)
            .values(key=key, count=0, window_end_at=now)
            .on_conflict_do_update(index_elements=[RateLimitCounter.key], set_={"key": key})
            .returning(RateLimitCounter)
        )
    ).one()
    if counter.count == 0 or counter.window_end_at <= now:
        counter.count = 0
        counter.window_end_at = now + limit.window
    if counter.count >= limit.max_count:
        raise ApiError(
            limit.error_type, retry_after_s=math.ceil((counter.window_end_at - now).total_seconds())
        )
    return counter


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, subject: str, now: datetime) -> None:
    counter = await check_rate_limit(session, limit, subject, now)
    counter.count += 1


async def reset_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == limit.build_key(subject)))
