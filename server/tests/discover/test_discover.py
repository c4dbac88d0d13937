import pytest

from pacefolk.organisations.models import OrganisationKind
from tests.factories.groups import create_group
from tests.factories.organisations import create_organisation
from tests.factories.towns import GOTHENBURG, build_point_north, create_town
from tests.factories.users import create_auth_headers, create_user
from tests.responses import get_item_ids


@pytest.fixture
async def send_request(client, database):
    auth_headers = await create_auth_headers(database)

    async def get_discover(path="/discover", segment="runners", headers=None, **params):
        return await client.get(
            path, params={"segment": segment, **params}, headers=auth_headers | (headers or {})
        )

    return get_discover


async def test_runners_exclude_the_viewer_and_undiscoverable_users(database, send_request):
    discoverable_user = await create_user(database)
    await create_user(database, is_discoverable=False)

    assert get_item_ids(await send_request()) == [str(discoverable_user.id)]


async def test_pages_are_ordered_by_distance(database, send_request):
    distant_user = await create_user(database, town=await create_town(database))
    local_user = await create_user(database)

    first_page = await send_request(limit=1)
    second_page = await send_request(cursor=first_page.json()["nextCursor"])

    assert get_item_ids(first_page) == [str(local_user.id)]
    assert get_item_ids(second_page) == [str(distant_user.id)]


async def test_runners_exclude_towns_outside_the_radius(database, send_request):
    await create_user(database, town=await create_town(database, **build_point_north(11)))

    assert get_item_ids(await send_request(radiusKm=10)) == []


async def test_town_of_the_position_counts_at_any_radius(database, send_request):
    user = await create_user(database)
    position = build_point_north(8)

    response = await send_request(
        isAroundMe=True, radiusKm=5, headers={"X-Position": f"{position['lat']},{position['lng']}"}
    )

    assert get_item_ids(response) == [str(user.id)]


async def test_runners_match_both_activity_and_level(database, send_request):
    expected_user = await create_user(database, activities=["road", "trail"], level=4)
    await create_user(database, activities=["road"], level=4)
    await create_user(database, activities=["trail"], level=1)

    response = await send_request(activities=["trail", "hiking"], levels=[3, 4])

    assert get_item_ids(response) == [str(expected_user.id)]


async def test_groups_match_the_level(database, send_request):
    admin = await create_user(database)
    expected_group = await create_group(database, admin=admin, level=2)
    await create_group(database, admin=admin, level=5)

    response = await send_request(segment="groups", levels=[2])

    assert get_item_ids(response) == [str(expected_group.id)]


@pytest.mark.parametrize(
    ("segment", "expected_kinds"),
    [
        ("clubs", {"club", "organiser", "association"}),
        ("coaches", {"coach"}),
        ("shops", {"shop"}),
    ],
)
async def test_segment_lists_its_organisation_kinds(
    database, send_request, segment, expected_kinds
):
    for kind in OrganisationKind:
        await create_organisation(database, kind=kind)

    items = (await send_request(segment=segment)).json()["items"]

    assert {item["organisation"]["kind"] for item in items} == expected_kinds


async def test_pins_count_runners_at_the_town_centre(database, send_request):
    await create_user(database)
    await create_user(database)

    response = await send_request("/discover/pins")

    assert response.json() == [
        {"lat": GOTHENBURG["lat"], "lng": GOTHENBURG["lng"], "resultCount": 2}
    ]


async def test_pin_coordinates_select_its_results(database, send_request):
    town = await create_town(database)
    expected_user = await create_user(database, town=town)
    await create_user(database)

    response = await send_request(pinLat=town.lat, pinLng=town.lng)

    assert get_item_ids(response) == [str(expected_user.id)]
