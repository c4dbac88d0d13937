"""A members-only run with every kind of related row, and one viewer of it."""

import json
from dataclasses import dataclass
from datetime import timedelta
from string import Template

from httpx import AsyncClient
from sqlalchemy import update

from pacefolk.core.clock import get_current_time
from pacefolk.notifications.models import Notification, NotificationKind
from tests.factories.comments import create_comment
from tests.factories.groups import create_group, create_membership
from tests.factories.organisations import create_organisation
from tests.factories.runs import create_run
from tests.factories.towns import build_point_north
from tests.factories.users import build_auth_headers, create_user
from tests.groups.openapi_operations import OPERATIONS

RUN_TITLE = "Delsjön hill repeats"
# Outside the smallest search radius, so that an empty search has a suggestion to make.
RUN_DISTANCE_KM = 8

NON_MEMBER_ROLES = ["non_member", "pending", "rejected", "removed", "banned", "other_group_admin"]
MEMBER_ROLES = ["member", "admin"]


@dataclass(frozen=True)
class Scenario:
    client: AsyncClient
    headers: dict
    # Fills path parameters, and placeholders such as "$run_id" in a case's params and body.
    ids: dict

    async def send_request(self, case, **id_overrides):
        """Send case. An entry of its params that names a path parameter replaces that id."""
        ids = self.ids | id_overrides
        operation = OPERATIONS[case.operation_id]
        params, body = json.loads(Template(json.dumps([case.params, case.body])).substitute(ids))
        params = params or {}
        path_values = {
            name: params.pop(name) for name in operation.path_parameter_names & params.keys()
        }
        return await self.client.request(
            operation.method,
            operation.path.format(**ids | path_values),
            params=params,
            json=body,
            headers=self.headers,
        )


async def create_viewer(api, admin, role, run):
    """Return a user in role. A removed or banned user first joins run as a member."""
    if role == "admin":
        return admin
    viewer = await create_user(api.database)
    if role in ("member", "removed", "banned"):
        await create_membership(api.database, api.group, viewer)
        await api.join_run(viewer, run)
    match role:
        case "pending":
            await api.join_group(viewer)
        case "rejected":
            await api.reject_user(admin, viewer)
        case "removed":
            await api.remove_member(admin, viewer)
        case "banned":
            await api.ban_user(admin, viewer)
        case "other_group_admin":
            await create_group(api.database, admin=viewer, name="Riverside Runners")
    return viewer


async def create_scenario(api, admin, role):
    """The viewer has a comment, an unread notification and a past participation in every role."""
    database = api.database
    participant = await create_user(database)
    await create_membership(database, api.group, participant)
    run_values = {
        "title": RUN_TITLE,
        "organiser": admin,
        "group_id": api.group.id,
        "is_members_only": True,
        **build_point_north(RUN_DISTANCE_KM),
    }
    run = await create_run(database, participants=[participant], **run_values)
    viewer = await create_viewer(api, admin, role, run)
    await create_run(
        database,
        participants=[] if viewer is admin else [viewer],
        starts_at=get_current_time() - timedelta(days=7),
        **run_values,
    )
    comment = await create_comment(database, run, viewer)
    await database.execute(update(Notification).values(read_at=get_current_time()))
    notification = await database.add(
        Notification(
            recipient_id=viewer.id,
            kind=NotificationKind.GROUP_RUN_PLANNED,
            run_id=run.id,
            subject_name=run.title,
            run_starts_at=run.starts_at,
            run_time_zone=run.time_zone,
        )
    )
    headers = {} if role == "signed_out" else await build_auth_headers(database, viewer)
    ids = {
        "run_id": run.id,
        "group_id": api.group.id,
        "organisation_id": (await create_organisation(api.database)).id,
        "user_id": participant.id,
        "organiser_id": admin.id,
        "comment_id": comment.id,
        "notification_id": notification.id,
    }
    return Scenario(api.client, headers, ids)
