from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base, UuidPrimaryKey

AlarmLevel = Literal["info", "warning", "critical"]
AlarmKind = Literal["high", "low", "offline", "device_fault"]
AlarmStatus = Literal["active", "acknowledged", "closed"]
SystemCloseNote = Literal["auto", "superseded", "archived"]


def define_open_alarm_index(name: str, column_name: str, condition: str) -> Index:
    """Allow one open alarm per `column_name` among the alarms that match `condition`."""
    return Index(name, column_name, unique=True, postgresql_where=text(f"closed_at IS NULL AND {condition}"))


class Alarm(Base):
    __tablename__ = "alarms"
    __table_args__ = (
        define_open_alarm_index("uq_alarms_open_threshold", "point_id", "kind IN ('high', 'low')"),
        define_open_alarm_index("uq_alarms_open_fault", "device_id", "kind = 'device_fault'"),
        define_open_alarm_index("uq_alarms_open_offline", "site_id", "kind = 'offline' AND point_id IS NULL"),
        define_open_alarm_index("uq_alarms_open_stale", "point_id", "kind = 'offline'"),
        Index("ix_alarms_open", "site_id", postgresql_where=text("closed_at IS NULL")),
        Index("ix_alarms_history", "closed_at", "id", postgresql_where=text("closed_at IS NOT NULL")),
        Index(
            "ix_alarms_site_history", "site_id", "closed_at", postgresql_where=text("closed_at IS NOT NULL")
        ),
        Index(None, "start_at"),
        Index("ix_alarms_stale_history", "point_id", "start_at", postgresql_where=text("kind = 'offline'")),
        CheckConstraint("(status = 'closed') = (closed_at IS NOT NULL)", name="closed_has_time"),
    )

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    point_id: Mapped[UUID | None] = mapped_column(ForeignKey("points.id"))
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id"))
    kind: Mapped[AlarmKind]
    level: Mapped[AlarmLevel]
    status: Mapped[AlarmStatus]
    # For a threshold alarm: the worst reading, the first reading, and the limit that was passed.
    value: Mapped[float | None]
    start_value: Mapped[float | None]
    threshold: Mapped[float | None]
    start_at: Mapped[datetime]
    # When a warning became critical.
    upgraded_at: Mapped[datetime | None]
    # upgraded_at is on the gateway's clock, so comparing it with ack_at cannot establish this order.
    is_upgraded_after_ack: Mapped[bool] = mapped_column(server_default=false())
    ack_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    ack_at: Mapped[datetime | None]
    closed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    closed_at: Mapped[datetime | None]
    close_note: Mapped[str | None]
