"""A non-manager can change nothing, and can read nothing that is for managers."""

import pytest

from tests.factories.organisations import add_manager, create_organisation
from tests.organisations.support import build_event_body, build_organisation_body
from tests.responses import get_error

MANAGER_REQUESTS = [
    ("PUT", "/organisations/{club}", build_organisation_body()),
    ("DELETE", "/organisations/{club}", None),
    ("PUT", "/organisations/{club}/verification-request", {"registrationNumber": "802400-1234"}),
    ("GET", "/organisations/{club}/managers", None),
    ("GET", "/organisations/{club}/manager-candidates", None),
    ("PUT", "/organisations/{club}/managers/{caller}", None),
    ("DELETE", "/organisations/{club}/managers/{manager}", None),
    ("GET", "/organisations/{club}/promotions", None),
    ("PUT", "/events/{event}", build_event_body()),
    ("PUT", "/events/{event}/promotion", {"lastDate": "2099-01-01"}),
    ("DELETE", "/events/{event}/promotion", None),
    ("PUT", "/runs/{event}", build_event_body(capacity=10)),
    ("POST", "/runs/{event}/cancellation", {"reason": "Storm"}),
    ("PUT", "/runs/{event}/organiser", {}),
    ("DELETE", "/runs/{event}/participants/{manager}", None),
]


@pytest.mark.parametrize(("method", "path", "body"), MANAGER_REQUESTS)
async def test_manager_of_another_organisation_gets_403(
    api, database, manager, runner, club, event, method, path, body
):
    await create_organisation(database, manager=runner)
    url = path.format(club=club.id, event=event.id, caller=runner.id, manager=manager.id)

    response = await api.send_request(runner, method, url, body)

    assert response.status_code == 403


async def test_non_manager_cannot_publish(api, runner, club, subscription):
    assert get_error(await api.post_event(runner, club)) == (403, "not_organisation_manager")


async def test_former_manager_cannot_cancel_their_event(api, database, manager, club, event):
    await api.remove_manager(await add_manager(database, club), club, manager)

    assert (await api.cancel_run(manager, event)).status_code == 403


async def test_second_manager_deletes_a_comment_on_an_event(api, database, runner, club, event):
    path = f"/runs/{event.id}/comments"
    body = {"clientId": "comment-key", "text": "Is there a bag drop?"}
    comment = (await api.send_request(runner, "POST", path, body)).json()
    second_manager = await add_manager(database, club)

    response = await api.send_request(second_manager, "DELETE", f"{path}/{comment['id']}")

    assert response.status_code == 204
