from uuid import UUID

from fastapi import APIRouter

from weirline.auth.dependencies import Admin, ReaderLanguage
from weirline.dependencies import Context, Session
from weirline.hj212 import service
from weirline.hj212.codes import STANDARD_CODES
from weirline.hj212.schemas import Hj212BindingResponse, Hj212Credentials, StandardCodeResponse
from weirline.pagination import Page
from weirline.sites.access import get_site

router = APIRouter(tags=["hj212"])


@router.get("/hj212/codes")
async def list_standard_codes(language: ReaderLanguage) -> Page[StandardCodeResponse]:
    items = [
        StandardCodeResponse(
            code=entry.code, legacy_code=entry.legacy_code, name=entry.name.render(language), unit=entry.unit
        )
        for entry in STANDARD_CODES
    ]
    return Page(items=items, next_cursor=None)


@router.put("/sites/{site_id}/hj212")
async def bind_logger(
    context: Context, session: Session, admin: Admin, site_id: UUID, body: Hj212Credentials
) -> Hj212BindingResponse:
    """Replaces the previous MN and password, also on open connections."""
    site = await get_site(session, admin, site_id, lock=True)
    binding = await service.bind_logger(session, context.config.secret_key, site.id, body)
    return Hj212BindingResponse.model_validate(binding)


@router.delete("/sites/{site_id}/hj212", status_code=204)
async def unbind_logger(session: Session, admin: Admin, site_id: UUID) -> None:
    site = await get_site(session, admin, site_id, lock=True)
    await service.unbind_logger(session, site.id)
