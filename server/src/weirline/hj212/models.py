from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base


class Hj212Binding(Base):
    """The credentials of the logger that reports for a site."""

    __tablename__ = "hj212_bindings"

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), primary_key=True)
    mn: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[bytes]
    # Receipt times of the latest authenticated frames.
    last_frame_at: Mapped[datetime | None]
    last_real_time_at: Mapped[datetime | None]
    last_aggregate_at: Mapped[datetime | None]
