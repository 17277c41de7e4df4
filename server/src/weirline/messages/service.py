from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.errors import NOT_FOUND, ApiError
from weirline.localization import Language
from weirline.messages.models import Message, TemplateKey
from weirline.messages.rendering import render_message
from weirline.messages.schemas import MessagePage
from weirline.pagination import PageRequest, fetch_page
from weirline.realtime.changes import publish_change
from weirline.sites.access import select_visible_site_ids
from weirline.sites.models import Site
from weirline.users.models import User


def is_message_visible(user: User) -> ColumnElement[bool]:
    visible_site_ids = select_visible_site_ids(user, include_archived=True)
    return (Message.user_id == user.id) & (Message.site_id.is_(None) | Message.site_id.in_(visible_site_ids))


async def count_unread_messages(session: AsyncSession, user: User) -> int:
    statement = select(func.count()).select_from(Message).where(is_message_visible(user), ~Message.read)
    return (await session.execute(statement)).scalar_one()


async def list_messages(
    session: AsyncSession, user: User, language: Language, page: PageRequest
) -> MessagePage:
    statement = select(Message).where(is_message_visible(user))
    rows, next_cursor = await fetch_page(
        session, statement, page, [Message.created_at, Message.id], descending=True
    )
    return MessagePage(
        items=[render_message(row.Message, language) for row in rows],
        next_cursor=next_cursor,
        unread_count=await count_unread_messages(session, user),
    )


async def mark_message_read(session: AsyncSession, user: User, message_id: UUID) -> None:
    message = await session.scalar(select(Message).where(Message.id == message_id, is_message_visible(user)))
    if message is None:
        raise ApiError(NOT_FOUND)
    message.read = True
    publish_change(session, "message", [user.id])


async def mark_all_messages_read(session: AsyncSession, user: User) -> None:
    await session.execute(update(Message).where(Message.user_id == user.id, ~Message.read).values(read=True))
    publish_change(session, "message", [user.id])


def create_site_messages(
    session: AsyncSession, site: Site, user_ids: Collection[UUID], template_key: TemplateKey, now: datetime
) -> None:
    """Send each of `user_ids` an assignment Message that links to `site`."""
    session.add_all(
        Message(
            user_id=user_id,
            site_id=site.id,
            kind="assignment",
            template_key=template_key,
            parameters={"site_name": site.name},
            link_type="site",
            link_id=site.id,
            created_at=now,
        )
        for user_id in user_ids
    )
    publish_change(session, "message", user_ids)
