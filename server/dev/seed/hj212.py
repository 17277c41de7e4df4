from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.sites import SeededSite
from weirline.context import AppContext
from weirline.hj212.service import bind_logger


async def seed_hj212_bindings(
    context: AppContext, session: AsyncSession, sites: dict[str, SeededSite]
) -> None:
    for site in sites.values():
        if credentials := site.definition.hj212_credentials:
            await bind_logger(session, context.config.secret_key, site.id, credentials)
