"""Creates, checks and revokes the sessions behind user tokens."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.auth.models import AuthSession
from weirline.errors import UNAUTHENTICATED, ApiError
from weirline.realtime.changes import publish_change
from weirline.users.models import User

JWT_ALGORITHM = "HS256"
IDLE_LIFETIME = timedelta(days=30)
# Limits the writes to last_used_at.
LAST_USED_RESOLUTION = timedelta(minutes=10)


def load_jwt_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), JWT_ALGORITHM)


async def create_token(session: AsyncSession, secret_key: SecretStr, user: User, now: datetime) -> str:
    auth_session = AuthSession(user_id=user.id, last_used_at=now)
    session.add(auth_session)
    await session.flush()
    return jwt.encode({"sid": str(auth_session.id)}, load_jwt_key(secret_key), JWT_ALGORITHM)


def is_session_valid(now: datetime) -> ColumnElement[bool]:
    """The condition on AuthSession joined with its User."""
    return (AuthSession.last_used_at > now - IDLE_LIFETIME) & User.active


async def authenticate_token(
    session: AsyncSession, secret_key: SecretStr, token: str, now: datetime
) -> tuple[AuthSession, User]:
    try:
        claims = jwt.decode(token, load_jwt_key(secret_key), [JWT_ALGORITHM], {"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise ApiError(UNAUTHENTICATED) from error
    result = await session.execute(
        select(AuthSession, User)
        .join(User)
        .where(AuthSession.id == UUID(claims["sid"]), is_session_valid(now))
    )
    row = result.one_or_none()
    if row is None:
        raise ApiError(UNAUTHENTICATED)
    auth_session, user = row
    return auth_session, user


async def record_session_use(session: AsyncSession, auth_session: AuthSession, now: datetime) -> None:
    """Update last_used_at, unless another transaction is updating or deleting the row."""
    if now - auth_session.last_used_at > LAST_USED_RESOLUTION:
        unlocked_id = select(AuthSession.id).filter_by(id=auth_session.id).with_for_update(skip_locked=True)
        await session.execute(
            update(AuthSession).where(AuthSession.id.in_(unlocked_id)).values(last_used_at=now)
        )


async def revoke_session(session: AsyncSession, auth_session: AuthSession) -> None:
    await session.execute(delete(AuthSession).filter_by(id=auth_session.id))
    publish_change(session, "access", [auth_session.user_id])


async def revoke_user_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))
    publish_change(session, "access", [user_id])
