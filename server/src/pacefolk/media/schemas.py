from typing import Self
from uuid import UUID

from pacefolk.core.schemas import ApiModel
from pacefolk.media.models import Media, MediaKind
from pacefolk.media.storage import PhotoSize


def build_photo_url(media_id: UUID, size: PhotoSize) -> str:
    return f"/media/photos/{media_id}/{size}"


class Photo(ApiModel):
    """An uploaded photo. Its URLs are relative to the API's address."""

    id: UUID
    url: str
    thumbnail_url: str

    @classmethod
    def from_id(cls, media_id: UUID | None) -> Self | None:
        if media_id is None:
            return None
        return cls(
            id=media_id,
            url=build_photo_url(media_id, PhotoSize.DISPLAY),
            thumbnail_url=build_photo_url(media_id, PhotoSize.THUMBNAIL),
        )


class UploadedMedia(ApiModel):
    """An upload. Its URL is relative to the API's address."""

    id: UUID
    url: str

    @classmethod
    def from_media(cls, media: Media) -> Self:
        if media.kind is MediaKind.PHOTO:
            return cls(id=media.id, url=build_photo_url(media.id, PhotoSize.DISPLAY))
        return cls(id=media.id, url=f"/media/tracks/{media.id}")
