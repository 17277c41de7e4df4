import asyncio
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from weirline.images import executor

THUMBNAIL_MIME = "image/jpeg"
THUMBNAIL_SIZE = (320, 320)


def encode_thumbnail(source: BinaryIO) -> BytesIO:
    source.seek(0)
    content = BytesIO()
    with Image.open(source) as image:
        # A JPEG is then decoded at a fraction of its size.
        image.draft("RGB", THUMBNAIL_SIZE)
        ImageOps.fit(image.convert("RGB"), THUMBNAIL_SIZE).save(content, "JPEG", quality=80)
    return content


async def create_thumbnail(sanitized_content: BinaryIO) -> BytesIO:
    """Return a square JPEG, so that a list on a slow network does not download whole photos."""
    return await asyncio.get_running_loop().run_in_executor(executor, encode_thumbnail, sanitized_content)
