from typing import Annotated

from pydantic import Field

from pacefolk.core.schemas import ApiModel

TownId = Annotated[int, Field(ge=1, lt=2**31)]


class TownSummary(ApiModel):
    id: int
    name: str
    region: str | None
    country: str
    lat: float
    lng: float
    time_zone: str
