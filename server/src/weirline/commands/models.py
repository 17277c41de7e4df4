from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base, UuidPrimaryKey

CommandAction = Literal["start", "stop", "set"]
CommandStatus = Literal["pending", "done", "failed", "timeout"]
ResultStatus = Literal["done", "failed"]
# "gateway" is a failed result. The others are the server's checks.
FailureCause = Literal["gateway", "lockout", "access_revoked", "not_controllable", "out_of_limits"]

IS_PENDING = text("status = 'pending'")


class Command(Base):
    """`status` leaves "pending" once, under the row's lock, and never changes again."""

    __tablename__ = "commands"
    __table_args__ = (
        Index("uq_commands_pending", "device_id", unique=True, postgresql_where=IS_PENDING),
        Index("ix_commands_pending_site", "site_id", postgresql_where=IS_PENDING),
        Index("ix_commands_history", "device_id", "created_at", "id"),
        CheckConstraint("(action = 'set') = (value IS NOT NULL)", name="value_for_set"),
        CheckConstraint("(status = 'pending') = (resolved_at IS NULL)", name="resolved_unless_pending"),
    )

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[CommandAction]
    value: Mapped[float | None]
    # The device's setpoint_unit when the command was sent.
    unit: Mapped[str | None]
    status: Mapped[CommandStatus] = mapped_column(default="pending")
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # The first delivery. From then on the command may have run, whatever its status.
    delivered_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    failure_cause: Mapped[FailureCause | None]
    # The gateway's first result. It is stored even if the command was no longer pending.
    result_status: Mapped[ResultStatus | None]
    result_reason: Mapped[str | None]
    result_at: Mapped[datetime | None]
