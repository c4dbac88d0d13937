"""Rows that a generated request can refer to. The viewer owns or manages most of them."""

from sqlalchemy import select

from pacefolk.notifications.models import Notification, NotificationKind
from pacefolk.runs.models import RunType
from pacefolk.safety.models import Report
from tests.factories.classifieds import create_classified_ad
from tests.factories.comments import create_comment
from tests.factories.groups import create_group, create_membership
from tests.factories.media import create_photo
from tests.factories.messages import create_message
from tests.factories.notifications import notify_user
from tests.factories.organisations import create_organisation, create_verification_request
from tests.factories.posts import create_post
from tests.factories.routes import create_route
from tests.factories.runs import create_run
from tests.factories.subscriptions import create_subscription
from tests.factories.users import create_account, create_user


async def create_existing_rows(database):
    """Return the viewer, and the ids of the rows by the word that names them in a parameter."""
    account = await create_account(database, is_moderator=True)
    viewer = await create_user(database, account=account)
    other_user = await create_user(database)
    group = await create_group(database, admin=viewer)
    await create_membership(database, group, other_user)
    organisation = await create_organisation(database, manager=viewer)
    await create_subscription(database, organisation)
    run = await create_run(database, organiser=viewer, participants=[other_user])
    event = await create_run(
        database, organiser=viewer, organisation_id=organisation.id, type=RunType.RACE
    )
    photo = await create_photo(database, viewer)
    await notify_user(database, viewer, NotificationKind.RUN_CHANGED, run=run)
    report = Report(
        reporter_id=viewer.id,
        target_type="user",
        target_id=other_user.id,
        reason="spam",
        content_title="Test Runner",
        content_text="",
    )
    rows_by_kind = {
        "user": [other_user, viewer],
        "group": [group],
        "organisation": [organisation],
        "run": [run, event, await create_run(database, organiser=other_user)],
        "media": [photo],
        "photo": [photo],
        "logo": [photo],
        "ad_id": [await create_classified_ad(database, seller=viewer)],
        "comment": [await create_comment(database, run, viewer)],
        "message": [await create_message(database, other_user, viewer)],
        "notification": await database.fetch_all(select(Notification)),
        "post": [await create_post(database, author=viewer)],
        "report": [await database.add(report)],
        "request": [await create_verification_request(database, organisation)],
        "route": [await create_route(database, owner=viewer)],
    }
    return viewer, {kind: [str(row.id) for row in rows] for kind, rows in rows_by_kind.items()}
