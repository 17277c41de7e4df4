from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base, UuidPrimaryKey

MailReason = Literal["critical", "unacknowledged", "reminder"]
DeliveryKind = Literal["alarm", "test"]
# "failed" is final: a test mail is not retried, nor a digest that has no alarm left to report.
DeliveryStatus = Literal["sent", "retrying", "failed"]


class AlarmEscalation(Base):
    """When an alarm was last queued for one reason."""

    __tablename__ = "alarm_escalations"

    alarm_id: Mapped[UUID] = mapped_column(ForeignKey("alarms.id"), primary_key=True)
    reason: Mapped[MailReason] = mapped_column(primary_key=True)
    queued_at: Mapped[datetime]


class AlarmMail(Base):
    """One alarm to report to one user. The rows without `sent_at` are the outbox."""

    __tablename__ = "alarm_mails"
    __table_args__ = (
        Index(
            "uq_alarm_mails_pending",
            "user_id",
            "alarm_id",
            "reason",
            unique=True,
            postgresql_where=text("sent_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    alarm_id: Mapped[UUID] = mapped_column(ForeignKey("alarms.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[MailReason]
    queued_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]


class MailDelivery(Base):
    """One digest or test mail, with the outcome of its latest attempt."""

    __tablename__ = "mail_deliveries"
    __table_args__ = (
        Index(None, "user_id", "attempted_at"),
        Index(None, "created_at", "id"),
        Index(
            "uq_mail_deliveries_retrying",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'retrying'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    recipient: Mapped[str]
    kind: Mapped[DeliveryKind]
    status: Mapped[DeliveryStatus]
    alarm_count: Mapped[int]
    attempt_count: Mapped[int]
    # The latest failure. It is kept after a successful retry.
    error: Mapped[str | None]
    created_at: Mapped[datetime]
    attempted_at: Mapped[datetime]
