from typing import Self
from uuid import UUID

from pacefolk.core.schemas import ApiModel


class Photo(ApiModel):
    """An uploaded photo. Its URLs are relative to the API's address."""

    id: UUID
    url: str
    thumbnail_url: str

    @classmethod
    def from_id(cls, media_id: UUID | None) -> Self | None:
        if media_id is None:
            return None
        base_url = f"/media/photos/{media_id}"
        return cls(id=media_id, url=f"{base_url}/display", thumbnail_url=f"{base_url}/thumbnail")
