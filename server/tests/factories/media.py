from io import BytesIO

from PIL import Image

from pacefolk.media.service import store_photo


def build_image(size=(64, 48), image_format="JPEG", mode="RGB", color="teal", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


async def create_photo(database, owner):
    async with database.session_factory.begin() as session:
        return await store_photo(
            session, database.settings.media_directory, owner.id, build_image()
        )


async def upload_file(client, headers, content, kind="photo"):
    return await client.post(
        "/media", headers=headers, data={"kind": kind}, files={"file": ("upload", content)}
    )
