"""Requests that the tests of organisations share."""

from uuid import UUID

from pacefolk.runs.models import Run
from tests.factories.towns import GOTHENBURG
from tests.runs.support import RunsApi, build_local_start, build_run_body


def build_organisation_body(**overrides):
    return {
        "kind": "club",
        "name": "Majorna Löparklubb",
        "activities": ["road"],
        "townId": GOTHENBURG["id"],
    } | overrides


def build_event_body(**overrides):
    defaults = {"type": "race", "capacity": None, "localStartsAt": build_local_start(10)}
    return build_run_body(**defaults | overrides)


class OrganisationsApi(RunsApi):
    async def post_organisation(self, user, **overrides):
        body = build_organisation_body(**overrides)
        return await self.send_request(user, "POST", "/organisations", body)

    async def request_organisation(self, user, method, organisation, path="", body=None):
        return await self.send_request(
            user, method, f"/organisations/{organisation.id}{path}", body
        )

    async def get_organisation(self, user, organisation):
        return (await self.request_organisation(user, "GET", organisation)).json()

    async def update_organisation(self, user, organisation, **overrides):
        body = build_organisation_body(**{"kind": organisation.kind} | overrides)
        return await self.request_organisation(user, "PUT", organisation, body=body)

    async def request_verification(self, user, organisation, registration_number="802400-1234"):
        body = {"registrationNumber": registration_number}
        path = "/verification-request"
        return await self.request_organisation(user, "PUT", organisation, path, body)

    async def add_manager(self, user, organisation, manager):
        return await self.request_organisation(user, "PUT", organisation, f"/managers/{manager.id}")

    async def remove_manager(self, user, organisation, manager):
        path = f"/managers/{manager.id}"
        return await self.request_organisation(user, "DELETE", organisation, path)

    async def post_event(self, user, organisation, **overrides):
        body = build_event_body(organisationId=str(organisation.id), **overrides)
        return await self.send_request(user, "POST", "/events", body)

    async def publish_event(self, user, organisation, **overrides):
        response = await self.post_event(user, organisation, **overrides)
        assert response.status_code == 201, response.text
        return await self.database.get(Run, UUID(response.json()["id"]))

    async def update_event(self, user, event, **overrides):
        body = build_event_body(**overrides)
        return await self.send_request(user, "PUT", f"/events/{event.id}", body)

    async def promote_event(self, user, event, last_date=None):
        body = {"lastDate": str(last_date or event.local_starts_at.date())}
        return await self.send_request(user, "PUT", f"/events/{event.id}/promotion", body)

    async def get_promoted_ids(self, user):
        response = await self.send_request(user, "GET", "/runs")
        return [UUID(item["id"]) for item in response.json()["promotedItems"]]
