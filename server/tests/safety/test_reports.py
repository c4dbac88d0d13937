import pytest
from sqlalchemy import delete

from pacefolk.feed.models import Post
from pacefolk.media.cleanup import delete_user_media
from pacefolk.organisations.models import OrganisationManager
from pacefolk.safety.models import ReportTargetType
from pacefolk.safety.reports import MAX_REPORTS_PER_WINDOW
from tests.factories.comments import create_comment
from tests.factories.groups import create_group, create_membership
from tests.factories.media import create_photo
from tests.factories.messages import create_message
from tests.factories.organisations import create_organisation
from tests.factories.posts import create_post
from tests.factories.routes import create_route
from tests.factories.runs import create_run
from tests.factories.users import create_user
from tests.responses import get_error
from tests.safety.support import TARGET_TEXT, create_target

NOT_FOUND = (404, "not_found")


@pytest.mark.parametrize("target_type", ReportTargetType)
async def test_queue_shows_reported_content(api, database, author, viewer, moderator, target_type):
    target = await create_target(database, target_type, author, viewer)

    await api.post_report(viewer, target_type, target)

    [report] = await api.list_reports(moderator)
    assert report["author"]["id"] == str(author.id)
    assert TARGET_TEXT in report["contentTitle"] + report["contentText"]


async def test_queue_keeps_content_that_author_deleted(
    api, client, database, author, viewer, moderator
):
    photo = await create_photo(database, author)
    post = await create_post(database, author=author, text=TARGET_TEXT, photo_id=photo.id)
    await api.post_report(viewer, "post", post)

    async with database.session_factory.begin() as session:
        await session.execute(delete(Post))
        await delete_user_media(session, database.settings.media_directory, author.id)

    [report] = await api.list_reports(moderator)
    assert report["contentText"] == TARGET_TEXT
    assert (await client.get(report["photos"][0]["url"])).status_code == 200


async def test_repeated_report_replaces_reason(api, author, viewer, moderator):
    await api.post_report(viewer, "user", author)

    await api.post_report(viewer, "user", author, reason="other", details=" Not a runner ")

    [report] = await api.list_reports(moderator)
    assert (report["reason"], report["details"]) == ("other", "Not a runner")


async def test_message_between_others_cannot_be_reported(api, database, author, viewer):
    message = await create_message(database, author, await create_user(database))

    assert get_error(await api.post_report(viewer, "message", message)) == NOT_FOUND


async def test_private_route_cannot_be_reported(api, database, viewer):
    route = await create_route(database, is_shared=False)

    assert get_error(await api.post_report(viewer, "route", route)) == NOT_FOUND


async def test_comment_on_hidden_run_cannot_be_reported(api, database, author, viewer):
    group = await create_group(database, admin=author)
    run = await create_run(database, organiser=author, group_id=group.id, is_members_only=True)
    comment = await create_comment(database, run, author)

    assert get_error(await api.post_report(viewer, "comment", comment)) == NOT_FOUND


async def test_own_content_cannot_be_reported(api, viewer):
    assert get_error(await api.post_report(viewer, "user", viewer)) == (422, "invalid_request")


async def test_reports_are_rate_limited(api, database, author, viewer):
    for _ in range(MAX_REPORTS_PER_WINDOW):
        await api.post_report(viewer, "post", await create_post(database, author=author))

    assert get_error(await api.post_report(viewer, "user", author)) == (429, "rate_limited")


async def test_moderator_does_not_see_report_about_themselves(api, viewer, moderator):
    await api.post_report(viewer, "user", moderator)

    assert await api.list_reports(moderator) == []


async def test_moderator_does_not_see_report_about_their_organisation(
    api, database, author, viewer, moderator
):
    organisation = await create_organisation(database, manager=author)
    await database.add(OrganisationManager(organisation_id=organisation.id, user_id=moderator.id))

    await api.post_report(viewer, "organisation", organisation)

    assert await api.list_reports(moderator) == []


async def test_moderator_does_not_see_report_about_their_group(
    api, database, author, viewer, moderator
):
    group = await create_group(database, admin=author)
    await create_membership(database, group, moderator, is_admin=True)

    await api.post_report(viewer, "group", group)

    assert await api.list_reports(moderator) == []


async def test_queue_shows_registration_url_of_race(api, database, viewer, moderator):
    race = await create_run(database, type="race", registration_url="https://example.com/pay")

    await api.post_report(viewer, "run", race)

    [report] = await api.list_reports(moderator)
    assert race.registration_url in report["contentText"]
