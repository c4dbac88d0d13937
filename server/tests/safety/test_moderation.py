import asyncio
from datetime import datetime

import pytest
from sqlalchemy import select

from pacefolk.core.clock import get_current_time
from pacefolk.realtime.hub import CloseCode
from pacefolk.runs.models import RunSeries, RunType
from pacefolk.safety.models import ReportTargetType
from tests.factories.groups import create_group, create_membership
from tests.factories.organisations import add_manager, create_organisation
from tests.factories.posts import create_post
from tests.factories.runs import create_run
from tests.factories.users import build_auth_headers, create_user
from tests.messages.sockets import connect_user, receive_close_code, serve_app
from tests.polling import wait_until
from tests.responses import get_error
from tests.runs.support import get_participant_ids
from tests.safety.support import create_target

REMOVABLE_TYPES = sorted(set(ReportTargetType) - {ReportTargetType.USER})


@pytest.fixture
def remove_target(api, viewer, moderator):
    async def report_and_remove(target_type, target):
        await api.post_report(viewer, target_type, target)
        await api.decide_oldest_report(moderator, "remove_content")

    return report_and_remove


@pytest.fixture
def suspend_author(api, author, viewer, moderator):
    async def report_and_suspend():
        await api.post_report(viewer, "user", author)
        await api.decide_oldest_report(moderator, "suspend_user")

    return report_and_suspend


@pytest.mark.parametrize("decision", ["dismiss", "remove_content", "suspend_user"])
async def test_decision_records_moderator_and_time(api, author, viewer, moderator, decision):
    await api.post_report(viewer, "user", author)
    start_time = get_current_time()

    await api.decide_oldest_report(moderator, decision)

    [report] = await api.list_reports(moderator, is_decided=True)
    assert (report["decision"], report["decidedBy"]["id"]) == (decision, str(moderator.id))
    assert start_time <= datetime.fromisoformat(report["decidedAt"]) <= get_current_time()


async def test_dismissal_keeps_content(api, database, author, viewer, moderator):
    run = await create_run(database, organiser=author)
    await api.post_report(viewer, "run", run)

    await api.decide_oldest_report(moderator, "dismiss")

    assert (await api.get_run(viewer, run))["status"] == "scheduled"


@pytest.mark.parametrize(("decision", "open_count"), [("dismiss", 1), ("remove_content", 0)])
async def test_only_removal_closes_other_reports_of_target(
    api, database, author, viewer, moderator, decision, open_count
):
    await api.post_report(viewer, "user", author)
    await api.post_report(await create_user(database), "user", author)

    await api.decide_oldest_report(moderator, decision)

    assert len(await api.list_reports(moderator)) == open_count


async def test_one_of_two_concurrent_decisions_wins(api, author, viewer, moderator):
    await api.post_report(viewer, "user", author)
    [report] = await api.list_reports(moderator)

    responses = await asyncio.gather(
        api.decide_report(moderator, report, "dismiss"),
        api.decide_report(moderator, report, "remove_content"),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize("target_type", REMOVABLE_TYPES)
async def test_removal_hides_target(api, database, author, viewer, remove_target, target_type):
    target = await create_target(database, target_type, author, viewer)

    await remove_target(target_type, target)

    # Reporting reads each type through the visibility query that its screens use.
    assert get_error(await api.post_report(viewer, target_type, target)) == (404, "not_found")


async def test_removal_of_profile_clears_bio(api, author, viewer, remove_target):
    await remove_target("user", author)

    assert (await api.send_request(viewer, "GET", f"/users/{author.id}")).json()["bio"] == ""


async def test_removal_notifies_author(api, database, author, remove_target):
    await remove_target("post", await create_post(database, author=author))

    assert await api.list_notification_kinds(author) == ["content_removed"]


async def test_removal_of_run_notifies_participants(api, database, viewer, remove_target):
    await remove_target("run", await create_run(database, participants=[viewer]))

    assert await api.list_notification_kinds(viewer) == ["run_cancelled"]


async def test_removal_of_run_removes_its_series(api, database, author, viewer, remove_target):
    runs = await api.plan_series(author)

    await remove_target("run", runs[2])

    [series] = await database.fetch_all(select(RunSeries))
    assert series.ended_at is not None
    assert await api.list_items(viewer, "/runs") == []


async def test_removal_of_group_cancels_its_runs(api, database, author, viewer, remove_target):
    group = await create_group(database, admin=author)
    run = await create_run(database, organiser=author, group_id=group.id)

    await remove_target("group", group)

    assert (await api.get_run(viewer, run))["status"] == "cancelled"


async def test_removal_of_organisation_cancels_events(api, database, author, viewer, remove_target):
    organisation = await create_organisation(database, manager=author)
    await create_run(
        database, organiser=author, organisation_id=organisation.id, participants=[viewer]
    )

    await remove_target("organisation", organisation)

    assert await api.list_notification_kinds(viewer) == ["run_cancelled"]


async def test_suspension_revokes_sessions(client, database, author, suspend_author):
    headers = await build_auth_headers(database, author)

    await suspend_author()

    assert get_error(await client.get("/me/account", headers=headers)) == (401, "unauthenticated")


async def test_suspension_closes_socket(database, author, suspend_author):
    async with serve_app(database.settings) as app:
        await wait_until(lambda: app.state.event_hub.is_listening)
        async with connect_user(app.state.port, database, author) as connection:
            await suspend_author()

            assert await receive_close_code(connection) == CloseCode.UNAUTHENTICATED


async def test_suspension_hides_profile(api, author, viewer, suspend_author):
    await suspend_author()

    assert (await api.send_request(viewer, "GET", f"/users/{author.id}")).status_code == 404


async def test_suspension_cancels_personal_run(api, database, author, viewer, suspend_author):
    await create_run(database, organiser=author, participants=[viewer])

    await suspend_author()

    assert await api.list_notification_kinds(viewer) == ["run_cancelled"]


async def test_suspended_user_is_not_promoted(api, database, author, viewer, suspend_author):
    run = await create_run(database, participants=[viewer], capacity=2)
    await api.join_waitlist(author, run)
    await suspend_author()

    await api.leave_run(viewer, run)

    assert await get_participant_ids(database, run) == {run.organiser_id}


async def test_suspension_passes_event_to_another_manager(
    api, database, author, viewer, suspend_author
):
    organisation = await create_organisation(database, manager=author)
    successor = await add_manager(database, organisation)
    event = await create_run(
        database, organiser=author, type=RunType.RACE, organisation_id=organisation.id
    )

    await suspend_author()

    assert (await api.get_run(viewer, event))["organiser"]["id"] == str(successor.id)


async def test_event_of_suspended_only_manager_has_no_contact(
    api, database, author, viewer, suspend_author
):
    organisation = await create_organisation(database, manager=author)
    event = await create_run(
        database, organiser=author, type=RunType.RACE, organisation_id=organisation.id
    )

    await suspend_author()

    detail = await api.get_run(viewer, event)
    assert (detail["status"], detail["organiser"]) == ("scheduled", None)


async def test_suspension_hands_over_admin_role(api, database, author, viewer, suspend_author):
    group = await create_group(database, admin=author)
    await create_membership(database, group, viewer)

    await suspend_author()

    response = await api.send_request(viewer, "GET", f"/groups/{group.id}")
    assert response.json()["viewerStatus"] == "admin"
