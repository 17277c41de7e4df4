from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base, UuidPrimaryKey

MAX_TRACK_DURATION = timedelta(hours=12)

TrackStatus = Literal["recording", "finished"]
# The server sets every reason except "stopped", so the phone's stop can still replace those.
EndReason = Literal["stopped", "time_limit", "superseded", "deactivated"]


class Track(Base):
    __tablename__ = "tracks"
    __table_args__ = (
        CheckConstraint("(status = 'recording') = (end_at IS NULL)", name="end_matches_status"),
        CheckConstraint("end_at >= start_at", name="end_after_start"),
        Index(None, "user_id", "start_at", "id"),
        Index(None, "start_at", "id"),
        Index("uq_tracks_recording", "user_id", unique=True, postgresql_where=text("status = 'recording'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[TrackStatus] = mapped_column(default="recording")
    start_at: Mapped[datetime]
    end_at: Mapped[datetime | None]
    end_reason: Mapped[EndReason | None]
    distance_m: Mapped[float] = mapped_column(default=0)
    point_count: Mapped[int] = mapped_column(default=0)

    @property
    def latest_end_at(self) -> datetime:
        return self.start_at + MAX_TRACK_DURATION


class TrackPoint(Base):
    """Coordinates are WGS-84."""

    __tablename__ = "track_points"

    track_id: Mapped[UUID] = mapped_column(ForeignKey("tracks.id"), primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
