from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base

RejectionReason = Literal[
    "invalid_report",
    "unknown_field",
    "missing_time",
    "invalid_time",
    "time_in_future",
    "time_too_old",
    "unknown_point",
    "unknown_device",
    "invalid_value",
    "value_too_large",
    "invalid_state",
    # HJ 212 frames
    "wrong_password",
    "invalid_frame",
    "invalid_frame_length",
    "invalid_crc",
    "encrypted_frame",
    # HJ 212 data flags
    "flag_stopped",
    "flag_maintenance",
    "flag_manual",
    "flag_fault",
    "flag_calibration",
    "flag_communication",
    "flag_unknown",
]


class GatewayRejection(Base):
    """How often, and when last, a site's gateway sent one kind of unusable item."""

    __tablename__ = "gateway_rejections"

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), primary_key=True)
    # Empty when the rejection concerns a whole report.
    code: Mapped[str] = mapped_column(primary_key=True)
    reason: Mapped[RejectionReason] = mapped_column(primary_key=True)
    occurrence_count: Mapped[int] = mapped_column(BigInteger)
    last_at: Mapped[datetime]
