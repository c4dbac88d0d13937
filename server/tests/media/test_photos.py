import asyncio
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from pacefolk.media.models import Media, MediaKind
from pacefolk.media.service import MAX_UPLOAD_BYTES, MAX_UPLOADS_PER_HOUR, rendering_limiter
from tests.factories.media import build_image, upload_file
from tests.factories.users import (
    build_auth_headers,
    create_account,
    create_auth_headers,
    create_user,
)
from tests.polling import wait_until
from tests.responses import get_error


@pytest.fixture
async def headers(database):
    return await create_auth_headers(database)


async def upload_and_download(client, headers, content, size="display"):
    media_id = (await upload_file(client, headers, content)).json()["id"]
    response = await client.get(f"/media/photos/{media_id}/{size}")
    return Image.open(BytesIO(response.content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF"])
async def test_photo_is_served_as_jpeg_at_its_url(client, headers, image_format):
    upload_response = await upload_file(client, headers, build_image(image_format=image_format))

    response = await client.get(upload_response.json()["url"])

    assert response.headers["content-type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).format == "JPEG"


@pytest.mark.parametrize("size", ["display", "thumbnail"])
async def test_uploaded_photo_has_no_gps_data(client, headers, size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (57.0, 42.0, 25.0)}
    content = build_image(exif=exif)
    assert Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    photo = await upload_and_download(client, headers, content, size)

    assert dict(photo.getexif()) == {}


async def test_uploaded_photo_has_no_comment_or_xmp(client, headers):
    content = build_image(comment="Kungsgatan 1", xmp=b"<GPSLatitude>57,42N</GPSLatitude>")

    photo = await upload_and_download(client, headers, content)

    assert not photo.info.keys() & {"comment", "xmp"}


async def test_exif_orientation_is_applied(client, headers):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = await upload_and_download(client, headers, build_image((64, 48), exif=exif))

    assert photo.size == (48, 64)


@pytest.mark.parametrize(
    ("size", "expected_dimensions"), [("display", (1600, 1200)), ("thumbnail", (480, 360))]
)
async def test_large_photo_is_scaled_down(client, headers, size, expected_dimensions):
    photo = await upload_and_download(client, headers, build_image((4000, 3000)), size)

    assert photo.size == expected_dimensions


async def test_large_portrait_photo_is_scaled_down(client, headers):
    photo = await upload_and_download(client, headers, build_image((3000, 4000)))

    assert photo.size == (1200, 1600)


@pytest.mark.parametrize(("image_format", "mode"), [("GIF", "P"), ("JPEG", "CMYK"), ("PNG", "RGB")])
async def test_opaque_photo_keeps_its_colour(client, headers, image_format, mode):
    content = BytesIO()
    Image.new("RGB", (64, 48), "red").convert(mode).save(content, image_format)

    photo = await upload_and_download(client, headers, content.getvalue())

    assert photo.getpixel((0, 0)) == pytest.approx((255, 0, 0), abs=2)


async def test_transparent_pixels_become_white(client, headers):
    content = build_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    photo = await upload_and_download(client, headers, content)

    assert photo.getpixel((0, 0)) == (255, 255, 255)


async def test_rotated_photo_with_a_malformed_exif_tag_is_accepted(client, headers):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    # Gives the text of Make (0x010F) to XResolution (0x011A), which must be a number.
    content = build_image(exif=exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a"))

    response = await upload_file(client, headers, content)

    assert response.status_code == 201


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(build_image(image_format="TIFF"), id="tiff"),
        pytest.param(build_image((800, 600))[:2000], id="truncated"),
    ],
)
async def test_unreadable_image_is_refused(client, headers, content):
    response = await upload_file(client, headers, content)

    assert get_error(response) == (422, "invalid_image")


@pytest.mark.parametrize("edge_px", [8_000, 14_000])
async def test_image_with_too_many_pixels_is_refused(client, headers, edge_px):
    content = build_image((edge_px, edge_px), "PNG", mode="1", color=0)

    response = await upload_file(client, headers, content)

    assert get_error(response) == (422, "image_too_large")


async def test_file_above_the_byte_limit_is_refused(client, headers):
    response = await upload_file(client, headers, bytes(MAX_UPLOAD_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


async def test_upload_requires_a_session(client):
    response = await upload_file(client, {}, build_image())

    assert get_error(response) == (401, "unauthenticated")


async def test_account_without_a_profile_can_upload(client, database):
    headers = await build_auth_headers(database, await create_account(database))

    response = await upload_file(client, headers, build_image())

    assert response.status_code == 201


async def test_upload_above_the_hourly_limit_is_refused(client, database):
    user = await create_user(database)
    for _ in range(MAX_UPLOADS_PER_HOUR):
        await database.add(Media(owner_id=user.id, kind=MediaKind.PHOTO))

    response = await upload_file(client, await build_auth_headers(database, user), build_image())

    assert get_error(response) == (429, "rate_limited")


async def test_unknown_photo_returns_404(client):
    response = await client.get(f"/media/photos/{uuid4()}/display")

    assert get_error(response) == (404, "not_found")


async def test_queued_upload_holds_no_database_connection(app, client, headers):
    async with rendering_limiter:
        upload = asyncio.create_task(upload_file(client, headers, build_image()))
        await wait_until(lambda: rendering_limiter.statistics().tasks_waiting == 1)
        connection_count = app.state.session_factory.kw["bind"].pool.checkedout()
    await upload

    assert connection_count == 0
