from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.users import SeededUsers
from weirline.context import AppContext


async def seed_documents(
    context: AppContext, session: AsyncSession, users: SeededUsers, now: datetime
) -> None:
    pass
