"""Assignments, changed from either side. The lock order is sites, users, assignments, each by ID."""

from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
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
UNKNOWN_SITE = ErrorType(
    422, "unknown_site", "siteIds", en="One of these sites was deleted.", zh="所选站点中有已删除的站点。"
)
USER_INACTIVE = ErrorType(
    409,
    "user_inactive",
    en="This user is deactivated. Reactivate them before assigning sites.",
    zh="该用户已停用，请先启用再分配站点。",
)


async def set_site_operators(
    session: AsyncSession, site: Site, operator_ids: Iterable[UUID], now: datetime
) -> None:
    """Replace the operators of the locked `site`, and send the new ones a Message."""
    requested_ids = set(operator_ids)
    if await lock_active_users(session, requested_ids) != requested_ids:
        raise ApiError(UNKNOWN_OPERATOR)
    current_ids = set(await session.scalars(select(Assignment.user_id).filter_by(site_id=site.id)))
    await remove_assignments(session, Assignment.site_id == site.id, Assignment.user_id.not_in(requested_ids))
    add_assignments(session, site, requested_ids - current_ids, now)


async def set_user_sites(session: AsyncSession, user: User, site_ids: Iterable[UUID], now: datetime) -> None:
    """Replace the sites of `user`, with a Message for each new one. Archived sites stay assigned."""
    requested_ids = set(site_ids)
    assigned_site_ids = select(Assignment.site_id).filter_by(user_id=user.id)
    locked_sites = await session.scalars(
        select(Site)
        .where(Site.archived_at.is_(None), Site.id.in_(requested_ids) | Site.id.in_(assigned_site_ids))
        .order_by(Site.id)
        .with_for_update(key_share=True)
    )
    sites_by_id = {site.id: site for site in locked_sites}
    if not requested_ids <= sites_by_id.keys():
        raise ApiError(UNKNOWN_SITE)
    if not await lock_active_users(session, [user.id]):
        raise ApiError(USER_INACTIVE)
    current_ids = set(await session.scalars(assigned_site_ids))
    removed_ids = sites_by_id.keys() - requested_ids
    await remove_assignments(session, Assignment.user_id == user.id, Assignment.site_id.in_(removed_ids))
    for site_id in requested_ids - current_ids:
        add_assignments(session, sites_by_id[site_id], [user.id], now)


async def remove_user_assignments(session: AsyncSession, user_id: UUID) -> None:
    await remove_assignments(session, Assignment.user_id == user_id)


async def lock_active_users(session: AsyncSession, user_ids: Collection[UUID]) -> set[UUID]:
    """Return the active ones among `user_ids`. A concurrent deactivation waits, then unassigns them."""
    statement = select(User.id).where(User.id.in_(user_ids), User.active).order_by(User.id)
    return set(await session.scalars(statement.with_for_update(read=True)))


def add_assignments(session: AsyncSession, site: Site, user_ids: Collection[UUID], now: datetime) -> None:
    session.add_all(Assignment(site_id=site.id, user_id=user_id) for user_id in user_ids)
    create_site_messages(session, site, user_ids, "site_assigned", now)
    publish_change(session, "access", user_ids)
    publish_change(session, "site", [site.id])


async def remove_assignments(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    # Deleted through the ORM, so that the audit log records each one.
    statement = select(Assignment).where(*conditions).order_by(Assignment.site_id, Assignment.user_id)
    for assignment in await session.scalars(statement.with_for_update()):
        await session.delete(assignment)
        publish_change(session, "access", [assignment.user_id])
        publish_change(session, "site", [assignment.site_id])
