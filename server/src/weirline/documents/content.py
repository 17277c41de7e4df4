"""Detects the type of an uploaded document from its content, and converts it for storage."""

import asyncio
from dataclasses import dataclass
from io import SEEK_END, BytesIO
from typing import BinaryIO

from weirline.body_limit import MEGABYTE
from weirline.errors import ApiError, ErrorType
from weirline.images import UNSUPPORTED_IMAGE, sanitize_image
from weirline.text_files import decode_text

EXTENSION_BY_MIME = {
    "application/pdf": "pdf",
    "image/jpeg": "jpg",
    "image/png": "png",
    "image/webp": "webp",
    "text/plain": "txt",
}

EMPTY_FILE = ErrorType(422, "empty_file", "file", en="This file is empty.", zh="该文件是空的。")
UNSUPPORTED_DOCUMENT = ErrorType(
    422,
    "unsupported_document",
    "file",
    en="Use a PDF, a JPEG, PNG or WebP image, or plain text. Save Word, Excel and CAD files as PDF first.",
    zh="请使用 PDF、JPEG、PNG、WebP 或纯文本文件。Word、Excel 和 CAD 文件请先另存为 PDF。",
)
INCOMPLETE_PDF = ErrorType(
    422, "incomplete_pdf", "file", en="This PDF is damaged or incomplete.", zh="该 PDF 已损坏或不完整。"
)


@dataclass(frozen=True)
class DocumentContent:
    file: BinaryIO
    mime: str


def is_pdf(source: BinaryIO) -> bool:
    """Raise a 422 for a PDF that was cut off before its end marker."""
    source.seek(0)
    if not source.read(1024).lstrip(b"\xef\xbb\xbf \t\r\n").startswith(b"%PDF-"):
        return False
    # Some scanners and signing tools append data after the marker.
    source.seek(max(0, source.seek(0, SEEK_END) - MEGABYTE))
    if b"%%EOF" not in source.read():
        raise ApiError(INCOMPLETE_PDF)
    return True


def convert_to_utf8(source: BinaryIO) -> BinaryIO:
    source.seek(0)
    text = decode_text(source.read())
    if text is None:
        raise ApiError(UNSUPPORTED_DOCUMENT)
    return BytesIO(text.encode())


async def prepare_content(source: BinaryIO) -> DocumentContent:
    """Return the content to store, or raise a 422."""
    if source.seek(0, SEEK_END) == 0:
        raise ApiError(EMPTY_FILE)
    if await asyncio.to_thread(is_pdf, source):
        return DocumentContent(source, "application/pdf")
    try:
        image = await sanitize_image(source)
    except ApiError as error:
        if error.error_type is not UNSUPPORTED_IMAGE:
            raise
        return DocumentContent(await asyncio.to_thread(convert_to_utf8, source), "text/plain")
    return DocumentContent(image.content, image.mime)
