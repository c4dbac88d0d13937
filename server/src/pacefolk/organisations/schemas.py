from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl

from pacefolk.core.idempotency import IdempotencyKey, IdempotentCreation
from pacefolk.core.pagination import Page
from pacefolk.core.schemas import NORMALIZED_TEXT, Activity, ApiModel, Coordinates
from pacefolk.follows.schemas import FollowerSummary
from pacefolk.organisations.models import OrganisationKind, VerificationStatus
from pacefolk.organisations.summaries import OrganisationReference
from pacefolk.runs.models import RunType
from pacefolk.runs.schemas import RunPlanInput
from pacefolk.towns.schemas import TownId, TownSummary
from pacefolk.users.schemas import UserSummary


def validate_https_url(text: str) -> str:
    """Return the normalized URL. Credentials are refused, because they can disguise the host."""
    url = HttpUrl(text)
    if url.scheme != "https" or url.username or url.password:
        raise ValueError("URL must have the scheme https and no credentials")
    return str(url)


HttpsUrl = Annotated[
    str, Field(max_length=500), NORMALIZED_TEXT, AfterValidator(validate_https_url)
]


class SubscriptionStatus(StrEnum):
    NONE = auto()
    ACTIVE = auto()
    EXPIRED = auto()


class EventPeriod(StrEnum):
    UPCOMING = auto()
    PAST = auto()


class OrganisationPosition(Coordinates):
    label: Annotated[str, Field(min_length=1, max_length=80), NORMALIZED_TEXT]
    """The address."""


class OrganisationInput(ApiModel):
    kind: OrganisationKind
    name: Annotated[str, Field(min_length=1, max_length=60), NORMALIZED_TEXT]
    description: Annotated[str, Field(max_length=1000), NORMALIZED_TEXT] = ""
    activities: Annotated[list[Activity], Field(min_length=1, max_length=len(Activity))]
    logo_id: UUID | None = None
    town_id: TownId
    position: OrganisationPosition | None = None
    """Defaults to the centre of the town."""
    website_url: HttpsUrl | None = None


class OrganisationCreation(OrganisationInput, IdempotentCreation):
    pass


class VerificationInput(ApiModel):
    registration_number: Annotated[str, Field(min_length=3, max_length=40), NORMALIZED_TEXT]


class VerificationState(ApiModel):
    status: VerificationStatus
    registration_number: str
    reason: str | None


class OrganisationManagement(ApiModel):
    """What only managers see."""

    subscription_status: SubscriptionStatus
    subscription_expires_at: datetime | None
    verification: VerificationState | None
    can_publish: bool


class OrganisationDetail(OrganisationReference, FollowerSummary):
    description: str
    activities: list[Activity]
    town: TownSummary
    position: OrganisationPosition | None
    website_url: str | None
    is_verified: bool
    management: OrganisationManagement | None


class OwnOrganisation(OrganisationReference):
    is_verified: bool
    subscription_status: SubscriptionStatus


class OwnOrganisationPage(Page[OwnOrganisation]):
    pass


class ManagerPage(Page[UserSummary]):
    pass


class EventInput(RunPlanInput):
    type: Literal[RunType.RACE, RunType.EVENT]
    capacity: Annotated[int, Field(ge=2, le=100_000)] | None = None
    registration_url: HttpsUrl | None = None


class EventCreation(EventInput):
    organisation_id: UUID
    idempotency_key: IdempotencyKey


class PromotionInput(ApiModel):
    last_date: date
    """The last day of the promotion at the meeting point."""


class EventPromotion(ApiModel):
    """An upcoming event. Both timestamps carry the UTC offset of its meeting point."""

    id: UUID
    title: str
    town_name: str
    starts_at: datetime
    promoted_until: datetime | None
    """Null unless the event is promoted now."""


class EventPromotionPage(Page[EventPromotion]):
    pass
