import pytest

from pacefolk.core.clock import get_current_time
from tests.factories.classifieds import create_classified_ad
from tests.factories.media import create_photo
from tests.factories.towns import GOTHENBURG
from tests.factories.users import create_user
from tests.responses import get_error, get_item_ids

AD_INPUT = {
    "title": "Running vest",
    "category": "packs",
    "description": "Five litres",
    "priceCents": 4990,
    "currency": "EUR",
    "photoIds": [],
    "townId": GOTHENBURG["id"],
}


def get_photo_ids(response):
    return [photo["id"] for photo in response.json()["photos"]]


async def create_photo_ids(database, owner, count):
    return [str((await create_photo(database, owner)).id) for _ in range(count)]


async def test_buyer_reads_a_new_ad(client, seller, seller_headers, buyer_headers):
    created = await client.post("/classifieds", headers=seller_headers, json=AD_INPUT)

    ad = (await client.get(f"/classifieds/{created.json()['id']}", headers=buyer_headers)).json()

    assert (ad["priceCents"], ad["townName"], ad["isOwn"]) == (4990, "Göteborg", False)
    assert ad["seller"]["id"] == str(seller.id)


@pytest.mark.parametrize(
    "overrides",
    [
        {"title": " "},
        {"priceCents": -1},
        {"priceCents": 49.9},
        {"priceCents": 2**31},
        {"currency": "XXX"},
        {"description": "a" * 2001},
    ],
)
async def test_refuses_invalid_input(client, seller_headers, overrides):
    response = await client.post("/classifieds", headers=seller_headers, json=AD_INPUT | overrides)

    assert get_error(response) == (422, "invalid_request")


async def test_refuses_an_unknown_town(client, seller_headers):
    body = AD_INPUT | {"townId": 999_999_999}

    assert (await client.post("/classifieds", headers=seller_headers, json=body)).status_code == 404


async def test_refuses_a_fifth_photo(client, database, seller, seller_headers):
    body = AD_INPUT | {"photoIds": await create_photo_ids(database, seller, 5)}

    assert (await client.post("/classifieds", headers=seller_headers, json=body)).status_code == 422


async def test_refuses_the_photo_of_another_user(client, database, seller_headers):
    body = AD_INPUT | {"photoIds": await create_photo_ids(database, await create_user(database), 1)}

    response = await client.post("/classifieds", headers=seller_headers, json=body)

    assert get_error(response) == (422, "invalid_media")


async def test_edit_replaces_the_photos_in_order(client, database, seller, seller_headers):
    photo_ids = await create_photo_ids(database, seller, 4)
    created = await client.post(
        "/classifieds", headers=seller_headers, json=AD_INPUT | {"photoIds": photo_ids}
    )
    expected_ids = [photo_ids[3], photo_ids[0]]

    response = await client.put(
        f"/classifieds/{created.json()['id']}",
        headers=seller_headers,
        json=AD_INPUT | {"photoIds": expected_ids},
    )

    assert get_photo_ids(response) == expected_ids


async def test_sold_ad_leaves_the_public_list(
    client, database, seller, seller_headers, buyer_headers
):
    ad = await create_classified_ad(database, seller=seller)

    await client.put(f"/classifieds/{ad.id}/sold", headers=seller_headers, json={"isSold": True})

    assert get_item_ids(await client.get("/classifieds", headers=buyer_headers)) == []


async def test_own_list_shows_a_sold_ad(client, database, seller, seller_headers):
    await create_classified_ad(database)
    await create_classified_ad(database, seller=seller, sold_at=get_current_time())

    [ad] = (await client.get("/me/classifieds", headers=seller_headers)).json()["items"]

    assert ad["isSold"]


async def test_relisted_ad_returns_to_the_public_list(client, database, seller, seller_headers):
    ad = await create_classified_ad(database, seller=seller, sold_at=get_current_time())

    await client.put(f"/classifieds/{ad.id}/sold", headers=seller_headers, json={"isSold": False})

    assert get_item_ids(await client.get("/classifieds", headers=seller_headers)) == [str(ad.id)]


async def test_deleted_ad_is_not_found(client, database, seller, seller_headers):
    ad = await create_classified_ad(database, seller=seller)

    await client.delete(f"/classifieds/{ad.id}", headers=seller_headers)

    assert (await client.get(f"/classifieds/{ad.id}", headers=seller_headers)).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [("PUT", "", AD_INPUT), ("PUT", "/sold", {"isSold": True}), ("DELETE", "", None)],
)
async def test_only_the_seller_changes_an_ad(client, database, buyer_headers, method, suffix, body):
    ad = await create_classified_ad(database)

    response = await client.request(
        method, f"/classifieds/{ad.id}{suffix}", headers=buyer_headers, json=body
    )

    assert get_error(response) == (403, "forbidden")
