"""Converts an uploaded photo to the files that are stored."""

import asyncio
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from weirline.images import SanitizedImage, executor, sanitize_image

THUMBNAIL_MIME = "image/jpeg"
THUMBNAIL_SIZE = (320, 320)


@dataclass(frozen=True)
class PhotoContent:
    image: SanitizedImage
    thumbnail: BytesIO


def encode_thumbnail(source: BinaryIO) -> BytesIO:
    """Return a square JPEG, so that a list on a slow network does not download whole photos."""
    source.seek(0)
    content = BytesIO()
    with Image.open(source) as image:
        # A JPEG is then decoded at a fraction of its size.
        image.draft("RGB", THUMBNAIL_SIZE)
        ImageOps.fit(image.convert("RGB"), THUMBNAIL_SIZE).save(content, "JPEG", quality=80)
    return content


async def prepare_photo(source: BinaryIO) -> PhotoContent:
    image = await sanitize_image(source)
    thumbnail = await asyncio.get_running_loop().run_in_executor(executor, encode_thumbnail, image.content)
    return PhotoContent(image, thumbnail)
