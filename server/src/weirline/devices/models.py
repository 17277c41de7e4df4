from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base, UuidPrimaryKey

DeviceKind = Literal["pump", "blower", "valve", "dosing", "meter"]
DeviceState = Literal["running", "stopped", "fault", "unknown"]


class Device(Base):
    __tablename__ = "devices"
    __table_args__ = (
        Index(
            "uq_devices_code", "site_id", "code", unique=True, postgresql_where=text("archived_at IS NULL")
        ),
        CheckConstraint("min_set <= max_set", name="ordered_limits"),
        CheckConstraint("(min_set IS NULL) = (max_set IS NULL)", name="paired_limits"),
        CheckConstraint(
            "num_nulls(lockout_user_id, lockout_at, lockout_reason) IN (0, 3)", name="whole_lockout"
        ),
        {"postgresql_with": {"fillfactor": 70}},
    )

    id: Mapped[UuidPrimaryKey]
    creation_index: Mapped[int] = mapped_column(Identity())
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    code: Mapped[str]
    name: Mapped[str]
    kind: Mapped[DeviceKind]
    controllable: Mapped[bool]
    min_set: Mapped[float | None]
    max_set: Mapped[float | None]
    setpoint_unit: Mapped[str | None]
    state: Mapped[DeviceState] = mapped_column(default="unknown")
    state_since: Mapped[datetime | None]
    state_reported_at: Mapped[datetime | None]
    # The start_at of the device's newest DeviceStateInterval.
    interval_start_at: Mapped[datetime | None]
    lockout_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    lockout_at: Mapped[datetime | None]
    lockout_reason: Mapped[str | None]
    archived_at: Mapped[datetime | None]


class DeviceStateInterval(Base):
    """Consecutive reports of one state, each within offlineAfterMin of the previous one.

    The state lasts until the next interval's start_at, and at most offlineAfterMin past
    last_reported_at. Neighbouring intervals can have the same state, as after an outage.
    """

    __tablename__ = "device_state_intervals"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), primary_key=True)
    start_at: Mapped[datetime] = mapped_column(primary_key=True)
    last_reported_at: Mapped[datetime]
    state: Mapped[DeviceState]
