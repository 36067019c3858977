"""Decoding and re-encoding of uploads. CPU-bound: call it off the event loop."""

import struct
from contextlib import suppress
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from wellmet.core.errors import DomainError
from wellmet.photos.models import PhotoPurpose, PhotoSize

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
EDGE_LENGTHS = {PhotoSize.FULL: 1080, PhotoSize.THUMBNAIL: 480}
JPEG_QUALITY = 85


class InvalidPhotoError(DomainError):
    status_code = 422
    code = "invalid_photo"


class PhotoTooLargeError(DomainError):
    status_code = 413
    code = "photo_too_large"


def encode_photo(file: BinaryIO, *, purpose: PhotoPurpose) -> dict[PhotoSize, bytes]:
    """Return file as an upright JPEG without metadata in each size. Profiles are square."""
    image = _decode_image(file.read())
    resize_image = ImageOps.fit if purpose is PhotoPurpose.PROFILE else _shrink_image
    encoded_photos = {}
    for size, edge_length in EDGE_LENGTHS.items():
        image = resize_image(image, (edge_length, edge_length))
        encoded_photos[size] = _encode_jpeg(image)
    return encoded_photos


def _decode_image(content: bytes) -> Image.Image:
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(f"file exceeds MAX_PHOTO_BYTES={MAX_PHOTO_BYTES}")
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        # A large JPEG then decodes at a fraction of its size, which bounds time and memory.
        full_edge_length = EDGE_LENGTHS[PhotoSize.FULL]
        image.draft("RGB", (full_edge_length, full_edge_length))
        # After rotating, Pillow rewrites the EXIF data, which fails on a tag of the wrong type.
        with suppress(AttributeError, TypeError, struct.error):
            ImageOps.exif_transpose(image, in_place=True)
        return image.convert("RGBA")
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(f"image exceeds MAX_PIXEL_COUNT={MAX_PIXEL_COUNT}") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError(f"file is not a complete image in {ACCEPTED_FORMATS}") from error


def _shrink_image(image: Image.Image, bounds: tuple[int, int]) -> Image.Image:
    image.thumbnail(bounds)
    return image


def _encode_jpeg(image: Image.Image) -> bytes:
    # A new canvas has none of the source's metadata, and turns transparency white.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
