from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from weirline.alarms import queries, service
from weirline.alarms.models import AlarmLevel
from weirline.alarms.schemas import (
    AlarmFilter,
    AlarmPage,
    AlarmResponse,
    AlarmView,
    BulkAcknowledgeRequest,
    BulkAcknowledgeResponse,
    CloseRequest,
)
from weirline.auth.dependencies import CurrentUser
from weirline.dependencies import Now, Session
from weirline.local_dates import LocalDate
from weirline.pagination import PageQuery

router = APIRouter(prefix="/alarms", tags=["alarms"])


async def get_alarm_filter(
    view: AlarmView = "active",
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    point_id: Annotated[UUID | None, Query(alias="pointId")] = None,
    level: AlarmLevel | None = None,
    from_date: Annotated[LocalDate | None, Query(alias="from")] = None,
    to_date: Annotated[LocalDate | None, Query(alias="to")] = None,
) -> AlarmFilter:
    return AlarmFilter(
        view=view, site_id=site_id, point_id=point_id, level=level, from_date=from_date, to_date=to_date
    )


AlarmFilterQuery = Annotated[AlarmFilter, Depends(get_alarm_filter)]


@router.get("")
async def list_alarms(
    session: Session, user: CurrentUser, alarm_filter: AlarmFilterQuery, page: PageQuery
) -> AlarmPage:
    """`active` lists active and acknowledged alarms, critical first; `history` the latest closed first.

    `all` lists both, the latest raised first. `from` and `to` are inclusive local dates of `startAt`.
    """
    return await queries.list_alarms(session, user, alarm_filter, page)


@router.post("/acknowledge")
async def acknowledge_alarms(
    session: Session, user: CurrentUser, now: Now, body: BulkAcknowledgeRequest
) -> BulkAcknowledgeResponse:
    """Acknowledges those of the alarms that are still active, and reports the others."""
    return await service.acknowledge_alarms(session, user, body.alarm_ids, now)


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
