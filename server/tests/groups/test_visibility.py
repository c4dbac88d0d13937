"""Every operation that reads or changes a members-only run, for every kind of viewer.

To cover a new operation, add a row to ACCESS_CASES if it addresses one run, or to LISTING_CASES if
its response can include runs. Add the rows and ids that it needs to create_scenario.
"""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import uuid4

import pytest

from tests.groups.openapi_operations import OPERATIONS
from tests.groups.visibility_scenario import (
    MEMBER_ROLES,
    NON_MEMBER_ROLES,
    RUN_TITLE,
    create_scenario,
)
from tests.responses import get_error
from tests.runs.support import build_run_body


def has_run_title(response):
    return RUN_TITLE in response.text


def has_nonzero_count(response):
    return response.json()["count"] > 0


def has_suggestion(response):
    return response.json()["suggestion"] is not None


@dataclass(frozen=True)
class AccessCase:
    """The member is a participant, and the admin is the organiser."""

    operation_id: str
    member_status: int
    admin_status: int
    body: dict | None = None
    params: dict | None = None


@dataclass(frozen=True)
class ListingCase:
    operation_id: str
    params: dict | None = None
    reveals_run: Callable = has_run_title
    is_revealed_to_members: bool = True
    body: dict | None = None


ACCESS_CASES = [
    AccessCase("get_run", 200, 200),
    AccessCase("get_run_calendar_file", 200, 200),
    AccessCase("list_participants", 200, 200),
    AccessCase("join_run", 204, 204),
    AccessCase("leave_run", 204, 409),
    AccessCase("join_waitlist", 204, 204),
    AccessCase("leave_waitlist", 204, 204),
    AccessCase("remove_participant", 403, 204),
    AccessCase("update_run", 403, 204, build_run_body()),
    AccessCase("cancel_run", 403, 204, {"reason": "Ice on the trails"}),
    AccessCase("take_over_run", 403, 204, {}),
    AccessCase("create_run", 403, 201, build_run_body(routeSourceRunId="$run_id")),
    AccessCase("update_event", 403, 403, build_run_body(type="race")),
    AccessCase("promote_event", 403, 403, {"lastDate": "2099-01-01"}),
    AccessCase("end_promotion", 403, 403),
    AccessCase(
        "create_event",
        403,
        403,
        build_run_body(type="race", organisationId="$organisation_id", routeSourceRunId="$run_id"),
    ),
    AccessCase("list_comments", 200, 200),
    AccessCase("create_comment", 201, 201, {"clientId": uuid4().hex, "text": "See you there"}),
    AccessCase("delete_comment", 204, 204),
    AccessCase("get_notification", 200, 200),
]

LISTING_CASES = [
    ListingCase("list_runs"),
    ListingCase("list_runs", {"isFromOwnGroups": True}),
    ListingCase("list_runs", {"radiusKm": 5}, has_suggestion),
    ListingCase("list_runs", {"activities": "hiking"}, has_suggestion),
    ListingCase("count_runs", reveals_run=has_nonzero_count),
    ListingCase("search_names", {"query": "hill repeats"}),
    ListingCase("search_names", {"query": "Skatås"}),
    ListingCase("list_own_runs", {"category": "past"}),
    ListingCase("list_profile_runs", {"user_id": "$organiser_id"}, is_revealed_to_members=False),
    ListingCase("list_discover_results", {"segment": "groups"}),
    ListingCase("list_organisation_events", is_revealed_to_members=False),
    ListingCase("list_feed_items"),
    ListingCase("get_group"),
    ListingCase("list_group_runs"),
    ListingCase("list_own_groups"),
    ListingCase("list_notifications"),
    ListingCase("count_unread_notifications", reveals_run=has_nonzero_count),
]


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=[case.operation_id for case in cases])


def test_every_operation_that_takes_a_run_id_has_an_access_case():
    expected_ids = {name for name, operation in OPERATIONS.items() if operation.takes_run_id}

    assert expected_ids - {case.operation_id for case in ACCESS_CASES} == set()


def test_every_operation_that_returns_a_run_has_a_case():
    expected_ids = {name for name, operation in OPERATIONS.items() if operation.returns_run}

    assert expected_ids - {case.operation_id for case in ACCESS_CASES + LISTING_CASES} == set()


@parametrize_cases(ACCESS_CASES + LISTING_CASES)
async def test_operation_returns_401_when_signed_out(api, admin, case):
    scenario = await create_scenario(api, admin, "signed_out")

    assert get_error(await scenario.send_request(case)) == (401, "unauthenticated")


@parametrize_cases(ACCESS_CASES)
@pytest.mark.parametrize("role", NON_MEMBER_ROLES)
async def test_hidden_run_returns_the_404_of_a_missing_run(api, admin, role, case):
    scenario = await create_scenario(api, admin, role)
    missing_ids = {name: uuid4() for name in scenario.ids}
    expected_text = (await scenario.send_request(case, **missing_ids)).text
    for name, missing_id in missing_ids.items():
        expected_text = expected_text.replace(str(missing_id), str(scenario.ids[name]))

    response = await scenario.send_request(case)

    assert (response.status_code, response.text) == (404, expected_text)


@parametrize_cases(ACCESS_CASES)
@pytest.mark.parametrize("role", MEMBER_ROLES)
async def test_operation_finds_the_run_for_a_member(api, admin, role, case):
    scenario = await create_scenario(api, admin, role)

    response = await scenario.send_request(case)

    assert response.status_code == (case.admin_status if role == "admin" else case.member_status)


@parametrize_cases(LISTING_CASES)
@pytest.mark.parametrize("role", NON_MEMBER_ROLES + MEMBER_ROLES)
async def test_listing_reveals_the_run_only_to_a_member(api, admin, role, case):
    scenario = await create_scenario(api, admin, role)

    response = await scenario.send_request(case)

    assert response.status_code == 200
    assert case.reveals_run(response) == (role in MEMBER_ROLES and case.is_revealed_to_members)


@pytest.mark.parametrize("role", NON_MEMBER_ROLES)
async def test_no_get_operation_returns_the_run_title(api, admin, role):
    """Also reaches operations that have no case, if the scenario has their path parameters."""
    scenario = await create_scenario(api, admin, role)

    revealing_operation_ids = [
        operation_id
        for operation_id, operation in OPERATIONS.items()
        if operation.method == "GET"
        and operation.path_parameter_names <= scenario.ids.keys()
        and has_run_title(await scenario.send_request(ListingCase(operation_id)))
    ]

    assert revealing_operation_ids == []
