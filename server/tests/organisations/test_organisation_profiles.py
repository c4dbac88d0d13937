import pytest

from pacefolk.core.clock import get_current_time
from pacefolk.subscriptions.models import Plan
from tests.factories.media import create_photo
from tests.factories.organisations import add_manager, create_organisation
from tests.factories.subscriptions import create_subscription
from tests.factories.towns import GOTHENBURG, build_point_north
from tests.responses import get_error, get_item_ids


async def list_pins(api, user):
    return (await api.send_request(user, "GET", "/discover/pins?segment=clubs")).json()


async def test_creator_is_the_first_manager(api, runner):
    organisation = (await api.post_organisation(runner)).json()

    response = await api.send_request(runner, "GET", "/me/organisations")

    assert get_item_ids(response) == [organisation["id"]]


async def test_pin_defaults_to_the_town_centre(api, runner):
    await api.post_organisation(runner)

    [pin] = await list_pins(api, runner)

    assert pin["lat"] == pytest.approx(GOTHENBURG["lat"])


async def test_pin_is_at_the_chosen_position(api, runner):
    position = {"label": "Clubhouse", **build_point_north(3)}
    await api.post_organisation(runner, position=position)

    [pin] = await list_pins(api, runner)

    assert pin["lat"] == pytest.approx(position["lat"])


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": "  "},
        {"activities": []},
        {"position": {"label": "Clubhouse", **build_point_north(60)}},
        {"websiteUrl": "javascript:alert(1)"},
    ],
)
async def test_create_organisation_rejects_invalid_input(api, runner, overrides):
    assert get_error(await api.post_organisation(runner, **overrides)) == (422, "invalid_request")


async def test_logo_must_be_an_own_upload(api, database, manager, runner, club):
    photo = await create_photo(database, runner)

    response = await api.update_organisation(manager, club, logoId=str(photo.id))

    assert get_error(response) == (422, "invalid_media")


async def test_another_manager_can_keep_the_logo(api, database, manager, club):
    logo_id = str((await create_photo(database, manager)).id)
    await api.update_organisation(manager, club, logoId=logo_id)

    response = await api.update_organisation(
        await add_manager(database, club), club, logoId=logo_id
    )

    assert response.status_code == 204


async def test_management_is_hidden_from_a_non_manager(api, runner, club, subscription):
    assert (await api.get_organisation(runner, club))["management"] is None


async def test_subscription_status_follows_the_clock(api, manager, subscription, time_machine):
    time_machine.move_to(subscription.expires_at)

    response = await api.send_request(manager, "GET", "/me/organisations")

    assert response.json()["items"][0]["subscriptionStatus"] == "expired"


async def test_removed_organisation_returns_404(api, database, runner):
    organisation = await create_organisation(database, removed_at=get_current_time())

    response = await api.request_organisation(runner, "GET", organisation)

    assert get_error(response) == (404, "not_found")


async def test_deleting_an_organisation_cancels_its_upcoming_events(
    api, manager, runner, club, event
):
    await api.request_organisation(manager, "DELETE", club)

    assert (await api.get_run(runner, event))["status"] == "cancelled"


async def test_name_search_finds_an_organisation_without_accents(api, runner, club):
    response = await api.send_request(runner, "GET", "/name-search?query=loparklubb")

    assert [item["id"] for item in response.json()["organisations"]] == [str(club.id)]


async def test_name_search_omits_a_removed_organisation(api, database, runner):
    await create_organisation(database, removed_at=get_current_time())

    response = await api.send_request(runner, "GET", "/name-search?query=Majorna")

    assert response.json()["organisations"] == []


async def test_creator_follows_the_organisation(api, manager):
    assert (await api.post_organisation(manager)).json()["isFollowed"]


async def test_active_plan_prevents_a_kind_with_another_plan(api, database, runner):
    club = await create_organisation(database, manager=runner)
    await create_subscription(database, club)

    response = await api.update_organisation(runner, club, kind="organiser")

    assert get_error(response) == (409, "kind_not_in_plan")


async def test_active_plan_allows_a_kind_with_the_same_plan(api, database, runner):
    shop = await create_organisation(database, manager=runner, kind="shop")
    await create_subscription(database, shop, plan=Plan.ORGANISATION)

    await api.update_organisation(runner, shop, kind="organiser")

    assert (await api.get_organisation(runner, shop))["kind"] == "organiser"


async def test_expired_plan_allows_any_kind(api, database, runner):
    club = await create_organisation(database, manager=runner)
    await create_subscription(database, club, expires_at=get_current_time())

    await api.update_organisation(runner, club, kind="organiser")

    assert (await api.get_organisation(runner, club))["kind"] == "organiser"
