"""The base schema and the constrained types that features share."""

import unicodedata
from enum import StrEnum, auto
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def normalize_text(value: object) -> object:
    """Trim and NFC-normalize a string. Reject NUL, which PostgreSQL text cannot store."""
    if not isinstance(value, str):
        return value
    if "\0" in value:
        raise ValueError("text contains a NUL character")
    return unicodedata.normalize("NFC", value).strip()


# Follows the length limits of every string that a user types:
# Annotated[str, Field(min_length=1, max_length=80), NORMALIZED_TEXT]
NORMALIZED_TEXT = BeforeValidator(normalize_text)

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Level = Annotated[int, Field(ge=1, le=5)]
SearchText = Annotated[str, Field(min_length=1, max_length=100), NORMALIZED_TEXT]


class Activity(StrEnum):
    ROAD = auto()
    TRAIL = auto()
    NORDIC_WALKING = auto()
    HIKING = auto()
    TRACK = auto()
    OTHER = auto()


class Coordinates(ApiModel):
    lat: Latitude
    lng: Longitude
