from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.announcements.schemas import AnnouncementCreate
from weirline.announcements.service import publish_announcement
from weirline.messages.models import Message

MAX_UNREAD_AGE = timedelta(hours=1)
COLD_WAVE_ANNOUNCEMENT = AnnouncementCreate(
    title="寒潮防冻通知",
    body="本周夜间最低气温将降至 -6 ℃。请在周三前完成以下工作：\n"
    "1. 检查室外管道、阀门和加药管的保温层；\n"
    "2. 排空停用水泵内的积水；\n"
    "3. 在站点事件中上传现场照片。",
)


async def seed_announcement(session: AsyncSession, now: datetime) -> None:
    await publish_announcement(session, COLD_WAVE_ANNOUNCEMENT, now - timedelta(minutes=30))


async def mark_old_messages_read(session: AsyncSession, now: datetime) -> None:
    await session.execute(update(Message).where(Message.created_at < now - MAX_UNREAD_AGE).values(read=True))
