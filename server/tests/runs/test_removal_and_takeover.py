import pytest

from pacefolk.notifications.models import NotificationKind
from tests.factories.groups import create_group, create_membership
from tests.responses import get_error
from tests.runs.support import list_recipient_ids


@pytest.mark.parametrize("operation", ["join_run", "join_waitlist"])
async def test_removed_participant_cannot_rejoin(api, organiser, runner, operation):
    run = await api.plan_run(organiser)
    await api.join_run(runner, run)
    await api.remove_participant(organiser, run, runner)

    response = await getattr(api, operation)(runner, run)

    assert get_error(response) == (403, "removed_from_run")


async def test_get_run_reports_the_removal_to_the_removed_participant(api, organiser, runner):
    run = await api.plan_run(organiser)
    await api.join_run(runner, run)

    await api.remove_participant(organiser, run, runner)

    assert (await api.get_run(runner, run))["isViewerRemoved"] is True


async def test_takeover_of_a_series_notifies_the_former_organiser_once(
    api, database, organiser, runner
):
    group = await create_group(database, admin=organiser)
    await create_membership(database, group, runner, is_admin=True)
    [first_run, *_] = await api.plan_series(organiser, groupId=str(group.id))

    await api.take_over_run(runner, first_run, scope="this_and_following")

    assert await list_recipient_ids(database, NotificationKind.ORGANISER_REPLACED) == [organiser.id]
