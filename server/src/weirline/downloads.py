"""Builds the responses that a client saves as files."""

import asyncio
import logging
import re
from pathlib import Path

from fastapi.responses import FileResponse

from weirline.errors import NOT_FOUND, ApiError
from weirline.file_storage import translate_storage_errors

logger = logging.getLogger(__name__)

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
# At three bytes a Chinese character, the name fits the 255 bytes that file systems allow.
MAX_FILE_STEM_LENGTH = 60
UNSAFE_FILE_NAME_CHARACTERS = re.compile(r'[\x00-\x1f\x7f-\x9f"*/:<>?\\|#%\u202a-\u202e\u2066-\u2069]+')


def build_attachment_headers(file_name: str) -> dict[str, str]:
    """`file_name` must be ASCII and hold no user text."""
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}


def create_safe_file_name(stem: str, extension: str) -> str:
    """Return a name that is valid on every file system and in a file URL."""
    safe_stem = UNSAFE_FILE_NAME_CHARACTERS.sub("_", stem)[:MAX_FILE_STEM_LENGTH].strip(". ")
    return f"{safe_stem or 'file'}.{extension}"


async def build_file_response(
    upload_directory: Path, relative_path: str, mime: str, file_name: str
) -> FileResponse:
    """Return the stored file as an attachment that no browser executes or caches."""
    path = upload_directory / relative_path
    with translate_storage_errors():
        if not await asyncio.to_thread(path.is_file):
            logger.error("Stored file is missing: %s", path)
            raise ApiError(NOT_FOUND)
    headers = {
        "X-Content-Type-Options": "nosniff",
        "Content-Security-Policy": "sandbox",
        "Cache-Control": "private, no-store",
    }
    return FileResponse(path, media_type=mime, filename=file_name, headers=headers)
