from pacefolk.classifieds.models import ClassifiedAd, ClassifiedCategory, Currency
from tests.factories.towns import GOTHENBURG
from tests.factories.users import create_user


async def create_classified_ad(database, *, seller=None, **overrides):
    """Create an active ad without photos in Göteborg."""
    seller = seller or await create_user(database)
    defaults = {
        "seller_id": seller.id,
        "title": "Trail shoes, size 42",
        "category": ClassifiedCategory.SHOES,
        "price_cents": 4990,
        "currency": Currency.EUR,
        "town_id": GOTHENBURG["id"],
    }
    return await database.add(ClassifiedAd(**defaults | overrides))
