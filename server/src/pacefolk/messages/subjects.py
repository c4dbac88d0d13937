"""What a message can be about. Every kind of subject is defined in this module."""

from collections.abc import Sequence
from datetime import datetime
from typing import Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.classifieds.models import ClassifiedAd
from pacefolk.classifieds.queries import build_summary, select_summary_rows
from pacefolk.classifieds.schemas import ClassifiedAdSummary
from pacefolk.classifieds.visibility import select_visible_classified_ads
from pacefolk.core.schemas import Activity, ApiModel
from pacefolk.messages.models import Message
from pacefolk.runs.models import Run, RunStatus
from pacefolk.runs.visibility import select_visible_runs
from pacefolk.users.models import User


class SubjectReference(ApiModel):
    kind: Literal["run", "classified_ad"]
    id: UUID


class RunSubject(ApiModel):
    kind: Literal["run"]
    id: UUID
    title: str
    activity: Activity
    status: RunStatus
    starts_at: datetime


class ClassifiedAdSubject(ClassifiedAdSummary):
    kind: Literal["classified_ad"]


MessageSubject = RunSubject | ClassifiedAdSubject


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
    if reference.kind == "run":
        run = await session.scalar(select_visible_runs(sender).where(Run.id == reference.id))
        message.run_id = run.id if run else None
    else:
        ad = await session.scalar(
            select_visible_classified_ads(sender).where(ClassifiedAd.id == reference.id)
        )
        message.classified_ad_id = ad.id if ad else None


async def load_subjects(
    session: AsyncSession, viewer: User, messages: Sequence[Message]
) -> dict[UUID, MessageSubject]:
    """Return the subjects that viewer can see, by message id."""
    subjects: list[MessageSubject] = []
    if run_ids := {message.run_id for message in messages if message.run_id}:
        runs = await session.scalars(select_visible_runs(viewer).where(Run.id.in_(run_ids)))
        subjects += [build_run_subject(run) for run in runs]
    if ad_ids := {message.classified_ad_id for message in messages if message.classified_ad_id}:
        rows = await session.execute(select_summary_rows(viewer).where(ClassifiedAd.id.in_(ad_ids)))
        subjects += [
            ClassifiedAdSubject(kind="classified_ad", **dict(build_summary(*row))) for row in rows
        ]
    return {
        message.id: subject
        for message in messages
        for subject in subjects
        if subject.id in (message.run_id, message.classified_ad_id)
    }
