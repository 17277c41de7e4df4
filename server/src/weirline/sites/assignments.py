from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.errors import ApiError, ErrorType
from weirline.messages.service import create_site_messages
from weirline.realtime.changes import publish_change
from weirline.sites.models import Assignment, Site
from weirline.users.models import User

UNKNOWN_OPERATOR = ErrorType(
    422,
    "unknown_operator",
    "operatorIds",
    en="One of these users does not exist or is deactivated.",
    zh="所选用户中有不存在或已停用的用户。",
)


async def set_site_operators(
    session: AsyncSession, site: Site, operator_ids: Iterable[UUID], now: datetime
) -> None:
    """Replace the operators of the locked `site`, and send the new ones a Message."""
    requested_ids = set(operator_ids)
    # The shared locks make a concurrent deactivation wait, and then remove these assignments.
    active_ids = await session.scalars(
        select(User.id)
        .where(User.id.in_(requested_ids), User.active)
        .order_by(User.id)
        .with_for_update(read=True)
    )
    if set(active_ids) != requested_ids:
        raise ApiError(UNKNOWN_OPERATOR)

    current_ids = set(await session.scalars(select(Assignment.user_id).filter_by(site_id=site.id)))
    added_ids = requested_ids - current_ids
    removed_ids = current_ids - requested_ids
    await session.execute(
        delete(Assignment).where(Assignment.site_id == site.id, Assignment.user_id.in_(removed_ids))
    )
    session.add_all(Assignment(site_id=site.id, user_id=user_id) for user_id in added_ids)
    create_site_messages(session, site, added_ids, "site_assigned", now)
    publish_change(session, "access", added_ids | removed_ids)
    publish_change(session, "site", [site.id])


async def remove_user_assignments(session: AsyncSession, user_id: UUID) -> None:
    site_ids = await session.scalars(
        delete(Assignment).filter_by(user_id=user_id).returning(Assignment.site_id)
    )
    publish_change(session, "site", site_ids)
