"""The viewer's own profile."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.schemas import Activity
from pacefolk.media.models import MediaKind
from pacefolk.media.service import require_own_media
from pacefolk.towns.schemas import TownSummary
from pacefolk.towns.service import get_town
from pacefolk.users.models import User
from pacefolk.users.schemas import OwnProfile, ProfileInput, UserSummary


async def get_own_profile(session: AsyncSession, viewer: User) -> OwnProfile:
    return OwnProfile(
        **dict(UserSummary.model_validate(viewer)),
        bio=viewer.bio,
        home_town=TownSummary.model_validate(await get_town(session, viewer.home_town_id)),
        is_discoverable=viewer.is_discoverable,
    )


async def save_own_profile(
    session: AsyncSession, account_id: UUID, body: ProfileInput
) -> OwnProfile:
    """Create the profile of account_id, or replace its fields."""
    home_town = await get_town(session, body.home_town_id)
    if body.photo_id is not None:
        await require_own_media(session, account_id, body.photo_id, MediaKind.PHOTO)
    values = body.model_dump(exclude_unset=True) | {
        "activities": [activity for activity in Activity if activity in body.activities],
        "home_town_name": home_town.name,
        "lat": home_town.lat,
        "lng": home_town.lng,
    }
    result = await session.execute(
        insert(User)
        .values(id=account_id, **values)
        .on_conflict_do_update(index_elements=[User.id], set_=values)
        .returning(User)
        .execution_options(populate_existing=True)
    )
    return await get_own_profile(session, result.scalar_one())
