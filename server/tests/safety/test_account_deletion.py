import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, text

from pacefolk.accounts.models import Account
from pacefolk.core.clock import get_current_time
from pacefolk.groups.models import Group, Membership
from pacefolk.organisations.models import Organisation, OrganisationManager
from pacefolk.runs.models import Run, RunStatus
from pacefolk.runs.participation import join_run, join_waitlist
from pacefolk.safety.account_deletion import delete_account
from tests.factories.comments import create_comment
from tests.factories.groups import create_group, create_membership
from tests.factories.media import create_photo
from tests.factories.organisations import add_manager, create_organisation
from tests.factories.runs import create_run
from tests.factories.users import build_auth_headers, create_account, create_user
from tests.responses import get_error
from tests.runs.support import get_participant_ids, list_runs

LOCK_WAIT_TIMEOUT_SEC = 30
SELECT_WAITING_BACKENDS = text(
    "SELECT pid FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def commit_during_request(database, session, request):
    """Start request, commit session once request waits for one of its locks, return the result."""
    await session.flush()
    task = asyncio.create_task(request)
    async with asyncio.timeout(LOCK_WAIT_TIMEOUT_SEC):
        while True:
            if await database.fetch_all(SELECT_WAITING_BACKENDS):
                break
            await asyncio.sleep(0.01)
    await session.commit()
    return await task


async def test_deletion_revokes_every_session(api, client, database, author):
    headers = await build_auth_headers(database, author)

    await api.delete_account(author)

    assert get_error(await client.get("/me/account", headers=headers)) == (401, "unauthenticated")


async def test_account_without_profile_is_deleted(api, database):
    account = await create_account(database)

    await api.delete_account(account)

    assert await database.get(Account, account.id) is None


async def test_comment_stays_without_author(api, database, author, viewer):
    run = await create_run(database)
    await create_comment(database, run, author, text="See you there")

    await api.delete_account(author)

    [comment] = await api.list_items(viewer, f"/runs/{run.id}/comments")
    assert (comment["text"], comment["author"]) == ("See you there", None)


async def test_freed_capacity_goes_to_waitlist(api, database, author, viewer):
    run = await create_run(database, participants=[author], capacity=2)
    await api.join_waitlist(viewer, run)

    await api.delete_account(author)

    assert await get_participant_ids(database, run) == {run.organiser_id, viewer.id}


async def test_participant_count_of_past_run_decreases(api, database, author):
    last_week = get_current_time() - timedelta(weeks=1)
    run = await create_run(database, participants=[author], starts_at=last_week)

    await api.delete_account(author)

    assert (await database.get(Run, run.id)).participant_count == 1


async def test_concurrent_join_is_not_counted(api, database, author):
    run = await create_run(database)

    async with database.session_factory() as session:
        await join_run(session, author, run.id)
        await commit_during_request(database, session, api.delete_account(author))

    assert (await database.get(Run, run.id)).participant_count == 1


async def test_capacity_of_concurrent_join_goes_to_waitlist(api, database, author, viewer):
    run = await create_run(database, capacity=2)

    async with database.session_factory() as session:
        await join_run(session, author, run.id)
        await join_waitlist(session, viewer, run.id)
        await commit_during_request(database, session, api.delete_account(author))

    assert await get_participant_ids(database, run) == {run.organiser_id, viewer.id}


async def test_report_of_retained_comment_stays_open(api, database, author, viewer, moderator):
    comment = await create_comment(database, await create_run(database), author)
    await api.post_report(viewer, "comment", comment)

    await api.delete_account(author)

    [report] = await api.list_reports(moderator)
    assert (report["targetId"], report["author"]) == (str(comment.id), None)


@pytest.mark.parametrize(("has_other_manager", "expected_count"), [(True, 1), (False, 0)])
async def test_report_of_organisation_stays_only_with_the_organisation(
    api, database, author, viewer, moderator, has_other_manager, expected_count
):
    organisation = await create_organisation(database, manager=author)
    if has_other_manager:
        await add_manager(database, organisation)
    await api.post_report(viewer, "organisation", organisation)

    await api.delete_account(author)

    assert len(await api.list_reports(moderator)) == expected_count


async def test_personal_run_is_cancelled_with_notice(api, database, author, viewer):
    await create_run(database, organiser=author, participants=[viewer])

    await api.delete_account(author)

    [notice] = await api.list_items(viewer, "/notifications")
    assert notice["title"] == "Riverside easy 8 is cancelled"
    assert "The organiser has left Pacefolk." in notice["body"]


async def test_every_occurrence_of_series_is_cancelled(api, database, author):
    await api.plan_series(author)

    await api.delete_account(author)

    assert {run.status for run in await list_runs(database)} == {RunStatus.CANCELLED}


async def test_group_run_passes_to_another_admin(api, database, author, viewer):
    group = await create_group(database, admin=author)
    await create_membership(database, group, await create_user(database))
    await create_membership(database, group, viewer, is_admin=True)
    run = await create_run(database, organiser=author, group_id=group.id)

    await api.delete_account(author)

    detail = await api.get_run(viewer, run)
    assert (detail["status"], detail["organiser"]["id"]) == ("scheduled", str(viewer.id))


async def test_last_admin_role_passes_to_earliest_member(api, database, author, viewer):
    group = await create_group(database, admin=author)
    await create_membership(database, group, viewer)
    await create_membership(database, group, await create_user(database))

    await api.delete_account(author)

    admin_ids = await database.fetch_all(select(Membership.user_id).where(Membership.is_admin))
    assert admin_ids == [viewer.id]


async def test_group_is_removed_when_both_admins_leave_at_once(api, database, author, viewer):
    group = await create_group(database, admin=author)
    await create_membership(database, group, viewer, is_admin=True)
    await create_run(database, organiser=author, group_id=group.id, participants=[viewer])

    await asyncio.gather(api.delete_account(author), api.delete_account(viewer))

    assert await database.get(Group, group.id) is None


async def test_organisation_without_other_manager_is_removed(api, database, author):
    organisation = await create_organisation(database, manager=author)

    await api.delete_account(author)

    assert await database.get(Organisation, organisation.id) is None


async def test_organisation_with_other_manager_keeps_logo(api, database, author, viewer):
    logo = await create_photo(database, author)
    organisation = await create_organisation(database, manager=author, logo_id=logo.id)
    await database.add(OrganisationManager(organisation_id=organisation.id, user_id=viewer.id))

    await api.delete_account(author)

    assert (await api.client.get(organisation.logo.url)).status_code == 200


async def test_write_by_user_being_deleted_is_refused(client, database, author, viewer):
    headers = await build_auth_headers(database, author)

    async with database.session_factory() as session:
        await delete_account(session, database.settings.media_directory, author.id)
        request = client.put(f"/users/{viewer.id}/follow", headers=headers)
        response = await commit_during_request(database, session, request)

    assert get_error(response) == (404, "not_found")


async def test_write_about_user_being_deleted_is_refused(api, database, author, viewer):
    async with database.session_factory() as session:
        await delete_account(session, database.settings.media_directory, author.id)
        response = await commit_during_request(database, session, api.block_user(viewer, author))

    assert get_error(response) == (404, "not_found")
