from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.escalation.models import AlarmMail, MailDelivery, MailReason
from weirline.escalation.outbox import IS_PENDING
from weirline.escalation.schemas import AlarmMailSummary, MailDeliveryPage, MailDeliveryResponse
from weirline.pagination import PageRequest, fetch_page
from weirline.users.models import User

SELECT_DELIVERY_RESPONSES: Select[*tuple[Any, ...]] = select(
    *MailDelivery.__table__.columns, User.name.label("user_name")
).join_from(MailDelivery, User)


async def list_deliveries(
    session: AsyncSession, page: PageRequest, *, failures_only: bool
) -> MailDeliveryPage:
    statement = SELECT_DELIVERY_RESPONSES
    if failures_only:
        statement = statement.where(MailDelivery.error.is_not(None))
    sort_key = (MailDelivery.created_at, MailDelivery.id)
    rows, next_cursor = await fetch_page(session, statement, page, sort_key, descending=True)
    retrying_count = await session.execute(select(func.count()).where(MailDelivery.status == "retrying"))
    return MailDeliveryPage(
        items=[MailDeliveryResponse.model_validate(row) for row in rows],
        next_cursor=next_cursor,
        retrying_count=retrying_count.scalar_one(),
    )


async def get_delivery(session: AsyncSession, delivery_id: UUID) -> MailDeliveryResponse:
    result = await session.execute(SELECT_DELIVERY_RESPONSES.where(MailDelivery.id == delivery_id))
    return MailDeliveryResponse.model_validate(result.one())


async def summarize_alarm_mails(session: AsyncSession, alarm_id: UUID) -> list[AlarmMailSummary]:
    rows = await session.execute(
        select(
            AlarmMail.reason,
            User.name,
            func.coalesce(func.max(AlarmMail.sent_at), func.max(AlarmMail.queued_at)),
            func.count(AlarmMail.sent_at),
            func.bool_or(IS_PENDING),
        )
        .join_from(AlarmMail, User)
        .where(AlarmMail.alarm_id == alarm_id)
        .group_by(AlarmMail.reason, User.id)
        .order_by(User.name)
    )
    summaries: dict[MailReason, AlarmMailSummary] = {}
    for reason, name, at, sent_count, is_pending in rows:
        summary = summaries.setdefault(
            reason, AlarmMailSummary(reason=reason, at=at, sent_count=0, recipient_names=[], pending_names=[])
        )
        summary.at = max(summary.at, at)
        summary.sent_count = max(summary.sent_count, sent_count)
        if sent_count:
            summary.recipient_names.append(name)
        if is_pending:
            summary.pending_names.append(name)
    return sorted(summaries.values(), key=lambda summary: summary.at)
