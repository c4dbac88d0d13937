"""Deletes the uploads that no row refers to."""

from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.media.models import Media
from pacefolk.media.storage import delete_media_files
from pacefolk.metadata import load_metadata

BATCH_SIZE = 1000


def build_unreferenced_condition() -> ColumnElement[bool]:
    """Return the condition that no foreign key in any table holds Media.id."""
    referring_columns = [
        foreign_key.parent
        for table in load_metadata().tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Media.__table__
    ]
    return and_(*(~exists().where(column == Media.id) for column in referring_columns))


async def delete_unreferenced_batch(
    session: AsyncSession, media_directory: Path, condition: ColumnElement[bool]
) -> bool:
    """Delete up to BATCH_SIZE unreferenced uploads that match condition, with their files.

    Return whether more may remain.
    """
    is_unreferenced = build_unreferenced_condition()
    candidates = select(Media.id).where(condition, is_unreferenced).limit(BATCH_SIZE)
    locked_ids = list(await session.scalars(candidates.with_for_update(skip_locked=True)))
    # A second statement also sees references that were committed while the first one ran.
    deleted_ids = await session.scalars(
        delete(Media).where(Media.id.in_(locked_ids), is_unreferenced).returning(Media.id)
    )
    for media_id in deleted_ids:
        await delete_media_files(media_directory, media_id)
    return len(locked_ids) == BATCH_SIZE


async def delete_user_media(session: AsyncSession, media_directory: Path, owner_id: UUID) -> None:
    """Delete the uploads of owner_id, except those still in use, such as an organisation's logo.

    Call it after deleting the user's profile and content, and before deleting the account.
    """
    has_more = True
    while has_more:
        has_more = await delete_unreferenced_batch(
            session, media_directory, Media.owner_id == owner_id
        )
