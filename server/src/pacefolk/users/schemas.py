from typing import Annotated
from uuid import UUID

from pydantic import Field

from pacefolk.core.schemas import NORMALIZED_TEXT, Activity, ApiModel, Level
from pacefolk.media.schemas import Photo
from pacefolk.towns.schemas import TownId, TownSummary


class UserReference(ApiModel):
    """Enough to draw an avatar and link to the profile."""

    id: UUID
    display_name: str
    photo: Photo | None


class UserSummary(UserReference):
    home_town_name: str
    level: int
    activities: list[Activity]


class OwnProfile(UserSummary):
    bio: str
    home_town: TownSummary
    is_discoverable: bool


class ProfileInput(ApiModel):
    """An omitted bio or photo_id keeps its stored value."""

    display_name: Annotated[str, Field(min_length=1, max_length=50), NORMALIZED_TEXT]
    bio: Annotated[str, Field(max_length=300), NORMALIZED_TEXT] = ""
    photo_id: UUID | None = None
    home_town_id: TownId
    activities: Annotated[list[Activity], Field(min_length=1, max_length=len(Activity))]
    level: Level
    is_discoverable: bool
