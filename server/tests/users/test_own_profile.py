import pytest

from pacefolk.media.models import Media, MediaKind
from tests.factories.towns import GOTHENBURG
from tests.factories.users import build_auth_headers, create_account, create_auth_headers
from tests.responses import get_error

PROFILE = {
    "displayName": "  Maja  ",
    "homeTownId": GOTHENBURG["id"],
    "activities": ["trail"],
    "level": 2,
    "isDiscoverable": True,
}


async def test_save_profile_creates_it_with_a_trimmed_name(client, database):
    headers = await build_auth_headers(database, await create_account(database))

    await client.put("/me/profile", json=PROFILE, headers=headers)

    assert (await client.get("/me/profile", headers=headers)).json()["displayName"] == "Maja"


async def test_save_profile_replaces_existing_fields(client, database):
    headers = await create_auth_headers(database, level=5)

    response = await client.put("/me/profile", json=PROFILE, headers=headers)

    assert response.json()["level"] == 2


@pytest.mark.parametrize(
    "invalid_field",
    [{"displayName": "   "}, {"displayName": "a\0b"}, {"activities": []}, {"level": 6}],
)
async def test_save_profile_returns_422_for_an_invalid_field(client, database, invalid_field):
    headers = await create_auth_headers(database)

    response = await client.put("/me/profile", json=PROFILE | invalid_field, headers=headers)

    assert get_error(response) == (422, "invalid_request")


async def test_save_profile_keeps_an_omitted_bio(client, database):
    headers = await create_auth_headers(database, bio="Mud is a feature.")

    response = await client.put("/me/profile", json=PROFILE, headers=headers)

    assert response.json()["bio"] == "Mud is a feature."


async def test_save_profile_refuses_the_photo_of_another_user(client, database):
    owner = await create_account(database)
    photo = await database.add(Media(owner_id=owner.id, kind=MediaKind.PHOTO))
    headers = await create_auth_headers(database)

    response = await client.put(
        "/me/profile", json=PROFILE | {"photoId": str(photo.id)}, headers=headers
    )

    assert get_error(response) == (422, "invalid_media")
