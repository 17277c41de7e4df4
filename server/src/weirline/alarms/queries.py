from collections.abc import Collection
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, case, func, select, true
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from weirline.alarms.models import Alarm
from weirline.alarms.schemas import AlarmFilter, AlarmPage, AlarmResponse, AlarmSummary, AlarmView
from weirline.devices.models import Device
from weirline.errors import ApiError, ErrorType
from weirline.local_dates import ONE_DAY, get_day_start
from weirline.pagination import PageRequest, fetch_page
from weirline.points.models import Point
from weirline.settings.service import get_settings
from weirline.sites.access import select_visible_site_ids
from weirline.sites.models import Site
from weirline.users.models import User

ALARM_NOT_FOUND = ErrorType(
    404,
    "alarm_not_found",
    en="This alarm does not exist, or its site is not assigned to you.",
    zh="该报警不存在，或其站点未分配给您。",
)

IS_OPEN = Alarm.closed_at.is_(None)
LEVEL_RANK = case({"critical": 2, "warning": 1}, value=Alarm.level, else_=0)
CONDITION_PERSISTS = IS_OPEN & case(
    {
        "high": func.coalesce(Point.last_value > Point.high, False),
        "low": func.coalesce(Point.last_value < Point.low, False),
        "device_fault": Device.state == "fault",
    },
    value=Alarm.kind,
    else_=true(),
)
SUBJECT_COLUMNS = (Point.unit, Point.name.label("point_name"), Device.name.label("device_name"))

acknowledging_user = aliased(User)
closing_user = aliased(User)
SELECT_ALARM_RESPONSES: Select[*tuple[Any, ...]] = (
    select(
        *Alarm.__table__.columns,
        *SUBJECT_COLUMNS,
        Site.name.label("site_name"),
        Point.last_value.label("current_value"),
        acknowledging_user.name.label("ack_by_name"),
        closing_user.name.label("closed_by_name"),
        CONDITION_PERSISTS.label("condition_persists"),
    )
    .join_from(Alarm, Site, Site.id == Alarm.site_id)
    .outerjoin(Point, Point.id == Alarm.point_id)
    .outerjoin(Device, Device.id == Alarm.device_id)
    .outerjoin(acknowledging_user, acknowledging_user.id == Alarm.ack_by)
    .outerjoin(closing_user, closing_user.id == Alarm.closed_by)
)


@dataclass(frozen=True)
class OpenAlarmSummary:
    open_count: int = 0
    critical_count: int = 0
    top_alarm: AlarmSummary | None = None


@dataclass(frozen=True)
class AlarmListQuery:
    statement: Select[*tuple[Any, ...]]
    # Lists are in descending order of this key.
    sort_key: list[SQLColumnExpression[Any]]


def is_alarm_visible(user: User) -> ColumnElement[bool]:
    """The alarms of a deleted site stay in the history."""
    return Alarm.site_id.in_(select_visible_site_ids(user, include_archived=True))


async def build_filter_conditions(
    session: AsyncSession, user: User, alarm_filter: AlarmFilter
) -> list[ColumnElement[bool]]:
    """Return the conditions for every field of `alarm_filter` except `view`."""
    time_zone = (await get_settings(session)).zone_info
    conditions = [is_alarm_visible(user)]
    if alarm_filter.site_id is not None:
        conditions.append(Alarm.site_id == alarm_filter.site_id)
    if alarm_filter.point_id is not None:
        conditions.append(Alarm.point_id == alarm_filter.point_id)
    if alarm_filter.level is not None:
        conditions.append(Alarm.level == alarm_filter.level)
    if alarm_filter.from_date is not None:
        conditions.append(Alarm.start_at >= get_day_start(alarm_filter.from_date, time_zone))
    if alarm_filter.to_date is not None:
        conditions.append(Alarm.start_at < get_day_start(alarm_filter.to_date + ONE_DAY, time_zone))
    return conditions


def build_list_query(view: AlarmView, conditions: list[ColumnElement[bool]]) -> AlarmListQuery:
    statement = SELECT_ALARM_RESPONSES.where(*conditions)
    if view == "active":
        return AlarmListQuery(statement.where(IS_OPEN), [LEVEL_RANK, Alarm.start_at, Alarm.id])
    if view == "history":
        return AlarmListQuery(statement.where(~IS_OPEN), [Alarm.closed_at, Alarm.id])
    return AlarmListQuery(statement, [Alarm.start_at, Alarm.id])


async def list_alarms(
    session: AsyncSession, user: User, alarm_filter: AlarmFilter, page: PageRequest
) -> AlarmPage:
    conditions = await build_filter_conditions(session, user, alarm_filter)
    query = build_list_query(alarm_filter.view, conditions)
    rows, next_cursor = await fetch_page(session, query.statement, page, query.sort_key, descending=True)
    active_count = await session.execute(select(func.count()).select_from(Alarm).where(*conditions, IS_OPEN))
    return AlarmPage(
        items=[AlarmResponse.model_validate(row) for row in rows],
        next_cursor=next_cursor,
        active_count=active_count.scalar_one(),
    )


async def get_alarm(session: AsyncSession, user: User, alarm_id: UUID) -> AlarmResponse:
    result = await session.execute(SELECT_ALARM_RESPONSES.where(Alarm.id == alarm_id, is_alarm_visible(user)))
    row = result.one_or_none()
    if row is None:
        raise ApiError(ALARM_NOT_FOUND)
    return AlarmResponse.model_validate(row)


async def summarize_open_alarms(
    session: AsyncSession, site_ids: Collection[UUID]
) -> dict[UUID, OpenAlarmSummary]:
    """Return a summary for each of `site_ids` that has an open alarm."""
    rows = await session.execute(
        select(
            Alarm.site_id,
            Alarm.id,
            Alarm.kind,
            Alarm.level,
            Alarm.value,
            *SUBJECT_COLUMNS,
            func.count().over(partition_by=Alarm.site_id).label("open_count"),
            func.count()
            .filter(Alarm.level == "critical")
            .over(partition_by=Alarm.site_id)
            .label("critical_count"),
        )
        .outerjoin_from(Alarm, Point, Point.id == Alarm.point_id)
        .outerjoin(Device, Device.id == Alarm.device_id)
        .where(Alarm.site_id.in_(site_ids), IS_OPEN)
        .ext(distinct_on(Alarm.site_id))
        .order_by(Alarm.site_id, LEVEL_RANK.desc(), Alarm.start_at.desc())
    )
    return {
        row.site_id: OpenAlarmSummary(row.open_count, row.critical_count, AlarmSummary.model_validate(row))
        for row in rows
    }
