from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from weirline.alarms.queries import get_alarm
from weirline.auth.dependencies import CurrentUser
from weirline.dependencies import Now, Session
from weirline.errors import ApiError, ErrorType
from weirline.points.models import Point
from weirline.points.service import get_point
from weirline.trends import service
from weirline.trends.schemas import TrendRange, TrendResponse

ALARM_HAS_NO_POINT = ErrorType(
    404, "alarm_has_no_point", en="This alarm has no readings.", zh="该报警没有对应的测点数据。"
)

TrendRangeQuery = Annotated[TrendRange, Query(alias="range")]

router = APIRouter(tags=["trends"])


@router.get("/points/{point_id}/trend")
async def get_point_trend(
    session: Session, user: CurrentUser, now: Now, point_id: UUID, trend_range: TrendRangeQuery = "24h"
) -> TrendResponse:
    point = await get_point(session, user, point_id)
    return await service.build_trend(session, point, service.get_range_period(trend_range, now))


@router.get("/alarms/{alarm_id}/trend")
async def get_alarm_trend(session: Session, user: CurrentUser, now: Now, alarm_id: UUID) -> TrendResponse:
    """The readings from 3 hours before the alarm to 3 hours after it, for at most 30 days."""
    alarm = await get_alarm(session, user, alarm_id)
    if alarm.point_id is None:
        raise ApiError(ALARM_HAS_NO_POINT)
    point = await session.get_one(Point, alarm.point_id)
    return await service.build_trend(session, point, service.get_alarm_period(alarm, now))
