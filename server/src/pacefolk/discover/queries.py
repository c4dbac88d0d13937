"""The statements that select each segment's results. The list and the pins share them."""

from typing import Any
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, or_, select

from pacefolk.core.geography import is_within_radius
from pacefolk.discover.filters import DiscoverFilters
from pacefolk.discover.schemas import DiscoverSegment
from pacefolk.groups.models import Group
from pacefolk.groups.visibility import select_visible_groups
from pacefolk.organisations.models import Organisation, OrganisationKind
from pacefolk.organisations.visibility import select_visible_organisations
from pacefolk.towns.models import Town
from pacefolk.users.models import User
from pacefolk.users.visibility import select_visible_users

ResultModel = type[Group] | type[Organisation]

DISTANCE_CURSOR = TypeAdapter(tuple[FiniteFloat, UUID])
ORGANISATION_KINDS = {
    DiscoverSegment.CLUBS: [
        OrganisationKind.CLUB,
        OrganisationKind.ORGANISER,
        OrganisationKind.ASSOCIATION,
    ],
    DiscoverSegment.COACHES: [OrganisationKind.COACH],
    DiscoverSegment.SHOPS: [OrganisationKind.SHOP],
}


def is_in_area(
    location: SQLColumnExpression[Any], town_id: SQLColumnExpression[int], filters: DiscoverFilters
) -> ColumnElement[bool]:
    return or_(
        is_within_radius(location, filters.area.origin, filters.area.radius_m),
        town_id == filters.origin_town_id,
    )


def select_matching_runners(viewer: User, filters: DiscoverFilters) -> Select[User]:
    """Apply every filter except the area."""
    statement = select_visible_users(viewer).where(User.is_discoverable, User.id != viewer.id)
    if filters.activities:
        statement = statement.where(User.activities.overlap(filters.activities))
    if filters.levels:
        statement = statement.where(User.level.in_(filters.levels))
    return statement


def select_runners(viewer: User, filters: DiscoverFilters) -> Select[User]:
    town_ids = select(Town.id).where(is_in_area(Town.location, Town.id, filters))
    return select_matching_runners(viewer, filters).where(User.home_town_id.in_(town_ids))


def select_groups(viewer: User, filters: DiscoverFilters) -> Select[Group]:
    statement = select_visible_groups(viewer).where(
        is_in_area(Group.location, Group.town_id, filters)
    )
    if filters.activities:
        statement = statement.where(Group.activity.in_(filters.activities))
    if filters.levels:
        statement = statement.where(Group.level.in_(filters.levels))
    return statement


def select_organisations(filters: DiscoverFilters) -> Select[Organisation]:
    """Organisations have no level, so filters.levels does not apply."""
    statement = select_visible_organisations().where(
        Organisation.kind.in_(ORGANISATION_KINDS[filters.segment]),
        is_in_area(Organisation.location, Organisation.town_id, filters),
    )
    if filters.activities:
        statement = statement.where(Organisation.activities.overlap(filters.activities))
    return statement


def select_results(viewer: User, filters: DiscoverFilters) -> tuple[ResultModel, Select[Any]]:
    if filters.segment == DiscoverSegment.GROUPS:
        return Group, select_groups(viewer, filters)
    return Organisation, select_organisations(filters)
