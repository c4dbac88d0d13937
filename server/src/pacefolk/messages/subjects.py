"""What a message can be about. Every kind of subject is defined in this module."""

from collections.abc import Sequence
from datetime import datetime
from typing import Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.schemas import Activity, ApiModel
from pacefolk.messages.models import Message
from pacefolk.runs.models import Run, RunStatus
from pacefolk.runs.visibility import select_visible_runs
from pacefolk.users.models import User


class SubjectReference(ApiModel):
    kind: Literal["run"]
    id: UUID


class RunSubject(ApiModel):
    kind: Literal["run"]
    id: UUID
    title: str
    activity: Activity
    status: RunStatus
    starts_at: datetime


MessageSubject = RunSubject


def build_run_subject(run: Run) -> RunSubject:
    return RunSubject(
        kind="run",
        id=run.id,
        title=run.title,
        activity=run.activity,
        status=run.current_status,
        starts_at=run.starts_at.astimezone(ZoneInfo(run.time_zone)),
    )


async def attach_subject(
    session: AsyncSession, sender: User, message: Message, reference: SubjectReference
) -> None:
    """Set the subject of message. A subject that sender cannot see is left out."""
    run = await session.scalar(select_visible_runs(sender).where(Run.id == reference.id))
    message.run_id = run.id if run else None


async def load_subjects(
    session: AsyncSession, viewer: User, messages: Sequence[Message]
) -> dict[UUID, MessageSubject]:
    """Return the subjects that viewer can see, by message id."""
    run_ids = {message.run_id for message in messages if message.run_id}
    if not run_ids:
        return {}
    runs = await session.scalars(select_visible_runs(viewer).where(Run.id.in_(run_ids)))
    run_subjects = {run.id: build_run_subject(run) for run in runs}
    return {
        message.id: run_subjects[message.run_id]
        for message in messages
        if message.run_id in run_subjects
    }
