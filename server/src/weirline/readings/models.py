from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base


class Reading(Base):
    """series_id has no foreign key: points are never deleted, and the check slows ingestion."""

    __tablename__ = "readings"

    series_id: Mapped[int] = mapped_column(primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True)
    value: Mapped[float]


class HourlyRollup(Base):
    """The aggregate of one point's readings in one UTC hour, written with those readings."""

    __tablename__ = "hourly_rollups"
    __table_args__ = ({"postgresql_with": {"fillfactor": 70}},)

    series_id: Mapped[int] = mapped_column(primary_key=True)
    hour: Mapped[datetime] = mapped_column(primary_key=True)
    min_value: Mapped[float]
    max_value: Mapped[float]
    value_sum: Mapped[float]
    reading_count: Mapped[int]
