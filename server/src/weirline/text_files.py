import math
import re

from charset_normalizer import from_bytes

# What Chinese editions of Notepad, Excel and WPS write, in order of precedence. Windows-1252 is
# left out: nearly any bytes are valid in it, and it outscores GB18030 when a file has few Chinese words.
ENCODINGS = ["utf_8", "utf_16", "gb18030"]
BINARY_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x19\x1c-\x1f]")


def decode_text(content: bytes) -> str | None:
    """Return the text without its byte order mark, or None if `content` is not text."""
    # Tables and logs score as noise, so no score disqualifies an encoding.
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding), default=None)
    if match is None or BINARY_CHARACTER.search(text := str(match)):
        return None
    return text
