from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base


class Settings(Base):
    """The single row of platform settings, inserted by the first migration."""

    __tablename__ = "settings"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, server_default="1")
    support_phone: Mapped[str] = mapped_column(server_default="")
    support_email: Mapped[str] = mapped_column(server_default="")
    offline_after_min: Mapped[int] = mapped_column(server_default="15")
    command_timeout_s: Mapped[int] = mapped_column(server_default="60")
    escalate_after_min: Mapped[int] = mapped_column(server_default="15")
    time_zone: Mapped[str] = mapped_column(server_default="Asia/Shanghai")

    @property
    def offline_after(self) -> timedelta:
        return timedelta(minutes=self.offline_after_min)

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)
