from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.announcements.schemas import AnnouncementCreate
from weirline.errors import ApiError, ErrorType
from weirline.messages.models import Message
from weirline.realtime.changes import publish_change
from weirline.users.models import User

LINK_INCOMPLETE = ErrorType(
    422,
    "link_incomplete",
    "linkId",
    en="Choose what the announcement links to, or remove the link.",
    zh="请选择公告的链接对象，或取消链接。",
)


async def publish_announcement(session: AsyncSession, fields: AnnouncementCreate, now: datetime) -> int:
    """Create a Message for each active user, and return their number."""
    if (fields.link_type is None) != (fields.link_id is None):
        raise ApiError(LINK_INCOMPLETE)
    user_ids = list(await session.scalars(select(User.id).where(User.active).order_by(User.id)))
    session.add_all(
        Message(
            user_id=user_id,
            kind="announcement",
            template_key="announcement",
            parameters={"title": fields.title, "body": fields.body},
            link_type=fields.link_type,
            link_id=fields.link_id,
            created_at=now,
        )
        for user_id in user_ids
    )
    publish_change(session, "message", user_ids)
    return len(user_ids)
