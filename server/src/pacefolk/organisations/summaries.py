"""The form in which lists show an organisation."""

from uuid import UUID

from pacefolk.core.geography import Point, compute_distance_m
from pacefolk.core.schemas import Activity, ApiModel
from pacefolk.media.schemas import Photo
from pacefolk.organisations.models import Organisation, OrganisationKind


class OrganisationReference(ApiModel):
    """Enough to draw a logo and link to the profile."""

    id: UUID
    kind: OrganisationKind
    name: str
    logo: Photo | None
    town_name: str


class OrganisationSummary(OrganisationReference):
    description: str
    activities: list[Activity]
    distance_from_origin_m: int


def build_organisation_summary(organisation: Organisation, origin: Point) -> OrganisationSummary:
    return OrganisationSummary(
        **dict(OrganisationReference.model_validate(organisation)),
        description=organisation.description,
        activities=organisation.activities,
        distance_from_origin_m=round(compute_distance_m(origin, organisation)),
    )
