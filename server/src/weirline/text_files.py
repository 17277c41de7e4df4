"""Decodes the encodings that Chinese editions of Notepad, Excel and WPS write."""

import codecs
import re

from weirline.errors import ApiError, ErrorType

SAMPLE_LENGTH = 10_000
BINARY_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x19\x1c-\x1f]")
NON_ASCII_RUN = re.compile(r"[^\x00-\x7f]+")
# In Windows-1252 text, a run is one symbol or two accented letters, next to an ASCII letter.
WESTERN_RUN = re.compile(
    r"(?<=[A-Za-z])(?:[À-ÿ]{2}|[^\x00-\x7f])(?![^\x00-\x7f])"
    r"|(?<![^\x00-\x7f])(?:[À-ÿ]{2}|[^\x00-\x7f])(?=[A-Za-z])"
)
# Phonetic letters, combining marks and historic letters.
RARE_LETTER = re.compile(r"[\u0180-\u036f\u0460-\u05cf]")
# The byte sequences of each encoding's symbols and frequently used characters.
COMMON_CHARACTER_BY_ENCODING = {
    "gb18030": re.compile(rb"[\xa1-\xa3\xa6\xa9\xb0-\xf7][\xa1-\xfe]"),
    "cp950": re.compile(rb"[\xa1-\xc6]."),
}

UNSUPPORTED_ENCODING = ErrorType(
    422,
    "unsupported_encoding",
    "file",
    en="The text encoding of this file is not supported. Save it as UTF-8 and try again.",
    zh="不支持该文件的文字编码，请另存为 UTF-8 后重试。",
)


def decode_if_valid(content: bytes, encoding: str) -> str | None:
    try:
        return content.decode(encoding)
    except UnicodeDecodeError:
        return None


def count_common_characters(sample: bytes, encoding: str) -> int:
    pattern = COMMON_CHARACTER_BY_ENCODING[encoding]
    text = decode_if_valid(sample, encoding) or ""
    return sum(bool(pattern.fullmatch(character.encode(encoding))) for character in text)


def is_likely_big5(sample: bytes) -> bool:
    return count_common_characters(sample, "cp950") > count_common_characters(sample, "gb18030")


def is_likely_windows_1252(sample: bytes) -> bool:
    text = decode_if_valid(sample, "cp1252") or ""
    return len(WESTERN_RUN.findall(text)) > len(NON_ASCII_RUN.findall(text)) / 2


def extract_sample(text: str) -> str:
    """Return up to SAMPLE_LENGTH characters, from the one before the first non-ASCII character."""
    first_run = NON_ASCII_RUN.search(text)
    start = max(0, first_run.start() - 1) if first_run else 0
    return text[start : start + SAMPLE_LENGTH]


def decode_utf8(content: bytes) -> str | None:
    """Return None also for a few GB18030 characters whose bytes are valid UTF-8 for rare letters."""
    text = decode_if_valid(content, "utf-8")
    sample = extract_sample(text or "")
    non_ascii_text = "".join(NON_ASCII_RUN.findall(sample))
    is_all_gb18030 = 2 * count_common_characters(sample.encode(), "gb18030") == len(non_ascii_text.encode())
    return None if is_all_gb18030 and RARE_LETTER.search(sample) else text


def decode_gb18030(content: bytes) -> str | None:
    """Return None also for Big5 and Windows-1252, whose bytes are often valid GB18030 with other text."""
    text = decode_if_valid(content, "gb18030")
    sample = extract_sample(text or "").encode("gb18030")
    return None if is_likely_big5(sample) or is_likely_windows_1252(sample) else text


def decode_text(content: bytes) -> str | None:
    """Return the text without its byte order mark, or None if `content` is binary.

    Raise a 422 for text that is not UTF-8, UTF-16 with a byte order mark, or GB18030.
    """
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        text = decode_if_valid(content, "utf-16")
    elif (text := decode_utf8(content)) is None:
        text = decode_gb18030(content)
    if BINARY_CHARACTER.search(content.decode("latin-1") if text is None else text):
        return None
    if text is None:
        raise ApiError(UNSUPPORTED_ENCODING)
    return text.removeprefix("\ufeff")
