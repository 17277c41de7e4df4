"""Groups the rows of a table into the sites, devices and points that they describe."""

from dataclasses import dataclass, field
from typing import Any

from openpyxl.utils import get_column_letter

from weirline.error_handlers import REQUIRED
from weirline.localization import Language
from weirline.schemas import normalize_code
from weirline.site_imports import messages
from weirline.site_imports.cells import CellError, parse_cell
from weirline.site_imports.columns import COLUMN_BY_FIELD, SITE_NAME, Column, RecordType
from weirline.site_imports.schemas import RowError
from weirline.site_imports.table import Table

DEVICE_CODE = COLUMN_BY_FIELD["device", "code"]


@dataclass
class Draft:
    """The non-blank values that the file gives for one record, possibly over several rows."""

    record_type: RecordType
    row_number: int
    values: dict[str, Any] = field(default_factory=dict)
    row_number_by_field: dict[str, int] = field(default_factory=dict)
    # For a point, the code of the device in its row.
    device_code: str | None = None

    def get_row_number(self, field_name: str) -> int:
        return self.row_number_by_field.get(field_name, self.row_number)


@dataclass
class SiteDraft(Draft):
    devices: dict[str, Draft] = field(default_factory=dict)
    points: dict[str, Draft] = field(default_factory=dict)


class ErrorList:
    """Keeps the first error of each cell, and names columns as the file does."""

    def __init__(self, table: Table, language: Language) -> None:
        self.language = language
        self._headers = {column: table.headers[index] for index, column in table.column_by_index.items()}
        self._messages: dict[tuple[int, str], str] = {}

    def get_header(self, column: Column) -> str:
        return self._headers.get(column) or column.header.render(self.language)

    def add_error(self, row_number: int, column: Column | str, message: str) -> None:
        header = column if isinstance(column, str) else self.get_header(column)
        self._messages.setdefault((row_number, header), message)

    def list_errors(self) -> list[RowError]:
        entries = sorted(self._messages.items(), key=lambda entry: entry[0][0])
        return [RowError(row=row, column=header, message=message) for (row, header), message in entries]


def get_site_key(name: str) -> str:
    """Names that differ only in case, character width or spacing identify the same site."""
    return "".join(normalize_code(name).casefold().split())


def parse_row(table: Table, row_number: int, errors: ErrorList) -> dict[RecordType, dict[str, Any]]:
    values: dict[RecordType, dict[str, Any]] = {"site": {}, "device": {}, "point": {}}
    for index, text in enumerate(table.rows[row_number]):
        if not text.strip():
            continue
        if column := table.column_by_index.get(index):
            try:
                if (value := parse_cell(column, text, errors.language)) is not None:
                    values[column.record_type][column.field_name] = value
            except CellError as error:
                errors.add_error(row_number, column, str(error))
        elif not any(table.headers[index:]):
            message = messages.CELL_WITHOUT_HEADER.render(errors.language)
            errors.add_error(row_number, get_column_letter(index + 1), message)
    return values


def report_conflict(draft: Draft, column: Column, row_number: int, errors: ErrorList) -> None:
    other_row_number = draft.get_row_number(column.field_name)
    message = messages.CONFLICTING_VALUE.render(errors.language, other_row_number=other_row_number)
    errors.add_error(row_number, column, message)


def merge_values(draft: Draft, values: dict[str, Any], row_number: int, errors: ErrorList) -> None:
    for field_name, value in values.items():
        column = COLUMN_BY_FIELD[draft.record_type, field_name]
        draft.row_number_by_field.setdefault(field_name, row_number)
        if draft.values.setdefault(field_name, value) != value and column is not SITE_NAME:
            report_conflict(draft, column, row_number, errors)


def merge_child(
    drafts: dict[str, Draft],
    record_type: RecordType,
    values: dict[str, Any],
    row_number: int,
    errors: ErrorList,
) -> Draft | None:
    if "code" not in values:
        if values:
            errors.add_error(
                row_number, COLUMN_BY_FIELD[record_type, "code"], REQUIRED.render(errors.language)
            )
        return None
    draft = drafts.setdefault(values["code"], Draft(record_type, row_number))
    merge_values(draft, values, row_number, errors)
    return draft


def build_drafts(table: Table, errors: ErrorList) -> dict[str, SiteDraft]:
    """Return the drafts by site key. A row without any site cell continues the site above it."""
    sites: dict[str, SiteDraft] = {}
    site: SiteDraft | None = None
    for row_number in table.rows:
        values = parse_row(table, row_number, errors)
        if not any(values.values()):
            continue
        if "name" in values["site"]:
            site = sites.setdefault(get_site_key(values["site"]["name"]), SiteDraft("site", row_number))
        elif values["site"] or site is None:
            errors.add_error(row_number, SITE_NAME, REQUIRED.render(errors.language))
            continue
        merge_values(site, values["site"], row_number, errors)
        device = merge_child(site.devices, "device", values["device"], row_number, errors)
        point = merge_child(site.points, "point", values["point"], row_number, errors)
        if device and point:
            point.device_code = point.device_code or device.values["code"]
            if point.device_code != device.values["code"]:
                report_conflict(point, DEVICE_CODE, row_number, errors)
    return sites
