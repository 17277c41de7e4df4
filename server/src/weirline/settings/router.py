from fastapi import APIRouter

from weirline.auth.dependencies import Admin, CurrentUser
from weirline.dependencies import Session
from weirline.settings import service
from weirline.settings.schemas import SettingsResponse, SettingsUpdate, SupportResponse

router = APIRouter(tags=["settings"])


@router.get("/support")
async def get_support_contacts(session: Session) -> SupportResponse:
    return SupportResponse.model_validate(await service.get_settings(session))


@router.get("/settings")
async def get_settings(session: Session, user: CurrentUser) -> SettingsResponse:
    return SettingsResponse.model_validate(await service.get_settings(session))


@router.patch("/settings")
async def update_settings(session: Session, admin: Admin, body: SettingsUpdate) -> SettingsResponse:
    return SettingsResponse.model_validate(await service.update_settings(session, body))
