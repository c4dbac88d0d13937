"""A block hides the author from the viewer on each surface, whichever of them made it."""

import pytest

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ApiError
from pacefolk.groups.models import MembershipStatus
from tests.factories.classifieds import create_classified_ad
from tests.factories.comments import create_comment
from tests.factories.groups import create_group, create_membership
from tests.factories.messages import create_message
from tests.factories.posts import create_post
from tests.factories.routes import create_route
from tests.factories.runs import create_run
from tests.factories.users import create_user

# Each path's response contains the marker until the block. Both are formatted with the ids.
SURFACES = {
    "discover": ("/discover?segment=runners", "{author}"),
    "profile": ("/users/{author}", "Bio of the author"),
    "profile_runs": ("/users/{author}/runs", "{run}"),
    "followers": ("/users/{third_user}/followers", "{author}"),
    "run_list": ("/runs", "{run}"),
    "run_detail": ("/runs/{run}", "Riverside easy 8"),
    "participants": ("/runs/{third_run}/participants", "{author}"),
    "participant_preview": ("/runs/{third_run}", "{author}"),
    "route_library": ("/routes", "{route}"),
    "route_detail": ("/routes/{route}", "Test route"),
    "comments": ("/runs/{third_run}/comments", "{comment}"),
    "feed_posts": ("/feed", "{post}"),
    "feed_runs": ("/feed", "{run}"),
    "classified_list": ("/classifieds", "{ad}"),
    "classified_detail": ("/classifieds/{ad}", "Trail shoes"),
    "conversations": ("/conversations", "{author}"),
    "thread": ("/conversations/{author}/messages", "{message}"),
    "notifications": ("/notifications", "{author}"),
    "group_members": ("/groups/{group}/members", "{author}"),
}


@pytest.fixture(params=["viewer_blocks_author", "author_blocks_viewer"])
def create_block(request, api, viewer, author):
    users = (viewer, author) if request.param == "viewer_blocks_author" else (author, viewer)

    async def send_block():
        assert (await api.block_user(*users)).status_code == 204

    return send_block


@pytest.fixture
async def ids(api, database, viewer, author):
    third_user = await create_user(database)
    third_run = await create_run(
        database, organiser=third_user, participants=[author, viewer], title="Third user's run"
    )
    group = await create_group(database, admin=third_user)
    await create_membership(database, group, author)
    await create_membership(database, group, viewer)
    rows = {
        "author": author,
        "third_user": third_user,
        "third_run": third_run,
        "group": group,
        "run": await create_run(database, organiser=author),
        "route": await create_route(database, owner=author),
        "comment": await create_comment(database, third_run, author),
        "post": await create_post(database, author=author),
        "ad": await create_classified_ad(database, seller=author),
        "message": await create_message(database, author, viewer),
    }
    await api.send_request(viewer, "PUT", f"/routes/{rows['route'].id}/unlock")
    await api.follow_user(viewer, author)
    await api.follow_user(author, viewer)
    await api.follow_user(author, third_user)
    return {name: row.id for name, row in rows.items()}


@pytest.mark.parametrize("surface", SURFACES)
async def test_block_hides_author(api, viewer, ids, create_block, surface):
    path, marker = (template.format(**ids) for template in SURFACES[surface])
    assert marker in (await api.send_request(viewer, "GET", path)).text

    await create_block()

    response = await api.send_request(viewer, "GET", path)
    assert response.status_code in (200, 404)
    assert marker not in response.text


async def test_block_refuses_messages(database, viewer, author, create_block):
    await create_block()

    with pytest.raises(ApiError) as error:
        await create_message(database, author, viewer)

    assert error.value.code == ErrorCode.RECIPIENT_UNAVAILABLE


async def test_block_suppresses_new_notifications(api, database, viewer, author, create_block):
    run = await create_run(database, participants=[author, viewer])
    await create_block()

    body = {"clientId": "comment-1", "text": "See you there"}
    response = await api.send_request(author, "POST", f"/runs/{run.id}/comments", body)

    assert response.is_success
    assert await api.list_notification_kinds(viewer) == []


async def test_block_ends_follow(api, viewer, author, create_block):
    await api.follow_user(viewer, author)

    await create_block()

    await api.unblock_user(viewer, author)
    await api.unblock_user(author, viewer)
    assert await api.list_items(viewer, f"/users/{viewer.id}/following") == []


async def test_block_frees_capacity_of_personal_run(api, database, viewer, author, create_block):
    run = await create_run(database, organiser=author, participants=[viewer], capacity=2)

    await create_block()

    detail = await api.get_run(author, run)
    assert (detail["participantCount"], detail["status"]) == (1, "scheduled")


async def test_block_ends_waitlist_entry(api, database, viewer, author, create_block):
    participant = await create_user(database)
    run = await create_run(database, organiser=author, participants=[participant], capacity=2)
    await api.join_waitlist(viewer, run)

    await create_block()

    await api.leave_run(participant, run)
    assert (await api.get_run(author, run))["participantCount"] == 1


async def test_block_keeps_both_on_third_users_run(api, database, viewer, author, create_block):
    run = await create_run(database, participants=[author, viewer])

    await create_block()

    assert (await api.get_run(viewer, run))["participantCount"] == 3


async def test_block_keeps_participation_in_group_run(api, database, viewer, author, create_block):
    group = await create_group(database, admin=author)
    run = await create_run(database, organiser=author, participants=[viewer], group_id=group.id)

    await create_block()

    assert (await api.get_run(viewer, run))["participantCount"] == 2


async def test_cancellation_notice_passes_block(api, database, viewer, author, create_block):
    group = await create_group(database, admin=author)
    run = await create_run(database, organiser=author, participants=[viewer], group_id=group.id)
    await create_block()

    await api.cancel_run(author, run)

    assert await api.list_notification_kinds(viewer) == ["run_cancelled"]


@pytest.mark.parametrize(
    ("list_name", "status"),
    [
        ("members", MembershipStatus.MEMBER),
        ("bans", MembershipStatus.BANNED),
    ],
)
async def test_admin_list_shows_blocked_user(
    api, database, viewer, author, create_block, list_name, status
):
    group = await create_group(database, admin=viewer)
    await create_membership(database, group, author, status=status)

    await create_block()

    response = await api.send_request(viewer, "GET", f"/groups/{group.id}/{list_name}")
    assert author.display_name in response.text
