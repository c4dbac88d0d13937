import pytest

from pacefolk.core.errors import InvalidRequestError
from pacefolk.media.models import MediaKind
from pacefolk.media.service import require_own_media
from tests.factories.media import create_photo
from tests.factories.users import create_user


async def test_another_users_upload_cannot_be_attached(database):
    photo = await create_photo(database, await create_user(database))
    other_user = await create_user(database)

    async with database.session_factory.begin() as session:
        with pytest.raises(InvalidRequestError, match="is not a photo of"):
            await require_own_media(session, other_user.id, photo.id, MediaKind.PHOTO)


async def test_upload_of_another_kind_cannot_be_attached(database):
    owner = await create_user(database)
    photo = await create_photo(database, owner)

    async with database.session_factory.begin() as session:
        with pytest.raises(InvalidRequestError, match="is not a track of"):
            await require_own_media(session, owner.id, photo.id, MediaKind.TRACK)
