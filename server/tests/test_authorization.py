"""Authorization of every operation in the OpenAPI file. A new operation must be classified here."""

from datetime import timedelta
from uuid import uuid4

import pytest

from pacefolk.core.clock import get_current_time
from pacefolk.follows.models import Follow
from pacefolk.groups.models import MembershipStatus
from pacefolk.notifications.models import Notification, NotificationKind
from pacefolk.organisations.models import OrganisationKind, OrganisationManager
from pacefolk.runs.models import RunType
from tests.database_dump import dump_tables
from tests.factories.classifieds import create_classified_ad
from tests.factories.comments import create_comment
from tests.factories.groups import create_group, create_membership
from tests.factories.messages import create_message
from tests.factories.organisations import create_organisation
from tests.factories.posts import create_post
from tests.factories.routes import create_entitlement, create_route
from tests.factories.runs import create_run
from tests.factories.towns import GOTHENBURG
from tests.factories.users import build_auth_headers, create_auth_headers, create_user
from tests.groups.openapi_operations import OPERATIONS
from tests.responses import get_error
from tests.runs.support import build_run_body

PUBLIC_OPERATIONS = {
    "check_health",
    "check_readiness",
    "download_photo",
    "list_identity_providers",
    "request_code",
    "reset_password",
    "sign_in",
    "sign_in_with_code",
    "sign_in_with_provider",
    "sign_up",
}

MODERATOR_OPERATIONS = sorted(
    name for name, operation in OPERATIONS.items() if operation.path.startswith("/moderation/")
)

# They store nothing, or change only rows that the caller's own id selects.
SELF_SCOPED_OPERATIONS = {
    *("sign_out", "sign_out_everywhere", "request_email_code", "confirm_email", "change_password"),
    *("save_own_profile", "set_discoverability", "delete_own_account", "submit_receipt"),
    *("set_notification_preference", "register_push_device", "upload_media"),
    *("follow_user", "unfollow_user", "follow_organisation", "unfollow_organisation"),
    *("block_user", "unblock_user", "create_report", "create_comment", "unlock_route"),
    *("create_group", "create_organisation", "create_route", "create_classified_ad"),
    *("join_group", "leave_group", "set_group_muted"),
    *("join_run", "leave_run", "join_waitlist", "leave_waitlist"),
    *("snap_leg", "look_up_elevations", "find_nearest_town"),
}

TOWN = {"townId": GOTHENBURG["id"]}
GROUP_BODY = TOWN | {"name": "Renamed", "activity": "road", "level": 1, "requiresApproval": True}
ORGANISATION_BODY = TOWN | {"kind": "association", "name": "Renamed", "activities": ["road"]}
AD_BODY = TOWN | {
    "title": "Renamed",
    "category": "shoes",
    "description": "",
    "priceCents": 100,
    "currency": "EUR",
    "photoIds": [],
}


def build_owner_requests(ids):
    """Return the body and the path overrides with which the owner's request succeeds."""
    event = {"run_id": ids["event_id"]}
    tomorrow = (get_current_time() + timedelta(days=1)).date()
    return {
        "create_run": (build_run_body(groupId=ids["group_id"]), {}),
        "update_run": (build_run_body(groupId=ids["group_id"]), {}),
        "cancel_run": ({"reason": "Ice"}, {}),
        "take_over_run": ({}, {}),
        "remove_participant": (None, {}),
        "delete_comment": (None, {}),
        "update_group": (GROUP_BODY, {}),
        "delete_group": (None, {}),
        "decide_membership_requests": (
            {"requestIds": [ids["request_id"]], "decision": "approve"},
            {},
        ),
        "remove_group_member": (None, {}),
        "grant_group_admin": (None, {}),
        "revoke_group_admin": (None, {}),
        "ban_from_group": (None, {}),
        "unban_from_group": (None, {}),
        "update_route": ({"name": "Renamed"}, {}),
        "delete_route": (None, {}),
        "update_organisation": (ORGANISATION_BODY, {}),
        "delete_organisation": (None, {}),
        "request_verification": ({"registrationNumber": "802400-1234"}, {}),
        "add_manager": (None, {"user_id": ids["applicant_id"]}),
        "remove_manager": (None, {}),
        "create_event": (build_run_body(type="race", organisationId=ids["organisation_id"]), {}),
        "update_event": (build_run_body(type="race"), event),
        "promote_event": ({"lastDate": str(tomorrow)}, event),
        "end_promotion": (None, event),
        "create_post": ({"text": "News", "organisationId": ids["organisation_id"]}, {}),
        "delete_post": (None, {}),
        "update_classified_ad": (AD_BODY, {}),
        "set_classified_ad_sold": ({"isSold": True}, {}),
        "delete_classified_ad": (None, {}),
        "mark_messages_read": ({"messageId": ids["message_id"]}, {}),
        "mark_notifications_read": ({"latestNotificationId": ids["notification_id"]}, {}),
    }


