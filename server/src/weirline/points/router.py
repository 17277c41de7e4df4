from uuid import UUID

from fastapi import APIRouter

from weirline.auth.dependencies import Admin, CurrentUser
from weirline.dependencies import Now, Session
from weirline.points import service
from weirline.points.schemas import PointCreate, PointResponse, PointUpdate

router = APIRouter(tags=["points"])


@router.post("/sites/{site_id}/points", status_code=201)
async def create_point(session: Session, admin: Admin, site_id: UUID, body: PointCreate) -> PointResponse:
    point = await service.create_point(session, admin, site_id, body)
    return await service.build_point_response(session, point)


@router.get("/points/{point_id}")
async def get_point(session: Session, user: CurrentUser, point_id: UUID) -> PointResponse:
    point = await service.get_point(session, user, point_id)
    return await service.build_point_response(session, point)


@router.patch("/points/{point_id}")
async def update_point(session: Session, admin: Admin, point_id: UUID, body: PointUpdate) -> PointResponse:
    point = await service.update_point(session, admin, point_id, body)
    return await service.build_point_response(session, point)


@router.delete("/points/{point_id}", status_code=204)
async def archive_point(session: Session, admin: Admin, now: Now, point_id: UUID) -> None:
    """Closes the point's open alarms. The readings are kept."""
    await service.archive_point(session, admin, point_id, now)
