"""Who may see a site, and the site lock. Every site-scoped query starts here."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.errors import ApiError, ErrorType
from weirline.sites.models import Assignment, Site
from weirline.users.models import User

SITE_NOT_FOUND = ErrorType(
    404,
    "site_not_found",
    en="This site was deleted or is not assigned to you.",
    zh="该站点已删除或未分配给您。",
)


def select_visible_sites(user: User, *, include_archived: bool = False) -> Select[Site]:
    statement = select(Site)
    if not include_archived:
        statement = statement.where(Site.archived_at.is_(None))
    if user.role != "admin":
        statement = statement.where(Site.id.in_(select(Assignment.site_id).filter_by(user_id=user.id)))
    return statement


def select_visible_site_ids(user: User, *, include_archived: bool = False) -> Select[UUID]:
    statement = select_visible_sites(user, include_archived=include_archived)
    return statement.with_only_columns(Site.id).correlate(None)


async def get_site(session: AsyncSession, user: User, site_id: UUID, *, lock: bool = False) -> Site:
    """Return the site or raise a 404. With `lock`, ingestion for the site waits until the commit."""
    statement = select_visible_sites(user).where(Site.id == site_id)
    if lock:
        statement = statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    site = await session.scalar(statement)
    if site is None:
        raise ApiError(SITE_NOT_FOUND)
    return site


async def lock_sites(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Lock the matching sites in ID order. Ingestion uses the same order, so the two cannot deadlock."""
    await session.execute(select(Site.id).where(condition).order_by(Site.id).with_for_update(key_share=True))
