import time
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.context import AppContext
from weirline.escalation import delivery, outbox
from weirline.escalation.models import MailDelivery
from weirline.scheduler import Job
from weirline.settings.service import get_settings

# With one send's timeout added, a run stays within the delay that /health tolerates.
SEND_BUDGET_S = 15
DELIVERY_RETENTION = timedelta(days=30)


async def queue_alarm_mails(context: AppContext, session: AsyncSession) -> None:
    now = context.clock.get_time()
    settings = await get_settings(session)
    due_start_at = now - timedelta(minutes=settings.escalate_after_min)
    await outbox.delete_obsolete_mails(session)
    await delivery.end_obsolete_retries(session)
    await outbox.queue_mails(session, await outbox.find_new_critical_alarm_ids(session), "critical", now)
    overdue_alarm_ids = await outbox.find_overdue_alarm_ids(session, due_start_at)
    await outbox.queue_mails(session, overdue_alarm_ids, "unacknowledged", now)
    await outbox.queue_mails(session, await outbox.find_reminder_alarm_ids(session, now), "reminder", now)


async def escalate_alarms(context: AppContext, session: AsyncSession) -> None:
    """Queue and send alarm mail.

    The job's `session` stays open during SMTP exchanges, so it only reads. Writes use short transactions.
    """
    async with context.session_factory.begin() as outbox_session:
        await queue_alarm_mails(context, outbox_session)
    deadline = time.monotonic() + SEND_BUDGET_S
    for user_id in await delivery.find_due_user_ids(session, context.clock.get_time()):
        if time.monotonic() > deadline:
            break
        await delivery.deliver_digest(context, user_id)


async def delete_old_deliveries(context: AppContext, session: AsyncSession) -> None:
    expiry = context.clock.get_time() - DELIVERY_RETENTION
    await session.execute(delete(MailDelivery).where(MailDelivery.attempted_at < expiry))


ESCALATION_JOB = Job(escalate_alarms, interval_s=3)
DELIVERY_CLEANUP_JOB = Job(delete_old_deliveries, interval_s=3600)

JOBS = [ESCALATION_JOB, DELIVERY_CLEANUP_JOB]
