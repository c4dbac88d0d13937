from uuid import uuid4

from pacefolk.comments.models import Comment


async def create_comment(database, run, author, **overrides):
    defaults = {
        "run_id": run.id,
        "author_id": author.id,
        "client_id": uuid4().hex,
        "text": "See you there",
    }
    return await database.add(Comment(**defaults | overrides))
