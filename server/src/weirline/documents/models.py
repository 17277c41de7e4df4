from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base, UuidPrimaryKey

DocumentMime = Literal["application/pdf", "image/jpeg", "image/png", "image/webp", "text/plain"]


class Document(Base):
    """The file of a document never changes, so the app may keep its copy indefinitely."""

    __tablename__ = "documents"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    category: Mapped[str]
    # NULL makes the document visible to all users.
    site_id: Mapped[UUID | None] = mapped_column(ForeignKey("sites.id"), index=True)
    mime: Mapped[DocumentMime]
    size_bytes: Mapped[int]
    # Relative to UPLOAD_DIRECTORY.
    file_path: Mapped[str]
    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
