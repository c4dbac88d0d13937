"""Town autocomplete and reverse geocoding."""

from sqlalchemy import ColumnElement, Select, case, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.errors import NotFoundError
from pacefolk.core.geography import Point, build_geography, compute_distance_m
from pacefolk.core.text_search import build_search_text
from pacefolk.towns.models import Town, TownName

MAX_SUGGESTION_COUNT = 8
NEAREST_CANDIDATE_COUNT = 30
MIN_RANKING_POPULATION = 500
EXACT_NAME_WEIGHT = 20
PRIMARY_NAME_WEIGHT = 5
# A name that is twice as similar outranks a town with 2^8 times the population.
SIMILARITY_EXPONENT = 8
MAX_CODE_POINT = "\U0010ffff"


async def get_town(session: AsyncSession, town_id: int) -> Town:
    town = await session.get(Town, town_id)
    if town is None:
        raise NotFoundError(f"town_id={town_id} does not exist")
    return town


def select_ranked_towns(
    is_match: ColumnElement[bool], match_weight: ColumnElement[float], qualifier: str
) -> Select[Town]:
    """Select the matching towns: those in the qualifier's region or country, then by weight."""
    weight = match_weight * case((TownName.is_primary, PRIMARY_NAME_WEIGHT), else_=1)
    matches = (
        select(TownName.town_id, func.max(weight).label("weight"))
        .where(is_match)
        .group_by(TownName.town_id)
        .subquery()
    )
    statement = select(Town).join(matches, matches.c.town_id == Town.id)
    if qualifier:
        prefix = build_search_text(qualifier)
        is_in_area = or_(
            func.starts_with(func.normalize_search_text(Town.region), prefix),
            func.starts_with(func.normalize_search_text(Town.country), prefix),
        )
        statement = statement.order_by(is_in_area.desc().nulls_last())
    score = matches.c.weight * func.greatest(Town.population, MIN_RANKING_POPULATION)
    return statement.order_by(score.desc(), Town.id).limit(MAX_SUGGESTION_COUNT)


async def search_towns(session: AsyncSession, query: str) -> list[Town]:
    """Return the towns whose name starts with query or, if there are none, resembles it.

    Text after a comma names the region or country, as in "Paris, Texas".
    """
    raw_name, _, raw_qualifier = query.partition(",")
    if not raw_name.strip():
        return []
    name = build_search_text(" ".join(raw_name.split()))
    qualifier = raw_qualifier.strip()

    has_prefix = TownName.search_name.between(name, name + MAX_CODE_POINT)
    prefix_weight = case((TownName.search_name == name, float(EXACT_NAME_WEIGHT)), else_=1.0)
    towns = list(await session.scalars(select_ranked_towns(has_prefix, prefix_weight, qualifier)))
    if towns:
        return towns

    is_similar = TownName.search_name.bool_op("%")(name)
    similarity_weight = func.power(func.similarity(TownName.search_name, name), SIMILARITY_EXPONENT)
    return list(
        await session.scalars(select_ranked_towns(is_similar, similarity_weight, qualifier))
    )


async def find_nearest_town(session: AsyncSession, point: Point) -> Town:
    """Return the town that point belongs to.

    Distance is divided by the cube root of the population, because the edge of a city is often
    nearer to the centre of a suburb than to its own.
    """
    candidates = await session.scalars(
        select(Town)
        .order_by(Town.location.op("<->")(build_geography(point)))
        .limit(NEAREST_CANDIDATE_COUNT)
    )

    def compute_weighted_distance(town: Town) -> float:
        weight: float = max(town.population, MIN_RANKING_POPULATION) ** (1 / 3)
        return compute_distance_m(town, point) / weight

    town = min(candidates, key=compute_weighted_distance, default=None)
    if town is None:
        raise NotFoundError("towns table is empty; run pacefolk import-towns")
    return town
