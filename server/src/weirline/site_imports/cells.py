"""Converts the text of one cell to the value of its column."""

import re
import unicodedata
from functools import cache

from weirline.localization import Language, LocalizedText
from weirline.schemas import normalize_code
from weirline.site_imports import messages
from weirline.site_imports.columns import Column, normalize_label
from weirline.site_imports.sheets import UNUSABLE_VALUE

MAX_QUOTED_LENGTH = 40
PLACEHOLDERS = {"-", "--", "–", "—", "——", "/", "无", "n/a", "na", "null", "none"}
INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\u2060\ufeff]")
# How exporters keep a spreadsheet from dropping leading zeros: ="001" or '001.
TEXT_MARKER = re.compile(r"""="(.*)"|'(\d+)""")
PLAIN_NUMBER = re.compile(r"[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?", re.IGNORECASE)
AMBIGUOUS_NUMBER = re.compile(r"[+-]?[1-9]\d{0,2},\d{3}")
GROUPED_NUMBER = re.compile(r"[+-]?[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?")


class CellError(ValueError):
    """The message is user-facing."""

    def __init__(
        self, message: LocalizedText, language: Language, text: str = "", **parameters: object
    ) -> None:
        super().__init__(message.render(language, text=text[:MAX_QUOTED_LENGTH], **parameters))


def clean_text(text: str) -> str:
    text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).replace("\xa0", " ").strip()
    match = TEXT_MARKER.fullmatch(text)
    return (match[1] or match[2] or "") if match else text


def parse_number(text: str, language: Language) -> float:
    # NFKC would turn the exponent of 10³ into a digit.
    number_text = text if re.search("[¹²³⁰-⁹]", text) else normalize_code(text)
    number_text = re.sub("^[−–]", "-", number_text).replace("。", ".")
    if AMBIGUOUS_NUMBER.fullmatch(number_text):
        raise CellError(messages.AMBIGUOUS_NUMBER, language, text)
    if GROUPED_NUMBER.fullmatch(number_text):
        number_text = re.sub("[, ]", "", number_text)
    number_text = number_text.replace(",", ".")
    if not PLAIN_NUMBER.fullmatch(number_text):
        raise CellError(messages.NOT_A_NUMBER, language, text)
    return float(number_text)


@cache
def get_value_by_label(column: Column) -> dict[str, object]:
    return {normalize_label(label): value for value, labels in column.choices.items() for label in labels}


def get_choice_label(column: Column, value: object, language: Language) -> str:
    return column.choices[value][1 if language == "zh" else 0]


def list_choice_labels(column: Column, language: Language) -> list[str]:
    return [get_choice_label(column, value, language) for value in column.choices]


def parse_choice(column: Column, text: str, language: Language) -> object:
    value = get_value_by_label(column).get(normalize_label(text))
    if value is None:
        choices = ("、" if language == "zh" else ", ").join(list_choice_labels(column, language))
        raise CellError(messages.UNKNOWN_CHOICE, language, text, choices=choices)
    return value


def parse_cell(column: Column, raw_text: str, language: Language) -> object:
    """Return None for a blank cell. Raise CellError for text that the column cannot hold."""
    if raw_text == UNUSABLE_VALUE:
        raise CellError(messages.UNUSABLE_CELL, language)
    text = clean_text(raw_text)
    if not text or text.casefold() in PLACEHOLDERS:
        return None
    if column.is_number:
        return parse_number(text, language)
    if column.choices:
        return parse_choice(column, text, language)
    return normalize_code(text) if column.field_name == "code" else text
