from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.models import Base, IdentityMixin, ModerationMixin
from pacefolk.media.models import Media

MAX_PHOTO_COUNT = 4


class ClassifiedCategory(StrEnum):
    SHOES = auto()
    CLOTHING = auto()
    ELECTRONICS = auto()
    PACKS = auto()
    ACCESSORIES = auto()
    RACE_ENTRIES = auto()
    OTHER = auto()


class Currency(StrEnum):
    """ISO 4217 codes. Each of these has 100 cents to the unit."""

    EUR = "EUR"
    SEK = "SEK"
    NOK = "NOK"
    DKK = "DKK"
    GBP = "GBP"
    CHF = "CHF"
    PLN = "PLN"
    CZK = "CZK"
    USD = "USD"
    CAD = "CAD"
    AUD = "AUD"
    NZD = "NZD"


class ClassifiedAd(IdentityMixin, ModerationMixin, Base):
    __tablename__ = "classified_ads"
    __table_args__ = (
        CheckConstraint("price_cents >= 0", name="price_not_negative"),
        Index(None, "seller_id", "created_at", "id"),
        Index(None, "town_id", "created_at", "id", postgresql_where="sold_at IS NULL"),
    )

    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = mapped_column(
        Computed(
            "normalize_search_text(title || ' ' || description || ' ' || category)", persisted=True
        ),
        deferred=True,
        deferred_raiseload=True,
    )
    category: Mapped[ClassifiedCategory]
    price_cents: Mapped[int]
    currency: Mapped[Currency]
    town_id: Mapped[int] = mapped_column(ForeignKey("towns.id"))
    sold_at: Mapped[datetime | None]

    @property
    def is_sold(self) -> bool:
        return self.sold_at is not None


class ClassifiedAdPhoto(Base):
    __tablename__ = "classified_ad_photos"
    __table_args__ = (
        CheckConstraint(f"sort_index BETWEEN 0 AND {MAX_PHOTO_COUNT - 1}", name="sort_index_range"),
    )

    ad_id: Mapped[UUID] = mapped_column(
        ForeignKey("classified_ads.id", ondelete="CASCADE"), primary_key=True
    )
    sort_index: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey(Media.id, ondelete="CASCADE"), index=True)
