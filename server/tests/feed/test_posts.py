import pytest
from sqlalchemy import delete

from pacefolk.organisations.models import OrganisationManager
from tests.factories.media import create_photo
from tests.factories.organisations import create_organisation
from tests.factories.posts import create_post
from tests.factories.users import create_user
from tests.responses import get_error, get_item_ids


async def test_new_post_is_in_own_feed_with_its_photo(client, database, viewer, headers):
    photo = await create_photo(database, viewer)

    await client.post("/posts", headers=headers, json={"text": " Hi ", "photoId": str(photo.id)})

    [item] = (await client.get("/feed", headers=headers)).json()["items"]
    assert (item["post"]["text"], item["post"]["photo"]["id"]) == ("Hi", str(photo.id))


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("🏃" * 2000, 201), ("a" * 2001, 422), (" ", 422)],
    ids=["longest", "too_long", "blank"],
)
async def test_limits_the_text_length(client, headers, text, expected_status):
    response = await client.post("/posts", headers=headers, json={"text": text})

    assert response.status_code == expected_status


async def test_refuses_the_photo_of_another_user(client, database, headers):
    photo = await create_photo(database, await create_user(database))

    response = await client.post(
        "/posts", headers=headers, json={"text": "Hi", "photoId": str(photo.id)}
    )

    assert get_error(response) == (422, "invalid_media")


async def test_manager_posts_as_the_organisation(client, database, viewer, headers):
    club = await create_organisation(database, manager=viewer)

    await client.post(
        "/posts", headers=headers, json={"text": "Hi", "organisationId": str(club.id)}
    )

    [item] = (await client.get("/feed", headers=headers)).json()["items"]
    assert (item["author"]["organisation"]["id"], item["post"]["canDelete"]) == (str(club.id), True)


async def test_only_a_manager_posts_as_the_organisation(client, database, headers):
    club = await create_organisation(database)

    response = await client.post(
        "/posts", headers=headers, json={"text": "Hi", "organisationId": str(club.id)}
    )

    assert get_error(response) == (403, "not_organisation_manager")


async def test_repeated_creation_stores_the_latest_values(client, database, viewer, headers):
    photo = await create_photo(database, viewer)
    body = {"text": "Hi", "idempotencyKey": "same-key"}
    await client.post("/posts", headers=headers, json=body | {"photoId": str(photo.id)})

    await client.post("/posts", headers=headers, json=body | {"text": "Hello"})

    [item] = (await client.get("/feed", headers=headers)).json()["items"]
    assert (item["post"]["text"], item["post"]["photo"]) == ("Hello", None)


async def test_former_manager_cannot_replace_an_organisation_post(
    client, database, viewer, headers
):
    club = await create_organisation(database, manager=viewer)
    body = {"text": "Hi", "idempotencyKey": "same-key"}
    await client.post("/posts", headers=headers, json=body | {"organisationId": str(club.id)})
    async with database.session_factory.begin() as session:
        await session.execute(delete(OrganisationManager).filter_by(user_id=viewer.id))

    response = await client.post("/posts", headers=headers, json=body)

    assert get_error(response) == (403, "forbidden")


async def test_author_deletes_own_post(client, database, viewer, headers):
    post = await create_post(database, author=viewer)

    await client.delete(f"/posts/{post.id}", headers=headers)

    assert get_item_ids(await client.get("/feed", headers=headers)) == []


async def test_refuses_to_delete_the_post_of_another_user(client, database, headers):
    post = await create_post(database, author=await create_user(database))

    response = await client.delete(f"/posts/{post.id}", headers=headers)

    assert get_error(response) == (403, "forbidden")


async def test_any_manager_deletes_an_organisation_post(client, database, viewer, headers):
    club = await create_organisation(database, manager=viewer)
    post = await create_post(database, author=await create_user(database), organisation_id=club.id)

    assert (await client.delete(f"/posts/{post.id}", headers=headers)).status_code == 204


async def test_former_manager_cannot_delete_an_organisation_post(client, database, viewer, headers):
    club = await create_organisation(database)
    post = await create_post(database, author=viewer, organisation_id=club.id)

    assert (await client.delete(f"/posts/{post.id}", headers=headers)).status_code == 403
