"""Keyset pagination. A cursor is the sort key of the last row, as URL-safe base64 JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Row, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.errors import ApiError, ErrorType
from weirline.schemas import ApiModel, Timestamp, WithoutNul

ItemT = TypeVar("ItemT")

INVALID_CURSOR = ErrorType(
    422, "invalid_cursor", "cursor", en="Refresh the list and try again.", zh="请刷新列表后重试。"
)
# Restricts cursor values to those that PostgreSQL accepts.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    str: Annotated[str, WithoutNul],
    int: Annotated[int, Field(ge=0, lt=2**31)],
    datetime: Timestamp,
}


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    limit: int
    cursor: str | None


async def get_page_request(
    limit: Annotated[int, Query(ge=1, le=500)] = 50,
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
) -> PageRequest:
    return PageRequest(limit, cursor)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


@cache
def get_cursor_adapter(python_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    value_types = tuple(CURSOR_VALUE_TYPES.get(python_type, python_type) for python_type in python_types)
    return TypeAdapter(tuple[value_types])  # type: ignore[valid-type]


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageRequest,
    sort_key: Sequence[SQLColumnExpression[Any]],
    *,
    descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor. `sort_key` must be unique and never NULL."""
    key_columns: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
    ]
    if page.cursor:
        python_types: list[type] = [column.type.python_type for column in key_columns]
        adapter = get_cursor_adapter(tuple(python_types))
        try:
            values = adapter.validate_json(urlsafe_b64decode(page.cursor))
        except ValueError as error:
            raise ApiError(INVALID_CURSOR) from error
        row_key = tuple_(*sort_key)
        cursor_key = tuple_(*(literal(v, column.type) for v, column in zip(values, key_columns, strict=True)))
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)
    ordering = [column.desc() if descending else column for column in key_columns]
    statement = statement.add_columns(*key_columns).order_by(*ordering).limit(page.limit + 1)
    rows = (await session.execute(statement)).all()
    if len(rows) <= page.limit:
        return rows, None
    last_key = list(rows[page.limit - 1])[-len(key_columns) :]
    return rows[: page.limit], urlsafe_b64encode(to_json(last_key)).decode()
