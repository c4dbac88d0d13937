"""The Celery application that runs the periodic tasks."""

import asyncio
import logging

from celery import Celery

from pacefolk.core.logs import configure_logging
from pacefolk.core.push import PushSender
from pacefolk.core.settings import Settings
from pacefolk.core.tasks import PeriodicTask, TaskContext
from pacefolk.periodic_tasks import PERIODIC_TASKS
from pacefolk.realtime.publishing import open_publishing_session_factory

logger = logging.getLogger(__name__)


def register_periodic_task(
    celery: Celery, task: PeriodicTask, settings: Settings, push_sender: PushSender | None
) -> None:
    async def run_task() -> None:
        # asyncpg connections belong to one event loop, so each run has its own engine.
        async with open_publishing_session_factory(settings) as session_factory:
            await task.function(TaskContext(settings, session_factory, push_sender))

    @celery.task(name=task.function.__name__, shared=False)
    def run_celery_task() -> None:
        try:
            asyncio.run(run_task())
        except Exception:
            # Celery would log the exception's message, which can quote a row.
            logger.exception("task=%s failed", task.function.__name__)

    interval_sec = task.interval.total_seconds()
    # A message that outlives its interval is superseded by the next one.
    celery.add_periodic_task(interval_sec, run_celery_task.s(), expires=interval_sec)


def create_worker(settings: Settings, push_sender: PushSender | None = None) -> Celery:
    """Return the Celery application. Without push_sender, it sends no push messages."""
    celery = Celery("pacefolk", broker=str(settings.redis_url))
    celery.conf.update(
        broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
        broker_connection_max_retries=None,
        # Every task is periodic and idempotent, so the schedule needs no state on disk.
        beat_scheduler="celery.beat:Scheduler",
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    for task in PERIODIC_TASKS:
        register_periodic_task(celery, task, settings, push_sender)
    return celery


def run_worker(celery: Celery, concurrency: int, with_scheduler: bool) -> None:
    configure_logging()
    arguments = ["--quiet", "worker", "--pool=threads", f"--concurrency={concurrency}"]
    celery.worker_main([*arguments, "--beat"] if with_scheduler else arguments)
