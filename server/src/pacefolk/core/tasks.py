"""The description of a periodic background task. worker.py registers each one with Celery."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from pacefolk.core.database import SessionFactory
from pacefolk.core.push import PushSender
from pacefolk.core.settings import Settings


@dataclass(frozen=True)
class TaskContext:
    settings: Settings
    session_factory: SessionFactory
    push_sender: PushSender | None = None


@dataclass(frozen=True)
class PeriodicTask:
    """An idempotent function that runs once per interval, under the function's name."""

    function: Callable[[TaskContext], Awaitable[None]]
    interval: timedelta
