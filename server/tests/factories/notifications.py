from pacefolk.notifications.service import create_notifications
from tests.factories.users import build_auth_headers


async def notify_user(database, user, kind, **arguments):
    async with database.session_factory.begin() as session:
        await create_notifications(session, kind, [user.id], **arguments)


async def list_notifications(client, database, user):
    response = await client.get("/notifications", headers=await build_auth_headers(database, user))
    return response.json()["items"]
