"""Requests and queries that the tests of runs share."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from pacefolk.core.clock import get_current_time
from pacefolk.notifications.models import Notification
from pacefolk.runs.models import Participation, Run, WaitlistEntry
from tests.factories.towns import build_point_north
from tests.factories.users import build_auth_headers


def build_local_start(day_count, wall_time="18:30"):
    return f"{(get_current_time() + timedelta(days=day_count)).date()}T{wall_time}"


def build_run_body(**overrides):
    return {
        "idempotencyKey": str(uuid4()),
        "title": "Riverside easy 8",
        "activity": "road",
        "level": 2,
        "meetingLabel": "Stenpiren",
        "localStartsAt": build_local_start(2),
        "capacity": 10,
        **build_point_north(1),
    } | overrides


class RunsApi:
    """Sends each request with a new session of the given user."""

    def __init__(self, client, database):
        self.client = client
        self.database = database

    async def send_request(self, user, method, path, body=None):
        headers = await build_auth_headers(self.database, user)
        return await self.client.request(method, path, headers=headers, json=body)

    async def post_run(self, user, **overrides):
        return await self.send_request(user, "POST", "/runs", build_run_body(**overrides))

    async def plan_run(self, user, **overrides):
        response = await self.post_run(user, **overrides)
        assert response.status_code == 201, response.text
        return await self.database.get(Run, UUID(response.json()["id"]))

    async def plan_series(self, user, **overrides):
        await self.plan_run(user, isWeekly=True, **overrides)
        return await list_runs(self.database)

    async def get_run(self, user, run):
        return (await self.send_request(user, "GET", f"/runs/{run.id}")).json()

    async def update_run(self, user, run, **overrides):
        current_values = {
            "localStartsAt": run.local_starts_at.isoformat(),
            "capacity": run.capacity,
            "groupId": run.group_id and str(run.group_id),
            "isMembersOnly": run.is_members_only,
        }
        body = build_run_body(**current_values | overrides)
        return await self.send_request(user, "PUT", f"/runs/{run.id}", body)

    async def cancel_run(self, user, run, **overrides):
        body = {"reason": "Ice on the quay"} | overrides
        return await self.send_request(user, "POST", f"/runs/{run.id}/cancellation", body)

    async def take_over_run(self, user, run, **body):
        return await self.send_request(user, "PUT", f"/runs/{run.id}/organiser", body)

    async def join_run(self, user, run):
        return await self.send_request(user, "PUT", f"/runs/{run.id}/participation")

    async def leave_run(self, user, run):
        return await self.send_request(user, "DELETE", f"/runs/{run.id}/participation")

    async def join_waitlist(self, user, run):
        return await self.send_request(user, "PUT", f"/runs/{run.id}/waitlist-entry")

    async def leave_waitlist(self, user, run):
        return await self.send_request(user, "DELETE", f"/runs/{run.id}/waitlist-entry")

    async def remove_participant(self, user, run, participant):
        path = f"/runs/{run.id}/participants/{participant.id}"
        return await self.send_request(user, "DELETE", path)


async def list_runs(database):
    return await database.fetch_all(select(Run).order_by(Run.starts_at))


async def get_participant_ids(database, run):
    statement = select(Participation.user_id).where(Participation.run_id == run.id)
    return set(await database.fetch_all(statement))


async def get_waitlisted_ids(database, run):
    statement = select(WaitlistEntry.user_id).where(WaitlistEntry.run_id == run.id)
    return set(await database.fetch_all(statement))


async def list_recipient_ids(database, kind):
    statement = select(Notification.recipient_id).where(Notification.kind == kind)
    return await database.fetch_all(statement)
