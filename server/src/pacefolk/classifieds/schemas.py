from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pacefolk.classifieds.models import MAX_PHOTO_COUNT, ClassifiedCategory, Currency
from pacefolk.core.idempotency import IdempotentCreation
from pacefolk.core.pagination import Page
from pacefolk.core.schemas import NORMALIZED_TEXT, ApiModel
from pacefolk.media.schemas import Photo
from pacefolk.towns.schemas import TownId
from pacefolk.users.schemas import UserSummary

MAX_PRICE_CENTS = 100_000_000


class ClassifiedAdInput(ApiModel):
    title: Annotated[str, Field(min_length=1, max_length=80), NORMALIZED_TEXT]
    category: ClassifiedCategory
    description: Annotated[str, Field(max_length=2000), NORMALIZED_TEXT]
    price_cents: Annotated[int, Field(ge=0, le=MAX_PRICE_CENTS)]
    currency: Currency
    photo_ids: Annotated[list[UUID], Field(max_length=MAX_PHOTO_COUNT)]
    town_id: TownId


class ClassifiedAdCreation(ClassifiedAdInput, IdempotentCreation):
    pass


class SoldStateInput(ApiModel):
    is_sold: bool


class ClassifiedAdSummary(ApiModel):
    id: UUID
    title: str
    category: ClassifiedCategory
    price_cents: int
    currency: Currency
    photos: list[Photo]
    town_name: str
    is_sold: bool
    created_at: datetime


class ClassifiedAdPage(Page[ClassifiedAdSummary]):
    pass


class ClassifiedAdDetail(ClassifiedAdSummary):
    description: str
    town_id: int
    seller: UserSummary
    is_own: bool
