from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base, UuidPrimaryKey

MessageKind = Literal["alarm", "assignment", "announcement"]
LinkType = Literal["alarm", "site", "document"]
TemplateKey = Literal["alarm_opened", "alarm_upgraded", "site_assigned", "inspection_due", "announcement"]


class Message(Base):
    """Stored as a template key and parameters, and rendered in the reader's language."""

    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_messages_unread", "user_id", "site_id", postgresql_where=text("NOT read")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # A message with a site is visible only while that site is.
    site_id: Mapped[UUID | None] = mapped_column(ForeignKey("sites.id"))
    kind: Mapped[MessageKind]
    template_key: Mapped[TemplateKey]
    parameters: Mapped[dict[str, Any]]
    link_type: Mapped[LinkType | None]
    link_id: Mapped[UUID | None]
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
