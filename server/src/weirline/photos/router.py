from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, UploadFile
from fastapi.responses import FileResponse

from weirline.auth.dependencies import CurrentUser
from weirline.dependencies import Context, Now, Session
from weirline.downloads import build_file_response
from weirline.photos import service
from weirline.photos.content import THUMBNAIL_MIME, PhotoContent, prepare_photo
from weirline.photos.schemas import PhotoResponse, PhotoSize, format_photo_url
from weirline.uploads import UploadRoute

router = APIRouter(prefix="/photos", tags=["photos"], route_class=UploadRoute)


async def prepare_uploaded_photo(file: UploadFile) -> PhotoContent:
    return await prepare_photo(file.file)


@router.post("", status_code=201)
async def upload_photo(
    content: Annotated[PhotoContent, Depends(prepare_uploaded_photo)],
    context: Context,
    session: Session,
    user: CurrentUser,
    now: Now,
    photo_id: Annotated[UUID, Form(alias="id")],
) -> PhotoResponse:
    """Takes a JPEG, PNG or WebP file of at most 5 MB. A repeated ID returns the same URL."""
    photo = await service.create_photo(session, context.config.upload_directory, user, photo_id, content, now)
    return PhotoResponse(url=format_photo_url(photo.id))


@router.get("/{photo_id}", response_class=FileResponse)
async def download_photo(
    context: Context, session: Session, user: CurrentUser, photo_id: UUID, size: PhotoSize = "full"
) -> FileResponse:
    photo = await service.get_photo(session, user, photo_id)
    path, mime = (photo.file_path, photo.mime) if size == "full" else (photo.thumbnail_path, THUMBNAIL_MIME)
    file_name = f"{photo.id}.{mime.removeprefix('image/')}"
    return await build_file_response(context.config.upload_directory, path, mime, file_name)
