"""Finds the header row of an import file, and maps its cells to columns."""

import re
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from weirline.errors import ApiError
from weirline.site_imports import messages, sheets
from weirline.site_imports.columns import COLUMN_BY_HEADER, SITE_NAME, Column, normalize_label

MAX_HEADER_LENGTH = 100
# Excel's optional first line, which names the delimiter and is not a row.
DELIMITER_LINE = re.compile(r"\Asep=.\r?\n")


@dataclass(frozen=True)
class Table:
    headers: list[str]
    column_by_index: dict[int, Column]
    rows: sheets.Sheet

    def list_ignored_headers(self) -> list[str]:
        """Return the unknown headers that have values below them."""
        return [
            header[:MAX_HEADER_LENGTH]
            for index, header in enumerate(self.headers)
            if index not in self.column_by_index
            and header
            and any(index < len(cells) and cells[index].strip() for cells in self.rows.values())
        ]


def match_columns(cells: list[str]) -> dict[int, Column]:
    labels = (normalize_label(cell[:MAX_HEADER_LENGTH]) for cell in cells)
    return {index: COLUMN_BY_HEADER[label] for index, label in enumerate(labels) if label in COLUMN_BY_HEADER}


def find_table(sheet: sheets.Sheet) -> Table | None:
    for header_number, cells in islice(sheet.items(), sheets.MAX_HEADER_ROW_COUNT):
        column_by_index = match_columns(cells)
        if SITE_NAME in column_by_index.values() and len(column_by_index) > 1:
            # Pasting several lists together repeats the header.
            rows = {number: row for number, row in sheet.items() if number > header_number and row != cells}
            return Table([cell.strip() for cell in cells], column_by_index, rows)
    return None


def read_csv_table(content: bytes) -> Table | None:
    """The delimiter is the one that yields a header row."""
    text = DELIMITER_LINE.sub("", sheets.decode_csv(content))
    for delimiter in sheets.DELIMITERS:
        first_rows: sheets.Sheet = {}
        with suppress(ApiError):
            rows = (row for row in sheets.read_csv_rows(text, delimiter, strict=False) if any(row[1]))
            first_rows.update(islice(rows, sheets.MAX_HEADER_ROW_COUNT))
        if find_table(first_rows):
            return find_table(sheets.collect_rows(sheets.read_csv_rows(text, delimiter, strict=True)))
    return None


def read_workbook_table(content: bytes) -> Table | None:
    tables = [table for sheet in sheets.read_workbook(content) if (table := find_table(sheet))]
    if sum(bool(table.rows) for table in tables) > 1:
        raise ApiError(messages.SEVERAL_SHEETS)
    return max(tables, key=lambda table: len(table.rows), default=None)


def read_table(content: bytes) -> Table:
    """Return the file's table, or raise a 413 or 422."""
    table = read_workbook_table(content) if content.startswith(b"PK\x03\x04") else read_csv_table(content)
    if table is None:
        raise ApiError(messages.HEADER_NOT_FOUND)
    columns = list(table.column_by_index.values())
    for index, column in table.column_by_index.items():
        if columns.count(column) > 1:
            raise ApiError(messages.DUPLICATE_COLUMN, header=table.headers[index])
    if not table.rows:
        raise ApiError(messages.NO_ROWS)
    if len(table.rows) > sheets.MAX_ROW_COUNT:
        raise ApiError(messages.TOO_MANY_ROWS, max_row_count=sheets.MAX_ROW_COUNT)
    return table
