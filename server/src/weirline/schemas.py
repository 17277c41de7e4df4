"""The base model and field types that all request and response schemas share."""

import unicodedata
from datetime import UTC, date, datetime
from typing import Annotated, Any

from fastapi.exceptions import RequestValidationError
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticKnownError

from weirline.errors import InvalidValueError
from weirline.localization import LocalizedText

MAX_MAGNITUDE = 1e15
MAX_NOTE_LENGTH = 2000

CONTAINS_NUL = LocalizedText(en="Remove the invisible control character.", zh="请删除不可见的控制字符。")
CONTAINS_LINE_BREAK = LocalizedText(en="Use a single line.", zh="请勿换行。")
YEAR_OUT_OF_RANGE = LocalizedText(en="Use a date from 2000 to 2199.", zh="日期须在 2000 年至 2199 年之间。")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        extra="forbid",
    )


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise InvalidValueError(CONTAINS_NUL)
    return text


def reject_line_breaks(text: str) -> str:
    if "".join(text.splitlines()) != text:
        raise InvalidValueError(CONTAINS_LINE_BREAK)
    return text


def normalize_code(code: str) -> str:
    """Fold full-width characters to ASCII and remove surrounding whitespace."""
    return unicodedata.normalize("NFKC", code).strip()


def normalize_if_string(value: object) -> object:
    return normalize_code(value) if isinstance(value, str) else value


def reject_boolean(value: object) -> object:
    """Pydantic would otherwise read `true` as 1 and `false` as 0."""
    if isinstance(value, bool):
        raise PydanticKnownError("float_type")
    return value


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def check_year(day: date) -> date:
    if not 2000 <= day.year < 2200:
        raise InvalidValueError(YEAR_OUT_OF_RANGE)
    return day


def convert_to_utc(time: datetime) -> datetime:
    check_year(time)
    return time.astimezone(UTC)


BlankAsNone = BeforeValidator(convert_blank_to_none)
NotBoolean = BeforeValidator(reject_boolean)
WithoutNul = AfterValidator(reject_nul)
SingleLine = AfterValidator(reject_line_breaks)

Name = Annotated[str, Field(min_length=1, max_length=100), WithoutNul, SingleLine]
Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH), WithoutNul]
RequiredNote = Annotated[str, Field(min_length=1, max_length=MAX_NOTE_LENGTH), WithoutNul]
Unit = Annotated[str, Field(max_length=20), WithoutNul, SingleLine]
# Normalization can change the length, so it runs before the length check.
Code = Annotated[
    str, Field(min_length=1, max_length=64), BeforeValidator(normalize_if_string), WithoutNul, SingleLine
]
Number = Annotated[float, Field(ge=-MAX_MAGNITUDE, le=MAX_MAGNITUDE, allow_inf_nan=False), NotBoolean]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False), NotBoolean]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False), NotBoolean]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]


def get_field_values(record: object, schema: type[ApiModel]) -> dict[str, Any]:
    """Return the attributes of `record` that `schema` has fields for."""
    return {name: getattr(record, name) for name in schema.model_fields}


def apply_patch(record: object, patch: ApiModel, full_schema: type[ApiModel]) -> dict[str, Any]:
    """Assign the fields that `patch` sets to `record`, and return those that changed.

    The merged record must satisfy `full_schema`, so required fields and cross-field rules are
    declared once for create and update.
    """
    current_values = get_field_values(record, full_schema)
    merged_values = current_values | {name: getattr(patch, name) for name in patch.model_fields_set}
    try:
        merged = full_schema.model_validate({to_camel(name): value for name, value in merged_values.items()})
    except ValidationError as error:
        raise RequestValidationError(
            [{**entry, "loc": ("body", *entry["loc"])} for entry in error.errors()]
        ) from error
    changes = {name: value for name, value in merged if value != current_values[name]}
    for name, value in changes.items():
        setattr(record, name, value)
    return changes
