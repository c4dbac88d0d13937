"""The files of uploads, below Settings.media_directory."""

from contextlib import suppress
from enum import StrEnum, auto
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os


class PhotoSize(StrEnum):
    DISPLAY = auto()
    THUMBNAIL = auto()


def get_photo_path(media_directory: Path, media_id: UUID, size: PhotoSize) -> Path:
    return media_directory / "photos" / media_id.hex[:2] / f"{media_id}-{size}.jpg"


def get_track_path(media_directory: Path, media_id: UUID) -> Path:
    return media_directory / "tracks" / media_id.hex[:2] / f"{media_id}.xml"


async def write_file(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)


async def delete_media_files(media_directory: Path, media_id: UUID) -> None:
    photo_paths = [get_photo_path(media_directory, media_id, size) for size in PhotoSize]
    for path in [*photo_paths, get_track_path(media_directory, media_id)]:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(path)
