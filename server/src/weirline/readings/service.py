from datetime import datetime

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.pagination import Page, PageRequest, fetch_page
from weirline.points.models import Point
from weirline.readings.models import Reading
from weirline.readings.schemas import ReadingResponse


def select_readings(
    point: Point, from_at: datetime | None, to_at: datetime | None
) -> Select[datetime, float]:
    """Select the readings of `point` from `from_at` to `to_at`, both inclusive."""
    statement = select(Reading.at, Reading.value).where(Reading.series_id == point.series_id)
    if from_at is not None:
        statement = statement.where(Reading.at >= from_at)
    if to_at is not None:
        statement = statement.where(Reading.at <= to_at)
    return statement


async def list_readings(
    session: AsyncSession, point: Point, from_at: datetime | None, to_at: datetime | None, page: PageRequest
) -> Page[ReadingResponse]:
    rows, next_cursor = await fetch_page(session, select_readings(point, from_at, to_at), page, [Reading.at])
    return Page(items=[ReadingResponse.model_validate(row) for row in rows], next_cursor=next_cursor)
