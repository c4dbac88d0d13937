"""Turns an uploaded image into upright JPEGs without metadata."""

import struct
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import InvalidRequestError
from pacefolk.media.storage import PhotoSize

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PX = {PhotoSize.DISPLAY: 1600, PhotoSize.THUMBNAIL: 480}
JPEG_QUALITY = 85
ORIENTATION_TAG = ExifTags.Base.Orientation


def copy_upright_pixels(source: Image.Image) -> Image.Image:
    """Return source upright and on white, with no metadata except an RGB colour profile."""
    photo = Image.new("RGB", source.size, "white")
    if source.has_transparency_data:
        pixels = source.convert("RGBA")
        photo.paste(pixels, mask=pixels)
    else:
        photo.paste(source)
    if source.mode in {"RGB", "RGBA"}:
        photo.info["icc_profile"] = source.info.get("icc_profile")
    # exif_transpose rewrites every tag of its argument, and fails on a malformed one.
    photo.getexif()[ORIENTATION_TAG] = source.getexif().get(ORIENTATION_TAG)
    ImageOps.exif_transpose(photo, in_place=True)
    return photo


def decode_image(content: bytes) -> Image.Image:
    """Return content as an upright RGB image no larger than the display size."""
    image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    pixel_count = image.width * image.height
    if pixel_count > MAX_PIXEL_COUNT:
        raise InvalidRequestError(
            f"pixel_count={pixel_count} exceeds {MAX_PIXEL_COUNT}", ErrorCode.IMAGE_TOO_LARGE
        )
    max_edge_px = MAX_EDGE_PX[PhotoSize.DISPLAY]
    # Decodes a JPEG at the smallest of 1, 1/2, 1/4 and 1/8 of its size that covers max_edge_px.
    image.draft(None, (max_edge_px, 1) if image.width >= image.height else (1, max_edge_px))
    image.thumbnail((max_edge_px, max_edge_px))
    return copy_upright_pixels(image)


def encode_jpeg(photo: Image.Image, max_edge_px: int) -> bytes:
    resized_photo = photo.copy()
    resized_photo.thumbnail((max_edge_px, max_edge_px))
    output = BytesIO()
    resized_photo.save(
        output, "JPEG", quality=JPEG_QUALITY, icc_profile=photo.info.get("icc_profile")
    )
    return output.getvalue()


def render_photo_sizes(content: bytes) -> dict[PhotoSize, bytes]:
    """Return a JPEG of each PhotoSize. It blocks, so call it in a thread."""
    try:
        photo = decode_image(content)
        return {size: encode_jpeg(photo, MAX_EDGE_PX[size]) for size in PhotoSize}
    except Image.DecompressionBombError as error:
        raise InvalidRequestError(str(error), ErrorCode.IMAGE_TOO_LARGE) from error
    # Pillow raises all of these for malformed data.
    except (OSError, IndexError, SyntaxError, ValueError, struct.error) as error:
        raise InvalidRequestError(
            f"file is not a complete image in one of {ACCEPTED_FORMATS}", ErrorCode.INVALID_IMAGE
        ) from error
