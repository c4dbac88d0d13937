"""Stores uploads and checks who may use them."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from anyio import CapacityLimiter, to_thread
from fastapi import UploadFile
from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.database import SessionFactory
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import (
    InvalidRequestError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitedError,
)
from pacefolk.media.images import render_photo_sizes
from pacefolk.media.models import Media, MediaKind
from pacefolk.media.storage import get_photo_path, get_track_path, write_file

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_UPLOADS_PER_HOUR = 60

# Bounds the memory that concurrent uploads take.
rendering_limiter = CapacityLimiter(1)


async def store_photo(
    session: AsyncSession,
    media_directory: Path,
    owner_id: UUID,
    content: bytes,
    *,
    media_id: UUID | None = None,
) -> Media:
    """Store the image in content. media_id defaults to a random id."""
    jpegs_by_size = await to_thread.run_sync(render_photo_sizes, content, limiter=rendering_limiter)
    media = Media(id=media_id or uuid4(), owner_id=owner_id, kind=MediaKind.PHOTO)
    session.add(media)
    await session.flush()
    for size, jpeg in jpegs_by_size.items():
        await write_file(get_photo_path(media_directory, media.id, size), jpeg)
    return media


async def store_track(
    session: AsyncSession, media_directory: Path, owner_id: UUID, content: bytes
) -> Media:
    """Store a GPX or TCX file unchanged. The app parses it; the server never does."""
    if not content:
        raise InvalidRequestError("file is empty")
    media = Media(owner_id=owner_id, kind=MediaKind.TRACK)
    session.add(media)
    await session.flush()
    await write_file(get_track_path(media_directory, media.id), content)
    return media


async def require_upload_allowance(session: AsyncSession, owner_id: UUID) -> None:
    statement = select(func.count()).where(
        Media.owner_id == owner_id, Media.created_at > get_current_time() - timedelta(hours=1)
    )
    upload_count = (await session.execute(statement)).scalar_one()
    if upload_count >= MAX_UPLOADS_PER_HOUR:
        raise RateLimitedError(f"upload_count={upload_count} in the last hour is the limit")


async def store_upload(
    session_factory: SessionFactory,
    media_directory: Path,
    owner_id: UUID,
    kind: MediaKind,
    file: UploadFile,
) -> Media:
    """Store file in its own transaction, so that it holds no connection while it is queued."""
    async with session_factory() as session:
        await require_upload_allowance(session, owner_id)
    content = await file.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(f"file size={file.size} exceeds {MAX_UPLOAD_BYTES} bytes")
    # The session checks out a connection at its first statement, which follows the rendering.
    async with session_factory.begin() as session:
        if kind is MediaKind.PHOTO:
            return await store_photo(session, media_directory, owner_id, content)
        return await store_track(session, media_directory, owner_id, content)


def select_own_media_id(owner_id: UUID, media_id: UUID, kind: MediaKind) -> Select[UUID]:
    return select(Media.id).where(
        Media.id == media_id, Media.owner_id == owner_id, Media.kind == kind
    )


async def require_own_media(
    session: AsyncSession, owner_id: UUID, media_id: UUID, kind: MediaKind
) -> None:
    """Refuse media_id unless it is an upload of kind by owner_id. Call it before attaching one.

    The row stays locked until the commit, so the clean-up task cannot delete it meanwhile.
    """
    statement = select_own_media_id(owner_id, media_id, kind)
    if await session.scalar(statement.with_for_update(read=True, key_share=True)) is None:
        raise InvalidRequestError(
            f"media_id={media_id} is not a {kind} of owner_id={owner_id}", ErrorCode.INVALID_MEDIA
        )


async def find_own_track_path(
    session: AsyncSession, media_directory: Path, owner_id: UUID, media_id: UUID
) -> Path:
    if await session.scalar(select_own_media_id(owner_id, media_id, MediaKind.TRACK)) is None:
        raise NotFoundError(f"media_id={media_id} is not a track of owner_id={owner_id}")
    return get_track_path(media_directory, media_id)
