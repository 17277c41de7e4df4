"""Stores and deletes the files under UPLOAD_DIRECTORY, in step with the database transaction."""

import asyncio
import logging
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from weirline.errors import ApiError, ErrorType

logger = logging.getLogger(__name__)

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
