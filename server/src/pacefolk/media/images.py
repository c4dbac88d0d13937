"""Turns an uploaded image into upright JPEGs without metadata."""

from io import BytesIO

from PIL import Image, ImageOps

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import InvalidRequestError
from pacefolk.media.storage import PhotoSize

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PX = {PhotoSize.DISPLAY: 1600, PhotoSize.THUMBNAIL: 480}
JPEG_QUALITY = 85


def decode_image(content: bytes) -> Image.Image:
    """Return content upright and no larger than the display size."""
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        pixel_count = image.width * image.height
        if pixel_count > MAX_PIXEL_COUNT:
            raise InvalidRequestError(
                f"pixel_count={pixel_count} exceeds {MAX_PIXEL_COUNT}", ErrorCode.IMAGE_TOO_LARGE
            )
        image.thumbnail((MAX_EDGE_PX[PhotoSize.DISPLAY],) * 2)
        return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError as error:
        raise InvalidRequestError(str(error), ErrorCode.IMAGE_TOO_LARGE) from error
    # Pillow's decoders raise all three for malformed data.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidRequestError(
            f"file is not a complete image in one of {ACCEPTED_FORMATS}", ErrorCode.INVALID_IMAGE
        ) from error


def render_photo_sizes(content: bytes) -> dict[PhotoSize, bytes]:
    """Return a JPEG of each PhotoSize. It blocks, so call it in a thread."""
    source = decode_image(content)
    color_profile = source.info.get("icc_profile") if source.mode in {"RGB", "RGBA"} else None
    pixels = source.convert("RGBA")
    # A new image has none of the source's metadata, and JPEG needs an opaque background.
    photo = Image.new("RGB", source.size, "white")
    photo.paste(pixels, mask=pixels)

    jpegs_by_size = {}
    for size, max_edge_px in MAX_EDGE_PX.items():
        resized_photo = photo.copy()
        resized_photo.thumbnail((max_edge_px, max_edge_px))
        output = BytesIO()
        resized_photo.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=color_profile)
        jpegs_by_size[size] = output.getvalue()
    return jpegs_by_size
