"""Validates an uploaded image and re-encodes it as upright JPEGs without metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from hashlib import sha256
from io import BytesIO
from typing import IO, NamedTuple

from PIL import ExifTags, Image, ImageOps

from sightline.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
PHOTO_EDGE_PX = 2560
THUMBNAIL_EDGE_PX = 480
JPEG_QUALITY = 88
UPRIGHT_ORIENTATION = 1

CONVERSION_ERRORS = (OSError, ValueError, SyntaxError, Image.DecompressionBombError)

# Decoding 50 megapixels takes several hundred MB, so each worker decodes one image at a time.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="images")


class ProcessedImage(NamedTuple):
    jpeg: bytes
    thumbnail_jpeg: bytes
    width: int
    height: int
    sha256: str


async def process_image(file: IO[bytes]) -> ProcessedImage:
    try:
        return await asyncio.get_running_loop().run_in_executor(_executor, _convert_image, file)
    except CONVERSION_ERRORS:
        raise ApiError(ErrorCode.INVALID_IMAGE, field="file") from None


def _convert_image(file: IO[bytes]) -> ProcessedImage:
    image = _decode_pixels(file)
    width, height = image.size
    jpeg = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX))
    return ProcessedImage(jpeg, _encode_jpeg(image), width, height, sha256(jpeg).hexdigest())


def _decode_pixels(file: IO[bytes]) -> Image.Image:
    """Return a new RGB image with only the visible pixels, so no metadata is carried over."""
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        # `open` has read only the header.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise ApiError(ErrorCode.INVALID_IMAGE, field="file")
        source.thumbnail((PHOTO_EDGE_PX, PHOTO_EDGE_PX), reducing_gap=1)
        orientation = _read_orientation(source)
        image = _convert_to_rgb(source)
    image.info.clear()
    # On `source`, this would also rewrite the other EXIF tags, and fail on a malformed one.
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _convert_to_rgb(source: Image.Image) -> Image.Image:
    """Return a copy of `source` in which transparent pixels are white."""
    # `convert` would clip 16-bit grey values to white instead of scaling them.
    eight_bit = source.point(lambda value: value / 257) if source.mode == "I;16" else source
    if not eight_bit.has_transparency_data:
        return eight_bit.convert("RGB")
    foreground = eight_bit.convert("RGBA")
    image = Image.new("RGB", foreground.size, "white")
    image.paste(foreground, mask=foreground)
    return image


def _read_orientation(image: Image.Image) -> int:
    try:
        return int(image.getexif().get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION))
    except Exception:  # Pillow's EXIF parser raises many types.
        return UPRIGHT_ORIENTATION


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
