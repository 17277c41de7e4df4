from typing import Annotated

from fastapi import APIRouter, Query

from weirline.analysis import service
from weirline.analysis.schemas import AnalysisResponse
from weirline.auth.dependencies import CurrentUser
from weirline.dependencies import Now, Session
from weirline.local_dates import ONE_DAY, LocalDate
from weirline.settings.service import get_settings

router = APIRouter(tags=["analysis"])


@router.get("/alarms/analysis")
async def get_alarm_analysis(
    session: Session,
    user: CurrentUser,
    now: Now,
    from_date: Annotated[LocalDate | None, Query(alias="from")] = None,
    to_date: Annotated[LocalDate | None, Query(alias="to")] = None,
    day_count: Annotated[int, Query(alias="dayCount", ge=1, le=service.MAX_DAY_COUNT)] = 7,
) -> AnalysisResponse:
    """Dates are local and inclusive. `to` defaults to today; without `from` the range has `dayCount` days."""
    time_zone = (await get_settings(session)).zone_info
    to_date = to_date or now.astimezone(time_zone).date()
    days = service.list_days(from_date or to_date - (day_count - 1) * ONE_DAY, to_date)
    return await service.analyze_alarms(session, user, days, time_zone, now)
