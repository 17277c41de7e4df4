from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from weirline.alarms import queries, service
from weirline.alarms.models import AlarmLevel
from weirline.alarms.schemas import AlarmFilter, AlarmPage, AlarmResponse, CloseRequest
from weirline.auth.dependencies import CurrentUser
from weirline.dependencies import Now, Session
from weirline.pagination import PageQuery

router = APIRouter(prefix="/alarms", tags=["alarms"])


async def get_alarm_filter(
    view: Literal["active", "history"] = "active",
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    level: AlarmLevel | None = None,
) -> AlarmFilter:
    return AlarmFilter(view=view, site_id=site_id, level=level)


AlarmFilterQuery = Annotated[AlarmFilter, Depends(get_alarm_filter)]


@router.get("")
async def list_alarms(
    session: Session, user: CurrentUser, alarm_filter: AlarmFilterQuery, page: PageQuery
) -> AlarmPage:
    """`active` lists active and acknowledged alarms, critical first; `history` the latest closed first."""
    return await queries.list_alarms(session, user, alarm_filter, page)


@router.get("/{alarm_id}")
async def get_alarm(session: Session, user: CurrentUser, alarm_id: UUID) -> AlarmResponse:
    return await queries.get_alarm(session, user, alarm_id)


@router.post("/{alarm_id}/acknowledge")
async def acknowledge_alarm(session: Session, user: CurrentUser, now: Now, alarm_id: UUID) -> AlarmResponse:
    await service.acknowledge_alarm(session, user, alarm_id, now)
    return await queries.get_alarm(session, user, alarm_id)


@router.post("/{alarm_id}/close")
async def close_alarm(
    session: Session, user: CurrentUser, now: Now, alarm_id: UUID, body: CloseRequest
) -> AlarmResponse:
    await service.close_alarm(session, user, alarm_id, body.note, now)
    return await queries.get_alarm(session, user, alarm_id)
