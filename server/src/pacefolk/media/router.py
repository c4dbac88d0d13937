from typing import Annotated
from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from pacefolk.accounts.dependencies import CurrentPrincipal, DetachedPrincipal
from pacefolk.core.database import AppSessionFactory, DatabaseSession
from pacefolk.core.dependencies import AppSettings
from pacefolk.core.errors import NotFoundError
from pacefolk.media import service
from pacefolk.media.models import MediaKind
from pacefolk.media.schemas import UploadedMedia
from pacefolk.media.storage import PhotoSize, get_photo_path

# A photo never changes. private keeps it out of shared caches, which would outlive its deletion.
PHOTO_HEADERS = {"Cache-Control": "private, max-age=2592000, immutable"}

router = APIRouter(prefix="/media")


@router.post("", status_code=201)
async def upload_media(
    session_factory: AppSessionFactory,
    settings: AppSettings,
    principal: DetachedPrincipal,
    kind: Annotated[MediaKind, Form()],
    file: UploadFile,
) -> UploadedMedia:
    """Store a photo or a GPX or TCX file. It needs no profile, because onboarding uploads one."""
    media = await service.store_upload(
        session_factory, settings.media_directory, principal.account.id, kind, file
    )
    return UploadedMedia.from_media(media)


@router.get("/photos/{media_id}/{size}", response_class=FileResponse)
async def download_photo(settings: AppSettings, media_id: UUID, size: PhotoSize) -> FileResponse:
    """Return a photo as JPEG. It needs no session: knowing the random media_id grants access."""
    path = get_photo_path(settings.media_directory, media_id, size)
    if not await aiofiles.os.path.isfile(path):
        raise NotFoundError(f"media_id={media_id} is not a photo")
    return FileResponse(path, media_type="image/jpeg", headers=PHOTO_HEADERS)


@router.get("/tracks/{media_id}", response_class=FileResponse)
async def download_original_track(
    session: DatabaseSession, settings: AppSettings, principal: CurrentPrincipal, media_id: UUID
) -> FileResponse:
    """Return a GPX or TCX file as it was uploaded, to its owner only."""
    path = await service.find_own_track_path(
        session, settings.media_directory, principal.account.id, media_id
    )
    return FileResponse(path, media_type="application/octet-stream", filename=path.name)
