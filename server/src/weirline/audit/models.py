from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base, UuidPrimaryKey

AuditAction = Literal["created", "updated", "deleted"]
AuditSubjectType = Literal[
    "site", "device", "point", "user", "assignment", "gateway_key", "hj212_binding", "lockout", "settings"
]
# The audited columns. The app's translations are checked against this type.
AuditField = Literal[
    "active",
    "address_text",
    "code",
    "command_timeout_s",
    "controllable",
    "device_id",
    "email",
    "escalate_after_min",
    "high",
    "inspection_interval_days",
    "kind",
    "lat",
    "lng",
    "lockout_reason",
    "low",
    "max_set",
    "min_set",
    "mn",
    "name",
    "offline_after_min",
    "password_hash",
    "phone",
    "role",
    "setpoint_unit",
    "stale_after_min",
    "support_email",
    "support_phone",
    "time_zone",
    "type",
    "unit",
]


class AuditEntry(Base):
    """One change by one user. Entries are never updated or deleted."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "site_id", "sequence_number"),)

    id: Mapped[UuidPrimaryKey]
    # Orders the entries of one request, which share their time.
    sequence_number: Mapped[int] = mapped_column(Identity(), unique=True)
    at: Mapped[datetime]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[AuditAction]
    subject_type: Mapped[AuditSubjectType]
    # The device, point or user concerned. NULL when the subject is a site or the settings.
    subject_id: Mapped[UUID | None]
    site_id: Mapped[UUID | None] = mapped_column(ForeignKey("sites.id"))
    # A list of serialized AuditChange.
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
