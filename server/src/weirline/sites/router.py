from uuid import UUID

from fastapi import APIRouter

from weirline.auth.dependencies import Admin, CurrentUser
from weirline.dependencies import Now, Session
from weirline.pagination import Page, PageQuery
from weirline.sites import access, assignments, queries, service
from weirline.sites.schemas import (
    GatewayKeyResponse,
    OperatorsUpdate,
    SiteCreate,
    SiteDetailResponse,
    SiteResponse,
    SiteUpdate,
)

router = APIRouter(prefix="/sites", tags=["sites"])


@router.get("")
async def list_sites(session: Session, user: CurrentUser, now: Now, page: PageQuery) -> Page[SiteResponse]:
    return await queries.list_sites(session, user, page, now)


@router.post("", status_code=201)
async def create_site(session: Session, admin: Admin, now: Now, body: SiteCreate) -> SiteDetailResponse:
    site = await service.create_site(session, body)
    return await queries.build_site_detail(session, site, now)


@router.get("/{site_id}")
async def get_site(session: Session, user: CurrentUser, now: Now, site_id: UUID) -> SiteDetailResponse:
    site = await access.get_site(session, user, site_id)
    return await queries.build_site_detail(session, site, now)


@router.patch("/{site_id}")
async def update_site(
    session: Session, admin: Admin, now: Now, site_id: UUID, body: SiteUpdate
) -> SiteDetailResponse:
    site = await service.update_site(session, admin, site_id, body)
    return await queries.build_site_detail(session, site, now)


@router.delete("/{site_id}", status_code=204)
async def archive_site(session: Session, admin: Admin, now: Now, site_id: UUID) -> None:
    """Revokes the gateway key and closes the open alarms. The history is kept."""
    await service.archive_site(session, admin, site_id, now)


@router.put("/{site_id}/operators")
async def set_site_operators(
    session: Session, admin: Admin, now: Now, site_id: UUID, body: OperatorsUpdate
) -> SiteDetailResponse:
    site = await access.get_site(session, admin, site_id, lock=True)
    await assignments.set_site_operators(session, site, body.operator_ids, now)
    return await queries.build_site_detail(session, site, now)


@router.post("/{site_id}/gateway-key", status_code=201)
async def rotate_gateway_key(session: Session, admin: Admin, site_id: UUID) -> GatewayKeyResponse:
    """Returns the new key once, and revokes the previous one."""
    return GatewayKeyResponse(key=await service.rotate_gateway_key(session, admin, site_id))
