from pacefolk.feed.models import Post


async def create_post(database, *, author, **overrides):
    defaults = {"author_id": author.id, "text": "First 10 km without stopping"}
    return await database.add(Post(**defaults | overrides))
