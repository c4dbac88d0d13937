import pytest

from pacefolk.media.service import MAX_UPLOAD_BYTES
from tests.factories.media import upload_file
from tests.factories.users import create_auth_headers
from tests.responses import get_error

GPX_CONTENT = b"<gpx><trk><name>Skat\xe5s</name></trk></gpx>"


@pytest.fixture
async def headers(database):
    return await create_auth_headers(database)


@pytest.fixture
async def track(client, headers):
    return (await upload_file(client, headers, GPX_CONTENT, "track")).json()


async def test_owner_downloads_the_unchanged_file(client, headers, track):
    response = await client.get(track["url"], headers=headers)

    assert response.content == GPX_CONTENT


async def test_track_is_hidden_from_other_users(client, database, track):
    response = await client.get(track["url"], headers=await create_auth_headers(database))

    assert get_error(response) == (404, "not_found")


async def test_track_is_not_served_as_a_photo(client, track):
    response = await client.get(f"/media/photos/{track['id']}/display")

    assert get_error(response) == (404, "not_found")


async def test_track_at_the_byte_limit_is_accepted(client, headers):
    response = await upload_file(client, headers, GPX_CONTENT.ljust(MAX_UPLOAD_BYTES), "track")

    assert response.status_code == 201


async def test_empty_track_is_refused(client, headers):
    response = await upload_file(client, headers, b"", "track")

    assert get_error(response) == (422, "invalid_request")
