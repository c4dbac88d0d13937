"""Requests and report targets that the safety tests share."""

from tests.factories.classifieds import create_classified_ad
from tests.factories.comments import create_comment
from tests.factories.groups import create_group
from tests.factories.messages import create_message
from tests.factories.organisations import create_organisation
from tests.factories.posts import create_post
from tests.factories.routes import create_route
from tests.factories.runs import create_run
from tests.factories.users import create_account, create_user
from tests.runs.support import RunsApi

TARGET_TEXT = "Text under review"


async def create_moderator(database):
    account = await create_account(database, is_moderator=True)
    return await create_user(database, account=account, display_name="Moderator")


async def create_target(database, target_type, author, viewer):
    """Create content by author that viewer can see and that contains TARGET_TEXT."""
    match target_type:
        case "user":
            author.bio = TARGET_TEXT
            return await database.add(author)
        case "organisation":
            return await create_organisation(database, manager=author, description=TARGET_TEXT)
        case "group":
            return await create_group(database, admin=author, description=TARGET_TEXT)
        case "run":
            return await create_run(database, organiser=author, description=TARGET_TEXT)
        case "route":
            return await create_route(database, owner=author, name=TARGET_TEXT)
        case "comment":
            run = await create_run(database)
            return await create_comment(database, run, author, text=TARGET_TEXT)
        case "post":
            return await create_post(database, author=author, text=TARGET_TEXT)
        case "message":
            return await create_message(database, author, viewer, text=TARGET_TEXT)
        case "classified_ad":
            return await create_classified_ad(database, seller=author, title=TARGET_TEXT)
    raise ValueError(f"target_type={target_type} has no factory")


class SafetyApi(RunsApi):
    async def list_items(self, user, path):
        response = await self.send_request(user, "GET", path)
        assert response.status_code == 200, response.text
        return response.json()["items"]

    async def list_notification_kinds(self, user):
        return [item["kind"] for item in await self.list_items(user, "/notifications")]

    async def block_user(self, user, blocked):
        return await self.send_request(user, "PUT", f"/me/blocks/{blocked.id}")

    async def unblock_user(self, user, blocked):
        return await self.send_request(user, "DELETE", f"/me/blocks/{blocked.id}")

    async def follow_user(self, user, followed):
        return await self.send_request(user, "PUT", f"/users/{followed.id}/follow")

    async def post_report(self, user, target_type, target, **overrides):
        body = {"targetType": target_type, "targetId": str(target.id), "reason": "spam"}
        return await self.send_request(user, "POST", "/reports", body | overrides)

    async def list_reports(self, moderator, is_decided=False):
        return await self.list_items(moderator, f"/moderation/reports?isDecided={is_decided}")

    async def decide_report(self, moderator, report, decision):
        path = f"/moderation/reports/{report['id']}/decision"
        return await self.send_request(moderator, "POST", path, {"decision": decision})

    async def decide_oldest_report(self, moderator, decision):
        report = (await self.list_reports(moderator))[0]
        response = await self.decide_report(moderator, report, decision)
        assert response.status_code == 204, response.text

    async def delete_account(self, user):
        response = await self.send_request(user, "DELETE", "/me/account")
        assert response.status_code == 204, response.text
