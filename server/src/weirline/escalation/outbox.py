"""Decides which alarms are mailed to whom."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, literal, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from weirline.alarms.models import Alarm
from weirline.alarms.queries import IS_OPEN
from weirline.bulk import is_id_in
from weirline.escalation.models import AlarmEscalation, AlarmMail, MailReason
from weirline.realtime.changes import publish_change
from weirline.sites.models import Assignment
from weirline.users.models import User

REMINDER_INTERVAL = timedelta(hours=1)
# Alarms that start within this time of each other are escalated together, when the last one is due.
BURST_WINDOW = timedelta(minutes=1)

IS_PENDING = AlarmMail.sent_at.is_(None)
IS_UNACKNOWLEDGED = IS_OPEN & (Alarm.status == "active")
IS_UNHANDLED_CRITICAL = (
    IS_OPEN & (Alarm.level == "critical") & ((Alarm.status == "active") | Alarm.is_upgraded_after_ack)
)

IS_ADMIN = User.role == "admin"
IS_ASSIGNED = (
    exists().where(Assignment.site_id == Alarm.site_id, Assignment.user_id == User.id).correlate(Alarm, User)
)
CAN_RECEIVE_MAIL = User.active & User.email.is_not(None)

assigned_user = aliased(User)
HAS_OPERATOR_WITH_EMAIL = (
    exists()
    .where(
        Assignment.site_id == Alarm.site_id,
        Assignment.user_id == assigned_user.id,
        assigned_user.active,
        assigned_user.email.is_not(None),
    )
    .correlate(Alarm)
)
IS_RECIPIENT_BY_REASON: dict[MailReason, ColumnElement[bool]] = {
    "critical": IS_ASSIGNED | (IS_ADMIN & ~HAS_OPERATOR_WITH_EMAIL),
    "unacknowledged": IS_ASSIGNED | IS_ADMIN,
    "reminder": IS_ASSIGNED | IS_ADMIN,
}

# Whether an outbox row, joined with its alarm and user, must still be sent.
IS_STILL_NEEDED = (
    CAN_RECEIVE_MAIL
    & (IS_ASSIGNED | IS_ADMIN)
    & or_(IS_UNACKNOWLEDGED, (AlarmMail.reason == "critical") & IS_UNHANDLED_CRITICAL)
)


def was_queued(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(AlarmEscalation.alarm_id == Alarm.id, *conditions)


async def find_new_critical_alarm_ids(session: AsyncSession) -> Sequence[UUID]:
    statement = select(Alarm.id).where(
        IS_UNHANDLED_CRITICAL, ~was_queued(AlarmEscalation.reason == "critical")
    )
    return (await session.scalars(statement)).all()


async def find_overdue_alarm_ids(session: AsyncSession, due_start_at: datetime) -> Sequence[UUID]:
    """Return the alarms to escalate for the first time. Those that started by `due_start_at` are due."""
    result = await session.execute(
        select(Alarm.id, Alarm.start_at)
        .where(
            IS_UNACKNOWLEDGED,
            Alarm.level != "info",
            Alarm.start_at <= due_start_at + BURST_WINDOW,
            ~was_queued(AlarmEscalation.reason == "unacknowledged"),
        )
        .order_by(Alarm.start_at)
    )
    alarms = result.all()
    if any(due_start_at < alarm.start_at <= alarms[0].start_at + BURST_WINDOW for alarm in alarms):
        return []
    return [alarm.id for alarm in alarms if alarm.start_at <= due_start_at]


async def find_reminder_alarm_ids(session: AsyncSession, now: datetime) -> Sequence[UUID]:
    statement = select(Alarm.id).where(
        IS_UNACKNOWLEDGED,
        Alarm.level == "critical",
        was_queued(AlarmEscalation.reason == "unacknowledged"),
        ~was_queued(
            AlarmEscalation.reason != "critical", AlarmEscalation.queued_at > now - REMINDER_INTERVAL
        ),
    )
    return (await session.scalars(statement)).all()


async def queue_mails(
    session: AsyncSession, alarm_ids: Sequence[UUID], reason: MailReason, now: datetime
) -> None:
    """Add an outbox row for each recipient of each alarm, unless the same row is still pending."""
    if not alarm_ids:
        return
    is_selected = is_id_in(Alarm.id, alarm_ids)
    values = (Alarm.id, literal(reason), literal(now, AlarmMail.queued_at.type))
    column_names = ["alarm_id", "reason", "queued_at"]
    await session.execute(
        insert(AlarmEscalation)
        .from_select(column_names, select(*values).where(is_selected))
        .on_conflict_do_update(index_elements=["alarm_id", "reason"], set_={"queued_at": now})
    )
    recipients = (
        select(*values, User.id, func.gen_random_uuid())
        .join_from(Alarm, User, CAN_RECEIVE_MAIL & IS_RECIPIENT_BY_REASON[reason])
        .where(is_selected)
    )
    await session.execute(
        insert(AlarmMail).from_select([*column_names, "user_id", "id"], recipients).on_conflict_do_nothing()
    )
    publish_change(session, "alarm", alarm_ids)


async def delete_obsolete_mails(session: AsyncSession) -> None:
    """Delete the outbox rows of handled alarms, and of users who lost their access or address."""
    alarm_ids = await session.scalars(
        delete(AlarmMail)
        .where(IS_PENDING, AlarmMail.alarm_id == Alarm.id, AlarmMail.user_id == User.id, ~IS_STILL_NEEDED)
        .returning(AlarmMail.alarm_id)
        .execution_options(synchronize_session=False)
    )
    publish_change(session, "alarm", alarm_ids)
