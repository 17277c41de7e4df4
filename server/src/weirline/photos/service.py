from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.errors import NOT_FOUND, ApiError, ErrorType
from weirline.file_storage import delete_file_after_commit, store_file
from weirline.photos.content import PhotoContent
from weirline.photos.models import Photo
from weirline.site_events.queries import get_event
from weirline.users.models import User

COLLECTION = "photos"

PHOTO_ID_IN_USE = ErrorType(
    409, "photo_id_in_use", en="Another photo already has this ID.", zh="该编号已被其他照片使用。"
)


async def create_photo(
    session: AsyncSession,
    upload_directory: Path,
    uploader: User,
    photo_id: UUID,
    content: PhotoContent,
    now: datetime,
) -> Photo:
    """Store the photo. A repeated `photo_id` keeps the first file and renews its retention."""
    file_path = await store_file(session, upload_directory, COLLECTION, content.image.content)
    thumbnail_path = await store_file(session, upload_directory, COLLECTION, content.thumbnail)
    photo = await session.scalar(
        insert(Photo)
        .values(
            id=photo_id,
            uploader_id=uploader.id,
            mime=content.image.mime,
            file_path=file_path,
            thumbnail_path=thumbnail_path,
            uploaded_at=now,
        )
        .on_conflict_do_update(
            index_elements=[Photo.id], set_={"uploaded_at": now}, where=Photo.uploader_id == uploader.id
        )
        .returning(Photo)
    )
    if photo is None:
        raise ApiError(PHOTO_ID_IN_USE)
    if photo.file_path != file_path:
        delete_file_after_commit(session, upload_directory, file_path)
        delete_file_after_commit(session, upload_directory, thumbnail_path)
    return photo


async def get_photo(session: AsyncSession, user: User, photo_id: UUID) -> Photo:
    """Return a photo of an event that `user` may see, or an unattached one that `user` uploaded."""
    photo = await session.get(Photo, photo_id)
    if photo is None or (photo.event_id is None and photo.uploader_id != user.id):
        raise ApiError(NOT_FOUND)
    if photo.event_id is not None:
        await get_event(session, user, photo.event_id)
    return photo
