import pytest
from sqlalchemy import update

from pacefolk.classifieds.models import ClassifiedAd
from pacefolk.core.clock import get_current_time
from tests.factories.classifieds import create_classified_ad
from tests.factories.messages import create_message
from tests.factories.users import build_auth_headers, create_user


@pytest.fixture
async def ad(database, seller):
    return await create_classified_ad(database, seller=seller)


@pytest.fixture
async def get_subject(client, database, seller, ad):
    """Returns the subject of a buyer's message about ad, as the buyer sees it."""
    buyer = await create_user(database)
    headers = await build_auth_headers(database, buyer)
    await create_message(database, buyer, seller, subject={"kind": "classified_ad", "id": ad.id})

    async def get_subject():
        response = await client.get(f"/conversations/{seller.id}/messages", headers=headers)
        [message] = response.json()["items"]
        return message["subject"]

    return get_subject


async def test_message_shows_the_ad(ad, get_subject):
    subject = await get_subject()

    assert (subject["title"], subject["priceCents"], subject["isSold"]) == (ad.title, 4990, False)


async def test_message_shows_the_ad_as_sold(client, seller_headers, ad, get_subject):
    await client.put(f"/classifieds/{ad.id}/sold", headers=seller_headers, json={"isSold": True})

    assert (await get_subject())["isSold"]


async def test_message_outlives_a_deleted_ad(client, seller_headers, ad, get_subject):
    await client.delete(f"/classifieds/{ad.id}", headers=seller_headers)

    assert await get_subject() is None


async def test_message_hides_a_removed_ad(database, get_subject):
    await database.execute(update(ClassifiedAd).values(removed_at=get_current_time()))

    assert await get_subject() is None
