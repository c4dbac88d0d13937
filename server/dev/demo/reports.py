"""Open reports for the demo's moderator."""

from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.users import build_demo_id
from pacefolk.classifieds.models import ClassifiedAd
from pacefolk.core.clock import get_current_time
from pacefolk.core.settings import Settings
from pacefolk.messages.models import Message
from pacefolk.messages.schemas import MessageSendEvent
from pacefolk.messages.sending import send_message
from pacefolk.routes.models import Route
from pacefolk.safety.models import Report, ReportReason, ReportTargetType
from pacefolk.safety.reports import create_report
from pacefolk.safety.schemas import ReportInput
from pacefolk.users.models import User

REPORTER_KEY = "linnea"
SPAMMER_KEY = "rafael"
SPAM_TEXT = "Sold-out half marathon? I have 20 bibs. Pay me first and I’ll send one tonight."
REPORT_INTERVAL = timedelta(hours=5)


async def send_spam_message(session: AsyncSession, recipient: User) -> Message:
    sender = await session.get_one(User, build_demo_id(SPAMMER_KEY))
    event = MessageSendEvent(
        type="message.send", client_id="demo-spam", recipient_id=recipient.id, text=SPAM_TEXT
    )
    return await session.get_one(Message, (await send_message(session, sender, event)).id)


async def build_report_inputs(session: AsyncSession, reporter: User) -> list[ReportInput]:
    message = await send_spam_message(session, reporter)
    ad = await session.get_one(ClassifiedAd, build_demo_id("classified:watch"))
    routes = await session.scalars(
        select(Route)
        .where(Route.is_shared, Route.owner_id != reporter.id)
        .order_by(Route.distance_m.desc())
        .limit(1)
    )
    return [
        ReportInput(
            target_type=ReportTargetType.MESSAGE,
            target_id=message.id,
            reason=ReportReason.SPAM,
            details="We have never met, and bibs for that race can’t be transferred.",
        ),
        ReportInput(
            target_type=ReportTargetType.CLASSIFIED_AD,
            target_id=ad.id,
            reason=ReportReason.IMPERSONATION,
            details="The picture shows a newer model than the text describes.",
        ),
        ReportInput(
            target_type=ReportTargetType.ROUTE,
            target_id=routes.one().id,
            reason=ReportReason.UNSAFE,
            details="A footbridge on this route has been closed since the storm.",
        ),
    ]


async def load_reports(session: AsyncSession, settings: Settings) -> None:
    reporter = await session.get_one(User, build_demo_id(REPORTER_KEY))
    bodies = await build_report_inputs(session, reporter)
    for interval_count, body in enumerate(reversed(bodies), start=1):
        await create_report(session, reporter, body)
        await session.execute(
            update(Report)
            .where(Report.target_id == body.target_id)
            .values(created_at=get_current_time() - interval_count * REPORT_INTERVAL)
        )
