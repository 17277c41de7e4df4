from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from weirline.alarms.queries import get_alarm
from weirline.auth.dependencies import Admin, CurrentUser
from weirline.dependencies import Context, Session
from weirline.escalation import delivery, queries
from weirline.escalation.schemas import AlarmMailSummary, MailDeliveryPage, MailDeliveryResponse
from weirline.pagination import Page, PageQuery

router = APIRouter(tags=["escalation"])


@router.get("/mail-deliveries")
async def list_mail_deliveries(
    session: Session,
    admin: Admin,
    page: PageQuery,
    failures_only: Annotated[bool, Query(alias="failuresOnly")] = False,
) -> MailDeliveryPage:
    """The alarm and test mail of the last 30 days, newest first. Failures include those retried since."""
    return await queries.list_deliveries(session, page, failures_only=failures_only)


@router.post("/mail-deliveries/test", status_code=201)
async def send_test_mail(context: Context, session: Session, admin: Admin) -> MailDeliveryResponse:
    """Mails the caller. An SMTP failure is reported in `status` and `error`."""
    test_delivery = await delivery.send_test_mail(context, session, admin)
    return await queries.get_delivery(session, test_delivery.id)


@router.get("/alarms/{alarm_id}/mails")
async def list_alarm_mails(session: Session, user: CurrentUser, alarm_id: UUID) -> Page[AlarmMailSummary]:
    alarm = await get_alarm(session, user, alarm_id)
    return Page(items=await queries.summarize_alarm_mails(session, alarm.id), next_cursor=None)
