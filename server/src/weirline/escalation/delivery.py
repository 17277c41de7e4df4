"""Sends the outbox as one digest per user. No row lock is held during an SMTP exchange."""

import asyncio
import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.alarms.models import Alarm
from weirline.alarms.queries import LEVEL_RANK, SELECT_ALARM_RESPONSES
from weirline.alarms.schemas import AlarmResponse
from weirline.bulk import is_id_in
from weirline.context import AppContext
from weirline.escalation.models import AlarmMail, MailDelivery
from weirline.escalation.outbox import IS_PENDING, IS_STILL_NEEDED
from weirline.escalation.rendering import render_digest, render_test_mail
from weirline.mail import Mail, MailDeliveryError, MailSender
from weirline.realtime.changes import publish_change
from weirline.settings.service import get_settings
from weirline.users.models import User

logger = logging.getLogger(__name__)

# The minimum time between two attempts for one user: both the digest rate and the retry delay.
DIGEST_INTERVAL = timedelta(minutes=1)
SEND_TIMEOUT_S = 20
MAX_ERROR_LENGTH = 500


@dataclass(frozen=True)
class Digest:
    user_id: UUID
    mail: Mail
    alarm_mail_ids: list[UUID]
    alarm_ids: list[UUID]


async def attempt_delivery(mail_sender: MailSender, mail: Mail) -> str | None:
    """Return the cause of the failure, or None if the mail server accepted `mail`."""
    try:
        async with asyncio.timeout(SEND_TIMEOUT_S):
            await mail_sender.send_mail(mail)
    except TimeoutError:
        return f"SMTP exchange timed out after {SEND_TIMEOUT_S} s"
    except MailDeliveryError as error:
        # The text quotes the mail server, and PostgreSQL stores neither NUL nor lone surrogates.
        cause = str(error)[:MAX_ERROR_LENGTH]
        return "".join(character if character.isprintable() else " " for character in cause)
    return None


async def find_due_user_ids(session: AsyncSession, now: datetime) -> Sequence[UUID]:
    """Return the users to mail now. The least recently tried is first, so one slow address blocks nobody."""
    last_attempt_at = (
        select(func.max(MailDelivery.attempted_at))
        .where(MailDelivery.user_id == User.id, MailDelivery.kind == "alarm")
        .scalar_subquery()
    )
    user_ids = await session.scalars(
        select(User.id)
        .where(
            User.id.in_(select(AlarmMail.user_id).where(IS_PENDING)),
            func.coalesce(last_attempt_at <= now - DIGEST_INTERVAL, True),
        )
        .order_by(last_attempt_at.nulls_first())
    )
    return user_ids.all()


async def build_digest(session: AsyncSession, user_id: UUID) -> Digest | None:
    """Return the user's pending alarms as they are now, or None if none is left to report."""
    result = await session.execute(
        select(AlarmMail.id, AlarmMail.alarm_id)
        .join(Alarm)
        .join(User, User.id == AlarmMail.user_id)
        .where(AlarmMail.user_id == user_id, IS_PENDING, IS_STILL_NEEDED)
    )
    pending_mails = result.all()
    user = await session.get_one(User, user_id)
    if not pending_mails or user.email is None:
        return None
    alarm_ids = list({row.alarm_id for row in pending_mails})
    rows = await session.execute(
        SELECT_ALARM_RESPONSES.where(is_id_in(Alarm.id, alarm_ids)).order_by(
            LEVEL_RANK.desc(), Alarm.start_at
        )
    )
    alarms = [AlarmResponse.model_validate(row) for row in rows]
    settings = await get_settings(session)
    mail = render_digest(user.email, alarms, user.language, settings.zone_info)
    return Digest(user_id, mail, [row.id for row in pending_mails], alarm_ids)


async def record_attempt(session: AsyncSession, digest: Digest, error: str | None, now: datetime) -> None:
    delivery = await session.scalar(select(MailDelivery).filter_by(user_id=digest.user_id, status="retrying"))
    if delivery is None:
        delivery = MailDelivery(user_id=digest.user_id, kind="alarm", attempt_count=0, created_at=now)
        session.add(delivery)
    delivery.recipient = digest.mail.recipient
    delivery.alarm_count = len(digest.alarm_ids)
    delivery.attempt_count += 1
    delivery.attempted_at = now
    if error is not None:
        delivery.status = "retrying"
        delivery.error = error
        return
    delivery.status = "sent"
    await session.execute(
        update(AlarmMail)
        .where(is_id_in(AlarmMail.id, digest.alarm_mail_ids))
        .values(sent_at=now)
        .execution_options(synchronize_session=False)
    )
    publish_change(session, "alarm", digest.alarm_ids)


async def deliver_digest(context: AppContext, user_id: UUID) -> None:
    """Delivery is at least once: a crash between sending and recording repeats the digest."""
    async with context.session_factory() as session:
        digest = await build_digest(session, user_id)
    if digest is None:
        return
    error = await attempt_delivery(context.mail_sender, digest.mail)
    if error is not None:
        logger.warning("Alarm mail for user %s failed: %s", user_id, error)
    async with context.session_factory.begin() as session:
        await record_attempt(session, digest, error, context.clock.get_time())


async def end_obsolete_retries(session: AsyncSession) -> None:
    has_pending_mail = exists().where(AlarmMail.user_id == MailDelivery.user_id, IS_PENDING)
    await session.execute(
        update(MailDelivery)
        .where(MailDelivery.status == "retrying", ~has_pending_mail)
        .values(status="failed")
        .execution_options(synchronize_session=False)
    )


async def send_test_mail(context: AppContext, session: AsyncSession, admin: User) -> MailDelivery:
    assert admin.email is not None, "ck_users_admin_has_email guarantees an address"
    error = await attempt_delivery(context.mail_sender, render_test_mail(admin.email, admin.language))
    now = context.clock.get_time()
    delivery = MailDelivery(
        user_id=admin.id,
        recipient=admin.email,
        kind="test",
        status="sent" if error is None else "failed",
        alarm_count=0,
        attempt_count=1,
        error=error,
        created_at=now,
        attempted_at=now,
    )
    session.add(delivery)
    await session.flush()
    return delivery
