"""A seller's changes to their classified ads."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.classifieds.models import ClassifiedAd, ClassifiedAdPhoto
from pacefolk.classifieds.schemas import ClassifiedAdCreation, ClassifiedAdInput
from pacefolk.classifieds.visibility import get_visible_classified_ad
from pacefolk.core.clock import get_current_time
from pacefolk.core.errors import ForbiddenError
from pacefolk.core.idempotency import lock_new_id
from pacefolk.media.models import MediaKind
from pacefolk.media.service import require_own_media
from pacefolk.towns.service import get_town
from pacefolk.users.models import User


async def lock_own_ad(session: AsyncSession, viewer: User, ad_id: UUID) -> ClassifiedAd:
    await session.execute(
        select(ClassifiedAd.id).filter_by(id=ad_id).with_for_update(key_share=True)
    )
    ad = await get_visible_classified_ad(session, viewer, ad_id)
    if ad.seller_id != viewer.id:
        raise ForbiddenError(f"user_id={viewer.id} is not the seller of ad_id={ad_id}")
    return ad


async def save_ad(session: AsyncSession, ad: ClassifiedAd, body: ClassifiedAdInput) -> None:
    """Replace the fields and the photos of ad, which can be new."""
    await get_town(session, body.town_id)
    photo_ids = list(dict.fromkeys(body.photo_ids))
    for photo_id in photo_ids:
        await require_own_media(session, ad.seller_id, photo_id, MediaKind.PHOTO)
    for name, value in body.model_dump(exclude={"photo_ids"}).items():
        setattr(ad, name, value)
    session.add(ad)
    await session.flush()
    await session.execute(delete(ClassifiedAdPhoto).filter_by(ad_id=ad.id))
    session.add_all(
        ClassifiedAdPhoto(ad_id=ad.id, sort_index=index, media_id=photo_id)
        for index, photo_id in enumerate(photo_ids)
    )
    await session.flush()


async def create_ad(
    session: AsyncSession, viewer: User, body: ClassifiedAdCreation
) -> ClassifiedAd:
    ad_id = await lock_new_id(session, viewer.id, body.idempotency_key)
    if existing_ad := await session.get(ClassifiedAd, ad_id):
        return existing_ad

    ad = ClassifiedAd(id=ad_id, seller_id=viewer.id)
    await save_ad(session, ad, body)
    return ad


async def update_ad(
    session: AsyncSession, viewer: User, ad_id: UUID, body: ClassifiedAdInput
) -> None:
    await save_ad(session, await lock_own_ad(session, viewer, ad_id), body)


async def set_ad_sold(session: AsyncSession, viewer: User, ad_id: UUID, *, is_sold: bool) -> None:
    ad = await lock_own_ad(session, viewer, ad_id)
    ad.sold_at = (ad.sold_at or get_current_time()) if is_sold else None


async def delete_ad(session: AsyncSession, viewer: User, ad_id: UUID) -> None:
    await session.delete(await lock_own_ad(session, viewer, ad_id))
