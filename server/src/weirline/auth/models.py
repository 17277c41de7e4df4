from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base, UuidPrimaryKey


class AuthSession(Base):
    """The row that a token names. Deleting it revokes the token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_used_at: Mapped[datetime]


class SignInCode(Base):
    """An identifier's latest code. Unknown identifiers get a row too, so their responses are the same."""

    __tablename__ = "sign_in_codes"

    identifier: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    code_hash: Mapped[bytes]
    issued_at: Mapped[datetime]
    remaining_attempt_count: Mapped[int]


class RateLimitCounter(Base):
    """A fixed-window counter that all processes share."""

    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    count: Mapped[int]
    window_end_at: Mapped[datetime]
