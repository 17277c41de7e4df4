"""The link between photos and their event."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.errors import ApiError, ErrorType
from weirline.photos.models import Photo
from weirline.photos.schemas import format_photo_url, parse_photo_url
from weirline.site_events.models import SiteEvent

PHOTO_NOT_FOUND = ErrorType(
    422,
    "photo_not_found",
    "photoUrls",
    en="A photo is not on the server. Add it again.",
    zh="有照片不在服务器上，请重新添加。",
)


async def set_event_photos(session: AsyncSession, event: SiteEvent, photo_urls: Sequence[str]) -> None:
    """Replace the photos of `event`. A new one must be its author's and attached to no other event."""
    photo_ids = [parse_photo_url(url) for url in dict.fromkeys(photo_urls)]
    is_attachable = (
        Photo.id.in_(photo_ids) & Photo.event_id.is_(None) & (Photo.uploader_id == event.author_id)
    )
    # The locks keep the clean-up job and other events from taking these photos.
    result = await session.scalars(
        select(Photo).where(is_attachable | (Photo.event_id == event.id)).order_by(Photo.id).with_for_update()
    )
    photos = {photo.id: photo for photo in result}
    if not photos.keys() >= set(photo_ids):
        raise ApiError(PHOTO_NOT_FOUND)
    for photo in photos.values():
        photo.event_id = event.id if photo.id in photo_ids else None
    for position, photo_id in enumerate(photo_ids):
        photos[photo_id].position = position


async def list_photo_urls(
    session: AsyncSession, event_ids: Sequence[UUID]
) -> defaultdict[UUID | None, list[str]]:
    """Return the photo URLs by event ID."""
    urls: defaultdict[UUID | None, list[str]] = defaultdict(list)
    for event_id, photo_id in await session.execute(
        select(Photo.event_id, Photo.id).where(Photo.event_id.in_(event_ids)).order_by(Photo.position)
    ):
        urls[event_id].append(format_photo_url(photo_id))
    return urls
