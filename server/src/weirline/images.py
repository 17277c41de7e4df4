"""Re-encodes uploaded images, so that only their pixels are stored."""

import asyncio
import struct
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, UnidentifiedImageError

from weirline.errors import ApiError, ErrorType

MAX_MEGAPIXELS = 50
QUALITY = 90
FORMATS = ("JPEG", "PNG", "WEBP")
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# A decoded image takes up to 200 MB, so the worker count bounds the memory in use.
executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="images")

UNSUPPORTED_IMAGE = ErrorType(
    422,
    "unsupported_image",
    "file",
    en="Use a JPEG, PNG or WebP image.",
    zh="请使用 JPEG、PNG 或 WebP 图片。",
)
DAMAGED_IMAGE = ErrorType(
    422, "damaged_image", "file", en="This image is damaged or incomplete.", zh="该图片已损坏或不完整。"
)
TOO_MANY_PIXELS = ErrorType(
    422,
    "too_many_pixels",
    "file",
    en=f"This image has more than {MAX_MEGAPIXELS} megapixels.",
    zh=f"图片超过 {MAX_MEGAPIXELS * 100} 万像素。",
)


@dataclass(frozen=True)
class SanitizedImage:
    content: BytesIO
    mime: str


def apply_orientation(image: Image.Image) -> Image.Image:
    """ImageOps.exif_transpose also rewrites the other EXIF tags, and raises if one is malformed."""
    image.load()
    try:
        transpose = TRANSPOSE_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except (IndexError, SyntaxError, ValueError, struct.error):
        transpose = None
    return image.copy() if transpose is None else image.transpose(transpose)


def reencode_image(source: BinaryIO) -> SanitizedImage:
    source.seek(0)
    content = BytesIO()
    try:
        with Image.open(source, formats=FORMATS) as image:
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise ApiError(TOO_MANY_PIXELS)
            # Phone cameras write JPEG files with several frames, which Pillow names MPO.
            image_format = "JPEG" if image.format == "MPO" else str(image.format)
            upright = apply_orientation(image)
            upright.info = {key: value for key, value in upright.info.items() if key == "transparency"}
            upright.save(content, image_format, quality=QUALITY)
    except UnidentifiedImageError as error:
        raise ApiError(UNSUPPORTED_IMAGE) from error
    except Image.DecompressionBombError as error:
        raise ApiError(TOO_MANY_PIXELS) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(DAMAGED_IMAGE) from error
    return SanitizedImage(content, Image.MIME[image_format])


async def sanitize_image(source: BinaryIO) -> SanitizedImage:
    """Detect the type from the content, apply the orientation and drop all metadata, or raise a 422."""
    return await asyncio.get_running_loop().run_in_executor(executor, reencode_image, source)
