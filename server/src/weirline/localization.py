import re
from dataclasses import dataclass
from typing import Literal

Language = Literal["zh", "en"]

SUPPORTED_LANGUAGE_TAG = re.compile(r"(?:^|,)\s*(zh|en)\b", re.IGNORECASE)


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    """A user-facing `str.format` template in both languages."""

    en: str
    zh: str

    def render(self, language: Language, **parameters: object) -> str:
        return (self.zh if language == "zh" else self.en).format(**parameters)


def parse_accept_language(header: str | None, default: Language = "en") -> Language:
    """Return the first supported language that `header` lists, or `default`."""
    match = SUPPORTED_LANGUAGE_TAG.search(header or "")
    if match is None:
        return default
    return "zh" if match[1].lower() == "zh" else "en"


def format_number(value: float) -> str:
    """Format `value` with its stored precision and no trailing zeros."""
    return f"{value:.15g}"
