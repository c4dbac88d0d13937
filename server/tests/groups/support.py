"""Requests that the tests of groups share."""

from sqlalchemy import select

from pacefolk.groups.models import Membership
from tests.factories.towns import GOTHENBURG
from tests.runs.support import RunsApi


def build_group_body(**overrides):
    return {
        "name": "Skatås Trail Crew",
        "activity": "trail",
        "level": 4,
        "townId": GOTHENBURG["id"],
        "requiresApproval": True,
    } | overrides


class GroupApi(RunsApi):
    """Adds the requests about one group."""

    def __init__(self, client, database, group):
        super().__init__(client, database)
        self.group = group

    async def send_group_request(self, user, method, subpath="", body=None):
        return await self.send_request(user, method, f"/groups/{self.group.id}{subpath}", body)

    async def get_group(self, user):
        return (await self.send_group_request(user, "GET")).json()

    async def get_viewer_status(self, user):
        return (await self.get_group(user))["viewerStatus"]

    async def update_group(self, user, **overrides):
        return await self.send_group_request(user, "PUT", body=build_group_body(**overrides))

    async def delete_group(self, user):
        return await self.send_group_request(user, "DELETE")

    async def join_group(self, user, **body):
        return await self.send_group_request(user, "PUT", "/membership", body)

    async def leave_group(self, user, successor=None):
        query = f"?successorId={successor.id}" if successor else ""
        return await self.send_group_request(user, "DELETE", f"/membership{query}")

    async def submit_request(self, user, **body):
        """Ask to join as user and return the request id."""
        await self.join_group(user, **body)
        [request_id] = await self.database.fetch_all(
            select(Membership.id).where(
                Membership.group_id == self.group.id, Membership.user_id == user.id
            )
        )
        return str(request_id)

    async def decide_requests(self, admin, decision, *request_ids):
        body = {"decision": decision, "requestIds": request_ids}
        return await self.send_group_request(admin, "POST", "/decisions", body)

    async def reject_user(self, admin, user):
        return await self.decide_requests(admin, "reject", await self.submit_request(user))

    async def remove_member(self, admin, user):
        return await self.send_group_request(admin, "DELETE", f"/members/{user.id}")

    async def ban_user(self, admin, user):
        return await self.send_group_request(admin, "PUT", f"/bans/{user.id}")

    async def unban_user(self, admin, user):
        return await self.send_group_request(admin, "DELETE", f"/bans/{user.id}")

    async def grant_admin(self, admin, user):
        return await self.send_group_request(admin, "PUT", f"/admins/{user.id}")

    async def revoke_admin(self, admin, user):
        return await self.send_group_request(admin, "DELETE", f"/admins/{user.id}")

    async def list_member_names(self, user, query=""):
        response = await self.send_group_request(user, "GET", f"/members{query}")
        return [member["displayName"] for member in response.json()["items"]]
