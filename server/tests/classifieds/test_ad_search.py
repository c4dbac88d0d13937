import pytest

from pacefolk.classifieds.models import ClassifiedCategory
from pacefolk.core.clock import get_current_time
from tests.factories.classifieds import create_classified_ad
from tests.factories.towns import build_point_north, create_town
from tests.factories.users import create_user
from tests.responses import get_item_ids


@pytest.fixture
def search_ads(client, buyer_headers):
    return lambda **params: client.get("/classifieds", headers=buyer_headers, params=params)


async def test_pages_newest_first(database, search_ads):
    ads = [await create_classified_ad(database) for _ in range(3)]

    first_page = await search_ads(limit=2)
    second_page = await search_ads(limit=2, cursor=first_page.json()["nextCursor"])

    item_ids = get_item_ids(first_page) + get_item_ids(second_page)
    assert item_ids == [str(ad.id) for ad in reversed(ads)]


@pytest.mark.parametrize("query", ["PANNLAMPA", "vattentat pann", " 400  lumen ", "electronics"])
async def test_finds_every_word_in_any_order(database, search_ads, query):
    await create_classified_ad(database)
    ad = await create_classified_ad(
        database,
        title="Pannlampa 400",
        description="Vattentät, many lumen",
        category=ClassifiedCategory.ELECTRONICS,
    )

    assert get_item_ids(await search_ads(query=query)) == [str(ad.id)]


async def test_treats_a_percent_sign_as_text(database, search_ads):
    await create_classified_ad(database)

    assert get_item_ids(await search_ads(query="%")) == []


async def test_filters_by_category(database, search_ads):
    await create_classified_ad(database)
    pack = await create_classified_ad(database, category=ClassifiedCategory.PACKS)

    assert get_item_ids(await search_ads(category="packs")) == [str(pack.id)]


@pytest.mark.parametrize(("radius_km", "expected_count"), [(10, 0), (25, 1)])
async def test_filters_by_area(database, search_ads, radius_km, expected_count):
    town = await create_town(database, **build_point_north(18))
    await create_classified_ad(database, town_id=town.id)

    assert len(get_item_ids(await search_ads(radiusKm=radius_km))) == expected_count


async def test_around_me_includes_the_town_of_the_position(client, database, buyer_headers):
    ad = await create_classified_ad(database)
    headers = buyer_headers | {"X-Position": "{lat},{lng}".format(**build_point_north(7))}

    response = await client.get("/classifieds?isAroundMe=true&radiusKm=5", headers=headers)

    assert get_item_ids(response) == [str(ad.id)]


async def test_omits_removed_ads_and_suspended_sellers(database, search_ads):
    await create_classified_ad(database, removed_at=get_current_time())
    suspended_seller = await create_user(database, suspended_at=get_current_time())
    await create_classified_ad(database, seller=suspended_seller)

    assert get_item_ids(await search_ads()) == []
