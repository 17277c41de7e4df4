import re

from charset_normalizer import from_bytes

# What Chinese and Western editions of Notepad, Excel and WPS write.
ENCODINGS = ["utf_8", "utf_16", "gb18030", "cp1252"]
BINARY_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x19\x1c-\x1f]")


def decode_text(content: bytes) -> str | None:
    """Return the text without its byte order mark, or None if `content` is not text."""
    match = from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None or BINARY_CHARACTER.search(text := str(match)):
        return None
    return text
