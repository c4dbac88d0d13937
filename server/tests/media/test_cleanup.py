from datetime import timedelta

import pytest
from sqlalchemy import delete, select, update

from pacefolk.accounts.models import Account
from pacefolk.core.clock import get_current_time
from pacefolk.media.cleanup import delete_user_media
from pacefolk.media.models import Media, MediaKind
from pacefolk.media.service import require_own_media
from pacefolk.media.tasks import delete_unused_media
from tests.factories.media import create_photo
from tests.factories.users import create_user


@pytest.fixture
async def owner(database):
    return await create_user(database)


@pytest.fixture
async def photo(database, owner):
    return await create_photo(database, owner)


async def set_upload_age(database, hours):
    await database.execute(
        update(Media).values(created_at=get_current_time() - timedelta(hours=hours))
    )


def count_files(settings, media):
    return len(list(settings.media_directory.rglob(f"{media.id}*")))


async def test_unused_upload_is_deleted_after_24_hours(database, settings, task_context, photo):
    await set_upload_age(database, hours=24)

    await delete_unused_media(task_context)

    assert await database.get(Media, photo.id) is None
    assert count_files(settings, photo) == 0


async def test_unused_upload_is_kept_for_24_hours(database, settings, task_context, photo):
    await set_upload_age(database, hours=23)

    await delete_unused_media(task_context)

    assert count_files(settings, photo) == 2


async def test_referenced_upload_is_kept(database, settings, task_context, photo):
    await create_user(database, photo_id=photo.id)
    await set_upload_age(database, hours=48)

    await delete_unused_media(task_context)

    assert count_files(settings, photo) == 2


async def test_upload_that_is_being_attached_is_kept(
    database, settings, task_context, owner, photo
):
    await set_upload_age(database, hours=48)

    async with database.session_factory.begin() as session:
        await require_own_media(session, owner.id, photo.id, MediaKind.PHOTO)
        await delete_unused_media(task_context)

    assert count_files(settings, photo) == 2


async def test_ownerless_upload_is_deleted_at_any_age(
    database, settings, task_context, owner, photo
):
    await database.execute(delete(Account).where(Account.id == owner.id))

    await delete_unused_media(task_context)

    assert count_files(settings, photo) == 0


@pytest.mark.usefixtures("photo")
async def test_cleanup_continues_after_a_full_batch(database, task_context, owner, monkeypatch):
    monkeypatch.setattr("pacefolk.media.cleanup.BATCH_SIZE", 1)
    await create_photo(database, owner)
    await set_upload_age(database, hours=48)

    await delete_unused_media(task_context)

    assert await database.fetch_all(select(Media.id)) == []


async def test_delete_user_media_deletes_only_that_users_files(database, settings, owner, photo):
    other_photo = await create_photo(database, await create_user(database))

    async with database.session_factory.begin() as session:
        await delete_user_media(session, settings.media_directory, owner.id)

    assert (count_files(settings, photo), count_files(settings, other_photo)) == (0, 2)
