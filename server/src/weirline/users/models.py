from typing import Literal

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base, UuidPrimaryKey
from weirline.localization import Language

Role = Literal["operator", "admin"]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index("uq_users_active_email", "email", unique=True, postgresql_where=text("active")),
        Index("uq_users_active_phone", "phone", unique=True, postgresql_where=text("active")),
        CheckConstraint("email IS NOT NULL OR phone IS NOT NULL", name="has_identifier"),
        CheckConstraint("email IS NOT NULL OR role <> 'admin'", name="admin_has_email"),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    role: Mapped[Role]
    language: Mapped[Language]
    notifications_enabled: Mapped[bool] = mapped_column(default=True)
    push_token: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
