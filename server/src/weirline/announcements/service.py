from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.alarms.models import Alarm
from weirline.announcements.schemas import AnnouncementCreate
from weirline.documents.models import Document
from weirline.errors import ApiError, ErrorType
from weirline.messages.models import LinkType, Message
from weirline.realtime.changes import publish_change
from weirline.sites.models import Site
from weirline.users.models import User

LINK_INCOMPLETE = ErrorType(
    422,
    "link_incomplete",
    "linkId",
    en="Choose what the announcement links to, or remove the link.",
    zh="请选择公告的链接对象，或取消链接。",
)
LINK_NOT_FOUND = ErrorType(
    422,
    "link_not_found",
    "linkId",
    en="The linked item no longer exists. Choose another, or remove the link.",
    zh="链接对象已不存在，请重新选择或取消链接。",
)

SELECT_TARGET_IDS: dict[LinkType, Select[UUID]] = {
    "alarm": select(Alarm.id),
    "site": select(Site.id).filter_by(archived_at=None),
    "document": select(Document.id),
}


async def check_link(session: AsyncSession, link_type: LinkType | None, link_id: UUID | None) -> None:
    if (link_type is None) != (link_id is None):
        raise ApiError(LINK_INCOMPLETE)
    if link_type is not None and not await session.scalar(SELECT_TARGET_IDS[link_type].filter_by(id=link_id)):
        raise ApiError(LINK_NOT_FOUND)


async def publish_announcement(session: AsyncSession, fields: AnnouncementCreate, now: datetime) -> int:
    """Create a Message for each active user, and return their number."""
    await check_link(session, fields.link_type, fields.link_id)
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
