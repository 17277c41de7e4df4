"""The alarm transitions that users cause."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.alarms.models import Alarm
from weirline.alarms.queries import IS_OPEN, SELECT_ALARM_RESPONSES, get_alarm, is_alarm_visible
from weirline.alarms.schemas import AlarmResponse, BulkAcknowledgeResponse
from weirline.errors import ApiError, ErrorType
from weirline.realtime.changes import publish_change
from weirline.sites.access import lock_sites
from weirline.sites.models import Site
from weirline.users.models import User

ALREADY_ACKNOWLEDGED = ErrorType(
    409, "already_acknowledged", en="{name} has already acknowledged this alarm.", zh="该报警已由{name}确认。"
)
ALREADY_CLOSED = ErrorType(409, "already_closed", en="This alarm is already closed.", zh="该报警已关闭。")
NOT_ACKNOWLEDGED = ErrorType(
    409, "not_acknowledged", en="Acknowledge this alarm before closing it.", zh="请先确认该报警，再关闭。"
)


async def lock_open_alarm(session: AsyncSession, user: User, alarm_id: UUID) -> AlarmResponse:
    """Take the lock of the alarm's site, and return the alarm as it is under that lock."""
    site_id = (await get_alarm(session, user, alarm_id)).site_id
    await lock_sites(session, Site.id == site_id)
    alarm = await get_alarm(session, user, alarm_id)
    if alarm.status == "closed":
        raise ApiError(ALREADY_CLOSED)
    return alarm


async def update_open_alarms(session: AsyncSession, condition: ColumnElement[bool], **values: Any) -> None:
    statement = update(Alarm).where(condition, IS_OPEN).values(**values).returning(Alarm.id, Alarm.site_id)
    for alarm_id, site_id in await session.execute(statement):
        publish_change(session, "alarm", [alarm_id])
        publish_change(session, "site", [site_id])


async def close_open_alarms(
    session: AsyncSession, condition: ColumnElement[bool], note: str, user_id: UUID | None, now: datetime
) -> None:
    # start_at comes from the gateway's clock, which may be up to 5 minutes ahead.
    closed_at = func.greatest(now, Alarm.start_at)
    await update_open_alarms(
        session, condition, status="closed", closed_at=closed_at, closed_by=user_id, close_note=note
    )


async def record_acknowledgments(
    session: AsyncSession, user: User, alarm_ids: list[UUID], now: datetime
) -> None:
    ack_at = func.greatest(now, Alarm.start_at)
    await update_open_alarms(
        session, Alarm.id.in_(alarm_ids), status="acknowledged", ack_by=user.id, ack_at=ack_at
    )


async def acknowledge_alarm(session: AsyncSession, user: User, alarm_id: UUID, now: datetime) -> None:
    alarm = await lock_open_alarm(session, user, alarm_id)
    if alarm.status == "acknowledged":
        raise ApiError(ALREADY_ACKNOWLEDGED, name=alarm.ack_by_name)
    await record_acknowledgments(session, user, [alarm_id], now)


async def acknowledge_alarms(
    session: AsyncSession, user: User, alarm_ids: set[UUID], now: datetime
) -> BulkAcknowledgeResponse:
    is_requested = Alarm.id.in_(alarm_ids) & is_alarm_visible(user)
    await lock_sites(session, Site.id.in_(select(Alarm.site_id).where(is_requested)))
    rows = (await session.execute(SELECT_ALARM_RESPONSES.where(is_requested).order_by(Alarm.start_at))).all()
    active_ids = [row.id for row in rows if row.status == "active"]
    await record_acknowledgments(session, user, active_ids, now)
    return BulkAcknowledgeResponse(
        acknowledged_count=len(active_ids),
        already_handled=[AlarmResponse.model_validate(row) for row in rows if row.status != "active"],
        unavailable_count=len(alarm_ids) - len(rows),
    )


async def close_alarm(session: AsyncSession, user: User, alarm_id: UUID, note: str, now: datetime) -> None:
    alarm = await lock_open_alarm(session, user, alarm_id)
    if alarm.status != "acknowledged":
        raise ApiError(NOT_ACKNOWLEDGED)
    await close_open_alarms(session, Alarm.id == alarm_id, note, user.id, now)


async def close_archived_alarms(session: AsyncSession, condition: ColumnElement[bool], now: datetime) -> None:
    await close_open_alarms(session, condition, "archived", None, now)
