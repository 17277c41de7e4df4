from uuid import UUID

from fastapi import APIRouter

from weirline.auth.dependencies import Admin
from weirline.dependencies import Context, Now, Session
from weirline.gateway_status.schemas import GatewayStatusResponse
from weirline.gateway_status.service import build_gateway_status
from weirline.sites.access import get_site

router = APIRouter(tags=["gateway_status"])


@router.get("/sites/{site_id}/gateway")
async def get_gateway_status(
    context: Context, session: Session, admin: Admin, now: Now, site_id: UUID
) -> GatewayStatusResponse:
    site = await get_site(session, admin, site_id)
    return await build_gateway_status(session, site, context.config.hj212_port, now)
