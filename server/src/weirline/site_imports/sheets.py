"""Reads a CSV or XLSX file as rows of text, in bounded time and memory."""

import csv
import re
from collections.abc import Iterable, Iterator
from io import BytesIO, StringIO
from itertools import islice
from typing import Any
from zipfile import ZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import range_boundaries

from weirline.body_limit import MEGABYTE
from weirline.errors import ApiError
from weirline.localization import format_number
from weirline.site_imports import messages
from weirline.text_files import decode_text

MAX_ROW_COUNT = 20_000
# Title rows may precede the header.
MAX_HEADER_ROW_COUNT = 30
MAX_COLUMN_COUNT = 60
MAX_SHEET_COUNT = 50
MAX_UNCOMPRESSED_BYTES = 50 * MEGABYTE
MAX_STYLE_BYTES = 2 * MEGABYTE
# A full sheet of MAX_ROW_COUNT rows has about 2,300,000 tags.
MAX_XML_TAG_COUNT = 3_000_000
# Includes rows that are formatted but empty.
MAX_XML_ROW_COUNT = 100_000
LAST_EXCEL_ROW_NUMBER = 1_048_576
DELIMITERS = (",", ";", "\t", "|")

# Stands for a date or a formula error. Neither file format can contain this character.
UNUSABLE_VALUE = "\x00"

XML_ROW = re.compile(rb"[<:]row[\s/>]")
MERGED_RANGE = re.compile(rb'<mergeCell ref="([A-Z]{1,3}\d{1,7}:[A-Z]{1,3}\d{1,7})"')
UNCALCULATED_FORMULA = re.compile(rb'<c r="(\w+)"(?![^<>]*t="str")[^<>]*><f>[^<]*</f>(?:<v ?/>|<v></v>)?</c>')

# Maps the 1-based number of each non-empty row to its cells.
Sheet = dict[int, list[str]]


def collect_rows(numbered_rows: Iterable[tuple[int, list[str]]]) -> Sheet:
    rows = ((number, cells) for number, cells in numbered_rows if any(cell.strip() for cell in cells))
    # The extra row lets the caller detect that the limit is exceeded.
    return dict(islice(rows, MAX_ROW_COUNT + MAX_HEADER_ROW_COUNT + 1))


def read_csv_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[tuple[int, list[str]]]:
    row_number = 0
    reader = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict)
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield row_number, cells[:MAX_COLUMN_COUNT]
    except csv.Error as error:
        raise ApiError(messages.MALFORMED_CSV, row_number=row_number + 1) from error


def decode_csv(content: bytes) -> str:
    text = decode_text(content)
    if text is None:
        raise ApiError(messages.UNREADABLE_FILE)
    return text.rstrip("\x1a")


def format_cell(cell: Any) -> str:
    """Return the text that a spreadsheet shows for `cell`, without rounding."""
    value = cell.value
    if value is None:
        return ""
    if cell.data_type in ("d", "e"):
        return UNUSABLE_VALUE
    if isinstance(value, str | bool):
        return str(value)
    number_format = cell.number_format
    if number_format.endswith("%"):
        return f"{format_number(value * 100)}%"
    if set(number_format) == {"0"} and value == int(value):
        return f"{int(value):0{len(number_format)}d}"
    return str(value) if isinstance(value, int) else format_number(value)


def read_worksheet_rows(worksheet: Any) -> Iterator[tuple[int, list[str]]]:
    rows = worksheet.iter_rows(max_row=LAST_EXCEL_ROW_NUMBER, max_col=MAX_COLUMN_COUNT)
    previous_row = None
    for row_number, row in enumerate(rows, start=1):
        # openpyxl yields one shared tuple for all missing rows.
        if row is not previous_row:
            yield row_number, [format_cell(cell) for cell in row]
        previous_row = row


def fill_merged_cells(sheet: Sheet, sheet_xml: bytes) -> None:
    """Repeat the value of a merged range in each of its rows. openpyxl's read-only mode omits ranges."""
    for reference in MERGED_RANGE.findall(sheet_xml):
        column_number, first_row, _, last_row = (bound or 0 for bound in range_boundaries(reference.decode()))
        index = column_number - 1
        if first_row not in sheet or index >= MAX_COLUMN_COUNT or not sheet[first_row][index]:
            continue
        for row_number in range(first_row + 1, last_row + 1):
            if row_number not in sheet or sheet[row_number][index]:
                break
            sheet[row_number][index] = sheet[first_row][index]


def check_archive_size(content: bytes) -> None:
    """ZipFile never returns more than an entry's declared size, so the declared sizes are a true bound."""
    with ZipFile(BytesIO(content)) as archive:
        entries = archive.infolist()
        if sum(entry.file_size for entry in entries) > MAX_UNCOMPRESSED_BYTES or any(
            entry.file_size > MAX_STYLE_BYTES for entry in entries if entry.filename == "xl/styles.xml"
        ):
            raise ApiError(messages.WORKBOOK_TOO_LARGE)
        parts = b"".join(archive.open(entry).read(entry.file_size) for entry in entries)
    if parts.count(b"<") > MAX_XML_TAG_COUNT or len(XML_ROW.findall(parts)) > MAX_XML_ROW_COUNT:
        raise ApiError(messages.WORKBOOK_TOO_LARGE)


def read_visible_sheets(content: bytes) -> list[Sheet]:
    """openpyxl parses with defusedxml, which refuses entity definitions."""
    check_archive_size(content)
    reader: Any = ExcelReader(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    reader.read_manifest()
    reader.read_workbook()
    path_by_title = {sheet.name: relationship.target for sheet, relationship in reader.parser.find_sheets()}
    # Sheets that share one part would multiply the work without adding to the archive's size.
    if len(reader.parser.sheets) > min(MAX_SHEET_COUNT, len(set(path_by_title.values()))):
        raise ApiError(messages.WORKBOOK_TOO_LARGE)
    reader.read()
    sheets = []
    for worksheet in reader.wb.worksheets:
        if worksheet.sheet_state == "visible":
            sheet_xml = reader.archive.read(path_by_title[worksheet.title])
            if match := UNCALCULATED_FORMULA.search(sheet_xml):
                raise ApiError(messages.UNCALCULATED_FORMULA, cell=match[1].decode())
            sheets.append(collect_rows(read_worksheet_rows(worksheet)))
            fill_merged_cells(sheets[-1], sheet_xml)
    return sheets


def read_workbook(content: bytes) -> list[Sheet]:
    try:
        return read_visible_sheets(content)
    except ApiError:
        raise
    # For a damaged file, zipfile, the XML parser and openpyxl raise many unrelated types.
    except Exception as error:
        raise ApiError(messages.UNREADABLE_FILE) from error
