from sqlalchemy.ext.asyncio import AsyncSession

from weirline.schemas import apply_patch
from weirline.settings.models import Settings
from weirline.settings.schemas import SettingsResponse, SettingsUpdate


async def get_settings(session: AsyncSession) -> Settings:
    return await session.get_one(Settings, 1)


async def update_settings(session: AsyncSession, patch: SettingsUpdate) -> Settings:
    settings = await session.get_one(Settings, 1, with_for_update=True)
    apply_patch(settings, patch, SettingsResponse)
    return settings
