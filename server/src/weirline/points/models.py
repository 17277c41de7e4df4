from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base, UuidPrimaryKey


class Point(Base):
    __tablename__ = "points"
    __table_args__ = (
        Index("uq_points_code", "site_id", "code", unique=True, postgresql_where=text("archived_at IS NULL")),
        CheckConstraint("low < high", name="ordered_thresholds"),
        {"postgresql_with": {"fillfactor": 70}},
    )

    id: Mapped[UuidPrimaryKey]
    # Readings reference this integer: with the UUID, each would take 132 bytes instead of 84.
    series_id: Mapped[int] = mapped_column(Identity(), unique=True)
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id"))
    code: Mapped[str]
    name: Mapped[str]
    unit: Mapped[str]
    low: Mapped[float | None]
    high: Mapped[float | None]
    stale_after_min: Mapped[int | None]
    last_value: Mapped[float | None]
    last_at: Mapped[datetime | None]
    # Consecutive in-range readings since the open threshold alarm's last breach.
    in_range_count: Mapped[int] = mapped_column(default=0)
    archived_at: Mapped[datetime | None]
