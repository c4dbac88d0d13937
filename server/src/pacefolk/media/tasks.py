from datetime import timedelta

from sqlalchemy import or_

from pacefolk.core.clock import get_current_time
from pacefolk.core.tasks import PeriodicTask, TaskContext
from pacefolk.media.cleanup import delete_unreferenced_batch
from pacefolk.media.models import Media

UNUSED_UPLOAD_LIFETIME = timedelta(hours=24)


async def delete_unused_media(context: TaskContext) -> None:
    """Delete unreferenced uploads that have no owner or are older than UNUSED_UPLOAD_LIFETIME."""
    is_expired = or_(
        Media.owner_id.is_(None), Media.created_at <= get_current_time() - UNUSED_UPLOAD_LIFETIME
    )
    has_more = True
    while has_more:
        async with context.session_factory.begin() as session:
            has_more = await delete_unreferenced_batch(
                session, context.settings.media_directory, is_expired
            )


PERIODIC_TASKS = [PeriodicTask(delete_unused_media, timedelta(hours=1))]
