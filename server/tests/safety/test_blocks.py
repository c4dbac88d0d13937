import asyncio
from types import SimpleNamespace
from uuid import uuid4

from tests.factories.runs import create_run
from tests.factories.users import create_user
from tests.responses import get_error
from tests.runs.support import get_participant_ids


async def test_list_has_latest_block_first(api, database, viewer, author):
    other_user = await create_user(database)
    await api.block_user(viewer, author)
    await api.block_user(viewer, other_user)

    items = await api.list_items(viewer, "/me/blocks")

    assert [item["id"] for item in items] == [str(other_user.id), str(author.id)]


async def test_list_omits_blocks_by_others(api, viewer, author):
    await api.block_user(author, viewer)

    assert await api.list_items(viewer, "/me/blocks") == []


async def test_repeated_block_succeeds(api, viewer, author):
    await api.block_user(viewer, author)

    assert (await api.block_user(viewer, author)).status_code == 204


async def test_blocking_oneself_is_refused(api, viewer):
    assert get_error(await api.block_user(viewer, viewer)) == (422, "invalid_request")


async def test_blocking_unknown_user_returns_404(api, viewer):
    response = await api.block_user(viewer, SimpleNamespace(id=uuid4()))

    assert get_error(response) == (404, "not_found")


async def test_unblock_restores_profile(api, viewer, author):
    await api.block_user(viewer, author)

    await api.unblock_user(viewer, author)

    assert (await api.send_request(viewer, "GET", f"/users/{author.id}")).status_code == 200


async def test_unblock_keeps_other_users_block(api, viewer, author):
    await api.block_user(author, viewer)
    await api.block_user(viewer, author)

    await api.unblock_user(author, viewer)

    assert (await api.send_request(author, "GET", f"/users/{viewer.id}")).status_code == 404


async def test_blocked_participant_gets_removal_notice(api, database, viewer, author):
    await create_run(database, organiser=author, participants=[viewer])

    await api.block_user(author, viewer)

    assert await api.list_notification_kinds(viewer) == ["removed_from_run"]


async def test_join_concurrent_with_block_leaves_no_participation(api, database, viewer, author):
    runs = [await create_run(database, organiser=author) for _ in range(4)]

    await asyncio.gather(
        api.block_user(author, viewer), *(api.join_run(viewer, run) for run in runs)
    )

    for run in runs:
        assert await get_participant_ids(database, run) == {author.id}
