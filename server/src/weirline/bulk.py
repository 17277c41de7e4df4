"""Support for set-based statements that take one array parameter per column."""

from collections.abc import Collection, Sequence
from functools import cache
from operator import attrgetter
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, TextClause, any_, literal
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute


def transpose_records(records: Collection[object], *attribute_names: str) -> dict[str, list[Any]]:
    """Return the values of each attribute across `records`, by attribute name."""
    return {name: list(map(attrgetter(name), records)) for name in attribute_names}


async def execute_for_records(
    session: AsyncSession, statement: TextClause, records: Collection[object]
) -> None:
    """Run `statement` once, binding each of its parameters to that attribute of all `records`."""
    if records:
        await session.execute(statement, transpose_records(records, *get_parameter_names(statement)))


@cache
def get_parameter_names(statement: TextClause) -> list[str]:
    return list(statement.compile().params)


def is_id_in(column: InstrumentedAttribute[UUID], ids: Sequence[UUID]) -> ColumnElement[bool]:
    """Bind `ids` as one array. IN takes a parameter per ID, and a statement can have only 32,767."""
    return column == any_(literal(ids, ARRAY(column.type)))
