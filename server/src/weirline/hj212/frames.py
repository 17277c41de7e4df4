"""Encodes and decodes frames: `##`, a 4-digit length, the data segment, 4 hex digits of CRC, CR LF."""

import re
from dataclasses import dataclass

from weirline.hj212.crc import compute_crc, compute_swapped_modbus_crc
from weirline.ingestion.models import RejectionReason

# Latin-1 maps every byte to one character, so decoding never fails and echoed fields keep their bytes.
ENCODING = "latin-1"
EDITION_2017 = 1
EDITION_2025 = 2

CRC_DIGITS = re.compile(rb"[0-9A-Fa-f]{4}")
MN_PATTERN = re.compile(r"[0-9A-Z_.-]{1,32}")
PARAMETER_SEPARATOR = re.compile(r"[;,]")
PLAIN_TEXT_PARAMETERS = re.compile(r"&&|[\w-]+=|$", re.ASCII)


@dataclass(frozen=True, slots=True)
class Frame:
    # The logger's ID in upper case.
    mn: str
    # QN, ST, CN, PW, MN, Flag, PNUM and PNO, as far as the logger sent them.
    header: dict[str, str]
    # The fields of CP in order. A name can repeat.
    parameters: list[tuple[str, str]]

    @property
    def command(self) -> str:
        return self.header.get("CN", "")

    @property
    def requests_acknowledgment(self) -> bool:
        return bool(get_integer_field(self.header, "Flag") & 1)

    @property
    def packet_number(self) -> int:
        """The 1-based position in a split message, or 0."""
        return get_integer_field(self.header, "PNO")


@dataclass(frozen=True, slots=True)
class RejectedFrame:
    reason: RejectionReason
    # None if the frame has no readable MN.
    mn: str | None


def get_integer_field(header: dict[str, str], name: str) -> int:
    """Return 0 for a missing or malformed field."""
    value = header.get(name, "")
    return int(value) if value.isdecimal() and len(value) <= 4 else 0


def get_edition(header: dict[str, str]) -> int:
    return get_integer_field(header, "Flag") >> 2


def get_mn(header: dict[str, str]) -> str | None:
    mn = header.get("MN", "").upper()
    return mn if MN_PATTERN.fullmatch(mn) else None


def split_fields(text: str) -> list[tuple[str, str]]:
    fields = (field.partition("=") for field in PARAMETER_SEPARATOR.split(text))
    return [(name.strip(), value.strip()) for name, separator, value in fields if separator]


def split_segment(segment: bytes) -> tuple[dict[str, str], str]:
    """Return the header fields and the text after the opening `&&`."""
    header_text, _, parameter_text = segment.decode(ENCODING).partition("&&")
    return dict(split_fields(header_text)), parameter_text


def is_encrypted(header: dict[str, str], parameter_text: str) -> bool:
    """SM4 replaces the content of CP and leaves the header readable."""
    return get_edition(header) >= EDITION_2025 and not PLAIN_TEXT_PARAMETERS.match(parameter_text)


def reject_frame(segment: bytes, reason: RejectionReason) -> RejectedFrame:
    """Encryption takes precedence over `reason`, because it also invalidates the length or CRC."""
    header, parameter_text = split_segment(segment)
    return RejectedFrame(
        "encrypted_frame" if is_encrypted(header, parameter_text) else reason, get_mn(header)
    )


def is_crc_valid(segment: bytes, crc_digits: bytes) -> bool:
    if not CRC_DIGITS.fullmatch(crc_digits):
        return False
    crc = int(crc_digits, 16)
    return crc == compute_crc(segment) or crc == compute_swapped_modbus_crc(segment)


def decode_frame(segment: bytes, crc_digits: bytes) -> Frame | RejectedFrame:
    """`segment` has the frame's declared length, and `crc_digits` are the 4 bytes after it."""
    # The CRC does not detect every truncation, so the closing `&&` is checked too.
    if not segment.endswith(b"&&"):
        return reject_frame(segment, "invalid_frame_length")
    if not is_crc_valid(segment, crc_digits):
        return reject_frame(segment, "invalid_crc")
    header, parameter_text = split_segment(segment)
    mn = get_mn(header)
    if mn is None or "CN" not in header or is_encrypted(header, parameter_text):
        return reject_frame(segment, "invalid_frame")
    return Frame(mn, header, split_fields(parameter_text.removesuffix("&&")))


def encode_frame(header: dict[str, str], parameter_text: str = "") -> bytes:
    """Return the frame with the fields of `header` in order and `parameter_text` as the content of CP."""
    header_text = "".join(f"{name}={value};" for name, value in header.items())
    segment = f"{header_text}CP=&&{parameter_text}&&".encode(ENCODING)
    return b"##%04d%b%04X\r\n" % (len(segment), segment, compute_crc(segment))
