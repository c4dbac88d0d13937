"""Deletes a user who has used every feature, and searches what remains."""

from datetime import timedelta
from types import SimpleNamespace

import pytest

from pacefolk.classifieds.models import ClassifiedAdPhoto
from pacefolk.core.clock import get_current_time
from pacefolk.groups.models import MembershipStatus
from pacefolk.organisations.models import OrganisationManager
from tests.database_dump import dump_tables
from tests.factories.classifieds import create_classified_ad
from tests.factories.comments import create_comment
from tests.factories.groups import create_group, create_membership
from tests.factories.media import create_photo, upload_file
from tests.factories.messages import create_message
from tests.factories.organisations import create_organisation
from tests.factories.posts import create_post
from tests.factories.routes import create_entitlement, create_route
from tests.factories.runs import create_run
from tests.factories.users import build_auth_headers, create_account, create_user

# Part of the user's name, e-mail and of every private text that they wrote.
MARKER = "zebrowski"
TEXT = f"Written by {MARKER}"


async def create_personal_content(api, database, user, viewer):
    photos = [await create_photo(database, user) for _ in range(4)]
    user.photo_id = photos[0].id
    await database.add(user)
    post = await create_post(database, author=user, text=TEXT, photo_id=photos[1].id)
    ad = await create_classified_ad(database, seller=user, title=TEXT)
    await database.add(ClassifiedAdPhoto(ad_id=ad.id, sort_index=0, media_id=photos[2].id))
    headers = await build_auth_headers(database, user)
    track = await upload_file(api.client, headers, f"<gpx>{TEXT}</gpx>".encode(), kind="track")
    route = await create_route(database, owner=user, name=TEXT, original_file_id=track.json()["id"])
    message = await create_message(database, user, viewer, text=TEXT)
    await create_message(database, viewer, user)
    await create_entitlement(database, user)
    await api.send_request(user, "POST", "/me/email-codes", {"email": f"new.{MARKER}@example.com"})
    await api.follow_user(user, viewer)
    await api.follow_user(viewer, user)
    await api.block_user(await create_user(database), user)
    await api.post_report(user, "user", viewer, details=TEXT)
    for target_type, target in [("user", user), ("post", post), ("message", message)]:
        await api.post_report(viewer, target_type, target)
    return route, [track.json()["id"], *(str(photo.id) for photo in photos)]


async def create_runs(api, database, user, viewer, route):
    own_run = await api.plan_run(user, description=TEXT, routeId=str(route.id), isWeekly=True)
    await api.join_run(viewer, own_run)
    cancelled_run = await create_run(database, organiser=user, participants=[viewer])
    await api.cancel_run(user, cancelled_run, reason=TEXT)
    last_week = get_current_time() - timedelta(weeks=1)
    past_run = await create_run(
        database, organiser=user, participants=[viewer], starts_at=last_week, description=TEXT
    )
    joined_run = await create_run(database, organiser=viewer)
    await api.join_run(user, joined_run)
    await create_comment(database, joined_run, user)
    return [own_run, cancelled_run, past_run, joined_run]


@pytest.fixture
async def scenario(api, database, viewer):
    account = await create_account(database, email=f"{MARKER}@example.com")
    user = await create_user(database, account=account, display_name=f"Q {MARKER}", bio=TEXT)
    route, media_ids = await create_personal_content(api, database, user, viewer)
    runs = await create_runs(api, database, user, viewer, route)

    group = await create_group(database, admin=user)
    await create_membership(database, group, viewer)
    runs.append(await api.plan_run(user, groupId=str(group.id)))
    await create_group(database, admin=user, description=TEXT)
    other_group = await create_group(database, admin=viewer)
    await create_membership(
        database, other_group, user, status=MembershipStatus.PENDING, answer=TEXT
    )

    organisation = await create_organisation(database, manager=user)
    await database.add(OrganisationManager(organisation_id=organisation.id, user_id=viewer.id))
    runs.append(await create_run(database, organiser=user, organisation_id=organisation.id))
    await create_organisation(database, manager=user, description=TEXT)
    return SimpleNamespace(
        user=user, media_ids=media_ids, runs=runs, group=group, organisation=organisation
    )


async def find_table_names(database, *needles):
    return {
        name
        for name, rows in (await dump_tables(database)).items()
        if any(needle in row.lower() for row in rows for needle in needles)
    }


def find_media_paths(database, media_ids):
    return [
        path
        for path in database.settings.media_directory.rglob("*.*")
        if MARKER.encode() in path.read_bytes() or path.name.startswith(tuple(media_ids))
    ]


async def test_no_table_holds_name_email_text_or_id(api, database, scenario):
    assert await find_table_names(database, MARKER) >= {
        *("accounts", "users", "messages", "posts", "classified_ads", "routes", "runs"),
        *("run_series", "memberships", "reports", "notifications", "outgoing_mails"),
    }

    await api.delete_account(scenario.user)

    assert await find_table_names(database, MARKER, str(scenario.user.id)) == set()


async def test_no_media_file_remains(api, database, scenario):
    assert len(find_media_paths(database, scenario.media_ids)) == 9

    await api.delete_account(scenario.user)

    assert find_media_paths(database, scenario.media_ids) == []


async def test_screens_of_other_users_still_open(api, viewer, moderator, scenario):
    await api.delete_account(scenario.user)

    run_suffixes = ["", "/participants", "/comments"]
    paths = [
        *(f"/runs/{run.id}{suffix}" for run in scenario.runs for suffix in run_suffixes),
        *(f"/groups/{scenario.group.id}{suffix}" for suffix in ["", "/members", "/runs"]),
        *(f"/organisations/{scenario.organisation.id}{suffix}" for suffix in ["", "/managers"]),
        *(f"/me/runs?category={category}" for category in ["going", "organising", "past"]),
        *(f"/users/{viewer.id}{suffix}" for suffix in ["", "/followers", "/following"]),
        *("/runs", "/routes", "/feed", "/classifieds", "/conversations", "/notifications"),
        *("/me/groups", "/discover?segment=runners", "/discover?segment=groups"),
    ]
    responses = {path: await api.send_request(viewer, "GET", path) for path in paths}
    assert [path for path, response in responses.items() if response.status_code != 200] == []
    assert [report["reporter"] for report in await api.list_reports(moderator)] == [None]
