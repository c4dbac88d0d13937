"""Which classified ads a viewer can see. Every read of one builds on is_visible_classified_ad."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.classifieds.models import ClassifiedAd
from pacefolk.core.errors import NotFoundError
from pacefolk.users.models import User
from pacefolk.users.visibility import is_visible_user


def is_visible_classified_ad(viewer: User) -> ColumnElement[bool]:
    """A sold ad stays visible, because conversations link to it. The public list omits it."""
    return and_(ClassifiedAd.removed_at.is_(None), is_visible_user(viewer, ClassifiedAd.seller_id))


def select_visible_classified_ads(viewer: User) -> Select[ClassifiedAd]:
    return select(ClassifiedAd).where(is_visible_classified_ad(viewer))


async def get_visible_classified_ad(
    session: AsyncSession, viewer: User, ad_id: UUID
) -> ClassifiedAd:
    ad = await session.scalar(select_visible_classified_ads(viewer).where(ClassifiedAd.id == ad_id))
    if ad is None:
        raise NotFoundError(f"ad_id={ad_id} does not exist")
    return ad
