from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base, UuidPrimaryKey

SiteType = Literal["wastewater_station", "pump_room", "water_supply"]
SiteStatus = Literal["online", "offline", "alarm"]


class Site(Base):
    """A site's row lock serializes every change to its points, devices and alarms."""

    __tablename__ = "sites"
    # Free space in each page keeps the frequent updates heap-only.
    __table_args__ = ({"postgresql_with": {"fillfactor": 70}},)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    type: Mapped[SiteType]
    lat: Mapped[float]
    lng: Mapped[float]
    address_text: Mapped[str]
    inspection_interval_days: Mapped[int | None]
    # When the site was given an interval. Until its first inspection, the interval counts from here.
    inspections_tracked_since: Mapped[datetime | None]
    # When the latest "inspection due" Message was sent.
    inspection_notified_at: Mapped[datetime | None]
    gateway_key_hash: Mapped[bytes | None] = mapped_column(unique=True)
    last_report_at: Mapped[datetime | None]
    # The receipt time of the report that last brought the site online.
    online_since: Mapped[datetime | None]
    # True from an outage's offline alarm until the site is online again.
    has_outage_alarm: Mapped[bool] = mapped_column(default=False)
    # The newest timestamp in the gateway's last request minus the time of receipt.
    clock_offset_s: Mapped[float | None]
    archived_at: Mapped[datetime | None]


class Assignment(Base):
    __tablename__ = "assignments"

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
