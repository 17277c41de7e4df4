from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from weirline.auth.dependencies import CurrentUser
from weirline.dependencies import Session
from weirline.pagination import Page, PageQuery
from weirline.points.service import get_point
from weirline.readings import service
from weirline.readings.schemas import ReadingResponse
from weirline.schemas import Timestamp

router = APIRouter(tags=["readings"])


@router.get("/points/{point_id}/readings")
async def list_readings(
    session: Session,
    user: CurrentUser,
    page: PageQuery,
    point_id: UUID,
    from_at: Annotated[Timestamp | None, Query(alias="from")] = None,
    to_at: Annotated[Timestamp | None, Query(alias="to")] = None,
) -> Page[ReadingResponse]:
    point = await get_point(session, user, point_id)
    return await service.list_readings(session, point, from_at, to_at, page)