class RandomIds(dict):
    def __missing__(self, name):
        return str(uuid4())


OWNER_OPERATIONS = sorted(build_owner_requests(RandomIds()))


@pytest.fixture
async def owner(database):
    return await create_user(database)


@pytest.fixture
async def ids(database, owner):
    """The ids of owner's resources, by parameter name. user_id has a role in each of them."""
    member, applicant = await create_user(database), await create_user(database)
    group = await create_group(database, admin=owner)
    await create_membership(database, group, member)
    run = await create_run(database, organiser=owner, group_id=group.id, participants=[member])
    organisation = await create_organisation(
        database, manager=owner, kind=OrganisationKind.ASSOCIATION
    )
    await database.add(OrganisationManager(organisation_id=organisation.id, user_id=member.id))
    await database.add(Follow(follower_id=applicant.id, organisation_id=organisation.id))
    await create_entitlement(database, owner, plan="organisation", organisation_id=organisation.id)
    notification = Notification(recipient_id=owner.id, kind=NotificationKind.CONTENT_REMOVED)
    rows = {
        "user_id": member,
        "applicant_id": applicant,
        "group_id": group,
        "request_id": await create_membership(
            database, group, applicant, status=MembershipStatus.PENDING
        ),
        "run_id": run,
        "comment_id": await create_comment(database, run, owner),
        "route_id": await create_route(database, owner=owner),
        "organisation_id": organisation,
        "event_id": await create_run(
            database,
            organiser=owner,
            organisation_id=organisation.id,
            type=RunType.RACE,
            starts_at=get_current_time() + timedelta(days=10),
        ),
        "post_id": await create_post(database, author=owner),
        "ad_id": await create_classified_ad(database, seller=owner),
        "message_id": await create_message(database, member, owner),
        "notification_id": await database.add(notification),
    }
    return {name: str(row.id) for name, row in rows.items()}


def send_with_random_ids(client, name, headers=None):
    operation = OPERATIONS[name]
    return client.request(operation.method, operation.path.format_map(RandomIds()), headers=headers)


def send_owner_request(client, name, ids, headers):
    operation = OPERATIONS[name]
    body, path_overrides = build_owner_requests(ids)[name]
    path = operation.path.format_map(ids | path_overrides)
    return client.request(operation.method, path, headers=headers, json=body)


def test_openapi_file_has_every_operation_of_app(app):
    paths = app.openapi()["paths"].values()

    assert {item["operationId"] for path in paths for item in path.values()} == set(OPERATIONS)


def test_every_write_operation_is_classified():
    write_operations = {name for name, operation in OPERATIONS.items() if operation.method != "GET"}

    unclassified_operations = write_operations.difference(
        PUBLIC_OPERATIONS, MODERATOR_OPERATIONS, SELF_SCOPED_OPERATIONS, OWNER_OPERATIONS
    )

    assert unclassified_operations == set()


@pytest.mark.parametrize("name", sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS))
async def test_operation_refuses_signed_out_caller(client, name):
    assert get_error(await send_with_random_ids(client, name)) == (401, "unauthenticated")


@pytest.mark.parametrize("name", MODERATOR_OPERATIONS)
async def test_moderator_operation_refuses_other_users(client, database, name):
    response = await send_with_random_ids(client, name, await create_auth_headers(database))

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("name", OWNER_OPERATIONS)
async def test_owner_operation_accepts_owner(client, database, owner, ids, name):
    headers = await build_auth_headers(database, owner)

    response = await send_owner_request(client, name, ids, headers)

    assert response.is_success, response.text


@pytest.mark.parametrize("name", OWNER_OPERATIONS)
async def test_owner_operation_refuses_other_user(client, database, ids, name):
    headers = await create_auth_headers(database)
    expected_tables = await dump_tables(database)

    response = await send_owner_request(client, name, ids, headers)

    assert response.status_code in (403, 404), response.text
    assert await dump_tables(database) == expected_tables
