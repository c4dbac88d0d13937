from pacefolk.core.schemas import Activity
from pacefolk.groups.models import Group, Membership, MembershipStatus
from tests.factories.towns import GOTHENBURG


async def create_group(database, *, admin, **overrides):
    defaults = {
        "name": "Skatås Trail Crew",
        "activity": Activity.TRAIL,
        "level": 3,
        "town_id": GOTHENBURG["id"],
        "town_name": GOTHENBURG["name"],
        "lat": GOTHENBURG["lat"],
        "lng": GOTHENBURG["lng"],
        "requires_approval": True,
    }
    group = await database.add(Group(**defaults | overrides))
    await create_membership(database, group, admin, is_admin=True)
    return group


async def create_membership(database, group, user, **overrides):
    defaults = {"group_id": group.id, "user_id": user.id, "status": MembershipStatus.MEMBER}
    return await database.add(Membership(**defaults | overrides))
