"""Reads classified ads, with one query for a list."""

from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, Select, func, or_, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.classifieds.models import ClassifiedAd, ClassifiedAdPhoto, ClassifiedCategory
from pacefolk.classifieds.schemas import ClassifiedAdDetail, ClassifiedAdPage, ClassifiedAdSummary
from pacefolk.classifieds.visibility import is_visible_classified_ad
from pacefolk.core.errors import NotFoundError
from pacefolk.core.geography import is_within_radius
from pacefolk.core.pagination import Keyset, PageRequest, decode_cursor, fetch_page
from pacefolk.core.prepared_statements import build_constant, force_custom_plans
from pacefolk.core.subqueries import is_in_array
from pacefolk.core.text_search import contains_text
from pacefolk.media.schemas import Photo
from pacefolk.towns.models import Town
from pacefolk.towns.search_area import SearchArea
from pacefolk.towns.service import find_nearest_town
from pacefolk.users.models import User

NEWEST_FIRST = Keyset(
    (ClassifiedAd.created_at, ClassifiedAd.id),
    TypeAdapter(tuple[AwareDatetime, UUID]),
    is_descending=True,
)


def select_summary_rows(viewer: User) -> Select[ClassifiedAd, str, list[UUID]]:
    """Select the arguments of build_summary for each ad that viewer can see."""
    town_name = select(Town.name).where(Town.id == ClassifiedAd.town_id)
    photo_ids = (
        select(ClassifiedAdPhoto.media_id)
        .where(ClassifiedAdPhoto.ad_id == ClassifiedAd.id)
        .order_by(ClassifiedAdPhoto.sort_index)
    )
    return select(
        ClassifiedAd, town_name.scalar_subquery(), func.array(photo_ids.scalar_subquery())
    ).where(is_visible_classified_ad(viewer))


def build_summary(ad: ClassifiedAd, town_name: str, photo_ids: list[UUID]) -> ClassifiedAdSummary:
    return ClassifiedAdSummary(
        id=ad.id,
        title=ad.title,
        category=ad.category,
        price_cents=ad.price_cents,
        currency=ad.currency,
        photos=[Photo.from_id(photo_id) for photo_id in photo_ids],
        town_name=town_name,
        is_sold=ad.is_sold,
        created_at=ad.created_at,
    )


async def fetch_ad_page(
    session: AsyncSession, viewer: User, conditions: list[ColumnElement[bool]], page: PageRequest
) -> ClassifiedAdPage:
    statement = select_summary_rows(viewer).where(*conditions)
    rows, next_cursor = await fetch_page(session, statement, NEWEST_FIRST, page)
    return ClassifiedAdPage(items=[build_summary(*row) for row in rows], next_cursor=next_cursor)


def select_town_pages(conditions: list[ColumnElement[bool]], page: PageRequest) -> Select[UUID]:
    """Select one page of ids: read at most a page from each Town's index range, and merge."""
    ads = select(ClassifiedAd.id, ClassifiedAd.created_at).where(
        ClassifiedAd.town_id == Town.id, *conditions
    )
    if page.cursor is not None:
        boundary = decode_cursor(page.cursor, NEWEST_FIRST.cursor_adapter)
        ads = ads.where(tuple_(*NEWEST_FIRST.columns) < boundary)
    limit = build_constant(page.limit + 1)
    newest = ads.order_by(ClassifiedAd.created_at.desc(), ClassifiedAd.id.desc()).limit(limit)
    town_page = newest.correlate(Town).lateral()
    return (
        select(town_page.c.id)
        .join_from(Town, town_page, true())
        .order_by(town_page.c.created_at.desc(), town_page.c.id.desc())
        .limit(limit)
    )


async def search_ads(
    session: AsyncSession,
    viewer: User,
    area: SearchArea,
    category: ClassifiedCategory | None,
    query: str | None,
    page: PageRequest,
) -> ClassifiedAdPage:
    """Return the unsold ads that contain every word of query, in area or in its own town."""
    await force_custom_plans(session)
    origin_town_id = area.town_id or (await find_nearest_town(session, area.origin)).id
    is_in_area = or_(
        is_within_radius(Town.location, area.origin, area.radius_m), Town.id == origin_town_id
    )
    conditions = [
        ClassifiedAd.sold_at.is_(None),
        is_visible_classified_ad(viewer),
        *(contains_text(ClassifiedAd.search_text, word) for word in (query or "").split()),
    ]
    if category is not None:
        conditions.append(ClassifiedAd.category == category)
    ad_ids = select_town_pages(conditions, page).where(is_in_area)
    return await fetch_ad_page(session, viewer, [is_in_array(ClassifiedAd.id, ad_ids)], page)


async def list_own_ads(session: AsyncSession, viewer: User, page: PageRequest) -> ClassifiedAdPage:
    return await fetch_ad_page(session, viewer, [ClassifiedAd.seller_id == viewer.id], page)


async def get_ad_detail(session: AsyncSession, viewer: User, ad_id: UUID) -> ClassifiedAdDetail:
    result = await session.execute(
        select_summary_rows(viewer)
        .add_columns(User)
        .join(User, User.id == ClassifiedAd.seller_id)
        .where(ClassifiedAd.id == ad_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"ad_id={ad_id} does not exist")
    ad, town_name, photo_ids, seller = row
    return ClassifiedAdDetail(
        **dict(build_summary(ad, town_name, photo_ids)),
        description=ad.description,
        town_id=ad.town_id,
        seller=seller,
        is_own=seller.id == viewer.id,
    )
