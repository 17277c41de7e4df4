"""Streams CSV files that Excel opens correctly in any locale."""

import asyncio
import codecs
import csv
import io
import re
from collections.abc import AsyncIterator, Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from typing import Any
from zoneinfo import ZoneInfo

from fastapi.responses import StreamingResponse
from sqlalchemy import Row, Select, SQLColumnExpression

from weirline.database import SessionFactory
from weirline.localization import format_number
from weirline.pagination import PageRequest, fetch_page

BATCH_SIZE = 2000
# Chinese Excel also starts a formula at a full-width sign.
FORMULA_START = re.compile(r"\s*[=+\-@＝＋－＠]|[\t\r]")

Cell = str | float | datetime | None


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


@dataclass(frozen=True)
class CsvTable:
    header: Sequence[str]
    statement: Select[*tuple[Any, ...]]
    sort_key: Sequence[SQLColumnExpression[Any]]
    descending: bool
    build_cells: Callable[[Row[*tuple[Any, ...]]], Sequence[Cell]]


# Every row repeats the names and the unit.
@lru_cache(maxsize=1024)
def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_START.match(text) else text


def format_cell(cell: Cell, time_zone: ZoneInfo) -> str:
    if cell is None:
        return ""
    if isinstance(cell, str):
        return escape_formula(cell)
    if isinstance(cell, datetime):
        return cell.astimezone(time_zone).isoformat(" ", "seconds")[: len("YYYY-MM-DD hh:mm:ss")]
    return format_number(cell)


def encode_rows(rows: Iterable[Sequence[Cell]], time_zone: ZoneInfo) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows([format_cell(cell, time_zone) for cell in row] for row in rows)
    return buffer.getvalue().encode()


async def generate_csv(
    session_factory: SessionFactory, table: CsvTable, time_zone: ZoneInfo
) -> AsyncIterator[bytes]:
    # Without the byte order mark, Chinese Excel reads the file as GBK.
    yield codecs.BOM_UTF8 + encode_rows([table.header], time_zone)
    cursor = None
    while True:
        # Each batch has its own session, so a slow download holds no connection.
        async with session_factory() as session:
            rows, cursor = await fetch_page(
                session,
                table.statement,
                PageRequest(BATCH_SIZE, cursor),
                table.sort_key,
                descending=table.descending,
            )
        yield await asyncio.to_thread(encode_rows, map(table.build_cells, rows), time_zone)
        if cursor is None:
            return
