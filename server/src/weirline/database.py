from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID, uuid4

import asyncpg
from sqlalchemy import DateTime, Double, MetaData, Text, exc
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from weirline.errors import ApiError, ErrorType

CONNECT_TIMEOUT_S = 5
POOL_TIMEOUT_S = 10

DATABASE_ERRORS = (OSError, exc.DBAPIError, exc.TimeoutError, asyncpg.PostgresError, asyncpg.InterfaceError)
OUTAGE_SQLSTATE_PREFIXES = (
    "08",  # Connection exception
    "25006",  # Read-only transaction, as on a standby
    "40",  # Transaction rollback
    "53",  # Insufficient resources
    "57",  # Operator intervention
    "58",  # System error
)

SessionFactory = async_sessionmaker[AsyncSession]
UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-1)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text(),
        Literal: Text(),
        float: Double(),
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(),
    }


async def connect_database(database_url: str, **server_settings: str) -> "asyncpg.Connection[asyncpg.Record]":
    """Open one connection. asyncpg parses `database_url`, so libpq options such as sslmode apply."""
    try:
        return await asyncpg.connect(
            database_url, timeout=CONNECT_TIMEOUT_S, server_settings={"jit": "off", **server_settings}
        )
    except (ValueError, OverflowError) as error:
        # The original message can quote part of the password.
        raise asyncpg.InterfaceError("the URL is malformed; percent-encode special characters") from error


def create_engine(
    database_url: str, *, pool_size: int = 8, pre_ping: bool = True, **server_settings: str
) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: connect_database(database_url, **server_settings),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_S,
        pool_pre_ping=pre_ping,
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def is_database_unavailable(error: Exception) -> bool:
    """Return whether `error` is an outage or overload, as opposed to a defect in one statement."""
    if isinstance(error, exc.DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        failed_to_connect = error.statement is None
        return (
            failed_to_connect or error.connection_invalidated or sqlstate.startswith(OUTAGE_SQLSTATE_PREFIXES)
        )
    # SQLAlchemy does not wrap socket errors or pool timeouts in DBAPIError.
    return isinstance(error, DATABASE_ERRORS)


@contextmanager
def translate_constraint_errors(error_by_constraint: Mapping[str, ErrorType]) -> Iterator[None]:
    """Raise the mapped ApiError when a statement in the block violates a named constraint."""
    try:
        yield
    except exc.IntegrityError as error:
        constraint_name = getattr(error.driver_exception, "constraint_name", "")
        if constraint_name not in error_by_constraint:
            raise
        raise ApiError(error_by_constraint[constraint_name]) from error
