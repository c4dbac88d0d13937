"""The demo's classified ads."""

from datetime import timedelta
from itertools import cycle
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.illustrations import draw_product, store_illustration
from dev.demo.users import build_demo_id
from pacefolk.classifieds.models import (
    ClassifiedAd,
    ClassifiedAdPhoto,
    ClassifiedCategory,
    Currency,
)
from pacefolk.core.clock import get_current_time
from pacefolk.core.settings import Settings
from pacefolk.users.models import User

TINTS = ["#BFEFE9", "#FFE0B8", "#DAD5FF", "#FFD6DF", "#CDE6FF", "#DDF0C4", "#FFF0B3"]
PHOTO_ANGLES_DEG = [0, 25, -20]
SOLD_KEYS = {"gloves", "headphones"}


class DemoAd(NamedTuple):
    key: str
    seller_key: str
    category: str
    price_sek: int
    emoji_code_points: str
    photo_count: int
    title: str
    description: str


# fmt: off
DEMO_ADS = [DemoAd(*row) for row in [
    ("shoes", "samuel", "shoes", 850, "1f45f", 3, "Carbon racing shoes", "Size 43. Two races and one tempo run, about 55 km in all. Half a size too small for me. The box is included, and I can bring them to Sunday’s long run."),
    ("watch", "tomas", "electronics", 1200, "231a", 2, "GPS watch with heart rate", "The battery still lasts a week. One small scratch on the bezel, none on the glass. Comes with the charger."),
    ("pack", "nadia", "packs", 450, "1f392", 2, "Trail pack, 12 litres", "Size S, with two soft flasks. Washed and ready."),
    ("torch", "oskar", "electronics", 300, "1f526", 1, "Torch, 600 lumen", "Rechargeable, with a head strap. Four hours on full beam."),
    ("entry", "lars", "race_entries", 595, "1f39f-fe0f", 1, "Half marathon entry, May", "My knee says no. The organiser allows a name change until April."),
    ("vest", "freja", "clothing", 0, "1f9ba", 1, "Reflective vest", "I have three. Collect it in Majorna."),
    ("boots", "hanna", "shoes", 700, "1f97e", 1, "Waterproof hiking boots, size 39", "One summer in the mountains. Plenty of tread left."),
    ("singlet", "maja", "clothing", 120, "1f3bd", 1, "Race singlet, women’s M", "Worn once."),
    ("sunglasses", "karim", "accessories", 350, "1f576-fe0f", 1, "Running sunglasses", "They don’t bounce. With a hard case."),
    ("shorts", "daniel", "clothing", 150, "1fa73", 1, "Split shorts, men’s S", "Zip pocket for a key."),
    ("cap", "elin", "accessories", 80, "1f9e2", 1, "Light running cap", "One size. Dries in minutes."),
    ("compass", "greta", "other", 180, "1f9ed", 1, "Orienteering compass", "Has never been lost, unlike its owner."),
    ("gloves", "maja", "accessories", 90, "1f9e4", 1, "Winter running gloves", "Size 7, with touchscreen fingertips."),
    ("headphones", "wei", "electronics", 500, "1f3a7", 1, "Sweatproof headphones", "Eight hours on a charge."),
]]
# fmt: on


async def load_classifieds(session: AsyncSession, settings: Settings) -> None:
    current_time = get_current_time()
    tints = cycle(TINTS)
    for ad_index, demo in enumerate(DEMO_ADS):
        seller = await session.get_one(User, build_demo_id(demo.seller_key))
        ad = ClassifiedAd(
            id=build_demo_id(f"classified:{demo.key}"),
            seller_id=seller.id,
            title=demo.title,
            description=demo.description,
            category=ClassifiedCategory(demo.category),
            price_cents=demo.price_sek * 100,
            currency=Currency.SEK,
            town_id=seller.home_town_id,
            created_at=current_time - timedelta(hours=2 + 1.5 * ad_index**2),
            sold_at=current_time if demo.key in SOLD_KEYS else None,
        )
        session.add(ad)
        tint = next(tints)
        for sort_index, angle_deg in enumerate(PHOTO_ANGLES_DEG[: demo.photo_count]):
            illustration = draw_product(demo.emoji_code_points, tint, angle_deg)
            media_id = await store_illustration(session, settings, seller.id, illustration)
            session.add(ClassifiedAdPhoto(ad_id=ad.id, sort_index=sort_index, media_id=media_id))
