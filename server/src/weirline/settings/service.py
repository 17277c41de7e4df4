from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.errors import ApiError, ErrorType
from weirline.schemas import apply_patch
from weirline.settings.models import Settings
from weirline.settings.schemas import SettingsResponse, SettingsUpdate

TIME_ZONE_UNAVAILABLE = ErrorType(
    422,
    "time_zone_unavailable",
    "timeZone",
    en="The database does not know this time zone. Use another name for it, such as Asia/Shanghai.",
    zh="数据库不支持该时区名称，请改用其他名称，例如 Asia/Shanghai。",
)

# Inspection dates are computed in PostgreSQL, whose time zone database can lack legacy and new names.
SELECT_TIME_ZONE = text("SELECT name FROM pg_timezone_names WHERE name = :name")


async def get_settings(session: AsyncSession) -> Settings:
    return await session.get_one(Settings, 1)


async def update_settings(session: AsyncSession, patch: SettingsUpdate) -> Settings:
    settings = await session.get_one(Settings, 1, with_for_update=True)
    changes = apply_patch(settings, patch, SettingsResponse)
    if "time_zone" in changes and not await session.scalar(SELECT_TIME_ZONE, {"name": settings.time_zone}):
        raise ApiError(TIME_ZONE_UNAVAILABLE)
    return settings
