from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.messages.models import Message

MAX_UNREAD_AGE = timedelta(hours=1)


async def mark_old_messages_read(session: AsyncSession, now: datetime) -> None:
    await session.execute(update(Message).where(Message.created_at < now - MAX_UNREAD_AGE).values(read=True))
