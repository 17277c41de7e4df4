"""Receives, stores and serves the files under UPLOAD_DIRECTORY."""

import asyncio
import logging
import os
import re
import shutil
from collections.abc import Callable, Coroutine, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Any, BinaryIO, ClassVar
from uuid import uuid4

from fastapi import Request, Response
from fastapi.responses import FileResponse
from fastapi.routing import APIRoute
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from weirline.auth.dependencies import require_admin, user_bearer
from weirline.auth.sessions import authenticate_token
from weirline.dependencies import get_context
from weirline.errors import NOT_FOUND, UNAUTHENTICATED, ApiError, ErrorType
from weirline.users.models import User

logger = logging.getLogger(__name__)

MAX_FORM_FIELD_COUNT = 10
# At three bytes a Chinese character, the name fits the 255 bytes that file systems allow.
MAX_FILE_STEM_LENGTH = 60
UNSAFE_FILE_NAME_CHARACTERS = re.compile(r'[\x00-\x1f\x7f-\x9f"*/:<>?\\|#%\u202a-\u202e\u2066-\u2069]+')

STORAGE_UNAVAILABLE = ErrorType(
    503,
    "storage_unavailable",
    en="The server cannot store files right now: its disk is full or not writable. Tell your admin.",
    zh="服务器暂时无法保存文件：磁盘已满或不可写入，请联系管理员。",
)


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    """Raise STORAGE_UNAVAILABLE for an OSError, which would otherwise count as a database outage."""
    try:
        yield
    except OSError as error:
        logger.error("File storage failed: %s", error)
        raise ApiError(STORAGE_UNAVAILABLE, retry_after_s=60) from error


async def authenticate_uploader(request: Request) -> User:
    """Uses its own transaction, so that a slow upload holds no database connection."""
    credentials = await user_bearer(request)
    if credentials is None:
        raise ApiError(UNAUTHENTICATED)
    context = await get_context(request)
    async with context.session_factory.begin() as session:
        _, user = await authenticate_token(
            session, context.config.secret_key, credentials.credentials, context.clock.get_time()
        )
    return user


class UploadRoute(APIRoute):
    """Authenticates a POST before reading its form. FastAPI spools a form before dependencies run."""

    requires_admin: ClassVar[bool] = False

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            if request.method == "POST":
                user = await authenticate_uploader(request)
                if self.requires_admin:
                    await require_admin(user)
                # The request caches the form for handle_request, which also closes it.
                with translate_storage_errors():
                    await request.form(max_files=1, max_fields=MAX_FORM_FIELD_COUNT)
            return await handle_request(request)

        return handle_upload


class AdminUploadRoute(UploadRoute):
    requires_admin = True


def remove_file(path: Path) -> None:
    with suppress(OSError):
        path.unlink()


def write_file_atomically(path: Path, source: BinaryIO) -> None:
    partial_path = path.with_suffix(".partial")
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        with partial_path.open("wb") as output:
            source.seek(0)
            shutil.copyfileobj(source, output)
            output.flush()
            os.fsync(output.fileno())
        partial_path.replace(path)
    finally:
        remove_file(partial_path)


async def store_file(session: AsyncSession, upload_directory: Path, collection: str, source: BinaryIO) -> str:
    """Store `source` under a new name, and return its path relative to `upload_directory`.

    The file is removed if the transaction of `session` rolls back before its commit starts.
    """
    relative_path = f"{collection}/{uuid4().hex}"
    path = upload_directory / relative_path
    with translate_storage_errors():
        await asyncio.to_thread(write_file_atomically, path, source)
    session.info.setdefault("uncommitted_files", []).append(path)
    return relative_path


def delete_file_after_commit(session: AsyncSession, upload_directory: Path, relative_path: str) -> None:
    session.info.setdefault("deleted_files", []).append(upload_directory / relative_path)


@event.listens_for(Session, "before_commit")
def keep_stored_files(session: Session) -> None:
    """A commit that raises may still have succeeded, so its files must stay."""
    session.info.pop("uncommitted_files", None)


@event.listens_for(Session, "after_commit")
def remove_deleted_files(session: Session) -> None:
    for path in session.info.pop("deleted_files", []):
        remove_file(path)


@event.listens_for(Session, "after_rollback")
def remove_uncommitted_files(session: Session) -> None:
    session.info.pop("deleted_files", None)
    for path in session.info.pop("uncommitted_files", []):
        remove_file(path)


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
