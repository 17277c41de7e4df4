from datetime import datetime
from uuid import UUID

from pydantic import Field

from weirline.escalation.models import DeliveryKind, DeliveryStatus, MailReason
from weirline.pagination import Page
from weirline.schemas import ApiModel


class MailDeliveryResponse(ApiModel):
    id: UUID
    user_name: str
    recipient: str
    kind: DeliveryKind
    status: DeliveryStatus
    alarm_count: int
    attempt_count: int
    error: str | None = Field(description="The latest failure, as the SMTP client reported it.")
    attempted_at: datetime


class MailDeliveryPage(Page[MailDeliveryResponse]):
    retrying_count: int


class AlarmMailSummary(ApiModel):
    """Who was mailed about an alarm for one reason."""

    reason: MailReason
    at: datetime = Field(description="The latest delivery; the time of queueing if nothing was sent yet.")
    sent_count: int = Field(description="The most mails that one recipient got.")
    recipient_names: list[str]
    pending_names: list[str] = Field(description="The recipients of mail that is still in the outbox.")
